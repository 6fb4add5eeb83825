/** Long single hairs that wander from their lock, across the others and over the outline. */
import { Vector3 } from "three";
import { sampleNormal } from "../../math/random";
import { evaluateCurve, lerp, type Curve } from "../../math/scalar";
import { isCoiled } from "../../strands/card-atlas";
import { sampleLightHairShare, setOutwardDirection, type Emitter } from "./emitter";
import { sampleHairMass } from "./hair-mass";
import { applyFrizz } from "../guides/frizz";
import type { Guide } from "../guides/guide";
import type { Section } from "../haircut-style";

/** Mean count per guide, by `HairMass.hairShare` at its middle: they show mostly at the edges. */
const HAIR_COUNT_CURVE: Curve = [
  [0.8, 1.5],
  [0.97, 0.2],
];
const MIN_LENGTH_MM = 45;
const WIDTH_MM = 0.09;
/** Largest distance from the lock, per square root of the length in millimetres. */
const MAX_DRIFT = 0.95;
const MIN_DRIFT_SHARE = 0.3;
/** Share of the drift that is directed away from the head. */
const OUTWARD_SHARE = 0.55;
const BENDS_PER_SQRT_MM = 0.07;
/** Smallest share of its lock's length that a hair has. */
const MIN_EXTENT = 0.45;
const TONE = 1.2;
const TONE_SIGMA = 0.35;

const point = new Vector3();
const outward = new Vector3();

function emitLooseHair(emitter: Emitter, guide: Guide): void {
  const { strands, visibility, random } = emitter;
  const points = guide.points.slice();
  const driftMm = MAX_DRIFT * Math.sqrt(guide.lengthMm) * lerp(MIN_DRIFT_SHARE, 1, random() ** 2);
  const tone = TONE * Math.exp(TONE_SIGMA * sampleNormal(random));
  const greyAmount = sampleLightHairShare(emitter, guide, guide.lengthMm / 2);
  const extent = lerp(MIN_EXTENT, 1, random());
  applyFrizz(points, driftMm, BENDS_PER_SQRT_MM * Math.sqrt(guide.lengthMm), random);
  strands.beginStrand(greyAmount, 0);
  for (let offset = 0; offset < extent * (points.length - 3); offset += 3) {
    const fraction = offset / (points.length - 3);
    setOutwardDirection(outward, point.fromArray(points, offset));
    point
      .addScaledVector(outward, OUTWARD_SHARE * driftMm * Math.sqrt(fraction))
      .toArray(points, offset);
    if (visibility.isPointVisible(points, offset)) {
      const widthMm = WIDTH_MM * (1 - (fraction / extent) ** 3);
      strands.addVertex(point.x, point.y, point.z, widthMm, tone, 1, tone);
    } else {
      strands.beginStrand(greyAmount, 0);
    }
  }
}

export function emitLooseHairs(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const { card, isFiller, segmentCount } = section;
  if (isCoiled(card) || isFiller) return;
  const { mass, random } = emitter;
  const middleOffset = 3 * Math.floor(segmentCount / 2);
  for (const guide of guides.filter(({ lengthMm }) => lengthMm >= MIN_LENGTH_MM)) {
    const hairShare = sampleHairMass(mass, mass.hairShare, guide.points, middleOffset);
    const hairCount = Math.floor(evaluateCurve(HAIR_COUNT_CURVE, hairShare) + random());
    for (let index = 0; index < hairCount; index++) emitLooseHair(emitter, guide);
  }
}
