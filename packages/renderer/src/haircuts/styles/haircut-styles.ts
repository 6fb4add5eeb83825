import type { HaircutLookId } from "@facewise/contract";
import type { HaircutStyle } from "../haircut-style";
import { AFRO } from "./afro";
import { BOB_WITH_FRINGE } from "./bob-with-fringe";
import { BUZZ_CUT } from "./buzz-cut";
import { LONG_LAYERS } from "./long-layers";
import { SIDE_PART_QUIFF } from "./side-part-quiff";
import { TEXTURED_CROP } from "./textured-crop";

export const HAIRCUT_STYLES: Readonly<Record<HaircutLookId, HaircutStyle>> = {
  "haircut-buzz-cut": BUZZ_CUT,
  "haircut-textured-crop": TEXTURED_CROP,
  "haircut-side-part-quiff": SIDE_PART_QUIFF,
  "haircut-afro": AFRO,
  "haircut-bob-with-fringe": BOB_WITH_FRINGE,
  "haircut-long-layers": LONG_LAYERS,
};
