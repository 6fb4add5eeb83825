/**
 * Fills the pixels behind a frame. Skin and everything else are interpolated separately and joined
 * along the interpolated border between them, so that hair and backdrop do not bleed into the face.
 */
import { computeLuminance, getLuminance } from "../image/color";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { fillPlane, fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import type { Glasses } from "./detect-glasses";

/** Luminance relative to lit skin. */
const BORDER_LUMINANCE = { other: 0.36, skin: 0.48 };
const BROW_LUMINANCE = { brow: 0.62, skin: 0.72 };
/** Red minus green over luminance, relative to lit skin. */
const REDNESS = { other: 0.4, skin: 0.6 };
/** Deeper inside the face than this, everything but the eyebrows is skin. */
const FACE_INSET_MM = { border: 14, interior: 20 };
const BLEND_HALF_WIDTH = { outline: 0.17, brow: 0.4 };
const MIN_LUMINANCE = 0.02;

function classifySkin({ view, features }: Glasses): Plane {
  const [red, green, blue] = view.image.channels.map((channel) => channel.data);
  const skinLuminance = getLuminance(view.skinColor) + MIN_LUMINANCE;
  const skinRedness = Math.max(
    MIN_LUMINANCE,
    (view.skinColor[0] - view.skinColor[1]) / skinLuminance,
  );
  return generatePlane(view.image, (index) => {
    const luminance = computeLuminance(red[index], green[index], blue[index]) + MIN_LUMINANCE;
    const relativeLuminance = luminance / skinLuminance;
    const resemblance =
      smoothstep(BORDER_LUMINANCE.other, BORDER_LUMINANCE.skin, relativeLuminance) *
      smoothstep(
        REDNESS.other,
        REDNESS.skin,
        (red[index] - green[index]) / luminance / skinRedness,
      );
    const interior = smoothstep(
      FACE_INSET_MM.border,
      FACE_INSET_MM.interior,
      features.faceInsetMm.data[index],
    );
    const brow =
      features.brows.data[index] *
      smoothstep(BROW_LUMINANCE.skin, BROW_LUMINANCE.brow, relativeLuminance);
    return lerp(resemblance, 1, interior) * (1 - brow);
  });
}

/** Returns the view's image with the pixels of `hole` replaced. */
export function fillBehindFrame(glasses: Glasses, hole: Plane): Image {
  const { view, features } = glasses;
  const known = generatePlane(hole, (index) =>
    hole.data[index] < 0.5 ? 1 - features.eyes.data[index] : 0,
  );
  const skin = classifySkin(glasses);
  const knownSkin = generatePlane(hole, (index) =>
    skin.data[index] > 0.5 ? known.data[index] : 0,
  );
  const knownOther = generatePlane(hole, (index) => known.data[index] - knownSkin.data[index]);
  const skinFill = fillSmooth(view.image, knownSkin);
  const otherFill = fillSmooth(view.image, knownOther);
  const skinShare = fillPlane(skin, known).data;
  const skinWeights = generatePlane(hole, (index) => {
    const halfWidth = lerp(
      BLEND_HALF_WIDTH.outline,
      BLEND_HALF_WIDTH.brow,
      features.brows.data[index],
    );
    return smoothstep(0.5 - halfWidth, 0.5 + halfWidth, skinShare[index]);
  }).data;
  return mapChannels(skinFill, ({ data }, channelIndex) => {
    const other = otherFill.channels[channelIndex].data;
    return generatePlane(hole, (index) => lerp(other[index], data[index], skinWeights[index]));
  });
}
