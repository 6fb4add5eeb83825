/**
 * Shaved skin by frequency separation. Colour comes from the estimated bare skin, shading from the
 * skin between the hairs where it shows, and detail from pores, cut hairs and a trace of the beard.
 */
import { getRelativeNoiseSigma } from "../hair/texture-energy";
import { blurPlane } from "../image/blur";
import { COLOR_EPSILON, type Rgb } from "../image/color";
import { computeLuminancePlane, mapChannels, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { createSkinTexture, sampleSkinTexture } from "../inpainting/skin-texture";
import { sampleNoise2D } from "../math/noise";
import { createRandom } from "../math/random";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { NATURAL_GROWTH } from "./beard-styles";
import { getDensityMap, renderDensity } from "./density-map";
import type { ExistingBeard } from "./existing-beard";
import { createSkinBlur, type LowerFace } from "./lower-face";

const DETAIL_SIGMA_MM = 1;
/** Added to a deviation that is a divisor, since clipped highlights have none. */
const MIN_DEVIATION = 1e-4;
/** Pores break up the sheen, so their contrast, relative to the cheekbones', follows it. */
const PORE_CONTRAST = { matte: 1, glossy: 2 };
const MAX_PORE_GAIN = 3;
/** Long hair would leave streaks. */
const MAX_TRACE_CONTRAST = { stubble: 0.07, thickBeard: 0.025 };
const RANDOM_SEED = 5;
/** Cut hairs show as dots. `opaqueAreaMm2` is the area of skin that one of them hides. */
const CUT_HAIR = { countPerMm2: 0.6, opaqueAreaMm2: 0.016 };
/** Blood and pigment vary over a few millimetres, and absorb more green and blue than red. */
const MOTTLE_FREQUENCIES_PER_MM = [0.06, 0.17, 0.36];
const MOTTLE_AMPLITUDE: Rgb = [0.009, 0.021, 0.022];
/** Dark roots under the surface give shaved skin a grey cast. */
const ROOT_SHADOW_TINT: Rgb = [0.95, 0.975, 1];
/** Applies to a sparse or grey beard. */
const MIN_ROOT_WEIGHT = 0.25;
/** The upper lip, where a moustache hid it, relative to the skin. */
const LIP_TINT: Rgb = [0.9, 0.68, 0.72];

const SHADING_SIGMA_MM = 1.3;
const EXPOSURE_SIGMA_MM = 6;
/** The skin between hairs differs from the local mean by up to this many mean deviations. */
const MAX_DEVIATION_COUNT = 2.5;
/** Relative difference from the expected brightness: from skin that hair hides to skin that shows. */
const VISIBLE_SKIN_ERROR_RANGE = [0.45, 0.12] as const;
const PHOTO_SHADING_WEIGHT = { hidden: 0.16, thickBeard: 0.4, stubble: 0.9 };

/** Returns each pixel's difference from the local mean, and the factor near 1 that replaces it. */
function separateDetail(
  scene: Scene,
  viewport: Viewport,
  sheen: Plane,
  { skinTexture, opacity }: ExistingBeard,
): { deviation: Plane; detail: Plane } {
  const { width, height } = viewport;
  const photoScale = viewport.region.width / width;
  const pores = createSkinTexture(scene);
  const poreSigma = Math.sqrt(computeMean(multiplyPlanes(pores, pores).data));
  const poreGain = Math.min(
    MAX_PORE_GAIN,
    getRelativeNoiseSigma(skinTexture) / (poreSigma + MIN_DEVIATION),
  );
  const luminance = computeLuminancePlane(readImage(scene.photo, viewport));
  const mean = blurPlane(luminance, DETAIL_SIGMA_MM * viewport.head.pixelsPerMm).data;
  const deviation = createPlane(viewport);
  const detail = createPlane(viewport);
  const random = createRandom(RANDOM_SEED);
  const traceContrast = lerp(MAX_TRACE_CONTRAST.stubble, MAX_TRACE_CONTRAST.thickBeard, opacity);
  const pixelAreaMm2 = viewport.head.pixelsPerMm ** -2;
  const dotProbability = Math.min(1, CUT_HAIR.countPerMm2 * pixelAreaMm2);
  const dotContrast = CUT_HAIR.opaqueAreaMm2 / pixelAreaMm2;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const difference = luminance.data[index] - mean[index];
      const trace =
        difference / (mean[index] + Math.abs(difference) / traceContrast + COLOR_EPSILON);
      deviation.data[index] = Math.abs(difference);
      const poreContrast =
        poreGain * lerp(PORE_CONTRAST.matte, PORE_CONTRAST.glossy, sheen.data[index]);
      const pore = sampleSkinTexture(pores, (column * photoScale) | 0, (row * photoScale) | 0) - 1;
      const cutHair = dotContrast * (dotProbability - Number(random() < dotProbability));
      detail.data[index] = 1 + poreContrast * pore + trace + cutHair;
    }
  }
  return { deviation, detail };
}

/** Returns the factor that gives the estimated bare skin the shading that the photo reveals. */
function recoverShading(face: LowerFace, beard: ExistingBeard, deviation: Plane): Plane {
  const expected = computeLuminancePlane(beard.bareSkin).data;
  const luminance = computeLuminancePlane(face.image).data;
  const error = generatePlane(deviation, (index) => luminance[index] - expected[index]);
  const planes = [error, deviation];
  const [localError, localDeviation] = planes.map(createSkinBlur(face, SHADING_SIGMA_MM));
  const [meanError, meanDeviation] = planes.map(createSkinBlur(face, EXPOSURE_SIGMA_MM));
  const { hidden, thickBeard, stubble } = PHOTO_SHADING_WEIGHT;
  const maxWeight = lerp(stubble, thickBeard, beard.opacity);
  return generatePlane(deviation, (index) => {
    // Hair shifts the brightness in proportion to the contrast that it adds.
    const deviationCount = clamp(
      meanError.data[index] / (meanDeviation.data[index] + MIN_DEVIATION),
      -MAX_DEVIATION_COUNT,
      MAX_DEVIATION_COUNT,
    );
    const level = expected[index] + COLOR_EPSILON;
    const residual = (localError.data[index] - deviationCount * localDeviation.data[index]) / level;
    // Light hair cannot darken the skin, so what is darker than expected is a real shadow.
    if (beard.isLighterThanSkin)
      return 1 + residual * (localError.data[index] < 0 ? maxWeight : hidden);
    const visibility = smoothstep(
      VISIBLE_SKIN_ERROR_RANGE[0],
      VISIBLE_SKIN_ERROR_RANGE[1],
      -meanError.data[index] / level,
    );
    return 1 + residual * lerp(hidden, maxWeight, visibility);
  });
}

function renderMottle(mask: Plane, pixelsPerMm: number): Plane {
  return generatePlane(mask, (index, column, row) => {
    if (mask.data[index] === 0) return 0;
    let sum = 0;
    for (const frequency of MOTTLE_FREQUENCIES_PER_MM) {
      sum += sampleNoise2D((column * frequency) / pixelsPerMm, (row * frequency) / pixelsPerMm);
    }
    return sum;
  });
}

/** Returns the shaved skin in `viewport`, which lies within the region of `face`. */
export function synthesizeShavedSkin(
  scene: Scene,
  face: LowerFace,
  beard: ExistingBeard,
  viewport: Viewport,
): Image {
  const chartViewport = face.chart.viewport;
  const sheen = resamplePlane(beard.sheen, chartViewport, viewport);
  const { deviation, detail } = separateDetail(scene, viewport, sheen, beard);
  const shading = recoverShading(face, beard, resamplePlane(deviation, viewport, chartViewport));
  const mottle = renderMottle(beard.mask, chartViewport.head.pixelsPerMm).data;
  const roots = renderDensity(getDensityMap(NATURAL_GROWTH), face.chart).data;
  const rootWeight = lerp(MIN_ROOT_WEIGHT, 1, beard.opacity * (1 - beard.greyFraction));
  return mapChannels(beard.bareSkin, ({ data }, channelIndex) => {
    const smooth = createPlane(shading);
    for (let index = 0; index < data.length; index++) {
      smooth.data[index] =
        data[index] *
        shading.data[index] *
        (1 + MOTTLE_AMPLITUDE[channelIndex] * mottle[index]) *
        lerp(1, ROOT_SHADOW_TINT[channelIndex], rootWeight * roots[index]) *
        lerp(1, LIP_TINT[channelIndex], face.mouthMask.data[index]);
    }
    return multiplyPlanes(resamplePlane(smooth, chartViewport, viewport), detail);
  });
}
