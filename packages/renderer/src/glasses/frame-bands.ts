/** Follows the rims, bars and temples of a person's glasses as bands of varying width. */
import { generatePlane, type Point } from "../image/plane";
import { findSmoothPath, type PathConstraints } from "../image/smooth-path";
import { clamp, createRange, lerp } from "../math/scalar";
import { computeBandEvidence } from "./band-evidence";
import { scoreBorders, traceBorder, traceMirroredBorders } from "./band-extent";
import type { Bar } from "./bridge";
import type { Glasses } from "./detect-glasses";
import { createOutwardRays } from "./lens-outline";
import {
  createVerticalRays,
  getRayPoint,
  moveRaysToPath,
  sampleStrip,
  STEP_MM,
  type Ray,
} from "./strips";
import { traceTempleLines } from "./temple-lines";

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
  const { rimProfile, hasClearRims } = glasses;
  // Either edge of a clear rim may have been traced.
  const lowerExtentMm = Math.max(rimProfile.outwardMm, hasClearRims ? rimProfile.inwardMm : 0);
  const upperExtentMm = UPPER_PER_LOWER_EXTENT * lowerExtentMm;
  return outwardRays.map((rays, side) => {
    const extentsMm = outwardMm[side].map((extentMm, index) =>
      Math.max(extentMm, lerp(rimProfile.outwardMm, upperExtentMm, clamp(rays[index].direction.y))),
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

export function traceFrameBands(glasses: Glasses): Record<"rims" | "bars" | "temples", Band[]> {
  const templeLines = [0, 1].flatMap((side) =>
    traceTempleLines(glasses, side, getMountLengthMm(glasses)),
  );
  return {
    rims: traceRims(glasses),
    bars: glasses.bars.map((bar) => traceBar(glasses, bar)),
    temples: templeLines.map((rays) => createOpenBand(glasses, rays, MIN_TEMPLE_EXTENT_MM)),
  };
}
