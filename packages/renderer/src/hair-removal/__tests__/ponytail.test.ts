import { expect, it } from "vitest";
import type { Rgb } from "../../image/color";
import { growPonytail } from "../ponytail";
import { HAIR, paintAnalysis, readPlane, SKIN } from "./painted-neck";

const BLOND: Rgb = [0.7, 0.55, 0.3];
/** Both sides are blond, and only the right one touches labelled hair. */
const { hairMask } = growPonytail(
  paintAnalysis((x) => {
    if (Math.abs(x) < 60) return SKIN;
    return x > 70 ? HAIR : BLOND;
  }),
);

it.each([
  ["adds blond pixels that touch the hair", 65, 1],
  ["excludes the neck", 55, 0],
  ["excludes yellow pixels apart from the hair", -65, 0],
])("%s", (_, xMm, expected) => {
  expect(readPlane(hairMask, xMm, -80)).toBe(expected);
});
