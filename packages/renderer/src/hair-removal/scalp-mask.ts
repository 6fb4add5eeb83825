/**
 * The part of the head that new skin replaces. Region growing extends the hair mask over what the
 * segmentation takes for skin: the tips of a fringe, single strands and deep shadow.
 */
import { getSideIndex, type Bust } from "../hair/bust";
import { computeDistanceMm } from "../image/distance";
import { selectConnected } from "../image/flood-fill";
import { generatePlane, type Plane } from "../image/plane";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { MIN_MASK_VALUE } from "./anatomy";
import type { SkinModel } from "./skin-shading";

import type { Subject } from "./subject";
import { isUnderFringe, type VisibleFeatures } from "./visible-features";

/** Over head-space y: the width over which the fill fades out around the hole. */
const FEATHER_CURVE_MM: Curve = [
  [20, 5],
  [60, 9],
];
/** The fill fades in over these distances from an eye or an eyebrow. */
export const FEATURE_FEATHER_MM = [0, 3] as const;
const MIN_FEATURE_DISTANCE_MM = 1.5;
const FOREHEAD_MIN_Y_MM = 38;
/** A fringe or a lock that crosses an eyebrow can reach down to this height. */
const FRINGE_MIN_Y_MM = 14;
const MIN_PERSON_PROBABILITY = 0.9;
const MAX_CHEEK_INSET_MM = 26;
/** Flatter lines are wrinkles, unless a fringe sweeps across the forehead. */
const MIN_STRAND_ANGLE_DEG = 25;
/** Over head-space y: lines nearer to the midline are the folds of the nose and the mouth. */
const FOLD_HALF_WIDTH_CURVE_MM: Curve = [
  [-38, 52],
  [-15, 40],
  [5, 34],
];
/** This close to its outline, the face mesh may enclose background. */
const LANDMARK_ERROR_MM = 3;
/** How far from the hair mask the hole grows, and below which brightness. */
const GROWTH = {
  upperFace: {
    bare: { distanceMm: 7, maxBrightness: 0.75 },
    overhung: { distanceMm: 30, maxBrightness: 0.72 },
  },
  outerFace: {
    bare: { distanceMm: 10, maxBrightness: 0.5 },
    overhung: { distanceMm: 24, maxBrightness: 0.62 },
  },
};
/** Hair that begins lower than this hangs over its roots. */
const MIN_BARE_HAIRLINE_Y_MM = 100;
/** The front of the head gives way to its side over these distances from the midline. */
const FRONT_X_MM = [25, 50] as const;
/** Skin between locks that are less than twice this far apart is replaced with them. */
const GAP_RADIUS_MM = 13;
/** The fill is opaque where the head mask, less its neighbour's over the divisor, has this value. */
const OUTLINE = { opaqueHeadValue: 0.2, neighborDivisor: 2.5 };

/** Returns 1 where hair hangs over the face and shades it, and 0 where it grows away from it. */
export function computeOverhang(subject: Subject, { brows }: VisibleFeatures): Plane {
  const { bust, hairlineYMm = 0, hasLongHair } = subject;
  const [left, right] = brows.map((sections, sideIndex) =>
    Number(hasLongHair[sideIndex] || isUnderFringe(sections)),
  );
  const front = Number(hairlineYMm < MIN_BARE_HAIRLINE_Y_MM && !subject.isBald);
  return generatePlane(bust, (index) => {
    const x = bust.faceX[index];
    const side = lerp(left, right, smoothstep(-FRONT_X_MM[0], FRONT_X_MM[0], x));
    return Math.max(side, front * smoothstep(FRONT_X_MM[1], FRONT_X_MM[0], Math.abs(x)));
  });
}

function isOnOuterCheek({ faceX, faceY }: Bust, index: number): boolean {
  return Math.abs(faceX[index]) > evaluateCurve(FOLD_HALF_WIDTH_CURVE_MM, faceY[index]);
}

function findSeeds(subject: Subject, features: VisibleFeatures): Plane {
  const { bust, isBald, hairDistanceMm } = subject;
  return generatePlane(bust, (index) => {
    const isForehead = bust.faceY[index] > FOREHEAD_MIN_Y_MM;
    if (isForehead && bust.personMask.data[index] < MIN_PERSON_PROBABILITY) return 1;
    if (isBald) return 0;
    return hairDistanceMm.data[index] === 0 ? 1 : features.hiddenBrowMask.data[index];
  });
}

/** Morphological closing with a disc. */
function closeMask(mask: Plane, radiusMm: number, pixelsPerMm: number): Plane {
  const distanceMm = computeDistanceMm(mask, pixelsPerMm).data;
  const outside = generatePlane(mask, (index) => Number(distanceMm[index] > radiusMm));
  const insetMm = computeDistanceMm(outside, pixelsPerMm).data;
  return generatePlane(mask, (index) => Number(insetMm[index] > radiusMm));
}

/** Returns 1 on the head wherever hair or its deep shadow hides the skin. */
export function findScalpHole(
  subject: Subject,
  model: SkinModel,
  features: VisibleFeatures,
  overhang: Plane,
): Plane {
  const { bust, headMask, skinMask, hairDistanceMm, hasLongHair } = subject;
  const seeds = findSeeds(subject, features).data;

  const minYsMm = features.brows.map((sections) =>
    isUnderFringe(sections) ? FRINGE_MIN_Y_MM : FOREHEAD_MIN_Y_MM,
  );
  const hasFringe = subject.hairlineYMm === undefined || features.brows.some(isUnderFringe);
  const isCandidate = (index: number) => {
    const sideIndex = getSideIndex(bust, index);
    const insetMm = model.insetMm.data[index];
    const isUpperFace = bust.faceY[index] > minYsMm[sideIndex];
    const isBelowFringe = hasFringe && bust.faceY[index] > FOREHEAD_MIN_Y_MM;
    const isStrand = model.strandAnglesDeg.data[index] > (isBelowFringe ? 0 : MIN_STRAND_ANGLE_DEG);
    const isBesideLocks = hasLongHair[sideIndex] && !subject.hasBeard;
    const isOverhung = overhang.data[index] > 0.5;
    if (isStrand && (isUpperFace ? isOverhung : isBesideLocks && isOnOuterCheek(bust, index)))
      return true;
    const isOuterFace =
      insetMm < MAX_CHEEK_INSET_MM && (isBesideLocks || bust.faceY[index] > FRINGE_MIN_Y_MM);
    if (!isUpperFace && !isOuterFace) return false;
    const growth =
      GROWTH[isUpperFace ? "upperFace" : "outerFace"][isOverhung ? "overhung" : "bare"];
    if (hairDistanceMm.data[index] > growth.distanceMm) return false;
    const isGap = skinMask.data[index] < 0.5 || insetMm < LANDMARK_ERROR_MM;
    return isGap || isStrand || model.brightness.data[index] < growth.maxBrightness;
  };
  const isReplaceable = (index: number) =>
    headMask.data[index] >= MIN_MASK_VALUE &&
    features.distanceMm.data[index] >= MIN_FEATURE_DISTANCE_MM;
  const candidates = generatePlane(bust, (index) =>
    Number(isReplaceable(index) && (seeds[index] === 1 || (!subject.isBald && isCandidate(index)))),
  );
  const hole = selectConnected(
    candidates,
    (index) => seeds[index] === 1 && features.distanceMm.data[index] > 2 * FEATURE_FEATHER_MM[1],
  );
  const gaps = closeMask(hole, GAP_RADIUS_MM, bust.head.pixelsPerMm).data;
  for (let index = 0; index < gaps.length; index++) {
    const isGap = gaps[index] === 1 && bust.faceY[index] > FOREHEAD_MIN_Y_MM;
    if (isGap && isReplaceable(index)) hole.data[index] = 1;
  }
  return hole;
}

/** Returns the opacity of the new skin. */
export function computeScalpAlpha(
  { bust, headMask, bodyMask, earMask, hairMask }: Subject,
  features: VisibleFeatures,
  holeDistanceMm: Plane,
): Plane {
  return generatePlane(bust, (index) => {
    if (headMask.data[index] < MIN_MASK_VALUE) return 0;
    const featherMm = evaluateCurve(FEATHER_CURVE_MM, bust.y[index]);
    // The fill overshoots an outline that the background trims, but not one on the neck or an ear.
    const neighbor = Math.max(
      bodyMask.data[index],
      earMask.data[index] * (1 - hairMask.data[index]),
    );
    return (
      smoothstep(featherMm, featherMm / 4, holeDistanceMm.data[index]) *
      smoothstep(FEATURE_FEATHER_MM[0], FEATURE_FEATHER_MM[1], features.distanceMm.data[index]) *
      smoothstep(
        0,
        OUTLINE.opaqueHeadValue,
        headMask.data[index] - neighbor / OUTLINE.neighborDivisor,
      )
    );
  });
}
