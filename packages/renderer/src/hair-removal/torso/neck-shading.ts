/** A model of the light on a bare neck and chest: cylinder, muscles, collarbones and jaw shadow. */
import { blurPlane } from "../../image/blur";
import { generatePlane, type Plane } from "../../image/plane";
import { clamp, createRange, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import { CHIN_INDEX } from "../../scene/face-mesh";
import type { Scene } from "../../scene/scene";
import { OPAQUE_MASK_VALUE } from "../anatomy";
import { measureFaceLight } from "../face-light";
import { getShoulderY, getWidthMm, type Body } from "./body-outline";
import { computeBodyCoordinates, createBodySampler, getBodyLandmark } from "./body-space";
import type { Subject } from "../subject";

/** The side light is that of the cheeks, and levels off beyond the neck. */
const MAX_SIDE_CONTRAST = 0.13;
/** Shadow gain over the green of lit skin. A camera's tone curve compresses bright tones. */
const SHADOW_GAIN_CURVE: Curve = [
  [0.6, 1],
  [0.85, 0.6],
];

/** Heights are above the notch between the collarbones, which lies this far below the shoulders. */
const NOTCH_DEPTH_MM = 46;
/** The long muscles form a column that narrows toward the notch. */
const COLUMN = { bottomRadiusMm: 20, heightMm: 80, darkening: 0.24, hollowWidthMm: 26 };
const NOTCH = { radiusXMm: 11, radiusYMm: 15, heightMm: 8, darkening: 0.07 };
const COLLARBONE = { slope: 0.18, radiusMm: 8, gain: 0.03, hollowMm: 13, darkening: 0.07 };
const COLLARBONE_ENDS_MM = { inner: [8, 28], outer: [150, 70] } as const;
const SHOULDER_TOP = { depthMm: 20, gain: 0.09 };
const ARM = { widthMm: 62, rimMm: 16, creaseMm: 13, armpitYMm: [-60, -170], darkening: 0.2 };
const RIM = { sigmaMm: 6, darkening: 0.24 };

const THROAT_COLUMNS_MM = createRange(-16, 16, 4);
const THROAT_DEPTHS_MM = createRange(3, 27, 2);
const JAW_DARKENING = { min: 0.2, max: 0.55 };
const MIN_JAW_SHADOW_MM = 9;
const AVERAGE_JAW_SHADOW = { darkening: 0.34, lengthMm: 16 };
const PENUMBRA_PER_LENGTH = 0.45;

function sampleBell(offset: number, radius: number): number {
  return smoothstep(2 * radius, 0, Math.abs(offset));
}

/** Continues the shadow that is visible under the chin along the whole jaw. */
function castJawShadow({ bust, headMask }: Subject, litGreen: number): Plane {
  const chin = getBodyLandmark(bust.head, CHIN_INDEX);
  const sampleGreen = createBodySampler(bust, bust.image.channels[1]);
  const darkenings = THROAT_DEPTHS_MM.map((depthMm) => {
    const greens = THROAT_COLUMNS_MM.map((x) => sampleGreen(chin.x + x, chin.y - depthMm));
    return 1 - computeQuantile(greens, 0.5) / litGreen;
  });
  const peak = Math.max(
    ...darkenings.filter((_, index) => THROAT_DEPTHS_MM[index] <= MIN_JAW_SHADOW_MM),
  );
  const visibleLengthMm = THROAT_DEPTHS_MM.find(
    (depthMm, index) => depthMm >= MIN_JAW_SHADOW_MM && darkenings[index] < peak / 2,
  );
  // A shadow that does not end is that of the hair.
  const { darkening, lengthMm } = visibleLengthMm
    ? { darkening: clamp(peak, JAW_DARKENING.min, JAW_DARKENING.max), lengthMm: visibleLengthMm }
    : AVERAGE_JAW_SHADOW;
  const lengthPx = Math.round(lengthMm * bust.head.pixelsPerMm);
  const umbra = generatePlane(
    bust,
    (_, column, row) =>
      darkening * headMask.data[Math.max(0, row - lengthPx) * bust.width + column],
  );
  return blurPlane(umbra, PENUMBRA_PER_LENGTH * lengthPx);
}

/** Returns the darkening at `distanceMm` from the neck's axis and `heightMm` above the notch. */
function sampleRelief({ neckRadiusMm }: Body, distanceMm: number, heightMm: number): number {
  const rise = clamp(heightMm / COLUMN.heightMm);
  const radiusMm = lerp(COLUMN.bottomRadiusMm, neckRadiusMm, rise * (2 - rise));
  const column =
    distanceMm < radiusMm
      ? smoothstep(0, radiusMm, distanceMm) * (distanceMm / radiusMm)
      : smoothstep(COLUMN.hollowWidthMm, 0, distanceMm - radiusMm);
  const notch =
    sampleBell(distanceMm, NOTCH.radiusXMm) *
    sampleBell(heightMm - NOTCH.heightMm, NOTCH.radiusYMm);
  const { inner, outer } = COLLARBONE_ENDS_MM;
  const aboveBoneMm = heightMm - COLLARBONE.slope * distanceMm;
  const collarbone =
    smoothstep(inner[0], inner[1], distanceMm) *
    smoothstep(outer[0], outer[1], distanceMm) *
    (COLLARBONE.darkening * sampleBell(aboveBoneMm - COLLARBONE.hollowMm, COLLARBONE.radiusMm) -
      COLLARBONE.gain * sampleBell(aboveBoneMm, COLLARBONE.radiusMm));
  return COLUMN.darkening * column * rise + NOTCH.darkening * notch + collarbone;
}

/** Returns the darkening of a bare shoulder, whose top faces the light, and of its arm. */
function sampleShoulder(body: Body, offsetMm: number, yMm: number): number {
  const insetMm = getWidthMm(body, offsetMm) - Math.abs(offsetMm);
  const belowArmpit = smoothstep(ARM.armpitYMm[0], ARM.armpitYMm[1], yMm - body.shoulderYMm);
  const top =
    smoothstep(body.neckRadiusMm, 2 * body.neckRadiusMm, Math.abs(offsetMm)) *
    sampleBell(getShoulderY(body, offsetMm) - yMm - SHOULDER_TOP.depthMm, SHOULDER_TOP.depthMm);
  return (
    ARM.darkening *
      (sampleBell(insetMm, ARM.rimMm) +
        belowArmpit * sampleBell(insetMm - ARM.widthMm, ARM.creaseMm)) -
    SHOULDER_TOP.gain * top
  );
}

/** Returns the fraction by which each pixel is darker than lit skin, whose green is `litGreen`. */
export function computeNeckShadow(
  scene: Scene,
  subject: Subject,
  body: Body,
  litGreen: number,
): Plane {
  const { bust, bodyMask, headMask } = subject;
  const { x, y } = computeBodyCoordinates(bust);
  const sideContrast = clamp(
    measureFaceLight(scene).slopePerMm * body.neckRadiusMm,
    -MAX_SIDE_CONTRAST,
    MAX_SIDE_CONTRAST,
  );
  const shadowGain = evaluateCurve(SHADOW_GAIN_CURVE, litGreen);
  const jawShadow = castJawShadow(subject, litGreen).data;
  const interior = blurPlane(bodyMask, RIM.sigmaMm * bust.head.pixelsPerMm).data;
  return generatePlane(bust, (index) => {
    if (bodyMask.data[index] === 0 || headMask.data[index] > OPAQUE_MASK_VALUE) return 0;
    const offsetMm = x[index] - body.neckCenterXMm;
    const heightMm = y[index] - body.tilt * offsetMm - body.shoulderYMm + NOTCH_DEPTH_MM;
    const brightness =
      (1 - sampleRelief(body, Math.abs(offsetMm), heightMm)) *
      (1 - sampleShoulder(body, offsetMm, y[index])) *
      (1 - Math.max(jawShadow[index], RIM.darkening * (1 - interior[index]))) *
      (1 + sideContrast * clamp(offsetMm / body.neckRadiusMm, -1, 1));
    return shadowGain * (1 - brightness);
  });
}
