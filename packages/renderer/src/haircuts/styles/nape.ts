/** Wide strands that close the shaded space behind the neck of a draped haircut at little cost. */
import type { Section } from "../haircut-style";
import { mirrorBounds } from "./parting";

export const RIGHT_NAPE: Omit<Section, "shape"> = {
  bounds: [
    { normal: [1, 0, 0], offsetMm: 0 },
    { normal: [0, 0, -1], offsetMm: 36 },
    { normal: [0, -1, 0], offsetMm: -45 },
  ],
  segmentCount: 14,
  vellusLengthMm: 0,
  isFiller: true,
  levels: [
    { guideCount: 20, attraction: 0, variation: 0.5, frizzMm: 3, toneSigma: 0.2 },
    { guideCount: 60, attraction: 0.1, variation: 0.5, frizzMm: 1.5, toneSigma: 0.2 },
  ],
  card: { widthMm: 12, hairCount: 24, opacity: 0.6, rootSpreadMm: 4, thinning: 0.2, driftMm: 1 },
  tone: [
    [0, 0.7],
    [200, 1.1],
  ],
};

export const LEFT_NAPE: Omit<Section, "shape"> = {
  ...RIGHT_NAPE,
  bounds: mirrorBounds(RIGHT_NAPE.bounds),
};
