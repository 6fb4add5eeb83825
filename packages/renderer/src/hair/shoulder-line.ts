/** A straight line per shoulder, which the segmentation uses as a prior for the clothes. */
import { getPixelIndex } from "../image/plane";
import { createRange } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { projectToImage } from "../scene/head";
import type { AppearanceModels } from "./appearance-models";
import { getSideIndex, OUTLINE_Z_MM, sampleOutlinePlane, type Bust } from "./bust";

const SHOULDER_COLUMNS_MM = createRange(110, 170, 15);
const SHOULDER_ROWS_MM = createRange(-190, -30, 4);
const SHOULDER_PROBE_DEPTHS_MM = createRange(8, 28, 5);
/** Drop of an average shoulder per millimetre away from the neck. */
export const SHOULDER_SLOPE = 0.38;
const AVERAGE_SHOULDER_Y_MM = -136;

/** Returns the height of the silhouette's shoulder, or the average if hair hides it altogether. */
export function measureShoulderY(
  bust: Bust,
  { bins, hair, clothing }: AppearanceModels,
  side: number,
): number {
  const heights = SHOULDER_COLUMNS_MM.flatMap((x) => {
    const y = SHOULDER_ROWS_MM.find(
      (rowY) => sampleOutlinePlane(bust, bust.personMask, side * x, rowY) < 0.5,
    );
    if (y === undefined || y === SHOULDER_ROWS_MM[0]) return [];
    const hairProbes = SHOULDER_PROBE_DEPTHS_MM.filter((depthMm) => {
      const probe = projectToImage(bust.head, side * x, y - depthMm, OUTLINE_Z_MM);
      const bin = bins[getPixelIndex(bust, probe.x, probe.y)];
      return hair[bin] > clothing[bin];
    });
    return hairProbes.length > 1 ? [] : [y + SHOULDER_SLOPE * (x - SHOULDER_COLUMNS_MM[0])];
  });
  return computeQuantile(heights, 0.5, AVERAGE_SHOULDER_Y_MM);
}

export function getHeightAboveShoulder(
  bust: Bust,
  shoulderYs: readonly number[],
  index: number,
): number {
  const rise = SHOULDER_SLOPE * (SHOULDER_COLUMNS_MM[0] - Math.abs(bust.x[index]));
  return bust.y[index] - shoulderYs[getSideIndex(bust, index)] - rise;
}
