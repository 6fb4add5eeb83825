/** Neck and shoulders: a smooth union of two solids, blended by their squared half thickness. */
import { evaluateCurve, evaluateGaussian, smoothstep, type Curve } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { computeSmoothMax, createSpline, sumBumps, type Bump } from "./relief";

const AXIS_Z_MM = -46;
const NECK_RADIUS_MM = 49;
const CHEST_HALF_THICKNESS_MM = 105;
/** The chest reaches most of its thickness this far below the shoulder line. */
const CHEST_RISE_MM = 130;
const BLEND_RADIUS_MM2 = 2700;
const getShoulderY = createSpline([
  [-50, -128],
  [0, -120],
  [50, -128],
  [110, -148],
  [170, -166],
  [205, -194],
  [225, -270],
  [235, -420],
]);

const getClavicleY = createSpline([
  [0, -170],
  [20, -168],
  [60, -163],
  [110, -165],
  [170, -172],
]);
const getClavicleHeight = createSpline([
  [0, 0],
  [6, 0.5],
  [22, 3],
  [70, 4],
  [120, 2],
  [160, 0],
]);
const CLAVICLE_SIGMA_MM = 6.5;
/** The sternocleidomastoid muscle runs from the breastbone to behind the ear. */
const NECK_MUSCLE_X_BY_Y: Curve = [
  [-190, 8],
  [-60, 52],
];
const NECK_MUSCLE = { heightMm: 1.8, sigmaMm: 8, startYMm: -174, fullYMm: -135 };
const SOFT_FORMS: readonly Bump[] = Object.values({
  sternalNotch: { x: 0, y: -159, sigmaX: 8, sigmaY: 9, height: -2.5 },
  clavicleHollow: { x: 56, y: -150, sigmaX: 20, sigmaY: 8, height: -2.5 },
});

/** Returns the head-space z of the neck and shoulders at (x, y), or `FAR_DEPTH` beside them. */
export function getBodyDepth(signedX: number, y: number): number {
  const x = Math.abs(signedX);
  if (y > 0) return FAR_DEPTH;
  const neck = NECK_RADIUS_MM ** 2 - x ** 2;
  const chest =
    CHEST_HALF_THICKNESS_MM ** 2 * (1 - Math.exp((y - getShoulderY(x)) / CHEST_RISE_MM));
  const squaredHalfThickness = computeSmoothMax(neck, chest, BLEND_RADIUS_MM2);
  if (squaredHalfThickness <= 0) return FAR_DEPTH;

  const clavicle = getClavicleHeight(x) * evaluateGaussian(y - getClavicleY(x), CLAVICLE_SIGMA_MM);
  const muscleX = evaluateCurve(NECK_MUSCLE_X_BY_Y, y);
  const muscle =
    NECK_MUSCLE.heightMm *
    smoothstep(NECK_MUSCLE.startYMm, NECK_MUSCLE.fullYMm, y) *
    (evaluateGaussian(x - muscleX, NECK_MUSCLE.sigmaMm) +
      evaluateGaussian(x + muscleX, NECK_MUSCLE.sigmaMm));
  return (
    AXIS_Z_MM + Math.sqrt(squaredHalfThickness) + clavicle + muscle + sumBumps(SOFT_FORMS, x, y)
  );
}
