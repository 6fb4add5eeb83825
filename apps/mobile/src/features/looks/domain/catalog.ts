import type { LookCategory, LookId } from "@facewise/contract";
import type { FaceShape } from "@facewise/face";
import { BEARD_LOOKS } from "./beard-looks";
import { FRAME_LOOKS } from "./frame-looks";
import { HAIRCUT_LOOKS } from "./haircut-looks";
import type { Look } from "./look";

export const LOOKS: readonly Look[] = [...FRAME_LOOKS, ...BEARD_LOOKS, ...HAIRCUT_LOOKS];

/** Throws `RangeError` if `LOOKS` has no entry for `lookId`. */
export function getLook(lookId: LookId): Look {
  const look = LOOKS.find(({ id }) => id === lookId);
  if (!look) throw new RangeError(`LOOKS has no entry for lookId "${lookId}"`);
  return look;
}

export function isLookSuited(look: Look, shape: FaceShape): boolean {
  return look.suitedShapes.includes(shape);
}

/** Returns the looks of `category` that suit `shape`, in catalogue order. */
export function getSuggestedLooks(shape: FaceShape, category: LookCategory): Look[] {
  return LOOKS.filter((look) => look.category === category && isLookSuited(look, shape));
}

/** Returns a name that is unambiguous without a category heading, such as "Round frames". */
export function getLookTitle(look: Look): string {
  if (look.category === "frame") return `${look.name} frames`;
  return look.id === "beard-short-boxed" ? `${look.name} beard` : look.name;
}
