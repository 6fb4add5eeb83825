import { expect, it } from "vitest";
import { blendInto, computeSquaredColorDistance, createImage, getPixel } from "../image";
import { createPlane } from "../plane";

const SIZE = { width: 1, height: 1 };

it("blendInto moves the target toward the source by the weight", () => {
  const target = createImage(SIZE, [0, 0.5, 1]);

  blendInto(target, createImage(SIZE, [1, 1, 0]), createPlane(SIZE, 0.25));

  expect(getPixel(target, 0)).toEqual([0.25, 0.625, 0.75]);
});

it("computeSquaredColorDistance sums the squared differences of the channels", () => {
  const color = createImage(SIZE, [1, 0.5, 0.25]);

  expect(computeSquaredColorDistance(color, 0, createImage(SIZE), 0)).toBe(1.3125);
});
