/** Where the body is seen to be bare or clothed, with row sums that score an outline quickly. */
import { generatePlane, type Plane, type Point } from "../../image/plane";
import { clamp, createRange, lerp } from "../../math/scalar";
import type { Body } from "./body-outline";
import { computeBodyCoordinates, createBodySampler, type BodySampler } from "./body-space";
import type { Subject } from "../subject";

export interface SkinEvidence {
  /** Returns 1 on skin, -1 on fabric and 0 where neither is visible. */
  readonly sampleEvidence: BodySampler;
  /** Returns the evidence, in square millimetres, left of `xMm` in a row of `EVIDENCE_ROWS_MM`. */
  readonly integrateRow: (rowIndex: number, xMm: number) => number;
}

export interface BareRegion {
  /** In body space. */
  readonly polygon: readonly Point[];
  /** The evidence that the region explains, in square millimetres. */
  readonly score: number;
}

const STEP_MM = 4;
const COLUMNS_MM = createRange(-260, 260, STEP_MM);
export const EVIDENCE_ROWS_MM = createRange(-460, -60, STEP_MM);
/** A body-space coordinate beyond any viewport. */
export const FAR_MM = 700;

/** A hidden neck is likelier to be bare than clothed, from this height above the shoulders. */
const NECK = { minHeightMm: 26, prior: 0.3 };

/** `confidence` is 1 where the body is in plain view. */
export function collectSkinEvidence(subject: Subject, body: Body, confidence: Plane): SkinEvidence {
  const { bust, skinMask, clothingMask, bodyMask } = subject;
  const { y } = computeBodyCoordinates(bust);
  const evidence = generatePlane(bust, (index) => {
    const isOnNeck = y[index] > body.shoulderYMm + NECK.minHeightMm;
    const prior = isOnNeck ? NECK.prior * bodyMask.data[index] : 0;
    return lerp(prior, skinMask.data[index] - clothingMask.data[index], confidence.data[index]);
  });
  const sampleEvidence = createBodySampler(bust, evidence);
  const columnCount = COLUMNS_MM.length;
  const sums = new Float32Array(EVIDENCE_ROWS_MM.length * columnCount);
  for (let row = 0; row < EVIDENCE_ROWS_MM.length; row++) {
    let sum = 0;
    for (let column = 0; column < columnCount; column++) {
      sum += sampleEvidence(COLUMNS_MM[column] - STEP_MM / 2, EVIDENCE_ROWS_MM[row]);
      sums[row * columnCount + column] = sum * STEP_MM ** 2;
    }
  }
  return {
    sampleEvidence,
    integrateRow: (rowIndex, xMm) =>
      sums[
        rowIndex * columnCount +
          (clamp((xMm - COLUMNS_MM[0]) / STEP_MM + 0.5, 0, columnCount - 1) | 0)
      ],
  };
}
