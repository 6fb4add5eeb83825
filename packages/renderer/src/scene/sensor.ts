/** Sharpness and noise of the photo, which a rendered layer must share. */
import { readPhotoGreen, readSurroundingGreen, type Photo } from "../image/photo";
import { clamp } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { CHEEK_INDICES } from "./face-mesh";
import type { Head } from "./head";
import { getEyePositions, getPatchPositions, type Patch } from "./patches";

const EYE_PATCH: Patch = { halfWidthMm: 15, halfHeightMm: 6.5, stepMm: 1 };
const CHEEK_PATCH: Patch = { halfWidthMm: 9, halfHeightMm: 9, stepMm: 1.5 };

const EDGE_QUANTILE = 0.97;
const EDGE_RADIUS_PX = 4;
/** Eyelids and irises are softer than an ideal step edge; this linear map removes their share. */
const BLUR_PER_EDGE_SIGMA = 0.8;
const ANATOMICAL_BLUR_PX = 0.42;
const MIN_BLUR_SIGMA_PX = 0.45;
const MAX_BLUR_SIGMA_PX = 1.6;

const GRAIN_RADIUS_PX = 2;
/** The remainder of the residual is skin texture. */
const GRAIN_PER_RESIDUAL = 0.7;
const MIN_GRAIN_SIGMA = 0.002;
const MAX_GRAIN_SIGMA = 0.024;

/** Returns the standard deviation in pixels of the photo's blur, from the edges of the eyes. */
export function estimateBlurSigma(photo: Photo, head: Head): number {
  const positions = getEyePositions(head, EYE_PATCH);
  const [peakSlope, amplitude] = [1, EDGE_RADIUS_PX].map((radius) => {
    const squaredDifferences = positions.map(
      ({ x, y }) =>
        (readPhotoGreen(photo, x + radius, y) - readPhotoGreen(photo, x + 1 - radius, y)) ** 2 +
        (readPhotoGreen(photo, x, y + radius) - readPhotoGreen(photo, x, y + 1 - radius)) ** 2,
    );
    return Math.sqrt(computeQuantile(squaredDifferences, EDGE_QUANTILE));
  });
  // A step edge blurred by sigma has a peak slope of amplitude / (sigma * sqrt(2 * pi)).
  const edgeSigma = amplitude / (Math.max(1 / 255, peakSlope) * Math.sqrt(2 * Math.PI));
  return clamp(
    BLUR_PER_EDGE_SIGMA * edgeSigma - ANATOMICAL_BLUR_PX,
    MIN_BLUR_SIGMA_PX,
    MAX_BLUR_SIGMA_PX,
  );
}

/** Returns the standard deviation in sRGB units of the photo's noise, from the cheeks. */
export function estimateGrainSigma(photo: Photo, head: Head): number {
  const residuals = CHEEK_INDICES.flatMap((index) =>
    getPatchPositions(head, head.imagePoints[index], CHEEK_PATCH),
  ).map(({ x, y }) =>
    Math.abs(readPhotoGreen(photo, x, y) - readSurroundingGreen(photo, x, y, GRAIN_RADIUS_PX)),
  );
  return clamp(
    GRAIN_PER_RESIDUAL * computeQuantile(residuals, 0.5),
    MIN_GRAIN_SIGMA,
    MAX_GRAIN_SIGMA,
  );
}
