/** Removes the green or violet reflection of a lens coating by restoring the hue of skin. */
import { blurPlane } from "../image/blur";
import { createRgb, getLuminance } from "../image/color";
import { compositeShadow } from "../image/compositor";
import type { Photo } from "../image/photo";
import { generatePlane, type Plane } from "../image/plane";
import { clamp, smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Glasses } from "./detect-glasses";

const GLARE_CHANNEL_INDICES = [1, 2];
/** Skin, even in a highlight, has less green and blue than red. */
const MIN_GLARE_RATIO = 0.78;
/** Excess of a channel, per unit of red, over its natural range on the skin. */
const SKIN_RATIO_TOLERANCE = 0.1;
const FULL_GLARE_EXCESS = 0.2;
/** Relative to lit skin. Lashes are neutral too, but darker. */
const LUMINANCE = { lashes: 0.25, glare: 0.45 };
const MIN_FACE_INSET_MM = 8;
const SMOOTHING_SIGMA_MM = 0.6;
const MIN_MEAN_EXCESS = 0.001;
const MIN_DIVISOR = 1e-3;

/** Edits `photo` and the view's copy of it. */
export function removeLensGlare(photo: Photo, { view, features }: Glasses, lensMask: Plane): void {
  const { image, viewport, skinColor } = view;
  const red = image.channels[0].data;
  const skinLuminance = getLuminance(skinColor);
  for (const channelIndex of GLARE_CHANNEL_INDICES) {
    const { data } = image.channels[channelIndex];
    const skinRatio = skinColor[channelIndex] / (skinColor[0] + MIN_DIVISOR);
    const glareRatio = Math.max(MIN_GLARE_RATIO, skinRatio + SKIN_RATIO_TOLERANCE);
    const excess = generatePlane(image, (index) => {
      if (lensMask.data[index] === 0 || features.faceInsetMm.data[index] < MIN_FACE_INSET_MM)
        return 0;
      const ratio = (data[index] + MIN_DIVISOR) / (red[index] + MIN_DIVISOR);
      return (
        clamp(1 - skinRatio / ratio) *
        smoothstep(0, FULL_GLARE_EXCESS, ratio - glareRatio) *
        smoothstep(LUMINANCE.lashes, LUMINANCE.glare, view.luminance.data[index] / skinLuminance) *
        clamp(features.eyeDistanceMm.data[index]) *
        (1 - features.brows.data[index])
      );
    });
    if (computeMean(excess.data) < MIN_MEAN_EXCESS) continue;
    const attenuation = blurPlane(excess, SMOOTHING_SIGMA_MM * viewport.head.pixelsPerMm);
    compositeShadow(
      photo,
      viewport,
      attenuation,
      createRgb((index) => Number(index === channelIndex)),
    );
    for (let index = 0; index < data.length; index++) data[index] *= 1 - attenuation.data[index];
  }
}
