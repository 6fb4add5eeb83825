/** Tints the scalp with the hair's colour, so that gaps between strands read as deeper hair. */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage } from "../image/image";
import { generatePlane } from "../image/plane";
import { evaluateCurve, lerp, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { renderSkullDepth } from "../scene/head-depth";
import type { Scene } from "../scene/scene";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../scene/skull";
import { createViewport, type BoundsMm } from "../scene/viewport";
import type { HaircutStyle } from "./haircut-style";
import type { Hairline } from "./hairline";
import { getFollicleDensity } from "./scalp";

const SKULL_BOUNDS_MM: BoundsMm = { x: [-90, 90], y: [-10, 145], z: [-130, 50] };
const MAX_PIXELS_PER_MM = 1.2;
const EDGE_SIGMA_PX = 0.6;
const PARTING_HALF_WIDTH_MM = 4;
const PARTING_OPACITY = 0.2;

export function paintScalpUnderlay(
  scene: Scene,
  style: HaircutStyle,
  hairline: Hairline,
  color: Rgb,
): void {
  const viewport = createViewport(scene, SKULL_BOUNDS_MM, MAX_PIXELS_PER_MM);
  const depths = renderSkullDepth(viewport).data;
  const point = new Vector3();
  const root = new Vector3();
  const alpha = generatePlane(viewport, (index, column, row) => {
    if (depths[index] === FAR_DEPTH) return 0;
    point.set(column + 0.5, row + 0.5, depths[index]).applyMatrix4(viewport.head.imageToHead);
    root.subVectors(point, SKULL_CENTER_MM).divide(SKULL_RADII_MM).normalize();
    const partingDistanceMm = Math.abs(point.x - (style.partingXMm ?? Infinity));
    return (
      style.scalpOpacity *
      getFollicleDensity(hairline, root) ** 2 *
      evaluateCurve(style.fade, point.y) ** 2 *
      lerp(PARTING_OPACITY, 1, smoothstep(0, PARTING_HALF_WIDTH_MM, partingDistanceMm))
    );
  });
  compositeImage(
    scene.photo,
    viewport,
    createImage(viewport, color),
    blurPlane(alpha, EDGE_SIGMA_PX),
    scene.grainSigma,
  );
}
