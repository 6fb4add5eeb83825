export const FRAME_LOOK_IDS = [
  "frame-round",
  "frame-square",
  "frame-rectangle",
  "frame-cat-eye",
  "frame-browline",
  "frame-rimless",
  "frame-oval",
  "frame-aviator",
  "frame-wayfarer",
  "frame-oversized",
] as const;

export const BEARD_LOOK_IDS = [
  "beard-light-stubble",
  "beard-heavy-stubble",
  "beard-moustache",
  "beard-goatee",
  "beard-circle-beard",
  "beard-chin-strap",
  "beard-short-boxed",
  "beard-full-beard",
] as const;

export const HAIRCUT_LOOK_IDS = [
  "haircut-buzz-cut",
  "haircut-textured-crop",
  "haircut-side-part-quiff",
  "haircut-afro",
  "haircut-bob-with-fringe",
  "haircut-long-layers",
] as const;

/** A look's ID is also its `promptKey`, which selects the style in the renderer. */
export const LOOK_IDS = [...FRAME_LOOK_IDS, ...BEARD_LOOK_IDS, ...HAIRCUT_LOOK_IDS] as const;

export const LOOK_CATEGORIES = ["frame", "beard", "haircut"] as const;

export const FINISH_IDS = [
  "black",
  "tortoiseshell",
  "honey",
  "clear",
  "navy",
  "burgundy",
  "gold",
  "silver",
  "gunmetal",
] as const;

export type FrameLookId = (typeof FRAME_LOOK_IDS)[number];
export type BeardLookId = (typeof BEARD_LOOK_IDS)[number];
export type HaircutLookId = (typeof HAIRCUT_LOOK_IDS)[number];
export type LookId = (typeof LOOK_IDS)[number];
export type LookCategory = (typeof LOOK_CATEGORIES)[number];
export type FinishId = (typeof FINISH_IDS)[number];

/** The finishes in which each frame is offered. The first is its default. */
export const FRAME_FINISH_IDS: Record<FrameLookId, readonly [FinishId, ...FinishId[]]> = {
  "frame-round": ["honey", "black", "tortoiseshell", "clear"],
  "frame-square": ["navy", "black", "tortoiseshell", "clear"],
  "frame-rectangle": ["black", "tortoiseshell", "navy", "clear"],
  "frame-cat-eye": ["burgundy", "black", "tortoiseshell", "clear"],
  "frame-browline": ["black", "tortoiseshell", "burgundy"],
  "frame-rimless": ["silver", "gold", "gunmetal"],
  "frame-oval": ["gunmetal", "gold", "silver"],
  "frame-aviator": ["gold", "silver", "gunmetal"],
  "frame-wayfarer": ["black", "tortoiseshell", "honey", "clear"],
  "frame-oversized": ["tortoiseshell", "black", "burgundy", "clear"],
};

export function isFrameLookId(lookId: LookId): lookId is FrameLookId {
  return lookId.startsWith("frame-");
}

export function isBeardLookId(lookId: LookId): lookId is BeardLookId {
  return lookId.startsWith("beard-");
}

export function getLookCategory(lookId: LookId): LookCategory {
  if (isFrameLookId(lookId)) return "frame";
  return isBeardLookId(lookId) ? "beard" : "haircut";
}

/** Returns the finishes of `lookId`, default first. Beards and haircuts have none. */
export function getFinishIds(lookId: LookId): readonly FinishId[] {
  return isFrameLookId(lookId) ? FRAME_FINISH_IDS[lookId] : [];
}
