/**
 * The outline of the garment: a symmetric superellipse for the neckline and the armholes,
 * fitted to the visible skin and fabric and then deformed to follow their boundary.
 */
import { Vector2 } from "three";
import { generatePlane, type Plane, type Point } from "../../image/plane";
import { computePolygonInsetMm } from "../../image/polygon-distance";
import { computePriorCost, maximizeScore } from "../../math/coordinate-ascent";
import { clamp, createRange } from "../../math/scalar";
import { findMaxIndex } from "../../math/statistics";
import { fitContour } from "./active-contour";
import { fitBareArms } from "./armholes";
import { getShoulderY, type Body } from "./body-outline";
import { projectBodyPoints } from "./body-space";
import { SIDES, type Side } from "../outline-fitting";
import { collectSkinEvidence, FAR_MM, EVIDENCE_ROWS_MM, type SkinEvidence } from "./skin-evidence";
import type { Subject } from "../subject";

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

const MIN_HEIGHT_MM = 30;
const PROFILE_STEP_COUNT = 1024;
const MAX_INSET_MM = 14;

const AVERAGE_NECKLINE: Neckline = { gapMm: 20, depthMm: 55, exponent: 2, skewMm: 0 };
/** The score has a local maximum for each kind of garment, so the search starts from each. */
const INITIAL_NECKLINES: Neckline[] = [
  AVERAGE_NECKLINE,
  ...[-25, 25].map((skewMm) => ({ gapMm: 8, depthMm: 30, exponent: 1, skewMm })),
  { gapMm: 30, depthMm: 160, exponent: 1.2, skewMm: 0 },
];
const SEGMENT_COUNT = 32;
const CANDIDATES: Record<keyof Neckline, number[]> = {
  depthMm: [...createRange(-50, 120, 5), ...createRange(130, 330, 10)],
  gapMm: createRange(0, 92, 4),
  exponent: [1, 1.2, 1.5, 2, 2.5, 4],
  skewMm: createRange(-60, 60, 5),
};
/** Scores are in square millimetres that agree; priors are per squared unit of deviation. */
const PRIOR_WEIGHTS: Neckline = { gapMm: 0.12, depthMm: 0.004, exponent: 40, skewMm: 0.1 };
/** A strapless neckline is accepted only if this much visible skin rules out straps. */
const STRAPLESS = { gapMm: 240, exponent: 4, costMm2: 600 };

const MIN_STRAP_WIDTH_MM = 12;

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

function measureSkinMm2(body: Body, neckline: Neckline, { integrateRow }: SkinEvidence): number {
  const getOpening = createOpening(body, neckline);
  const bottomYMm = body.shoulderYMm - neckline.depthMm;
  let areaMm2 = 0;
  for (
    let row = EVIDENCE_ROWS_MM.length - 1;
    row >= 0 && EVIDENCE_ROWS_MM[row] > bottomYMm;
    row--
  ) {
    const y = EVIDENCE_ROWS_MM[row];
    areaMm2 += integrateRow(row, getOpening(1, y)) - integrateRow(row, getOpening(-1, y));
  }
  return areaMm2;
}

function selectBest(necklines: readonly Neckline[], computeScore: (neckline: Neckline) => number) {
  const scores = necklines.map(computeScore);
  const bestIndex = findMaxIndex(scores);
  return { neckline: necklines[bestIndex], score: scores[bestIndex] };
}

/** Returns the polygon of the bare neck and chest. */
function traceOpening(body: Body, neckline: Neckline, { sampleEvidence }: SkinEvidence): Vector2[] {
  const getOpening = createOpening(body, neckline);
  const bottomYMm = body.shoulderYMm - neckline.depthMm;
  const neckBaseYMm = Math.max(
    ...SIDES.map((side) => getShoulderY(body, side * body.neckRadiusMm)),
  );
  const heightMm = Math.max(MIN_HEIGHT_MM, neckBaseYMm - bottomYMm);
  // The spacing is densest at the bottom, where a round neckline is level.
  const rowsMm = createRange(0, 1, 1 / SEGMENT_COUNT).map(
    (fraction) => bottomYMm + heightMm * fraction ** 3,
  );
  const [left, right] = SIDES.map((side) => rowsMm.map((y) => new Vector2(getOpening(side, y), y)));
  const contour = fitContour([...left.reverse(), ...right.slice(1)], sampleEvidence);
  return [new Vector2(-FAR_MM, FAR_MM), ...contour, new Vector2(FAR_MM, FAR_MM)];
}

/** Returns the body-space polygons of all that the garment leaves bare. */
function fitBarePolygons(body: Body, evidence: SkinEvidence): (readonly Point[])[] {
  const computeScore = (neckline: Neckline) =>
    measureSkinMm2(body, neckline, evidence) -
    computePriorCost(neckline, AVERAGE_NECKLINE, PRIOR_WEIGHTS);
  const { neckline, score } = selectBest(
    INITIAL_NECKLINES.map((initial) => maximizeScore(initial, CANDIDATES, computeScore)),
    computeScore,
  );
  const arms = fitBareArms(body, evidence, body.neckRadiusMm + neckline.gapMm + MIN_STRAP_WIDTH_MM);
  const strapless = selectBest(
    CANDIDATES.depthMm.map((depthMm) => ({
      gapMm: STRAPLESS.gapMm,
      depthMm,
      exponent: STRAPLESS.exponent,
      skewMm: 0,
    })),
    (candidate) => measureSkinMm2(body, candidate, evidence) - STRAPLESS.costMm2,
  );
  return strapless.score > arms.reduce((sum, arm) => sum + arm.score, score)
    ? [traceOpening(body, strapless.neckline, evidence)]
    : [traceOpening(body, neckline, evidence), ...arms.map((arm) => arm.polygon)];
}

/**
 * Returns the signed distance to the garment's edge, positive on fabric and negative on skin.
 * `confidence` is 1 where the body is in plain view.
 */
export function computeGarmentInsetMm(subject: Subject, body: Body, confidence: Plane): Plane {
  const { bust } = subject;
  const skinInsetsMm = fitBarePolygons(body, collectSkinEvidence(subject, body, confidence))
    .map((polygon) => projectBodyPoints(bust.head, polygon))
    .map((polygon) => computePolygonInsetMm(bust, polygon, bust.head.pixelsPerMm, MAX_INSET_MM));
  return generatePlane(bust, (index) => {
    let insetMm = MAX_INSET_MM;
    for (const { data } of skinInsetsMm) insetMm = Math.min(insetMm, -data[index]);
    return insetMm;
  });
}
