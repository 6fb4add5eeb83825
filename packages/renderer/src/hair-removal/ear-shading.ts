/**
 * Draws a hidden ear as the mirror image of the visible one, or else as the folds of an average ear
 * in the tone of the cheek.
 */
import { Box3 } from "three";
import { OUTLINE_Z_MM, sampleOutlinePlane } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { createRgb, type Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage, mapChannels, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { generatePlane, getPixelIndex, multiplyPlanes, type Plane } from "../image/plane";
import { computePolygonInsetMm } from "../image/polygon-distance";
import { resamplePlane } from "../image/resample";

import type { Matte } from "../inpainting/fill";
import { sampleSkinTexture } from "../inpainting/skin-texture";
import { fillSmooth } from "../inpainting/smooth-fill";
import { sampleNoise2D } from "../math/noise";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";

import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import { sampleEarFolds } from "./ear-folds";
import type { Ear } from "./ear-outline";
import { getEarAcross, getEarPoint } from "./ear-template";
import { getEdgeHalfWidthPx } from "./matte";
import { projectOutline } from "./outline-fitting";
import type { Scalp } from "./scalp";
import type { Subject } from "./subject";

/** One ear at photo resolution. */
interface EarView {
  readonly ear: Ear;
  readonly viewport: Viewport;
  /** Per pixel: fractions of the ear's width and height. */
  readonly across: Float32Array;
  readonly up: Float32Array;
  /** Signed distance to the ear's outline, positive inside. */
  readonly insetMm: Float32Array;
  readonly headMask: Float32Array;
  /** 1 on the ear and slightly beyond its outline, which the background then trims. */
  readonly coverage: Plane;
}

const MARGIN_MM = 6;
const TRIM_REACH_MM = 5;
const OVERSHOOT_MM = [3, 1.5] as const;
/** Values of the head mask: the cheek hides the ear's root, and merges softly with the lobe. */
const HEAD_EDGE = { opaque: 0.36, transparent: 0.72, lobeTransparent: 0.92, lobeUp: 0.3 };
/** The matte is left alone where the mask of the head or the body exceeds the first value. */
const NEIGHBOR_MASK = [0.3, 0.15] as const;
const CHEEK_INSET_MM = 15;
const CHEEK_ROWS_MM = [-20, -5, 10];
const MOTTLE = { amplitude: 0.035, periodMm: 6 };
/** Nearer to its outline, an ear is mixed with what lies behind it. */
const EDGE_INSET_MM = 1.5;
const MIRROR = { maxHairFraction: 0.08, minSourceWidthMm: 10, maxWidthDifferenceMm: 6 };
/** A pixel among this much hair and this dark for its fold is hair too. */
const REMNANT_DENSITY = [0.08, 0.25] as const;
const REMNANT_BRIGHTNESS = [0.78, 0.55] as const;
const DENSITY_SIGMA_MM = 3.5;
const REMNANT_SIGMA_MM = 1;
const REMNANT_GAIN = 2;

function createEarView({ head, photo }: Scene, subject: Subject, ear: Ear): EarView {
  const bounds = new Box3()
    .setFromPoints(projectOutline({ head }, ear.outline, ear.side))
    .expandByScalar(MARGIN_MM * head.pixelsPerMm);
  const viewport = createRegionViewport(head, getEnclosingRegion(bounds, photo));
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, OUTLINE_Z_MM);
  const across = x.data.map((xMm, index) => getEarAcross(ear, ear.side * xMm, y.data[index]));
  const up = y.data.map((yMm) => (yMm - ear.bottomYMm) / (ear.topYMm - ear.bottomYMm));
  const polygon = projectOutline(viewport, ear.outline, ear.side);
  const insetMm = computePolygonInsetMm(viewport, polygon, head.pixelsPerMm, MARGIN_MM).data;
  const headMask = resamplePlane(subject.headMask, subject.bust, viewport).data;
  const coverage = generatePlane(viewport, (index) => {
    const lobe = smoothstep(HEAD_EDGE.lobeUp, 0, up[index]);
    const transparent = lerp(HEAD_EDGE.transparent, HEAD_EDGE.lobeTransparent, lobe);
    return (
      smoothstep(OVERSHOOT_MM[0], OVERSHOOT_MM[1], -insetMm[index]) *
      smoothstep(transparent, HEAD_EDGE.opaque, headMask[index])
    );
  });
  return { ear, viewport, across, up, insetMm, headMask, coverage };
}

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

/** Returns the ear relative to the cheek. */
function renderFolds(scene: Scene, { viewport, across, up }: EarView, skinTexture: Plane): Image {
  const periodPx = MOTTLE.periodMm * viewport.head.pixelsPerMm;
  const { left, top } = viewport.region;
  const texture = generatePlane(viewport, (_, column, row) => {
    const mottle = sampleNoise2D((left + column) / periodPx, (top + row) / periodPx);
    return sampleSkinTexture(skinTexture, column, row) + MOTTLE.amplitude * mottle;
  });
  return mapChannels(createImage(viewport), (_, channelIndex) => {
    const folds = generatePlane(viewport, (index) =>
      sampleEarFolds(channelIndex, across[index], up[index]),
    );
    return multiplyPlanes(blurPlane(folds, scene.blurSigmaPx), texture);
  });
}

function tintImage(image: Image, tint: Rgb): Image {
  return mapChannels(image, ({ data }, channelIndex) =>
    generatePlane(image, (index) => data[index] * tint[channelIndex]),
  );
}

/** Inpaints the hair on an ear that stays from the ear's own skin. */
function retouchEar(scene: Scene, subject: Subject, view: EarView): void {
  const { viewport, coverage, insetMm } = view;
  const { pixelsPerMm } = viewport.head;
  const hair = resamplePlane(subject.hairMask, subject.bust, viewport);
  const image = readImage(scene.photo, viewport);
  const [red] = image.channels;
  const bare = generatePlane(viewport, (index) =>
    insetMm[index] > EDGE_INSET_MM ? coverage.data[index] * (1 - hair.data[index]) : 0,
  );
  const meanRed = computeMean(multiplyPlanes(red, bare).data) / computeMean(bare.data);
  if (!(meanRed > 0)) return;
  const density = blurPlane(hair, DENSITY_SIGMA_MM * pixelsPerMm).data;
  const remnants = generatePlane(
    viewport,
    (index) =>
      smoothstep(REMNANT_DENSITY[0], REMNANT_DENSITY[1], density[index]) *
      smoothstep(REMNANT_BRIGHTNESS[0], REMNANT_BRIGHTNESS[1], red.data[index] / meanRed),
  );
  const spread = blurPlane(remnants, REMNANT_SIGMA_MM * pixelsPerMm).data;
  const alpha = generatePlane(
    viewport,
    (index) => coverage.data[index] * clamp(REMNANT_GAIN * spread[index]),
  );
  const known = generatePlane(viewport, (index) =>
    Number(bare.data[index] - 2 * alpha.data[index] > 0.5),
  );
  if (!known.data.includes(1)) return;
  compositeImage(scene.photo, viewport, fillSmooth(image, known), alpha, scene.grainSigma);
}

function isMirrorable(source: Ear, target: Ear): boolean {
  return (
    !source.isRebuilt &&
    source.hairFraction <= MIRROR.maxHairFraction &&
    source.widthMm >= MIRROR.minSourceWidthMm &&
    Math.abs(source.widthMm - target.widthMm) <= MIRROR.maxWidthDifferenceMm
  );
}

function mirrorEar(scene: Scene, source: EarView, target: EarView, skin: Scalp): Image {
  const interior = generatePlane(source.viewport, (index) =>
    Number(source.insetMm[index] > EDGE_INSET_MM),
  );
  const extended = fillSmooth(readImage(scene.photo, source.viewport), interior);
  const [sourceTone, targetTone] = [source, target].map(({ ear }) => readCheekTone(skin, ear));
  return mapChannels(extended, (channel, channelIndex) => {
    const gain = targetTone[channelIndex] / (sourceTone[channelIndex] + Number.EPSILON);
    return generatePlane(target.viewport, (index) => {
      const { x, y } = getEarPoint(source.ear, target.across[index], target.up[index]);
      return gain * sampleOutlinePlane(source.viewport, channel, source.ear.side * x, y);
    });
  });
}

/** Replaces the matte around a rebuilt ear, where it follows a coarse mask, with the exact outline. */
function trimMatte(scene: Scene, subject: Subject, view: EarView, { region, alpha }: Matte): void {
  const { viewport, insetMm, headMask } = view;
  const body = resamplePlane(subject.bodyMask, subject.bust, viewport).data;
  const edgeMm = getEdgeHalfWidthPx(scene) / viewport.head.pixelsPerMm;
  for (let index = 0; index < insetMm.length; index++) {
    const weight = smoothstep(
      NEIGHBOR_MASK[0],
      NEIGHBOR_MASK[1],
      Math.max(headMask[index], body[index]),
    );
    if (weight === 0 || insetMm[index] < -TRIM_REACH_MM) continue;
    const x = viewport.region.left - region.left + (index % viewport.width);
    const y = viewport.region.top - region.top + Math.floor(index / viewport.width);
    const matteIndex = getPixelIndex(alpha, x, y);
    const opacity = smoothstep(-edgeMm, edgeMm, insetMm[index]);
    alpha.data[matteIndex] = lerp(alpha.data[matteIndex], opacity, weight);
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
  const views = subject.ears.map((ear) => createEarView(scene, subject, ear));
  for (const view of views) {
    if (!view.ear.isRebuilt) retouchEar(scene, subject, view);
  }
  for (const [sideIndex, view] of views.entries()) {
    if (!view.ear.isRebuilt) continue;
    const opposite = views[1 - sideIndex];
    const image = isMirrorable(opposite.ear, view.ear)
      ? mirrorEar(scene, opposite, view, skin)
      : tintImage(renderFolds(scene, view, skinTexture), readCheekTone(skin, view.ear));
    compositeImage(scene.photo, view.viewport, image, view.coverage);
    trimMatte(scene, subject, view, matte);
  }
}
