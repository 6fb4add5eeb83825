import { MathUtils, Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { generatePlane } from "../../image/plane";
import { projectToImage } from "../../scene/head";
import { getSkullPoint } from "../../scene/skull";
import {
  AVERAGE_HAIRLINE,
  fitHairline,
  getPolarAngleDeg,
  setFromPolar,
  type Hairline,
} from "../scalp/hairline";
import { MANNEQUIN } from "./fixtures";

/** Fits the hairline to a mask that has hair above `lowestYMm`. */
function fitToHairAbove(lowestYMm: number) {
  const bust = MANNEQUIN.masks.viewport;
  const lastRow = projectToImage(bust.head, 0, lowestYMm, 0).y;
  const hairMask = generatePlane(bust, (_index, _column, row) => Number(row < lastRow));
  return fitHairline({ bust, hairMask, isBald: false });
}

function getMiddleYMm(hairline: Hairline) {
  const polarRad = MathUtils.degToRad(getPolarAngleDeg(hairline, 0));
  return getSkullPoint(setFromPolar(new Vector3(), 0, polarRad)).y;
}

describe("fitHairline", () => {
  it.each([98, 113])("follows a visible hairline at y = %i mm", (yMm) => {
    expect(Math.abs(getMiddleYMm(fitToHairAbove(yMm)) - yMm)).toBeLessThan(4);
  });

  it("uses the average hairline under a fringe", () => {
    expect(getMiddleYMm(fitToHairAbove(55))).toBeCloseTo(getMiddleYMm(AVERAGE_HAIRLINE), 0);
  });
});
