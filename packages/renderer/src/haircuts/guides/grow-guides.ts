/** Hierarchical clumping: each level's guides inherit from, and converge on, those of the coarser one. */
import { Vector3 } from "three";
import { createRandom, sampleNormal, type Random } from "../../math/random";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { applyFrizz } from "./frizz";
import { findNearestGuide, type Deviation, type GrowthContext, type Guide } from "./guide";
import type { ClumpLevel, Section } from "../haircut-style";
import { AVERAGE_HAIRLINE } from "../scalp/hairline";
import { getFollicleDensity, isWithinBounds, sampleRoots } from "../scalp/roots";
import { createCombTracer } from "./trace-combed";
import { createDrapeTracer } from "./trace-draped";

/** Share of the guides that hardly follow their lock, and their multipliers. */
const STRAY_FRACTION = 0.1;
const STRAY_ATTRACTION = 0.25;
const STRAY_FRIZZ = 2.5;
/** On the first level; each finer level bends more often. */
const SEGMENTS_PER_BEND = 13;
/** Cosines to the camera between which combed hair disappears behind the head. */
const HIDDEN_COSINE = -0.55;
const VISIBLE_COSINE = -0.15;
/** Draped hair from the back of the head shows only beside the neck, so it can be sparser. */
const HIDDEN_DRAPE_DENSITY = 0.25;
/** By the root's |x|: draped hair from the top covers that from the sides, which can be sparser. */
const DRAPE_DENSITY_CURVE: Curve = [
  [0.3, 1],
  [0.7, 0.5],
];

type RootContext = Pick<GrowthContext, "hairline" | "cameraDirection">;

/** Coarse levels take their roots from this, so that every person gets the same locks. */
const AVERAGE_PERSON: RootContext = {
  hairline: AVERAGE_HAIRLINE,
  cameraDirection: new Vector3(0, 0, 1),
};
const NO_DEVIATION: Deviation = { length: 0, height: 0, turn: 0 };

function getRootWeight(
  section: Section,
  context: RootContext,
  root: Vector3,
  random: Random,
): number {
  const visibility = lerp(
    section.shape.kind === "draped" ? HIDDEN_DRAPE_DENSITY : 0,
    1,
    smoothstep(HIDDEN_COSINE, VISIBLE_COSINE, root.dot(context.cameraDirection)),
  );
  if (visibility === 0 || !isWithinBounds(section.bounds, root, random)) return 0;
  const coveredWeight =
    section.shape.kind === "draped" ? evaluateCurve(DRAPE_DENSITY_CURVE, Math.abs(root.x)) : 1;
  return visibility * coveredWeight * getFollicleDensity(context.hairline, root) ** 2;
}

function varyDeviation(parent: Deviation, { variation }: ClumpLevel, random: Random): Deviation {
  return {
    length: parent.length + variation * sampleNormal(random),
    height: parent.height + variation * sampleNormal(random),
    turn: parent.turn + variation * sampleNormal(random),
  };
}

/** Adds the bends of `parent` to `points` and draws their tip toward it. */
function followParent(points: Float32Array, parent: Guide, attraction: number): void {
  for (let offset = 3; offset < points.length; offset += 3) {
    const weight = attraction * smoothstep(0, points.length - 3, offset);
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
    const isFinestLevel = levelIndex === section.levels.length - 1;
    const rootContext = isFinestLevel ? context : AVERAGE_PERSON;
    const bendCount = ((levelIndex + 1) * segmentCount) / SEGMENTS_PER_BEND;
    const roots = sampleRoots(
      level.guideCount,
      isFinestLevel ? "even" : "random",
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
      if (parent) followParent(points, parent, level.attraction * (isStray ? STRAY_ATTRACTION : 1));
      applyFrizz(points, level.frizzMm * (isStray ? STRAY_FRIZZ : 1), bendCount, random);
      const logTone = (parent?.logTone ?? 0) + level.toneSigma * sampleNormal(random);
      return { root, deviation, tracedPoints, points, logTone };
    });
    return parents;
  });
}
