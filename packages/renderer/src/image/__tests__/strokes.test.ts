import { expect, it } from "vitest";
import { createPlane, samplePlane } from "../plane";
import { drawStroke } from "../strokes";

const plane = createPlane({ width: 40, height: 20 });
const path = [
  { x: 5.5, y: 10.5 },
  { x: 35.5, y: 10.5 },
];
drawStroke(plane, { path, radii: [1, 6], value: 1 });

it("reaches the stroke's value in the middle of the path", () => {
  expect(samplePlane(plane, 20.5, 10.5)).toBe(1);
});

it("fades out over each side's own radius", () => {
  expect([samplePlane(plane, 20.5, 7.5), samplePlane(plane, 20.5, 13.5)]).toEqual([0, 0.5]);
});

it("tapers toward the ends of the path", () => {
  expect(samplePlane(plane, 5.5, 10.5)).toBeLessThan(0.5);
});
