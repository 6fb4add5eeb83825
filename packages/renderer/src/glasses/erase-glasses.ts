import { generatePlane, type Plane } from "../image/plane";
import { computeMean } from "../math/statistics";
import { RenderError } from "../render-error";
import type { Scene } from "../scene/scene";
import { detectGlasses, measureRemainingRims, type Glasses } from "./detect-glasses";
import { eraseMask } from "./erase-mask";
import { createFrameMask, createLensMask, findRefractedBackdrop } from "./frame-mask";
import { removeLensGlare } from "./lens-glare";
import { hasTintedLenses } from "./sunglasses";

/** An eye cannot be inpainted, so a frame that crosses more of the eyes would leave a piece. */
const MAX_EYE_COVERAGE = 0.2;
/** Above that of the deepest creases on a bare face. */
const MAX_REMAINING_RIM_EVIDENCE = 0.36;

function measureEyeCoverage({ features }: Glasses, frameMask: Plane): number {
  return computeMean(frameMask.data.filter((_, index) => features.eyeDistanceMm.data[index] === 0));
}

/**
 * Erases the person's own glasses from `scene.photo`, and leaves a bare face unchanged. Throws
 * `RenderError` if they hide the eyes or cannot be erased completely.
 */
export function eraseGlasses(scene: Scene): void {
  if (hasTintedLenses(scene)) throw new RenderError("glasses_detected", "the lenses are tinted");
  const glasses = detectGlasses(scene);
  if (!glasses) return;

  const frameMask = createFrameMask(glasses);
  const eyeCoverage = measureEyeCoverage(glasses, frameMask);
  if (eyeCoverage > MAX_EYE_COVERAGE) {
    throw new RenderError(
      "glasses_detected",
      `eyeCoverage=${eyeCoverage.toFixed(2)} exceeds ${MAX_EYE_COVERAGE}`,
    );
  }
  const lensMask = createLensMask(glasses);
  const backdrop = findRefractedBackdrop(glasses, lensMask).data;
  removeLensGlare(scene.photo, glasses, lensMask);
  eraseMask(
    scene,
    glasses,
    generatePlane(frameMask, (index) => frameMask.data[index] + backdrop[index]),
  );

  const rimEvidence = measureRemainingRims(scene, glasses);
  if (rimEvidence > MAX_REMAINING_RIM_EVIDENCE) {
    throw new RenderError(
      "glasses_detected",
      `rimEvidence=${rimEvidence.toFixed(2)} remains after erasing`,
    );
  }
}
