import { expect, it } from "vitest";
import { createImage } from "../../image/image";
import { applyGain } from "../gain";

it("multiplies each channel inside the grid's region only", () => {
  const photo = { width: 2, height: 1, data: new Uint8ClampedArray(8).fill(100) };
  const grid = { width: 1, height: 1, region: { left: 1, top: 0, width: 1, height: 1 } };

  applyGain(photo, grid, createImage(grid, [1.1, 1.2, 1.5]));

  expect([...photo.data]).toEqual([100, 100, 100, 100, 110, 120, 150, 100]);
});
