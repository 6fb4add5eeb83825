/** Glasses are present if a bar crosses the nose and lines run where rims and hinges would. */
import { computeQuantile } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { BoundsMm } from "../scene/viewport";
import { findBars, type Bar } from "./bridge";
import { createBrowMask, createFeatureMasks, type FeatureMasks } from "./feature-masks";
import { createFrontView, createTracingView, type FrontView } from "./front-view";
import { selectLowerArc, type LensOutline } from "./lens-outline";
import { measureFrameProminence } from "./line-prominence";
import { CLEAR_RIM, OPAQUE_RIM } from "./rim-evidence";
import { measureRimProfile, type RimProfile } from "./rim-profile";
import { traceLensOutlines, traceLowerArcs } from "./trace-lenses";

export interface Glasses {
  readonly view: FrontView;
  readonly features: FeatureMasks;
  readonly bars: readonly Bar[];
  /** Left, then right. */
  readonly lenses: readonly LensOutline[];
  readonly rimProfile: RimProfile;
  readonly hasClearRims: boolean;
}

/** Deep creases and fringes reach 15; rimless glasses on a small, noisy face start near 20. */
const MIN_FRAME_PROMINENCE = 19;
const MIN_OPAQUE_RIM_EVIDENCE = 0.27;
const RIM_EVIDENCE_QUANTILE = 0.3;

const FRAME_BOUNDS_MM: BoundsMm = { x: [-104, 104], y: [-24, 74], z: [-30, 60] };
const CHEEK_BOUNDS_MM: BoundsMm = { x: [-80, 80], y: [-24, 28], z: [45, 60] };

function measureRimEvidence(lenses: readonly LensOutline[]): number {
  return computeQuantile(
    lenses.flatMap((lens) => selectLowerArc(lens.evidence)),
    RIM_EVIDENCE_QUANTILE,
  );
}

/** Returns the evidence for rims on the cheeks in the current pixels of `scene`. */
export function measureRemainingRims(scene: Scene): number {
  const evidence = traceLowerArcs(createTracingView(scene, CHEEK_BOUNDS_MM));
  return computeQuantile(evidence, 0.5);
}

export function detectGlasses(scene: Scene): Glasses | undefined {
  const bars = findBars(scene);
  if (bars.length === 0) return undefined;

  const tracingView = createTracingView(scene, FRAME_BOUNDS_MM);
  const brows = createBrowMask(tracingView.viewport);
  const outlines = traceLensOutlines(tracingView, brows, OPAQUE_RIM);
  const prominence = measureFrameProminence(tracingView, bars[0], outlines);
  if (prominence < MIN_FRAME_PROMINENCE) return undefined;

  // Eyebrows and the outline of the face attract the first trace away from a faint rim.
  const hasClearRims = measureRimEvidence(outlines) < MIN_OPAQUE_RIM_EVIDENCE;
  const lenses = hasClearRims ? traceLensOutlines(tracingView, brows, CLEAR_RIM) : outlines;
  const view = createFrontView(scene, tracingView);
  const rimProfile = measureRimProfile(view, lenses);
  return {
    view,
    features: createFeatureMasks(view, brows),
    lenses,
    bars,
    rimProfile,
    hasClearRims,
  };
}
