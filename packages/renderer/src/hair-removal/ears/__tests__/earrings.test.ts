import { expect, it } from "vitest";
import type { Rgb } from "../../../image/color";
import { createImage } from "../../../image/image";
import { findEarringStub } from "../earrings";

const SKIN: Rgb = [0.8, 0.6, 0.5];
const SILVER = 0.7;
/** One row of pixels from the lobe's edge inward. */
const LOBE = { up: new Float32Array(5), insetMm: Float32Array.of(1, 2, 3, 4, 5) };

it.each([
  ["selects a hoop that crosses the lobe's edge", [0, 1], [1, 1, 0, 0, 0]],
  ["leaves out a stud inside the lobe", [2, 3], [0, 0, 0, 0, 0]],
])("%s", (_, silverColumns, expected) => {
  const image = createImage({ width: 5, height: 1 }, SKIN);
  for (const { data } of image.channels) {
    for (const column of silverColumns) data[column] = SILVER;
  }

  expect([...findEarringStub(LOBE, image, SKIN).data]).toEqual(expected);
});
