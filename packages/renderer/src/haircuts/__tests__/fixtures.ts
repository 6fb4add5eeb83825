import type { HairColor } from "../../hair/hair-color";
import { createPlane } from "../../image/plane";
import { createMannequin } from "../../mannequin/mannequin";

export const MANNEQUIN = createMannequin({ width: 200, height: 240, topMm: 210, bottomMm: -240 });

const { viewport } = MANNEQUIN.masks;

/** Masks that hide no hair, for a head in any pose. */
export const EMPTY_MASKS = { viewport, silhouette: createPlane(viewport) };

export const BROWN_HAIR: HairColor = {
  pigment: [0.2, 0.14, 0.1],
  grey: [0.72, 0.72, 0.72],
  greyFraction: 0,
  highlight: [0.4, 0.32, 0.26],
};
