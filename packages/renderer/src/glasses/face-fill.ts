/**
 * Fills the pixels behind a frame. On the face, skin and eyebrows are interpolated separately so
 * that neither bleeds into the other. At its sides, the outline and the hair are continued.
 */
import { MathUtils, Vector2 } from "three";
import { getLuminance } from "../image/color";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillAlongEdges, type FillDirection } from "../inpainting/directional-fill";
import { fillPlane, fillSmooth } from "../inpainting/smooth-fill";
import { createRange, lerp, smoothstep } from "../math/scalar";
import type { Head } from "../scene/head";
import type { Glasses } from "./detect-glasses";

export interface FaceFill {
  readonly image: Image;
  readonly skinWeight: Plane;
}

/** Relative to lit skin. */
const BROW_LUMINANCE = { brow: 0.62, skin: 0.72 };
/** Deeper inside the face than this, everything but the eyebrows is skin. */
const INTERIOR_INSET_MM = { border: 10, interior: 16 };
const SKIN_SHARE = { other: 0.2, skin: 0.65 };

const SIDE_INSET_MM = { side: 5, face: 13 };
const MAX_LINE_LENGTH_MM = 75;
const LINE_ANGLES_DEG = createRange(-48, 48, 12);
/** Hair and the outline of the face run nearly along the head's vertical axis. */
const LINE_ANGLE_SIGMA_DEG = 20;

function createFillDirections({ headToImage }: Head): FillDirection[] {
  const [, , , , upX, upY] = headToImage.elements;
  return LINE_ANGLES_DEG.map((angleDeg) => {
    const { x, y } = new Vector2(upX, upY)
      .normalize()
      .rotateAround(new Vector2(), MathUtils.degToRad(angleDeg));
    return { x, y, weight: Math.exp(-0.5 * (angleDeg / LINE_ANGLE_SIGMA_DEG) ** 2) };
  });
}

function getInteriorWeight({ features }: Glasses, index: number): number {
  return smoothstep(
    INTERIOR_INSET_MM.border,
    INTERIOR_INSET_MM.interior,
    features.faceInsetMm.data[index],
  );
}

function classifySkin(glasses: Glasses): Plane {
  const { view, features } = glasses;
  const skinLuminance = getLuminance(view.skinColor);
  return generatePlane(view.image, (index) => {
    const interior = getInteriorWeight(glasses, index);
    const darkness = smoothstep(
      BROW_LUMINANCE.skin,
      BROW_LUMINANCE.brow,
      view.luminance.data[index] / skinLuminance,
    );
    return (
      lerp(features.skinResemblance.data[index], 1, interior) *
      (1 - features.brows.data[index] * darkness)
    );
  });
}

function blendImages(first: Image, second: Image, { data: weights }: Plane): Image {
  return mapChannels(first, ({ data }, channelIndex) => {
    const secondData = second.channels[channelIndex].data;
    return generatePlane(first, (index) => lerp(data[index], secondData[index], weights[index]));
  });
}

function fillByClass(glasses: Glasses, known: Plane): FaceFill {
  const { view, features } = glasses;
  const skin = classifySkin(glasses);
  const knownSkin = generatePlane(known, (index) =>
    skin.data[index] > 0.5 ? known.data[index] : 0,
  );
  const knownOther = generatePlane(known, (index) => known.data[index] - knownSkin.data[index]);
  const skinShare = fillPlane(skin, known).data;
  const skinWeight = generatePlane(known, (index) => {
    const share = smoothstep(SKIN_SHARE.other, SKIN_SHARE.skin, skinShare[index]);
    return lerp(share, 1, getInteriorWeight(glasses, index) * (1 - features.brows.data[index]));
  });
  const image = blendImages(
    fillSmooth(view.image, knownOther),
    fillSmooth(view.image, knownSkin),
    skinWeight,
  );
  return { image, skinWeight };
}

/** The result is valid where `hole` is positive. */
export function fillBehindFrame(glasses: Glasses, hole: Plane): FaceFill {
  const { view, features } = glasses;
  const { head } = view.viewport;
  const known = generatePlane(hole, (index) =>
    Number(hole.data[index] < 0.5 && features.eyes.data[index] === 0),
  );
  const { image, skinWeight } = fillByClass(glasses, known);

  const sideWeight = generatePlane(
    hole,
    (index) =>
      (1 - known.data[index]) *
      smoothstep(SIDE_INSET_MM.face, SIDE_INSET_MM.side, features.faceInsetMm.data[index]),
  );
  const sides = fillAlongEdges(
    view.image,
    known,
    sideWeight,
    createFillDirections(head),
    MAX_LINE_LENGTH_MM * head.pixelsPerMm,
  );
  return {
    image: blendImages(image, sides.image, multiplyPlanes(sideWeight, sides.confidence)),
    skinWeight,
  };
}
