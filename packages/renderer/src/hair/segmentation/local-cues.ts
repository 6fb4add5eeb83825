/** Evidence that needs no labels: where a cell lies, and how it differs from the crown and cheeks. */
import { clamp, smoothstep } from "../../math/scalar";
import { averageCells, type Cell } from "./cell-graph";
import type { MeasureResemblance } from "./resemblance";
import { isOnCheek, isOnCrown, isOnTemple, ZONES } from "./zones";

/** Returns the strength of one kind of evidence at the cell with `index`. */
export type Cue = (cell: Cell, index: number) => number;

/** `[zero, full]` of the zone that a beard can cover. */
const BEARD_DISTANCE_MM = [20, 8] as const;
const BEARD_Y_MM = [20, -10] as const;
const TEXTURE_NOISE_FLOOR = 0.04;
/** Redness plus yellowness from which a colour is as warm as brown hair or skin. */
const WARM_CHROMA = 0.12;
const MAX_CHROMA_DEFICIT = 0.2;
/** `[zero, full]`: bleached ends are unlike the crown, and differ from skin by this chroma only. */
const BLOND_YELLOW_SHIFT = [0.05, 0.09] as const;
const HANGING_VERTICALITY = [0.1, 0.35] as const;
const CHROMA_TOLERANCE = 0.05;
const HUE_TOLERANCE = 0.025;
/** Added to the skin's chroma, so that a greyscale photo has a skin hue too. */
const CHROMA_OFFSET = 0.02;

function summarizeCells(cells: readonly Cell[]) {
  return {
    logLuminance: averageCells(cells, ({ color }) => color.logLuminance),
    redness: averageCells(cells, ({ color }) => color.redness),
    yellowness: averageCells(cells, ({ color }) => color.yellowness),
    logContrast: averageCells(cells, ({ strands }) => strands.logContrast),
    logTexture: averageCells(cells, getLogTexture),
  };
}

function getLogTexture({ texture }: Cell): number {
  return Math.log(texture + TEXTURE_NOISE_FLOOR);
}

export function createLocalCues(
  cells: readonly Cell[],
  measureResemblance: MeasureResemblance,
  hasBeard: boolean,
) {
  // A photo that is cropped at the forehead has no crown, and may not even show the temples.
  const isCrownSample =
    [isOnCrown, isOnTemple].find((isInZone) => cells.some(isInZone)) ?? isOnCheek;
  const crown = summarizeCells(cells.filter(isCrownSample));
  const cheek = summarizeCells(cells.filter(isOnCheek));
  const minRedness = Math.min(crown.redness, cheek.redness);
  const minYellowness = Math.min(crown.yellowness, cheek.yellowness);
  const skinHueRad = Math.atan2(cheek.yellowness + CHROMA_OFFSET, cheek.redness + CHROMA_OFFSET);
  const [hueSine, hueCosine] = [Math.sin(skinHueRad), Math.cos(skinHueRad)];
  const crownResemblance = measureResemblance(cells.map((cell) => Number(isCrownSample(cell))));
  const faceResemblance = measureResemblance(cells.map(ZONES.lowerFace));
  const getYellowShift = ({ color }: Cell) =>
    color.yellowness * hueCosine - color.redness * hueSine;
  const getDarkness = ({ color }: Cell) => Math.max(0, cheek.logLuminance - color.logLuminance);
  const getContrastExcess = ({ strands }: Cell) => strands.logContrast - crown.logContrast;
  return {
    ...ZONES,
    beard: ({ y, faceDistanceMm }) =>
      hasBeard
        ? smoothstep(...BEARD_DISTANCE_MM, faceDistanceMm) * smoothstep(...BEARD_Y_MM, y)
        : 0,
    crownResemblance: (_, index) => crownResemblance[index],
    faceResemblance: (_, index) => faceResemblance[index],
    luminanceDeficit: getDarkness,
    warmth: ({ color }) => smoothstep(0, WARM_CHROMA, color.redness + color.yellowness),
    chromaDeficit: ({ color }) =>
      clamp((minRedness - color.redness) / MAX_CHROMA_DEFICIT) +
      clamp((minYellowness - color.yellowness) / MAX_CHROMA_DEFICIT),
    skinHueDistance: (cell) => Math.log(1 + Math.abs(getYellowShift(cell)) / HUE_TOLERANCE),
    blondAtNape: (cell) =>
      cell.color.redness < minRedness
        ? 0
        : ZONES.nape(cell) *
          smoothstep(...BLOND_YELLOW_SHIFT, getYellowShift(cell)) *
          smoothstep(...HANGING_VERTICALITY, cell.strands.verticality) *
          clamp(cell.strands.logContrast - cheek.logContrast),
    crownChromaDistance: ({ color }) =>
      Math.log(
        1 +
          Math.hypot(color.redness - crown.redness, color.yellowness - crown.yellowness) /
            CHROMA_TOLERANCE,
      ),
    textureExcess: (cell) => getLogTexture(cell) - cheek.logTexture,
    crownTextureDistance: (cell) => Math.abs(getLogTexture(cell) - crown.logTexture),
    contrastExcess: getContrastExcess,
    darkContrast: (cell) => getDarkness(cell) * getContrastExcess(cell),
    coherence: ({ strands }) => strands.coherence,
    torsoVerticality: (cell) => cell.strands.verticality * ZONES.torso(cell),
  } satisfies Record<string, Cue>;
}

export type LocalCueName = keyof ReturnType<typeof createLocalCues>;
