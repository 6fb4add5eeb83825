/** Picture sizes in pixels. In head-space millimetres the crown is at 138 and the chin at -95. */
import type { HaircutLookId } from "@facewise/contract";

export const FRAME_PICTURE_SIZE = { width: 840, height: 420 };
const LOOK_PICTURE_SIZE = { width: 840, height: 720 };

export const ILLUSTRATION_FRAMING = { width: 1000, height: 1000, topMm: 208, bottomMm: -186 };
export const BEARD_FRAMING = { ...LOOK_PICTURE_SIZE, topMm: 58, bottomMm: -146 };

const SHORT_HAIR_FRAMING = { ...LOOK_PICTURE_SIZE, topMm: 184, bottomMm: -158 };
export const HAIRCUT_FRAMINGS: Record<HaircutLookId, typeof SHORT_HAIR_FRAMING> = {
  "haircut-buzz-cut": SHORT_HAIR_FRAMING,
  "haircut-textured-crop": SHORT_HAIR_FRAMING,
  "haircut-side-part-quiff": SHORT_HAIR_FRAMING,
  "haircut-afro": { ...SHORT_HAIR_FRAMING, topMm: 215 },
  "haircut-bob-with-fringe": SHORT_HAIR_FRAMING,
  "haircut-long-layers": { ...SHORT_HAIR_FRAMING, bottomMm: -240 },
};
