import { expect, it } from "vitest";
import type { Rgb } from "../../image/color";
import { findNapeTufts } from "../nape";
import { SIDES } from "../outline-fitting";
import { HAIR, paintAnalysis, paintPlane, readPlane, SKIN, WALL } from "./painted-neck";

const HEAD_MASK = paintPlane((x) => Math.abs(x) < 60);
const LOBES = SIDES.map((side) => ({ side, bottomYMm: -30 }));

/** Paints a bump of 6 mm below each lobe. */
function findTufts(jawColor: Rgb, bumpColor: Rgb) {
  const analysis = paintAnalysis((x, y) => {
    if (Math.abs(x) < 60) return jawColor;
    return Math.abs(x) < 66 && y > -45 ? bumpColor : WALL;
  });
  return findNapeTufts(analysis, HEAD_MASK, LOBES);
}

it.each(SIDES)("selects a tuft on side %i", (side) => {
  expect(readPlane(findTufts(SKIN, HAIR), side * 63, -38)).toBe(1);
});

it("excludes the skin beside a tuft", () => {
  expect(readPlane(findTufts(SKIN, HAIR), 58, -38)).toBe(0);
});

it.each([
  ["a jaw that is wider than the face mesh", SKIN],
  ["a beard", HAIR],
])("excludes %s", (_, color) => {
  expect(readPlane(findTufts(color, color), 63, -38)).toBe(0);
});
