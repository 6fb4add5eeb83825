import { expect, it } from "vitest";
import { createImage, mapChannels } from "../../../image/image";
import { createPlane, generatePlane, samplePlane } from "../../../image/plane";
import { includeHairTips } from "../hair-tips";

const SIZE = { width: 40, height: 40 };
const hair = generatePlane(SIZE, (_, __, row) => Number(row < 10));
const image = mapChannels(createImage(SIZE), () =>
  generatePlane(SIZE, (_, column, row) => {
    if (row < 10) return 0.1;
    if (column === 10 && row < 20) return 0.4;
    if (column === 20 && row < 20) return 0.9;
    return column === 30 && row > 25 ? 0.4 : 0.6;
  }),
);
const hole = includeHairTips(
  image,
  hair,
  createPlane(SIZE, 0.1),
  (index) => hair.data[index] === 0,
);

it.each([
  [1, "a dark tip that touches the hair", 10.5, 15.5],
  [0, "a light strap that touches the hair", 20.5, 15.5],
  [0, "a dark seam away from the hair", 30.5, 30.5],
])("returns %i on %s", (expected, _, x, y) => {
  expect(samplePlane(hole, x, y)).toBe(expected);
});
