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
import { copyKeptHair } from "../scalp/own-hairline";
import { BUZZ_CUT } from "../styles/buzz-cut";
import { EMPTY_MASKS, MANNEQUIN } from "./fixtures";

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

  it("rounds the corners of a hairline under a fringe", () => {
    const cornerDeg = getPolarAngleDeg(fitToHairAbove(55), 45);

    expect(cornerDeg).toBeLessThan(getPolarAngleDeg(AVERAGE_HAIRLINE, 45) - 3);
  });

  it("recedes at the corners of a bald head", () => {
    const { viewport: bust, silhouette: hairMask } = EMPTY_MASKS;

    const cornerDeg = getPolarAngleDeg(fitHairline({ bust, hairMask, isBald: true }), 38);

    expect(cornerDeg).toBeGreaterThan(getPolarAngleDeg(AVERAGE_HAIRLINE, 38) + 3);
  });

  it("does not lower the middle of the hairline to a fringe", () => {
    expect(getMiddleYMm(fitToHairAbove(55))).toBeGreaterThan(100);
  });
});

describe("copyKeptHair", () => {
  function copyUnderBuzzCut(hasBeard: boolean) {
    const { viewport: bust, silhouette: hairMask } = EMPTY_MASKS;
    const analysis = { bust, hairMask, hairlineYMm: undefined, hasBeard, hasLooseHair: [] };
    return copyKeptHair(MANNEQUIN.scene, analysis, AVERAGE_HAIRLINE, BUZZ_CUT);
  }

  it("keeps the sideburns of a beard", () => {
    const [{ alpha }] = copyUnderBuzzCut(true);

    expect(Math.max(...alpha.data)).toBeGreaterThan(0.9);
  });

  it("keeps no sideburns without a beard", () => {
    expect(copyUnderBuzzCut(false)).toEqual([]);
  });
});
