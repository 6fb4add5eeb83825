/** Divides the torso into what is visible and what is replaced, and into skin and garment. */
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { generatePlane, type Plane } from "../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { MIN_MASK_VALUE } from "./anatomy";
import type { Body } from "./body-outline";
import { computeGarmentInsetMm } from "./neckline";
import type { Subject } from "./subject";
import { findWisps } from "./wisps";

/** Planes lie on the grid of `subject.bust`. */
export interface TorsoLayout {
  readonly subject: Subject;
  readonly body: Body;
  /** The torso with a small overshoot, which the background trims. */
  readonly extent: Plane;
  /** 1 on the torso, away from its outline and from the head. */
  readonly interior: Plane;
  /** 1 where hair hides the torso. */
  readonly hole: Plane;
  /** 1 in the interior, away from the hole. */
  readonly visible: Plane;
  /** Opacity of the reconstruction: the hole with a soft margin. */
  readonly alpha: Plane;
  /** Signed distance to the garment's edge, positive on fabric. */
  readonly garmentInsetMm: Plane;
}

/** Under a bearded chin, hair in this region is the beard. */
const THROAT_MM = { halfWidth: 32, minY: -135 };
/** Within this distance of hair, background inside the fitted outline is filled as well. */
export const GAP_DISTANCE_MM = 10;
export const MIN_HOLE_BODY_VALUE = 0.3;
const DENSITY_SIGMA_MM = 8;
/** Over the local density of hair: the width of the replaced margin, which holds its shadow. */
const MARGIN_CURVE_MM: Curve = [
  [0.02, 5],
  [0.12, 16],
];
/** The fill fades out at these values of the body mask and of the head mask. */
const BODY_EDGE = { transparent: MIN_MASK_VALUE, opaque: 0.2 };
const HEAD_EDGE = { transparent: 0.85, opaque: 0.5 };
const INTERIOR = { minBodyValue: 0.9, maxHeadValue: 0.1 };
const MIN_VISIBLE_DISTANCE_MM = 3;

function findHole(subject: Subject): Plane {
  const { bust, skinMask, clothingMask, bodyMask, headMask } = subject;
  const wisps = findWisps(subject).data;
  return generatePlane(bust, (index) => {
    if (bodyMask.data[index] < MIN_HOLE_BODY_VALUE || headMask.data[index] > 0.5) return 0;
    if (!subject.hasLongHair[getSideIndex(bust, index)]) return 0;
    const isThroat =
      Math.abs(bust.faceX[index]) < THROAT_MM.halfWidth && bust.y[index] > THROAT_MM.minY;
    if (subject.hasBeard && isThroat) return 0;
    const distanceMm = subject.hairDistanceMm.data[index];
    const isGap =
      distanceMm < GAP_DISTANCE_MM && skinMask.data[index] + clothingMask.data[index] < 0.5;
    return distanceMm === 0 || isGap ? 1 : wisps[index];
  });
}

export function createTorsoLayout(subject: Subject, body: Body): TorsoLayout {
  const { bust, bodyMask, headMask } = subject;
  const { pixelsPerMm } = bust.head;
  const hole = findHole(subject);
  const holeDistanceMm = computeDistanceMm(hole, pixelsPerMm).data;
  const density = blurPlane(hole, DENSITY_SIGMA_MM * pixelsPerMm).data;
  const extent = generatePlane(
    bust,
    (index) =>
      smoothstep(BODY_EDGE.transparent, BODY_EDGE.opaque, bodyMask.data[index]) *
      smoothstep(HEAD_EDGE.transparent, HEAD_EDGE.opaque, headMask.data[index]),
  );
  const alpha = generatePlane(bust, (index) => {
    if (extent.data[index] === 0) return 0;
    const marginMm = evaluateCurve(MARGIN_CURVE_MM, density[index]);
    return extent.data[index] * smoothstep(marginMm, marginMm / 2, holeDistanceMm[index]);
  });
  const interior = generatePlane(bust, (index) =>
    Number(
      bodyMask.data[index] > INTERIOR.minBodyValue && headMask.data[index] < INTERIOR.maxHeadValue,
    ),
  );
  const visible = generatePlane(bust, (index) =>
    holeDistanceMm[index] > MIN_VISIBLE_DISTANCE_MM ? interior.data[index] : 0,
  );
  const trusted = generatePlane(
    bust,
    (index) => visible.data[index] * (1 - 0.8 * alpha.data[index]),
  );
  const garmentInsetMm = computeGarmentInsetMm(subject, body, trusted);
  return { subject, body, extent, interior, hole, visible, alpha, garmentInsetMm };
}
