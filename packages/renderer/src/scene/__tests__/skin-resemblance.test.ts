import { expect, it } from "vitest";
import { scaleRgb, type Rgb } from "../../image/color";
import { createSkinTest } from "../skin-resemblance";

const SKIN: Rgb = [0.8, 0.6, 0.5];

it.each<[number, string, Rgb]>([
  [1, "shaded skin", scaleRgb(SKIN, 0.5)],
  [0, "dark brown hair", [0.2, 0.13, 0.1]],
  [0, "a grey wall", [0.6, 0.6, 0.6]],
  [0, "red cloth", [0.8, 0.2, 0.15]],
])("returns %i for %s", (expected, _, color) => {
  expect(createSkinTest(SKIN)(...color)).toBe(expected);
});
