/**
 * The part of the head that new skin replaces. Region growing extends the hair mask over what the
 * segmentation takes for skin: the tips of a fringe, single strands and deep shadow.
 */
import { getSideIndex, type Bust } from "../../hair/bust";
import { computeDistanceMm } from "../../image/distance";
import { selectConnected } from "../../image/flood-fill";
import { createPlane, type Plane } from "../../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../../math/scalar";
import { MIN_MASK_VALUE } from "../anatomy";
import { canGrowHole, FEATURE_EDGE_MM, FOREHEAD_MIN_Y_MM, STRAND_REACH_MM } from "./hole-growth";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "../subject";
import { isUnderFringe } from "./visible-eyebrows";
import type { VisibleFeatures } from "./visible-features";

/** Over head-space y: the width over which the fill fades out around the hole. */
const FEATHER_CURVES_MM: Record<"hairline" | "fringe", Curve> = {
  hairline: [
    [20, 5],
    [60, 9],
  ],
  fringe: [
    [30, 5],
    [58, 17],
  ],
};
const OPAQUE_FEATHER_FRACTION = 0.25;
/** The fill fades in over these distances from an eye or an eyebrow. */
const FEATURE_FEATHER_MM = [0, 3] as const;
const MIN_FEATURE_DISTANCE_MM = 1.5;
const MIN_PERSON_PROBABILITY = 0.9;
/** A highlight on a bare scalp would show as a white band under the new hairline. */
const GLARE = { minYMm: 88, minBrightness: 1.16 };
/** Skin between locks that are less than twice this far apart is replaced with them. */
const GAP_RADIUS_MM = 13;
/** The fill is opaque where the head mask, less its neighbour's over the divisor, has this value. */
const OUTLINE = { opaqueHeadValue: 0.2, neighborDivisor: 2.5 };

function detectFringe({ hairlineYMm, isBald }: Subject, { brows }: VisibleFeatures): boolean {
  return !isBald && (hairlineYMm === undefined || brows.some(isUnderFringe));
}

/** Whether the pixel is known to need new skin, without looking at its neighbours. */
function isSeed(
  subject: Subject,
  model: SkinModel,
  features: VisibleFeatures,
  index: number,
): boolean {
  const { bust, isBald, hairDistanceMm } = subject;
  const isForehead = bust.faceY[index] > FOREHEAD_MIN_Y_MM;
  if (isForehead && bust.personMask.data[index] < MIN_PERSON_PROBABILITY) return true;
  const isGlare = bust.image.channels[1].data[index] > GLARE.minBrightness * model.litAlbedo[1];
  if (isGlare && bust.faceY[index] > GLARE.minYMm) return true;
  return !isBald && (hairDistanceMm.data[index] === 0 || features.hiddenBrowMask.data[index] === 1);
}

/** Adds the gaps in a fringe to `hole`, by a morphological closing of the forehead. */
function closeGaps(hole: Plane, { head, faceY }: Bust, features: VisibleFeatures): void {
  const openSkin = computeDistanceMm(hole, head.pixelsPerMm);
  for (let index = 0; index < faceY.length; index++) {
    openSkin.data[index] = Number(openSkin.data[index] > GAP_RADIUS_MM);
  }
  const distancesMm = computeDistanceMm(openSkin, head.pixelsPerMm).data;
  for (let index = 0; index < faceY.length; index++) {
    const isGap = distancesMm[index] > GAP_RADIUS_MM && faceY[index] > FOREHEAD_MIN_Y_MM;
    if (isGap && features.distanceMm.data[index] >= MIN_FEATURE_DISTANCE_MM) hole.data[index] = 1;
  }
}

/** Returns 1 on the head wherever hair or its deep shadow hides the skin. */
export function findScalpHole(
  subject: Subject,
  model: SkinModel,
  features: VisibleFeatures,
  overhang: Plane,
): Plane {
  const { bust, headMask, isBald } = subject;
  const featureDistancesMm = features.distanceMm.data;
  const context = {
    subject,
    model,
    featureDistanceMm: features.distanceMm,
    overhang,
    hasFringe: detectFringe(subject, features),
    isBrowCrossed: features.brows.map(isUnderFringe),
  };
  const candidates = createPlane(bust);
  for (let index = 0; index < featureDistancesMm.length; index++) {
    if (headMask.data[index] < MIN_MASK_VALUE) continue;
    if (featureDistancesMm[index] < MIN_FEATURE_DISTANCE_MM) continue;
    if (isSeed(subject, model, features, index) || (!isBald && canGrowHole(context, index)))
      candidates.data[index] = 1;
  }
  // A thin strand is detected in pieces, which need not touch the hair.
  const isLooseStrand = (index: number) =>
    model.strandAnglesDeg.data[index] > 0 &&
    subject.hairDistanceMm.data[index] < STRAND_REACH_MM.overhung;
  const hole = selectConnected(
    candidates,
    (index) =>
      featureDistancesMm[index] > FEATURE_EDGE_MM &&
      (isSeed(subject, model, features, index) || isLooseStrand(index)),
  );
  if (overhang.data.includes(1)) closeGaps(hole, bust, features);
  return hole;
}

/** Returns the opacity of the new skin. */
export function computeScalpAlpha(
  subject: Subject,
  features: VisibleFeatures,
  holeDistanceMm: Plane,
): Plane {
  const { bust, headMask, bodyMask, earMask, hairMask, hasLongHair, ears } = subject;
  const featherCurve = FEATHER_CURVES_MM[detectFringe(subject, features) ? "fringe" : "hairline"];
  const alpha = createPlane(bust);
  for (let index = 0; index < alpha.data.length; index++) {
    if (headMask.data[index] < MIN_MASK_VALUE) continue;
    const featherMm = evaluateCurve(featherCurve, bust.y[index]);
    if (holeDistanceMm.data[index] > featherMm) continue;
    // The fill overshoots only an outline that the background trims: not one on the neck or an ear,
    // nor the jaw below short hair.
    const sideIndex = getSideIndex(bust, index);
    const isUntrimmed = !hasLongHair[sideIndex] && bust.y[index] < ears[sideIndex].bottomYMm;
    const neighbor = Math.max(
      Number(isUntrimmed),
      bodyMask.data[index],
      earMask.data[index] * (1 - hairMask.data[index]),
    );
    alpha.data[index] =
      smoothstep(featherMm, OPAQUE_FEATHER_FRACTION * featherMm, holeDistanceMm.data[index]) *
      smoothstep(FEATURE_FEATHER_MM[0], FEATURE_FEATHER_MM[1], features.distanceMm.data[index]) *
      smoothstep(
        0,
        OUTLINE.opaqueHeadValue,
        headMask.data[index] - neighbor / OUTLINE.neighborDivisor,
      );
  }
  return alpha;
}
