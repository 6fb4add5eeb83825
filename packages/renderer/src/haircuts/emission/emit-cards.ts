/** Turns each guide into a hair card: a ribbon with a texture of single hairs, and its own colour and gloss. */
import { sampleNormal } from "../../math/random";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import { isCoiled, type CardTexture } from "../../strands/card-atlas";
import { sampleWave } from "../../strands/wave-noise";
import {
  getOutlineThickness,
  getRimScale,
  getRootThickness,
  getShaftThickness,
  measureProjectedSegmentMm,
} from "./card-width";
import { emitStubble } from "./emit-stubble";
import { getLightHairShare, type Emitter } from "./emitter";
import { measureSegmentMm, type Guide } from "../guides/guide";
import type { Section } from "../haircut-style";

/** A section has as many textures as fit into this length, within `TEXTURE_COUNT_RANGE`. */
const TOTAL_TEXTURE_LENGTH_MM = 500;
const TEXTURE_COUNT_RANGE = { min: 3, max: 24 };
/** Shorter hair is drawn as stubble. */
const MIN_CARD_LENGTH_MM = { straight: 10, coiled: 4.5 };
const HAIR_TONE_SIGMA = 0.38;
/** Added to `HAIR_TONE_SIGMA` for an even mix of grey and pigmented hairs. */
const GREY_MIX_TONE_SIGMA = 0.3;
const CARD_GLOSS_SIGMA = 0.2;
/** By the distance from the root in millimetres: weathered ends are duller. */
const GLOSS_CURVE: Curve = [
  [0, 0.6],
  [35, 1],
  [160, 1.1],
  [260, 0.55],
];
/** Standard deviations of the highlight's position, as cosines. */
const LOCK_HIGHLIGHT_SIGMA = 0.04;
const CARD_HIGHLIGHT_SIGMA = 0.02;
/** Exposure in the shaded box around the jaw and the neck, and the soft faces of that box. */
const SHADE_EXPOSURE = 0.15;
const SHADE_SIDE_MM = { inner: 66, outer: 100 };
const SHADE_TOP_MM = { inner: 20, outer: 90 };
const SHADE_BOTTOM_MM = { inner: -120, outer: -200 };
const SHADE_FRONT_MM = { inner: -25, outer: 25 };
/** Hair on the outline is also lit from behind. */
const OUTLINE_EXPOSURE = 1.9;
/** Lighter and darker stretches along a card, as it twists. */
const MOTTLE_AMPLITUDE = 0.12;
const MOTTLE_PERIOD_MM = 90;

/** A texture is mapped by the length that the camera sees, so foreshortening does not squash its coils. */
interface CardPath {
  readonly guide: Guide;
  readonly projectedLengthMm: number;
}

function createCardPath(emitter: Emitter, guide: Guide): CardPath {
  let projectedLengthMm = 0;
  for (let index = 1; index < guide.points.length / 3; index++) {
    projectedLengthMm += measureProjectedSegmentMm(emitter, guide, index);
  }
  return { guide, projectedLengthMm };
}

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

/** Returns whether each point is emitted, which it is if it or a neighbour is visible. */
function findEmittedPoints({ visibility }: Emitter, { points }: Guide): boolean[] {
  const pointCount = points.length / 3;
  const isEmitted = new Array<boolean>(pointCount).fill(false);
  for (let index = 0; index < pointCount; index++) {
    if (!visibility.isPointVisible(points, index * 3)) continue;
    isEmitted[Math.max(0, index - 1)] = true;
    isEmitted[index] = true;
    isEmitted[Math.min(pointCount - 1, index + 1)] = true;
  }
  return isEmitted;
}

/** Returns textures at even ranks of the guides' lengths, so that no card stretches its texture much. */
function createTextures(
  { strands, greyFraction, random }: Emitter,
  { card }: Section,
  sortedLengthsMm: readonly number[],
): CardTexture[] {
  const meanLengthMm = computeMean(sortedLengthsMm);
  const { min, max } = TEXTURE_COUNT_RANGE;
  const textureCount = Math.round(clamp(TOTAL_TEXTURE_LENGTH_MM / meanLengthMm, min, max));
  const toneSigma = HAIR_TONE_SIGMA + GREY_MIX_TONE_SIGMA * 4 * greyFraction * (1 - greyFraction);
  return Array.from({ length: textureCount }, (_, index) => {
    const lengthMm =
      sortedLengthsMm[Math.floor(((index + 0.5) / textureCount) * sortedLengthsMm.length)];
    return strands.atlas.addTexture({ pattern: card, lengthMm, toneSigma }, random);
  });
}

function emitCard(
  emitter: Emitter,
  section: Section,
  { guide, projectedLengthMm }: CardPath,
  texture: CardTexture,
): void {
  const isEmitted = findEmittedPoints(emitter, guide);
  if (!isEmitted.includes(true)) return;
  const { strands, toneContrast, random } = emitter;
  const { card, segmentCount } = section;
  const { points } = guide;
  const widthMm = card.widthMm * getRimScale(emitter, section, guide);
  const signedWidthMm = random() < 0.5 ? -widthMm : widthMm;
  const coverageMm = card.opacity * widthMm * evaluateCurve(emitter.fade, points[1]);
  const rootThickness = getRootThickness(emitter, section, guide);
  const cardTone = Math.exp(Math.sqrt(toneContrast) * guide.logTone);
  const cardGloss = cardTone * Math.exp(CARD_GLOSS_SIGMA * sampleNormal(random));
  const highlightShift =
    LOCK_HIGHLIGHT_SIGMA * guide.deviation.height + CARD_HIGHLIGHT_SIGMA * sampleNormal(random);
  const mottleSeed = random();
  let distanceMm = 0;
  let projectedMm = 0;
  for (let index = 0; index <= segmentCount; index++) {
    if (index > 0) distanceMm += measureSegmentMm(points, index * 3);
    if (index > 0) projectedMm += measureProjectedSegmentMm(emitter, guide, index);
    if (!isEmitted[index]) continue;
    if (index === 0 || !isEmitted[index - 1]) strands.beginStrand(0, highlightShift);
    const x = points[index * 3];
    const y = points[index * 3 + 1];
    const z = points[index * 3 + 2];
    const outlineThickness = getOutlineThickness(emitter, section, guide, index);
    const exposure = getExposure(x, y, z) * lerp(OUTLINE_EXPOSURE, 1, outlineThickness);
    const thickness = outlineThickness * getShaftThickness(rootThickness, distanceMm);
    const mottle = 1 + MOTTLE_AMPLITUDE * sampleWave(mottleSeed, distanceMm / MOTTLE_PERIOD_MM);
    const tone = cardTone * mottle * evaluateCurve(section.tone, distanceMm) ** toneContrast;
    const gloss = cardGloss * evaluateCurve(GLOSS_CURVE, distanceMm);
    strands.setGreyAmount(getLightHairShare(emitter, guide, distanceMm));
    strands.addVertex(x, y, z, coverageMm * thickness, tone, exposure, gloss);
    const atlasRow =
      texture.firstRow + ((texture.rowCount - 0.5) * projectedMm) / projectedLengthMm;
    strands.mapVertexToCard(signedWidthMm, atlasRow, card.disorder ?? 0);
  }
}

export function emitCards(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const minLengthMm = MIN_CARD_LENGTH_MM[isCoiled(section.card) ? "coiled" : "straight"];
  const paths: CardPath[] = [];
  for (const guide of guides) {
    if (guide.lengthMm >= minLengthMm) paths.push(createCardPath(emitter, guide));
    else emitStubble(emitter, section, guide);
  }
  if (paths.length === 0) return;
  paths.sort((first, second) => first.projectedLengthMm - second.projectedLengthMm);
  const lengthsMm = paths.map(({ projectedLengthMm }) => projectedLengthMm);
  const textures = createTextures(emitter, section, lengthsMm);
  paths.forEach((path, rank) => {
    emitCard(emitter, section, path, textures[Math.floor((rank * textures.length) / paths.length)]);
  });
}
