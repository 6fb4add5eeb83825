/** Tints the scalp with the hair's colour, so that gaps between strands read as deeper hair. */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage } from "../image/image";
import { generatePlane } from "../image/plane";
import { clamp, evaluateCurve, lerp } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { renderSkullDepth } from "../scene/head-depth";
import type { Scene } from "../scene/scene";
import { SKULL_CENTER_MM, SKULL_RADII_MM } from "../scene/skull";
import { createViewport, type BoundsMm } from "../scene/viewport";
import type { HaircutStyle } from "./haircut-style";
import type { GrowthContext } from "./guide";
import { getBorderOffsetMm, getFollicleDensity, getPartingClosure } from "./scalp";

const SKULL_BOUNDS_MM: BoundsMm = { x: [-90, 90], y: [-10, 145], z: [-130, 50] };
const MAX_PIXELS_PER_MM = 1.2;
const MIN_FACING_COSINE = -0.2;
const EDGE_SIGMA_PX = 0.6;
const PARTING_HALF_WIDTH_MM = 12;
const PARTING_OPACITY = 0.25;

export function paintScalpUnderlay(
  scene: Scene,
  style: HaircutStyle,
  { hairline, cameraDirection }: GrowthContext,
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
    // Below the mesh's front edge, the depth map shows the inside of the back of the skull.
    if (root.dot(cameraDirection) < MIN_FACING_COSINE || point.y < SKULL_BOUNDS_MM.y[0]) return 0;
    const partingDistanceMm = Math.abs(
      point.x + getBorderOffsetMm(root) - (style.partingXMm ?? Infinity),
    );
    return (
      style.scalpOpacity *
      getFollicleDensity(hairline, root) ** 3 *
      evaluateCurve(style.fade, point.y) ** 2 *
      lerp(
        PARTING_OPACITY,
        1,
        clamp(Math.sqrt(partingDistanceMm / PARTING_HALF_WIDTH_MM) + getPartingClosure(root)),
      )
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
