/**
 * The hairline in polar coordinates around the head's forward axis: for each bearing (0 is up, 90
 * degrees the image's right), the angle from that axis at which the hair begins.
 */
import { MathUtils, Vector3, type Vector3Like } from "three";
import type { HairAnalysis } from "../../hair/analyze-hair";
import { blurPlane } from "../../image/blur";
import { samplePlane } from "../../image/plane";
import { sampleNoise2D } from "../../math/noise";
import { clamp, createRange, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { getSkullPoint } from "../../scene/skull";
import type { Viewport } from "../../scene/viewport";

export interface Hairline {
  /** For each whole degree of bearing, from -180 to 180. */
  readonly polarAnglesDeg: Float32Array;
  /** Relative width of the band in which the hair thickens; 1 for a natural hairline. */
  readonly softness: number;
}

type OwnHair = Pick<HairAnalysis, "hairMask" | "isBald"> & { readonly bust: Viewport };

/** The forehead, the recess at its corner, the temple point, the sideburn and the nape. */
const AVERAGE_POLAR_DEG: Curve = [
  [0, 40],
  [12, 41.5],
  [28, 46.5],
  [44, 55],
  [52, 58],
  [64, 58],
  [76, 57],
  [86, 61],
  [96, 67],
  [112, 72],
  [122, 77],
  [128, 115],
  [180, 130],
];
/** Offsets from the average, by bearing, of the rounded hairline that replaces a hidden one. */
const ROUNDED_OFFSET_DEG: Curve = [
  [0, 1],
  [14, 0],
  [30, -3],
  [46, -5.5],
  [64, -2.5],
  [80, 0],
];
/** Offsets from the average, by bearing, of the mature hairline that a bald head gets. */
const MATURE_OFFSET_DEG: Curve = [
  [0, 2],
  [20, 3.5],
  [38, 6],
  [60, 2],
  [80, 1],
];
const BEARINGS_DEG = createRange(-180, 180, 1);
const SCALP_MM_PER_DEG = 1.55;

/** The person's hairline is searched at these offsets from the average one. */
const SEARCH_OFFSETS_DEG = createRange(-16, 9, 0.5);
/** Hair that begins between these offsets is increasingly likely to be a fringe. */
const LOWEST_HAIRLINE_OFFSET_DEG = -5;
const FRINGE_OFFSET_DEG = -12;
/** Hair beside a fringe is probably the fringe's shorter end. */
const FRINGE_SIGMA_DEG = 14;
const MIN_NEARBY_VISIBILITY = 0.5;
/** The hair mask begins where the hair is dense, this far behind the first hairs. */
const MASK_LAG_DEG = 2;
/** Swept hair hides one side of a hairline, so each side rises by this share toward its mirror image. */
const SYMMETRY_WEIGHT = 0.75;
const MAX_FITTED_BEARING_DEG = 105;
const SMOOTHING_SIGMA_DEG = 5;
const IRREGULARITY_OCTAVES = [
  { periodDeg: 22, amplitudeDeg: 0.6 },
  { periodDeg: 6, amplitudeDeg: 0.55 },
];

export function setFromPolar(target: Vector3, bearingRad: number, polarRad: number): Vector3 {
  const radius = Math.sin(polarRad);
  return target.set(
    radius * Math.sin(bearingRad),
    radius * Math.cos(bearingRad),
    Math.cos(polarRad),
  );
}

function createHairline(offsetsDeg: Float32Array): Hairline {
  const polarAnglesDeg = Float32Array.from(BEARINGS_DEG, (bearingDeg, index) =>
    IRREGULARITY_OCTAVES.reduce(
      (sum, { periodDeg, amplitudeDeg }) =>
        sum + amplitudeDeg * sampleNoise2D(bearingDeg / periodDeg, periodDeg),
      evaluateCurve(AVERAGE_POLAR_DEG, Math.abs(bearingDeg)) + offsetsDeg[index],
    ),
  );
  return { polarAnglesDeg, softness: 1 };
}

export const AVERAGE_HAIRLINE = createHairline(new Float32Array(BEARINGS_DEG.length));
const MATURE_HAIRLINE = createHairline(
  Float32Array.from(BEARINGS_DEG, (bearingDeg) =>
    evaluateCurve(MATURE_OFFSET_DEG, Math.abs(bearingDeg)),
  ),
);

function measureOffsetDeg({ bust, hairMask }: OwnHair, bearingDeg: number): number {
  const averageDeg = evaluateCurve(AVERAGE_POLAR_DEG, Math.abs(bearingDeg));
  const point = new Vector3();
  const firstOffsetDeg = SEARCH_OFFSETS_DEG.find((offsetDeg) => {
    setFromPolar(
      point,
      bearingDeg * MathUtils.DEG2RAD,
      (averageDeg + offsetDeg) * MathUtils.DEG2RAD,
    );
    getSkullPoint(point, 0, point).applyMatrix4(bust.head.headToImage);
    return samplePlane(hairMask, point.x, point.y) > 0.5;
  });
  return (firstOffsetDeg ?? Math.max(...SEARCH_OFFSETS_DEG)) - MASK_LAG_DEG;
}

function blurOverBearings(data: Float32Array, sigmaDeg: number): Float32Array {
  return blurPlane({ width: data.length, height: 1, data }, sigmaDeg).data;
}

/** Replaces the offsets at and around a fringe with those of the rounded hairline. */
function replaceHiddenOffsets(offsetsDeg: Float32Array): Float32Array {
  const visibilities = offsetsDeg.map((offsetDeg) =>
    smoothstep(FRINGE_OFFSET_DEG, LOWEST_HAIRLINE_OFFSET_DEG, offsetDeg),
  );
  const nearbyVisibilities = blurOverBearings(visibilities, FRINGE_SIGMA_DEG);
  return offsetsDeg.map((offsetDeg, index) =>
    lerp(
      evaluateCurve(ROUNDED_OFFSET_DEG, Math.abs(BEARINGS_DEG[index])),
      offsetDeg,
      visibilities[index] * smoothstep(MIN_NEARBY_VISIBILITY, 1, nearbyVisibilities[index]),
    ),
  );
}

/** Follows the person's own hairline where it is visible, and a rounded one elsewhere. */
export function fitHairline(analysis: OwnHair): Hairline {
  if (analysis.isBald) return MATURE_HAIRLINE;
  const measuredDeg = Float32Array.from(BEARINGS_DEG, (bearingDeg) =>
    Math.abs(bearingDeg) > MAX_FITTED_BEARING_DEG ? 0 : measureOffsetDeg(analysis, bearingDeg),
  );
  const offsetsDeg = replaceHiddenOffsets(measuredDeg);
  const balancedDeg = offsetsDeg.map(
    (offsetDeg, index) =>
      offsetDeg +
      SYMMETRY_WEIGHT * Math.max(0, offsetsDeg[offsetsDeg.length - 1 - index] - offsetDeg),
  );
  return createHairline(blurOverBearings(balancedDeg, SMOOTHING_SIGMA_DEG));
}

export function getPolarAngleDeg({ polarAnglesDeg }: Hairline, bearingDeg: number): number {
  return polarAnglesDeg[Math.round(bearingDeg) - BEARINGS_DEG[0]];
}

/** Returns the distance along the scalp from the hairline to the unit `direction`; negative on the face. */
export function getHairlineDistanceMm(hairline: Hairline, { x, y, z }: Vector3Like): number {
  const hairlineDeg = getPolarAngleDeg(hairline, Math.atan2(x, y) * MathUtils.RAD2DEG);
  return (Math.acos(clamp(z, -1, 1)) * MathUtils.RAD2DEG - hairlineDeg) * SCALP_MM_PER_DEG;
}
