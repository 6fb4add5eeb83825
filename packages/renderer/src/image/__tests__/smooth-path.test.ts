import { expect, it } from "vitest";
import { generatePlane } from "../plane";
import { findSmoothPath } from "../smooth-path";

const SIZE = { width: 8, height: 6 };
const CONSTRAINTS = { maxSlope: 2, maxBend: 2, slopeCost: 0.01, bendCost: 0.1, isClosed: false };

it("follows a ridge across a gap", () => {
  const scores = generatePlane(SIZE, (_, column, row) => Number(column === row + 1 && row !== 3));

  expect(findSmoothPath(scores, CONSTRAINTS)).toEqual([1, 2, 3, 4, 5, 6]);
});

it("avoids a score of -Infinity", () => {
  const scores = generatePlane(SIZE, (_, column) => Number(column === 4));
  scores.data[2 * SIZE.width + 4] = -Infinity;

  expect(findSmoothPath(scores, CONSTRAINTS)[2]).not.toBe(4);
});
