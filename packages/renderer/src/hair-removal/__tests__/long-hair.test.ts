import { expect, it } from "vitest";
import { detectLongHair } from "../long-hair";

it.each([
  ["ignores an area as small as an earring", [70, 0], false, [false, false]],
  ["excludes the bare side opposite a ponytail", [900, 0], false, [true, false]],
  ["includes a wisp opposite a ponytail", [900, 5], false, [true, true]],
  ["includes both sides if hair may cover the chest", [900, 0], true, [true, true]],
])("%s", (_, areasMm2, mayCoverChest, expected) => {
  expect(detectLongHair(areasMm2, mayCoverChest)).toEqual(expected);
});
