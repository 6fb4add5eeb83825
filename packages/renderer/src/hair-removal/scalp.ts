/** Skin for the scalp, the forehead and the cheeks: a membrane of albedo under modelled shading. */
import { getSideIndex, type Bust } from "../hair/bust";
import { readLandmarkColors } from "../hair/hair-samples";
import { blurPlane } from "../image/blur";
import { computeTrimmedMean, getLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import type { Fill } from "../inpainting/fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { sampleNoise2D } from "../math/noise";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { CHEEK_INDICES } from "../scene/face-mesh";
import type { Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { createEyeMask } from "./eyebrows";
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

/** Over head-space y: how far around the hair its tips and its shadow reach. */
const MARGIN_CURVE_MM: Curve = [
  [20, 4],
  [60, 10],
];
const FOREHEAD_MIN_Y_MM = 38;
const MIN_PERSON_PROBABILITY = 0.9;
const MAX_CHEEK_STRAND_INSET_MM = 14;
/** This close to its outline, the face mesh may enclose background. */
const LANDMARK_ERROR_MM = 3;
const MAX_GAP_DISTANCE_MM = 28;
const MAX_SHADOW_DISTANCE_MM = 16;
/** Brightness relative to lit skin. */
const MAX_SHADOW_BRIGHTNESS = 0.8;
const MIN_SOURCE_BRIGHTNESS = 0.5;
const MIN_LIT_BRIGHTNESS = 0.9;
const EYE_MARGIN_MM = [0.5, 4.5] as const;
/** Skin below a fringe lies in its shade, so the fill brightens to lit skin over this distance. */
const RELIGHT_DISTANCE_MM = 20;
const FOREHEAD_INDICES = [69, 108, 151, 337, 299];
const MIN_FRINGE_COVERAGE = 0.5;
const BROW_LINE_Y_MM = 48;
const RELIT_FOREHEAD_COVERAGE = [0.45, 0.9] as const;
/** Skin among this much hair is a gap in a fringe, and is replaced with it. */
const ENCLOSING_DENSITY = [0.3, 0.5] as const;
const DENSITY_SIGMA_MM = 9;
const ALBEDO_SIGMA_MM = 3.5;

interface ScalpContext {
  readonly subject: Subject;
  readonly strands: Plane;
  /** Distance to the head's outline, from inside. */
  readonly insetMm: Float32Array;
  readonly eyeDistanceMm: Float32Array;
  /** The photo relative to lit skin, without the rim's shading. */
  readonly brightness: Float32Array;
}

function isHole(context: ScalpContext, index: number): boolean {
  const { subject, insetMm, eyeDistanceMm } = context;
  const { bust, isBald } = subject;
  if (subject.headMask.data[index] < 0.01 || eyeDistanceMm[index] < EYE_MARGIN_MM[1] / 2)
    return false;
  const isForehead = bust.faceY[index] > FOREHEAD_MIN_Y_MM;
  if (isForehead && bust.personMask.data[index] < MIN_PERSON_PROBABILITY) return true;
  if (isBald) return false;
  const hairDistanceMm = subject.hairDistanceMm.data[index];
  if (hairDistanceMm === 0) return true;
  if (eyeDistanceMm[index] < EYE_MARGIN_MM[1]) return false;
  const isStrand = context.strands.data[index] > 0;
  const isGap =
    hairDistanceMm < MAX_GAP_DISTANCE_MM &&
    (subject.skinMask.data[index] < 0.5 || insetMm[index] < LANDMARK_ERROR_MM);
  if (isForehead) {
    return (
      isStrand ||
      (hairDistanceMm < MAX_SHADOW_DISTANCE_MM && context.brightness[index] < MAX_SHADOW_BRIGHTNESS)
    );
  }
  return (
    (isStrand || isGap) &&
    insetMm[index] < MAX_CHEEK_STRAND_INSET_MM &&
    subject.hasLongHair[getSideIndex(bust, index)]
  );
}

/** Under a fringe the whole forehead is replaced, since wisps and shadows cover what shows of it. */
function findHole(context: ScalpContext): Plane {
  const { bust, headMask } = context.subject;
  const hole = generatePlane(bust, (index) => (isHole(context, index) ? 1 : 0));
  const density = blurPlane(hole, DENSITY_SIGMA_MM * bust.head.pixelsPerMm);
  if (measureForeheadCoverage(bust, density) < MIN_FRINGE_COVERAGE) return hole;
  return generatePlane(bust, (index) => {
    const isForehead =
      bust.faceY[index] > BROW_LINE_Y_MM && context.eyeDistanceMm[index] > EYE_MARGIN_MM[1];
    return isForehead ? Math.ceil(headMask.data[index]) : hole.data[index];
  });
}

function computeAlpha(context: ScalpContext): Plane {
  const { bust, headMask, bodyMask, earMask, hairMask } = context.subject;
  const hole = findHole(context);
  const holeDistanceMm = computeDistanceMm(hole, bust.head.pixelsPerMm).data;
  const density = blurPlane(hole, DENSITY_SIGMA_MM * bust.head.pixelsPerMm).data;
  return generatePlane(bust, (index) => {
    if (headMask.data[index] < 0.01) return 0;
    const marginMm = evaluateCurve(MARGIN_CURVE_MM, bust.y[index]);
    // The fill overshoots an outline that the background trims, but not one on the neck or an ear.
    const neighbor = Math.max(
      bodyMask.data[index],
      earMask.data[index] * (1 - hairMask.data[index]),
    );
    return (
      Math.max(
        smoothstep(marginMm, marginMm / 3, holeDistanceMm[index]),
        smoothstep(ENCLOSING_DENSITY[0], ENCLOSING_DENSITY[1], density[index]),
      ) *
      smoothstep(EYE_MARGIN_MM[0], EYE_MARGIN_MM[1], context.eyeDistanceMm[index]) *
      smoothstep(0, 0.2, headMask.data[index] - neighbor / 2.5)
    );
  });
}

/** Returns the relative change of the skin's brightness per millimetre toward the right. */
function measureLateralSlope(scene: Scene): number {
  const [left, right] = CHEEK_INDICES.map((index) =>
    getLuminance(computeTrimmedMean(readLandmarkColors(scene, [index], CHEEK_PATCH), 0.3, 0.9)),
  );
  const [leftX, rightX] = CHEEK_INDICES.map((index) => scene.head.points[index].x);
  const slope = (2 * (right - left)) / (right + left + Number.EPSILON) / (rightX - leftX);
  return clamp(slope, -MAX_SLOPE_PER_MM, MAX_SLOPE_PER_MM);
}

/** Returns how much of the middle of the forehead `alpha` replaces. */
function measureForeheadCoverage({ head }: Bust, alpha: Plane): number {
  return computeMean(
    FOREHEAD_INDICES.map((index) =>
      samplePlane(alpha, head.imagePoints[index].x, head.imagePoints[index].y),
    ),
  );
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
  const alpha = computeAlpha({ subject, strands, insetMm, eyeDistanceMm, brightness });

  const known = generatePlane(bust, (index) => {
    if (head[index] < 0.95 || alpha.data[index] > 0.7) return 0;
    if (eyeDistanceMm[index] < EYE_MARGIN_MM[1]) {
      return bust.faceY[index] > FOREHEAD_MIN_Y_MM && brightness[index] > MIN_LIT_BRIGHTNESS
        ? 1
        : 0;
    }
    return (isBald || skinMask.data[index] > 0.6) && brightness[index] > MIN_SOURCE_BRIGHTNESS
      ? 1
      : 0;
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
