/** Skin for the scalp, the forehead and the cheeks: a membrane of albedo under modelled shading. */
import type { Bust } from "../hair/bust";
import { readLandmarkColors } from "../hair/hair-samples";
import { blurPlane } from "../image/blur";
import { computeTrimmedMean, getLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane } from "../image/plane";
import type { Fill } from "../inpainting/fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { sampleNoise2D } from "../math/noise";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { CHEEK_INDICES } from "../scene/face-mesh";
import type { Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { createEyeMask } from "./eyebrows";
import {
  BROW_LINE_Y_MM,
  computeScalpMask,
  EYE_MARGIN_MM,
  FOREHEAD_MIN_Y_MM,
  measureForeheadCoverage,
} from "./scalp-mask";
import { findStrayStrands } from "./stray-strands";
import { cropSubject, type Subject } from "./subject";

const CROP_MARGIN_MM = 3;
/** The head darkens toward its outline, where the surface turns away from the light. */
const RIM_WIDTH_MM = 45;
const RIM_DARKENING = 0.3;
const CHEEK_PATCH: Patch = { halfWidthMm: 10, halfHeightMm: 8, stepMm: 2 };
const MAX_SLOPE_PER_MM = 0.005;
const SOCKET_WIDTH_MM = 11;
const SOCKET_DARKENING = 0.16;
/** The forehead's highlight, which moves toward the key light. */
const HIGHLIGHT_MM = { y: 74, radiusX: 42, radiusY: 28, lightShift: 30 };
const HIGHLIGHT_GAIN = 0.17;
const MOTTLE_PERIOD_MM = { x: 16, y: 9 };
/** Per channel: blood makes skin vary most in green. */
const MOTTLE_AMPLITUDES = [0.008, 0.014, 0.013];

/** Brightness relative to lit skin. */
const MIN_SOURCE_BRIGHTNESS = 0.5;
const MIN_LIT_BRIGHTNESS = 0.9;
/** Skin below a fringe lies in its shade, so the fill brightens to lit skin over this distance. */
const RELIGHT_DISTANCE_MM = 20;
const RELIT_FOREHEAD_COVERAGE = [0.45, 0.9] as const;
const ALBEDO_SIGMA_MM = 3.5;
/** Skin is a source of the fill if it lies inside the head and still shows through the fill. */
const SOURCE = { minHeadValue: 0.95, maxAlpha: 0.7, minSkinProbability: 0.6 };

/** Returns the relative change of the skin's brightness per millimetre toward the right. */
function measureLateralSlope(scene: Scene): number {
  const [left, right] = CHEEK_INDICES.map((index) =>
    getLuminance(computeTrimmedMean(readLandmarkColors(scene, [index], CHEEK_PATCH), 0.3, 0.9)),
  );
  const [leftX, rightX] = CHEEK_INDICES.map((index) => scene.head.points[index].x);
  const slope = (2 * (right - left)) / (right + left + Number.EPSILON) / (rightX - leftX);
  return clamp(slope, -MAX_SLOPE_PER_MM, MAX_SLOPE_PER_MM);
}

function computeHighlight({ lighting }: Scene, bust: Bust, index: number): number {
  const centerX = HIGHLIGHT_MM.lightShift * lighting.lights[0].direction.x;
  const offsetX = (bust.faceX[index] - centerX) / HIGHLIGHT_MM.radiusX;
  const offsetY = (bust.faceY[index] - HIGHLIGHT_MM.y) / HIGHLIGHT_MM.radiusY;
  return HIGHLIGHT_GAIN * Math.exp(-offsetX * offsetX - offsetY * offsetY);
}

/** The forehead is relit only if `isForeheadVisible`, that is, if no new fringe will shade it. */
export function reconstructScalp(
  scene: Scene,
  person: Subject,
  hiddenBrowPoints: readonly boolean[][],
  isForeheadVisible: boolean,
): Fill {
  const subject = cropSubject(person, person.headMask, CROP_MARGIN_MM);
  const { bust, skinMask, isBald } = subject;
  const { pixelsPerMm } = bust.head;
  const { skinColor } = scene;
  const head = subject.headMask.data;
  const insetMm = computeDistanceMm(
    generatePlane(bust, (index) => 1 - head[index]),
    pixelsPerMm,
  ).data;
  const eyeDistanceMm = computeDistanceMm(createEyeMask(bust, hiddenBrowPoints), pixelsPerMm).data;
  const slope = measureLateralSlope(scene);
  const shading = generatePlane(bust, (index) => {
    const rim = Math.max(0, 1 - insetMm[index] / RIM_WIDTH_MM);
    return (1 - RIM_DARKENING * rim * rim) * (1 + slope * bust.faceX[index]);
  }).data;
  const albedo = mapChannels(bust.image, ({ data }) =>
    generatePlane(bust, (index) => data[index] / shading[index]),
  );
  const brightness = albedo.channels[1].data.map((green) => green / skinColor[1]);
  const strands = findStrayStrands(subject);
  const alpha = computeScalpMask({
    subject,
    strands,
    hiddenBrowPoints,
    insetMm,
    eyeDistanceMm,
    brightness,
  });

  const known = generatePlane(bust, (index) => {
    if (head[index] < SOURCE.minHeadValue || alpha.data[index] > SOURCE.maxAlpha) return 0;
    if (eyeDistanceMm[index] < EYE_MARGIN_MM[1]) {
      return Number(
        bust.faceY[index] > FOREHEAD_MIN_Y_MM && brightness[index] > MIN_LIT_BRIGHTNESS,
      );
    }
    const isSkin = isBald || skinMask.data[index] > SOURCE.minSkinProbability;
    return Number(isSkin && brightness[index] > MIN_SOURCE_BRIGHTNESS);
  });
  const coverage = isForeheadVisible ? measureForeheadCoverage(bust, alpha) : 0;
  const relightWeight = smoothstep(
    RELIT_FOREHEAD_COVERAGE[0],
    RELIT_FOREHEAD_COVERAGE[1],
    coverage,
  );
  const sourceDistanceMm = computeDistanceMm(known, pixelsPerMm).data;
  const image = mapChannels(fillSmooth(albedo, known), (channel) =>
    blurPlane(channel, ALBEDO_SIGMA_MM * pixelsPerMm),
  );
  for (let index = 0; index < head.length; index++) {
    if (head[index] === 0) continue;
    const isFilled = alpha.data[index] > 0;
    const relight = isFilled
      ? relightWeight * smoothstep(0, RELIGHT_DISTANCE_MM, sourceDistanceMm[index])
      : 0;
    const highlight = relight > 0 ? computeHighlight(scene, bust, index) * skinColor[0] : 0;
    const mottle = isFilled
      ? sampleNoise2D(bust.x[index] / MOTTLE_PERIOD_MM.x, bust.y[index] / MOTTLE_PERIOD_MM.y)
      : 0;
    const socket =
      smoothstep(SOCKET_WIDTH_MM, 0, eyeDistanceMm[index]) *
      smoothstep(BROW_LINE_Y_MM, FOREHEAD_MIN_Y_MM, bust.faceY[index]);
    const gain = shading[index] * (1 - SOCKET_DARKENING * socket);
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      const { data } = image.channels[channelIndex];
      const lit = Math.max(data[index], skinColor[channelIndex] + highlight);
      data[index] =
        lerp(data[index], lit, relight) * gain * (1 + mottle * MOTTLE_AMPLITUDES[channelIndex]);
    }
  }
  return { grid: bust, image, alpha };
}
