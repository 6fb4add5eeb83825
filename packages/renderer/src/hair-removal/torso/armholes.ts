/** The bare arms of a sleeveless garment: two mirrored curves from the shoulder to the armpit. */
import { Vector2 } from "three";
import { computePriorCost, maximizeScore } from "../../math/coordinate-ascent";
import { createRange, lerp, smoothstep } from "../../math/scalar";
import { fitContour } from "./active-contour";
import type { Body } from "./body-outline";
import { SIDES, type Side } from "../outline-fitting";
import { FAR_MM, EVIDENCE_ROWS_MM, type BareRegion, type SkinEvidence } from "./skin-evidence";

interface Armholes {
  /** Distances from the garment's axis, on the shoulder and at the armpit. */
  readonly topXMm: number;
  readonly bottomXMm: number;
  /** Offset of the garment's axis from the neck's. */
  readonly shiftMm: number;
}

const AVERAGE_ARMHOLES: Armholes = { topXMm: 150, bottomXMm: 175, shiftMm: 0 };
const CANDIDATES: Record<keyof Armholes, number[]> = {
  bottomXMm: createRange(120, 250, 5),
  topXMm: createRange(65, 240, 5),
  shiftMm: createRange(-50, 50, 5),
};
/** Scores are in square millimetres of skin; priors are per squared millimetre of deviation. */
const PRIOR_WEIGHTS: Armholes = { topXMm: 0.02, bottomXMm: 0.03, shiftMm: 0.3 };
/** Heights relative to `Body.shoulderYMm`. */
const TOP_MM = 30;
const ARMPIT_MM = -190;
const MIN_BARE_ARM_AREA_MM2 = 300;

function getArmholeX(body: Body, armholes: Armholes, side: Side, yMm: number): number {
  const descent = smoothstep(TOP_MM, ARMPIT_MM, yMm - body.shoulderYMm);
  return (
    body.neckCenterXMm +
    armholes.shiftMm +
    side * lerp(armholes.topXMm, armholes.bottomXMm, descent)
  );
}

/** The armholes begin at least `minTopXMm` from the neck's axis. */
export function fitBareArms(body: Body, evidence: SkinEvidence, minTopXMm: number): BareRegion[] {
  const measureSkinMm2 = (armholes: Armholes, side: Side) =>
    EVIDENCE_ROWS_MM.reduce((sum, y, row) => {
      const x = getArmholeX(body, armholes, side, y);
      return (
        sum + side * (evidence.integrateRow(row, side * FAR_MM) - evidence.integrateRow(row, x))
      );
    }, 0);
  const armholes = maximizeScore(AVERAGE_ARMHOLES, CANDIDATES, (candidate) =>
    candidate.topXMm - Math.abs(candidate.shiftMm) < minTopXMm
      ? -Infinity
      : measureSkinMm2(candidate, -1) +
        measureSkinMm2(candidate, 1) -
        computePriorCost(candidate, AVERAGE_ARMHOLES, PRIOR_WEIGHTS),
  );
  if (SIDES.every((side) => measureSkinMm2(armholes, side) < MIN_BARE_ARM_AREA_MM2)) return [];
  return SIDES.filter((side) => measureSkinMm2(armholes, side) > -MIN_BARE_ARM_AREA_MM2).map(
    (side) => {
      const rowsMm = side > 0 ? EVIDENCE_ROWS_MM.toReversed() : EVIDENCE_ROWS_MM;
      const template = rowsMm.map((y) => new Vector2(getArmholeX(body, armholes, side, y), y));
      const corners = [-side, side].map((end) => new Vector2(side * FAR_MM, end * FAR_MM));
      return {
        score: measureSkinMm2(armholes, side),
        polygon: [...fitContour(template, evidence.sampleEvidence), ...corners],
      };
    },
  );
}
