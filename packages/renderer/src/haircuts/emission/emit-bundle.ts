/** Expands a guide into a bundle of strands, each with its own path, length, colour and gloss. */
import { sampleNoise2D } from "../../math/noise";
import { sampleNormal, type Random } from "../../math/random";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { sampleGreyAmount, type Emitter } from "./emitter";
import { applyFrizz } from "../guides/frizz";
import { measureDistances, type Guide } from "../guides/guide";
import type { Section, StrandBundle } from "../haircut-style";
import { getFollicleDensity } from "../scalp/roots";

const STRAND_TONE_SIGMA = 0.3;
/** Share of the strands that wander from their bundle as single hairs, and their multipliers. */
const LOOSE_FRACTION = 0.12;
const LOOSE_FRIZZ = 5;
const LOOSE_WIDTH = 0.5;
const STRAND_GLOSS_SIGMA = 0.55;
/** Range of the gloss along a strand, as it twists. */
const GLINT_AMPLITUDE = 1.3;
/** Width by the root's cosine to the camera: the background shines through hair on the outline. */
const RIM_WIDTH_CURVE: Curve = [
  [0.05, 0.45],
  [0.5, 1],
];
const TIP_WIDTH_FRACTION = 0.35;
/** A strand at the very hairline starts this thin, and has its full width after the distance. */
const HAIRLINE_WIDTH_FRACTION = 0.25;
const THICKENING_DISTANCE_MM = 25;
const SEGMENTS_PER_BEND = 5;
/** Standard deviations of the highlight's position, as cosines. */
const LOCK_HIGHLIGHT_SIGMA = 0.04;
const STRAND_HIGHLIGHT_SIGMA = 0.03;
/** Exposure in the shaded box around the jaw and the neck, and the soft faces of that box. */
const SHADE_EXPOSURE = 0.5;
const SHADE_SIDE_MM = { inner: 68, outer: 92 };
const SHADE_TOP_MM = { inner: 30, outer: 90 };
const SHADE_BOTTOM_MM = { inner: -90, outer: -160 };
const SHADE_FRONT_MM = { inner: 10, outer: 50 };
/** Patches of lighter and darker hair that span several locks. */
const MOTTLE_AMPLITUDE = 0.3;
const MOTTLE_WIDTH_MM = 50;
const MOTTLE_HEIGHT_MM = 80;

const distancesMm: number[] = [];
const isEmitted: boolean[] = [];
const widths: number[] = [];
const tones: number[] = [];
const exposures: number[] = [];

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

/** Fills the per-point arrays that all strands of the bundle share. */
function prepareBundle(emitter: Emitter, section: Section, { root, points, logTone }: Guide): void {
  const density = getFollicleDensity(emitter.hairline, root);
  const rootWidth = lerp(HAIRLINE_WIDTH_FRACTION, 1, density ** 3);
  const facing = section.shape.kind === "combed" ? root.dot(emitter.cameraDirection) : 1;
  const thickness = evaluateCurve(emitter.fade, points[1]) * evaluateCurve(RIM_WIDTH_CURVE, facing);
  measureDistances(points, distancesMm);
  for (let index = 0; index <= section.segmentCount; index++) {
    const fraction = index / section.segmentCount;
    const taper = lerp(1, TIP_WIDTH_FRACTION, fraction * fraction * fraction);
    widths[index] =
      thickness * taper * Math.min(1, rootWidth + distancesMm[index] / THICKENING_DISTANCE_MM);
    const x = points[index * 3];
    const y = points[index * 3 + 1];
    const mottle =
      1 + MOTTLE_AMPLITUDE * sampleNoise2D(x / MOTTLE_WIDTH_MM + logTone, y / MOTTLE_HEIGHT_MM);
    tones[index] = mottle * evaluateCurve(section.tone, distancesMm[index]) ** emitter.toneContrast;
    exposures[index] = getExposure(x, y, points[index * 3 + 2]);
  }
}

/** Fills `points` with the first `extent` (0 to 1) of the guide, at a random offset from it. */
function offsetStrand(
  points: Float32Array,
  guide: Guide,
  bundle: StrandBundle,
  extent: number,
  random: Random,
): void {
  const segmentCount = points.length / 3 - 1;
  const { root, points: source } = guide;
  const x = sampleNormal(random);
  const y = sampleNormal(random);
  const z = sampleNormal(random);
  // The root's offset is tangential, so that it stays on the scalp.
  const rootHeightMm = bundle.rootSpreadMm * (x * root.x + y * root.y + z * root.z);
  for (let index = 0; index <= segmentCount; index++) {
    const segment = Math.min(segmentCount - 1, (index * extent) | 0);
    const blend = index * extent - segment;
    const start = segment * 3;
    const spreadMm = lerp(bundle.rootSpreadMm, bundle.tipSpreadMm, index / segmentCount);
    const heightMm = rootHeightMm * (1 - index / segmentCount);
    points[index * 3] =
      lerp(source[start], source[start + 3], blend) + x * spreadMm - root.x * heightMm;
    points[index * 3 + 1] =
      lerp(source[start + 1], source[start + 4], blend) + y * spreadMm - root.y * heightMm;
    points[index * 3 + 2] =
      lerp(source[start + 2], source[start + 5], blend) + z * spreadMm - root.z * heightMm;
  }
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

function emitStrand(
  emitter: Emitter,
  { bundle, segmentCount }: Section,
  guide: Guide,
  points: Float32Array,
): void {
  const { strands, toneContrast, random } = emitter;
  const isLoose = segmentCount >= SEGMENTS_PER_BEND && random() < LOOSE_FRACTION;
  const frizzMm = bundle.frizzMm * (isLoose ? LOOSE_FRIZZ : 1);
  const extent = 1 - bundle.thinning * random() * random();
  offsetStrand(points, guide, bundle, extent, random);
  applyFrizz(points, frizzMm, segmentCount / SEGMENTS_PER_BEND, random);

  const widthMm = bundle.widthMm * (isLoose ? LOOSE_WIDTH : 1);
  const tone = Math.exp(
    Math.sqrt(toneContrast) * guide.logTone + STRAND_TONE_SIGMA * sampleNormal(random),
  );
  const gloss = tone * Math.exp(STRAND_GLOSS_SIGMA * sampleNormal(random));
  const greyAmount = sampleGreyAmount(emitter, guide);
  const highlightShift =
    LOCK_HIGHLIGHT_SIGMA * guide.deviation.height + STRAND_HIGHLIGHT_SIGMA * sampleNormal(random);
  let previousIndex = -Infinity;
  for (let index = 0; index <= segmentCount; index++) {
    if (!isEmitted[Math.round(index * extent)]) continue;
    if (index > previousIndex + 1) strands.beginStrand(greyAmount, highlightShift);
    previousIndex = index;
    strands.addVertex(
      points[index * 3],
      points[index * 3 + 1],
      points[index * 3 + 2],
      widthMm * widths[index],
      tone * tones[index],
      exposures[index],
      gloss * tones[index] * (1 + GLINT_AMPLITUDE * (random() - 0.5)),
    );
  }
}

export function emitBundles(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const points = new Float32Array((section.segmentCount + 1) * 3);
  for (const guide of guides) {
    markEmittedPoints(emitter, guide);
    if (!isEmitted.includes(true)) continue;
    prepareBundle(emitter, section, guide);
    for (let index = 0; index < section.bundle.strandCount; index++) {
      emitStrand(emitter, section, guide, points);
    }
  }
}
