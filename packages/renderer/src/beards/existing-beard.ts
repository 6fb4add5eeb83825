/** The extent of an existing beard, from its texture and its difference from the expected skin. */
import { blurWeighted } from "../image/blur";
import { COLOR_EPSILON, computeLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import type { Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { estimateBareSkin, findSkinSampleArea } from "./bare-skin";
import { findFacialHairZones } from "./facial-hair";
import { computeJawDistance } from "./jaw-outline";
import type { LowerFace } from "./lower-face";
import { measureBeard, type BeardMeasurements } from "./measure-beard";
import { renderSkinShading } from "./skin-shading";

/** Every plane lies on the viewport of the lower face. */
export interface ExistingBeard extends BeardMeasurements {
  /** 1 on facial hair and a narrow margin around it. */
  readonly mask: Plane;
  /** Smooth estimate of the skin without the beard. */
  readonly bareSkin: Image;
  /** Distance from the outline of the jaw under the beard; negative inside it. */
  readonly jawDistanceMm: Plane;
  /** Specular reflection of the bare skin, from 0 to 1. */
  readonly sheen: Plane;
  /** Texture energy of the bare cheekbones. */
  readonly skinTexture: number;
}

/** Each range runs from bare skin to certain hair. */
const TEXTURE_EXCESS_RANGE = [0.04, 0.17] as const;
const REDNESS_RATIO_RANGE = [0.72, 0.5] as const;
const LUMINANCE_RATIO_RANGE = [0.6, 0.4] as const;
/** Each range runs to a certain earlobe: redder than the cheek, beside the face, above the mouth. */
const EARLOBE_RANGES = { rednessRatio: [1, 1.4], distanceMm: [0, 3], v: [-48, -38] } as const;
const LIP_RANGES = { rednessRatio: [0.75, 1.05], distanceMm: [5, 2] } as const;
/** Colour counts less down the neck, where shadows are grey and dark too. */
const COLOR_EVIDENCE_RANGE_MM = [18, 10] as const;
/** The edge of the skin is as rough as hair up to this distance; only darkness counts there. */
const EDGE_TEXTURE_RANGE_MM = [2, 5] as const;
const MARGIN_SIGMA_MM = 2;
/** Outside the skin and on its edge, the mask continues that of the skin within this distance. */
const EXTRAPOLATION_SIGMA_MM = 4.5;
/** A threshold of the blurred evidence, which dilates it by about `MARGIN_SIGMA_MM`. */
const NEAR_HAIR_RANGE = [0.05, 0.5] as const;
const NEGLIGIBLE_MASK_VALUE = 0.02;

function getRedExcess({ channels: [red, green, blue] }: Image, index: number): number {
  return red.data[index] - computeLuminance(red.data[index], green.data[index], blue.data[index]);
}

function getRednessRatio({ image }: LowerFace, expectedSkin: Image, index: number): number {
  return getRedExcess(image, index) / Math.max(COLOR_EPSILON, getRedExcess(expectedSkin, index));
}

/** The outline of an earlobe is as rough as hair, and lies within the margin around a beard. */
function getEarlobeWeight(face: LowerFace, expectedSkin: Image, index: number): number {
  const { rednessRatio, distanceMm, v } = EARLOBE_RANGES;
  if (face.chart.v.data[index] <= v[0]) return 0;
  return (
    smoothstep(rednessRatio[0], rednessRatio[1], getRednessRatio(face, expectedSkin, index)) *
    smoothstep(distanceMm[0], distanceMm[1], face.outlineDistanceMm.data[index]) *
    smoothstep(v[0], v[1], face.chart.v.data[index])
  );
}

/** The landmarks can lie inside the lips, whose soft border must stay. */
function getLipWeight(
  face: LowerFace,
  expectedSkin: Image,
  mouthDistanceMm: number,
  index: number,
): number {
  const { rednessRatio, distanceMm } = LIP_RANGES;
  if (mouthDistanceMm >= distanceMm[0]) return 0;
  return (
    smoothstep(rednessRatio[0], rednessRatio[1], getRednessRatio(face, expectedSkin, index)) *
    smoothstep(distanceMm[0], distanceMm[1], mouthDistanceMm)
  );
}

/** Hair of any colour is rough, and it either hides the redness of the skin or is much darker. */
function computeHairEvidence(
  face: LowerFace,
  zones: Plane,
  skinTexture: number,
  expectedSkin: Image,
): Plane {
  const green = face.image.channels[1].data;
  const expectedGreen = expectedSkin.channels[1].data;
  return generatePlane(zones, (index) => {
    if (zones.data[index] < NEGLIGIBLE_MASK_VALUE) return 0;
    const textureExcess = (face.texture.data[index] - skinTexture) / face.sharpness;
    const rednessRatio = getRednessRatio(face, expectedSkin, index);
    const luminanceRatio = green[index] / Math.max(COLOR_EPSILON, expectedGreen[index]);
    const discoloration = Math.max(
      smoothstep(REDNESS_RATIO_RANGE[0], REDNESS_RATIO_RANGE[1], rednessRatio),
      smoothstep(LUMINANCE_RATIO_RANGE[0], LUMINANCE_RATIO_RANGE[1], luminanceRatio),
    );
    const colorWeight = smoothstep(
      COLOR_EVIDENCE_RANGE_MM[0],
      COLOR_EVIDENCE_RANGE_MM[1],
      face.outlineDistanceMm.data[index],
    );
    const roughness = smoothstep(TEXTURE_EXCESS_RANGE[0], TEXTURE_EXCESS_RANGE[1], textureExcess);
    return Math.max(roughness, colorWeight * discoloration);
  });
}

function findHairPixels(
  face: LowerFace,
  zones: Plane,
  skinTexture: number,
  expectedSkin: Image,
): Plane {
  const { pixelsPerMm } = face.chart.viewport.head;
  const evidence = computeHairEvidence(face, zones, skinTexture, expectedSkin);
  const mouthDistanceMm = computeDistanceMm(face.mouthMask, pixelsPerMm).data;
  const green = face.image.channels[1].data;
  const expectedGreen = expectedSkin.channels[1].data;
  const reliability = generatePlane(zones, (index) =>
    green[index] < LUMINANCE_RATIO_RANGE[1] * expectedGreen[index]
      ? face.skinMask.data[index]
      : smoothstep(
          EDGE_TEXTURE_RANGE_MM[0],
          EDGE_TEXTURE_RANGE_MM[1],
          face.skinInsetMm.data[index],
        ),
  );
  const local = blurWeighted(evidence, reliability, MARGIN_SIGMA_MM * pixelsPerMm).data;
  const extrapolated = blurWeighted(
    evidence,
    reliability,
    EXTRAPOLATION_SIGMA_MM * pixelsPerMm,
  ).data;
  return generatePlane(zones, (index) => {
    // Shadows on the neck are weak evidence, and would leave spots in a fine mask.
    const localWeight =
      face.outlineDistanceMm.data[index] < COLOR_EVIDENCE_RANGE_MM[1] ? reliability.data[index] : 0;
    const spread = lerp(extrapolated[index], local[index], localWeight);
    const weight = zones.data[index] * smoothstep(NEAR_HAIR_RANGE[0], NEAR_HAIR_RANGE[1], spread);
    return weight < NEGLIGIBLE_MASK_VALUE
      ? 0
      : weight *
          (1 - getEarlobeWeight(face, expectedSkin, index)) *
          (1 - getLipWeight(face, expectedSkin, mouthDistanceMm[index], index));
  });
}

export function findExistingBeard(
  { head, lighting }: Scene,
  face: LowerFace,
): ExistingBeard | undefined {
  const facialHair = findFacialHairZones(face, head.pixelsPerMm);
  if (!facialHair) return undefined;
  const { zones, skinTexture } = facialHair;
  const jawDistanceMm = computeJawDistance(face);
  const shading = renderSkinShading(face, jawDistanceMm, lighting.lights[0].direction);
  const sampleArea = findSkinSampleArea(face);
  const expectedSkin = estimateBareSkin(face, shading, sampleArea, zones);
  const mask = findHairPixels(face, zones, skinTexture, expectedSkin);
  const bareSkin = estimateBareSkin(face, shading, sampleArea, mask);
  return {
    mask,
    bareSkin,
    jawDistanceMm,
    sheen: shading.sheen,
    skinTexture,
    ...measureBeard(face, mask, bareSkin, skinTexture),
  };
}
