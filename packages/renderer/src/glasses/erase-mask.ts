import { drawEyebrow } from "../inpainting/eyebrow";
import { compositeFill } from "../inpainting/fill";
import { computeTrimmedMean, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { computeDistanceMm } from "../image/distance";
import { getPixel } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { createSkinTexture } from "../inpainting/skin-texture";
import { smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame } from "./face-fill";
import { featherDistance } from "./feature-masks";

/** Covers the frame's blur, its sharpening halo and its contact shadow. */
const HOLE_MARGIN_MM = { full: 1.2, none: 2.6 };
/** An eyebrow that loses less than this share looks better as it is than redrawn. */
const MIN_REDRAWN_BROW_SHARE = 0.3;
const BROW_QUANTILES = [0.01, 0.12] as const;
/** Brightness, relative to the skin, of an eyebrow that the frame hides entirely. */
const HIDDEN_BROW_BRIGHTNESS = 0.5;
const BROW_VISIBILITY = { hidden: 0.2, visible: 0.6 };

function estimateBrowColor({ view, features }: Glasses, mask: Plane): Rgb {
  const visibleColors: Rgb[] = [];
  let browPixelCount = 0;
  features.brows.data.forEach((weight, index) => {
    if (weight < 1) return;
    browPixelCount++;
    if (mask.data[index] === 0) visibleColors.push(getPixel(view.image, index));
  });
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

/** Inpaints `mask` and a margin around it in `scene.photo`. */
export function eraseMask(scene: Scene, glasses: Glasses, mask: Plane): void {
  const { viewport } = glasses.view;
  const margin = featherDistance(
    computeDistanceMm(mask, viewport.head.pixelsPerMm),
    HOLE_MARGIN_MM,
  ).data;
  const hole = generatePlane(
    viewport,
    (index) => margin[index] * (1 - glasses.features.eyes.data[index]),
  );
  const { image, skinWeight } = fillBehindFrame(glasses, hole);

  const skinTexture = createSkinTexture(scene);
  compositeImage(scene.photo, viewport, image, hole, scene.grainSigma);
  const erasedSkin = { grid: viewport, image, alpha: multiplyPlanes(hole, skinWeight) };
  compositeFill(scene.photo, erasedSkin, skinTexture);

  const browHoles = hole.data.filter((_, index) => glasses.features.brows.data[index] === 1);
  if (computeMean(browHoles) < MIN_REDRAWN_BROW_SHARE) return;
  const browColor = estimateBrowColor(glasses, mask);
  for (const side of [0, 1]) drawEyebrow(scene, side, erasedSkin, browColor);
}
