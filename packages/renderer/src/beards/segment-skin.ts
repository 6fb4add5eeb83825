/** Bayesian separation of skin and facial hair from clothes, scalp hair and background. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { buildColorModel, computeFeatureBins } from "../hair/color-model";
import type { Rgb } from "../image/color";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import type { LowerFace } from "./lower-face";

type UnsegmentedFace = Omit<LowerFace, "chinCover" | "skinMask" | "skinInsetMm">;

/** Landmarks on the outline are accurate to about this distance. */
const OUTLINE_ERROR_MM = 6;
/** Facial hair can reach this far beyond the outline, so no sample of other things is nearer. */
const BEARD_REACH_MM = 16;
/** Glasses and eyes lie above this chart height. */
const MAX_SAMPLE_V_MM = -22;
const CERTAIN_PROBABILITY = 0.9;
const UNLIKELY_PROBABILITY = 0.2;
const SAMPLE_STEP = 3;

const THROAT = { maxUMm: 55, maxDistanceMm: 28 };
/** Nearer to the midline, what the hair analysis takes for hair is the shadow of the chin. */
const MIN_LOCK_U_MM = 32;
const MAX_SHADOW_BRIGHTNESS = 0.35;
/** By brightness relative to the skin: fill light greys the shadows, while a bright grey is cloth. */
const MIN_SKIN_REDNESS_BY_BRIGHTNESS: Curve = [
  [0.75, 0.15],
  [1, 0.4],
];
const MAX_SKIN_REDNESS = 2.4;

const SKIN_LOG_ODDS_BY_OUTLINE_DISTANCE: Curve = [
  [-12, 6],
  [-4, 0],
  [3, -0.5],
  [18, -3],
];
/** The underside of the jaw shows below the outline. */
const UNDERSIDE_BY_V_MM: Curve = [
  [-85, 7],
  [-55, 0],
];
const COARSE_SKIN_LOG_ODDS = 3;
const BACKGROUND_LOG_ODDS = -4;
const MIN_LIKELIHOOD = 4e-6;
const SMOOTHING_SIGMA_MM = 3;
const SMOOTHING_SIGMA_COLOR = 0.25;
const BACKGROUND_PERSON_RANGE = [0.7, 0.1] as const;
const SKIN_POSTERIOR_RANGE = [0.3, 0.7] as const;

/** The hair analysis misses deep shadows under the chin and can take a white collar for skin. */
function refineCoarseSkin(face: UnsegmentedFace, hair: HairAnalysis, skinColor: Rgb): Float32Array {
  const { viewport, u } = face.chart;
  const red = face.image.channels[0].data;
  const skin = resamplePlane(hair.skinMask, hair.bust, viewport).data;
  for (let index = 0; index < skin.length; index++) {
    const distanceMm = face.outlineDistanceMm.data[index];
    const redness = face.redness.data[index];
    if (distanceMm < 0) skin[index] *= 1 - face.hairVicinity.data[index];
    const brightness = red[index] / skinColor[0];
    const hasSkinHue =
      redness > evaluateCurve(MIN_SKIN_REDNESS_BY_BRIGHTNESS, brightness) &&
      redness < MAX_SKIN_REDNESS;
    const isNearFace = !hair.isCovered && distanceMm < THROAT.maxDistanceMm;
    const isThroat = isNearFace && Math.abs(u.data[index]) < THROAT.maxUMm;
    const isLock = face.scalpHairMask.data[index] > 0.5 && Math.abs(u.data[index]) > MIN_LOCK_U_MM;
    if (isLock) skin[index] = 0;
    else if (isThroat && distanceMm < BEARD_REACH_MM && brightness < MAX_SHADOW_BRIGHTNESS)
      skin[index] = face.personMask.data[index];
    else if (!hasSkinHue) skin[index] = 0;
    else if (isThroat || (isNearFace && hair.isBald)) skin[index] = face.personMask.data[index];
  }
  return skin;
}

function selectSamples(face: UnsegmentedFace, coarseSkin: Float32Array) {
  const skinIndices: number[] = [];
  const otherIndices: number[] = [];
  for (let index = 0; index < coarseSkin.length; index += SAMPLE_STEP) {
    const distanceMm = face.outlineDistanceMm.data[index];
    const person = face.personMask.data[index];
    const isFace =
      distanceMm < -OUTLINE_ERROR_MM / 2 &&
      face.chart.v.data[index] < MAX_SAMPLE_V_MM &&
      face.mouthMask.data[index] + face.hairVicinity.data[index] < UNLIKELY_PROBABILITY &&
      person > CERTAIN_PROBABILITY;
    const isNeck = distanceMm > OUTLINE_ERROR_MM && coarseSkin[index] > CERTAIN_PROBABILITY;
    const isBeyondBeard = distanceMm > (person < UNLIKELY_PROBABILITY ? 0 : BEARD_REACH_MM);
    if (isFace || isNeck) skinIndices.push(index);
    else if (isBeyondBeard && coarseSkin[index] < UNLIKELY_PROBABILITY) otherIndices.push(index);
  }
  return { skinIndices, otherIndices };
}

export function segmentSkin(face: UnsegmentedFace, hair: HairAnalysis, skinColor: Rgb): Plane {
  const { viewport, v } = face.chart;
  const coarseSkin = refineCoarseSkin(face, hair, skinColor);
  const bins = computeFeatureBins(face.image, face.texture, skinColor);
  const { skinIndices, otherIndices } = selectSamples(face, coarseSkin);
  const skinModel = buildColorModel(bins, skinIndices);
  const otherModel = buildColorModel(bins, otherIndices);
  const posterior = createPlane(viewport);
  for (let index = 0; index < bins.length; index++) {
    const distanceMm =
      face.outlineDistanceMm.data[index] - evaluateCurve(UNDERSIDE_BY_V_MM, v.data[index]);
    const logOdds =
      evaluateCurve(SKIN_LOG_ODDS_BY_OUTLINE_DISTANCE, distanceMm) +
      COARSE_SKIN_LOG_ODDS * coarseSkin[index] +
      BACKGROUND_LOG_ODDS *
        smoothstep(
          BACKGROUND_PERSON_RANGE[0],
          BACKGROUND_PERSON_RANGE[1],
          face.personMask.data[index],
        );
    // Next to scalp hair, a colour that neither model knows is more likely a loose strand than skin.
    const minLikelihood = MIN_LIKELIHOOD * (1 - face.hairVicinity.data[index]);
    const skin = (skinModel[bins[index]] + minLikelihood) * Math.exp(logOdds);
    posterior.data[index] = skin / (skin + otherModel[bins[index]] + 2 * MIN_LIKELIHOOD);
  }
  const blur = createEdgeAwareBlur(
    face.image,
    SMOOTHING_SIGMA_MM * viewport.head.pixelsPerMm,
    SMOOTHING_SIGMA_COLOR,
  );
  const { data } = blur(posterior);
  return generatePlane(viewport, (index) =>
    smoothstep(SKIN_POSTERIOR_RANGE[0], SKIN_POSTERIOR_RANGE[1], data[index]),
  );
}
