/** Follows the rims, bars and temples of a person's glasses as bands of varying width. */
import { generatePlane, type Plane, type Point } from "../image/plane";
import { clamp, createRange, lerp } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { TEMPLE_INDICES } from "../scene/face-mesh";
import { computeBandEvidence } from "./band-evidence";
import { scoreBorders, traceBorder, traceMirroredBorders } from "./band-extent";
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
import { createOutwardRays, type LensOutline } from "./lens-outlines";
import { findSmoothPath, readPathValues, type PathConstraints } from "./smooth-path";

/** The two borders of a band in frame space, point for point. */
export type Band = readonly [near: readonly Point[], far: readonly Point[]];

const MAX_EXTENT_MM = 10;
const MAX_INWARD_EXTENT_MM = 4;
const MAX_CLEAR_EXTENT_MM = 2;
const UPPER_PER_LOWER_EXTENT = 1.25;
/** Bars and temples are traced along their lower edge. */
const MAX_OPEN_EXTENTS_MM = [5, 10];
const MIN_BAR_EXTENT_MM = 3.5;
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
const BAR_TOLERANCE_MM = 1.5;
const MAX_BAR_SLOPE = 0.6;
/** The bridge and the temples of rimless glasses reach this far into the lenses. */
const DRILL_MOUNT_LENGTH_MM = 6;

const TEMPLE_PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 2,
  slopeCost: 0.004,
  bendCost: 0.06,
  isClosed: false,
};
const TEMPLE_Y_MM = { minOffsetMm: -6, maxOffsetMm: 34 };
const MIN_TEMPLE_LENGTH_MM = 6;
const TEMPLE_TAIL_MM = 6;
/** A temple stays visible beyond the face mesh, up to the ear. */
const TEMPLE_OVERHANG_MM = 16;
const MIN_TEMPLE_EVIDENCE = 0.2;
const CLUTTER_QUANTILE = 0.7;
const HINGE_ABOVE_BRIDGE_MM = 3;
const HINGE_TOLERANCE_MM = 8;
const MAX_TEMPLE_SLOPE = 0.8;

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
  const [near, far] = [reverseRays(rays), rays].map((borderRays, index) => {
    const extentsMm = traceBorder(scoreBorders(glasses, borderRays, MAX_OPEN_EXTENTS_MM[index]));
    return getBorder(
      borderRays,
      extentsMm.map((extentMm) => Math.max(extentMm, minExtentMm)),
    );
  });
  return [near, far];
}

function traceRimExtents(
  glasses: Glasses,
  raysBySide: readonly Ray[][],
  maxExtentMm: number,
): number[][] {
  // What shows through a clear rim has stronger edges than the rim.
  const reachMm = glasses.hasClearRims ? MAX_CLEAR_EXTENT_MM : maxExtentMm;
  return traceMirroredBorders(raysBySide.map((rays) => scoreBorders(glasses, rays, reachMm)));
}

function traceRims(glasses: Glasses): Band[] {
  const outwardRays = glasses.lenses.map(createOutwardRays);
  const inwardRays = outwardRays.map(reverseRays);
  const outwardMm = traceRimExtents(glasses, outwardRays, MAX_EXTENT_MM);
  const inwardMm = traceRimExtents(glasses, inwardRays, MAX_INWARD_EXTENT_MM);
  // A rim is narrowest on the cheek, which is also where its border is clearest.
  const { rimProfile } = glasses;
  return outwardRays.map((rays, side) => {
    const extentsMm = outwardMm[side].map((extentMm, index) =>
      Math.max(
        extentMm,
        rimProfile.outwardMm * lerp(1, UPPER_PER_LOWER_EXTENT, clamp(rays[index].direction.y)),
      ),
    );
    const inner = getBorder(
      inwardRays[side],
      inwardMm[side].map((extentMm) => Math.max(extentMm, rimProfile.inwardMm)),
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

function getMountLengthMm({ hasClearRims }: Glasses): number {
  return hasClearRims ? DRILL_MOUNT_LENGTH_MM : 0;
}

function traceBar(glasses: Glasses, { yMm }: Bar): Band {
  const { view, lenses } = glasses;
  const mountMm = getMountLengthMm(glasses);
  const [leftX, rightX] = lenses.map(({ points }) => {
    const level = Math.min(yMm, Math.max(...points.map((point) => point.y)));
    return Math.min(
      ...points.filter((point) => point.y >= level).map((point) => Math.abs(point.x)),
    );
  });
  const strip = {
    rays: createVerticalRays(createRange(-leftX - mountMm, rightX + mountMm, RAY_SPACING_MM)),
    minOffsetMm: yMm - BAR_SEARCH_MM,
    maxOffsetMm: yMm + BAR_SEARCH_MM,
  };
  const evidence = computeBandEvidence(sampleStrip(view, view.fineLuminance, strip));
  // Pinning the path on the midline keeps it off the other bar of a double bridge.
  const scores = generatePlane(evidence, (index, column, row) => {
    const deviationMm = Math.abs(column * STEP_MM - BAR_SEARCH_MM);
    const isReachable =
      deviationMm <= BAR_TOLERANCE_MM + MAX_BAR_SLOPE * Math.abs(strip.rays[row].origin.x);
    return isReachable ? evidence.data[index] : -Infinity;
  });
  return createOpenBand(
    glasses,
    moveRaysToPath(strip, findSmoothPath(scores, BAR_PATH)),
    Math.max(MIN_BAR_EXTENT_MM, glasses.rimProfile.outwardMm),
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
    startX - getMountLengthMm(glasses),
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
