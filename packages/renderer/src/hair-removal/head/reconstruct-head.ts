/** Rebuilds what hair hides of the head: skin, eyebrows and ears. */
import type { Plane } from "../../image/plane";
import { compositeFill, type Matte } from "../../inpainting/fill";
import { applyGain } from "../../inpainting/gain";
import type { Scene } from "../../scene/scene";
import { restoreEars } from "../ears/restore-ears";
import { restoreEyebrows } from "./eyebrows";
import { countHiddenEyes } from "./hidden-eyes";
import { reconstructScalp } from "./scalp";
import { fitSkinModel } from "./skin-shading";
import { cropSubject, type Subject } from "../subject";
import { findVisibleFeatures } from "./visible-features";

const CROP_MARGIN_MM = 3;

/** What the new haircut hides of the head. */
interface HeadCoverage {
  readonly coversEars: boolean;
}

interface HeadReconstruction {
  /** The number of eyes behind hair that cannot be removed. */
  readonly hiddenEyeCount: number;
  /**
   * Draws the head into `scene.photo`, before the background, and refines `matte`
   * in place on and around the ears.
   */
  readonly drawHead: (skinTexture: Plane, matte: Matte) => void;
}

/** `scene.photo` must be unedited, and stays so until `drawHead` is called. */
export function reconstructHead(
  scene: Scene,
  uncropped: Subject,
  coverage: HeadCoverage,
): HeadReconstruction {
  const subject = cropSubject(uncropped, uncropped.headMask, CROP_MARGIN_MM);
  const model = fitSkinModel(scene, subject);
  const features = findVisibleFeatures(subject, model);
  const scalp = reconstructScalp(scene, subject, model, features);
  return {
    hiddenEyeCount: countHiddenEyes(subject, model, features),
    drawHead: (skinTexture, matte) => {
      applyGain(scene.photo, scalp.grid, scalp.gain);
      compositeFill(scene.photo, scalp, skinTexture);
      restoreEyebrows(scene, subject, features, scalp);
      if (!coverage.coversEars) restoreEars(scene, uncropped, scalp, skinTexture, matte);
    },
  };
}
