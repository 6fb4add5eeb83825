/**
 * Signal-to-clutter ratio of the lines of a frame. A faint lens edge stands out from smooth skin,
 * whereas a crease or a hair of the same contrast lies among others.
 */
import { computeQuantile } from "../math/statistics";
import type { Bar } from "./bridge";
import type { TracingView } from "./front-view";
import { createOutwardRays, selectLowerArc, type LensOutline } from "./lens-outline";
import { sampleProfiles, toColumnCount, type Ray } from "./strips";

/** Distances from the origin of a ray within which the line and the clutter are measured. */
interface LineSearch {
  readonly lineRadiusMm: number;
  readonly clutterRadiusMm: number;
  /** Added to the clutter, in log luminance. */
  readonly noiseFloor: number;
}

const BRIDGE_SEARCH: LineSearch = { lineRadiusMm: 2, clutterRadiusMm: 14, noiseFloor: 0.01 };
const RIM_SEARCH: LineSearch = { lineRadiusMm: 1.5, clutterRadiusMm: 8.5, noiseFloor: 0.015 };
const HINGE_SEARCH: LineSearch = { lineRadiusMm: 8, clutterRadiusMm: 16, noiseFloor: 0.012 };
/** x is in frame space, and y is relative to the bridge. */
const HINGE_MM = { x: 60, y: 2 };
const RIDGE_RADIUS_MM = 1.5;
const CLUTTER_QUANTILE = 0.4;
/** A rim is continuous, so it is as prominent as its weaker parts. */
const RIM_QUANTILE = 0.3;
const RIM_EXPONENT = 1.5;
const UP = { x: 0, y: 1 };

/** Returns the absolute second difference of `profile`, which peaks on a dark or bright line. */
function computeRidgeResponses(profile: Float32Array): Float32Array {
  const radius = toColumnCount(RIDGE_RADIUS_MM);
  return profile
    .subarray(radius, -radius)
    .map((center, index) => Math.abs(center - (profile[index] + profile[index + 2 * radius]) / 2));
}

function measureProminences(view: TracingView, rays: readonly Ray[], search: LineSearch): number[] {
  const { lineRadiusMm, clutterRadiusMm, noiseFloor } = search;
  const strip = { rays, minOffsetMm: -clutterRadiusMm, maxOffsetMm: clutterRadiusMm };
  const { width, data } = sampleProfiles(view, strip);
  const margin = toColumnCount(clutterRadiusMm - RIDGE_RADIUS_MM - lineRadiusMm);
  return rays.map((_, row) => {
    const responses = computeRidgeResponses(data.subarray(row * width, (row + 1) * width));
    const peak = Math.max(...responses.subarray(margin, -margin));
    return peak / (computeQuantile(responses, CLUTTER_QUANTILE) + noiseFloor);
  });
}

/** Returns the product over bridge, rims and hinges: a bare face rarely imitates all three. */
export function measureFrameProminence(
  view: TracingView,
  { yMm }: Bar,
  lenses: readonly LensOutline[],
): number {
  const bridgeRay = { origin: { x: 0, y: yMm }, direction: UP };
  const rimRays = lenses.map(createOutwardRays).flatMap(selectLowerArc);
  const hingeRays = [-HINGE_MM.x, HINGE_MM.x].map((x) => ({
    origin: { x, y: yMm + HINGE_MM.y },
    direction: UP,
  }));
  const [bridge] = measureProminences(view, [bridgeRay], BRIDGE_SEARCH);
  const rim = computeQuantile(measureProminences(view, rimRays, RIM_SEARCH), RIM_QUANTILE);
  const [leftHinge, rightHinge] = measureProminences(view, hingeRays, HINGE_SEARCH);
  return bridge * rim ** RIM_EXPONENT * Math.sqrt(leftHinge * rightHinge);
}
