import { expect, it } from "vitest";
import { blurPlane } from "../../image/blur";
import { MASK_SIGMA_PX } from "../anatomy";
import { computeMatte } from "../matte";
import { paintAnalysis, paintPlane, readPlane, SKIN } from "./painted-neck";

/** The skin mask continues beyond the fitted outline at x = 80. */
const analysis = paintAnalysis(() => SKIN);
const silhouette = blurPlane(
  paintPlane((x) => x < 80),
  MASK_SIGMA_PX,
);
const { width, height } = silhouette;
const region = { left: 0, top: 0, width, height };

it.each([
  ["extends an ear over the skin beside tied hair", false, 1],
  ["keeps the fitted outline of an ear among loose hair", true, 0],
])("%s", (_, isLoose, expected) => {
  const { alpha } = computeMatte(
    {
      ...analysis,
      bust: { ...analysis.bust, region },
      photo: { width, height, data: new Uint8ClampedArray(width * height * 4) },
      blurSigmaPx: 0,
      silhouette,
      headMask: silhouette,
      earMask: silhouette,
      bodyMask: silhouette,
      ears: [],
      body: undefined,
      hairDistanceMm: paintPlane(() => 40),
      hasLongHair: [true, true],
      hasLooseHair: [isLoose, isLoose],
    },
    region,
  );

  expect(readPlane(alpha, 81.5, -10)).toBeCloseTo(expected, 1);
});
