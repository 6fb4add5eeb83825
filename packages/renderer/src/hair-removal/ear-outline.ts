/** Fits an ear template to the skin beside the face. Where hair hides the ear, priors decide. */
import { SplineCurve, Vector2 } from "three";
import type { HairAnalysis } from "../hair/analyze-hair";
import type { Plane } from "../image/plane";
import { clamp, createRange, evaluateCurve, lerp, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import {
  createSideSampler,
  maximizeScore,
  snapOutline,
  type Side,
  type SideSampler,
} from "./outline-fitting";

/** The ear stands on the line `x = rootXMm + rootSlope * y`, which follows the edge of the face. */
interface EarShape {
  readonly rootXMm: number;
  readonly rootSlope: number;
  readonly bottomYMm: number;
  readonly topYMm: number;
  readonly widthMm: number;
}

export interface Ear extends EarShape {
  readonly side: Side;
  readonly outline: readonly Vector2[];
  /** Hair hides the ear above this height: `Infinity` if it is bare, `-Infinity` if wholly hidden. */
  readonly hiddenAboveYMm: number;
}

/** Protrusion as a fraction of the width, over the fraction of the height. */
const PROFILE: Curve = [
  [0, 0.12],
  [0.03, 0.42],
  [0.12, 0.62],
  [0.26, 0.7],
  [0.45, 0.9],
  [0.7, 1],
  [0.88, 0.98],
  [0.97, 0.82],
  [1, 0.55],
];
/** The helix curves back down to the head. */
const HELIX_ROOT: Curve = [
  [0.96, 0.22],
  [0.86, -0.05],
];
const UNIT_OUTLINE = new SplineCurve(
  [...PROFILE, ...HELIX_ROOT].map(([y, x]) => new Vector2(x, y)),
).getPoints(40);
/** The outline is closed this far inside the head. */
const ROOT_OVERLAP_MM = 10;

const ROOT_Y_MM = [-22, 26] as const;
const ROOT_COLUMNS_MM = createRange(50, 110, 0.5);
const ROW_STEP_MM = 2;
const ROWS_MM = createRange(-48, 56, ROW_STEP_MM);
const MIN_WIDTH_MM = 2;
const MAX_EXPECTED_WIDTH_MM = 20;
const MAX_WIDTH_MM = 30;
const AVERAGE_EAR = { bottomYMm: -27, topYMm: 30, tipXMm: 91.5 };
const CANDIDATES = {
  widthMm: createRange(MIN_WIDTH_MM, MAX_WIDTH_MM, 1),
  topYMm: createRange(12, 54, 2),
  bottomYMm: createRange(-46, -6, 2),
};

/** Scores are in square millimetres of skin; priors are per squared millimetre of deviation. */
const HAIR_SCORE = -0.12;
const WIDTH_PRIOR = 1.1;
const HEIGHT_PRIOR = 0.25;
const POSITION_PRIOR = 0.15;

/** Hair is sampled at these fractions of the ear's height, from the top, and of its width. */
const PROBE_ROWS = createRange(0.05, 0.95, 0.05).reverse();
const PROBE_COLUMNS = [0.4, 0.6, 0.8];
const MAX_BARE_HAIR_FRACTION = 0.45;
/** An ear is bare unless its top rows exceed `MAX_BARE_HAIR_FRACTION` by this sum. */
const MIN_HAIR_EXCESS = 0.6;
/** An ear that is bare over less than this fraction of its height is rebuilt as a whole. */
const MIN_BARE_FRACTION = 0.35;
const MAX_SNAP_MM = 5;
const SNAP_SMOOTHING_MM = 5;

/** Maps fractions of the ear's width and height to millimetres. */
function getEarPoint(shape: EarShape, across: number, up: number): Vector2 {
  const y = lerp(shape.bottomYMm, shape.topYMm, up);
  return new Vector2(shape.rootXMm + shape.rootSlope * y + across * shape.widthMm, y);
}

function fitRootLine(sampleHead: SideSampler): Pick<EarShape, "rootXMm" | "rootSlope"> {
  const [lowerX, upperX] = ROOT_Y_MM.map(
    (y) => ROOT_COLUMNS_MM.find((x) => sampleHead(x, y) < 0.5) ?? AVERAGE_EAR.tipXMm,
  );
  const rootSlope = (upperX - lowerX) / (ROOT_Y_MM[1] - ROOT_Y_MM[0]);
  return { rootXMm: lowerX - rootSlope * ROOT_Y_MM[0], rootSlope };
}

function fitShape(
  sampleHead: SideSampler,
  sampleSkin: SideSampler,
  sampleHair: SideSampler,
): EarShape {
  const root = fitRootLine(sampleHead);
  const cumulativeScores = ROWS_MM.map((y) => {
    const sums = [0];
    for (let offset = 0; offset < MAX_WIDTH_MM; offset++) {
      const x = root.rootXMm + root.rootSlope * y + offset + 0.5;
      const skin = sampleSkin(x, y);
      const hair = sampleHair(x, y);
      sums.push(sums[offset] + skin + HAIR_SCORE * hair - (1 - skin - hair));
    }
    return sums;
  });
  const { bottomYMm, topYMm, tipXMm } = AVERAGE_EAR;
  // A turned head moves the edge of the face, but not the tip of the ear.
  const widthMm = clamp(tipXMm - root.rootXMm, MIN_WIDTH_MM, MAX_EXPECTED_WIDTH_MM);
  const fitted = maximizeScore({ widthMm, topYMm, bottomYMm }, CANDIDATES, (shape) => {
    const heightMm = shape.topYMm - shape.bottomYMm;
    let score = -WIDTH_PRIOR * (shape.widthMm - widthMm) ** 2;
    score -= HEIGHT_PRIOR * (heightMm - topYMm + bottomYMm) ** 2;
    score -= POSITION_PRIOR * (shape.bottomYMm - bottomYMm) ** 2;
    ROWS_MM.forEach((y, row) => {
      const up = (y - shape.bottomYMm) / heightMm;
      if (up >= 0 && up <= 1)
        score +=
          ROW_STEP_MM *
          cumulativeScores[row][Math.round(shape.widthMm * evaluateCurve(PROFILE, up))];
    });
    return score;
  });
  return Object.assign(root, fitted);
}

/** Returns the height that best separates hair above from skin below. */
function findHiddenHeight(shape: EarShape, sampleHair: SideSampler): number {
  let bareFraction = 1;
  let excess = 0;
  let maxExcess = MIN_HAIR_EXCESS;
  for (const up of PROBE_ROWS) {
    const points = PROBE_COLUMNS.map((across) =>
      getEarPoint(shape, across * evaluateCurve(PROFILE, up), up),
    );
    excess += computeMean(points.map(({ x, y }) => sampleHair(x, y))) - MAX_BARE_HAIR_FRACTION;
    if (excess <= maxExcess) continue;
    maxExcess = excess;
    bareFraction = up;
  }
  if (bareFraction === 1) return Infinity;
  return bareFraction < MIN_BARE_FRACTION
    ? -Infinity
    : lerp(shape.bottomYMm, shape.topYMm, bareFraction);
}

export function fitEar(
  { bust, skinMask, hairMask }: HairAnalysis,
  headMask: Plane,
  side: Side,
): Ear {
  const sampleSkin = createSideSampler(bust, skinMask, side);
  const sampleHair = createSideSampler(bust, hairMask, side);
  const shape = fitShape(createSideSampler(bust, headMask, side), sampleSkin, sampleHair);
  const hiddenAboveYMm = findHiddenHeight(shape, sampleHair);
  const template = UNIT_OUTLINE.map(({ x, y }) => getEarPoint(shape, x, y));
  const rim =
    hiddenAboveYMm === Infinity
      ? snapOutline(template, sampleSkin, MAX_SNAP_MM, SNAP_SMOOTHING_MM)
      : template;
  const roots = [rim[rim.length - 1], rim[0]].map(
    ({ x, y }) => new Vector2(x - ROOT_OVERLAP_MM, y),
  );
  return { side, hiddenAboveYMm, outline: [...rim, ...roots], ...shape };
}
