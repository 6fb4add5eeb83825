/** Detects a beard by comparing the cells of the chin with those of the cheeks. */
import { averageCells, type Cell } from "./cell-graph";
import { isOnCheek, isOnChin } from "./zones";

/** Stubble and a white beard are `light`. Only a `dark` beard resembles the hair on the head. */
export type Beard = "none" | "light" | "dark";

const MIN_TEXTURE_EXCESS = 0.13;
const MAX_DARK_LOG_LUMINANCE_EXCESS = -0.2;

export function detectBeard(cells: readonly Cell[]): Beard {
  const chin = cells.filter(isOnChin);
  const cheeks = cells.filter(isOnCheek);
  const measureExcess = (getValue: (cell: Cell) => number) =>
    averageCells(chin, getValue) - averageCells(cheeks, getValue);
  if (measureExcess(({ texture }) => texture) < MIN_TEXTURE_EXCESS) return "none";
  const isDark = measureExcess(({ color }) => color.logLuminance) < MAX_DARK_LOG_LUMINANCE_EXCESS;
  return isDark ? "dark" : "light";
}
