import { computeHeadAxes, estimateHeadPose } from "../geometry/head-pose";
import { computeDotProduct, subtractVectors } from "../geometry/vectors";
import {
  LEFT_EYE_OUTER_INDEX,
  LEFT_MOUTH_CORNER_INDEX,
  LOWER_LIP_INNER_INDEX,
  RIGHT_EYE_OUTER_INDEX,
  RIGHT_MOUTH_CORNER_INDEX,
  UPPER_LIP_INNER_INDEX,
} from "../landmarks/landmark-indices";
import type { PixelPoint } from "../types";

/**
 * What changes a person's outline from one photo to the next. The mouth values are fractions of
 * the distance between the outer eye corners.
 */
export interface Posture {
  readonly pitchDeg: number;
  /** In square degrees. Foreshortening is the same whether the chin is raised or lowered. */
  readonly squaredPitch: number;
  readonly lipGap: number;
  /** Height of the mouth's corners above its centre. */
  readonly mouthCornerLift: number;
}

/** The mesh of a level head with a relaxed, closed mouth. */
export const NEUTRAL_POSTURE: Posture = {
  pitchDeg: 0,
  squaredPitch: 0,
  lipGap: 0.02,
  mouthCornerLift: -0.015,
};

/** `points` are the 468 mesh landmarks. */
export function measurePosture(points: readonly PixelPoint[]): Posture {
  const { right, down } = computeHeadAxes(points);
  const eyeLine = subtractVectors(points[RIGHT_EYE_OUTER_INDEX], points[LEFT_EYE_OUTER_INDEX]);
  const eyeDistance = computeDotProduct(eyeLine, right);
  const getLevel = (index: number) => computeDotProduct(points[index], down) / eyeDistance;
  const upperLipLevel = getLevel(UPPER_LIP_INNER_INDEX);
  const lowerLipLevel = getLevel(LOWER_LIP_INNER_INDEX);
  const cornerLevel = (getLevel(LEFT_MOUTH_CORNER_INDEX) + getLevel(RIGHT_MOUTH_CORNER_INDEX)) / 2;
  const { pitchDeg } = estimateHeadPose(points);
  return {
    pitchDeg,
    squaredPitch: pitchDeg ** 2,
    lipGap: lowerLipLevel - upperLipLevel,
    mouthCornerLift: (upperLipLevel + lowerLipLevel) / 2 - cornerLevel,
  };
}

/** Returns the factor by which `posture` scales a metric, from a log-linear model. */
export function computePostureFactor(posture: Posture, sensitivity: Posture): number {
  return Math.exp(
    sensitivity.pitchDeg * (posture.pitchDeg - NEUTRAL_POSTURE.pitchDeg) +
      sensitivity.squaredPitch * (posture.squaredPitch - NEUTRAL_POSTURE.squaredPitch) +
      sensitivity.lipGap * (posture.lipGap - NEUTRAL_POSTURE.lipGap) +
      sensitivity.mouthCornerLift * (posture.mouthCornerLift - NEUTRAL_POSTURE.mouthCornerLift),
  );
}
