/** The head as a height field: an inflated outline, corrected toward the smoothed face mesh. */
import { blurPlane } from "../image/blur";
import { generatePlane, type Plane } from "../image/plane";
import { fillPlane } from "../inpainting/smooth-fill";
import { createRange, lerp, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { renderFaceDepth } from "../scene/head-depth";
import { getSkullDirection, getSkullPoint } from "../scene/skull";
import type { Viewport } from "../scene/viewport";
import { getFeatureRelief } from "./facial-features";
import { createSpline } from "./relief";

const CENTER_Y_MM = 20;
/** By height: the outline lies behind the ears at the crown, and just behind the chin at the jaw. */
const getInflationDepthMm = createSpline([
  [-100, 22],
  [-70, 40],
  [-30, 64],
  [20, 72],
  [140, 72],
]);
/** Above 2, the face is flatter than an ellipsoid. */
const INFLATION_EXPONENT = 2.4;
/** The mesh shapes the face inside this fraction of the outline's radius. */
const MESH_RADIUS = 0.88;
const SMOOTHING_SIGMA_MM = { cheeks: 6, center: 3, nose: 1.6 };
const CENTER_ELLIPSE_MM = { y: 0, radiusX: 62, radiusY: 85 };
const NOSE_ELLIPSE_MM = { y: -4, radiusX: 28, radiusY: 32 };
/** An ellipse has full weight within this fraction of its radii. */
const ELLIPSE_CORE_RADIUS = 0.55;

const CROWN_OUTLINE_MM = createRange(0, Math.PI / 2, Math.PI / 10).map((polarRad) =>
  getSkullPoint(getSkullDirection(Math.PI / 2, Math.PI / 2 - polarRad)),
);
const JAW_OUTLINE_MM = [
  { x: 77.4, y: 15 },
  { x: 73.6, y: -15 },
  { x: 65.5, y: -48 },
  { x: 47.5, y: -72.5 },
  { x: 22, y: -91 },
  { x: 0, y: -95.5 },
];
const HALF_OUTLINE = [...CROWN_OUTLINE_MM, ...JAW_OUTLINE_MM].map(
  ({ x, y }) => [Math.atan2(x, y - CENTER_Y_MM), Math.hypot(x, y - CENTER_Y_MM)] as const,
);
/** By angle from the crown. One mirrored point at each end keeps the midline smooth. */
const getOutlineRadius = createSpline([
  [-HALF_OUTLINE[1][0], HALF_OUTLINE[1][1]],
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.slice(-2, -1).map(([angle, radius]) => [2 * Math.PI - angle, radius] as const),
]);

function getEllipseWeight(ellipse: typeof NOSE_ELLIPSE_MM, x: number, y: number): number {
  return smoothstep(
    1,
    ELLIPSE_CORE_RADIUS,
    Math.hypot(x / ellipse.radiusX, (y - ellipse.y) / ellipse.radiusY),
  );
}

/** Returns the head-space z of each pixel at head-space (`x`, `y`), or `FAR_DEPTH` beside the head. */
export function sculptHead(viewport: Viewport, x: Float32Array, y: Float32Array): Plane {
  const { pixelsPerMm } = viewport.head;
  const meshDepths = renderFaceDepth(viewport).data;
  const radii = x.map((xMm, index) => {
    const offsetY = y[index] - CENTER_Y_MM;
    return Math.hypot(xMm, offsetY) / getOutlineRadius(Math.atan2(Math.abs(xMm), offsetY));
  });
  const inflation = radii.map(
    (radius, index) =>
      getInflationDepthMm(y[index]) * Math.sqrt(Math.max(0, 1 - radius ** INFLATION_EXPONENT)),
  );
  const known = generatePlane(viewport, (index) =>
    Number(meshDepths[index] !== FAR_DEPTH && radii[index] < MESH_RADIUS),
  );
  const residual = fillPlane(
    generatePlane(viewport, (index) => meshDepths[index] / pixelsPerMm - inflation[index]),
    known,
  );
  const smoothResidual = (sigmaMm: number) => blurPlane(residual, sigmaMm * pixelsPerMm).data;
  const cheeks = smoothResidual(SMOOTHING_SIGMA_MM.cheeks);
  const center = smoothResidual(SMOOTHING_SIGMA_MM.center);
  const nose = smoothResidual(SMOOTHING_SIGMA_MM.nose);
  return generatePlane(viewport, (index) => {
    if (radii[index] >= 1) return FAR_DEPTH;
    const face = lerp(
      cheeks[index],
      center[index],
      getEllipseWeight(CENTER_ELLIPSE_MM, x[index], y[index]),
    );
    const correction = lerp(
      face,
      nose[index],
      getEllipseWeight(NOSE_ELLIPSE_MM, x[index], y[index]),
    );
    return inflation[index] + correction + getFeatureRelief(x[index], y[index]);
  });
}
