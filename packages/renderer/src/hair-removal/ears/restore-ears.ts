/**
 * Draws a hidden ear as the mirror image of the visible one, or else as the folds of an average ear
 * in the tone of the cheek.
 */
import { sampleOutlinePlane } from "../../hair/bust";
import { blurPlane } from "../../image/blur";
import { createRgb, type Rgb } from "../../image/color";
import { compositeImage } from "../../image/compositor";
import { createImage, mapChannels, type Image } from "../../image/image";
import { readImage } from "../../image/photo";
import { generatePlane, type Plane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import type { Matte } from "../../inpainting/fill";
import { sampleSkinTexture } from "../../inpainting/skin-texture";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { sampleNoise2D } from "../../math/noise";
import { lerp, smoothstep } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import type { Scene } from "../../scene/scene";
import { sampleEarFolds } from "./ear-folds";
import type { Ear } from "./ear-outline";
import { retouchEar } from "./ear-retouching";
import { getEarPoint } from "./ear-template";
import { createEarView, EAR_EDGE_MM, EAR_MARGIN_MM, getMatteIndex, type EarView } from "./ear-view";
import { getEdgeHalfWidthPx } from "../matte";
import type { Scalp } from "../head/scalp";
import type { Subject } from "../subject";

/** The matte is left alone where the mask of the head or the body exceeds the first value. */
const NEIGHBOR_MASK = [0.3, 0.15] as const;
const CHEEK_INSET_MM = 15;
const CHEEK_ROWS_MM = [-20, -5, 10];
const MOTTLE = { amplitude: 0.035, periodMm: 6 };
/** Keeps the ratio of two nearly black components close to 1. */
const BLACK_OFFSET = 0.03;
const MIRROR = { maxHairFraction: 0.08, sourceWidthMm: [10, 22], maxWidthDifferenceMm: 6 };

function readCheekTone(skin: Scalp, { side, rootXMm, rootSlope }: Ear): Rgb {
  return createRgb((channelIndex) =>
    computeMean(
      CHEEK_ROWS_MM.map((yMm) => {
        const xMm = side * (rootXMm + rootSlope * yMm - CHEEK_INSET_MM);
        return sampleOutlinePlane(skin.grid, skin.image.channels[channelIndex], xMm, yMm);
      }),
    ),
  );
}

function renderFolds(scene: Scene, view: EarView, tone: Rgb, skinTexture: Plane): Image {
  const { viewport, across, up, coverage, insetMm } = view;
  const { left, top } = viewport.region;
  const periodPx = MOTTLE.periodMm * viewport.head.pixelsPerMm;
  const image = mapChannels(createImage(viewport), (folds, channelIndex) => {
    for (let index = 0; index < across.length; index++) {
      if (insetMm[index] > -EAR_MARGIN_MM)
        folds.data[index] = sampleEarFolds(channelIndex, across[index], up[index]);
    }
    return blurPlane(folds, scene.blurSigmaPx);
  });
  for (let index = 0; index < across.length; index++) {
    if (coverage.data[index] === 0) continue;
    const column = index % viewport.width;
    const row = Math.floor(index / viewport.width);
    const mottle = sampleNoise2D((left + column) / periodPx, (top + row) / periodPx);
    const texture = sampleSkinTexture(skinTexture, column, row) + MOTTLE.amplitude * mottle;
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      image.channels[channelIndex].data[index] *= tone[channelIndex] * texture;
    }
  }
  return image;
}

function isMirrorable(source: Ear, target: Ear): boolean {
  return (
    !source.isRebuilt &&
    source.hairFraction <= MIRROR.maxHairFraction &&
    source.widthMm >= MIRROR.sourceWidthMm[0] &&
    source.widthMm <= MIRROR.sourceWidthMm[1] &&
    Math.abs(source.widthMm - target.widthMm) <= MIRROR.maxWidthDifferenceMm
  );
}

function mirrorEar(scene: Scene, source: EarView, target: EarView, skin: Scalp): Image {
  const interior = generatePlane(source.viewport, (index) =>
    Number(source.insetMm[index] > EAR_EDGE_MM),
  );
  const extended = fillSmooth(readImage(scene.photo, source.viewport), interior);
  const [sourceTone, targetTone] = [source, target].map(({ ear }) => readCheekTone(skin, ear));
  return mapChannels(extended, (channel, channelIndex) => {
    const gain =
      (targetTone[channelIndex] + BLACK_OFFSET) / (sourceTone[channelIndex] + BLACK_OFFSET);
    return generatePlane(target.viewport, (index) => {
      const { x, y } = getEarPoint(source.ear, target.across[index], target.up[index]);
      return gain * sampleOutlinePlane(source.viewport, channel, source.ear.side * x, y);
    });
  });
}

/** Replaces the coarse matte around a rebuilt ear with its exact outline. */
function trimMatte(scene: Scene, subject: Subject, view: EarView, matte: Matte): void {
  const { viewport, insetMm, headMask } = view;
  const body = resamplePlane(subject.bodyMask, subject.bust, viewport).data;
  const edgeMm = getEdgeHalfWidthPx(scene) / viewport.head.pixelsPerMm;
  for (let index = 0; index < insetMm.length; index++) {
    const weight = smoothstep(
      NEIGHBOR_MASK[0],
      NEIGHBOR_MASK[1],
      Math.max(headMask[index], body[index]),
    );
    if (weight === 0 || insetMm[index] < EAR_EDGE_MM - EAR_MARGIN_MM) continue;
    const matteIndex = getMatteIndex(view, matte, index);
    if (matteIndex < 0) continue;
    const opacity = smoothstep(-edgeMm, edgeMm, insetMm[index]);
    matte.alpha.data[matteIndex] = lerp(matte.alpha.data[matteIndex], opacity, weight);
  }
}

/** Call it after `skin` has been composited into `scene.photo`. */
export function restoreEars(
  scene: Scene,
  subject: Subject,
  skin: Scalp,
  skinTexture: Plane,
  matte: Matte,
): void {
  for (const ear of subject.ears) {
    if (!ear.isRebuilt) retouchEar(scene, subject, ear, skinTexture, matte);
  }
  for (const [sideIndex, ear] of subject.ears.entries()) {
    if (!ear.isRebuilt) continue;
    const view = createEarView(scene, subject, ear);
    const opposite = subject.ears[1 - sideIndex];
    const image = isMirrorable(opposite, ear)
      ? mirrorEar(scene, createEarView(scene, subject, opposite), view, skin)
      : renderFolds(scene, view, readCheekTone(skin, ear), skinTexture);
    compositeImage(scene.photo, view.viewport, image, view.coverage);
    trimMatte(scene, subject, view, matte);
  }
}
