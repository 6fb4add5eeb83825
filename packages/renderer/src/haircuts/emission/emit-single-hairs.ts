/** Hairs outside the cards: vellus hairs soften the hairline, and flyaways break the silhouette. */
import { MathUtils, Ray, Vector3 } from "three";
import { sampleNormal } from "../../math/random";
import { evaluateCurve, lerp, type Curve } from "../../math/scalar";
import { isCoiled } from "../../strands/card-atlas";
import { getSkullPoint } from "../../scene/skull";
import {
  sampleLightHairShare,
  setOutwardDirection,
  setRandomOffset,
  type Emitter,
} from "./emitter";
import { sampleHairMass } from "./hair-mass";
import { findNearestGuide, type Guide } from "../guides/guide";
import type { Section } from "../haircut-style";
import { getPolarAngleDeg, setFromPolar } from "../scalp/hairline";
import { getFollicleDensity, isWithinSection } from "../scalp/roots";

interface HairKind {
  readonly segmentCount: number;
  /** Random change of the curvature per segment, in radians. */
  readonly bendRad: number;
  /** Downward turn per segment. */
  readonly droopRad: number;
  readonly tone: number;
  readonly gloss: number;
}

const VELLUS: HairKind = { segmentCount: 2, bendRad: 0.35, droopRad: 0, tone: 0.6, gloss: 0.2 };
const FLYAWAY: HairKind = { segmentCount: 6, bendRad: 0.27, droopRad: 0.23, tone: 1.15, gloss: 2 };
const COILED_BEND_GAIN = 5;
/** Share of its curvature that a hair keeps from one segment to the next. */
const CURVATURE_PERSISTENCE = 0.8;

/** Along the whole hairline; a section takes those within its bounds. */
const VELLUS_COUNT = 2000;
const MAX_BEARING_DEG = 118;
const POLAR_OFFSET_DEG = 1.5;
const POLAR_SIGMA_DEG = 2.6;
const MIN_VELLUS_WIDTH_MM = 0.04;
const MAX_VELLUS_WIDTH_MM = 0.1;
/** Relative length of the vellus hairs nearest to the face. */
const FIRST_VELLUS_LENGTH = 0.4;
/** Vellus hairs lie flatter than their guide: this share of its lift is removed. */
const VELLUS_FLATTENING = 0.6;
const CANDIDATES_PER_FLYAWAY = 5;
/** By `HairMass.hairShare`: flyaways show mostly at the edges of the hair. */
const FLYAWAY_PROBABILITY_CURVE: Curve = [
  [0.85, 1],
  [0.97, 0.02],
];
/** Above 1, more flyaways start near the root, as young hairs do. */
const FLYAWAY_ROOT_BIAS = 1.8;
const FLYAWAY_WIDTH_MM = 0.07;
const FLYAWAY_LENGTH_RANGE = { min: 0.4, max: 1.9 };
/** Largest slope at which a flyaway leaves its guide. */
const FLYAWAY_LIFT = 0.7;

const curvature = new Vector3();
const offset = new Vector3();

/** Adds the vertices of a hair that starts along `ray` and bends at random. Overwrites `ray`. */
function addHairVertices(
  { strands, toneContrast, random }: Emitter,
  section: Section,
  kind: HairKind,
  ray: Ray,
  lengthMm: number,
  widthMm: number,
): void {
  const { origin: position, direction: step } = ray;
  const bendRad = kind.bendRad * (isCoiled(section.card) ? COILED_BEND_GAIN : 1);
  const tone = kind.tone ** toneContrast;
  curvature.set(0, 0, 0);
  step.normalize();
  for (let index = 0; index <= kind.segmentCount; index++) {
    const taper = 1 - index / kind.segmentCount / 2;
    strands.addVertex(position.x, position.y, position.z, widthMm * taper, tone, 1, kind.gloss);
    curvature.multiplyScalar(CURVATURE_PERSISTENCE).add(setRandomOffset(offset, bendRad, random));
    step.y -= kind.droopRad;
    position.addScaledVector(step.add(curvature).normalize(), lengthMm / kind.segmentCount);
  }
}

/** Each hair starts in the direction of the nearest of `guides`. */
export function emitVellus(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const { strands, hairline, fade, random } = emitter;
  const root = new Vector3();
  const ray = new Ray();
  const { origin: position, direction: step } = ray;
  for (let index = 0; index < VELLUS_COUNT; index++) {
    const bearingDeg = MAX_BEARING_DEG * (2 * random() - 1);
    const polarDeg =
      getPolarAngleDeg(hairline, bearingDeg) +
      POLAR_OFFSET_DEG +
      POLAR_SIGMA_DEG * sampleNormal(random);
    setFromPolar(root, bearingDeg * MathUtils.DEG2RAD, polarDeg * MathUtils.DEG2RAD);
    const guide =
      isWithinSection(section, emitter.partingXMm ?? 0, root, random) &&
      findNearestGuide(guides, root);
    if (!guide) continue;
    step
      .fromArray(guide.points, Math.ceil(section.segmentCount / 4) * 3)
      .sub(position.fromArray(guide.points));
    step.addScaledVector(root, -VELLUS_FLATTENING * step.dot(root));
    getSkullPoint(root, 0, position);
    const density = getFollicleDensity(hairline, root);
    const lengthMm =
      section.vellusLengthMm * lerp(FIRST_VELLUS_LENGTH, 1, density) * (0.5 + random());
    const widthMm =
      lerp(MIN_VELLUS_WIDTH_MM, MAX_VELLUS_WIDTH_MM, density) * evaluateCurve(fade, position.y);
    strands.beginStrand(sampleLightHairShare(emitter, guide), 0);
    addHairVertices(emitter, section, VELLUS, ray, lengthMm, widthMm);
  }
}

/** Each hair branches off one of `guides`, away from the head. */
export function emitFlyaways(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const { strands, mass, visibility, random } = emitter;
  const { flyaways, segmentCount } = section;
  if (!flyaways || guides.length === 0) return;
  const ray = new Ray();
  const { origin: position, direction: step } = ray;
  for (let index = 0; index < flyaways.count * CANDIDATES_PER_FLYAWAY; index++) {
    const guide = guides[index % guides.length];
    const pointIndex = Math.floor(random() ** FLYAWAY_ROOT_BIAS * segmentCount);
    const hairShare = sampleHairMass(mass, mass.hairShare, guide.points, pointIndex * 3);
    if (random() > evaluateCurve(FLYAWAY_PROBABILITY_CURVE, hairShare)) continue;
    if (!visibility.isPointVisible(guide.points, pointIndex * 3)) continue;
    position.fromArray(guide.points, pointIndex * 3);
    setOutwardDirection(offset, position).multiplyScalar(FLYAWAY_LIFT * random());
    step
      .fromArray(guide.points, (pointIndex + 1) * 3)
      .sub(position)
      .normalize()
      .add(offset);
    strands.beginStrand(sampleLightHairShare(emitter, guide, guide.lengthMm), 0);
    const { min, max } = FLYAWAY_LENGTH_RANGE;
    const lengthMm = flyaways.lengthMm * lerp(min, max, random() * random());
    addHairVertices(emitter, section, FLYAWAY, ray, lengthMm, FLYAWAY_WIDTH_MM);
  }
}
