import { drawEyebrow } from "../inpainting/eyebrow";
import { compositeFill } from "../inpainting/fill";
import { computeTrimmedMean, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { getPixel } from "../image/image";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { createSkinTexture } from "../inpainting/skin-texture";
import { createRandom, sampleNormal } from "../math/random";
import { smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame, type FaceFill } from "./face-fill";
import { featherDistance } from "./feature-masks";

/** Covers the frame's blur, its sharpening halo and its contact shadow. */
const HOLE_MARGIN_MM = { full: 1.2, none: 2.6 };
/** An eyebrow that loses less than this share looks better as it is than redrawn. */
const MIN_REDRAWN_BROW_SHARE = 0.3;
const BROW_QUANTILES = [0.01, 0.12] as const;
/** Brightness, relative to the skin, of an eyebrow that the frame hides entirely. */
const HIDDEN_BROW_BRIGHTNESS = 0.5;
const BROW_VISIBILITY = { hidden: 0.2, visible: 0.6 };
const MAX_SIDE_INSET_MM = 4;
const GRAIN_TILE_SIZE = { width: 32, height: 32 };
/** A fill's texture is relative, so the photo's grain is matched at this brightness. */
const GRAIN_REFERENCE_LUMINANCE = 0.5;

function estimateBrowColor({ view, features }: Glasses, mask: Plane): Rgb {
  const visibleColors: Rgb[] = [];
  let browPixelCount = 0;
  for (let index = 0; index < mask.data.length; index++) {
    if (features.brows.data[index] < 1) continue;
    browPixelCount++;
    if (mask.data[index] === 0) visibleColors.push(getPixel(view.image, index));
  }
  return lerpRgb(
    scaleRgb(view.skinColor, HIDDEN_BROW_BRIGHTNESS),
    computeTrimmedMean(visibleColors, ...BROW_QUANTILES),
    smoothstep(
      BROW_VISIBILITY.hidden,
      BROW_VISIBILITY.visible,
      visibleColors.length / Math.max(1, browPixelCount),
    ),
  );
}

/** Returns the opacity of the fill: `mask` with a feathered margin, and without the eyes. */
function createHole({ view, features }: Glasses, mask: Plane): Plane {
  const distanceMm = computeDistanceMm(mask, view.viewport.head.pixelsPerMm);
  const hole = featherDistance(distanceMm, HOLE_MARGIN_MM);
  for (let index = 0; index < hole.data.length; index++) {
    hole.data[index] *= 1 - features.eyes.data[index];
  }
  return hole;
}

function measureErasedBrowShare({ features }: Glasses, hole: Plane): number {
  const opacities: number[] = [];
  for (let index = 0; index < hole.data.length; index++) {
    if (features.brows.data[index] === 1) opacities.push(hole.data[index]);
  }
  return computeMean(opacities);
}

/** Redraws hair and backdrop without pores. Each side is its own fill, which skips the face. */
function compositeSides(
  scene: Scene,
  { view, features }: Glasses,
  hole: Plane,
  { image, skinWeight }: FaceFill,
): void {
  const { width, data } = hole;
  const alphaBySide = [createPlane(hole), createPlane(hole)];
  for (let index = 0; index < data.length; index++) {
    if (data[index] === 0 || features.faceInsetMm.data[index] > MAX_SIDE_INSET_MM) continue;
    const side = index % width < width / 2 ? 0 : 1;
    alphaBySide[side].data[index] = data[index] * (1 - skinWeight.data[index]);
  }
  const random = createRandom(1);
  const relativeSigma = scene.grainSigma / GRAIN_REFERENCE_LUMINANCE;
  const grain = generatePlane(GRAIN_TILE_SIZE, () => relativeSigma * sampleNormal(random));
  for (const alpha of alphaBySide)
    compositeFill(scene.photo, { grid: view.viewport, image, alpha }, grain);
}

/** Inpaints `mask` and a margin around it in `scene.photo`. */
export function eraseMask(scene: Scene, glasses: Glasses, mask: Plane): void {
  const { viewport } = glasses.view;
  const hole = createHole(glasses, mask);
  const fill = fillBehindFrame(glasses, hole);
  const erased = { grid: viewport, image: fill.image, alpha: hole };
  compositeFill(scene.photo, erased, createSkinTexture(scene));
  compositeSides(scene, glasses, hole, fill);

  if (measureErasedBrowShare(glasses, hole) < MIN_REDRAWN_BROW_SHARE) return;
  const erasedSkin = { ...erased, alpha: multiplyPlanes(hole, fill.skinWeight) };
  const browColor = estimateBrowColor(glasses, mask);
  for (const side of [0, 1]) drawEyebrow(scene, side, erasedSkin, browColor);
}
