/** Finds horizontal bars across the nose, where a bare face has almost no edges. */
import { resizePlane } from "../image/resample";
import { findSmoothPath, readPathValues, type PathConstraints } from "../image/smooth-path";
import { createRange } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { BoundsMm } from "../scene/viewport";
import { computeBandEvidence } from "./band-evidence";
import { createTracingView } from "./front-view";
import { createVerticalRays, sampleStrip, STEP_MM, toColumnCount } from "./strips";

export interface Bar {
  /** Frame-space y of the lower edge on the midline. */
  readonly yMm: number;
  readonly evidence: number;
}

const BOUNDS_MM: BoundsMm = { x: [-16, 16], y: [2, 62], z: [45, 75] };
const STRIP = {
  rays: createVerticalRays(createRange(-7, 7, 1)),
  minOffsetMm: -18,
  maxOffsetMm: 24,
};
/** Averaging adjacent rays into this many groups suppresses pores and noise. */
const RAY_GROUP_COUNT = 5;
const PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 3,
  slopeCost: 0.005,
  bendCost: 0.01,
  isClosed: false,
};
/** A bar crosses every group, so its evidence is that of the weaker ones. */
const EVIDENCE_QUANTILE = 0.25;
const MIN_BAR_SEPARATION_MM = 3;
const MIN_BRIDGE_EVIDENCE = 0.14;
const MIN_SECOND_BAR_EVIDENCE = 0.28;
/** A translucent bridge shows as two faint bars, one along each of its edges. */
const MAX_BRIDGE_HEIGHT_MM = 9;

/** Returns the bars that may belong to a single or double bridge, the strongest first. */
export function findBars(scene: Scene): Bar[] {
  const view = createTracingView(scene, BOUNDS_MM);
  const luminance = sampleStrip(view, view.fineLuminance, STRIP);
  const { width } = luminance;
  const evidence = computeBandEvidence(resizePlane(luminance, { width, height: RAY_GROUP_COUNT }));

  function extractBar(): Bar {
    const columns = findSmoothPath(evidence, PATH);
    const values = readPathValues(evidence, columns);
    const radius = toColumnCount(MIN_BAR_SEPARATION_MM);
    columns.forEach((column, row) => {
      evidence.data
        .subarray(row * width, (row + 1) * width)
        .fill(0, Math.max(0, column - radius), column + radius);
    });
    return {
      yMm: STRIP.minOffsetMm + computeQuantile(columns, 0.5) * STEP_MM,
      evidence: computeQuantile(values, EVIDENCE_QUANTILE),
    };
  }

  const bridge = extractBar();
  if (bridge.evidence < MIN_BRIDGE_EVIDENCE) return [];
  const otherBars = [extractBar(), extractBar()].filter(({ yMm, evidence }) => {
    const isFarEdge = Math.abs(yMm - bridge.yMm) < MAX_BRIDGE_HEIGHT_MM;
    return evidence >= (isFarEdge ? MIN_BRIDGE_EVIDENCE : MIN_SECOND_BAR_EVIDENCE);
  });
  return [bridge, ...otherBars];
}
