/** Second-order Viterbi search for a smooth path down the rows of a score plane. */
import { findMaxIndex } from "../math/statistics";
import type { Plane } from "./plane";

export interface PathConstraints {
  /** Largest change of column from one row to the next. */
  readonly maxSlope: number;
  /** Cost per squared slope. */
  readonly slopeCost: number;
  /** Cost per squared change of slope. */
  readonly bendCost: number;
  /** Largest change of slope. */
  readonly maxBend: number;
  /** Whether the last row is followed by the first. */
  readonly isClosed: boolean;
}

/** A closed path runs this share of a lap beyond each end, which makes the two ends agree. */
const OVERLAP_FRACTION = 0.25;

/**
 * Returns the column in each row of the path with the highest score less its costs. A score of
 * `-Infinity` excludes its pixel from the search.
 */
export function findSmoothPath(
  { width, height, data }: Plane,
  constraints: PathConstraints,
): number[] {
  const { maxSlope, slopeCost, bendCost, maxBend, isClosed } = constraints;
  const overlap = isClosed ? Math.round(OVERLAP_FRACTION * height) : 0;
  const stepCount = height + 2 * overlap;
  const slopeCount = 2 * maxSlope + 1;
  const stateCount = width * slopeCount;
  const predecessors = new Uint16Array(stepCount * stateCount);
  let totals = new Float32Array(stateCount);
  let nextTotals = new Float32Array(stateCount);

  for (let step = 0; step < stepCount; step++) {
    const rowOffset = ((step - overlap + height) % height) * width;
    nextTotals.fill(-Infinity);
    for (let column = 0; column < width; column++) {
      const score = data[rowOffset + column];
      if (score === -Infinity) continue;
      const firstSlope = Math.max(-maxSlope, column - width + 1);
      const lastSlope = Math.min(maxSlope, column);
      for (let slope = firstSlope; slope <= lastSlope; slope++) {
        const straightState = (column - slope) * slopeCount + maxSlope + slope;
        let bestTotal = -Infinity;
        let bestBend = 0;
        const firstBend = Math.max(-maxBend, -maxSlope - slope);
        const lastBend = Math.min(maxBend, maxSlope - slope);
        for (let bend = firstBend; bend <= lastBend; bend++) {
          const total = totals[straightState + bend] - bendCost * bend * bend;
          if (total <= bestTotal) continue;
          bestTotal = total;
          bestBend = bend;
        }
        const state = column * slopeCount + maxSlope + slope;
        nextTotals[state] = bestTotal + score - slopeCost * slope * slope;
        predecessors[step * stateCount + state] = straightState + bestBend;
      }
    }
    [totals, nextTotals] = [nextTotals, totals];
  }

  const columns: number[] = [];
  let state = findMaxIndex(totals);
  for (let step = stepCount - 1; step >= overlap; step--) {
    columns.unshift(Math.floor(state / slopeCount));
    state = predecessors[step * stateCount + state];
  }
  return columns.slice(0, height);
}

export function readPathValues({ width, data }: Plane, columns: readonly number[]): number[] {
  return columns.map((column, row) => data[row * width + column]);
}
