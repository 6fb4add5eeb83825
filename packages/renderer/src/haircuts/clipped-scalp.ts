/** The scalp that shows through clipped hair: tinted by the follicles, with a Blinn-Phong highlight. */
import { Vector3 } from "three";
import { createRgb, encodeSrgb, type Rgb } from "../image/color";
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
const SHEEN_OPACITY = 0.085;
/** Share by which the roots beneath the skin filter it toward their own colour. */
const FOLLICLE_TINT = 0.32;

export function paintClippedScalp(
  scene: Scene,
  hairline: Hairline,
  lights: readonly Light[],
  hairColor: Rgb,
): void {
  const viewport = createViewport(scene, SCALP_BOUNDS_MM, MAX_PIXELS_PER_MM);
  const density = generateScalpPlane(viewport, (root) => getFollicleDensity(hairline, root) ** 2);
  const absorption = createRgb(
    (index) => FOLLICLE_TINT * clamp(1 - hairColor[index] / (scene.skinColor[index] || 1)),
  );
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
