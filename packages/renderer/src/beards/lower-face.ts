import type { HairAnalysis } from "../hair/analyze-hair";
import { measureTexture } from "../hair/texture-energy";
import { blurPlane, createWeightedBlur } from "../image/blur";
import { getLuminance, type Rgb } from "../image/color";
import { computeInsetMm, computeSignedDistanceMm } from "../image/distance";
import { computeLuminancePlane, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { clamp, smoothstep } from "../math/scalar";
import { createFaceMask } from "../scene/face-regions";
import type { Scene } from "../scene/scene";
import { renderBeardChart, type BeardChart } from "./beard-surface";
import { findChinCover } from "./chin-cover";
import { renderMouthMask } from "./mouth-mask";
import { segmentSkin } from "./segment-skin";

/** The photo around the jaw. Every plane lies on the viewport of `chart`. */
export interface LowerFace {
  readonly chart: BeardChart;
  readonly image: Image;
  readonly texture: Plane;
  /** Share of the texture of hair that the blur of the photo leaves, up to 1. */
  readonly sharpness: number;
  /** Saturation toward red: about 1 on skin, lit or not, and 0 on grey hair or a white collar. */
  readonly redness: Plane;
  readonly personMask: Plane;
  readonly scalpHairMask: Plane;
  /** 1 on and near scalp hair, which may continue in front of the jaw. */
  readonly hairVicinity: Plane;
  readonly mouthMask: Plane;
  /** Distance in the image from the outline of the face; negative inside it. */
  readonly outlineDistanceMm: Plane;
  /** 1 on a scarf, collar or object in front of the chin. */
  readonly chinCover: Plane;
  /** 1 on the face and neck, with any beard that they have. */
  readonly skinMask: Plane;
  /** Distance from the edge of `skinMask`; 0 outside it. */
  readonly skinInsetMm: Plane;
}

/** Bounds the noise of redness in shadows. */
const SHADOW_OFFSET = 0.05;
/** Skin outside this range is in coloured light, which shifts grey hair along with it. */
const NEUTRAL_LIGHT_SKIN_CHROMA = { min: 0.17, max: 0.3 };
/** Unless scalp hair hangs loose, hair below this chart height belongs to a beard. */
const MIN_SHORT_HAIR_V_MM = -5;
const HAIR_VICINITY_SIGMA_MM = 6;
const HAIR_VICINITY_RANGE = [0.05, 0.25] as const;
const SHARP_BLUR_SIGMA_PX = 0.6;
/** Keeps the skin's blur defined far from any skin. */
const MIN_BLUR_WEIGHT = 1e-3;

function computeRedness(image: Image, skinColor: Rgb): Plane {
  const red = image.channels[0].data;
  const luminance = computeLuminancePlane(image).data;
  const skinLuminance = getLuminance(skinColor);
  const skinChroma = (skinColor[0] - skinLuminance) / (skinLuminance + SHADOW_OFFSET);
  const unit = clamp(skinChroma, NEUTRAL_LIGHT_SKIN_CHROMA.min, NEUTRAL_LIGHT_SKIN_CHROMA.max);
  return generatePlane(image, (index) => {
    const chroma = (red[index] - luminance[index]) / (luminance[index] + SHADOW_OFFSET);
    return 1 + (chroma - skinChroma) / unit;
  });
}

function readScalpHair(
  { hairMask, bust, hasLooseHair }: HairAnalysis,
  { viewport, v }: BeardChart,
): Plane {
  const mask = resamplePlane(hairMask, bust, viewport);
  if (hasLooseHair.includes(true)) return mask;
  for (let index = 0; index < mask.data.length; index++) {
    if (v.data[index] < MIN_SHORT_HAIR_V_MM) mask.data[index] = 0;
  }
  return mask;
}

function computeHairVicinity(scalpHairMask: Plane, pixelsPerMm: number): Plane {
  const vicinity = blurPlane(scalpHairMask, HAIR_VICINITY_SIGMA_MM * pixelsPerMm);
  const { data } = vicinity;
  for (let index = 0; index < data.length; index++) {
    data[index] = smoothstep(HAIR_VICINITY_RANGE[0], HAIR_VICINITY_RANGE[1], data[index]);
  }
  return vicinity;
}

/** Call it before the photo is edited. */
export async function readLowerFace(scene: Scene, hair: HairAnalysis): Promise<LowerFace> {
  const chart = renderBeardChart(scene);
  const { pixelsPerMm } = chart.viewport.head;
  const image = readImage(scene.photo, chart.viewport);
  const scalpHairMask = readScalpHair(hair, chart);
  const face = {
    chart,
    image,
    redness: computeRedness(image, scene.skinColor),
    texture: measureTexture(scene, chart.viewport),
    sharpness: Math.min(1, SHARP_BLUR_SIGMA_PX / scene.blurSigmaPx) ** 2,
    personMask: await scene.readPersonMask(chart.viewport),
    scalpHairMask,
    hairVicinity: computeHairVicinity(scalpHairMask, pixelsPerMm),
    mouthMask: renderMouthMask(chart.viewport, 0),
    outlineDistanceMm: computeSignedDistanceMm(createFaceMask(chart.viewport), pixelsPerMm),
  };
  const chinCover = findChinCover(face, scene.skinColor);
  const skin = segmentSkin(face, hair, scene.skinColor).data;
  const skinMask = generatePlane(chinCover, (index) => skin[index] * (1 - chinCover.data[index]));
  return { ...face, chinCover, skinMask, skinInsetMm: computeInsetMm(skinMask, pixelsPerMm) };
}

/** Returns a blur that takes no values from the mouth or the surroundings. */
export function createSkinBlur(
  { chart, skinMask, mouthMask }: LowerFace,
  sigmaMm: number,
): (plane: Plane) => Plane {
  const sigmaPx = sigmaMm * chart.viewport.head.pixelsPerMm;
  const weights = createPlane(skinMask);
  for (let index = 0; index < weights.data.length; index++) {
    weights.data[index] = skinMask.data[index] * (1 - mouthMask.data[index]) + MIN_BLUR_WEIGHT;
  }
  return createWeightedBlur(weights, sigmaPx);
}
