/** Data augmentation: recoloured copies of a graph supply the colours that few portraits have. */
import {
  averageCells,
  createDiffusion,
  isOnCheek,
  lerp,
  NOISE_FLOORS,
  type Cell,
} from "@facewise/renderer/hair-fitting";
import { computeSum } from "../evaluate/statistics";
import { CLOTHING, HAIR, SKIN, type LabelledGraph } from "./load-portraits";

/** The values that replace a cell's own. */
type Appearance = Cell["color"] & Pick<Cell, "texture">;

const GREY_HAIR = { logLuminanceDeficit: 0.25, contrast: 0.6, chroma: 0.25, texture: 0.9 };
const DARK_SKIN_GAINS = { luminance: 0.5, chroma: 1, texture: 1.2 };
const DARK_HAIR_GAINS = { luminance: 0.45, chroma: 0.4, texture: 1 };
const BLACK_CLOTHING = { meanLuminance: 0.09, chroma: 0.15, texture: 0.8 };
/** The colour is relative to the cheeks. */
const BLEACHED_ENDS = { maxYMm: -55, logLuminanceDeficits: [0.2, 0.45], yellownessExcess: 0.09 };
/** Small, so that the neighbours' labels only decide the class of an unlabelled cell. */
const NEIGHBOR_LABEL_WEIGHT = 0.01;

function averageLogLuminance({ cells, areasCm2 }: LabelledGraph, classIndex: number): number {
  const members = cells.filter((_, index) => areasCm2[classIndex][index] > 0);
  return averageCells(members, ({ color }) => color.logLuminance);
}

function applyGains({ color, texture }: Cell, gains: typeof DARK_SKIN_GAINS): Appearance {
  return {
    logLuminance: Math.log(
      lerp(NOISE_FLOORS.luminance, Math.exp(color.logLuminance), gains.luminance),
    ),
    redness: color.redness * gains.chroma,
    yellowness: color.yellowness * gains.chroma,
    texture: texture * gains.texture,
  };
}

/** Moves each cell toward `getAppearance` by the fraction of it that is in the class. */
function recolorClass(
  graph: LabelledGraph,
  classIndex: number,
  getAppearance: (cell: Cell) => Appearance,
): LabelledGraph {
  const neighborAreas = graph.areasCm2.map(createDiffusion(graph));
  const cells = graph.cells.map((cell, index) => {
    const areas = graph.areasCm2.map(
      (own, row) => own[index] + NEIGHBOR_LABEL_WEIGHT * neighborAreas[row][index],
    );
    const fraction = areas[classIndex] / (computeSum(areas) + Number.EPSILON);
    const target = getAppearance(cell);
    const color = {
      logLuminance: lerp(cell.color.logLuminance, target.logLuminance, fraction),
      redness: lerp(cell.color.redness, target.redness, fraction),
      yellowness: lerp(cell.color.yellowness, target.yellowness, fraction),
    };
    return { ...cell, color, texture: lerp(cell.texture, target.texture, fraction) };
  });
  return { ...graph, cells };
}

function desaturateHair(graph: LabelledGraph): LabelledGraph {
  const ownMean = averageLogLuminance(graph, HAIR);
  const greyMean = averageLogLuminance(graph, SKIN) - GREY_HAIR.logLuminanceDeficit;
  return recolorClass(graph, HAIR, (cell) => ({
    ...applyGains(cell, { ...GREY_HAIR, luminance: 1 }),
    logLuminance: greyMean + GREY_HAIR.contrast * (cell.color.logLuminance - ownMean),
  }));
}

function darkenSkinAndHair(graph: LabelledGraph): LabelledGraph {
  const darkened = recolorClass(graph, SKIN, (cell) => applyGains(cell, DARK_SKIN_GAINS));
  return recolorClass(darkened, HAIR, (cell) => applyGains(cell, DARK_HAIR_GAINS));
}

function darkenClothing(graph: LabelledGraph): LabelledGraph {
  const ownMean = Math.exp(averageLogLuminance(graph, CLOTHING)) - NOISE_FLOORS.luminance;
  const luminance = BLACK_CLOTHING.meanLuminance / Math.max(BLACK_CLOTHING.meanLuminance, ownMean);
  return recolorClass(graph, CLOTHING, (cell) =>
    applyGains(cell, { ...BLACK_CLOTHING, luminance }),
  );
}

export const RECOLORINGS = [desaturateHair, darkenSkinAndHair, darkenClothing];

/** Returns one copy per shade, in which the hair below the jaw is almost the colour of the skin. */
export function bleachEnds(graph: LabelledGraph): LabelledGraph[] {
  const { maxYMm, logLuminanceDeficits, yellownessExcess } = BLEACHED_ENDS;
  const cheeks = graph.cells.filter(isOnCheek);
  return logLuminanceDeficits.map((deficit) => {
    const blond = {
      logLuminance: averageCells(cheeks, ({ color }) => color.logLuminance) - deficit,
      redness: averageCells(cheeks, ({ color }) => color.redness),
      yellowness: averageCells(cheeks, ({ color }) => color.yellowness) + yellownessExcess,
    };
    return recolorClass(graph, HAIR, ({ y, color, texture }) => ({
      ...(y < maxYMm ? blond : color),
      texture,
    }));
  });
}
