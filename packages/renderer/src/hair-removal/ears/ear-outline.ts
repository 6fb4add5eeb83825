/**
 * Fits the ear template to the skin beside the face, and decides whether each ear can stay. Where
 * hair hides an ear, the other ear and the head's yaw decide its shape.
 */
import { Vector2 } from "three";
import type { HairAnalysis } from "../../hair/analyze-hair";
import type { Plane } from "../../image/plane";
import { maximizeScore } from "../../math/coordinate-ascent";
import { clamp, createRange, evaluateCurve, lerp } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import { getYawDeg, type Head } from "../../scene/head";
import { EAR_PROFILE, getEarPoint, UNIT_EAR_OUTLINE, type EarShape } from "./ear-template";
import {
  createSideSampler,
  SIDES,
  snapOutline,
  type Side,
  type SideSampler,
} from "../outline-fitting";

export interface Ear extends EarShape {
  readonly side: Side;
  readonly outline: readonly Vector2[];
  /** The share of the ear that hair covers. */
  readonly hairFraction: number;
  /** Whether the whole ear is replaced. Otherwise only the hair on it is retouched. */
  readonly isRebuilt: boolean;
}

type EarSize = Pick<EarShape, "widthMm" | "topYMm" | "bottomYMm">;

/** What the photo shows beside the face on one side. */
interface Evidence {
  readonly root: Pick<EarShape, "rootXMm" | "rootSlope">;
  readonly sampleSkin: SideSampler;
  readonly sampleHair: SideSampler;
  /** Per row of `ROWS_MM` and whole millimetre of protrusion: the score of that span as an ear. */
  readonly spanScores: readonly number[][];
}

/** The outline is closed this far inside the head. */
const ROOT_OVERLAP_MM = 7;
const ROOT_Y_MM = [-26, 22] as const;
const ROOT_COLUMNS_MM = createRange(50, 110, 0.5);
const AVERAGE_ROOT_X_MM = 78;
const ROW_STEP_MM = 2;
const ROWS_MM = createRange(-48, 46, ROW_STEP_MM);
const WIDTH_MM = { min: 2, average: 12, maxExpected: 21, max: 30, perYawDeg: 0.6 };
const AVERAGE_EAR = { bottomYMm: -33, topYMm: 22 };
const CANDIDATES = {
  widthMm: createRange(WIDTH_MM.min, WIDTH_MM.max, 1),
  topYMm: createRange(10, 46, 2),
  bottomYMm: createRange(-47, -13, 2),
};

/** Scores are in square millimetres of skin; priors are per squared millimetre of deviation. */
const PRIORS = { width: 1.1, height: 0.4, position: 0.15, pairedPosition: 0.5 };
/** Hair often hides the top of an ear whose lobe shows, but seldom the reverse. */
const HAIR_SCORE_CURVE = [
  [-35, -0.22],
  [0, -0.04],
] as const;
/** The share of one ear's excess width that the other is expected to have too. */
const WIDTH_CORRELATION = 0.7;

/** Hair is sampled at these fractions of the ear's height, from the top, and of its width. */
const PROBE_ROWS = createRange(0.05, 0.95, 0.05).reverse();
const PROBE_COLUMNS = [0.52, 0.68, 0.84];
const MAX_BARE_HAIR_FRACTION = 0.45;
/** An ear is bare unless its top rows exceed `MAX_BARE_HAIR_FRACTION` by this sum. */
const MIN_HAIR_EXCESS = 0.6;
/** With more hair on it, the retouching of an ear would show. Loose hair also shades it. */
const MAX_KEPT_HAIR_FRACTION = { shortHair: 0.2, looseHair: 0.1 };
const UNSEEN_EXCESS_MM = [-1.5, 3] as const;
const MAX_UNSEEN_HEIGHT_MM = 57;
const MAX_SNAP_MM = 5;
const SNAP_SMOOTHING_MM = 5;

function readEvidence(analysis: HairAnalysis, headMask: Plane, side: Side): Evidence {
  const sampleHead = createSideSampler(analysis.bust, headMask, side);
  const sampleSkin = createSideSampler(analysis.bust, analysis.skinMask, side);
  const sampleHair = createSideSampler(analysis.bust, analysis.hairMask, side);
  const [lowerX, upperX] = ROOT_Y_MM.map(
    (y) => ROOT_COLUMNS_MM.find((x) => sampleHead(x, y) < 0.5) ?? AVERAGE_ROOT_X_MM,
  );
  const rootSlope = (upperX - lowerX) / (ROOT_Y_MM[1] - ROOT_Y_MM[0]);
  const rootXMm = lowerX - rootSlope * ROOT_Y_MM[0];
  const spanScores = ROWS_MM.map((y) => {
    const hairScore = evaluateCurve(HAIR_SCORE_CURVE, y);
    const sums = [0];
    for (let offset = 0; offset < WIDTH_MM.max; offset++) {
      const x = rootXMm + rootSlope * y + offset + 0.5;
      const skin = sampleSkin(x, y);
      const hair = sampleHair(x, y);
      sums.push(sums[offset] + skin + hairScore * hair - (1 - skin - hair));
    }
    return sums;
  });
  return { root: { rootXMm, rootSlope }, sampleSkin, sampleHair, spanScores };
}

function fitSize({ spanScores }: Evidence, expected: EarSize, positionPrior: number): EarSize {
  return maximizeScore(expected, CANDIDATES, ({ widthMm, topYMm, bottomYMm }) => {
    const topOffsetMm = topYMm - expected.topYMm;
    const bottomOffsetMm = bottomYMm - expected.bottomYMm;
    let score = -PRIORS.width * (widthMm - expected.widthMm) ** 2;
    score -= PRIORS.height * (topOffsetMm - bottomOffsetMm) ** 2;
    score -= positionPrior * (topOffsetMm ** 2 + bottomOffsetMm ** 2);
    for (let row = 0; row < ROWS_MM.length; row++) {
      const up = (ROWS_MM[row] - bottomYMm) / (topYMm - bottomYMm);
      if (up < 0 || up > 1) continue;
      score += ROW_STEP_MM * spanScores[row][Math.round(widthMm * evaluateCurve(EAR_PROFILE, up))];
    }
    return score;
  });
}

function getExpectedWidthMm(head: Head, sideIndex: number, excessMm = 0): number {
  const yawDeg = getYawDeg(head);
  const widthMm = WIDTH_MM.average + SIDES[sideIndex] * WIDTH_MM.perYawDeg * yawDeg + excessMm;
  return clamp(widthMm, WIDTH_MM.min, WIDTH_MM.maxExpected);
}

/** Fits the more visible ear against the average ear, and the other ear against that fit. */
function fitShapes(head: Head, evidence: readonly Evidence[]): EarShape[] {
  const skinAreas = evidence.map(({ spanScores }) =>
    computeMean(spanScores.map((sums) => Math.max(...sums))),
  );
  const firstIndex = skinAreas[0] >= skinAreas[1] ? 0 : 1;
  const average = { widthMm: getExpectedWidthMm(head, firstIndex), ...AVERAGE_EAR };
  const first = fitSize(evidence[firstIndex], average, PRIORS.position);
  const excessMm = WIDTH_CORRELATION * (first.widthMm - average.widthMm);
  const paired = { ...first, widthMm: getExpectedWidthMm(head, 1 - firstIndex, excessMm) };
  const second = fitSize(evidence[1 - firstIndex], paired, PRIORS.pairedPosition);
  return evidence.map(({ root }, sideIndex) =>
    Object.assign({}, root, sideIndex === firstIndex ? first : second),
  );
}

/** Returns the fraction of hair in each of `PROBE_ROWS`. */
function measureHairFractions(shape: EarShape, sampleHair: SideSampler): number[] {
  return PROBE_ROWS.map((up) => {
    const y = lerp(shape.bottomYMm, shape.topYMm, up);
    const rootXMm = shape.rootXMm + shape.rootSlope * y;
    const spanMm = shape.widthMm * evaluateCurve(EAR_PROFILE, up);
    return computeMean(PROBE_COLUMNS.map((across) => sampleHair(rootXMm + across * spanMm, y)));
  });
}

function isTopHidden(hairFractions: readonly number[]): boolean {
  let excess = 0;
  for (const fraction of hairFractions) {
    excess += fraction - MAX_BARE_HAIR_FRACTION;
    if (excess > MIN_HAIR_EXCESS) return true;
  }
  return false;
}

/** Hair has no edge to fit, and pale hair passes for skin, so an unseen ear keeps a usual size. */
function limitSize(shape: EarShape, expectedMm: number): EarShape {
  const excessMm = clamp(shape.widthMm - expectedMm, ...UNSEEN_EXCESS_MM);
  const bottomYMm = Math.max(shape.bottomYMm, shape.topYMm - MAX_UNSEEN_HEIGHT_MM);
  return { ...shape, bottomYMm, widthMm: expectedMm + excessMm };
}

/** Returns `[left, right]`. */
export function fitEars(analysis: HairAnalysis, headMask: Plane): Ear[] {
  const { head } = analysis.bust;
  const evidence = SIDES.map((side) => readEvidence(analysis, headMask, side));
  const hasLooseHair = analysis.hasLooseHair.includes(true);
  const maxHairFraction = MAX_KEPT_HAIR_FRACTION[hasLooseHair ? "looseHair" : "shortHair"];
  return fitShapes(head, evidence).map((fitted, sideIndex) => {
    const { sampleSkin, sampleHair } = evidence[sideIndex];
    const hairFractions = measureHairFractions(fitted, sampleHair);
    const hairFraction = computeMean(hairFractions);
    const isRebuilt = hairFraction > maxHairFraction;
    const isUnseen = isRebuilt && (hasLooseHair || isTopHidden(hairFractions));
    const shape = isUnseen ? limitSize(fitted, getExpectedWidthMm(head, sideIndex)) : fitted;
    const template = UNIT_EAR_OUTLINE.map(({ x, y }) => getEarPoint(shape, x, y));
    const rim = isRebuilt
      ? template
      : snapOutline(template, sampleSkin, MAX_SNAP_MM, SNAP_SMOOTHING_MM);
    const roots = [rim[rim.length - 1], rim[0]].map(
      ({ x, y }) => new Vector2(x - ROOT_OVERLAP_MM, y),
    );
    const outline = [...rim, ...roots];
    return { side: SIDES[sideIndex], hairFraction, isRebuilt, outline, ...shape };
  });
}
