import type { Vector3 } from "three";
import { clonePlane, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { smoothstep, type Curve } from "../math/scalar";
import { fillPolygon } from "../raster/polygon";
import type { Viewport } from "../scene/viewport";

/** Both run from the left corner of the mouth to the right one. */
const UPPER_LIP_OUTER_INDICES = [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291];
const UPPER_LIP_INNER_INDICES = [61, 191, 80, 81, 82, 13, 312, 311, 310, 415, 291];
/** From right to left, without the corners. */
const LOWER_LIP_OUTER_INDICES = [375, 321, 405, 314, 17, 84, 181, 91, 146];

/** Share of the upper lip's height that a moustache may overlap. */
const MOUSTACHE_OVERLAP = 0.45;
const SUPERSAMPLING = 2;
/** Beyond each corner, the line of the upper lip falls at 45° for this distance. */
const CORNER_EXTENSION_MM = 10;
const OUTSIDE_MOUTH_RANGE = [0.5, 0] as const;

/** Returns 1 on the lips and teeth, except on the top `upperLipInset` (0 to 1) of the upper lip. */
export function renderMouthMask(viewport: Viewport, upperLipInset: number): Plane {
  const { imagePoints } = viewport.head;
  const upperEdge = UPPER_LIP_OUTER_INDICES.map((outerIndex, position) =>
    imagePoints[outerIndex]
      .clone()
      .lerp(imagePoints[UPPER_LIP_INNER_INDICES[position]], upperLipInset),
  );
  const lowerEdge = LOWER_LIP_OUTER_INDICES.map((index) => imagePoints[index]);
  const size = { width: viewport.width * SUPERSAMPLING, height: viewport.height * SUPERSAMPLING };
  const polygon = [...upperEdge, ...lowerEdge].map((point) =>
    point.clone().multiplyScalar(SUPERSAMPLING),
  );
  return resizePlane(fillPolygon(size, polygon), viewport);
}

/** Returns the y of the top of the upper lip by x. `points` holds the landmarks in head space. */
export function traceUpperLip(points: readonly Vector3[]): Curve {
  const lip = UPPER_LIP_OUTER_INDICES.map((index) => points[index]).sort(
    (first, second) => first.x - second.x,
  );
  const left = lip[0];
  const right = lip[lip.length - 1];
  return [
    [left.x - CORNER_EXTENSION_MM, left.y - CORNER_EXTENSION_MM],
    ...lip.map(({ x, y }) => [x, y] as const),
    [right.x + CORNER_EXTENSION_MM, right.y - CORNER_EXTENSION_MM],
  ];
}

/** Returns a copy of `mask` that is 0 on the part of the mouth that no beard may cover. */
export function excludeMouth(mask: Plane, viewport: Viewport): Plane {
  const mouth = renderMouthMask(viewport, MOUSTACHE_OVERLAP).data;
  const result = clonePlane(mask);
  for (let index = 0; index < mouth.length; index++)
    result.data[index] *= smoothstep(OUTSIDE_MOUTH_RANGE[0], OUTSIDE_MOUTH_RANGE[1], mouth[index]);
  return result;
}
