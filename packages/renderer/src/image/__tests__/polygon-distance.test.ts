import { expect, it } from "vitest";
import { samplePlane } from "../plane";
import { computePolygonInsetMm } from "../polygon-distance";

const SQUARE = [
  { x: 10.25, y: 4 },
  { x: 36, y: 4 },
  { x: 36, y: 36 },
  { x: 10.25, y: 36 },
];
const insetMm = computePolygonInsetMm({ width: 40, height: 40 }, SQUARE, 2, 3);

it.each([
  ["zero on an edge between pixel centres", 10.25, 0],
  ["positive inside", 14.25, 2],
  ["negative outside", 8.25, -1],
  ["clamped to maxDistanceMm", 22, 3],
])("is %s", (_, x, expectedMm) => {
  expect(samplePlane(insetMm, x, 20)).toBeCloseTo(expectedMm);
});
