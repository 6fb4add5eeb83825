/** Finds the parting as the point of the hairline from which the strands fall to both sides. */
import { getPixelIndex, type Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { projectToImage } from "../scene/head";
import { FOREHEAD_Z_MM, type Bust } from "./bust";
import { findHairlineY } from "./hairline";
import type { StrandField } from "./strand-field";

const COLUMNS_MM = createRange(-66, 66, 3);
/** Heights above the hairline at which the strands are read. */
const BAND_HEIGHTS_MM = createRange(3, 22, 1.25);
const MAX_PARTING_X_MM = 43;
/** A fringe also fans out from a point, but it hides the forehead up to this height. */
const MIN_PARTING_Y_MM = 80;
const SEARCH_OFFSETS_MM = createRange(-6, 6, 3);
const MAX_CENTER_X_MM = 12;
/**
 * Hair falls from a side parting across the forehead, which lowers the opposite hairline. Without
 * that drop it is combed upward, and its slant points to the wrong side.
 */
const MIN_SWEEP_DROP_MM = 8;
/** The mean slant away from the parting, where 1 is that of parallel strands at 45°. */
const MIN_MEAN_SLANT = 0.13;

/** Returns 1 if the strands above the hairline at `xMm` fall to the right, and -1 to the left. */
function measureSlant(bust: Bust, strands: StrandField, hairMask: Plane, xMm: number): number {
  const [rightX, rightY, , , upX, upY] = bust.head.headToImage.elements;
  const hairlineYMm = findHairlineY(bust, hairMask, xMm);
  const slants = BAND_HEIGHTS_MM.map((heightMm) => {
    const { x, y } = projectToImage(bust.head, xMm, hairlineYMm + heightMm, FOREHEAD_Z_MM);
    const index = getPixelIndex(bust, x, y);
    const right = strands.gradientX[index] * rightX + strands.gradientY[index] * rightY;
    const up = strands.gradientX[index] * upX + strands.gradientY[index] * upY;
    return (2 * right * up * hairMask.data[index]) / (right ** 2 + up ** 2 + Number.EPSILON);
  });
  return computeMean(slants);
}

/** Returns the parting's head-space x at the hairline, or undefined if the hair has none. */
export function findPartingX(
  bust: Bust,
  strands: StrandField,
  hairMask: Plane,
): number | undefined {
  const slants = COLUMNS_MM.map((xMm) => measureSlant(bust, strands, hairMask, xMm));
  const candidates = COLUMNS_MM.filter((xMm) => Math.abs(xMm) < MAX_PARTING_X_MM);
  const scores = candidates.map((xMm) =>
    computeMean(slants.map((slant, index) => slant * Math.sign(COLUMNS_MM[index] - xMm))),
  );
  const bestScore = Math.max(...scores);
  const xMm = candidates[scores.indexOf(bestScore)];
  const findHighestY = (centerXMm: number) =>
    Math.max(
      ...SEARCH_OFFSETS_MM.map((offsetMm) => findHairlineY(bust, hairMask, centerXMm + offsetMm)),
    );
  const yMm = findHighestY(xMm);
  const isSwept = yMm - findHighestY(-xMm) >= MIN_SWEEP_DROP_MM;
  const isParted = yMm > MIN_PARTING_Y_MM && (Math.abs(xMm) <= MAX_CENTER_X_MM || isSwept);
  return bestScore > MIN_MEAN_SLANT && isParted ? xMm : undefined;
}
