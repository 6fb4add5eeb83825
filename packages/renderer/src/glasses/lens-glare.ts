/**
 * Removes the green or violet reflection of a lens coating. It adds mostly green and blue, so each
 * of these channels is attenuated until its ratio to red is natural again.
 */
import { blurPlane } from "../image/blur";
import { createRgb, getLuminance } from "../image/color";
import { compositeShadow } from "../image/compositor";
import type { Photo } from "../image/photo";
import {
  createPlane,
  generatePlane,
  getPixelIndex,
  multiplyPlanes,
  uniteMasks,
  type Plane,
} from "../image/plane";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import { LOWER_EYELID_INDICES, UPPER_EYELID_INDICES } from "../scene/face-mesh";
import { getMidpoint } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Glasses } from "./detect-glasses";
import type { FrontView } from "./front-view";

const GLARE_CHANNEL_INDICES = [1, 2];
/** Skin, even in a highlight, has less green and blue than red. */
const MIN_GLARE_RATIO = 0.9;
/** By how much a ratio exceeds the natural one where glare begins, and again where it is certain. */
const RATIO_TOLERANCE = 0.02;
const FULL_GLARE_EXCESS = 0.1;
/** Relative to lit skin. Lashes are neutral too, but darker. */
const LUMINANCE = { lashes: 0.25, glare: 0.45 };
const MIN_CERTAIN_ATTENUATION = 0.22;
const VICINITY_SIGMA_MM = 5;
const FULL_VICINITY_SHARE = 0.06;
/** The white of the eye extends a little beyond the landmarks of its lids. */
const EYE_DISTANCE_MM = { eye: 1.5, skin: 3.5 };
const MIN_FACE_INSET_MM = 8;
const SMOOTHING_SIGMA_MM = 0.45;
const MIN_MEAN_ATTENUATION = 0.001;
const MIN_DIVISOR = 1e-3;

/** An eye with its lids. The step is under one pixel of the view, so that none is skipped. */
const EYE_PATCH: Patch = { halfWidthMm: 21, halfHeightMm: 11, stepMm: 0.75 };
const MIN_EYELID_ATTENUATION = 0.02;
/** A blue or green iris has the highest natural ratio, and fills over a third of the opening. */
const IRIS_RATIO_QUANTILE = 0.8;

function getRatio({ image }: FrontView, channelIndex: number, index: number): number {
  const red = image.channels[0].data[index];
  return (image.channels[channelIndex].data[index] + MIN_DIVISOR) / (red + MIN_DIVISOR);
}

function getSkinWeight(eyeDistanceMm: number): number {
  return smoothstep(EYE_DISTANCE_MM.eye, EYE_DISTANCE_MM.skin, eyeDistanceMm);
}

function getSkinRatio({ skinColor }: FrontView, channelIndex: number): number {
  return skinColor[channelIndex] / (skinColor[0] + MIN_DIVISOR);
}

/** Returns the fraction of a channel that is glare. */
function getAttenuation(ratio: number, naturalRatio: number): number {
  const glareRatio = naturalRatio + RATIO_TOLERANCE;
  return clamp(1 - naturalRatio / ratio) * smoothstep(0, FULL_GLARE_EXCESS, ratio - glareRatio);
}

function findSkinGlare({ view, features }: Glasses, lensMask: Plane, channelIndex: number): Plane {
  const skinRatio = getSkinRatio(view, channelIndex);
  const skinLuminance = getLuminance(view.skinColor);
  const glare = createPlane(lensMask);
  for (let index = 0; index < glare.data.length; index++) {
    if (lensMask.data[index] === 0) continue;
    if (features.faceInsetMm.data[index] < MIN_FACE_INSET_MM) continue;
    glare.data[index] =
      getAttenuation(getRatio(view, channelIndex, index), skinRatio) *
      smoothstep(LUMINANCE.lashes, LUMINANCE.glare, view.luminance.data[index] / skinLuminance) *
      getSkinWeight(features.eyeDistanceMm.data[index]);
  }
  return glare;
}

/** Hysteresis: a slight cast is natural around the eyes, so it counts only near a certain one. */
function selectCertainGlare(view: FrontView, candidates: readonly Plane[]): Plane[] {
  const certain = createPlane(view.viewport);
  candidates.forEach(({ data }, position) => {
    for (let index = 0; index < data.length; index++) {
      if (data[index] < MIN_CERTAIN_ATTENUATION) continue;
      if (getRatio(view, GLARE_CHANNEL_INDICES[position], index) > MIN_GLARE_RATIO)
        certain.data[index] = 1;
    }
  });
  const shares = blurPlane(certain, VICINITY_SIGMA_MM * view.viewport.head.pixelsPerMm).data;
  const vicinity = generatePlane(certain, (index) =>
    smoothstep(0, FULL_VICINITY_SHARE, shares[index]),
  );
  return candidates.map((glare) => multiplyPlanes(glare, vicinity));
}

function findEyePixelIndices({ viewport }: FrontView, side: number): number[] {
  const { head } = viewport;
  const center = getMidpoint(head.imagePoints, [
    UPPER_EYELID_INDICES[side],
    LOWER_EYELID_INDICES[side],
  ]);
  return getPatchPositions(head, center, EYE_PATCH).map(({ x, y }) =>
    getPixelIndex(viewport, x, y),
  );
}

/**
 * Extends `glare` over each eye whose lids have `skinGlare`. An eye's natural colour is unknown, so the less
 * coloured of the two eyes is the reference.
 */
function addEyeGlare(
  { view, features }: Glasses,
  channelIndex: number,
  skinGlare: Plane,
  glare: Plane,
): void {
  const eyeDistancesMm = features.eyeDistanceMm.data;
  const indicesBySide = [0, 1].map((side) => findEyePixelIndices(view, side));
  const irisRatios = indicesBySide.map((indices) => {
    const ratios = indices
      .filter((index) => eyeDistancesMm[index] === 0)
      .map((index) => getRatio(view, channelIndex, index));
    return computeQuantile(ratios, IRIS_RATIO_QUANTILE, 1);
  });
  const irisRatio = Math.min(...irisRatios);
  const skinRatio = getSkinRatio(view, channelIndex);
  for (const indices of indicesBySide) {
    if (computeMean(indices.map((index) => skinGlare.data[index])) < MIN_EYELID_ATTENUATION)
      continue;
    for (const index of indices) {
      const naturalRatio = lerp(irisRatio, skinRatio, getSkinWeight(eyeDistancesMm[index]));
      glare.data[index] = getAttenuation(getRatio(view, channelIndex, index), naturalRatio);
    }
  }
}

/** Edits `photo` and the view's copy of it. */
export function removeLensGlare(photo: Photo, glasses: Glasses, lensMask: Plane): void {
  const { image, viewport } = glasses.view;
  const candidates = GLARE_CHANNEL_INDICES.map((index) => findSkinGlare(glasses, lensMask, index));
  const glareByChannel = selectCertainGlare(glasses.view, candidates);
  const skinGlare = glareByChannel.reduce(uniteMasks);
  if (computeMean(skinGlare.data) < MIN_MEAN_ATTENUATION) return;

  for (const [position, glare] of glareByChannel.entries()) {
    const channelIndex = GLARE_CHANNEL_INDICES[position];
    addEyeGlare(glasses, channelIndex, skinGlare, glare);
    const attenuation = blurPlane(glare, SMOOTHING_SIGMA_MM * viewport.head.pixelsPerMm);
    const absorption = createRgb((index) => Number(index === channelIndex));
    compositeShadow(photo, viewport, attenuation, absorption);
    const { data } = image.channels[channelIndex];
    for (let index = 0; index < data.length; index++) data[index] *= 1 - attenuation.data[index];
  }
}
