/**
 * A shading model of the bare head: falloff toward the outline, the hollows around the eyes and the
 * light's lateral slope. The photo divided by it is an albedo that is nearly even on bare skin.
 */
import type { Bust } from "../../hair/bust";
import { blurPlane } from "../../image/blur";
import { computeTrimmedMean, type Rgb } from "../../image/color";
import { computeInsetMm } from "../../image/distance";
import { createImage, getPixel, type Image } from "../../image/image";
import { createPlane, getPixelIndex, type Plane } from "../../image/plane";
import { drawStroke } from "../../image/strokes";
import { clamp, createRange, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import { BARE_SKIN_INDICES } from "../../scene/face-mesh";
import type { Scene } from "../../scene/scene";
import { findBlondPixels } from "./blond-hair";
import { measureFaceLight } from "../face-light";
import { findStrandAngles } from "./face-strands";
import type { Subject } from "../subject";

/** Planes lie on the grid of the subject's bust. */
export interface SkinModel {
  /** The factor by which each channel of the albedo is multiplied in the photo. */
  readonly shading: Image;
  readonly albedo: Image;
  /** Of the parts of the face that are turned toward the light. */
  readonly litAlbedo: Rgb;
  /** The albedo relative to that of bare skin. */
  readonly brightness: Plane;
  /** Distance to the head's outline, from inside. */
  readonly insetMm: Plane;
  /** See `findStrandAngles`. */
  readonly strandAnglesDeg: Plane;
  /** See `findBlondPixels`. */
  readonly blondMask: Plane;
}

/** Brightness over the position from the middle of the face (0) to its outline (1). */
const FOREHEAD_FALLOFF: Curve = [
  [0, 1.04],
  [0.25, 1.01],
  [0.48, 0.92],
  [0.68, 0.79],
  [0.85, 0.72],
  [1, 0.63],
];
const CHEEK_FALLOFF: Curve = [
  [0.48, 1],
  [0.62, 0.95],
  [0.76, 0.85],
  [0.9, 0.72],
  [1, 0.6],
];
const TABLE_STEP_COUNT = 128;
const [FOREHEAD_FALLOFF_TABLE, CHEEK_FALLOFF_TABLE] = [FOREHEAD_FALLOFF, CHEEK_FALLOFF].map(
  (curve) =>
    Float32Array.from(createRange(0, 1, 1 / TABLE_STEP_COUNT), (x) => evaluateCurve(curve, x)),
);
const FOREHEAD_BLEND_Y_MM = [5, 45] as const;
/** Above this height the head also falls off toward the crown, at this rate relative to sideways. */
const DOME = { minYMm: 60, rate: 0.7 };
const FALLOFF_SIGMA_MM = 2;
/** The lateral slope is measured on the cheeks, and not extrapolated beyond them. */
const MAX_SLOPE_X_MM = 60;

/** Each runs through landmarks, given as `[left, right]`. */
const HOLLOWS = {
  aboveBrowRidge: {
    indices: [
      [151, 108, 69, 104, 68],
      [151, 337, 299, 333, 298],
    ],
    radiusMm: 8,
    brightness: 0.96,
  },
  orbit: {
    indices: [
      [244, 189, 221, 222, 223, 224, 225, 113, 226],
      [464, 413, 441, 442, 443, 444, 445, 342, 446],
    ],
    radiusMm: 10,
    brightness: 0.85,
  },
  noseRoot: {
    indices: [
      [65, 221, 189, 245, 114],
      [295, 441, 413, 465, 343],
    ],
    radiusMm: 10,
    brightness: 0.77,
  },
  upperLid: {
    indices: [
      [243, 190, 56, 28, 27, 29, 30, 247, 130, 25],
      [463, 414, 286, 258, 257, 259, 260, 467, 359, 255],
    ],
    radiusMm: 6,
    brightness: 0.72,
  },
};

/** Light scatters under the skin and its sheen fades, so shaded skin is more saturated. */
const SHADE_SATURATION_EXPONENT = 0.65;
const MAX_ABSORPTION = 1.16;

const FOREHEAD_INDICES = [9, 151, 108, 337, 69, 299];
const FOREHEAD_LEVEL_Y_MM = [35, 50] as const;
const MIN_FOREHEAD_CLEARANCE_MM = 20;
/** Luminance ranks among the skin landmarks. */
const BARE_SKIN_QUANTILES = [0.55, 0.65] as const;
const LIT_SKIN_QUANTILES = [0.6, 0.9] as const;

function computeFalloff(bust: Bust, insetMm: Plane): Plane {
  const falloff = createPlane(bust);
  for (let index = 0; index < falloff.data.length; index++) {
    const x = bust.faceX[index];
    const y = bust.faceY[index];
    const riseMm = DOME.rate * Math.max(0, y - DOME.minYMm);
    const radiusMm = Math.sqrt(x * x + riseMm * riseMm) + Number.EPSILON;
    const position = Math.floor((TABLE_STEP_COUNT * radiusMm) / (radiusMm + insetMm.data[index]));
    falloff.data[index] = lerp(
      CHEEK_FALLOFF_TABLE[position],
      FOREHEAD_FALLOFF_TABLE[position],
      smoothstep(FOREHEAD_BLEND_Y_MM[0], FOREHEAD_BLEND_Y_MM[1], y),
    );
  }
  return blurPlane(falloff, FALLOFF_SIGMA_MM * bust.head.pixelsPerMm);
}

function computeHollows(bust: Bust): Plane {
  const { imagePoints, pixelsPerMm } = bust.head;
  const hollows = createPlane(bust, 1);
  for (const { indices, radiusMm, brightness } of Object.values(HOLLOWS)) {
    for (const sideIndices of indices) {
      const path = sideIndices.map((index) => imagePoints[index]);
      const radius = radiusMm * pixelsPerMm;
      drawStroke(hollows, { path, radii: [radius, radius], value: brightness });
    }
  }
  return hollows;
}

function getShadeAbsorption(skinColor: Rgb, channelIndex: number): number {
  const deficit = (skinColor[1] + Number.EPSILON) / (skinColor[channelIndex] + Number.EPSILON);
  return clamp(deficit ** SHADE_SATURATION_EXPONENT, 1 / MAX_ABSORPTION, MAX_ABSORPTION);
}

/** Under a ceiling light the forehead is darker than the cheeks. Undefined if hair hides it. */
function measureForeheadLevel(subject: Subject, albedo: Plane): number | undefined {
  const { bust, hairDistanceMm, hairlineYMm } = subject;
  const levels = FOREHEAD_INDICES.map((index) => bust.head.imagePoints[index])
    .map(({ x, y }) => getPixelIndex(bust, x, y))
    .filter((index) => hairDistanceMm.data[index] > MIN_FOREHEAD_CLEARANCE_MM)
    .map((index) => albedo.data[index]);
  if (hairlineYMm === undefined || levels.length === 0) return undefined;
  return computeQuantile(levels, 0.5) + Number.EPSILON;
}

export function fitSkinModel(scene: Scene, subject: Subject): SkinModel {
  const { bust, headMask } = subject;
  const insetMm = computeInsetMm(headMask, bust.head.pixelsPerMm);
  const { slopePerMm, contrast } = measureFaceLight(scene);
  const falloff = computeFalloff(bust, insetMm).data;
  const hollows = computeHollows(bust).data;
  const shading = createImage(bust);
  const albedo = createImage(bust);
  for (const [channelIndex, { data }] of bust.image.channels.entries()) {
    const absorption = contrast * getShadeAbsorption(scene.skinColor, channelIndex);
    const factors = shading.channels[channelIndex].data;
    const albedos = albedo.channels[channelIndex].data;
    for (let index = 0; index < data.length; index++) {
      const shade = 1 - falloff[index] * hollows[index];
      const xMm = clamp(bust.faceX[index], -MAX_SLOPE_X_MM, MAX_SLOPE_X_MM);
      factors[index] = (1 - absorption * shade) * (1 + slopePerMm * xMm);
      albedos[index] = data[index] / factors[index];
    }
  }
  const green = albedo.channels[1];
  const samples = BARE_SKIN_INDICES.map((index) => {
    const { x, y } = bust.head.imagePoints[index];
    return getPixel(albedo, getPixelIndex(albedo, x, y));
  });
  const bareGreen = computeTrimmedMean(samples, ...BARE_SKIN_QUANTILES)[1] + Number.EPSILON;
  const foreheadGreen = Math.min(bareGreen, measureForeheadLevel(subject, green) ?? bareGreen);
  const brightness = createPlane(bust);
  for (let index = 0; index < brightness.data.length; index++) {
    const height = smoothstep(FOREHEAD_LEVEL_Y_MM[0], FOREHEAD_LEVEL_Y_MM[1], bust.faceY[index]);
    brightness.data[index] = green.data[index] / lerp(bareGreen, foreheadGreen, height);
  }
  return {
    shading,
    albedo,
    litAlbedo: computeTrimmedMean(samples, ...LIT_SKIN_QUANTILES),
    brightness,
    insetMm,
    strandAnglesDeg: findStrandAngles(scene, subject),
    blondMask: findBlondPixels(bust.image, scene.skinColor, subject.hairColor.highlight),
  };
}
