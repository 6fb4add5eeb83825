import { computeTrimmedMean, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { getPixel } from "../image/image";
import type { Scene } from "../scene/scene";
import type { Bust } from "./bust";
import type { Segmentation } from "./segment-hair";

/** sRGB colours as they appear in the photo, so they include its exposure and white balance. */
export interface HairColor {
  /** Mean colour of a mass of the strands that are not grey. */
  readonly pigment: Rgb;
  /** Mean colour of a mass of the grey strands. */
  readonly grey: Rgb;
  /** Share of grey strands, from 0 to 1. */
  readonly greyFraction: number;
  /** Colour of the brightest tenth of the hair. */
  readonly highlight: Rgb;
}

export function estimateHairColors(scene: Scene, bust: Bust, { hairMask }: Segmentation) {
  const colors: Rgb[] = [];
  for (let i = 0; i < bust.y.length; i++) if (hairMask.data[i] > 0.8 && bust.y[i] > 0) colors.push(getPixel(bust.image, i));
  const pigment = computeTrimmedMean(colors, 0.2, 0.6);
  const level = Math.max(0.5, getLuminance(scene.skinColor));
  const hairColor: HairColor = { pigment, grey: [level, level, level], greyFraction: 0, highlight: computeTrimmedMean(colors, 0.85, 0.96) };
  return { hairColor, beardColor: { ...hairColor, pigment: lerpRgb(pigment, scaleRgb(scene.skinColor, 0.3), 0.4) } };
}
