/** Decides whether hair hangs below an ear: loose hair, a ponytail or a long nape. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { sampleOutlinePlane } from "../hair/bust";
import type { Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import type { Ear } from "./ear-outline";
import type { Side } from "./outline-fitting";
import { measureJawHalfWidthMm } from "./body-outline";

const HANGING_STEP_MM = 1.5;
const HANGING_COLUMNS_MM = createRange(46, 150, HANGING_STEP_MM);
const HANGING_MIN_Y_MM = -130;
/** Narrower regions are the shaded edge of the neck or of a beard. */
const MIN_LOCK_WIDTH_MM = 6.5;
/** A lock begins with an edge, whereas shade sets in gradually. */
const LOCK_EDGE_MM = 2.5;
const MIN_LOCK_CONTRAST = 0.22;
/** A narrower ear is turned away, and the hair that seems to cover it lies in front of it. */
const MIN_FRONTAL_EAR_WIDTH_MM = 11;
const MIN_LOCK_LENGTH_MM = 6;
const LOBE_HEIGHT_MM = 8;
const MIN_PERSON_PROBABILITY = 0.3;
const MIN_JAW_HEAD_VALUE = 0.1;
/** The neck, on which the jaw casts a sharp shadow, is at most this much wider than the jaw. */
const MAX_NECK_EXCESS_MM = 5;

/** Returns the width of the hair that lies between the body and the background at height `y`. */
function measureLockWidthMm(
  analysis: HairAnalysis,
  headMask: Plane,
  side: Side,
  y: number,
): number {
  const { bust, hairMask, skinMask, clothingMask } = analysis;
  const sampleRow = (plane: Plane, x: number) => sampleOutlinePlane(bust, plane, side * x, y);
  let widthMm = 0;
  let edgeXMm = 0;
  for (const x of HANGING_COLUMNS_MM) {
    const hair = sampleRow(hairMask, x);
    const clothing = sampleRow(clothingMask, x);
    if (hair + clothing + sampleRow(skinMask, x) < MIN_PERSON_PROBABILITY) break;
    if (widthMm === 0) edgeXMm = x;
    widthMm = Math.max(0, widthMm + (Math.round(hair) - clothing) * HANGING_STEP_MM);
  }
  const touchesJaw = sampleRow(headMask, edgeXMm - 2 * LOCK_EDGE_MM) > MIN_JAW_HEAD_VALUE;
  if (touchesJaw && edgeXMm + widthMm < measureJawHalfWidthMm(bust.head) + MAX_NECK_EXCESS_MM)
    return 0;
  const inner = sampleRow(bust.image.channels[1], edgeXMm - LOCK_EDGE_MM);
  const outer = sampleRow(bust.image.channels[1], edgeXMm + LOCK_EDGE_MM);
  return Math.abs(inner - outer) > MIN_LOCK_CONTRAST * inner ? widthMm : 0;
}

export function detectLongHair(analysis: HairAnalysis, headMask: Plane, ear: Ear): boolean {
  const isEarHidden =
    ear.hiddenAboveYMm === -Infinity ||
    (ear.hiddenAboveYMm < Infinity && ear.widthMm >= MIN_FRONTAL_EAR_WIDTH_MM);
  if (analysis.hasLooseHair.includes(true) || (isEarHidden && !analysis.hasBeard)) return true;
  const lockRows = createRange(
    HANGING_MIN_Y_MM,
    ear.bottomYMm + LOBE_HEIGHT_MM,
    HANGING_STEP_MM,
  ).filter((y) => measureLockWidthMm(analysis, headMask, ear.side, y) > MIN_LOCK_WIDTH_MM);
  return lockRows.length * HANGING_STEP_MM > MIN_LOCK_LENGTH_MM;
}
