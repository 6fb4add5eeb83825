import { computeHeadAxes } from "../geometry/head-pose";
import { addVectors, computeDotProduct, scaleVector } from "../geometry/vectors";
import {
  CHIN_INDEX,
  FACE_CONTOUR_INDICES,
  FOREHEAD_TOP_INDEX,
  LEFT_BROW_TOP_INDEX,
  RIGHT_BROW_TOP_INDEX,
} from "../landmarks/landmark-indices";
import type { PixelPoint } from "../types";

/** Mean distance from the chin to the hairline, relative to that to the top of the mesh. */
const HAIRLINE_FACTOR = 1.13;

/** Returns the contour of the mesh `points`, with the forehead stretched to an average hairline. */
export function estimateOutline(points: readonly PixelPoint[]): PixelPoint[] {
  const { planarDown } = computeHeadAxes(points);
  const getLevel = (index: number) => computeDotProduct(points[index], planarDown);
  const topLevel = getLevel(FOREHEAD_TOP_INDEX);
  const browLevel = (getLevel(LEFT_BROW_TOP_INDEX) + getLevel(RIGHT_BROW_TOP_INDEX)) / 2;
  const hairlineShift = (topLevel - getLevel(CHIN_INDEX)) * (HAIRLINE_FACTOR - 1);

  return FACE_CONTOUR_INDICES.map((index) => {
    const foreheadFraction = Math.max(0, (getLevel(index) - browLevel) / (topLevel - browLevel));
    return addVectors(points[index], scaleVector(planarDown, hairlineShift * foreheadFraction));
  });
}
