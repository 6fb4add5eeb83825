/** Fits the outline of the neck and one shoulder. Where hair hides them, priors decide. */
import { Vector2 } from "three";
import type { HairAnalysis } from "../hair/analyze-hair";
import { SHOULDER_SLOPE } from "../hair/shoulder-line";
import type { Rgb } from "../image/color";
import { clamp, createRange, smoothstep } from "../math/scalar";
import type { Head } from "../scene/head";
import { createSideSampler, maximizeScore, SIDES, snapOutline, type Side } from "./outline-fitting";

interface ShoulderShape {
  readonly neckXMm: number;
  /** Height of the shoulder at `REFERENCE_X_MM`. */
  readonly shoulderYMm: number;
  /** Drop per millimetre away from the neck. */
  readonly slope: number;
}

export interface Shoulder extends ShoulderShape {
  readonly side: Side;
  /** From the arm up to the ear. */
  readonly outline: readonly Vector2[];
}

const REFERENCE_X_MM = 100;
const AVERAGE_SHOULDER_Y_MM = -140;
const JAW_CORNER_INDICES = [172, 397];
const NECK_WIDTH_PER_JAW_WIDTH = 0.85;
/** The shoulders stay nearly level when the head rolls. */
const COUNTER_ROLL_FRACTION = 0.75;
const MAX_ROLL_SLOPE = 0.5;
/** The trapezius rounds off the corner between neck and shoulder. */
const FILLET_HEIGHT_MM = 26;
const FILLET_WIDTH_MM = 7;
const DELTOID_X_MM = 175;
const DELTOID_CURVATURE_PER_MM = 0.012;

const STEP_MM = 3;
const TOP_Y_MM = -20;
const BOTTOM_Y_MM = -224;
/** The outline extends beyond any viewport, so that a polygon closed there covers the chest. */
const FAR_CORNER_MM = new Vector2(330, -600);
const COLUMNS_MM = createRange(31, 181, STEP_MM);
const ROWS_MM = createRange(BOTTOM_Y_MM, -44, STEP_MM);
const CANDIDATES = {
  shoulderYMm: createRange(-180, -60, 3),
  neckXMm: createRange(36, 82, 2),
  slope: createRange(-0.1, 0.9, 0.05),
};

/** Scores are in square millimetres of body; priors are per squared unit of deviation. */
const HAIR_SCORE = -0.06;
const PRIOR_WEIGHTS: ShoulderShape = { neckXMm: 1.3, shoulderYMm: 0.35, slope: 3000 };
/** Relative to the face. Among loose hair, darker skin may as well be hair. */
const LIT_BRIGHTNESS = [0.3, 0.55] as const;
const MAX_SNAP_MM = 9;
const SNAP_SMOOTHING_MM = 14;

function getOutlineY({ neckXMm, shoulderYMm, slope }: ShoulderShape, x: number): number {
  if (x < neckXMm) return TOP_Y_MM;
  const fillet = FILLET_HEIGHT_MM * Math.exp((neckXMm - x) / FILLET_WIDTH_MM);
  const deltoidDrop = DELTOID_CURVATURE_PER_MM * Math.max(0, x - DELTOID_X_MM) ** 2;
  return shoulderYMm - slope * (x - REFERENCE_X_MM) + fillet - deltoidDrop;
}

function traceOutline(shape: ShoulderShape): Vector2[] {
  const { neckXMm } = shape;
  // Quadratic spacing gives the steep fillet as many points per length as the shoulder.
  const shoulder = createRange(0, 1, 0.025)
    .map((fraction) => neckXMm + (FAR_CORNER_MM.x - neckXMm) * (1 - fraction) ** 2)
    .map((x) => new Vector2(x, getOutlineY(shape, x)));
  const neckRowsMm = createRange(
    Math.min(TOP_Y_MM, getOutlineY(shape, neckXMm) + STEP_MM),
    TOP_Y_MM,
    2 * STEP_MM,
  );
  return [...shoulder, ...neckRowsMm.map((y) => new Vector2(neckXMm, y))];
}

export function measureJawHalfWidthMm({ points }: Head): number {
  const [left, right] = JAW_CORNER_INDICES.map((index) => points[index].x);
  return (right - left) / 2;
}

function getExpectedShape({ bust: { head } }: HairAnalysis, side: Side): ShoulderShape {
  const [rightX, rightY] = head.headToImage.elements;
  const rise =
    side * COUNTER_ROLL_FRACTION * clamp(rightY / rightX, -MAX_ROLL_SLOPE, MAX_ROLL_SLOPE);

  return {
    neckXMm: NECK_WIDTH_PER_JAW_WIDTH * measureJawHalfWidthMm(head),
    shoulderYMm: AVERAGE_SHOULDER_Y_MM + rise * REFERENCE_X_MM,
    slope: SHOULDER_SLOPE - rise,
  };
}

export function fitShoulder(analysis: HairAnalysis, skinColor: Rgb, side: Side): Shoulder {
  const { bust, skinMask, clothingMask, hairMask } = analysis;
  const [sampleSkin, sampleClothing, sampleHair] = [skinMask, clothingMask, hairMask].map((mask) =>
    createSideSampler(bust, mask, side),
  );
  const sampleGreen = createSideSampler(bust, bust.image.channels[1], side);
  const sampleLitSkin = (x: number, y: number) =>
    sampleSkin(x, y) *
    smoothstep(LIT_BRIGHTNESS[0], LIT_BRIGHTNESS[1], sampleGreen(x, y) / skinColor[1]);
  const sampleBody = (x: number, y: number) =>
    (analysis.hasLooseHair[SIDES.indexOf(side)] ? sampleLitSkin(x, y) : sampleSkin(x, y)) +
    sampleClothing(x, y);
  const cumulativeScores = COLUMNS_MM.map((x) => {
    let sum = 0;
    return ROWS_MM.map((y) => {
      const body = sampleBody(x, y);
      const hair = sampleHair(x, y) + sampleSkin(x, y) + sampleClothing(x, y) - body;
      sum += (body + HAIR_SCORE * hair - (1 - body - hair)) * STEP_MM ** 2;
      return sum;
    });
  });
  const expected = getExpectedShape(analysis, side);
  const shape = maximizeScore(expected, CANDIDATES, (candidate) => {
    let score = -PRIOR_WEIGHTS.neckXMm * (candidate.neckXMm - expected.neckXMm) ** 2;
    score -= PRIOR_WEIGHTS.shoulderYMm * (candidate.shoulderYMm - expected.shoulderYMm) ** 2;
    score -= PRIOR_WEIGHTS.slope * (candidate.slope - expected.slope) ** 2;
    COLUMNS_MM.forEach((x, column) => {
      const row = Math.round((getOutlineY(candidate, x) - BOTTOM_Y_MM) / STEP_MM);
      score += cumulativeScores[column][clamp(row, 0, ROWS_MM.length - 1)];
    });
    return score;
  });
  const outline = snapOutline(traceOutline(shape), sampleBody, MAX_SNAP_MM, SNAP_SMOOTHING_MM);
  return { side, outline: [FAR_CORNER_MM, ...outline], ...shape };
}
