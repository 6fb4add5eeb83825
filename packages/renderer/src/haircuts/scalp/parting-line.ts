/** The line of scalp along a parting, which is paler than the face and broken by follicles. */
import { getLuminance, lerpRgb } from "../../image/color";
import { compositeColor } from "../../image/compositor";
import { sampleNoise2D } from "../../math/noise";
import { clamp } from "../../math/scalar";
import type { Scene } from "../../scene/scene";
import { createViewport } from "../../scene/viewport";
import type { Hairline } from "./hairline";
import { getPartingCover } from "./parting";
import { getFollicleDensity } from "./roots";
import { generateScalpPlane } from "./scalp-plane";

const MAX_PIXELS_PER_MM = 1.5;
const HALF_WIDTH_MM = 12;
const Y_RANGE_MM = [85, 140] as const;
const Z_RANGE_MM = [-45, 45] as const;
const DESATURATION = 0.4;
const MAX_OPACITY = 0.75;
/** The noise is stretched across the parting, like the hairs that leave it. */
const NOISE_WIDTH_MM = 9;
const NOISE_HEIGHT_MM = 2;
const NOISE_AMPLITUDE = 0.3;

export function paintPartingLine(scene: Scene, hairline: Hairline, partingXMm: number): void {
  const x = [partingXMm - HALF_WIDTH_MM, partingXMm + HALF_WIDTH_MM] as const;
  const viewport = createViewport(scene, { x, y: Y_RANGE_MM, z: Z_RANGE_MM }, MAX_PIXELS_PER_MM);
  const alpha = generateScalpPlane(viewport, (root, point) => {
    const exposure = 1 - getPartingCover(root, partingXMm);
    if (exposure === 0) return 0;
    const noise = sampleNoise2D(point.x / NOISE_WIDTH_MM, point.y / NOISE_HEIGHT_MM);
    return (
      MAX_OPACITY *
      clamp(exposure * (1 + NOISE_AMPLITUDE * noise) * getFollicleDensity(hairline, root)) ** 2
    );
  });
  const luminance = getLuminance(scene.skinColor);
  const color = lerpRgb(scene.skinColor, [luminance, luminance, luminance], DESATURATION);
  compositeColor(scene.photo, viewport, color, alpha);
}
