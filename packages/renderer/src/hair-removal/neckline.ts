/**
 * The outline of the garment: a symmetric superellipse for the neckline and a line per armhole,
 * fitted to the visible skin and fabric and then deformed to follow their boundary.
 */
import { Vector2 } from "three";
import { generatePlane, type Plane } from "../image/plane";
import { computePolygonInsetMm } from "../image/polygon-distance";
import { clamp, createRange } from "../math/scalar";
import { fitContour } from "./active-contour";
import { getShoulderY, type Body } from "./body-outline";
import { createBodySampler, projectBodyPoints, type BodySampler } from "./body-space";
import { computePriorCost, maximizeScore, SIDES, type Side } from "./outline-fitting";
import type { Subject } from "./subject";

interface Neckline {
  /** Distance from the neck at which the neckline crosses each shoulder. */
  readonly gapMm: number;
  /** Distance of its lowest point below `Body.shoulderYMm`; negative for a high collar. */
  readonly depthMm: number;
  /** 1 for a V, 2 for a round neckline and 4 for a square one. */
  readonly exponent: number;
  /** Offset of its lowest point from the neck's axis, as on a turned body. */
  readonly skewMm: number;
}

/** Returns the evidence of skin, in square millimetres, left of `xMm` in a row of `ROWS_MM`. */
type RowIntegral = (rowIndex: number, xMm: number) => number;

const STEP_MM = 4;
const COLUMNS_MM = createRange(-260, 260, STEP_MM);
const ROWS_MM = createRange(-400, -60, STEP_MM);
const FAR_MM = 700;
const MIN_HEIGHT_MM = 30;
const PROFILE_STEP_COUNT = 1024;
const MAX_INSET_MM = 14;

const AVERAGE_NECKLINE: Neckline = { gapMm: 20, depthMm: 55, exponent: 2, skewMm: 0 };
/** The score has a local maximum for each kind of garment, so the search starts from each. */
const INITIAL_NECKLINES: Neckline[] = [
  AVERAGE_NECKLINE,
  ...[-30, 0, 30].map((skewMm) => ({ gapMm: 8, depthMm: 30, exponent: 1, skewMm })),
  { gapMm: 30, depthMm: 160, exponent: 1.2, skewMm: 0 },
  { gapMm: 240, depthMm: 160, exponent: 4, skewMm: 0 },
];
const CANDIDATES: Record<keyof Neckline, number[]> = {
  depthMm: [...createRange(-50, 120, 5), ...createRange(130, 330, 10)],
  gapMm: [...createRange(0, 80, 4), 100, 120, 160, 240],
  exponent: [1, 1.2, 1.5, 2, 2.5, 4],
  skewMm: createRange(-60, 60, 5),
};
/** Scores are in square millimetres that agree; priors are per squared unit of deviation. */
const PRIOR_WEIGHTS: Neckline = { gapMm: 0.12, depthMm: 0.004, exponent: 40, skewMm: 0.1 };
/** Bare shoulders are far from the average, but common. */
const MAX_PRIOR_COST = 700;

/** Distances of an armhole from the neck's axis. The largest lies beyond the arm: a sleeve. */
const ARMHOLE_DISTANCES_MM = createRange(84, 300, STEP_MM).reverse();
const MIN_BARE_ARM_AREA_MM2 = 300;

function integrateRows(sampleEvidence: BodySampler): RowIntegral {
  const sums = ROWS_MM.map((y) => {
    let sum = 0;
    return COLUMNS_MM.map((x) => (sum += sampleEvidence(x - STEP_MM / 2, y) * STEP_MM ** 2));
  });
  return (rowIndex, xMm) =>
    sums[rowIndex][clamp(Math.round((xMm - COLUMNS_MM[0]) / STEP_MM), 0, COLUMNS_MM.length - 1)];
}

/** Per exponent, the relative half width over the fraction of the way down. */
const PROFILES = new Map(
  CANDIDATES.exponent.map((exponent) => [
    exponent,
    createRange(0, 1, 1 / PROFILE_STEP_COUNT).map(
      (descent) => (1 - descent ** exponent) ** (1 / exponent),
    ),
  ]),
);

/** Returns a function that gives the x of one side of the opening at a height. */
function createOpening(body: Body, { gapMm, depthMm, exponent, skewMm }: Neckline) {
  const radiusMm = body.neckRadiusMm + gapMm;
  const bottomYMm = body.shoulderYMm - depthMm;
  const crossingYMm = (getShoulderY(body, -radiusMm) + getShoulderY(body, radiusMm)) / 2;
  const heightMm = Math.max(MIN_HEIGHT_MM, crossingYMm - bottomYMm);
  const profile = PROFILES.get(exponent) ?? [];
  return (side: Side, yMm: number) => {
    const descent = clamp(1 - (yMm - bottomYMm) / heightMm);
    const halfWidthMm = radiusMm * profile[Math.round(descent * PROFILE_STEP_COUNT)];
    return body.neckCenterXMm + skewMm * descent + side * halfWidthMm;
  };
}

function fitNeckline(body: Body, integrateRow: RowIntegral): Neckline {
  const computeScore = (neckline: Neckline) => {
    const getOpening = createOpening(body, neckline);
    let score = -Math.min(
      MAX_PRIOR_COST,
      computePriorCost(neckline, AVERAGE_NECKLINE, PRIOR_WEIGHTS),
    );
    for (
      let row = ROWS_MM.length - 1;
      row >= 0 && ROWS_MM[row] > body.shoulderYMm - neckline.depthMm;
      row--
    ) {
      const y = ROWS_MM[row];
      score += integrateRow(row, getOpening(1, y)) - integrateRow(row, getOpening(-1, y));
    }
    return score;
  };
  return INITIAL_NECKLINES.map((initial) =>
    maximizeScore(initial, CANDIDATES, computeScore),
  ).reduce((best, neckline) => (computeScore(neckline) > computeScore(best) ? neckline : best));
}

/** Returns the polygon of the bare neck and chest. */
function traceOpening(body: Body, neckline: Neckline, sampleEvidence: BodySampler): Vector2[] {
  const getOpening = createOpening(body, neckline);
  const bottomYMm = body.shoulderYMm - neckline.depthMm;
  const neckBaseYMm = Math.max(
    ...SIDES.map((side) => getShoulderY(body, side * body.neckRadiusMm)),
  );
  const heightMm = Math.max(MIN_HEIGHT_MM, neckBaseYMm - bottomYMm);
  // The spacing is densest at the bottom, where a round neckline is level.
  const rowsMm = createRange(0, 1, 1 / 32).map((fraction) => bottomYMm + heightMm * fraction ** 3);
  const [left, right] = SIDES.map((side) => rowsMm.map((y) => new Vector2(getOpening(side, y), y)));
  const contour = fitContour([...left.reverse(), ...right.slice(1)], sampleEvidence);
  return [new Vector2(-FAR_MM, FAR_MM), ...contour, new Vector2(FAR_MM, FAR_MM)];
}

/** Returns the distance from the neck's axis beyond which the arm is bare, if it is. */
function fitArmholeMm(body: Body, side: Side, integrateRow: RowIntegral): number | undefined {
  const areasMm2 = ARMHOLE_DISTANCES_MM.map((distanceMm) => {
    const x = body.neckCenterXMm + side * distanceMm;
    return ROWS_MM.reduce(
      (sum, _, row) => sum + side * (integrateRow(row, side * FAR_MM) - integrateRow(row, x)),
      0,
    );
  });
  const maxAreaMm2 = Math.max(...areasMm2);
  if (maxAreaMm2 < MIN_BARE_ARM_AREA_MM2) return undefined;
  return ARMHOLE_DISTANCES_MM.find(
    (_, index) => areasMm2[index] > maxAreaMm2 - MIN_BARE_ARM_AREA_MM2 / 3,
  );
}

/** Returns the polygon of a bare arm. */
function traceArm(side: Side, armholeXMm: number, sampleEvidence: BodySampler): Vector2[] {
  const ends = [new Vector2(armholeXMm, 0), new Vector2(armholeXMm, -FAR_MM)];
  const [start, end] = side > 0 ? ends : ends.reverse();
  const corners = [end, start].map(({ y }) => new Vector2(side * FAR_MM, y));
  return [...fitContour([start, end], sampleEvidence), ...corners];
}

/**
 * Returns the signed distance to the garment's edge, positive on fabric and negative on skin.
 * `visible` is 1 where the body is in view.
 */
export function computeGarmentInsetMm(subject: Subject, body: Body, visible: Plane): Plane {
  const { bust, skinMask, clothingMask } = subject;
  const evidence = generatePlane(
    bust,
    (index) => visible.data[index] * (skinMask.data[index] - clothingMask.data[index]),
  );
  const sampleEvidence = createBodySampler(bust, evidence);
  const integrateRow = integrateRows(sampleEvidence);
  const armholeXsMm = SIDES.map(
    (side) => body.neckCenterXMm + side * (fitArmholeMm(body, side, integrateRow) ?? Infinity),
  );
  const neckline = fitNeckline(body, integrateRow);
  const arms = SIDES.flatMap((side, sideIndex) =>
    Number.isFinite(armholeXsMm[sideIndex])
      ? [traceArm(side, armholeXsMm[sideIndex], sampleEvidence)]
      : [],
  );
  const skinInsetsMm = [traceOpening(body, neckline, sampleEvidence), ...arms]
    .map((polygon) => projectBodyPoints(bust.head, polygon))
    .map((polygon) => computePolygonInsetMm(bust, polygon, bust.head.pixelsPerMm, MAX_INSET_MM));
  return generatePlane(bust, (index) => {
    let insetMm = MAX_INSET_MM;
    for (const { data } of skinInsetsMm) insetMm = Math.min(insetMm, -data[index]);
    return insetMm;
  });
}
