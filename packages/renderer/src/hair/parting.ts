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
const MAX_PARTING_X_MM = 55;
/** A fringe also fans out from a point, but it hides the forehead up to this height. */
const MIN_PARTING_Y_MM = 80;
/** Hair that is combed upward slants the other way, and its hairline has no apex at the parting. */
const APEX_TOLERANCE_MM = 6;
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
  const findApexY = (columnsMm: number[]) =>
    Math.max(...columnsMm.map((columnMm) => findHairlineY(bust, hairMask, columnMm)));
  const yMm = findApexY(
    candidates.filter((columnMm) => Math.abs(columnMm - xMm) <= APEX_TOLERANCE_MM),
  );
  const isAtApex = yMm > Math.max(MIN_PARTING_Y_MM, findApexY(candidates) - APEX_TOLERANCE_MM);
  return bestScore > MIN_MEAN_SLANT && isAtApex ? xMm : undefined;
}
