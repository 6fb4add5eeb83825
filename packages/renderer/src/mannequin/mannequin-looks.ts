/** Looks on the mannequin, which needs no analysis: it is bald, shaved and of known shape. */
import type { BeardLookId, HaircutLookId } from "@facewise/contract";
import { BEARD_STYLES } from "../beards/beard-styles";
import { renderBeardChart } from "../beards/beard-surface";
import { drawBeard } from "../beards/draw-beard";
import type { HairColor } from "../hair/hair-color";
import { drawHaircut } from "../haircuts/draw-haircut";
import { clonePhoto } from "../image/photo";
import { createPlane } from "../image/plane";
import type { Mannequin } from "./mannequin";

const HAIR_COLOR: HairColor = {
  pigment: [0.245, 0.18, 0.14],
  grey: [0.75, 0.73, 0.7],
  greyFraction: 0,
  highlight: [0.48, 0.36, 0.27],
};

/** Returns `mannequin` with its own copy of the picture. */
export function cloneMannequin({ scene, masks }: Mannequin): Mannequin {
  return { masks, scene: { ...scene, photo: clonePhoto(scene.photo) } };
}

export function drawMannequinHaircut({ scene, masks }: Mannequin, lookId: HaircutLookId): void {
  drawHaircut(scene, lookId, { masks, hairColor: HAIR_COLOR });
}

export async function drawMannequinBeard({ scene }: Mannequin, lookId: BeardLookId): Promise<void> {
  const chart = renderBeardChart(scene);
  const personMask = await scene.readPersonMask(chart.viewport);
  const ones = createPlane(chart.viewport, 1);
  const target = { chart, personMask, growthMask: personMask, writeMask: ones, illumination: ones };
  drawBeard(scene, target, BEARD_STYLES[lookId], {
    pigmentColor: HAIR_COLOR.pigment,
    greyColor: HAIR_COLOR.grey,
    greyFraction: HAIR_COLOR.greyFraction,
    coilWeight: 0,
    widthGain: 1,
  });
}
