/**
 * Skin for the scalp, the forehead and the cheeks, by frequency separation. Two membranes of albedo
 * span the head: one through all visible skin and one through the skin that no hair shades. Their
 * ratio lifts the hair's shadow off the real skin, and the second fills the hole.
 */
import { blurPlane } from "../image/blur";
import { computeDistanceMm, computeInsetMm } from "../image/distance";
import { createImage, mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import type { Fill } from "../inpainting/fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { computeScalpAlpha, computeOverhang, findScalpHole } from "./scalp-mask";
import { addSkinDetail } from "./skin-detail";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "./subject";
import type { VisibleFeatures } from "./visible-features";

/** `image` is bare skin without features over the whole head, also where `alpha` is 0. */
export interface Scalp extends Fill {
  readonly grid: Viewport;
  /** The factor per channel that removes the hair's shadow from the photo. */
  readonly gain: Image;
}

/** How far beyond the hole the hair shades the skin. */
const SHADOW_REACH_MM = { bare: 8, overhung: 18 };
/** Within this fraction of its reach, the shadow is removed completely. */
const UMBRA_FRACTION = 0.25;
/** Skin beyond this fraction of the reach counts as lit. */
const LIT_FRACTION = 0.7;
const MAX_GAIN = 1.7;
/** The share of the gain over the distance from a feature, whose highlights would clip. */
const FEATURE_GAIN_CURVE: Curve = [
  [0, 0.5],
  [5, 1],
];
const MIN_SOURCE = { headValue: 0.95, holeDistanceMm: 2, featureDistanceMm: 3, brightness: 0.5 };
/** Over the fraction of the reach: dark skin near overhanging hair is probably in its shadow. */
const MIN_LIT_BRIGHTNESS_CURVE: Curve = [
  [1, 0.88],
  [1.8, 0.6],
];
/** Brighter skin is a specular highlight. */
const MAX_LIT_BRIGHTNESS = 1.45;
const SIGMA_MM = { observed: 2.6, lit: 6 };
/** The ratio of lit to observed albedo above which skin is in shadow. */
const SHADOW_RATIO = [0.98, 1.04] as const;
/** A highlight at the edge of the hole fades out over this distance inside it. */
const HIGHLIGHT_FADE_MM = 16;

function interpolateAlbedo(albedo: Image, known: Plane, sigmaPx: number): Float32Array[] {
  const membrane = mapChannels(fillSmooth(albedo, known), (channel) => blurPlane(channel, sigmaPx));
  return membrane.channels.map(({ data }) => data);
}

export function reconstructScalp(
  scene: Scene,
  subject: Subject,
  model: SkinModel,
  features: VisibleFeatures,
): Scalp {
  const { bust, headMask } = subject;
  const { pixelsPerMm } = bust.head;
  const brightness = model.brightness.data;
  const overhang = computeOverhang(subject, features);
  const hole = findScalpHole(subject, model, features, overhang);
  const holeDistanceMm = computeDistanceMm(hole, pixelsPerMm);
  const holeInsetMm = computeInsetMm(hole, pixelsPerMm);
  const shadowPositions = generatePlane(bust, (index) => {
    const reachMm = lerp(SHADOW_REACH_MM.bare, SHADOW_REACH_MM.overhung, overhang.data[index]);
    return holeDistanceMm.data[index] / reachMm;
  }).data;
  const visibleSkin = generatePlane(bust, (index) =>
    Number(
      headMask.data[index] > MIN_SOURCE.headValue &&
        holeDistanceMm.data[index] > MIN_SOURCE.holeDistanceMm &&
        features.distanceMm.data[index] > MIN_SOURCE.featureDistanceMm &&
        brightness[index] > MIN_SOURCE.brightness,
    ),
  );
  const litSkin = generatePlane(bust, (index) => {
    if (shadowPositions[index] < LIT_FRACTION || brightness[index] > MAX_LIT_BRIGHTNESS) return 0;
    const minBrightness =
      overhang.data[index] * evaluateCurve(MIN_LIT_BRIGHTNESS_CURVE, shadowPositions[index]);
    return brightness[index] > minBrightness ? visibleSkin.data[index] : 0;
  });
  const observed = interpolateAlbedo(model.albedo, visibleSkin, SIGMA_MM.observed * pixelsPerMm);
  const lit = interpolateAlbedo(model.albedo, litSkin, SIGMA_MM.lit * pixelsPerMm);

  const image = createImage(bust);
  const gain = createImage(bust, [1, 1, 1]);
  for (let index = 0; index < brightness.length; index++) {
    const ratio = lit[1][index] / (observed[1][index] + Number.EPSILON);
    const litWeight = Math.max(
      smoothstep(1, UMBRA_FRACTION, shadowPositions[index]) *
        smoothstep(SHADOW_RATIO[0], SHADOW_RATIO[1], ratio),
      smoothstep(0, HIGHLIGHT_FADE_MM, holeInsetMm.data[index]),
    );
    const gainWeight =
      smoothstep(0.5, 1, headMask.data[index]) *
      evaluateCurve(FEATURE_GAIN_CURVE, features.distanceMm.data[index]);
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      const current = observed[channelIndex][index] + Number.EPSILON;
      const albedo = lerp(current, lit[channelIndex][index], litWeight);
      const factor = clamp(albedo / current, 1 / MAX_GAIN, MAX_GAIN);
      gain.channels[channelIndex].data[index] = lerp(1, factor, gainWeight);
      image.channels[channelIndex].data[index] =
        albedo * model.shading.channels[channelIndex].data[index];
    }
  }
  addSkinDetail(scene, bust, image, holeInsetMm);
  return { grid: bust, image, gain, alpha: computeScalpAlpha(subject, features, holeDistanceMm) };
}
