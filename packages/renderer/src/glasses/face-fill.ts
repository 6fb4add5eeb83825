/**
 * Fills the pixels behind a frame. Skin, eyebrows and the surroundings of the face are interpolated
 * separately, so that none bleeds into another.
 */
import { MathUtils, Vector2 } from "three";
import { blurPlane } from "../image/blur";
import { getLuminance } from "../image/color";
import { blendInto, mapChannels, type Image } from "../image/image";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillAlongEdges, type FillDirection } from "../inpainting/directional-fill";
import { fillPlane, fillSmooth } from "../inpainting/smooth-fill";
import { createRange, smoothstep } from "../math/scalar";
import type { Head } from "../scene/head";
import type { Lighting } from "../scene/lighting";
import type { Glasses } from "./detect-glasses";
import { computeFaceRelief } from "./face-relief";
import { fillSkin } from "./skin-fill";

export interface FaceFill {
  readonly image: Image;
  readonly skinWeight: Plane;
}

/** The pixels from which a hole is filled, by class. */
interface KnownPixels {
  readonly skin: Plane;
  readonly brows: Plane;
  readonly surroundings: Plane;
}

/** Relative to lit skin. Pixels between the two are a mixture, and belong to neither class. */
const BROW_LUMINANCE = { brow: 0.67, skin: 0.8 };
const MAX_LASH_LUMINANCE = 0.55;
const LASH_LENGTH_MM = 5;
/** Deeper inside the face than this, everything but the eyebrows is skin. */
const INTERIOR_INSET_MM = 13;
const BROW_SHARE = { skin: 0.35, brow: 0.8 };
/** Lashes and eyeliner would bleed into the fill. */
const MIN_EYE_DISTANCE_MM = 2.2;
const MAX_KNOWN_OPACITY = 0.3;
/** Deep shade does not resemble skin, but must still darken the fill beside it. */
const MIN_SKIN_WEIGHT = 0.1;
const FACE_SHARE = { inside: 0.99, outside: 0.01 };
const OUTLINE_SIGMA_MM = 1.3;

const MAX_LINE_LENGTH_MM = 75;
/** Adjacent pixels choose different lines, which would show as hatching. */
const LINE_SIGMA_PX = 0.7;
const LINE_ANGLES_DEG = createRange(-48, 48, 12);
/** Hair and ears run nearly along the head's vertical axis. */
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

function classifyKnownPixels({ view, features }: Glasses, hole: Plane, face: Plane): KnownPixels {
  const { brows, eyeDistanceMm, faceInsetMm, skinResemblance } = features;
  const skinLuminance = getLuminance(view.skinColor);
  const known = {
    skin: createPlane(hole),
    brows: createPlane(hole),
    surroundings: createPlane(hole),
  };
  for (let index = 0; index < hole.data.length; index++) {
    if (hole.data[index] > MAX_KNOWN_OPACITY) continue;
    if (eyeDistanceMm.data[index] < MIN_EYE_DISTANCE_MM) continue;
    const luminance = view.luminance.data[index] / skinLuminance;
    if (eyeDistanceMm.data[index] < LASH_LENGTH_MM && luminance < MAX_LASH_LUMINANCE) continue;
    if (face.data[index] === 0) {
      known.surroundings.data[index] = 1;
    } else if (brows.data[index] > 0.5 && luminance < BROW_LUMINANCE.skin) {
      known.brows.data[index] = Number(luminance < BROW_LUMINANCE.brow);
    } else if (faceInsetMm.data[index] > INTERIOR_INSET_MM) {
      known.skin.data[index] = 1;
    } else {
      known.skin.data[index] = Math.max(MIN_SKIN_WEIGHT, skinResemblance.data[index]);
    }
  }
  return known;
}

function fillSurroundings({ view }: Glasses, known: Plane, target: Plane): Image {
  const { head } = view.viewport;
  const image = fillSmooth(view.image, known);
  const maxLengthPx = MAX_LINE_LENGTH_MM * head.pixelsPerMm;
  const lines = fillAlongEdges(view.image, known, target, createFillDirections(head), maxLengthPx);
  blendInto(image, lines.image, lines.confidence);
  return mapChannels(image, (channel) => blurPlane(channel, LINE_SIGMA_PX));
}

/** `face` is 1 within the outline of the skin. The result is valid where `hole` is positive. */
export function fillBehindFrame(
  glasses: Glasses,
  hole: Plane,
  face: Plane,
  lighting: Lighting,
): FaceFill {
  const { view, features } = glasses;
  const known = classifyKnownPixels(glasses, hole, face);
  const relief = computeFaceRelief(glasses, face, known.skin, lighting);
  const unknownSkin = generatePlane(face, (index) =>
    known.skin.data[index] > 0 ? 0 : face.data[index],
  );
  const image = fillSkin(view, known.skin, unknownSkin, relief);

  const knownFace = generatePlane(
    hole,
    (index) => known.skin.data[index] + known.brows.data[index],
  );
  const browShares = fillPlane(known.brows, knownFace).data;
  const browWeight = generatePlane(
    hole,
    (index) =>
      features.brows.data[index] * smoothstep(BROW_SHARE.skin, BROW_SHARE.brow, browShares[index]),
  );
  blendInto(image, fillSmooth(view.image, known.brows), browWeight);

  const faceWeights = blurPlane(face, OUTLINE_SIGMA_MM * view.viewport.head.pixelsPerMm).data;
  const outside = generatePlane(hole, (index) =>
    smoothstep(FACE_SHARE.inside, FACE_SHARE.outside, faceWeights[index]),
  );
  blendInto(
    image,
    fillSurroundings(glasses, known.surroundings, multiplyPlanes(outside, hole)),
    outside,
  );
  const skinWeight = generatePlane(
    hole,
    (index) => faceWeights[index] * (1 - browWeight.data[index]),
  );
  return { image, skinWeight };
}
