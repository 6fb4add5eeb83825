/** The Blinn-Phong highlight of the scalp, which shows through clipped hair. */
import { Vector3 } from "three";
import { createRgb, encodeSrgb } from "../image/color";
import { compositeColor } from "../image/compositor";
import type { Light } from "../scene/lighting";
import type { Scene } from "../scene/scene";
import { createViewport } from "../scene/viewport";
import type { Hairline } from "./scalp/hairline";
import { getFollicleDensity } from "./scalp/roots";
import { generateScalpPlane, SCALP_BOUNDS_MM } from "./scalp/scalp-plane";

const MAX_PIXELS_PER_MM = 0.35;
/** The highlight falls to 1/e at about 17 degrees from its centre. */
const LOBE_CONCENTRATION = 22;

/** `gloss` is the highlight's peak opacity for a light of intensity 1. */
export function paintScalpSheen(
  scene: Scene,
  hairline: Hairline,
  lights: readonly Light[],
  gloss: number,
): void {
  const viewport = createViewport(scene, SCALP_BOUNDS_MM, MAX_PIXELS_PER_MM);
  const lobes = lights.map(({ direction, intensity }) => ({
    halfVector: new Vector3(0, 0, 1).add(direction).transformDirection(scene.head.imageToHead),
    intensity,
  }));
  const alpha = generateScalpPlane(viewport, (root) => {
    let sheen = 0;
    for (const { halfVector, intensity } of lobes) {
      sheen += intensity * Math.exp(LOBE_CONCENTRATION * (root.dot(halfVector) - 1));
    }
    return gloss * sheen * getFollicleDensity(hairline, root);
  });
  const color = createRgb((channelIndex) => encodeSrgb(scene.lighting.whiteLevel[channelIndex]));
  compositeColor(scene.photo, viewport, color, alpha);
}
