/** The contrast between neighbouring strands, which depends on the light and on the camera's sharpening. */
import type { Point } from "../../image/plane";
import { computeQuantile } from "../../math/statistics";

const LAG_MM = 1.3;
const CONTRAST_QUANTILE = 0.6;
/** Keeps the noise in black hair from counting as contrast. */
const BLACK_OFFSET = 0.08;

/** Returns the typical gradient of `readValue` at `points`, relative to the value itself. */
export function measureStrandContrast(
  readValue: (x: number, y: number) => number,
  points: readonly Point[],
  pixelsPerMm: number,
): number {
  const lagPx = Math.max(1, Math.round(LAG_MM * pixelsPerMm));
  const contrasts = points.map(({ x, y }) => {
    const value = readValue(x, y);
    const gradient = Math.hypot(readValue(x + lagPx, y) - value, readValue(x, y + lagPx) - value);
    return gradient / (value + BLACK_OFFSET);
  });
  return computeQuantile(contrasts, CONTRAST_QUANTILE);
}
