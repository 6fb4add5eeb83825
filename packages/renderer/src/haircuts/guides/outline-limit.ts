/** Draws hanging locks that stand far outside the rest back toward a quantile of the outline. */
import { samplePlane } from "../../image/plane";
import { clamp } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import { SKULL_CENTER_MM } from "../../scene/skull";
import type { Guide } from "./guide";

const BAND_HEIGHT_MM = 25;
const BAND_COUNT = 14;
/** Above this, hair follows the skull. */
const TOP_Y_MM = SKULL_CENTER_MM.y + BAND_HEIGHT_MM;
const OUTLINE_QUANTILE = 0.88;
const MARGIN_MM = 7;
/** Share of its distance beyond the margin that a point keeps. */
const COMPRESSION = 0.35;

function getBandPosition(yMm: number): number {
  return (TOP_Y_MM - yMm) / BAND_HEIGHT_MM;
}

/** Edits the points of `guides` in place. `side` is -1 for hair on the image's left. */
export function limitOutline(guides: readonly Guide[], side: -1 | 1): void {
  const bands = Array.from({ length: BAND_COUNT }, (): number[] => []);
  for (const { points } of guides) {
    for (let offset = 0; offset < points.length; offset += 3) {
      const position = getBandPosition(points[offset + 1]);
      if (position >= 0) bands[clamp(position, 0, BAND_COUNT - 1) | 0].push(side * points[offset]);
    }
  }
  const data = new Float32Array(BAND_COUNT);
  bands.forEach((distancesMm, index) => {
    data[index] = computeQuantile(distancesMm, OUTLINE_QUANTILE, data[index - 1]);
  });
  const outline = { width: BAND_COUNT, height: 1, data };
  for (const { points } of guides) {
    for (let offset = 3; offset < points.length; offset += 3) {
      const limitMm = samplePlane(outline, getBandPosition(points[offset + 1]), 0) + MARGIN_MM;
      points[offset] -= side * (1 - COMPRESSION) * Math.max(0, side * points[offset] - limitMm);
    }
  }
}
