import { hasFringe } from "../frames/fringe";
import { AVERAGE_BROW, drawEyebrow } from "../inpainting/eyebrow";
import { computeTrimmedMean, createRgb, lerpRgb, type Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { getPixel } from "../image/image";
import { multiplyPlanes, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import { compositeRetouch } from "./detail-transfer";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame } from "./face-fill";
import { subtractFringe, traceFaceRegion } from "./face-outline";
import { featherDistance } from "./feature-masks";
import { findRefractedBackdrop, uniteMasks } from "./frame-mask";
import { createShadowZone } from "./shadow-zone";

const HOLE_MARGIN_MM = 0.5;
/** Blur, sharpening and compression spread a frame's edge over this distance. */
const HALO_WIDTH_PX = 1.2;
const HOLE_FEATHER_MM = 1.4;
/** An eyebrow that loses less than this share looks better as it is than redrawn. */
const MIN_REDRAWN_BROW_SHARE = 0.3;
/** An eyebrow that is too thin changes a face less than one that is too thick. */
const REDRAWN_BROW = { ...AVERAGE_BROW, thicknessMm: 4.5 };
const BROW_QUANTILES = [0.01, 0.12] as const;
/** Colour, relative to the skin, of an eyebrow that the frame hides entirely. */
const HIDDEN_BROW_GAINS: Rgb = [0.44, 0.38, 0.32];
const BROW_VISIBILITY = { hidden: 0.2, visible: 0.6 };

function estimateBrowColor({ view, features }: Glasses, mask: Plane): Rgb {
  const visibleColors: Rgb[] = [];
  let browPixelCount = 0;
  for (let index = 0; index < mask.data.length; index++) {
    if (features.brows.data[index] < 1) continue;
    browPixelCount++;
    if (mask.data[index] === 0) visibleColors.push(getPixel(view.image, index));
  }
  return lerpRgb(
    createRgb((channel) => view.skinColor[channel] * HIDDEN_BROW_GAINS[channel]),
    computeTrimmedMean(visibleColors, ...BROW_QUANTILES),
    smoothstep(
      BROW_VISIBILITY.hidden,
      BROW_VISIBILITY.visible,
      visibleColors.length / Math.max(1, browPixelCount),
    ),
  );
}

/** Returns the frame with a feathered margin, and without the eyes. */
function createHole({ head }: Scene, { features }: Glasses, frameDistanceMm: Plane): Plane {
  const full = HOLE_MARGIN_MM + HALO_WIDTH_PX / head.pixelsPerMm;
  const hole = featherDistance(frameDistanceMm, { full, none: full + HOLE_FEATHER_MM });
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

/** Inpaints `mask` and a margin around it in `scene.photo`, and evens out the shadows beside it. */
export function eraseMask(scene: Scene, glasses: Glasses, mask: Plane, lensMask: Plane): void {
  const { view, features } = glasses;
  const { pixelsPerMm } = view.viewport.head;
  const distanceMm = computeDistanceMm(mask, pixelsPerMm);
  const frame = createHole(scene, glasses, distanceMm);
  const outline = traceFaceRegion(glasses, [frame, lensMask, features.brows].reduce(uniteMasks));
  const face = hasFringe(scene) ? subtractFringe(scene, glasses, outline, frame) : outline;
  const erased = uniteMasks(mask, findRefractedBackdrop(glasses, mask, lensMask, outline));
  const hole = createHole(scene, glasses, computeDistanceMm(erased, pixelsPerMm));
  const alpha = uniteMasks(hole, createShadowZone(glasses, distanceMm, face));
  const fill = fillBehindFrame(glasses, alpha, face, scene.lighting);
  compositeRetouch(scene.photo, view, { ...fill, alpha, hole });

  if (measureErasedBrowShare(glasses, hole) < MIN_REDRAWN_BROW_SHARE) return;
  const erasedSkin = {
    grid: view.viewport,

    alpha: multiplyPlanes(hole, fill.skinWeight),
  };
  const browColor = estimateBrowColor(glasses, hole);
  for (const side of [0, 1]) drawEyebrow(scene, side, erasedSkin, browColor, REDRAWN_BROW);
}
