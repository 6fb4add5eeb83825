/** Long hair: an arc from the root over the skull, then a fall that is lofted between profiles. */
import { MathUtils, Vector3 } from "three";
import { sampleNoise2D } from "../../math/noise";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { getSkullPoint, SKULL_CENTER_MM } from "../../scene/skull";
import { fitHeightMm } from "./crown-fit";
import type { Deviation, GrowthContext } from "./guide";
import type { DrapedShape, FallProfile } from "../haircut-style";
import { setFromPolar } from "../scalp/hairline";

/** Mean distance of the arc, which runs above the scalp, from the skull's centre. */
const ARC_RADIUS_MM = 95;
/** Distance over which a strand rises from its root to the root lift. */
const LIFT_DISTANCE_MM = 12;
/** Height of the hair that grows above the ears, relative to the hair from the parting. */
const INNER_LAYER_HEIGHT = 0.15;
/** Its own weight flattens the hair by this share where it bends over the side of the skull. */
const RIDGE_COMPRESSION = 0.3;
const MAX_HEIGHT_DEVIATION = 0.34;
/** Share of the sag by the share of the arc. It ends flat, so that the arc joins the fall smoothly. */
const SAG_PROFILE: Curve = [
  [0, 0],
  [0.15, 0.6],
  [0.3, 0.93],
  [0.42, 1],
  [0.55, 0.9],
  [0.7, 0.58],
  [0.85, 0.22],
  [1, 0],
];
/** Points lie closer together near the root, where the path bends most. */
const SPACING_EXPONENT = 1.15;
/** Hair starts to follow gravity instead of the head over this distance. */
const GRAVITY_ONSET_MM = 110;
/** A lock drifts sideways by up to this much per millimetre of fall. */
const MAX_DRIFT_SLOPE = 0.036;
/** Neighbouring locks wave together; the phase wanders around the head and between locks. */
const WAVE_NOISE_FREQUENCY = 1.1;
const WAVE_NOISE_RAD = 1.8;
const WAVE_SIGMA_RAD = 0.5;
const DEPTH_WAVE_SHARE = 0.7;
/** Share of the flare by the exit azimuth in degrees: the front locks stay beside the face. */
const FLARE_WEIGHT_CURVE: Curve = [
  [52, 0],
  [85, 1],
];
/** The flare reaches three quarters of its width at this distance below the exit point. */
const FLARE_DROP_MM = 130;

interface Drape {
  readonly front: FallProfile;
  readonly back: FallProfile;
  /** 0 at `front` and 1 at `back`. */
  readonly blend: number;
  readonly rootBearingRad: number;
  readonly rootPolarRad: number;
  readonly exitPolarRad: number;
  readonly sagRad: number;
  readonly liftMm: number;
  readonly heightMm: number;
  readonly flareMm: number;
  readonly wavePhaseRad: number;
}

const point = new Vector3();
const exitPoint = new Vector3();

function planDrape(
  shape: DrapedShape,
  root: Vector3,
  deviation: Deviation,
  skullExcessMm: number,
): Drape {
  const { profiles, side } = shape;
  const rootPolarRad = Math.acos(root.z);
  const rootAngleDeg = rootPolarRad * MathUtils.RAD2DEG;
  const frontIndex = clamp(
    profiles.findLastIndex((profile) => profile.rootAngleDeg < rootAngleDeg),
    0,
    profiles.length - 2,
  );
  const front = profiles[frontIndex];
  const back = profiles[frontIndex + 1];
  const blend = clamp(MathUtils.inverseLerp(front.rootAngleDeg, back.rootAngleDeg, rootAngleDeg));
  const rootBearingRad = Math.atan2(root.x, Math.max(0, root.y));
  const layer = lerp(INNER_LAYER_HEIGHT, 1, smoothstep(Math.PI / 2, 0, side * rootBearingRad));
  const heightScale = layer * (1 + MAX_HEIGHT_DEVIATION * Math.tanh(deviation.height / 2));
  const exitAzimuthDeg = lerp(front.exitAzimuthDeg, back.exitAzimuthDeg, blend);
  const waveNoise = sampleNoise2D(side * rootPolarRad * WAVE_NOISE_FREQUENCY, layer / 2);
  return {
    front,
    back,
    blend,
    rootBearingRad,
    rootPolarRad,
    exitPolarRad: (exitAzimuthDeg + shape.turnSigmaDeg * deviation.turn) * MathUtils.DEG2RAD,
    sagRad: layer * lerp(front.sagDeg, back.sagDeg, blend) * MathUtils.DEG2RAD,
    liftMm: fitHeightMm(shape.rootLiftMm, root, skullExcessMm) * heightScale,
    heightMm: lerp(front.volumeMm, back.volumeMm, blend) * heightScale,
    flareMm: shape.flareMm * heightScale * evaluateCurve(FLARE_WEIGHT_CURVE, exitAzimuthDeg),
    wavePhaseRad: WAVE_NOISE_RAD * waveNoise + WAVE_SIGMA_RAD * deviation.length,
  };
}

function setArcPoint(
  target: Vector3,
  drape: Drape,
  side: number,
  distanceMm: number,
  arcLengthMm: number,
): void {
  const fraction = distanceMm / arcLengthMm;
  const bearingRad = lerp(drape.rootBearingRad, (side * Math.PI) / 2, fraction);
  const polarRad =
    lerp(drape.rootPolarRad, drape.exitPolarRad, fraction * (2 - fraction)) -
    drape.sagRad * evaluateCurve(SAG_PROFILE, fraction);
  const rise = 1 - Math.exp(-distanceMm / LIFT_DISTANCE_MM);
  const compression = 1 - RIDGE_COMPRESSION * Math.sin(Math.PI * fraction) ** 2;
  const heightMm = rise * compression * lerp(drape.liftMm, drape.heightMm, fraction);
  getSkullPoint(setFromPolar(target, bearingRad, polarRad), heightMm, target);
}

function blendCurves(front: Curve, back: Curve, blend: number, y: number): number {
  return lerp(evaluateCurve(front, y), evaluateCurve(back, y), blend);
}

/** Adds to `target` the profiles' displacement and the wave at `dropMm` below the exit point. */
function displaceFallPoint(
  target: Vector3,
  drape: Drape,
  shape: DrapedShape,
  dropMm: number,
): void {
  const { front, back, blend } = drape;
  const y = SKULL_CENTER_MM.y - dropMm;
  const outwardMm = blendCurves(front.outwardMm, back.outwardMm, blend, y);
  const forwardMm = blendCurves(front.forwardMm, back.forwardMm, blend, y);
  const flareMm = drape.flareMm * Math.tanh(dropMm / FLARE_DROP_MM);
  const amplitudeMm = evaluateCurve(shape.waveAmplitudeMm, y);
  const phaseRad = (2 * Math.PI * dropMm) / shape.wavePeriodMm;
  target.x +=
    shape.side * (outwardMm + flareMm + amplitudeMm * Math.sin(drape.wavePhaseRad + phaseRad));
  // In depth, all locks of a side wave together, so that none passes through another.
  target.z += forwardMm + DEPTH_WAVE_SHARE * amplitudeMm * Math.cos(phaseRad + shape.side);
}

/** Rounds the corners that the piecewise-linear profiles leave in the xyz triples `points`. */
function smoothPolyline(points: Float32Array): void {
  for (let offset = 3; offset < points.length - 3; offset++) {
    points[offset] = (points[offset - 3] + 2 * points[offset] + points[offset + 3]) / 4;
  }
}

export function createDrapeTracer(
  shape: DrapedShape,
  { gravity, chinOffsetMm, skullExcessMm }: GrowthContext,
) {
  const { side } = shape;
  return (points: Float32Array, root: Vector3, deviation: Deviation): void => {
    const drape = planDrape(shape, root, deviation, skullExcessMm);
    setFromPolar(exitPoint, (side * Math.PI) / 2, drape.exitPolarRad);
    const arcLengthMm = LIFT_DISTANCE_MM + ARC_RADIUS_MM * root.angleTo(exitPoint);
    setArcPoint(exitPoint, drape, side, arcLengthMm, arcLengthMm);
    const tipYMm = chinOffsetMm + lerp(drape.front.tipYMm, drape.back.tipYMm, drape.blend);
    const lengthMm = arcLengthMm + exitPoint.y - tipYMm + shape.tipSigmaMm * deviation.length;
    const segmentCount = points.length / 3 - 1;
    for (let index = 0; index <= segmentCount; index++) {
      const distanceMm = lengthMm * (index / segmentCount) ** SPACING_EXPONENT;
      const dropMm = distanceMm - arcLengthMm;
      if (dropMm <= 0) {
        setArcPoint(point, drape, side, distanceMm, arcLengthMm);
      } else {
        point.set(0, -1, 0).lerp(gravity, dropMm / (dropMm + GRAVITY_ONSET_MM));
        point.x += side * MAX_DRIFT_SLOPE * Math.tanh(deviation.turn);
        displaceFallPoint(point.multiplyScalar(dropMm).add(exitPoint), drape, shape, dropMm);
      }
      point.toArray(points, index * 3);
    }
    smoothPolyline(points);
  };
}
