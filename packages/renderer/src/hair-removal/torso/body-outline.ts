/**
 * Fits the outline of the neck and both shoulders in body space. Priors tie the sides together, so
 * a hidden shoulder mirrors a visible one.
 */
import { LEFT_JAW_CORNER_INDEX, RIGHT_JAW_CORNER_INDEX } from "@facewise/face";
import { Vector2 } from "three";
import type { HairAnalysis } from "../../hair/analyze-hair";
import { createPlane, type Plane } from "../../image/plane";
import { computePriorCost, maximizeScore } from "../../math/coordinate-ascent";
import { clamp, createRange, lerp, smoothstep } from "../../math/scalar";
import { CHIN_INDEX } from "../../scene/face-mesh";
import type { Head } from "../../scene/head";
import { fitContour } from "./active-contour";
import { createBodySampler, getBodyLandmark, type BodySampler } from "./body-space";
import { SIDES, type Side } from "../outline-fitting";

interface BodyShape {
  readonly neckCenterXMm: number;
  readonly neckRadiusMm: number;
  /** Mean height of the shoulders at `REFERENCE_X_MM` from the neck's axis. */
  readonly shoulderYMm: number;
  /** Mean drop of the shoulders per millimetre away from the neck. */
  readonly slope: number;
  /** Rise of both shoulders per millimetre toward the right. */
  readonly tilt: number;
  /** Distances from the neck's axis to the outside of each arm. */
  readonly leftWidthMm: number;
  readonly rightWidthMm: number;
}

export interface Body extends BodyShape {
  /** A polygon in body space. */
  readonly outline: readonly Vector2[];
}

const REFERENCE_X_MM = 100;
const JAW_CORNER_INDICES = [LEFT_JAW_CORNER_INDEX, RIGHT_JAW_CORNER_INDEX];
const NECK_WIDTH_PER_JAW_WIDTH = 0.91;
const AVERAGE_SHOULDER_Y_MM = -134;
const MIN_CHIN_CLEARANCE_MM = 29;
const AVERAGE_SHAPE = {
  neckCenterXMm: 0,

  slope: 0.36,
  tilt: 0,
  leftWidthMm: 215,
  rightWidthMm: 215,
};
/** Parabolic fillets round off the corners between neck, shoulder and arm. */
const TRAPEZIUS_MM = { width: 36, height: 32 };
const DELTOID_MM = { width: 60, height: 90 };

const STEP_MM = 3;
const TOP_Y_MM = -10;
/** Below any viewport. */
const BOTTOM_Y_MM = -560;
const COLUMNS_MM = createRange(-240, 240, STEP_MM);
const ROWS_MM = createRange(-260, -44, STEP_MM);
const SEGMENT_COUNT = 32;
const CANDIDATES: Record<keyof BodyShape, number[]> = {
  shoulderYMm: createRange(-185, -70, 3),
  tilt: createRange(-0.4, 0.4, 0.025),
  neckCenterXMm: createRange(-30, 30, 1.5),
  neckRadiusMm: createRange(39, 81, 1.5),
  slope: createRange(0.1, 0.7, 0.04),
  leftWidthMm: createRange(130, 270, 7),
  rightWidthMm: createRange(130, 270, 7),
};
/** Scores are in square millimetres of body; priors are per squared unit of deviation. */
const PRIOR_WEIGHTS: BodyShape = {
  neckCenterXMm: 2,
  neckRadiusMm: 3,
  shoulderYMm: 0.6,
  slope: 12_000,
  tilt: 8000,
  leftWidthMm: 0.08,
  rightWidthMm: 0.08,
};
/** Hair may hide any shoulder, but hair beside the neck rarely hides a neck wider than the jaw. */
const HAIR_EVIDENCE = { onBody: -0.02, besideNeck: -0.5 };
const ABOVE_SHOULDER_Y_MM = [-115, -90] as const;
/** In radii of the jaw. Hair that does not reach the chest lies behind even a slim neck. */
const BESIDE_NECK_X = { onChest: [0.86, 1.1], behind: [0.62, 0.85] } as const;

/** What passes for skin outside these limits is fair hair, an earring or a shadow on the wall. */
const MAX_NECK = { xPerJawRadius: 1.2, minYMm: -85 };

function computeFillet(fillet: typeof DELTOID_MM, distanceMm: number): number {
  const remainder = 1 - Math.sqrt(clamp(distanceMm / fillet.width));
  return fillet.height * remainder * remainder;
}

/** Returns the width on the side that has the sign of `side`. */
export function getWidthMm(shape: BodyShape, side: number): number {
  return side < 0 ? shape.leftWidthMm : shape.rightWidthMm;
}

/** Returns the height of the shoulder at the signed `offsetMm` from the neck's axis. */
export function getShoulderY(shape: BodyShape, offsetMm: number): number {
  const distanceMm = Math.abs(offsetMm);
  return (
    shape.shoulderYMm -
    shape.slope * (distanceMm - REFERENCE_X_MM) +
    shape.tilt * offsetMm +
    computeFillet(TRAPEZIUS_MM, distanceMm - shape.neckRadiusMm) -
    computeFillet(DELTOID_MM, getWidthMm(shape, offsetMm) - distanceMm)
  );
}

function getOutlineY(shape: BodyShape, xMm: number): number {
  const offsetMm = xMm - shape.neckCenterXMm;
  if (Math.abs(offsetMm) < shape.neckRadiusMm) return TOP_Y_MM;
  if (Math.abs(offsetMm) > getWidthMm(shape, offsetMm)) return BOTTOM_Y_MM;
  return getShoulderY(shape, offsetMm);
}

/** Returns one side from the top of the neck to the bottom of the arm. */
function traceSide(shape: BodyShape, side: Side): Vector2[] {
  // The spacing is densest at both ends, where the fillets are steep.
  const shoulder = createRange(0, 1, 1 / SEGMENT_COUNT)
    .map((fraction) =>
      lerp(shape.neckRadiusMm, getWidthMm(shape, side), smoothstep(0, 1, fraction)),
    )
    .map((x) => new Vector2(shape.neckCenterXMm + side * x, getShoulderY(shape, side * x)));
  const armX = shoulder[shoulder.length - 1].x;
  return [new Vector2(shoulder[0].x, TOP_Y_MM), ...shoulder, new Vector2(armX, BOTTOM_Y_MM)];
}

function measureJawHalfWidthMm({ points }: Head): number {
  const [left, right] = JAW_CORNER_INDICES.map((index) => points[index].x);
  return Math.abs(right - left) / 2;
}

/** Returns 1 on the body, -1 on the background and about 0 where hair or the head hides both. */
function computeEvidence(analysis: HairAnalysis, headMask: Plane): Plane {
  const { bust, skinMask, clothingMask, hairMask } = analysis;
  const [innerX, outerX] = analysis.mayCoverChest.includes(true)
    ? BESIDE_NECK_X.onChest
    : BESIDE_NECK_X.behind;
  const jawRadiusMm = measureJawHalfWidthMm(bust.head);
  const evidence = createPlane(bust);
  for (let index = 0; index < evidence.data.length; index++) {
    if (bust.y[index] > 0) continue;
    const relativeX = Math.abs(bust.x[index]) / jawRadiusMm;
    const aboveShoulder = smoothstep(ABOVE_SHOULDER_Y_MM[0], ABOVE_SHOULDER_Y_MM[1], bust.y[index]);
    const isTooWide = relativeX > MAX_NECK.xPerJawRadius && bust.y[index] > MAX_NECK.minYMm;
    const body = (isTooWide ? 0 : skinMask.data[index]) + clothingMask.data[index];
    const hair = (isTooWide ? skinMask.data[index] : 0) + hairMask.data[index];
    const background = 1 - body - hair;
    const besideNeck = aboveShoulder * smoothstep(innerX, outerX, relativeX);
    const hairEvidence = lerp(HAIR_EVIDENCE.onBody, HAIR_EVIDENCE.besideNeck, besideNeck);
    evidence.data[index] = (body + hair * hairEvidence - background) * (1 - headMask.data[index]);
  }
  return evidence;
}

function fitShape(head: Head, sampleEvidence: BodySampler): BodyShape {
  const cumulativeScores = COLUMNS_MM.map((x) => {
    let sum = 0;
    return ROWS_MM.map((y) => (sum += sampleEvidence(x, y) * STEP_MM ** 2));
  });
  const expected = {
    neckRadiusMm: NECK_WIDTH_PER_JAW_WIDTH * measureJawHalfWidthMm(head),
    shoulderYMm: Math.min(
      AVERAGE_SHOULDER_Y_MM,
      getBodyLandmark(head, CHIN_INDEX).y - MIN_CHIN_CLEARANCE_MM,
    ),
    ...AVERAGE_SHAPE,
  };
  return maximizeScore(expected, CANDIDATES, (shape) => {
    let score = -computePriorCost(shape, expected, PRIOR_WEIGHTS);
    for (let column = 0; column < COLUMNS_MM.length; column++) {
      const row = Math.round((getOutlineY(shape, COLUMNS_MM[column]) - ROWS_MM[0]) / STEP_MM);
      score += cumulativeScores[column][clamp(row, 0, ROWS_MM.length - 1)];
    }
    return score;
  });
}

export function fitBody(analysis: HairAnalysis, headMask: Plane): Body {
  const sampleEvidence = createBodySampler(analysis.bust, computeEvidence(analysis, headMask));
  const shape = fitShape(analysis.bust.head, sampleEvidence);
  const [left, right] = SIDES.map((side) => traceSide(shape, side));
  const outline = [right.reverse(), left].flatMap((side) => fitContour(side, sampleEvidence));
  return { outline, ...shape };
}
