/** The criteria for growing the hole over the face: strict on the cheeks, lax under a fringe. */
import { getSideIndex } from "../../hair/bust";
import type { Plane } from "../../image/plane";
import { evaluateCurve, type Curve } from "../../math/scalar";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "../subject";

interface GrowthContext {
  readonly subject: Subject;
  readonly model: SkinModel;
  readonly featureDistanceMm: Plane;
  readonly overhang: Plane;
  readonly hasFringe: boolean;
  /** `[left, right]`: whether hair hangs across the eyebrow. */
  readonly isBrowCrossed: readonly boolean[];
}

export const FOREHEAD_MIN_Y_MM = 38;
/** Nearer to a feature, what looks like hair may be make-up or the feature itself. */
export const FEATURE_EDGE_MM = 5;
/** How far strands stray from hanging hair, and from a bare hairline. */
export const STRAND_REACH_MM = { overhung: 21, bare: 15 };
/** A fringe reaches down to the eyes, and a lock on the temple a little further. */
const FRINGE_MIN_Y_MM = 24;
const TEMPLE_MIN_Y_MM = 14;
/** Flatter lines are wrinkles or the edge of an eyebrow. */
const MIN_STRAND_ANGLE_DEG = { skin: 25, featureEdge: 45 };
/** This close to its outline, the face mesh may enclose background. */
const LANDMARK_ERROR_MM = 3;
const MAX_CHEEK_INSET_MM = 26;
/** Over head-space y: further from the hair, lines and shade belong to the cheek and the jaw. */
const CHEEK_REACH_CURVE_MM: Curve = [
  [-60, 6],
  [-30, 12],
  [-5, 22],
];
/** How far from the hair mask the hole grows, and below which brightness. */
const UPPER_FACE_LIMITS = {
  bare: { distanceMm: 7, maxBrightness: 0.75 },
  overhung: { distanceMm: 30, maxBrightness: 0.72 },
};
const FRINGE_REACH_MM = 40;
const CHEEK_LIMITS = {
  bare: { distanceMm: 10, maxBrightness: 0.5 },
  overhung: { distanceMm: 24, maxBrightness: 0.62 },
};

function isOverhung({ overhang }: GrowthContext, index: number): boolean {
  return overhang.data[index] > 0.5;
}

function isStrand(context: GrowthContext, index: number): boolean {
  const { bust, hairDistanceMm } = context.subject;
  const angleDeg = context.model.strandAnglesDeg.data[index];
  if (angleDeg === 0) return false;
  if (context.featureDistanceMm.data[index] < FEATURE_EDGE_MM) {
    return angleDeg > MIN_STRAND_ANGLE_DEG.featureEdge;
  }
  if (angleDeg > MIN_STRAND_ANGLE_DEG.skin) return true;
  // Hair that sweeps across the forehead can lie as flat as a wrinkle.
  const isNearHair =
    isOverhung(context, index) && hairDistanceMm.data[index] < STRAND_REACH_MM.overhung;
  return bust.faceY[index] > FOREHEAD_MIN_Y_MM && (context.hasFringe || isNearHair);
}

function isUnlikeSkin(context: GrowthContext, index: number, maxBrightness: number): boolean {
  const { subject, model } = context;
  return (
    subject.skinMask.data[index] < 0.5 ||
    model.insetMm.data[index] < LANDMARK_ERROR_MM ||
    model.brightness.data[index] < maxBrightness ||
    (model.blondMask.data[index] === 1 && isOverhung(context, index)) ||
    isStrand(context, index)
  );
}

function canGrowOnUpperFace(context: GrowthContext, index: number, sideIndex: number): boolean {
  const hairDistanceMm = context.subject.hairDistanceMm.data[index];
  const isUnderHair = isOverhung(context, index);
  const isInStrandReach = isUnderHair || hairDistanceMm < STRAND_REACH_MM.bare;
  if (isInStrandReach && isStrand(context, index)) return true;
  const limits = isUnderHair ? UPPER_FACE_LIMITS.overhung : UPPER_FACE_LIMITS.bare;
  const reachMm = context.isBrowCrossed[sideIndex] ? FRINGE_REACH_MM : limits.distanceMm;
  return hairDistanceMm <= reachMm && isUnlikeSkin(context, index, limits.maxBrightness);
}

function canGrowOnCheek(context: GrowthContext, index: number, sideIndex: number): boolean {
  const { bust, skinMask, hasLongHair, hasBeard } = context.subject;
  const hairDistanceMm = context.subject.hairDistanceMm.data[index];
  const insetMm = context.model.insetMm.data[index];
  const isBesideLocks = (hasLongHair[sideIndex] || context.isBrowCrossed[sideIndex]) && !hasBeard;
  if (isBesideLocks && insetMm < LANDMARK_ERROR_MM && skinMask.data[index] < 0.5) return true;
  if (hairDistanceMm > evaluateCurve(CHEEK_REACH_CURVE_MM, bust.faceY[index])) return false;
  if (isBesideLocks && isStrand(context, index)) return true;
  if (!isBesideLocks && bust.faceY[index] <= TEMPLE_MIN_Y_MM) return false;
  const limits = isOverhung(context, index) ? CHEEK_LIMITS.overhung : CHEEK_LIMITS.bare;
  const isInReach = insetMm < MAX_CHEEK_INSET_MM && hairDistanceMm <= limits.distanceMm;
  return isInReach && isUnlikeSkin(context, index, limits.maxBrightness);
}

/** Whether the hole may grow over the pixel at `index` of the subject's bust. */
export function canGrowHole(context: GrowthContext, index: number): boolean {
  const { bust } = context.subject;
  const sideIndex = getSideIndex(bust, index);
  const minYMm = context.isBrowCrossed[sideIndex] ? FRINGE_MIN_Y_MM : FOREHEAD_MIN_Y_MM;
  return bust.faceY[index] > minYMm
    ? canGrowOnUpperFace(context, index, sideIndex)
    : canGrowOnCheek(context, index, sideIndex);
}
