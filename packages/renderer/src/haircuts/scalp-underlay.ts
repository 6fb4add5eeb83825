/** Tints the scalp with the hair's colour, so that gaps between strands read as deeper hair. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage } from "../image/image";
import { clamp, evaluateCurve, lerp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { createViewport } from "../scene/viewport";
import type { HaircutStyle } from "./haircut-style";
import type { Hairline } from "./hairline";
import { getBorderOffsetMm, getFollicleDensity, getPartingClosure } from "./scalp";
import { generateScalpPlane, SCALP_BOUNDS_MM } from "./scalp-plane";

const MAX_PIXELS_PER_MM = 1.2;
const EDGE_SIGMA_PX = 0.6;
const PARTING_HALF_WIDTH_MM = 12;
const PARTING_OPACITY = 0.2;

export function paintScalpUnderlay(
  scene: Scene,
  style: HaircutStyle,
  hairline: Hairline,
  color: Rgb,
): void {
  const { scalpOpacity, fade, partingXMm = Infinity } = style;
  const viewport = createViewport(scene, SCALP_BOUNDS_MM, MAX_PIXELS_PER_MM);
  const alpha = generateScalpPlane(viewport, (root, point) => {
    const partingDistanceMm = Math.abs(point.x + getBorderOffsetMm(root) - partingXMm);
    const cover = clamp(
      Math.sqrt(partingDistanceMm / PARTING_HALF_WIDTH_MM) + getPartingClosure(root),
    );
    const thickness = getFollicleDensity(hairline, root) ** 3 * evaluateCurve(fade, point.y) ** 2;
    return scalpOpacity * thickness * lerp(PARTING_OPACITY, 1, cover);
  });
  compositeImage(
    scene.photo,
    viewport,
    createImage(viewport, color),
    blurPlane(alpha, EDGE_SIGMA_PX),
    scene.grainSigma,
  );
}
