/** Rebuilds what hair hides of the head: skin, eyebrows and ears. */
import type { Plane } from "../image/plane";
import { drawEyebrow } from "../inpainting/eyebrow";
import { compositeFill, type Matte } from "../inpainting/fill";
import type { Scene } from "../scene/scene";
import { drawHiddenEar } from "./ear-shading";
import { detectHiddenBrowPoints } from "./eyebrows";
import { countHiddenEyes } from "./hidden-eyes";
import { reconstructScalp } from "./scalp";
import type { Subject } from "./subject";

/** What the new haircut hides of the head. */
interface HeadCoverage {
  readonly coversEars: boolean;
  readonly coversForehead: boolean;
}

interface HeadReconstruction {
  /** The number of eyes behind hair that cannot be removed. */
  readonly hiddenEyeCount: number;
  /**
   * Draws the head into `scene.photo`, after the torso and before the background, and refines
   * `matte` in place along the outline of a rebuilt ear.
   */
  readonly drawHead: (skinTexture: Plane, matte: Matte) => void;
}

/** `scene.photo` must be unedited, and stays so until `drawHead` is called. */
export function reconstructHead(
  scene: Scene,
  subject: Subject,
  coverage: HeadCoverage,
): HeadReconstruction {
  const hiddenBrowPoints = detectHiddenBrowPoints(subject, scene.skinColor);
  const scalp = reconstructScalp(scene, subject, hiddenBrowPoints, !coverage.coversForehead);
  return {
    hiddenEyeCount: countHiddenEyes(scene, hiddenBrowPoints),
    drawHead: (skinTexture) => {
      compositeFill(scene.photo, scalp, skinTexture);
      hiddenBrowPoints.forEach((points, sideIndex) => {
        if (points.includes(true)) drawEyebrow(scene, sideIndex, scalp, subject.beardColor.pigment);
      });
      if (coverage.coversEars) return;
      for (const ear of subject.ears) drawHiddenEar(scene, subject, ear, scalp, skinTexture);
    },
  };
}
