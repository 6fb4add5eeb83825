/**
 * Skin for the scalp, the forehead and the cheeks, by frequency separation. Two membranes of albedo
 * span the head: one through all visible skin and one through the skin that no hair shades. Their
 * ratio removes the hair's shadow from the real skin, and the second fills the hole.
 */
import type { Bust } from "../../hair/bust";
import { createRgb, getLuminance, scaleRgb } from "../../image/color";
import { computeDistanceMm } from "../../image/distance";
import { createImage, mapChannels, type Image } from "../../image/image";
import {
  clonePlane,
  createPlane,
  getPixelIndex,
  multiplyPlanes,
  type Plane,
} from "../../image/plane";
import { fitCoarseMembrane } from "../../inpainting/coarse-membrane";
import type { Fill } from "../../inpainting/fill";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import { getPatchPositions, type Patch } from "../../scene/patches";
import type { Scene } from "../../scene/scene";
import type { Viewport } from "../../scene/viewport";
import { computeOverhang } from "./overhang";
import { computeScalpAlpha, findScalpHole } from "./scalp-mask";
import { addSkinDetail } from "./skin-detail";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "../subject";
import type { VisibleFeatures } from "./visible-features";

/** `image` is bare skin without features over the whole head, also where `alpha` is 0. */
export interface Scalp extends Fill {
  readonly grid: Viewport;
  /** The factor per channel that removes the hair's shadow from the photo. */
  readonly gain: Image;
}

/** How far beyond the hole the hair shades the skin. */
const SHADOW_REACH_MM = { bare: 8, overhung: 18 };
/** The shadow's removal fades from none to complete over these fractions of the reach. */
const REMOVAL_FRACTIONS = [1.5, 0.55] as const;
/** Over head-space y. Part of the shade on a cheek is its own hollow, which must stay. */
const REMOVED_SHARE_CURVE: Curve = [
  [-10, 0.55],
  [30, 1],
];
/** Skin beyond this fraction of the reach counts as lit. */
const LIT_FRACTION = 0.7;
const MIN_GAIN_EXCESS = 0.008;
const MAX_GAIN = 1.7;
/** The share of the gain over the distance from a feature, whose highlights would clip. */
const FEATURE_GAIN_CURVE: Curve = [
  [0, 0.35],
  [7, 1],
];
const MIN_SOURCE = { insetMm: 3.5, holeDistanceMm: 2, featureDistanceMm: 3, brightness: 0.5 };
/** Over the fraction of the reach: dark skin near overhanging hair is probably in its shadow. */
const MIN_LIT_BRIGHTNESS_CURVE: Curve = [
  [1, 0.92],
  [1.8, 0.6],
];
/** Bare skin varies this much more in blue. A greater loss is the orange cast of hair. */
const BLUE_TOLERANCE = 0.1;
/** Brighter skin is a specular highlight. */
const MAX_LIT_BRIGHTNESS = 1.45;
const FOREHEAD_CENTER_INDEX = 151;
const FOREHEAD_PATCH: Patch = { halfWidthMm: 36, halfHeightMm: 10, stepMm: 1.5 };
const MIN_ANCHOR_DISTANCE_MM = 14;
const SIGMA_MM = { observed: 2.3, lit: 4.8 };
/** The ratio of lit to observed albedo above which skin is in shadow. */
const SHADOW_RATIO = [0.98, 1.04] as const;
/** A highlight at the edge of the hole fades out over this distance inside it. */
const HIGHLIGHT_FADE_MM = 28;

/** The hair on the head, as distances on the grid of the bust. */
interface Hole {
  readonly distanceMm: Plane;
  readonly overhang: Plane;
}

/** Returns the distance from the hole as a fraction of the reach of its shadow. */
function getShadowPosition({ distanceMm, overhang }: Hole, index: number): number {
  const reachMm = lerp(SHADOW_REACH_MM.bare, SHADOW_REACH_MM.overhung, overhang.data[index]);
  return distanceMm.data[index] / reachMm;
}

function findSources(
  { headMask }: Subject,
  model: SkinModel,
  features: VisibleFeatures,
  hole: Hole,
) {
  const brightness = model.brightness.data;
  const blue = model.albedo.channels[2].data;
  const visible = createPlane(headMask);
  const lit = createPlane(headMask);
  for (let index = 0; index < brightness.length; index++) {
    const isVisible =
      model.insetMm.data[index] > MIN_SOURCE.insetMm &&
      hole.distanceMm.data[index] > MIN_SOURCE.holeDistanceMm &&
      features.distanceMm.data[index] > MIN_SOURCE.featureDistanceMm &&
      brightness[index] > MIN_SOURCE.brightness;
    if (!isVisible) continue;
    visible.data[index] = 1;
    const position = getShadowPosition(hole, index);
    if (position < LIT_FRACTION || brightness[index] > MAX_LIT_BRIGHTNESS) continue;
    const minBrightness = evaluateCurve(MIN_LIT_BRIGHTNESS_CURVE, position);
    const blueBrightness = blue[index] / (model.litAlbedo[2] + Number.EPSILON) + BLUE_TOLERANCE;
    if (Math.min(brightness[index], blueBrightness) > hole.overhang.data[index] * minBrightness)
      lit.data[index] = 1;
  }
  return { visible, lit };
}

/**
 * All skin near a hidden forehead is shaded, so the forehead's middle is set to lit skin and added
 * to `known`. Returns the albedo with that change.
 */
function anchorForehead(bust: Bust, model: SkinModel, skinDistanceMm: Plane, known: Plane): Image {
  const albedo = mapChannels(model.albedo, clonePlane);
  // The brightest skin is glossy and mostly on the nose, so the hue is that of the whole face.
  const hue = createRgb(
    (index) => computeMean(multiplyPlanes(albedo.channels[index], known).data) + Number.EPSILON,
  );
  const color = scaleRgb(hue, getLuminance(model.litAlbedo) / getLuminance(hue));
  const center = bust.head.imagePoints[FOREHEAD_CENTER_INDEX];
  for (const { x, y } of getPatchPositions(bust.head, center, FOREHEAD_PATCH)) {
    const index = getPixelIndex(bust, x, y);
    if (skinDistanceMm.data[index] < MIN_ANCHOR_DISTANCE_MM) continue;
    known.data[index] = 1;
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      albedo.channels[channelIndex].data[index] = color[channelIndex];
    }
  }
  return albedo;
}

function interpolateAlbedo(albedo: Image, known: Plane, sigmaPx: number): Float32Array[] {
  return fitCoarseMembrane(albedo, known, sigmaPx).channels.map(({ data }) => data);
}

/** Returns the channels of both membranes, and the distance to the skin that they run through. */
function fitMembranes(subject: Subject, model: SkinModel, features: VisibleFeatures, hole: Hole) {
  const { bust } = subject;
  const { pixelsPerMm } = bust.head;
  const sources = findSources(subject, model, features, hole);
  const observed = interpolateAlbedo(
    model.albedo,
    sources.visible,
    SIGMA_MM.observed * pixelsPerMm,
  );
  // Where hair is near all skin, the membrane would have no source and be black.
  const litSkin = sources.lit.data.includes(1) ? sources.lit : clonePlane(sources.visible);
  const skinDistanceMm = computeDistanceMm(sources.visible, pixelsPerMm);
  const litAlbedo = anchorForehead(bust, model, skinDistanceMm, litSkin);
  const lit = interpolateAlbedo(litAlbedo, litSkin, SIGMA_MM.lit * pixelsPerMm);

  return { observed, lit, skinDistanceMm };
}

/** Returns how far the lit membrane replaces the observed one. `ratio` is lit over observed. */
function computeLitWeight(
  hole: Hole,
  index: number,
  ratio: number,
  skinDistanceMm: number,
): number {
  const shadow = hole.overhang.data[index] * smoothstep(SHADOW_RATIO[0], SHADOW_RATIO[1], ratio);
  const position = getShadowPosition(hole, index);
  const proximity = smoothstep(REMOVAL_FRACTIONS[0], REMOVAL_FRACTIONS[1], position);
  return Math.max(shadow * proximity, smoothstep(0, HIGHLIGHT_FADE_MM, skinDistanceMm));
}

export function reconstructScalp(
  scene: Scene,
  subject: Subject,
  model: SkinModel,
  features: VisibleFeatures,
): Scalp {
  const { bust, headMask } = subject;
  const overhang = computeOverhang(subject, features);
  const holeMask = findScalpHole(subject, model, features, overhang);
  const hole = { distanceMm: computeDistanceMm(holeMask, bust.head.pixelsPerMm), overhang };
  const { observed, lit, skinDistanceMm } = fitMembranes(subject, model, features, hole);
  const alpha = computeScalpAlpha(subject, features, hole.distanceMm);
  const image = createImage(bust);
  const gain = createImage(bust, [1, 1, 1]);
  for (let index = 0; index < alpha.data.length; index++) {
    if (headMask.data[index] === 0) continue;
    const greenRatio = lit[1][index] / (observed[1][index] + Number.EPSILON);
    // Light that has passed through hair lacks blue most of all.
    const ratio = Math.max(greenRatio, lit[2][index] / (observed[2][index] + Number.EPSILON));
    const litWeight =
      computeLitWeight(hole, index, ratio, skinDistanceMm.data[index]) *
      evaluateCurve(REMOVED_SHARE_CURVE, bust.faceY[index]);
    const gainWeight =
      litWeight * (ratio - 1) > MIN_GAIN_EXCESS && alpha.data[index] < 1
        ? smoothstep(0.5, 1, headMask.data[index]) *
          evaluateCurve(FEATURE_GAIN_CURVE, features.distanceMm.data[index])
        : 0;
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      const current = observed[channelIndex][index] + Number.EPSILON;
      const albedo = lerp(current, lit[channelIndex][index], litWeight);
      const shading = model.shading.channels[channelIndex].data[index];
      image.channels[channelIndex].data[index] = albedo * shading;
      if (gainWeight === 0) continue;
      const factor = clamp(albedo / current, 1 / MAX_GAIN, MAX_GAIN);
      gain.channels[channelIndex].data[index] = lerp(1, factor, gainWeight);
    }
  }
  addSkinDetail(scene, bust, { image, alpha }, skinDistanceMm);
  return { grid: bust, image, gain, alpha };
}
