/**
 * Skin for the neck, the chest and the arms: a membrane of albedo under modelled shading. It joins
 * the photo by two-band blending (Burt and Adelson 1983), whose wide band lifts the hair's shadow.
 */
import { blurPlane } from "../../image/blur";
import { computeTrimmedMean, createRgb, lerpRgb, type Rgb } from "../../image/color";
import type { Layer } from "../../image/compositor";
import { createImage, getPixel, mapChannels, type Image } from "../../image/image";
import { createPlane, generatePlane, type Plane } from "../../image/plane";
import { blurWeightedImage } from "../../image/weighted-blur";
import type { Fill } from "../../inpainting/fill";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { sampleNoise2D } from "../../math/noise";
import { lerp, smoothstep } from "../../math/scalar";
import { readLandmarkColors, type Patch } from "../../scene/patches";
import type { Scene } from "../../scene/scene";
import { MIN_MASK_VALUE } from "../anatomy";
import { computeCropFade } from "../subject";
import { computeNeckShadow } from "./neck-shading";
import type { TorsoLayout } from "./torso-layout";

interface Skin extends Fill {
  /** Gives the visible skin near hair the fill's tone, and keeps its detail. */
  readonly relighting: Layer;
}

/** Light that bounces between jaw and neck makes their shadows red, and more so on pale skin. */
const SHADOW_ABSORPTION = { saturated: [0.93, 1, 1.04], pale: [0.72, 1, 1.13] } as const;
const BLUE_PER_RED = { saturated: 0.55, pale: 0.88 };
/** A lit neck relative to the lit face. */
const NECK_BRIGHTNESS = 0.97;
const LOWER_FACE_INDICES = [205, 425, 216, 436, 204, 424, 199];
const FACE_PATCH: Patch = { halfWidthMm: 4, halfHeightMm: 4, stepMm: 2 };
/** Visible skin decides the tone from this area on, unless it is much darker than the face. */
const FULL_TONE_AREA_MM2 = 1500;
const TONE_BRIGHTNESS = { shaded: 0.7, lit: 1.05 };
const FACE_QUANTILES = [0.25, 0.75] as const;
const LIT_QUANTILES = [0.5, 0.9] as const;
/** Components of the tone are divisors. */
const MIN_TONE = 0.01;
const TONE_SAMPLE_STRIDE = 3;
/** Arms have their own light. */
const MAX_TONE_X_MM = 110;

/** Hair shades the skin where this much of the surroundings is hair on the body. */
const SHADING_DENSITY = [0.015, 0.09] as const;
/** Hair that hangs to the chest on both sides shades the neck up to this distance. */
const ENCLOSED_SHADE_MM = [60, 30] as const;
const CREASE_SIGMA_MM = 22;
const BAND_SIGMA_MM = 2.5;
const MIN_BAND_SUPPORT = 0.05;
/** Relit skin loses this much of its detail, among which are faint wisps. */
const DETAIL_LOSS = 0.25;

/** Known pixels are soft constraints, so that a necklace or a strand leaves no streak. */
const SOURCE_WEIGHT = 0.3;
/** Far from known pixels the albedo returns to the tone, and sooner under a mass of hair. */
const TONE_WEIGHT = { sparseHair: 0.0002, denseHair: 0.08 };
const MIN_SOURCE_DISTANCE_MM = 3;
const CONTACT_SHADOW = { widthMm: 5, darkening: 0.2 };
const MOTTLE = { periodMm: 15, amplitude: 0.012 };

/** Returns the colour of lit skin on the body. */
function measureTone(scene: Scene, { subject: { bust } }: TorsoLayout, skin: Plane): Rgb {
  const colors: Rgb[] = [];
  for (let index = 0; index < skin.data.length; index += TONE_SAMPLE_STRIDE) {
    if (skin.data[index] < 0.5 || Math.abs(bust.x[index]) > MAX_TONE_X_MM) continue;
    colors.push(getPixel(bust.image, index));
  }
  const measured = computeTrimmedMean(colors, ...LIT_QUANTILES);
  const face = computeTrimmedMean(
    readLandmarkColors(scene, LOWER_FACE_INDICES, FACE_PATCH),
    ...FACE_QUANTILES,
  );
  const expected = createRgb((channel) => Math.max(MIN_TONE, NECK_BRIGHTNESS * face[channel]));
  const areaMm2 = (colors.length * TONE_SAMPLE_STRIDE) / bust.head.pixelsPerMm ** 2;
  const confidence =
    smoothstep(0, FULL_TONE_AREA_MM2, areaMm2) *
    smoothstep(TONE_BRIGHTNESS.shaded, TONE_BRIGHTNESS.lit, measured[1] / expected[1]);
  return lerpRgb(expected, measured, confidence);
}

/** Returns the weight of the wide band. */
function computeShade(scene: Scene, { subject, hairDensity, alpha }: TorsoLayout): Float32Array {
  const { bust, hairDistanceMm, hasLooseHair, mayCoverChest } = subject;
  const isEnclosed = !hasLooseHair.includes(false) && !mayCoverChest.includes(false);
  // The distance has a crease midway between the locks, which would show as a stripe.
  const distancesMm = blurPlane(hairDistanceMm, CREASE_SIGMA_MM * bust.head.pixelsPerMm).data;
  const fade = computeCropFade(scene.photo, bust);
  return generatePlane(alpha, (index) =>
    Math.max(
      alpha.data[index],
      smoothstep(SHADING_DENSITY[0], SHADING_DENSITY[1], hairDensity.data[index]),
      isEnclosed
        ? fade[index] * smoothstep(ENCLOSED_SHADE_MM[0], ENCLOSED_SHADE_MM[1], distancesMm[index])
        : 0,
    ),
  ).data;
}

/** Interpolates the skin from the pixels where `known` is positive. */
function fillSkin(scene: Scene, layout: TorsoLayout, tone: Rgb, known: Plane): Image {
  const { subject, body, garmentInsetMm, alpha } = layout;
  const { bust } = subject;
  const paleness = smoothstep(
    BLUE_PER_RED.saturated,
    BLUE_PER_RED.pale,
    tone[2] / Math.max(MIN_TONE, tone[0]),
  );
  const absorption = lerpRgb(SHADOW_ABSORPTION.saturated, SHADOW_ABSORPTION.pale, paleness);
  const shadow = computeNeckShadow(scene, subject, body, tone[1]).data;
  const toneWeights = layout.hairDensity.data.map((density) =>
    lerp(TONE_WEIGHT.sparseHair, TONE_WEIGHT.denseHair, density * density),
  );
  const weights = generatePlane(bust, (index) =>
    Math.max(toneWeights[index], SOURCE_WEIGHT * known.data[index]),
  );
  const albedo = mapChannels(bust.image, ({ data }, channel) =>
    generatePlane(bust, (index) =>
      SOURCE_WEIGHT * known.data[index] > toneWeights[index]
        ? data[index] / (1 - absorption[channel] * shadow[index])
        : tone[channel],
    ),
  );
  const image = fillSmooth(albedo, weights);
  for (let index = 0; index < shadow.length; index++) {
    if (subject.bodyMask.data[index] < MIN_MASK_VALUE / 2) continue;
    const contact = smoothstep(-CONTACT_SHADOW.widthMm, 1, garmentInsetMm.data[index]);
    const mottle =
      alpha.data[index] > 0
        ? sampleNoise2D(bust.x[index] / MOTTLE.periodMm, bust.y[index] / MOTTLE.periodMm)
        : 0;
    const darkening = lerp(
      shadow[index],
      1,
      CONTACT_SHADOW.darkening * contact + MOTTLE.amplitude * mottle,
    );
    for (let channel = 0; channel < 3; channel++) {
      image.channels[channel].data[index] *= 1 - absorption[channel] * darkening;
    }
  }
  return image;
}

/** Returns the layer that replaces the low band of the photo with `image`, by `shade`. */
function createRelighting(layout: TorsoLayout, image: Image, shade: Float32Array): Layer {
  const { subject, garmentInsetMm, visible } = layout;
  const { bust, headMask, bodyMask, clothingMask } = subject;
  // A strap or a necklace inside the neckline keeps its colour.
  const getBareness = (index: number) => smoothstep(1, 0, clothingMask.data[index]);
  const samples = generatePlane(bust, (index) =>
    garmentInsetMm.data[index] < -MIN_SOURCE_DISTANCE_MM
      ? visible.data[index] * getBareness(index)
      : 0,
  );
  const { mean, support } = blurWeightedImage(
    bust.image,
    samples,
    BAND_SIGMA_MM * bust.head.pixelsPerMm,
  );
  const layer = { color: createImage(bust), alpha: createPlane(bust) };
  for (let index = 0; index < shade.length; index++) {
    if (shade[index] === 0 || support.data[index] < MIN_BAND_SUPPORT) continue;
    const weight =
      shade[index] *
      getBareness(index) *
      smoothstep(0, -MIN_SOURCE_DISTANCE_MM, garmentInsetMm.data[index]) *
      smoothstep(MIN_BAND_SUPPORT, 0.5, support.data[index]) *
      smoothstep(0.5, 1, bodyMask.data[index] - headMask.data[index]);
    layer.alpha.data[index] = DETAIL_LOSS * weight;
    for (let channel = 0; channel < 3; channel++) {
      layer.color.channels[channel].data[index] =
        weight *
        (image.channels[channel].data[index] -
          (1 - DETAIL_LOSS) * mean.channels[channel].data[index]);
    }
  }
  return layer;
}

/** The fill extends under the garment, which must mask it. */
export function reconstructSkin(scene: Scene, layout: TorsoLayout): Skin {
  const { subject, garmentInsetMm, visible, alpha } = layout;
  const { bust, skinMask } = subject;
  const skin = generatePlane(bust, (index) =>
    garmentInsetMm.data[index] < -MIN_SOURCE_DISTANCE_MM && skinMask.data[index] > 0.5
      ? visible.data[index]
      : 0,
  );
  const shade = computeShade(scene, layout);
  const known = generatePlane(bust, (index) => skin.data[index] * smoothstep(0.5, 0, shade[index]));
  const image = fillSkin(scene, layout, measureTone(scene, layout, skin), known);
  return { grid: bust, image, alpha, relighting: createRelighting(layout, image, shade) };
}
