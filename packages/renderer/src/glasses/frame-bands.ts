/** Follows the rims, bars and temples of a person's glasses as bands of varying width. */
import { Vector2 } from "three";
import { generatePlane, type Plane, type Point } from "../image/plane";
import { createRange, lerp } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { TEMPLE_INDICES } from "../scene/face-mesh";
import { computeBandEvidence } from "./band-evidence";
import { measureExtents } from "./band-extent";
import type { Bar } from "./bridge";
import type { Glasses } from "./detect-glasses";
import {
  createVerticalRays,
  getRayPoint,
  locateLandmark,
  sampleStrip,
  STEP_MM,
  type Ray,
  type Strip,
} from "./front-view";
import { selectLowerArc, type LensOutline } from "./lens-outlines";
import { findSmoothPath, readPathValues, type PathConstraints } from "./smooth-path";

/** The two borders of a band in frame space, point for point. */
export type Band = readonly [near: readonly Point[], far: readonly Point[]];

const MAX_EXTENT_MM = 9;
const MAX_INWARD_EXTENT_MM = 3;
const LOWER_RIM_Y_MM = -12;
const LOWER_RIM_TOLERANCE_MM = 1.5;
const MAX_BROW_PER_CHEEK_EXTENT = 1.5;
const MIN_BAR_EXTENT_MM = 2;
const MIN_TEMPLE_EXTENT_MM = 1.5;

const RAY_SPACING_MM = 2;
const BAR_PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 2,
  slopeCost: 0.004,
  bendCost: 0.03,
  isClosed: false,
};
const BAR_SEARCH_MM = 7;

const TEMPLE_PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 2,
  slopeCost: 0.004,
  bendCost: 0.06,
  isClosed: false,
};
const TEMPLE_Y_MM = { minOffsetMm: -6, maxOffsetMm: 28 };
const MIN_TEMPLE_LENGTH_MM = 6;
const TEMPLE_TAIL_MM = 6;
/** A temple stays visible beyond the face mesh, up to the ear. */
const TEMPLE_OVERHANG_MM = 16;
const MIN_TEMPLE_EVIDENCE = 0.2;
const CLUTTER_QUANTILE = 0.7;
const HINGE_ABOVE_BRIDGE_MM = 3;
const HINGE_TOLERANCE_MM = 8;
const MAX_TEMPLE_SLOPE = 0.5;

function reverseRays(rays: readonly Ray[]): Ray[] {
  return rays.map(({ origin, direction }) => ({
    origin,
    direction: { x: -direction.x, y: -direction.y },
  }));
}

function getBorder(rays: readonly Ray[], extentsMm: readonly number[]): Point[] {
  return rays.map((ray, index) => getRayPoint(ray, extentsMm[index]));
}

function createOpenBand(glasses: Glasses, rays: readonly Ray[], minExtentMm: number): Band {
  const [near, far] = [reverseRays(rays), rays].map((borderRays) => {
    const extentsMm = measureExtents(glasses, borderRays, MAX_EXTENT_MM);
    return getBorder(
      borderRays,
      extentsMm.map((extentMm) => Math.max(extentMm, minExtentMm)),
    );
  });
  return [near, far];
}

function createOutwardRays({ points }: LensOutline, side: number): Ray[] {
  const getPoint = (index: number): Point => points[(index + points.length) % points.length];
  return points.map((origin, index) => {
    const tangent = new Vector2().subVectors(getPoint(index + 1), getPoint(index - 1));
    tangent.setLength(side === 0 ? -1 : 1);
    return { origin, direction: { x: tangent.y, y: -tangent.x } };
  });
}

function traceRims(glasses: Glasses): Band[] {
  const raysBySide = glasses.lenses.map(createOutwardRays);
  const extentsBySide = raysBySide.map((rays) =>
    measureExtents(glasses, rays, MAX_EXTENT_MM, true),
  );
  const cheekExtentMm = computeQuantile(extentsBySide.flatMap(selectLowerArc), 0.5);
  return raysBySide.map((rays, side) => {
    const extentsMm = extentsBySide[side].map((extentMm, index) => {
      // A rim has an even width below the eyes. Above, an eyebrow or hair can hide its edge.
      if (rays[index].origin.y < LOWER_RIM_Y_MM)
        return Math.min(extentMm, cheekExtentMm + LOWER_RIM_TOLERANCE_MM);
      const mirroredExtentMm = Math.min(
        extentsBySide[1 - side][index],
        MAX_BROW_PER_CHEEK_EXTENT * cheekExtentMm,
      );
      return Math.max(extentMm, mirroredExtentMm);
    });
    const inwardRays = reverseRays(rays);
    const inner = getBorder(
      inwardRays,
      measureExtents(glasses, inwardRays, MAX_INWARD_EXTENT_MM, true),
    );
    const outer = getBorder(rays, extentsMm);
    return [
      [...inner, inner[0]],
      [...outer, outer[0]],
    ];
  });
}

/** Returns the rays of `strip`, each restarted at its column of a path. */
function moveRaysToPath({ rays, minOffsetMm }: Strip, columns: readonly number[]): Ray[] {
  return rays.map((ray, row) => ({
    origin: getRayPoint(ray, minOffsetMm + columns[row] * STEP_MM),
    direction: ray.direction,
  }));
}

function traceBar(glasses: Glasses, { yMm }: Bar): Band {
  const { view, lenses } = glasses;
  const [leftX, rightX] = lenses.map(({ points }) => {
    const level = Math.min(yMm, Math.max(...points.map((point) => point.y)));
    return Math.min(
      ...points.filter((point) => point.y >= level).map((point) => Math.abs(point.x)),
    );
  });
  const strip = {
    rays: createVerticalRays(createRange(-leftX, rightX, RAY_SPACING_MM)),
    minOffsetMm: yMm - BAR_SEARCH_MM,
    maxOffsetMm: yMm + BAR_SEARCH_MM,
  };
  const evidence = computeBandEvidence(sampleStrip(view, view.fineLuminance, strip));
  return createOpenBand(
    glasses,
    moveRaysToPath(strip, findSmoothPath(evidence, BAR_PATH)),
    MIN_BAR_EXTENT_MM,
  );
}

/** Hair gives evidence all along a ray; only what stands out from it remains positive. */
function subtractClutter(evidence: Plane): Plane {
  const { width, height, data } = evidence;
  const thresholds = Array.from({ length: height }, (_, row) => {
    const clutter = computeQuantile(
      data.subarray(row * width, (row + 1) * width),
      CLUTTER_QUANTILE,
    );
    return lerp(clutter, 1, MIN_TEMPLE_EVIDENCE);
  });
  return generatePlane(evidence, (index, _, row) => data[index] - thresholds[row]);
}

/** Returns the length of the prefix of `evidence` that has the largest sum. */
function findSupportedLength(evidence: readonly number[]): number {
  const sums = [0];
  for (const value of evidence) sums.push(sums[sums.length - 1] + value);
  return sums.indexOf(Math.max(...sums));
}

function traceTemple(glasses: Glasses, { points }: LensOutline, side: number): Band {
  const { view } = glasses;
  const startX = Math.max(...points.map((point) => Math.abs(point.x)));
  const faceX = Math.abs(locateLandmark(view, TEMPLE_INDICES[side]).x);
  const distances = createRange(
    startX,
    Math.max(startX, faceX) + TEMPLE_OVERHANG_MM,
    RAY_SPACING_MM,
  );
  const strip = {
    rays: createVerticalRays(distances.map((x) => (side === 0 ? -x : x))),
    ...TEMPLE_Y_MM,
  };
  const evidence = subtractClutter(
    computeBandEvidence(sampleStrip(view, view.fineLuminance, strip)),
  );
  const hingeY = Math.min(...glasses.bars.map((bar) => bar.yMm)) + HINGE_ABOVE_BRIDGE_MM;
  const scores = generatePlane(evidence, (index, column, row) => {
    const deviationMm = Math.abs(strip.minOffsetMm + column * STEP_MM - hingeY);
    if (deviationMm > HINGE_TOLERANCE_MM + MAX_TEMPLE_SLOPE * row * RAY_SPACING_MM) return -1;
    // Weak evidence scores nothing, so hair beyond the end of the temple does not steer the path.
    return Math.max(0, evidence.data[index]);
  });
  const columns = findSmoothPath(scores, TEMPLE_PATH);
  const supportedCount = findSupportedLength(readPathValues(evidence, columns));
  const rayCount =
    Math.max(MIN_TEMPLE_LENGTH_MM / RAY_SPACING_MM, supportedCount) +
    TEMPLE_TAIL_MM / RAY_SPACING_MM;
  return createOpenBand(
    glasses,
    moveRaysToPath(strip, columns).slice(0, rayCount),
    MIN_TEMPLE_EXTENT_MM,
  );
}

export function traceFrameBands(glasses: Glasses): Record<"rims" | "bars" | "temples", Band[]> {
  return {
    rims: traceRims(glasses),
    bars: glasses.bars.map((bar) => traceBar(glasses, bar)),
    temples: glasses.lenses.map((lens, side) => traceTemple(glasses, lens, side)),
  };
}
