import type { BeardLookId } from "@facewise/contract";
import { copyGlasses } from "../glasses/copy-glasses";
import { analyzeHair } from "../hair/analyze-hair";
import { compositeImage } from "../image/compositor";
import type { Scene } from "../scene/scene";
import { chooseBeardAppearance } from "./beard-appearance";
import { BEARD_STYLES } from "./beard-styles";
import { createBeardTarget } from "./beard-target";
import { drawBeard } from "./draw-beard";
import { findExistingBeard } from "./existing-beard";
import { readLowerFace } from "./lower-face";
import { shaveBeard } from "./shave-beard";

/** Draws the beard into `scene.photo`, in place of any that the person has. */
export async function renderBeard(scene: Scene, lookId: BeardLookId): Promise<void> {
  const style = BEARD_STYLES[lookId];
  const hair = await analyzeHair(scene, "coarse");
  const face = await readLowerFace(scene, hair);
  const glasses = copyGlasses(scene);
  const existingBeard = findExistingBeard(scene, face);
  const retainedHair = existingBeard && shaveBeard(scene, face, existingBeard, style);
  const bareFace = { ...face, image: existingBeard?.bareSkin ?? face.image };
  drawBeard(
    scene,
    createBeardTarget(scene, bareFace, hair, retainedHair),
    style,
    chooseBeardAppearance(hair, scene, existingBeard),
  );
  if (glasses) compositeImage(scene.photo, glasses.grid, glasses.image, glasses.alpha);
}
