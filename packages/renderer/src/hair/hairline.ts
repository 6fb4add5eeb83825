/** Where the hair begins above the forehead, and where the silhouette ends above the crown. */
import { samplePlane, type Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { projectToImage } from "../scene/head";
import { FOREHEAD_Z_MM, sampleOutlinePlane, type Bust } from "./bust";

export const HAIRLINE_COLUMNS_MM = createRange(-45, 45, 3);
const HAIRLINE_ROWS_MM = createRange(52, 150, 1);
const CROWN_COLUMNS_MM = createRange(-20, 20, 10);
const CROWN_ROWS_MM = createRange(100, 200, 1);

function findFirstRow(rowsMm: readonly number[], isMatch: (yMm: number) => boolean): number {
  return rowsMm.find(isMatch) ?? rowsMm[rowsMm.length - 1];
}

/** Returns the head-space y of the lowest hair above the eyebrows at `xMm`. */
export function findHairlineY(bust: Bust, hairMask: Plane, xMm: number): number {
  return findFirstRow(HAIRLINE_ROWS_MM, (yMm) => {
    const { x, y } = projectToImage(bust.head, xMm, yMm, FOREHEAD_Z_MM);
    return samplePlane(hairMask, x, y) > 0.5;
  });
}

/** Returns `findHairlineY` at even steps across the forehead. */
export function traceHairline(bust: Bust, hairMask: Plane): number[] {
  return HAIRLINE_COLUMNS_MM.map((xMm) => findHairlineY(bust, hairMask, xMm));
}

/** Returns the head-space y of the top of the silhouette. */
export function measureCrownY(bust: Bust): number {
  const heights = CROWN_COLUMNS_MM.map((xMm) =>
    findFirstRow(CROWN_ROWS_MM, (yMm) => sampleOutlinePlane(bust, bust.personMask, xMm, yMm) < 0.5),
  );
  return computeQuantile(heights, 0.5);
}
