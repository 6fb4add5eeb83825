import { expect, it } from "vitest";
import { createImage, mapChannels } from "../../image/image";
import { generatePlane } from "../../image/plane";
import { computeMean } from "../../math/statistics";
import { fillTextured } from "../texture-fill";

const SIZE = { width: 80, height: 80 };
const isHidden = (column: number, row: number) =>
  column >= 28 && column < 52 && row >= 24 && row < 56;
const target = generatePlane(SIZE, (_, column, row) => Number(isHidden(column, row)));
const known = generatePlane(SIZE, (index) => 1 - target.data[index]);

/** Hides the middle of the image that `paint` draws, and returns the errors of its fill. */
function measureFillErrors(paint: (column: number, row: number) => number) {
  const expected = generatePlane(SIZE, (_, column, row) => paint(column, row)).data;
  const image = mapChannels(createImage(SIZE), () =>
    generatePlane(SIZE, (index) => expected[index] * known.data[index]),
  );
  return fillTextured(image, known, target)
    .image.channels[1].data.map((value, index) => Math.abs(value - expected[index]))
    .filter((_, index) => target.data[index] === 1);
}

it("continues fine stripes in phase", () => {
  const errors = measureFillErrors((column, row) => ((column + row) % 6 < 3 ? 0.3 : 0.7));

  expect(computeMean(errors)).toBeLessThan(0.03);
});

it("continues an edge between plain regions", () => {
  const errors = measureFillErrors((_, row) => (row < 40 ? 0.2 : 0.8));

  expect(computeMean(errors)).toBeLessThan(0.05);
});

it("does not repeat a button that lies on plain fabric", () => {
  const errors = measureFillErrors((column, row) =>
    Math.hypot(column - 14, row - 40) < 3 ? 1 : 0.4,
  );

  expect(Math.max(...errors)).toBeLessThan(0.02);
});
