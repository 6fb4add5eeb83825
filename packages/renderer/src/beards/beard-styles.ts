import type { BeardLookId } from "@facewise/contract";
import {
  BOXED_CHEEKS,
  CHIN,
  JAW_BAND,
  LOWER_LIP_SIDES,
  MOUSTACHE,
  MOUSTACHE_WINGS,
  MOUTH_SIDES,
  NATURAL_CHEEKS,
  ROUNDED_CHIN,
  SOUL_PATCH,
  UPPER_CHIN,
  type ZoneOutline,
} from "./beard-zones";

interface BeardZone {
  readonly outline: ZoneOutline;
  /** Share of the style's `strandsPerCm2` that grows here. */
  readonly density: number;
  /** Standard deviation of the edge: about 1 for a razor line and 5 for natural growth. */
  readonly featherMm: number;
}

export interface BeardStyle {
  readonly zones: readonly BeardZone[];
  readonly strandsPerCm2: number;
  readonly lengthMm: { readonly moustache: number; readonly cheeks: number; readonly chin: number };
  /** How far the beard continues under the jaw. */
  readonly necklineMm: number;
}

const MOUSTACHE_ZONES: readonly BeardZone[] = [
  { outline: MOUSTACHE, density: 0.5, featherMm: 2.4 },
  { outline: MOUSTACHE_WINGS, density: 1, featherMm: 1.8 },
];
const SOUL_PATCH_ZONE: BeardZone = { outline: SOUL_PATCH, density: 0.8, featherMm: 1.8 };
const MOUTH_ZONES: readonly BeardZone[] = [
  ...MOUSTACHE_ZONES,
  SOUL_PATCH_ZONE,
  { outline: MOUTH_SIDES, density: 1, featherMm: 2 },
  { outline: LOWER_LIP_SIDES, density: 0.22, featherMm: 2.5 },
];
const NATURAL_ZONES: readonly BeardZone[] = [
  ...MOUTH_ZONES,
  { outline: NATURAL_CHEEKS, density: 1, featherMm: 6.5 },
];

/** Everywhere that a beard grows, whether a style keeps it or shaves it. */
export const NATURAL_GROWTH = { zones: NATURAL_ZONES, necklineMm: 30 };

export const BEARD_STYLES: Record<BeardLookId, BeardStyle> = {
  "beard-light-stubble": {
    zones: NATURAL_ZONES,
    strandsPerCm2: 68,
    lengthMm: { moustache: 1.9, cheeks: 2.1, chin: 2.3 },
    necklineMm: 36,
  },
  "beard-heavy-stubble": {
    zones: [...MOUTH_ZONES, { outline: NATURAL_CHEEKS, density: 1, featherMm: 5 }],
    strandsPerCm2: 62,
    lengthMm: { moustache: 4.3, cheeks: 4.6, chin: 5 },
    necklineMm: 28,
  },
  "beard-moustache": {
    zones: MOUSTACHE_ZONES,
    strandsPerCm2: 76,
    lengthMm: { moustache: 10, cheeks: 8, chin: 8 },
    necklineMm: 0,
  },
  "beard-goatee": {
    zones: [
      SOUL_PATCH_ZONE,
      { outline: UPPER_CHIN, density: 0.5, featherMm: 3 },
      { outline: CHIN, density: 1, featherMm: 3.2 },
    ],
    strandsPerCm2: 66,
    lengthMm: { moustache: 6, cheeks: 6, chin: 8 },
    necklineMm: 18,
  },
  "beard-circle-beard": {
    zones: [...MOUTH_ZONES, { outline: ROUNDED_CHIN, density: 1, featherMm: 3.4 }],
    strandsPerCm2: 70,
    lengthMm: { moustache: 8, cheeks: 7, chin: 9.5 },
    necklineMm: 16,
  },
  "beard-chin-strap": {
    zones: [
      { outline: JAW_BAND, density: 0.9, featherMm: 2.2 },
      // Short, sparse hair grades the trimmed line into the skin.
      { outline: JAW_BAND, density: 0.7, featherMm: 4.5 },
    ],
    strandsPerCm2: 86,
    lengthMm: { moustache: 4.4, cheeks: 5.2, chin: 5.2 },
    necklineMm: 14,
  },
  "beard-short-boxed": {
    zones: [...MOUTH_ZONES, { outline: BOXED_CHEEKS, density: 1, featherMm: 4 }],
    strandsPerCm2: 64,
    lengthMm: { moustache: 9, cheeks: 10, chin: 13 },
    necklineMm: 20,
  },
  "beard-full-beard": {
    zones: NATURAL_ZONES,
    strandsPerCm2: 58,
    lengthMm: { moustache: 14, cheeks: 20, chin: 30 },
    necklineMm: 22,
  },
};
