/** An eye cannot be inpainted, so a frame that crosses one cannot be erased. */
import type { Plane } from "../image/plane";
import { computeQuantile } from "../math/statistics";
import { RenderError } from "../render-error";
import type { Glasses } from "./detect-glasses";
import { selectLowerArc, selectUpperArc } from "./lens-outline";

/** Share of the openings of both eyes. Their corners, which may be erased, amount to less. */
const MAX_EYE_COVERAGE = 0.2;
/** Frame space, in which the pupils are at y = 0. */
const MAX_SLIPPED_BRIDGE_Y_MM = -1;
/** Relative to the lower rim. An eyebrow or a crease that was traced instead gives less. */
const MIN_UPPER_RIM_EVIDENCE_RATIO = 0.75;

/**
 * Outlines are traced around the eyes, so they miss an upper rim that has slipped onto them. Its
 * signs are a low bridge and weak evidence above the eyes.
 */
function hasSlippedOntoEyes({ bars, lenses }: Glasses): boolean {
  if (bars.some((bar) => bar.yMm > MAX_SLIPPED_BRIDGE_Y_MM)) return false;
  const [upperEvidence, lowerEvidence] = [selectUpperArc, selectLowerArc].map((selectArc) => {
    const evidence = lenses.flatMap((lens) => selectArc(lens.evidence));
    return computeQuantile(evidence, 0.5);
  });
  return upperEvidence < MIN_UPPER_RIM_EVIDENCE_RATIO * lowerEvidence;
}

function measureEyeCoverage({ features }: Glasses, frameMask: Plane): number {
  let eyePixelCount = 0;
  let coveredPixelCount = 0;
  for (let index = 0; index < frameMask.data.length; index++) {
    if (features.eyeDistanceMm.data[index] > 0) continue;
    eyePixelCount++;
    coveredPixelCount += frameMask.data[index];
  }
  return coveredPixelCount / Math.max(1, eyePixelCount);
}

/** Throws `RenderError` if the frame crosses the eyes. */
export function assertEyesUncovered(glasses: Glasses, frameMask: Plane): void {
  if (hasSlippedOntoEyes(glasses)) {
    throw new RenderError("glasses_detected", "the upper rim has slipped onto the eyes");
  }
  const eyeCoverage = measureEyeCoverage(glasses, frameMask);
  if (eyeCoverage > MAX_EYE_COVERAGE) {
    throw new RenderError(
      "glasses_detected",
      `eyeCoverage=${eyeCoverage.toFixed(2)} exceeds ${MAX_EYE_COVERAGE}`,
    );
  }
}
