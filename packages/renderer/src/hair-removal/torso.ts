/** The neck and the clothes under long hair, filled separately so that the neckline stays an edge. */
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { generatePlane, type Plane } from "../image/plane";
import type { Fill } from "../inpainting/fill";
import { fillPatches } from "../inpainting/patch-fill";
import { fillPlane } from "../inpainting/smooth-fill";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { MIN_MASK_VALUE, OPAQUE_MASK_VALUE } from "./anatomy";
import type { KeptWeightSampler } from "./kept-neck";
import { fillNeck } from "./neck";
import { estimateBareRegion } from "./neckline";
import { findStrayStrands } from "./stray-strands";
import { cropSubject, measureAreaMm2, type Subject } from "./subject";

export interface Torso extends Fill {
  /** The area of the body that hair hid. */
  readonly areaMm2: number;
}

/** Skin and clothes are copied from within this distance of the hair. */
const SOURCE_MARGIN_MM = 50;

/** Under a bearded chin, hair in this region is the beard. */
const THROAT_MM = { halfWidth: 32, minY: -135 };
const DENSITY_SIGMA_MM = 8;
/** Over the local density of hair: the width of the replaced margin, which holds its shadow. */
const MARGIN_CURVE_MM: Curve = [
  [0.02, 5],
  [0.12, 16],
];
/** What lies among this much hair is a highlight of it. */
const ENCLOSING_DENSITY = [0.12, 0.25] as const;
/** Loose hair scatters wisps and shadows this widely over bare skin. */
const ENCLOSURE_SIGMA_MM = 24;
const LOOSE_WISP_GAIN = 2.1;
/** Within this distance of hair, background inside the fitted outline is filled as well. */
const GAP_DISTANCE_MM = 10;
/** Skin this near to hair and this dark relative to lit skin lies in the hair's shadow. */
const SHADOW_DISTANCE_MM = 45;
const MAX_SHADOW_BRIGHTNESS = 0.42;
const MIN_CLASS_PROBABILITY = 0.8;
const MIN_HOLE_BODY_VALUE = 0.3;
/** The fill fades out at these values of the body mask and of the head mask. */
const BODY_EDGE = { transparent: MIN_MASK_VALUE, opaque: 0.2 };
const HEAD_EDGE = { transparent: 0.9, opaque: 0.55 };
/** A pixel is a source of the fill if it lies inside the body and still shows through the fill. */
const SOURCE = { minBodyValue: 0.97, maxHeadValue: 0.1, maxAlpha: 0.6 };
/** The chin is a weak source, which decides the colour only if none of the neck is visible. */
const CHIN_SOURCE = { maxYMm: -60, weight: 0.002 };

/** The fitted neckline yields to the visible one only close to it. */
const NECKLINE_PRIOR_WEIGHT = 0.06;
const NECKLINE_SIGMA_MM = 5;
const NECKLINE_HALF_RANGE = 0.05;

function findHole({ skinColor }: Scene, subject: Subject, bareRegion: Plane): Plane {
  const strands = findStrayStrands(subject);
  const { bust, skinMask, clothingMask } = subject;
  const green = bust.image.channels[1].data;
  return generatePlane(bust, (index) => {
    if (subject.bodyMask.data[index] < MIN_HOLE_BODY_VALUE || subject.headMask.data[index] > 0.5)
      return 0;
    if (!subject.hasLongHair[getSideIndex(bust, index)]) return 0;
    const isThroat =
      Math.abs(bust.faceX[index]) < THROAT_MM.halfWidth && bust.y[index] > THROAT_MM.minY;
    if (subject.hasBeard && isThroat) return 0;
    const distanceMm = subject.hairDistanceMm.data[index];
    const isGap =
      distanceMm < GAP_DISTANCE_MM && skinMask.data[index] + clothingMask.data[index] < 0.5;
    const isShadow =
      subject.mayCoverChest[getSideIndex(bust, index)] &&
      distanceMm < SHADOW_DISTANCE_MM &&
      (skinMask.data[index] > 0.5 || (isThroat && bareRegion.data[index] > 0)) &&
      green[index] < MAX_SHADOW_BRIGHTNESS * skinColor[1];
    return distanceMm === 0 || isGap || isShadow ? 1 : strands.data[index];
  });
}

/** Extends the visible boundary between skin and clothes; the 0.5 contour is the neckline. */
function extendNeckline(subject: Subject, bareRegion: Plane, visible: Float32Array): Plane {
  const { bust, skinMask } = subject;
  const labels = generatePlane(bust, (index) =>
    visible[index] > 0 ? skinMask.data[index] : bareRegion.data[index],
  );
  const weights = generatePlane(bust, (index) => Math.max(visible[index], NECKLINE_PRIOR_WEIGHT));
  return blurPlane(fillPlane(labels, weights), NECKLINE_SIGMA_MM * bust.head.pixelsPerMm);
}

function computeAlpha(
  subject: Subject,
  hole: Plane,
  bareRegion: Plane,
  sampleKeptWeight: KeptWeightSampler,
): Plane {
  const { bust, bodyMask, headMask } = subject;
  const { pixelsPerMm } = bust.head;
  const holeDistanceMm = computeDistanceMm(hole, pixelsPerMm).data;
  const density = blurPlane(hole, DENSITY_SIGMA_MM * pixelsPerMm).data;
  const wideDensity = blurPlane(hole, ENCLOSURE_SIGMA_MM * pixelsPerMm).data;
  return generatePlane(bust, (index) => {
    if (bodyMask.data[index] < MIN_MASK_VALUE) return 0;
    const marginMm = evaluateCurve(MARGIN_CURVE_MM, density[index]);
    const wispGain = subject.mayCoverChest[getSideIndex(bust, index)] ? LOOSE_WISP_GAIN : 0;
    const enclosed = smoothstep(
      ENCLOSING_DENSITY[0],
      ENCLOSING_DENSITY[1],
      Math.max(density[index], wideDensity[index] * bareRegion.data[index] * wispGain),
    );
    return (
      Math.max(enclosed, smoothstep(marginMm, marginMm / 2, holeDistanceMm[index])) *
      (1 - sampleKeptWeight(subject, index)) *
      smoothstep(BODY_EDGE.transparent, BODY_EDGE.opaque, bodyMask.data[index]) *
      smoothstep(HEAD_EDGE.transparent, HEAD_EDGE.opaque, headMask.data[index])
    );
  });
}

/** Returns undefined if no hair has to be removed from the body. */
export function reconstructTorso(
  scene: Scene,
  person: Subject,
  sampleKeptWeight: KeptWeightSampler,
): Torso | undefined {
  if (!person.hasLongHair.includes(true)) return undefined;
  const nearHair = generatePlane(person.bust, (index) =>
    person.hairDistanceMm.data[index] < GAP_DISTANCE_MM
      ? person.bodyMask.data[index] * (1 - sampleKeptWeight(person, index))
      : 0,
  );
  if (nearHair.data.every((value) => value < MIN_HOLE_BODY_VALUE)) return undefined;
  const subject = cropSubject(person, nearHair, SOURCE_MARGIN_MM);
  const { bust, skinMask, clothingMask } = subject;
  const body = subject.bodyMask.data;
  const head = subject.headMask.data;
  const bareRegion = estimateBareRegion(subject);
  const hole = findHole(scene, subject, bareRegion);
  const alpha = computeAlpha(subject, hole, bareRegion, sampleKeptWeight);

  const visible = generatePlane(bust, (index) =>
    Number(
      body[index] > SOURCE.minBodyValue &&
        head[index] < SOURCE.maxHeadValue &&
        alpha.data[index] < SOURCE.maxAlpha,
    ),
  ).data;
  const knownSkin = generatePlane(bust, (index) => {
    if (head[index] > OPAQUE_MASK_VALUE && bust.y[index] < CHIN_SOURCE.maxYMm)
      return CHIN_SOURCE.weight;
    return skinMask.data[index] > MIN_CLASS_PROBABILITY ? visible[index] : 0;
  });
  const knownClothing = generatePlane(bust, (index) =>
    clothingMask.data[index] > MIN_CLASS_PROBABILITY ? visible[index] : 0,
  );
  const isClothed = knownClothing.data.includes(1);
  const neckline = extendNeckline(subject, bareRegion, visible).data;
  const clothingWeight = generatePlane(bust, (index) =>
    isClothed ? smoothstep(NECKLINE_HALF_RANGE, -NECKLINE_HALF_RANGE, neckline[index] - 0.5) : 0,
  ).data;
  const hiddenClothing = generatePlane(bust, (index) =>
    alpha.data[index] * clothingWeight[index] > 0 ? 1 - knownClothing.data[index] : 0,
  );

  const clothing = fillPatches(bust.image, knownClothing, hiddenClothing);
  const image = fillNeck(subject, knownSkin);
  image.channels.forEach(({ data }, channelIndex) => {
    const cloth = clothing.channels[channelIndex].data;
    for (let index = 0; index < data.length; index++)
      data[index] = lerp(data[index], cloth[index], clothingWeight[index]);
  });
  return { grid: bust, image, alpha, areaMm2: measureAreaMm2(bust, hole) };
}
