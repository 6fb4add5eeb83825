/** Turns each guide into a hair card: a ribbon with a texture of single hairs, and its own colour and gloss. */
import { sampleNormal } from "../../math/random";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import type { CardTexture } from "../../strands/card-atlas";
import { sampleWave } from "../../strands/wave-noise";
import { emitStubble } from "./emit-stubble";
import { getGreyAmount, type Emitter } from "./emitter";
import { sampleHairMass } from "./hair-mass";
import { measureSegmentMm, type Guide } from "../guides/guide";
import type { Section } from "../haircut-style";
import { getFollicleDensity, getPartingCover } from "../scalp/roots";

/** A section has as many textures as fit into this length, within `TEXTURE_COUNT_RANGE`. */
const TOTAL_TEXTURE_LENGTH_MM = 500;
const TEXTURE_COUNT_RANGE = { min: 3, max: 24 };
/** Shorter hair is drawn as stubble. */
const MIN_CARD_LENGTH_MM = { straight: 10, coiled: 4.5 };
const HAIR_TONE_SIGMA = 0.36;
/** Added to `HAIR_TONE_SIGMA` for an even mix of grey and pigmented hairs. */
const GREY_MIX_TONE_SIGMA = 0.3;
const CARD_GLOSS_SIGMA = 0.2;
/** Width by the root's cosine to the camera: a lock on the outline is seen edge-on. */
const RIM_WIDTH_CURVE: Curve = [
  [0.05, 0.6],
  [0.5, 1],
];
/** Width by the card's cosine to the camera: seen end-on, a wide card would be a crossbar. */
const END_ON_WIDTH_CURVE: Curve = [
  [0.75, 1],
  [0.97, 0.55],
];
/** By `HairMass.filledShare`: light from behind shines through the hairs on the outline. */
const OUTLINE_THICKNESS_CURVE: Curve = [
  [0.55, 0.25],
  [0.8, 0.5],
  [0.97, 1],
];
/** Relative thickness of the hairs at the very hairline. */
const HAIRLINE_THICKNESS = 0.1;
const THICKENING_DISTANCE_MM = 30;
/** Standard deviations of the highlight's position, as cosines. */
const LOCK_HIGHLIGHT_SIGMA = 0.04;
const CARD_HIGHLIGHT_SIGMA = 0.02;
/** Exposure in the shaded box around the jaw and the neck, and the soft faces of that box. */
const SHADE_EXPOSURE = 0.15;
const SHADE_SIDE_MM = { inner: 66, outer: 100 };
const SHADE_TOP_MM = { inner: 20, outer: 90 };
const SHADE_BOTTOM_MM = { inner: -120, outer: -200 };
const SHADE_FRONT_MM = { inner: -25, outer: 25 };
/** Lighter and darker stretches along a card, as it twists. */
const MOTTLE_AMPLITUDE = 0.12;
const MOTTLE_PERIOD_MM = 90;

const isEmitted: boolean[] = [];

/** Hair between the jaw, the neck and the outer hair receives little ambient light. */
function getExposure(x: number, y: number, z: number): number {
  const openness = Math.max(
    smoothstep(SHADE_SIDE_MM.inner, SHADE_SIDE_MM.outer, Math.abs(x)),
    smoothstep(SHADE_TOP_MM.inner, SHADE_TOP_MM.outer, y),
    smoothstep(SHADE_BOTTOM_MM.inner, SHADE_BOTTOM_MM.outer, y),
    smoothstep(SHADE_FRONT_MM.inner, SHADE_FRONT_MM.outer, z),
  );
  return lerp(SHADE_EXPOSURE, 1, openness);
}

/** Fills `isEmitted`: a point is emitted if it or a neighbour is visible. */
function markEmittedPoints({ visibility }: Emitter, { points }: Guide): void {
  const pointCount = points.length / 3;
  isEmitted.length = pointCount;
  isEmitted.fill(false);
  for (let index = 0; index < pointCount; index++) {
    if (!visibility.isPointVisible(points, index * 3)) continue;
    isEmitted[Math.max(0, index - 1)] = true;
    isEmitted[index] = true;
    isEmitted[Math.min(pointCount - 1, index + 1)] = true;
  }
}

/** Returns textures at even ranks of the guides' lengths, so that no card stretches its texture much. */
function createTextures(
  { strands, greyFraction, random }: Emitter,
  { card }: Section,
  sortedGuides: readonly Guide[],
): CardTexture[] {
  const meanLengthMm = computeMean(sortedGuides.map(({ lengthMm }) => lengthMm));
  const { min, max } = TEXTURE_COUNT_RANGE;
  const textureCount = Math.round(clamp(TOTAL_TEXTURE_LENGTH_MM / meanLengthMm, min, max));
  const toneSigma = HAIR_TONE_SIGMA + GREY_MIX_TONE_SIGMA * 4 * greyFraction * (1 - greyFraction);
  return Array.from({ length: textureCount }, (_, index) => {
    const { lengthMm } =
      sortedGuides[Math.floor(((index + 0.5) / textureCount) * sortedGuides.length)];
    return strands.atlas.addTexture({ pattern: card, lengthMm, toneSigma }, random);
  });
}

function getViewCosine({ cameraDirection }: Emitter, points: Float32Array, index: number): number {
  const offset = 3 * Math.max(1, index);
  const depthMm =
    (points[offset] - points[offset - 3]) * cameraDirection.x +
    (points[offset + 1] - points[offset - 2]) * cameraDirection.y +
    (points[offset + 2] - points[offset - 1]) * cameraDirection.z;
  return Math.abs(depthMm) / (measureSegmentMm(points, offset) || 1);
}

function emitCard(emitter: Emitter, section: Section, guide: Guide, texture: CardTexture): void {
  const { strands, mass, toneContrast, random } = emitter;
  const { card, segmentCount } = section;
  const { root, points } = guide;
  const facing = section.shape.kind === "combed" ? root.dot(emitter.cameraDirection) : 1;
  const rimScale = card.coilRadiusMm ? 1 : evaluateCurve(RIM_WIDTH_CURVE, facing);
  const signedWidthMm = card.widthMm * rimScale * (random() < 0.5 ? -1 : 1);
  const coverageMm =
    card.opacity * card.widthMm * rimScale * evaluateCurve(emitter.fade, points[1]);
  const rootThickness = lerp(
    HAIRLINE_THICKNESS,
    1,
    (getFollicleDensity(emitter.hairline, root) * getPartingCover(root, emitter.partingXMm)) ** 2,
  );
  const cardTone = Math.exp(Math.sqrt(toneContrast) * guide.logTone);
  const gloss = Math.exp(CARD_GLOSS_SIGMA * sampleNormal(random));
  const highlightShift =
    LOCK_HIGHLIGHT_SIGMA * guide.deviation.height + CARD_HIGHLIGHT_SIGMA * sampleNormal(random);
  const mottleSeed = random();
  let distanceMm = 0;
  for (let index = 0; index <= segmentCount; index++) {
    if (index > 0) distanceMm += measureSegmentMm(points, index * 3);
    if (!isEmitted[index]) continue;
    if (index === 0 || !isEmitted[index - 1]) strands.beginStrand(0, highlightShift);
    const x = points[index * 3];
    const y = points[index * 3 + 1];
    const z = points[index * 3 + 2];
    const filledShare = card.coilRadiusMm
      ? 1
      : sampleHairMass(mass, mass.filledShare, points, index * 3);
    const thickness =
      evaluateCurve(OUTLINE_THICKNESS_CURVE, filledShare) *
      Math.min(1, rootThickness + distanceMm / THICKENING_DISTANCE_MM);
    const widthScale = card.coilRadiusMm
      ? 1
      : evaluateCurve(END_ON_WIDTH_CURVE, getViewCosine(emitter, points, index));
    const mottle = 1 + MOTTLE_AMPLITUDE * sampleWave(mottleSeed, distanceMm / MOTTLE_PERIOD_MM);
    const tone = cardTone * mottle * evaluateCurve(section.tone, distanceMm) ** toneContrast;
    strands.setGreyAmount(getGreyAmount(emitter, guide, distanceMm));
    strands.addVertex(x, y, z, coverageMm * thickness, tone, getExposure(x, y, z), gloss * tone);
    const atlasRow = texture.firstRow + ((texture.rowCount - 0.5) * distanceMm) / guide.lengthMm;
    strands.mapVertexToCard(signedWidthMm * widthScale, atlasRow);
  }
}

export function emitCards(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const minLengthMm = MIN_CARD_LENGTH_MM[section.card.coilRadiusMm ? "coiled" : "straight"];
  const cardGuides: Guide[] = [];
  for (const guide of guides) {
    if (guide.lengthMm >= minLengthMm) cardGuides.push(guide);
    else if (emitter.visibility.isPointVisible(guide.points, guide.points.length - 3))
      emitStubble(emitter, section, guide);
  }
  if (cardGuides.length === 0) return;
  const sortedGuides = cardGuides.sort((first, second) => first.lengthMm - second.lengthMm);
  const textures = createTextures(emitter, section, sortedGuides);
  sortedGuides.forEach((guide, rank) => {
    markEmittedPoints(emitter, guide);
    if (!isEmitted.includes(true)) return;
    emitCard(
      emitter,
      section,
      guide,
      textures[Math.floor((rank * textures.length) / sortedGuides.length)],
    );
  });
}
