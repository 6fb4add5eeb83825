/** Glasses are present if a bar crosses the nose and, unless they are rimless, rims cross the cheeks. */
import { hasFringe } from "../frames/fringe";
import { computeQuantile } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { BoundsMm } from "../scene/viewport";
import { findBars, type Bar } from "./bridge";
import { createFeatureMasks, type FeatureMasks } from "./feature-masks";
import { createFrontView, createTracingView, type FrontView } from "./front-view";
import {
  selectLowerArc,
  traceLensOutlines,
  traceLowerArcs,
  type LensOutline,
} from "./lens-outlines";

export interface Glasses {
  readonly view: FrontView;
  readonly features: FeatureMasks;
  readonly bars: readonly Bar[];
  /** Left, then right. */
  readonly lenses: readonly LensOutline[];
}

/** A fringe imitates the bar and creases imitate the rims, but a bare face rarely has both. */
const MIN_RIM_EVIDENCE = 0.17;
const MIN_TOTAL_EVIDENCE = 0.53;
/** Rimless glasses show little but their bridge. */
const CERTAIN_BRIDGE_EVIDENCE = 0.42;
const RIM_EVIDENCE_QUANTILE = 0.3;

const FRAME_BOUNDS_MM: BoundsMm = { x: [-104, 104], y: [-24, 66], z: [-30, 60] };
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
  return computeQuantile(evidence, RIM_EVIDENCE_QUANTILE);
}

export function detectGlasses(scene: Scene): Glasses | undefined {
  const bars = findBars(scene);
  if (bars.length === 0) return undefined;

  const view = createFrontView(scene, FRAME_BOUNDS_MM);
  const features = createFeatureMasks(view);
  const lenses = traceLensOutlines(view, features.brows);
  const rimEvidence = measureRimEvidence(lenses);
  const [bridge] = bars;
  const hasRims =
    rimEvidence >= MIN_RIM_EVIDENCE && bridge.evidence + rimEvidence >= MIN_TOTAL_EVIDENCE;
  const hasCertainBridge = bridge.evidence >= CERTAIN_BRIDGE_EVIDENCE && !hasFringe(scene);
  if (!hasRims && !hasCertainBridge) return undefined;

  return { view, features, lenses, bars };
}
