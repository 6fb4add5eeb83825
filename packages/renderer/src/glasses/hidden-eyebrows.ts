/** Redraws the parts of the eyebrows behind a frame, in the colour and weight of the remainder. */
import { computeTrimmedMean, createRgb, getLuminance, lerpRgb, type Rgb } from "../image/color";
import { getPixel } from "../image/image";
import { multiplyPlanes, type Plane } from "../image/plane";
import { AVERAGE_BROW, drawEyebrow } from "../inpainting/eyebrow";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";

/** An eyebrow that loses less than this share looks better as it is than redrawn. */
const MIN_ERASED_SHARE = 0.25;
const HAIR_QUANTILES = [0.01, 0.12] as const;
/** Colour, relative to the skin, of an eyebrow that the frame hides entirely. */
const HIDDEN_COLOR_GAINS: Rgb = [0.44, 0.39, 0.35];
const COVERED_SHARE = { visible: 0.35, hidden: 0.7 };
/** Relative to lit skin. */
const MAX_DARK_HAIR_LUMINANCE = 0.55;
const THICKNESS_MM_BY_DARK_AREA_MM2: Curve = [
  [0, 5.5],
  [300, 8],
];

function estimateColor(skinColor: Rgb, visibleColors: readonly Rgb[], coveredShare: number): Rgb {
  const presumed = createRgb((channel) => skinColor[channel] * HIDDEN_COLOR_GAINS[channel]);
  if (visibleColors.length === 0) return presumed;
  const measured = computeTrimmedMean(visibleColors, ...HAIR_QUANTILES);
  return lerpRgb(
    measured,
    presumed,
    smoothstep(COVERED_SHARE.visible, COVERED_SHARE.hidden, coveredShare),
  );
}

/** `hole` is `frameMask` with its margin, and `skinWeight` tells where it was filled with skin. */
export function redrawEyebrows(
  scene: Scene,
  { view, features }: Glasses,
  frameMask: Plane,
  hole: Plane,
  skinWeight: Plane,
): void {
  const indices = [...features.brows.data.keys()].filter(
    (index) => features.brows.data[index] === 1,
  );
  const measureShare = ({ data }: Plane): number =>
    computeMean(indices.map((index) => data[index]));
  if (measureShare(hole) < MIN_ERASED_SHARE) return;

  const visibleColors = indices
    .filter((index) => hole.data[index] === 0)
    .map((index) => getPixel(view.image, index));
  const color = estimateColor(view.skinColor, visibleColors, measureShare(frameMask));
  const maxLuminance = MAX_DARK_HAIR_LUMINANCE * getLuminance(view.skinColor);
  const darkPixelCount = visibleColors.filter(
    (visible) => getLuminance(visible) < maxLuminance,
  ).length;
  const darkAreaMm2 = darkPixelCount / view.viewport.head.pixelsPerMm ** 2;
  const shape = {
    ...AVERAGE_BROW,
    thicknessMm: evaluateCurve(THICKNESS_MM_BY_DARK_AREA_MM2, darkAreaMm2),
  };
  const erasedSkin = { grid: view.viewport, alpha: multiplyPlanes(hole, skinWeight) };
  for (const side of [0, 1]) drawEyebrow(scene, side, erasedSkin, color, shape);
}
