import { RenderError } from "../render-error";
import type { Scene } from "../scene/scene";
import { assertEyesUncovered } from "./covered-eyes";
import { detectGlasses, measureRemainingRims } from "./detect-glasses";
import { eraseMask } from "./erase-mask";
import { createFrameMask, createLensMask } from "./frame-mask";
import { removeLensGlare } from "./lens-glare";
import { hasTintedLenses } from "./sunglasses";

/** Above that of deep creases, and of the shadows of rims under hard light. */
const MAX_REMAINING_RIM_EVIDENCE = 0.6;

/**
 * Erases the person's own glasses from `scene.photo`, and leaves a bare face unchanged. Throws
 * `RenderError` if they hide the eyes or cannot be erased completely.
 */
export function eraseGlasses(scene: Scene): void {
  if (hasTintedLenses(scene)) throw new RenderError("glasses_detected", "the lenses are tinted");
  const glasses = detectGlasses(scene);
  if (!glasses) return;

  const frameMask = createFrameMask(glasses);
  assertEyesUncovered(glasses, frameMask);
  const lensMask = createLensMask(glasses);
  removeLensGlare(scene.photo, glasses, lensMask);
  eraseMask(scene, glasses, frameMask, lensMask);

  const rimEvidence = measureRemainingRims(scene);
  if (rimEvidence > MAX_REMAINING_RIM_EVIDENCE) {
    throw new RenderError(
      "glasses_detected",
      `rimEvidence=${rimEvidence.toFixed(2)} remains after erasing`,
    );
  }
}
