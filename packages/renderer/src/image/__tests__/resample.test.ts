import { expect, it } from "vitest";
import { generatePlane } from "../plane";
import { resamplePlane, resizePlane } from "../resample";

it("averages the pixels that a smaller plane merges", () => {
  const plane = { width: 4, height: 2, data: Float32Array.of(0, 2, 4, 6, 2, 4, 6, 8) };

  expect([...resizePlane(plane, { width: 2, height: 1 }).data]).toEqual([2, 6]);
});

it("keeps values at the same photo position between grids", () => {
  const source = { width: 10, height: 10, region: { left: 100, top: 200, width: 40, height: 40 } };
  const target = { width: 1, height: 2, region: { left: 110, top: 220, width: 1, height: 2 } };
  const photoRows = generatePlane(source, (_, __, row) => 200 + 4 * (row + 0.5));

  expect([...resamplePlane(photoRows, source, target).data]).toEqual([220.5, 221.5]);
});
