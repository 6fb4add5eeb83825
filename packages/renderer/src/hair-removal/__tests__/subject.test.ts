import { expect, it } from "vitest";
import { getPixelIndex } from "../../image/plane";
import { computeCropFade } from "../subject";

const SIZE = { width: 100, height: 100 };
const CROP = { ...SIZE, region: { ...SIZE, left: 0, top: 0 }, head: { pixelsPerMm: 1 } };
const BOTTOM_PIXEL_INDEX = getPixelIndex(SIZE, 50, 99);

it("fades to 0 on a border beyond which the photo continues", () => {
  expect(computeCropFade({ width: 100, height: 200 }, CROP)[BOTTOM_PIXEL_INDEX]).toBe(0);
});

it("stays 1 on a border of the photo", () => {
  expect(computeCropFade(SIZE, CROP)[BOTTOM_PIXEL_INDEX]).toBe(1);
});
