/** The path of one beard hair: a quadratic arc, drawn toward its clump and wound into a helix. */
import { Vector3 } from "three";
import { sampleNoise2D } from "../math/noise";
import { sampleNormal, type Random } from "../math/random";
import { clamp, evaluateCurve, lerp, type Curve } from "../math/scalar";
import { applyCoil } from "../strands/coil";
import type { BeardStyle } from "./beard-styles";
import type { Follicle } from "./follicles";
import {
  getGrowthDirection,
  getGrowthLengthMm,
  getMoustacheWeight,
  getSkinNormal,
} from "./growth-field";

interface Strand {
  readonly follicle: Follicle;
  readonly lengthMm: number;
  /** 0 for a wavy strand and 1 for a coily one. */
  readonly coilWeight: number;
  readonly moustacheWeight: number;
}

/** At fraction `t` of a strand, its offset from the root is `t * lengthMm * direction + t² * bend`. */
interface Arc {
  readonly skinNormal: Vector3;
  readonly direction: Vector3;
  readonly bend: Vector3;
}

export const MAX_POINT_COUNT = 20;

/** A person's beard lies between these two textures. Slopes are relative to the growth direction. */
const WAVY = {
  liftSlope: 0.6,
  scatterSlope: 0.55,
  coilRadiusMm: 0.7,
  coilPeriodMm: 12,
  segmentMm: 2.6,
};
const COILY = {
  liftSlope: 0.9,
  scatterSlope: 0.75,
  coilRadiusMm: 1,
  coilPeriodMm: 3.4,
  segmentMm: 0.88,
};

/** The length at the sparse edge of a zone, and of the shortest strand, as fractions. */
const EDGE_LENGTH_SCALE = 0.2;
const MIN_LENGTH_SCALE = 0.45;
const MAX_LENGTH_SCALE = 1.1;
/** Hair lies flatter and more evenly on the sides, and where it is long enough to be combed. */
const TRIM_SCALE_BY_U: Curve = [
  [40, 1],
  [75, 0.5],
];
const TRIM_SCALE_BY_LENGTH_MM: Curve = [
  [3, 1.15],
  [10, 0.95],
  [25, 0.72],
];
const STRAY_PROBABILITY = 0.03;
const STRAY_SCATTER_SCALE = 1.8;
const MOUSTACHE_SCATTER_SCALE = 0.7;
const MOUSTACHE_COIL_SCALE = 0.6;
/** Coils shorten a strand once it is long enough to turn. */
const COILED_LENGTH_MM: Curve = [
  [0, 0],
  [1.5, 1.7],
  [5, 4],
  [12, 7],
  [30, 16],
];
const COIL_SIZE_SIGMA = 0.26;
const DROOP_PER_MM = 0.011;
/** Tips curve back toward the skin, which gives a groomed outline. */
const INWARD_BEND_SLOPE = 0.26;
const BEND_SLOPE = 0.4;
/** A shared noise field displaces the tips, so neighbouring strands converge into clumps. */
const CLUMP_FREQUENCY_PER_MM = { across: 0.12, along: 0.05 };
const CLUMP_SLOPE = 0.2;
const COILY_CLUMP_GAIN = 1.5;
const MAX_CLUMP_OFFSET_MM = 3.5;

// Reused for every strand.
const scratchArc: Arc = {
  skinNormal: new Vector3(),
  direction: new Vector3(),
  bend: new Vector3(),
};
const point = new Vector3();

function addJitter(vector: Vector3, amplitude: number, random: Random): Vector3 {
  vector.x += amplitude * (2 * random() - 1);
  vector.y += amplitude * (2 * random() - 1);
  vector.z += amplitude * (2 * random() - 1);
  return vector;
}

function createStrand(
  follicle: Follicle,
  style: BeardStyle,
  beardCoilWeight: number,
  random: Random,
): Strand {
  const moustacheWeight = getMoustacheWeight(follicle);
  const coilWeight = beardCoilWeight * lerp(1, MOUSTACHE_COIL_SCALE, moustacheWeight);
  const growthLengthMm = getGrowthLengthMm(follicle, style);
  const lengthMm =
    lerp(growthLengthMm, evaluateCurve(COILED_LENGTH_MM, growthLengthMm), coilWeight) *
    lerp(EDGE_LENGTH_SCALE, 1, Math.sqrt(follicle.density)) *
    lerp(MIN_LENGTH_SCALE, MAX_LENGTH_SCALE, random());
  return { follicle, lengthMm, coilWeight, moustacheWeight };
}

/** Sets the arc to the growth direction, lifted off the skin, bent by gravity and scattered. */
function setArc({ skinNormal, direction, bend }: Arc, strand: Strand, random: Random): void {
  const { follicle, lengthMm, coilWeight, moustacheWeight } = strand;
  const trimScale =
    evaluateCurve(TRIM_SCALE_BY_U, Math.abs(follicle.u)) *
    evaluateCurve(TRIM_SCALE_BY_LENGTH_MM, lengthMm);
  const scatterScale =
    trimScale *
    lerp(1, MOUSTACHE_SCATTER_SCALE, moustacheWeight) *
    (random() < STRAY_PROBABILITY ? STRAY_SCATTER_SCALE : 1);
  const liftSlope = trimScale * lerp(WAVY.liftSlope, COILY.liftSlope, coilWeight);
  const scatterSlope = scatterScale * lerp(WAVY.scatterSlope, COILY.scatterSlope, coilWeight);

  getSkinNormal(follicle, skinNormal);
  getGrowthDirection(follicle, skinNormal, direction).addScaledVector(skinNormal, liftSlope);
  addJitter(direction, scatterSlope, random).normalize();

  addJitter(bend.set(0, -DROOP_PER_MM * lengthMm, 0), scatterScale * BEND_SLOPE, random);
  bend.addScaledVector(skinNormal, -INWARD_BEND_SLOPE);
  bend.addScaledVector(direction, -bend.dot(direction)).multiplyScalar(lengthMm);
}

function bendTowardClump(
  { skinNormal, bend }: Arc,
  { follicle, lengthMm, coilWeight }: Strand,
): void {
  const { u, v } = follicle;
  const across = u * CLUMP_FREQUENCY_PER_MM.across;
  const along = v * lerp(CLUMP_FREQUENCY_PER_MM.along, CLUMP_FREQUENCY_PER_MM.across, coilWeight);
  const offsetMm =
    evaluateCurve(TRIM_SCALE_BY_U, Math.abs(u)) *
    Math.min(MAX_CLUMP_OFFSET_MM, CLUMP_SLOPE * lengthMm * (1 + COILY_CLUMP_GAIN * coilWeight));
  bend.x += offsetMm * sampleNoise2D(across, along);
  bend.addScaledVector(skinNormal, offsetMm * sampleNoise2D(across, -along));
}

/** Writes xyz triples along the arc to `points` and returns their count. */
function sampleArc({ direction, bend }: Arc, strand: Strand, points: Float32Array): number {
  const { follicle, lengthMm, coilWeight } = strand;
  const segmentMm = lerp(WAVY.segmentMm, COILY.segmentMm, coilWeight);
  const segmentCount = clamp(Math.ceil(lengthMm / segmentMm), 1, MAX_POINT_COUNT - 1);
  for (let index = 0; index <= segmentCount; index++) {
    const fraction = index / segmentCount;
    point
      .copy(follicle.root)
      .addScaledVector(direction, lengthMm * fraction)
      .addScaledVector(bend, fraction * fraction);
    points[index * 3] = point.x;
    points[index * 3 + 1] = point.y;
    points[index * 3 + 2] = point.z;
  }
  return segmentCount + 1;
}

function applyRandomCoil(
  points: Float32Array,
  pointCount: number,
  coilWeight: number,
  random: Random,
): void {
  const sizeScale = 1 + COIL_SIZE_SIGMA * sampleNormal(random);
  const radiusMm = sizeScale * lerp(WAVY.coilRadiusMm, COILY.coilRadiusMm, coilWeight);
  const periodMm = sizeScale * lerp(WAVY.coilPeriodMm, COILY.coilPeriodMm, coilWeight);
  const handedness = random() < 0.5 ? 1 : -1;
  applyCoil(points, pointCount, radiusMm, handedness * periodMm, 2 * Math.PI * random());
}

/**
 * Writes head-space xyz triples to `points` and returns their count. `coilWeight` is 0 for a wavy
 * beard and 1 for a coily one.
 */
export function traceBeardStrand(
  follicle: Follicle,
  style: BeardStyle,
  coilWeight: number,
  random: Random,
  points: Float32Array,
): number {
  const strand = createStrand(follicle, style, coilWeight, random);
  setArc(scratchArc, strand, random);
  bendTowardClump(scratchArc, strand);
  const pointCount = sampleArc(scratchArc, strand, points);
  if (pointCount > 2) applyRandomCoil(points, pointCount, strand.coilWeight, random);
  return pointCount;
}
