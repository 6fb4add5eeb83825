/** Gradient mapping: exposes the relative shading so that its median has the person's hair colour. */
import { createRgb, getLuminance, scaleRgb, type Rgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane, type Size } from "../image/plane";
import { createRandom } from "../math/random";
import { lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { Lighting } from "../scene/lighting";
import { OPAQUE_ALPHA } from "./raster-target";
import { SHADING_LAYOUT } from "./shade-strands";

export interface HairMaterial {
  /** Median sRGB colour of the pigmented strands in the result. */
  readonly pigmentColor: Rgb;
  /** Median sRGB colour of the lighter strands, which are grey or bleached, in the result. */
  readonly greyColor: Rgb;
  /** Multiplier of the highlight; 1 for straight, untreated hair. */
  readonly gloss: number;
  /** sRGB colour whose hue brightly lit pigment takes; `pigmentColor` by default. */
  readonly litColor?: Rgb;
  /** From 0, the default, to 0.4 for a mass of fair hair, which evens out light and warms shadows. */
  readonly scattering?: number;
  /** Multiplier of the random glints of single pixels; 1 by default. */
  readonly speckleGain?: number;
}

const EXPOSURE_SAMPLE_STEP = 23;
const MIN_EXPOSURE_ALPHA = 0.1;
const DIFFUSE_QUANTILE = 0.6;
const SPECULAR_QUANTILE = 0.95;
/** A measured hair colour already includes the sheen that covers all of the hair. */
const SPECULAR_FLOOR_PER_MEDIAN = 0.7;
const GLINT_STRENGTH = 0.3;
const DIFFUSE_GLINT_STRENGTH = 0.07;
const LIT_INTENSITY_RANGE = [0.6, 2.2] as const;
const MIN_ALPHA = 0.002;
const MIN_DIFFUSE = 1e-9;
const MIN_COMPONENT = 1e-3;
/** Shadows stay above the photo's black level, but can fall to this share of the pigment. */
const MAX_FLOOR_SHARE = 0.5;
const AMBIENT_INTENSITY = 0.03;
/** Strongly absorbed channels fall faster in shadow, so shadows gain saturation. */
const SHADOW_SATURATION = 0.4;
/** Light that is scattered through many pigmented hairs loses these further shares. */
const MELANIN_ABSORPTION: Rgb = [0, 1.3, 2.2];
/** Radiance that the highlight adds at `SPECULAR_QUANTILE`. */
const HIGHLIGHT_PER_WHITE = 0.034;
const HIGHLIGHT_PER_PIGMENT = 0.25;
/** The tone curve compresses the highlight of fair hair, which needs this much more to show. */
const HIGHLIGHT_PER_SCATTERING = 0.22;
/** The highlight has the hue of `litColor` plus this much white. */
const HIGHLIGHT_WHITENESS = 0.05;
/** Radiance above which the tone curve compresses toward 1. */
const KNEE_RADIANCE = 0.5;
/** Share of the compression by which a colour also moves toward white. */
const KNEE_DESATURATION = 0.45;
const RAMP_STEPS_PER_UNIT = 64;
const RAMP_STEP_COUNT = 8 * RAMP_STEPS_PER_UNIT;

/** Returns the tone curve's gain. Radiance in this file is the square of the sRGB value. */
function getToneGain(radiance: number): number {
  const excess = radiance - KNEE_RADIANCE;
  return excess <= 0 ? 1 : (KNEE_RADIANCE + excess / (1 + excess / (1 - KNEE_RADIANCE))) / radiance;
}

/** Returns sRGB triples by diffuse intensity, which equal `color` at intensity 1. */
function createColorRamp(
  color: Rgb,
  litColor: Rgb,
  blackLevel: Rgb,
  scattering: number,
): Float32Array {
  const ramp = new Float32Array(RAMP_STEP_COUNT * 3);
  const maxAlbedo = Math.max(...color, MIN_COMPONENT) ** 2;
  const warmth = Math.max(0, color[0] ** 2 - color[2] ** 2) / maxAlbedo;
  const floorShare = Math.min(
    MAX_FLOOR_SHARE,
    getLuminance(blackLevel) / Math.max(getLuminance(color), MIN_COMPONENT) ** 2,
  );
  color.forEach((component, channelIndex) => {
    const albedo = component ** 2;
    const floor = albedo * floorShare;
    const absorption =
      SHADOW_SATURATION * (1 - albedo / maxAlbedo) +
      scattering * warmth * MELANIN_ABSORPTION[channelIndex];
    for (let step = 0; step < RAMP_STEP_COUNT; step++) {
      const intensity = lerp(AMBIENT_INTENSITY, 1, step / RAMP_STEPS_PER_UNIT);
      const litAlbedo = lerp(
        albedo,
        litColor[channelIndex] ** 2,
        smoothstep(...LIT_INTENSITY_RANGE, intensity),
      );
      // Unlike a saturating curve, a power keeps the same strand contrast in light and in shade.
      const scattered = intensity ** (1 - scattering);
      const reflected = scattered * lerp(1, Math.min(scattered, 1), Math.min(absorption, 1));
      ramp[step * 3 + channelIndex] = Math.sqrt(lerp(floor, litAlbedo, reflected));
    }
  });
  return ramp;
}

function measureExposure(pixels: Float32Array) {
  const { stride, pigment, grey, specular, alpha } = SHADING_LAYOUT;
  const diffuseSamples: number[] = [];
  const specularSamples: number[] = [];
  for (let offset = 0; offset < pixels.length; offset += EXPOSURE_SAMPLE_STEP * stride) {
    if (pixels[offset + alpha] < MIN_EXPOSURE_ALPHA) continue;
    diffuseSamples.push(
      (pixels[offset + pigment] + pixels[offset + grey]) / pixels[offset + alpha],
    );
    specularSamples.push(pixels[offset + specular] / pixels[offset + alpha]);
  }
  const specularFloor = SPECULAR_FLOOR_PER_MEDIAN * computeQuantile(specularSamples, 0.5);
  return {
    specularFloor,
    diffuseGain: 1 / (computeQuantile(diffuseSamples, DIFFUSE_QUANTILE) || 1),
    specularGain: 1 / (computeQuantile(specularSamples, SPECULAR_QUANTILE) - specularFloor || 1),
  };
}

/** Converts the output of `rasterizeStrands` to a layer for the compositor. */
export function colorizeStrands(
  pixels: Float32Array,
  size: Size,
  material: HairMaterial,
  { whiteLevel, blackLevel }: Lighting,
): Layer {
  const { stride, pigment, grey, specular, alpha } = SHADING_LAYOUT;
  const { diffuseGain, specularGain, specularFloor } = measureExposure(pixels);
  const { pigmentColor, greyColor, litColor = pigmentColor } = material;
  const { scattering = 0, speckleGain = 1 } = material;
  const litHue = scaleRgb(litColor, getLuminance(pigmentColor) / (getLuminance(litColor) || 1));
  const pigmentRamp = createColorRamp(pigmentColor, litHue, blackLevel, scattering);
  const greyRamp = createColorRamp(greyColor, greyColor, blackLevel, scattering);
  const tint = createRgb(
    (channelIndex) =>
      (litColor[channelIndex] + HIGHLIGHT_WHITENESS) /
      (getLuminance(litColor) + HIGHLIGHT_WHITENESS),
  );
  const [redSheen, greenSheen, blueSheen] = createRgb(
    (channelIndex) =>
      material.gloss *
      specularGain *
      (HIGHLIGHT_PER_WHITE * getLuminance(whiteLevel) * tint[channelIndex] ** 2 +
        HIGHLIGHT_PER_PIGMENT * litHue[channelIndex] ** 2 +
        HIGHLIGHT_PER_SCATTERING * scattering * tint[channelIndex]),
  );
  const layer = { color: createImage(size), alpha: createPlane(size) };
  const [reds, greens, blues] = layer.color.channels.map((channel) => channel.data);
  const opacities = layer.alpha.data;
  const random = createRandom(1);
  for (let index = 0; index < opacities.length; index++) {
    const offset = index * stride;
    const coverage = pixels[offset + alpha];
    if (coverage < MIN_ALPHA) continue;
    const diffuse = pixels[offset + pigment] + pixels[offset + grey];
    const greyShare = pixels[offset + grey] / (diffuse + MIN_DIFFUSE);
    // Cuticle scales and twists break reflections into glints. The mean of `speckle` is 0.
    const speckle = speckleGain && speckleGain * (4 * random() * random() - 1);
    const intensity = (diffuse / coverage) * diffuseGain * (1 + DIFFUSE_GLINT_STRENGTH * speckle);
    const entry = 3 * (Math.min(RAMP_STEP_COUNT - 1, intensity * RAMP_STEPS_PER_UNIT) | 0);
    const glint = 1 + GLINT_STRENGTH * speckle;
    const sheen = glint * Math.max(0, pixels[offset + specular] / coverage - specularFloor);
    const red = lerp(pigmentRamp[entry], greyRamp[entry], greyShare) ** 2 + redSheen * sheen;
    const green =
      lerp(pigmentRamp[entry + 1], greyRamp[entry + 1], greyShare) ** 2 + greenSheen * sheen;
    const blue =
      lerp(pigmentRamp[entry + 2], greyRamp[entry + 2], greyShare) ** 2 + blueSheen * sheen;
    // The channels share one gain, because compressing red alone turns gold into khaki.
    const peak = Math.max(red, green, blue);
    const gain = getToneGain(peak);
    const whiteShare = KNEE_DESATURATION * (1 - gain);
    opacities[index] = Math.min(1, coverage / OPAQUE_ALPHA);
    reds[index] = opacities[index] * Math.sqrt(gain * lerp(red, peak, whiteShare));
    greens[index] = opacities[index] * Math.sqrt(gain * lerp(green, peak, whiteShare));
    blues[index] = opacities[index] * Math.sqrt(gain * lerp(blue, peak, whiteShare));
  }
  return layer;
}
