/** The part of the head that new skin replaces: the hair, its stray strands and its shadow. */
import { getSideIndex, type Bust } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { MIN_MASK_VALUE } from "./anatomy";
import type { Subject } from "./subject";

/** Over head-space y: how far around the hair its tips and its shadow reach. */
const MARGIN_CURVE_MM: Curve = [
  [20, 4],
  [60, 10],
];
export const FOREHEAD_MIN_Y_MM = 38;
const MIN_PERSON_PROBABILITY = 0.9;
const MAX_CHEEK_STRAND_INSET_MM = 14;
/** This close to its outline, the face mesh may enclose background. */
const LANDMARK_ERROR_MM = 3;
const MAX_GAP_DISTANCE_MM = 28;
/**
 * Hair that grows away from a visible hairline casts a shorter, harder shadow than hair that hangs.
 * Brightness is relative to lit skin.
 */
const SHADOWS = {
  hairline: { distanceMm: 7, maxBrightness: 0.8, marginGain: 1 },
  overhang: { distanceMm: 22, maxBrightness: 0.9, marginGain: 2 },
};
/** Hair that begins lower than this hangs over its roots. */
const MIN_BARE_HAIRLINE_Y_MM = 100;
const TEMPLE_LOCK = { maxBrightness: 0.5, maxHairDistanceMm: 20, minXMm: 46, minYMm: 12 };
export const EYE_MARGIN_MM = [0.5, 4.5] as const;
const FOREHEAD_INDICES = [69, 108, 151, 337, 299];
const MIN_FRINGE_COVERAGE = 0.5;
export const BROW_LINE_Y_MM = 48;
/** Skin among this much hair is a gap in a fringe, and is replaced with it. */
const ENCLOSING_DENSITY = [0.3, 0.5] as const;
const DENSITY_SIGMA_MM = 9;
/** The fill is opaque where the head mask, less its neighbour's over the divisor, has this value. */
const OUTLINE = { opaqueHeadValue: 0.2, neighborDivisor: 2.5 };

interface ScalpContext {
  readonly subject: Subject;
  readonly strands: Plane;
  readonly hiddenBrowPoints: readonly boolean[][];
  /** Distance to the head's outline, from inside. */
  readonly insetMm: Float32Array;
  readonly eyeDistanceMm: Float32Array;
  /** The photo relative to lit skin, without the rim's shading. */
  readonly brightness: Float32Array;
}

function getShadow({ bust, hairlineYMm = 0, hasLooseHair }: Subject, index: number) {
  const isOverhanging =
    hairlineYMm < MIN_BARE_HAIRLINE_Y_MM || hasLooseHair[getSideIndex(bust, index)];
  return isOverhanging ? SHADOWS.overhang : SHADOWS.hairline;
}

/** The segmentation takes a lock for skin where it hangs from the eyebrow's tail past the eye. */
function isTempleLock(
  { subject, hiddenBrowPoints, brightness }: ScalpContext,
  index: number,
): boolean {
  const { bust, hairDistanceMm } = subject;
  return (
    brightness[index] < TEMPLE_LOCK.maxBrightness &&
    hairDistanceMm.data[index] < TEMPLE_LOCK.maxHairDistanceMm &&
    Math.abs(bust.faceX[index]) > TEMPLE_LOCK.minXMm &&
    bust.faceY[index] > TEMPLE_LOCK.minYMm &&
    hiddenBrowPoints[getSideIndex(bust, index)].includes(true)
  );
}

function isHole(context: ScalpContext, index: number): boolean {
  const { subject, insetMm, eyeDistanceMm } = context;
  const { bust, isBald } = subject;
  if (subject.headMask.data[index] < MIN_MASK_VALUE || eyeDistanceMm[index] < EYE_MARGIN_MM[1] / 2)
    return false;
  const isForehead = bust.faceY[index] > FOREHEAD_MIN_Y_MM;
  if (isForehead && bust.personMask.data[index] < MIN_PERSON_PROBABILITY) return true;
  if (isBald) return false;
  const hairDistanceMm = subject.hairDistanceMm.data[index];
  if (hairDistanceMm === 0) return true;
  if (isTempleLock(context, index)) return true;
  if (eyeDistanceMm[index] < EYE_MARGIN_MM[1]) return false;
  const isStrand = context.strands.data[index] > 0;
  const isGap =
    hairDistanceMm < MAX_GAP_DISTANCE_MM &&
    (subject.skinMask.data[index] < 0.5 || insetMm[index] < LANDMARK_ERROR_MM);
  if (isForehead) {
    const shadow = getShadow(subject, index);
    return (
      isStrand ||
      (hairDistanceMm < shadow.distanceMm && context.brightness[index] < shadow.maxBrightness)
    );
  }
  return (
    (isStrand || isGap) &&
    insetMm[index] < MAX_CHEEK_STRAND_INSET_MM &&
    subject.hasLongHair[getSideIndex(bust, index)]
  );
}

/** Returns how much of the middle of the forehead `alpha` replaces. */
export function measureForeheadCoverage({ head }: Bust, alpha: Plane): number {
  return computeMean(
    FOREHEAD_INDICES.map((index) =>
      samplePlane(alpha, head.imagePoints[index].x, head.imagePoints[index].y),
    ),
  );
}

/** Under a fringe the whole forehead is replaced, since wisps and shadows cover what shows of it. */
function findHole(context: ScalpContext): Plane {
  const { bust, headMask } = context.subject;
  const hole = generatePlane(bust, (index) => (isHole(context, index) ? 1 : 0));
  const density = blurPlane(hole, DENSITY_SIGMA_MM * bust.head.pixelsPerMm);
  if (measureForeheadCoverage(bust, density) < MIN_FRINGE_COVERAGE) return hole;
  return generatePlane(bust, (index) => {
    const isForehead =
      bust.faceY[index] > BROW_LINE_Y_MM && context.eyeDistanceMm[index] > EYE_MARGIN_MM[1];
    return isForehead ? Math.ceil(headMask.data[index]) : hole.data[index];
  });
}

export function computeScalpMask(context: ScalpContext): Plane {
  const { bust, headMask, bodyMask, earMask, hairMask } = context.subject;
  const hole = findHole(context);
  const holeDistanceMm = computeDistanceMm(hole, bust.head.pixelsPerMm).data;
  const density = blurPlane(hole, DENSITY_SIGMA_MM * bust.head.pixelsPerMm).data;
  return generatePlane(bust, (index) => {
    if (headMask.data[index] < MIN_MASK_VALUE) return 0;
    const marginMm = evaluateCurve(MARGIN_CURVE_MM, bust.y[index]);
    // The fill overshoots an outline that the background trims, but not one on the neck or an ear.
    const neighbor = Math.max(
      bodyMask.data[index],
      earMask.data[index] * (1 - hairMask.data[index]),
    );
    return (
      Math.max(
        smoothstep(
          marginMm * getShadow(context.subject, index).marginGain,
          marginMm / 3,
          holeDistanceMm[index],
        ),
        smoothstep(ENCLOSING_DENSITY[0], ENCLOSING_DENSITY[1], density[index]),
      ) *
      smoothstep(EYE_MARGIN_MM[0], EYE_MARGIN_MM[1], context.eyeDistanceMm[index]) *
      smoothstep(
        0,
        OUTLINE.opaqueHeadValue,
        headMask.data[index] - neighbor / OUTLINE.neighborDivisor,
      )
    );
  });
}
