/**
 * Shaved skin by frequency separation. Colour comes from the estimated bare skin, shading from the
 * skin between the hairs where it shows, and detail from pores, cut hairs and a trace of the beard.
 */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { computeLuminancePlane, mapChannels, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { createSkinTexture, sampleSkinTexture } from "../inpainting/skin-texture";
import { sampleNoise2D } from "../math/noise";
import { createRandom } from "../math/random";
import { clamp, lerp, smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import type { ExistingBeard } from "./existing-beard";
import { blurWithinSkin, type LowerFace } from "./lower-face";

const DETAIL_SIGMA_MM = 1;
const PORE_GAIN = 1.2;
const MAX_TRACE_CONTRAST = 0.05;
const RANDOM_SEED = 5;
/** Cut hairs show as dots. `opaqueAreaMm2` is the area of skin that one of them hides. */
const CUT_HAIR = { countPerMm2: 0.5, opaqueAreaMm2: 0.028 };
/** Blood and pigment vary over a few millimetres, and absorb more green and blue than red. */
const MOTTLE_FREQUENCY_PER_MM = 0.22;
const MOTTLE_AMPLITUDE: Rgb = [0.014, 0.024, 0.026];
const SHADING_SIGMA_MM = 2;
/** The skin between dark hairs is this many mean deviations brighter than the local mean. */
const ENVELOPE_DEVIATION_COUNT = 2.2;
/** Below this range of the expected brightness, hair hides the skin. */
const VISIBLE_SKIN_RATIO_RANGE = [0.55, 0.9] as const;
const MIN_PHOTO_SHADING_WEIGHT = 0.16;
const MAX_PHOTO_SHADING_WEIGHT = 0.9;
const JAW_EDGE_MM = 4;
const SHAVED_SKIN_TINT: Rgb = [0.985, 1, 1.01];

/** Returns each pixel's difference from the local mean, and the factor near 1 that replaces it. */
function separateDetail(scene: Scene, viewport: Viewport): { deviation: Plane; detail: Plane } {
  const { width, height } = viewport;
  const photoScale = viewport.region.width / width;
  const pores = createSkinTexture(scene);
  const luminance = computeLuminancePlane(readImage(scene.photo, viewport));
  const mean = blurPlane(luminance, DETAIL_SIGMA_MM * viewport.head.pixelsPerMm).data;
  const deviation = createPlane(viewport);
  const detail = createPlane(viewport);
  const random = createRandom(RANDOM_SEED);
  const pixelAreaMm2 = viewport.head.pixelsPerMm ** -2;
  const dotProbability = Math.min(1, CUT_HAIR.countPerMm2 * pixelAreaMm2);
  const dotContrast = CUT_HAIR.opaqueAreaMm2 / pixelAreaMm2;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const difference = luminance.data[index] - mean[index];
      const trace = difference / (mean[index] + Math.abs(difference) / MAX_TRACE_CONTRAST + 1e-3);
      deviation.data[index] = Math.abs(difference);
      detail.data[index] =
        1 +
        PORE_GAIN *
          (sampleSkinTexture(pores, (column * photoScale) | 0, (row * photoScale) | 0) - 1) +
        trace +
        dotContrast * (dotProbability - Number(random() < dotProbability));
    }
  }
  return { deviation, detail };
}

/** Returns the factor that gives the estimated bare skin the shading that the photo reveals. */
function recoverShading(face: LowerFace, beard: ExistingBeard, deviation: Plane): Plane {
  const expected = computeLuminancePlane(beard.bareSkin).data;
  const luminance = computeLuminancePlane(face.image).data;
  const deviationCount = beard.isLighterThanSkin ? 0 : ENVELOPE_DEVIATION_COUNT;
  const envelope = generatePlane(deviation, (index) =>
    clamp(
      expected[index],
      luminance[index],
      luminance[index] + deviationCount * deviation.data[index],
    ),
  );
  const observed = blurWithinSkin(face, envelope, SHADING_SIGMA_MM).data;
  return generatePlane(deviation, (index) => {
    const ratio = observed[index] / (expected[index] + 1e-3);
    const neckWeight = smoothstep(-JAW_EDGE_MM, JAW_EDGE_MM, face.outlineDistanceMm.data[index]);
    // Light hair cannot darken the skin, so what is darker than expected is a real shadow.
    if (beard.isLighterThanSkin) return Math.min(1, lerp(1, ratio, neckWeight));
    const brightness = smoothstep(VISIBLE_SKIN_RATIO_RANGE[0], VISIBLE_SKIN_RATIO_RANGE[1], ratio);
    const visibility = (1 - beard.opacity ** 2) * Math.max(brightness, neckWeight);
    return lerp(
      1,
      ratio,
      lerp(MIN_PHOTO_SHADING_WEIGHT, MAX_PHOTO_SHADING_WEIGHT, ratio > 1 ? 1 : visibility),
    );
  });
}

/** Returns the shaved skin in `viewport`, which lies within the region of `face`. */
export function synthesizeShavedSkin(
  scene: Scene,
  face: LowerFace,
  beard: ExistingBeard,
  viewport: Viewport,
): Image {
  const { deviation, detail } = separateDetail(scene, viewport);
  const shading = recoverShading(
    face,
    beard,
    resamplePlane(deviation, viewport, face.chart.viewport),
  );
  const frequencyPerPx = MOTTLE_FREQUENCY_PER_MM / face.chart.viewport.head.pixelsPerMm;
  const mottle = generatePlane(shading, (index, column, row) =>
    beard.mask.data[index] > 0 ? sampleNoise2D(column * frequencyPerPx, row * frequencyPerPx) : 0,
  ).data;
  return mapChannels(beard.bareSkin, ({ data }, channelIndex) => {
    const smooth = generatePlane(
      shading,
      (index) =>
        data[index] *
        shading.data[index] *
        (SHAVED_SKIN_TINT[channelIndex] + MOTTLE_AMPLITUDE[channelIndex] * mottle[index]),
    );
    return multiplyPlanes(resamplePlane(smooth, face.chart.viewport, viewport), detail);
  });
}
