/** Hierarchical clumping: each level's guides inherit from, and converge on, those of the coarser one. */
import { Vector3 } from "three";
import { createRandom, sampleNormal, type Random } from "../../math/random";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { applyCurl } from "./curl";
import { applyFrizz } from "./frizz";
import {
  findNearestGuide,
  measureLengthMm,
  type Deviation,
  type GrowthContext,
  type Guide,
} from "./guide";
import type { ClumpLevel, Section } from "../haircut-style";
import { AVERAGE_HAIRLINE, getHairlineDistanceMm } from "../scalp/hairline";
import { getPartingDistanceMm } from "../scalp/parting";
import { getFollicleDensity, isWithinSection, sampleRoots } from "../scalp/roots";
import { limitOutline } from "./outline-limit";
import { createCombTracer } from "./trace-combed";
import { createDrapeTracer } from "./trace-draped";

/** Share of the guides that hardly follow their lock, and their multipliers. */
const STRAY_FRACTION = 0.1;
const STRAY_ATTRACTION = 0.25;
const STRAY_FRIZZ = 2;
/** Random bends along a guide, by its length in millimetres; each finer level has more. */
const BEND_COUNT_CURVE: Curve = [
  [0, 0.2],
  [60, 0.8],
  [350, 1.6],
];
const BEND_GAIN_PER_LEVEL = 1.1;
/** Cosines to the camera between which combed hair disappears behind the head. */
const HIDDEN_COSINE = -0.55;
const VISIBLE_COSINE = -0.15;
/** Below 1, because many thin locks make a finer hairline than a few thick ones. */
const GUIDE_DENSITY_EXPONENT = 0.6;
/** Draped hair from the back of the head shows only beside the neck, so it can be sparser. */
const HIDDEN_DRAPE_DENSITY = 0.25;
/** By the distance from the parting or the hairline: the hair from there covers the rest. */
const DRAPE_DENSITY_CURVE: Curve = [
  [4, 1],
  [14, 0.3],
  [40, 0.15],
];
/** Added to that distance where the hairline is level with the ears, under the hair from above. */
const HAIRLINE_SETBACK_MM = 20;
/** Share of its length over which a guide joins a curled lock. */
const CURL_JOIN_FRACTION = 0.35;

/** Coarse levels take their roots from this, so that every person gets the same locks. */
const AVERAGE_PERSON = { hairline: AVERAGE_HAIRLINE, cameraDirection: new Vector3(0, 0, 1) };
const NO_DEVIATION: Deviation = { length: 0, height: 0, turn: 0 };

function getRootWeight(
  section: Section,
  { hairline, partingXMm, cameraDirection }: GrowthContext,
  root: Vector3,
  random: Random,
): number {
  const visibility = lerp(
    section.shape.kind === "draped" ? HIDDEN_DRAPE_DENSITY : 0,
    1,
    smoothstep(HIDDEN_COSINE, VISIBLE_COSINE, root.dot(cameraDirection)),
  );
  if (visibility === 0 || !isWithinSection(section, partingXMm, root, random)) return 0;
  const weight = visibility * getFollicleDensity(hairline, root) ** GUIDE_DENSITY_EXPONENT;
  if (section.shape.kind === "combed") return weight;
  const edgeDistanceMm = Math.min(
    root.y > 0 ? Math.abs(getPartingDistanceMm(root, partingXMm)) : Infinity,
    Math.abs(getHairlineDistanceMm(hairline, root)) + HAIRLINE_SETBACK_MM * (1 - root.y),
  );
  return weight * evaluateCurve(DRAPE_DENSITY_CURVE, edgeDistanceMm);
}

function varyDeviation(parent: Deviation, { variation }: ClumpLevel, random: Random): Deviation {
  return {
    length: parent.length + variation * sampleNormal(random),
    height: parent.height + variation * sampleNormal(random),
    turn: parent.turn + variation * sampleNormal(random),
  };
}

/** Adds the bends of `parent` to `points` and draws them toward it over `joinFraction` of their length. */
function followParent(
  points: Float32Array,
  parent: Guide,
  attraction: number,
  joinFraction: number,
): void {
  for (let offset = 3; offset < points.length; offset += 3) {
    const weight = attraction * smoothstep(0, joinFraction * (points.length - 3), offset);
    for (let index = offset; index < offset + 3; index++) {
      points[index] =
        parent.points[index] + (points[index] - parent.tracedPoints[index]) * (1 - weight);
    }
  }
}

/** Returns the guides of each of the section's levels. */
export function growGuides(section: Section, context: GrowthContext, seed: number): Guide[][] {
  const { shape, segmentCount } = section;
  const tracePath =
    shape.kind === "combed" ? createCombTracer(shape, context) : createDrapeTracer(shape, context);
  const valueCount = (segmentCount + 1) * 3;
  let parents: Guide[] = [];
  return section.levels.map((level, levelIndex) => {
    const random = createRandom(seed + levelIndex);
    // With a sequence of their own, curls leave the arrangement of the locks unchanged.
    const curlRandom = createRandom(-seed - levelIndex);
    const isFinestLevel = levelIndex === section.levels.length - 1;
    const rootContext = isFinestLevel ? context : { ...context, ...AVERAGE_PERSON };
    const { frizzMm, strayFrizzMm = STRAY_FRIZZ * frizzMm } = level;
    const bendGain = BEND_GAIN_PER_LEVEL ** levelIndex;
    const joinFraction = section.levels[levelIndex - 1]?.curl ? CURL_JOIN_FRACTION : 1;
    const roots = sampleRoots(
      level.guideCount,
      (root) => getRootWeight(section, rootContext, root, random),
      random,
    );
    const storage = new Float32Array(2 * roots.length * valueCount);
    const getSlot = (index: number) =>
      storage.subarray(index * valueCount, (index + 1) * valueCount);
    parents = roots.map((root, index) => {
      const parent = findNearestGuide(parents, root);
      const deviation = varyDeviation(parent?.deviation ?? NO_DEVIATION, level, random);
      const isStray = parent !== undefined && random() < STRAY_FRACTION;
      const tracedPoints = getSlot(2 * index);
      const points = getSlot(2 * index + 1);
      tracePath(tracedPoints, root, deviation);
      points.set(tracedPoints);
      const attraction = level.attraction * (isStray ? STRAY_ATTRACTION : 1);
      if (parent) followParent(points, parent, attraction, joinFraction);
      if (level.curl) applyCurl(points, level.curl, curlRandom);
      const bendCount = bendGain * evaluateCurve(BEND_COUNT_CURVE, measureLengthMm(tracedPoints));
      applyFrizz(points, isStray ? strayFrizzMm : frizzMm, bendCount, random);
      const logTone = (parent?.logTone ?? 0) + level.toneSigma * sampleNormal(random);
      return { root, deviation, tracedPoints, points, lengthMm: measureLengthMm(points), logTone };
    });
    if (isFinestLevel && shape.kind === "draped") limitOutline(parents, shape.side);
    return parents;
  });
}
