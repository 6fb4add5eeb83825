/** Eyelids, nostrils and lips, which the face mesh is too coarse to define. Units are millimetres. */
import { clamp, evaluateGaussian, smoothstep } from "../math/scalar";
import { createSpline, sumBumps, type Bump } from "./relief";

const SOFT_FORMS: readonly Bump[] = Object.values({
  eyeball: { x: 32, y: 27, sigmaX: 9, sigmaY: 7, height: 3.6 },
  innerEyeHollow: { x: 16, y: 30, sigmaX: 5, sigmaY: 7, height: -2.2 },
  browRidge: { x: 34, y: 45, sigmaX: 15, sigmaY: 4.5, height: 1.5 },
  nostril: { x: 8.6, y: -16.4, sigmaX: 2.8, sigmaY: 1.2, height: -3.5 },
  philtrumGroove: { x: 0, y: -29.5, sigmaX: 2.4, sigmaY: 3.6, height: -0.9 },
  philtrumRidge: { x: 5.2, y: -30, sigmaX: 2.2, sigmaY: 4, height: 0.4 },
  mouthCorner: { x: 25.5, y: -40.4, sigmaX: 2.6, sigmaY: 2.8, height: -1.3 },
  lowerLipHollow: { x: 0, y: -58, sigmaX: 12, sigmaY: 4, height: -1.6 },
  cheekbone: { x: 50, y: 4, sigmaX: 14, sigmaY: 11, height: 2.2 },
  cheekHollow: { x: 49, y: -33, sigmaX: 12, sigmaY: 17, height: -3 },
  chin: { x: 0, y: -77, sigmaX: 14, sigmaY: 9, height: 2.5 },
});

const EYE = {
  innerX: 17,
  outerX: 47.5,
  recess: 1.7,
  edgeWidth: 0.9,
  creaseDepth: 0.8,
  creaseSigma: 0.9,
  minCreaseWeight: 0.1,
};
const getUpperLidY = createSpline([
  [17, 24.6],
  [22, 29.2],
  [30, 32],
  [40, 30.8],
  [47.5, 26.4],
]);
const getLowerLidY = createSpline([
  [17, 24.6],
  [23, 23],
  [32, 21.6],
  [41, 23],
  [47.5, 26.4],
]);
const getCreaseY = createSpline([
  [14, 25.5],
  [20, 31.6],
  [30, 35.8],
  [41, 34.4],
  [51, 27.6],
]);

const NOSE_WING = { x: 12.4, y: -10.6, radiusX: 6.6, radiusY: 7.6, height: 3.6 };
/** Fractions of the wing's radii. */
const NOSE_WING_EDGE = { outer: 1.05, inner: 0.5 };

const LIPS = {
  halfWidth: 25.5,
  upperHeight: 1.4,
  lowerHeight: 2.2,
  seamDepth: 1.6,
  seamSigma: 0.7,
  seamFadeFullness: 0.3,
  upperMargin: 2,
  profileExponent: 1.35,
  upperSkewExponent: 1.6,
};
const getUpperLipY = createSpline([
  [-5.5, -33.2],
  [0, -34.5],
  [5.5, -33.2],
  [13, -35],
  [20, -38.2],
  [25.5, -40.5],
]);
const getSeamY = createSpline([
  [-7, -41.1],
  [0, -42],
  [7, -41.1],
  [17, -41.6],
  [25.5, -40.6],
]);
const getLowerLipY = createSpline([
  [-9, -52],
  [0, -53],
  [9, -52],
  [18, -47.6],
  [25.5, -40.7],
]);

function getEyeRelief(x: number, y: number): number {
  const insideMm = Math.min(getUpperLidY(x) - y, y - getLowerLidY(x));
  const creaseWeight = evaluateGaussian(
    x - (EYE.innerX + EYE.outerX) / 2,
    (EYE.outerX - EYE.innerX) / 3,
  );
  const crease = creaseWeight * evaluateGaussian(y - getCreaseY(x), EYE.creaseSigma);
  return (
    -EYE.recess * smoothstep(0, EYE.edgeWidth, insideMm) -
    EYE.creaseDepth * smoothstep(EYE.minCreaseWeight, 1, crease)
  );
}

function getNoseWingRelief(x: number, y: number): number {
  const radius = Math.hypot(
    (x - NOSE_WING.x) / NOSE_WING.radiusX,
    (y - NOSE_WING.y) / NOSE_WING.radiusY,
  );
  // The wing merges into the tip on its inner side and ends in a crease on its outer side.
  const outerWeight = smoothstep(-NOSE_WING.radiusX, NOSE_WING.radiusX, x - NOSE_WING.x);
  return (
    NOSE_WING.height * outerWeight * smoothstep(NOSE_WING_EDGE.outer, NOSE_WING_EDGE.inner, radius)
  );
}

/** `fraction` runs from 0 at the seam of the lips to 1 at their border. */
function getLipProfile(fraction: number): number {
  return Math.sin(Math.PI * clamp(fraction)) ** LIPS.profileExponent;
}

function getLipRelief(x: number, y: number): number {
  const fullness = Math.max(0, 1 - (x / LIPS.halfWidth) ** 2);
  const seamY = getSeamY(x);
  const upperFraction = clamp((y - seamY) / (getUpperLipY(x) + LIPS.upperMargin - seamY));
  const upper = LIPS.upperHeight * getLipProfile(upperFraction ** LIPS.upperSkewExponent);
  const lower = LIPS.lowerHeight * getLipProfile((y - seamY) / (getLowerLipY(x) - seamY));
  const seam = LIPS.seamDepth * evaluateGaussian(y - seamY, LIPS.seamSigma);
  return fullness * (upper + lower) - smoothstep(0, LIPS.seamFadeFullness, fullness) * seam;
}

/** Returns the height to add to the smoothed face mesh at (x, y). */
export function getFeatureRelief(signedX: number, y: number): number {
  const x = Math.abs(signedX);
  return (
    sumBumps(SOFT_FORMS, x, y) + getEyeRelief(x, y) + getNoseWingRelief(x, y) + getLipRelief(x, y)
  );
}
