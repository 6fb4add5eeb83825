/** The typical shading of a shaved lower face, which gives filled skin its relief. */
import { LEFT_MOUTH_CORNER_INDEX, RIGHT_MOUTH_CORNER_INDEX } from "@facewise/face";
import { createPlane, type Plane } from "../image/plane";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { LowerFace } from "./lower-face";

/** Brightness relative to the middle of the face. */
const BRIGHTNESS_BY_U: Curve = [
  [20, 1],
  [36, 0.97],
  [54, 0.85],
  [68, 0.7],
  [90, 0.6],
];
const BRIGHTNESS_BY_OUTLINE_DISTANCE: Curve = [
  [-24, 1],
  [-13, 0.96],
  [-6, 0.88],
  [-1.5, 0.74],
  [1.5, 0.47],
  [8, 0.46],
  [22, 0.64],
  [40, 0.76],
];
/** Toward the ears, `BRIGHTNESS_BY_U` already accounts for the curve of the jaw. */
const JAW_CURVE_WEIGHT_BY_U: Curve = [
  [20, 1],
  [60, 0.7],
  [90, 0.15],
];
/** Frontal light, which brightens the neck, also leaves less shadow under the jaw. */
const JAW_CONTRAST_BY_NECK_BRIGHTNESS: Curve = [
  [0.6, 1.05],
  [0.9, 0.72],
];
const LIT_SKIN_QUANTILE = 0.85;
const SAMPLE_STEP = 7;

/** Gaussian highlights and shadows on both halves of the chart, in millimetres. */
const RELIEF_FEATURES = Object.values({
  noseShadow: { u: 0, v: -20, sigmaU: 14, sigmaV: 2.5, gain: -0.14 },
  philtrumGroove: { u: 0, v: -27, sigmaU: 2.2, sigmaV: 4, gain: -0.07 },
  philtrumRidge: { u: 5.5, v: -30, sigmaU: 2.5, sigmaV: 4, gain: 0.06 },
  mouthCorner: { u: 25, v: -43, sigmaU: 3.5, sigmaV: 5, gain: -0.14 },
  lowerLipShadow: { u: 0, v: -57, sigmaU: 13, sigmaV: 3.2, gain: -0.2 },
  chinHighlight: { u: 0, v: -73, sigmaU: 11, sigmaV: 6.5, gain: 0.09 },
  chinSide: { u: 30, v: -70, sigmaU: 6, sigmaV: 11, gain: -0.04 },
});

const NASOLABIAL_U_BY_V: Curve = [
  [-68, 33],
  [-56, 37],
  [-44, 37.5],
  [-32, 34.5],
  [-22, 29],
  [-12, 21],
];
const NASOLABIAL_WEIGHT_BY_V: Curve = [
  [-68, 0],
  [-42, 0.7],
  [-20, 1],
  [-8, 0],
];
/** A smile widens the mouth and deepens the fold. */
const NASOLABIAL_GAIN_BY_MOUTH_WIDTH_MM: Curve = [
  [52, -0.03],
  [68, -0.17],
];
const NASOLABIAL_HALF_WIDTH_MM = 1.8;
const MAX_RELIEF_U_MM = 50;
const MOUTH_CORNER_INDICES = [LEFT_MOUTH_CORNER_INDEX, RIGHT_MOUTH_CORNER_INDEX];

function computeRelief(u: number, v: number, nasolabialGain: number): number {
  const foldDistance = (u - evaluateCurve(NASOLABIAL_U_BY_V, v)) / NASOLABIAL_HALF_WIDTH_MM;
  let relief =
    1 +
    (nasolabialGain * evaluateCurve(NASOLABIAL_WEIGHT_BY_V, v)) / (1 + foldDistance * foldDistance);
  for (const feature of RELIEF_FEATURES) {
    const offsetU = (u - feature.u) / feature.sigmaU;
    const offsetV = (v - feature.v) / feature.sigmaV;
    relief += feature.gain * Math.exp(-(offsetU * offsetU + offsetV * offsetV) / 2);
  }
  return relief;
}

/** Returns the brightness of the lit neck relative to the face, or 0 if no neck shows. */
function measureNeckBrightness({ chart, image, skinMask, outlineDistanceMm }: LowerFace): number {
  const neckValues: number[] = [];
  const faceValues: number[] = [];
  const red = image.channels[0].data;
  for (let index = 0; index < red.length; index += SAMPLE_STEP) {
    if (skinMask.data[index] < 1 || Math.abs(chart.u.data[index]) > MAX_RELIEF_U_MM) continue;
    (outlineDistanceMm.data[index] > 0 ? neckValues : faceValues).push(red[index]);
  }
  return (
    computeQuantile(neckValues, LIT_SKIN_QUANTILE) /
    (computeQuantile(faceValues, LIT_SKIN_QUANTILE) || 1)
  );
}

export function renderSkinShading(face: LowerFace): Plane {
  const { chart, outlineDistanceMm } = face;
  const contrast = evaluateCurve(JAW_CONTRAST_BY_NECK_BRIGHTNESS, measureNeckBrightness(face));
  const [leftCorner, rightCorner] = MOUTH_CORNER_INDICES.map(
    (index) => chart.surface.points[index],
  );
  const nasolabialGain = evaluateCurve(
    NASOLABIAL_GAIN_BY_MOUTH_WIDTH_MM,
    rightCorner.x - leftCorner.x,
  );
  const shading = createPlane(chart.viewport);
  for (let index = 0; index < shading.data.length; index++) {
    const u = Math.abs(chart.u.data[index]);
    const jawCurve = evaluateCurve(BRIGHTNESS_BY_OUTLINE_DISTANCE, outlineDistanceMm.data[index]);
    const relief =
      u < MAX_RELIEF_U_MM && outlineDistanceMm.data[index] < 0
        ? computeRelief(u, chart.v.data[index], nasolabialGain)
        : 1;
    shading.data[index] =
      evaluateCurve(BRIGHTNESS_BY_U, u) *
      lerp(1, jawCurve, contrast * evaluateCurve(JAW_CURVE_WEIGHT_BY_U, u)) *
      relief;
  }
  return shading;
}
