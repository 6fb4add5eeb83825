/** Follows the rims, bars and temples of a person's glasses as bands of varying width. */
import { Vector2 } from "three";
import { generatePlane, type Point } from "../image/plane";
import { createRange } from "../math/scalar";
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

export interface FrameBands {
  /** Closed: the last points repeat the first. */
  readonly rims: readonly Band[];
  readonly bars: readonly Band[];
  readonly temples: readonly Band[];
  /** The width of the rims on the cheeks. */
  readonly rimWidthMm: number;
}

/** Limits of a band's extent against its rays and along them. */
interface Reach {
  readonly nearMm: number;
  readonly farMm: number;
}

const RIM_REACH: Reach = { nearMm: 3, farMm: 10 };
const BAR_REACH: Reach = { nearMm: 7, farMm: 10 };
const TEMPLE_REACH: Reach = { nearMm: 7, farMm: 10 };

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
  bendCost: 0.03,
  isClosed: false,
};
const TEMPLE_Y_MM = { minOffsetMm: -6, maxOffsetMm: 28 };
const MIN_TEMPLE_LENGTH_MM = 8;
/** A temple stays visible beyond the face mesh, up to the ear. */
const TEMPLE_OVERHANG_MM = 12;
const MIN_TEMPLE_EVIDENCE = 0.4;

function createBand(glasses: Glasses, rays: readonly Ray[], reach: Reach, isClosed = false): Band {
  const reversedRays = rays.map(({ origin, direction }) => ({
    origin,
    direction: { x: -direction.x, y: -direction.y },
  }));
  function traceBorder(borderRays: readonly Ray[], maxExtentMm: number): Point[] {
    const extents = measureExtents(glasses, borderRays, maxExtentMm, isClosed);
    const points = borderRays.map((ray, index) => getRayPoint(ray, extents[index]));
    return isClosed ? [...points, points[0]] : points;
  }
  return [traceBorder(reversedRays, reach.nearMm), traceBorder(rays, reach.farMm)];
}

function traceRim(glasses: Glasses, { points }: LensOutline, side: number): Band {
  const getPoint = (index: number): Point => points[(index + points.length) % points.length];
  const outwardRays = points.map((origin, index) => {
    const tangent = new Vector2().subVectors(getPoint(index + 1), getPoint(index - 1));
    tangent.setLength(side === 0 ? -1 : 1);
    return { origin, direction: { x: tangent.y, y: -tangent.x } };
  });
  return createBand(glasses, outwardRays, RIM_REACH, true);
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
  const evidence = computeBandEvidence(sampleStrip(view, view.luminance, strip));
  return createBand(glasses, moveRaysToPath(strip, findSmoothPath(evidence, BAR_PATH)), BAR_REACH);
}

/** Returns the length of the prefix of `evidence` whose sum exceeds the minimum by the most. */
function findSupportedLength(evidence: readonly number[]): number {
  const sums = [0];
  for (const value of evidence) sums.push(sums[sums.length - 1] + value - MIN_TEMPLE_EVIDENCE);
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
  const evidence = computeBandEvidence(sampleStrip(view, view.luminance, strip));
  // Weak evidence scores nothing, so hair beyond the end of the temple does not steer the path.
  const scores = generatePlane(evidence, (index) =>
    Math.max(0, evidence.data[index] - MIN_TEMPLE_EVIDENCE),
  );
  const columns = findSmoothPath(scores, TEMPLE_PATH);
  const supportedCount = findSupportedLength(readPathValues(evidence, columns));
  const rayCount = Math.max(MIN_TEMPLE_LENGTH_MM / RAY_SPACING_MM, supportedCount) + 1;
  return createBand(glasses, moveRaysToPath(strip, columns).slice(0, rayCount), TEMPLE_REACH);
}

function measureWidths([near, far]: Band): number[] {
  return near.map(({ x, y }, index) => Math.hypot(far[index].x - x, far[index].y - y));
}

export function traceFrameBands(glasses: Glasses): FrameBands {
  const rims = glasses.lenses.map((lens, side) => traceRim(glasses, lens, side));
  return {
    rims,
    bars: glasses.bars.map((bar) => traceBar(glasses, bar)),
    temples: glasses.lenses.map((lens, side) => traceTemple(glasses, lens, side)),
    rimWidthMm: computeQuantile(
      rims.flatMap((rim) => selectLowerArc(measureWidths(rim))),
      0.5,
    ),
  };
}
