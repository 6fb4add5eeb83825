import { expect, it } from "vitest";
import { computeDistanceMm, computeSignedDistanceMm } from "../distance";
import { createEdgeAwareBlur } from "../edge-aware-blur";
import { selectConnected } from "../flood-fill";
import { generatePlane, samplePlane, uniteMasks } from "../plane";

const SIZE = { width: 20, height: 20 };

it("computeDistanceMm is within 5% of the Euclidean distance", () => {
  const corner = generatePlane(SIZE, (index) => Number(index === 0));

  const distanceMm = samplePlane(computeDistanceMm(corner, 2), 12.5, 16.5);

  expect(Math.abs(distanceMm - 10)).toBeLessThan(0.5);
});

it("computeSignedDistanceMm is negative inside the mask and positive outside it", () => {
  const leftHalf = generatePlane({ width: 4, height: 1 }, (index) => Number(index < 2));

  expect([...computeSignedDistanceMm(leftHalf, 1).data].map(Math.round)).toEqual([-2, -1, 1, 2]);
});

it("uniteMasks keeps the larger value of each pixel", () => {
  const rising = generatePlane({ width: 3, height: 1 }, (index) => index / 2);
  const falling = generatePlane(rising, (index) => 1 - index / 2);

  expect([...uniteMasks(rising, falling).data]).toEqual([1, 0.5, 1]);
});

it("selectConnected does not wrap from the end of a row to the start of the next", () => {
  const borders = generatePlane(SIZE, (_, column) => Number(column === 0 || column === 19));
  const expected = generatePlane(SIZE, (_, column) => Number(column === 0));

  expect(selectConnected(borders, (index) => index === 0)).toEqual(expected);
});

it("createEdgeAwareBlur spreads a value up to an edge of the guide and no further", () => {
  const step = generatePlane(SIZE, (_, column) => Number(column >= 10));
  const blur = createEdgeAwareBlur({ ...SIZE, channels: [step, step, step] }, 4, 0.2);

  const blurred = blur(generatePlane(SIZE, (_, column) => Number(column === 9)));

  expect(samplePlane(blurred, 7.5, 10)).toBeGreaterThan(0.05);
  expect(samplePlane(blurred, 11.5, 10)).toBeLessThan(0.001);
});
