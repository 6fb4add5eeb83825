/** Flat acetate parts of the half of a frame with x >= 0. */
import type { BufferGeometry, Vector2 } from "three";
import type { Point } from "../image/plane";
import { extrudeDistanceField } from "./extrusion";
import type { AcetateStyle } from "./frame-styles";
import { createPolygonDistanceField, parsePath } from "./outline";
import { createEllipsoid } from "./sweep";

const SHEET_THICKNESS_MM = 4.2;
const BROW_FILLET_MM = 1;
const LENS_FILLET_MM = 0.8;
const RIVET_RADII_MM = [1.9, 0.7, 0.4] as const;
const RIVET_OFFSET_MM = { x: -1.2, y: 0.4 };

function computeSmoothMinimum(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0);
  return Math.min(first, second) - (overlap * overlap) / (4 * radius);
}

export function buildAcetateFront(
  { rimWidthMm, browPath }: AcetateStyle,
  lens: readonly Vector2[],
): BufferGeometry {
  const getLensDistance = createPolygonDistanceField(lens);
  const getBrowDistance = createPolygonDistanceField(parsePath(browPath));
  return extrudeDistanceField((x, y) => {
    const lensDistance = getLensDistance(x, y);
    const rimDistance = rimWidthMm > 0 ? lensDistance - rimWidthMm : Infinity;
    const blankDistance = computeSmoothMinimum(rimDistance, getBrowDistance(x, y), BROW_FILLET_MM);
    return -computeSmoothMinimum(-blankDistance, lensDistance, LENS_FILLET_MM);
  }, SHEET_THICKNESS_MM);
}

export function buildRivet({ x, y }: Point): BufferGeometry {
  return createEllipsoid(RIVET_RADII_MM).translate(
    x + RIVET_OFFSET_MM.x,
    y + RIVET_OFFSET_MM.y,
    SHEET_THICKNESS_MM / 2,
  );
}
