/** The short, fine hairs along the hairline, which blend the haircut into the skin. */
import { MathUtils, Vector3 } from "three";
import { sampleNormal, type Random } from "../math/random";
import { evaluateCurve, lerp } from "../math/scalar";
import { getSkullPoint } from "../scene/skull";
import { sampleGreyAmount, type Emitter } from "./emit-bundle";
import { findNearestGuide, type Guide } from "./guide";
import type { Section } from "./haircut-style";
import { setFromPolar } from "./hairline";
import { getFollicleDensity, isWithinBounds } from "./scalp";

/** Along the whole hairline; a section takes those within its bounds. */
const HAIR_COUNT = 3200;
const MAX_BEARING_DEG = 118;
const POLAR_OFFSET_DEG = 1;
const POLAR_SIGMA_DEG = 2.2;
const SEGMENT_COUNT = 3;
const MIN_WIDTH_MM = 0.035;
const MAX_WIDTH_MM = 0.1;
/** Random change of direction per segment. */
const STRAIGHT_BEND = 0.2;
const COILED_BEND = 0.8;
/** Fine hairs lie flatter than their guide: this share of its lift is removed. */
const FLATTENING = 0.6;
const TONE = 0.8;
const GLOSS = 0.3;

const position = new Vector3();
const direction = new Vector3();
const bend = new Vector3();

function setRandomNormal(target: Vector3, random: Random): Vector3 {
  return target.set(sampleNormal(random), sampleNormal(random), sampleNormal(random));
}

function emitHair(emitter: Emitter, section: Section, guide: Guide, root: Vector3): void {
  const { strands, random } = emitter;
  const density = getFollicleDensity(emitter.hairline, root);
  const stepMm =
    (section.vellusLengthMm * lerp(0.4, 1, density) * (0.5 + random())) / SEGMENT_COUNT;
  direction
    .fromArray(guide.points, Math.ceil(section.segmentCount / 4) * 3)
    .sub(position.fromArray(guide.points));
  direction.addScaledVector(root, -FLATTENING * direction.dot(root)).normalize();
  getSkullPoint(root, 0, position);
  const widthMm =
    lerp(MIN_WIDTH_MM, MAX_WIDTH_MM, density) * evaluateCurve(emitter.fade, position.y);
  strands.beginStrand(sampleGreyAmount(emitter, guide), 0);
  for (let index = 0; index <= SEGMENT_COUNT; index++) {
    strands.addVertex(position.x, position.y, position.z, widthMm, TONE, 1, GLOSS);
    direction.addScaledVector(
      setRandomNormal(bend, random),
      section.bundle.coil ? COILED_BEND : STRAIGHT_BEND,
    );
    position.addScaledVector(direction.normalize(), stepMm);
  }
}

/** Each hair starts in the direction of the nearest of `guides`. */
export function emitVellus(emitter: Emitter, section: Section, guides: readonly Guide[]): void {
  const { hairline, random } = emitter;
  const root = new Vector3();
  for (let index = 0; index < HAIR_COUNT; index++) {
    const bearingDeg = MAX_BEARING_DEG * (2 * random() - 1);
    const polarDeg =
      hairline[Math.round(bearingDeg) + 180] +
      POLAR_OFFSET_DEG +
      POLAR_SIGMA_DEG * sampleNormal(random);
    setFromPolar(root, bearingDeg * MathUtils.DEG2RAD, polarDeg * MathUtils.DEG2RAD);
    const guide = isWithinBounds(section.bounds, root, random) && findNearestGuide(guides, root);
    if (guide) emitHair(emitter, section, guide, root);
  }
}
