// Loads under Jest as well as Vitest, so it must not import sharp or use import.meta.

import { toNormalizedPoint } from "../src/geometry/coordinates";
import { CALIBRATION } from "../src/measurement/calibration";
import { mapMetrics } from "../src/measurement/metrics";
import type { FaceDetection, FaceMetrics, FaceShape } from "../src/types";
import { createFaceGeometry } from "./synthetic-face";

/** For each shape, scores that give it with no near alternative. */
export const SCORES_BY_SHAPE: Readonly<Record<FaceShape, FaceMetrics>> = {
  oval: { lengthWidthRatio: 1.36, jawCheekRatio: 0.85, foreheadCheekRatio: 0.9, jawAngleDeg: 135 },
  round: { lengthWidthRatio: 1.15, jawCheekRatio: 0.86, foreheadCheekRatio: 0.9, jawAngleDeg: 138 },
  square: {
    lengthWidthRatio: 1.15,
    jawCheekRatio: 0.95,
    foreheadCheekRatio: 0.9,
    jawAngleDeg: 122,
  },
  heart: {
    lengthWidthRatio: 1.36,
    jawCheekRatio: 0.68,
    foreheadCheekRatio: 1.02,
    jawAngleDeg: 138,
  },
  diamond: {
    lengthWidthRatio: 1.36,
    jawCheekRatio: 0.72,
    foreheadCheekRatio: 0.78,
    jawAngleDeg: 138,
  },
  oblong: { lengthWidthRatio: 1.6, jawCheekRatio: 0.85, foreheadCheekRatio: 0.9, jawAngleDeg: 135 },
  triangle: {
    lengthWidthRatio: 1.36,
    jawCheekRatio: 1.08,
    foreheadCheekRatio: 0.88,
    jawAngleDeg: 124,
  },
};

export interface FaceDetectionOptions {
  /** Calibrated scores that `analyzeFace` returns. The default is `SCORES_BY_SHAPE.oval`. */
  readonly scores?: Partial<FaceMetrics>;
  /** Values before calibration. Each takes precedence over the score of the same name. */
  readonly measuredMetrics?: Partial<FaceMetrics>;
  readonly faceCount?: number;
  /** The three angles are reported as given; the points stay frontal. */
  readonly yawDeg?: number;
  readonly rollDeg?: number;
  readonly pitchDeg?: number;
  readonly isSmiling?: boolean;
  readonly isMouthOpen?: boolean;
  readonly isSmall?: boolean;
  readonly isDark?: boolean;
  readonly isBlurred?: boolean;
  readonly imageWidth?: number;
  readonly imageHeight?: number;
}

/** Returns a synthetic face whose geometry gives the requested metrics through `analyzeFace`. */
export function createFaceDetection(options: FaceDetectionOptions = {}): FaceDetection {
  const { faceCount = 1, yawDeg = 0, rollDeg = 0, pitchDeg = 0 } = options;
  const { imageWidth = 768, imageHeight = 1024 } = options;
  const size = { imageWidth, imageHeight };
  if (faceCount !== 1) return { ...size, faceCount };

  const scores = { ...SCORES_BY_SHAPE.oval, ...options.scores };
  const { points, outline } = createFaceGeometry({
    metrics: { ...invertCalibration(scores), ...options.measuredMetrics },
    centerX: imageWidth / 2,
    centerY: imageHeight / 2,
    cheekWidth: options.isSmall ? 60 : Math.min(imageWidth, imageHeight) / 2,
    isSmiling: options.isSmiling,
    isMouthOpen: options.isMouthOpen,
  });
  const face = {
    points: points.map((point) => toNormalizedPoint(point, size)),
    outline: outline.map((point) => toNormalizedPoint(point, size)),
    yawDeg,
    rollDeg,
    pitchDeg,
    quality: { highlightLuma: options.isDark ? 20 : 200, sharpness: options.isBlurred ? 0.2 : 0.8 },
  };
  return { ...size, faceCount, face };
}

function invertCalibration(scores: FaceMetrics): FaceMetrics {
  return mapMetrics((name) => (scores[name] - CALIBRATION[name].offset) / CALIBRATION[name].gain);
}
