/** Divides the torso into what is visible and what is replaced, and into skin and garment. */
import { getSideIndex } from "../../hair/bust";
import { blurPlane } from "../../image/blur";
import { computeDistanceMm } from "../../image/distance";
import { generatePlane, type Plane } from "../../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../../math/scalar";
import { CHIN_INDEX } from "../../scene/face-mesh";
import type { Scene } from "../../scene/scene";
import { createSkinTest } from "../../scene/skin-resemblance";
import { MIN_MASK_VALUE } from "../anatomy";
import type { Body } from "./body-outline";
import { includeHairTips } from "./hair-tips";
import { computeGarmentInsetMm } from "./neckline";
import type { Subject } from "../subject";

/** Planes lie on the grid of `subject.bust`. */
export interface TorsoLayout {
  readonly subject: Subject;
  readonly body: Body;
  /** 1 on the torso, away from its outline and from the head. */
  readonly interior: Plane;
  /** 1 where hair hides the torso. */
  readonly hole: Plane;
  /** The fraction of the surroundings that is hair on the torso. */
  readonly hairDensity: Plane;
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
const SPARSE_HAIR = { minProbability: 0.1, maxDistanceMm: 30 };
const NECK_RIM_MM = { width: 10, minY: -125, maxHairDistance: 35 };
const DENSITY_SIGMA_MM = 18;
const MARGIN_SIGMA_MM = 8;
/** Over the local density of hair: the width of the replaced margin, which holds its shadow. */
const MARGIN_CURVE_MM: Curve = [
  [0.02, 5],
  [0.12, 16],
];
/** The fill fades out at these values of the body mask and of the head mask. */
const BODY_EDGE = { transparent: MIN_MASK_VALUE, opaque: 0.2 };
const HEAD_EDGE = { transparent: 1, opaque: 0.8 };
const INTERIOR = { minBodyValue: 0.9, maxHeadValue: 0.1 };
const MIN_VISIBLE_DISTANCE_MM = 3;
/** Nearer to hair, its shadow and its wisps confuse skin with fabric. */
const TRUSTED_DISTANCE_MM = 12;
const JAW_SHADOW_LENGTH_MM = 35;

function findHairOnBody(subject: Subject): Plane {
  const { bust, hairMask, skinMask, clothingMask, bodyMask, headMask } = subject;

  return generatePlane(bust, (index) => {
    if (bodyMask.data[index] < MIN_HOLE_BODY_VALUE || headMask.data[index] > 0.5) return 0;
    const isThroat =
      Math.abs(bust.faceX[index]) < THROAT_MM.halfWidth && bust.y[index] > THROAT_MM.minY;
    if (subject.hasBeard && isThroat) return 0;
    const distanceMm = subject.hairDistanceMm.data[index];
    const isGap =
      distanceMm < GAP_DISTANCE_MM && skinMask.data[index] + clothingMask.data[index] < 0.5;
    const isSparse =
      hairMask.data[index] > SPARSE_HAIR.minProbability &&
      distanceMm < SPARSE_HAIR.maxDistanceMm &&
      subject.mayCoverChest[getSideIndex(bust, index)];
    return Number(distanceMm === 0 || isGap || isSparse);
  });
}

/** Adds to `hole` the background that the fitted neck encloses below the hair. */
function includeNeckGaps(
  { skinColor }: Scene,
  subject: Subject,
  garmentInsetMm: Plane,
  hole: Plane,
): void {
  const { bust, bodyMask, headMask, hairDistanceMm } = subject;
  const [red, green, blue] = bust.image.channels;
  const measureResemblance = createSkinTest(skinColor);
  const rimPx = Math.round(NECK_RIM_MM.width * bust.head.pixelsPerMm);
  for (let index = rimPx; index < hole.data.length - rimPx; index++) {
    if (bodyMask.data[index] < 0.5 || headMask.data[index] > 0.5) continue;
    const isOnRim = Math.min(bodyMask.data[index - rimPx], bodyMask.data[index + rimPx]) < 0.5;
    const isBareNeck = bust.y[index] > NECK_RIM_MM.minY && garmentInsetMm.data[index] < 0;
    if (!isOnRim || !isBareNeck || hairDistanceMm.data[index] > NECK_RIM_MM.maxHairDistance)
      continue;
    if (measureResemblance(red.data[index], green.data[index], blue.data[index]) === 0)
      hole.data[index] = 1;
  }
}

function computeAlpha(
  { bust, bodyMask, headMask }: Subject,
  hole: Plane,
  holeDistanceMm: Plane,
): Plane {
  const density = blurPlane(hole, MARGIN_SIGMA_MM * bust.head.pixelsPerMm).data;
  return generatePlane(bust, (index) => {
    if (bodyMask.data[index] < BODY_EDGE.transparent) return 0;
    const marginMm = evaluateCurve(MARGIN_CURVE_MM, density[index]);
    return (
      smoothstep(marginMm, marginMm / 2, holeDistanceMm.data[index]) *
      smoothstep(BODY_EDGE.transparent, BODY_EDGE.opaque, bodyMask.data[index]) *
      smoothstep(HEAD_EDGE.transparent, HEAD_EDGE.opaque, headMask.data[index])
    );
  });
}

export function createTorsoLayout(scene: Scene, subject: Subject, body: Body): TorsoLayout {
  const { bust, bodyMask, headMask, hairDistanceMm } = subject;
  const { pixelsPerMm, points } = bust.head;
  const interior = generatePlane(bust, (index) =>
    Number(
      bodyMask.data[index] > INTERIOR.minBodyValue && headMask.data[index] < INTERIOR.maxHeadValue,
    ),
  );
  const confidence = generatePlane(
    bust,
    (index) =>
      interior.data[index] * smoothstep(0, TRUSTED_DISTANCE_MM, hairDistanceMm.data[index]),
  );
  const garmentInsetMm = computeGarmentInsetMm(subject, body, confidence);

  const hair = findHairOnBody(subject);
  if (!subject.hasBeard) includeNeckGaps(scene, subject, garmentInsetMm, hair);
  const hairDensity = blurPlane(hair, DENSITY_SIGMA_MM * pixelsPerMm);
  const isInView = (index: number) => interior.data[index] > hair.data[index];
  const isOnFabric = (index: number) =>
    isInView(index) && garmentInsetMm.data[index] > MIN_VISIBLE_DISTANCE_MM;
  const isOnChest = (index: number) =>
    isInView(index) &&
    garmentInsetMm.data[index] < -MIN_VISIBLE_DISTANCE_MM &&
    bust.y[index] < points[CHIN_INDEX].y - JAW_SHADOW_LENGTH_MM;
  const hole = [isOnFabric, isOnChest].reduce(
    (mask, isOnSurface) => includeHairTips(bust.image, mask, hairDensity, isOnSurface),
    hair,
  );
  const holeDistanceMm = computeDistanceMm(hole, pixelsPerMm);
  const visible = generatePlane(bust, (index) =>
    holeDistanceMm.data[index] > MIN_VISIBLE_DISTANCE_MM ? interior.data[index] : 0,
  );
  const alpha = computeAlpha(subject, hole, holeDistanceMm);
  return { subject, body, interior, hole, hairDensity, visible, alpha, garmentInsetMm };
}
