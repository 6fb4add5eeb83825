import { expect, it } from "vitest";
import { compositeColor, compositeImage, compositeShadow } from "../compositor";
import { createImage } from "../image";
import { createPlane } from "../plane";

/** The right pixel of a photo that has two. */
const GRID = { width: 1, height: 1, region: { left: 1, top: 0, width: 1, height: 1 } };
const HALF_OPAQUE = createPlane(GRID, 0.5);
const GREY = [101, 101, 101, 255];

function createGreyPhoto() {
  return { width: 2, height: 1, data: Uint8ClampedArray.of(...GREY, ...GREY) };
}

it("compositeImage blends by alpha within the region", () => {
  const photo = createGreyPhoto();

  compositeImage(photo, GRID, createImage(GRID, [1, 0.6, 0.2]), HALF_OPAQUE);

  expect([...photo.data]).toEqual([...GREY, 178, 127, 76, 255]);
});

it("compositeColor blends by alpha within the region", () => {
  const photo = createGreyPhoto();

  compositeColor(photo, GRID, [1, 0.6, 0.2], HALF_OPAQUE);

  expect([...photo.data]).toEqual([...GREY, 178, 127, 76, 255]);
});

it("compositeShadow darkens each component by its absorption", () => {
  const photo = createGreyPhoto();

  compositeShadow(photo, GRID, HALF_OPAQUE, [0, 0.4, 0.8]);

  expect([...photo.data]).toEqual([...GREY, 101, 81, 61, 255]);
});
