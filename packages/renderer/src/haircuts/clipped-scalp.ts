/** The scalp that shows through clipped hair: greyed by the follicles, with a Blinn-Phong highlight. */
import { Vector3 } from "three";
import { createRgb, encodeSrgb, getLuminance } from "../image/color";
import { compositeColor, compositeShadow } from "../image/compositor";
import { clamp } from "../math/scalar";
import type { Light } from "../scene/lighting";
import type { Scene } from "../scene/scene";
import { createViewport } from "../scene/viewport";
import type { Hairline } from "./scalp/hairline";
import { getFollicleDensity } from "./scalp/roots";
import { generateScalpPlane, SCALP_BOUNDS_MM } from "./scalp/scalp-plane";

const MAX_PIXELS_PER_MM = 0.35;
/** The highlight falls to 1/e at about 17 degrees from its centre. */
const LOBE_CONCENTRATION = 22;
/** The highlight's peak opacity for a light of intensity 1. */
const SHEEN_OPACITY = 0.08;
/** Black hair beneath the skin darkens it and absorbs the red light that would scatter back. */
const FOLLICLE_DARKENING = 0.24;
const FOLLICLE_DESATURATION = 0.28;

export function paintClippedScalp(
  scene: Scene,
  hairline: Hairline,
  lights: readonly Light[],
  hairLuminance: number,
): void {
  const viewport = createViewport(scene, SCALP_BOUNDS_MM, MAX_PIXELS_PER_MM);
  const density = generateScalpPlane(viewport, (root) => getFollicleDensity(hairline, root) ** 2);
  const darkness = clamp(1 - hairLuminance / getLuminance(scene.skinColor));
  const absorption = createRgb((channelIndex) => {
    const saturation = 1 - Math.min(...scene.skinColor) / (scene.skinColor[channelIndex] || 1);
    return darkness ** 2 * (FOLLICLE_DARKENING * darkness + FOLLICLE_DESATURATION * saturation);
  });
  compositeShadow(scene.photo, viewport, density, absorption);

  const lobes = lights.map(({ direction, intensity }) => ({
    halfVector: new Vector3(0, 0, 1).add(direction).transformDirection(scene.head.imageToHead),
    intensity,
  }));
  const alpha = generateScalpPlane(viewport, (root, _point, index) => {
    let sheen = 0;
    for (const { halfVector, intensity } of lobes) {
      sheen += intensity * Math.exp(LOBE_CONCENTRATION * (root.dot(halfVector) - 1));
    }
    return SHEEN_OPACITY * sheen * density.data[index];
  });
  const color = createRgb((channelIndex) => encodeSrgb(scene.lighting.whiteLevel[channelIndex]));
  compositeColor(scene.photo, viewport, color, alpha);
}
