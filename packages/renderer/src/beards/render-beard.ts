import type { BeardLookId } from "@facewise/contract";
import { analyzeHair } from "../hair/analyze-hair";
import { smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { BEARD_STYLES } from "./beard-styles";
import { createBeardTarget } from "./beard-target";
import { drawBeard } from "./draw-beard";
import { readLowerFace } from "./lower-face";

export async function renderBeard(scene: Scene, lookId: BeardLookId): Promise<void> {
  const hair = await analyzeHair(scene, "coarse");
  const face = await readLowerFace(scene, hair);
  const { pigment, grey, greyFraction } = hair.beardColor;
  drawBeard(scene, createBeardTarget(scene, face, hair), BEARD_STYLES[lookId], {
    pigmentColor: pigment,
    greyColor: grey,
    greyFraction,
    coilWeight: smoothstep(0.45, 0.9, hair.curliness),
  });
}
