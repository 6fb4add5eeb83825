/**
 * Fills the pixels behind a frame. On the face, skin and eyebrows are interpolated separately so
 * that neither bleeds into the other. At its sides, the outline and the hair are continued.
 */
import { MathUtils, Vector2 } from "three";
import { getLuminance } from "../image/color";
import type { Image } from "../image/image";
import { createPlane, multiplyPlanes, type Plane } from "../image/plane";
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
/** Lashes and eyeliner would bleed into the fill. */
const MIN_EYE_DISTANCE_MM = 2.6;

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

function getInteriorWeight(faceInsetMm: number): number {
  return smoothstep(INTERIOR_INSET_MM.border, INTERIOR_INSET_MM.interior, faceInsetMm);
}

/** Returns 1 for skin, and 0 for eyebrows, hair and backdrop. */
function classifySkin({ view, features }: Glasses): Plane {
  const { brows, faceInsetMm, skinResemblance } = features;
  const skinLuminance = getLuminance(view.skinColor);
  const skin = createPlane(view.viewport);
  for (let index = 0; index < skin.data.length; index++) {
    const interiorWeight = getInteriorWeight(faceInsetMm.data[index]);
    skin.data[index] = lerp(skinResemblance.data[index], 1, interiorWeight);
    if (brows.data[index] === 0) continue;
    const luminance = view.luminance.data[index] / skinLuminance;
    const darkness = smoothstep(BROW_LUMINANCE.skin, BROW_LUMINANCE.brow, luminance);
    skin.data[index] *= 1 - brows.data[index] * darkness;
  }
  return skin;
}

/** Moves each pixel of `target` toward `source` by its weight. */
function blendInto(target: Image, source: Image, { data: weights }: Plane): void {
  for (const [channelIndex, { data }] of target.channels.entries()) {
    const sourceData = source.channels[channelIndex].data;
    for (let index = 0; index < weights.length; index++) {
      if (weights[index] > 0) data[index] = lerp(data[index], sourceData[index], weights[index]);
    }
  }
}

/** The pixels from which a hole is filled: `all` of them, and split by class. */
interface KnownPixels {
  readonly all: Plane;
  readonly skin: Plane;
  readonly other: Plane;
}

function findKnownPixels(hole: Plane, eyeDistanceMm: Plane, skin: Plane): KnownPixels {
  const known = { all: createPlane(hole), skin: createPlane(hole), other: createPlane(hole) };
  for (let index = 0; index < hole.data.length; index++) {
    if (hole.data[index] >= 0.5 || eyeDistanceMm.data[index] < MIN_EYE_DISTANCE_MM) continue;
    known.all.data[index] = 1;
    if (skin.data[index] > 0.5) known.skin.data[index] = 1;
    else known.other.data[index] = 1;
  }
  return known;
}

/** `skinShare` is the classification of the known pixels, interpolated across the hole. */
function computeSkinWeight({ features }: Glasses, skinShare: Plane): Plane {
  const { brows, faceInsetMm } = features;
  const weight = createPlane(skinShare);
  for (let index = 0; index < weight.data.length; index++) {
    const share = smoothstep(SKIN_SHARE.other, SKIN_SHARE.skin, skinShare.data[index]);
    const certainty = getInteriorWeight(faceInsetMm.data[index]) * (1 - brows.data[index]);
    weight.data[index] = lerp(share, 1, certainty);
  }
  return weight;
}

function computeSideWeight({ features }: Glasses, known: Plane): Plane {
  const insetsMm = features.faceInsetMm.data;
  const weight = createPlane(known);
  for (let index = 0; index < known.data.length; index++) {
    if (known.data[index] > 0) continue;
    weight.data[index] = smoothstep(SIDE_INSET_MM.face, SIDE_INSET_MM.side, insetsMm[index]);
  }
  return weight;
}

/** The result is valid where `hole` is positive. */
export function fillBehindFrame(glasses: Glasses, hole: Plane): FaceFill {
  const { view, features } = glasses;
  const { head } = view.viewport;
  const skin = classifySkin(glasses);
  const known = findKnownPixels(hole, features.eyeDistanceMm, skin);
  const skinWeight = computeSkinWeight(glasses, fillPlane(skin, known.all));
  const image = fillSmooth(view.image, known.other);
  blendInto(image, fillSmooth(view.image, known.skin), skinWeight);

  const sideWeight = computeSideWeight(glasses, known.all);
  const sides = fillAlongEdges(
    view.image,
    known.all,
    sideWeight,
    createFillDirections(head),
    MAX_LINE_LENGTH_MM * head.pixelsPerMm,
  );
  blendInto(image, sides.image, multiplyPlanes(sideWeight, sides.confidence));
  return { image, skinWeight };
}
