import { expect, it } from "vitest";
import { scaleRgb, type Rgb } from "../../../image/color";
import { createImage } from "../../../image/image";
import { findBlondPixels } from "../blond-hair";

const SKIN: Rgb = [0.8, 0.6, 0.5];
const BLOND: Rgb = [0.76, 0.64, 0.42];

it.each([
  [1, "a blond lock as bright as the skin", BLOND, BLOND],
  [0, "shaded skin", scaleRgb(SKIN, 0.6), BLOND],
  [0, "yellow make-up under dark hair", BLOND, scaleRgb(BLOND, 0.2)],
])("returns %i for %s", (expected, _, color, hairColor) => {
  const image = createImage({ width: 1, height: 1 }, color);

  expect(findBlondPixels(image, SKIN, hairColor).data[0]).toBe(expected);
});
