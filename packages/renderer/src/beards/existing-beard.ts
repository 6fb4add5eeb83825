/** The extent of an existing beard, and the skin under it by membrane interpolation of the albedo. */
import { blurPlane } from "../image/blur";
import { computeLuminance } from "../image/color";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillSmooth } from "../inpainting/smooth-fill";
import { smoothstep } from "../math/scalar";
import { findFacialHairZones } from "./facial-hair";
import type { LowerFace } from "./lower-face";
import { measureBeard, type BeardMeasurements } from "./measure-beard";
import { renderSkinShading } from "./skin-shading";

/** Every plane lies on the viewport of the lower face. */
export interface ExistingBeard extends BeardMeasurements {
  /** 1 on facial hair and a narrow margin around it. */
  readonly mask: Plane;
  /** Smooth estimate of the skin without the beard. */
  readonly bareSkin: Image;
}

/** The nose, and the eyes and glasses above the cheekbones, are no samples of skin. Chart units. */
const NOSE = { maxU: 23, minV: -23 };
const MAX_CHEEK_V_MM = 4;
/** Light from behind often brightens this margin of the face. */
const RIM_WIDTH_MM = 5;
const MAX_THROAT_U_MM = 50;
const MIN_THROAT_DISTANCE_MM = 24;
const THROAT_SAMPLE_WEIGHT = 0.03;

/** Each range runs from bare skin to certain hair. */
const TEXTURE_EXCESS_RANGE = [0.04, 0.17] as const;
const REDNESS_RATIO_RANGE = [0.85, 0.6] as const;
/** Each range runs to a certain earlobe: redder than the cheek, beside the face, above the mouth. */
const EARLOBE_RANGES = { rednessRatio: [1, 1.4], distanceMm: [0, 3], v: [-48, -38] } as const;
const MAX_COLOR_EVIDENCE_DISTANCE_MM = 18;
const TEXTURE_SIGMA_MM = 1.5;
const MARGIN_SIGMA_MM = 3;
const BARE_SKIN_MASK_RANGE = [0.4, 0.1] as const;
/** Thresholds of blurred masks, which dilate them by about `MARGIN_SIGMA_MM`. */
const NEAR_SKIN_RANGE = [0, 0.3] as const;
const NEAR_HAIR_RANGE = [0.03, 0.45] as const;
const MIN_SKIN_PROBABILITY = 0.9;
const NEGLIGIBLE_MASK_VALUE = 0.02;

function estimateBareSkin({ image }: LowerFace, shading: Plane, known: Plane): Image {
  const albedo = mapChannels(image, ({ data }) =>
    generatePlane(shading, (index) => data[index] / shading.data[index]),
  );
  return mapChannels(fillSmooth(albedo, known), (channel) => multiplyPlanes(channel, shading));
}

/** Returns the weight of each pixel as a sample of bare skin, given where hair may be. */
function selectSkinSamples(
  { chart, skinMask, mouthMask, outlineDistanceMm }: LowerFace,
  hair: Plane,
): Plane {
  const mouth = blurPlane(mouthMask, MARGIN_SIGMA_MM * chart.viewport.head.pixelsPerMm).data;
  return generatePlane(hair, (index) => {
    const u = Math.abs(chart.u.data[index]);
    const v = chart.v.data[index];
    const distanceMm = outlineDistanceMm.data[index];
    if (
      skinMask.data[index] < MIN_SKIN_PROBABILITY ||
      mouth[index] > NEGLIGIBLE_MASK_VALUE ||
      v > MAX_CHEEK_V_MM ||
      (u < NOSE.maxU && v > NOSE.minV)
    )
      return 0;
    const bareness = smoothstep(BARE_SKIN_MASK_RANGE[0], BARE_SKIN_MASK_RANGE[1], hair.data[index]);
    if (distanceMm < -RIM_WIDTH_MM) return bareness;
    return distanceMm > MIN_THROAT_DISTANCE_MM && u < MAX_THROAT_U_MM
      ? THROAT_SAMPLE_WEIGHT * bareness
      : 0;
  });
}

function getRedness({ channels: [red, green, blue] }: Image, index: number): number {
  return red.data[index] - computeLuminance(red.data[index], green.data[index], blue.data[index]);
}

function getRednessRatio({ image }: LowerFace, expectedSkin: Image, index: number): number {
  return getRedness(image, index) / Math.max(1e-3, getRedness(expectedSkin, index));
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

/** Hair of any colour is rough, and both dark and grey hair hide the redness of the skin. */
function findHairPixels(
  face: LowerFace,
  zones: Plane,
  skinTexture: number,
  expectedSkin: Image,
): Plane {
  const { pixelsPerMm } = face.chart.viewport.head;
  const texture = blurPlane(face.texture, TEXTURE_SIGMA_MM * pixelsPerMm).data;
  const nearSkin = blurPlane(face.skinMask, MARGIN_SIGMA_MM * pixelsPerMm).data;
  const evidence = generatePlane(zones, (index) => {
    if (zones.data[index] < NEGLIGIBLE_MASK_VALUE) return 0;
    const rednessRatio = getRednessRatio(face, expectedSkin, index);
    const roughness = smoothstep(
      TEXTURE_EXCESS_RANGE[0],
      TEXTURE_EXCESS_RANGE[1],
      (texture[index] - skinTexture) / face.sharpness,
    );
    // Beyond the jaw, a collar can have the colour of hair, but it is smooth.
    const isNearJaw = face.outlineDistanceMm.data[index] < MAX_COLOR_EVIDENCE_DISTANCE_MM;
    const discoloration = isNearJaw
      ? smoothstep(REDNESS_RATIO_RANGE[0], REDNESS_RATIO_RANGE[1], rednessRatio)
      : 0;
    return (
      smoothstep(NEAR_SKIN_RANGE[0], NEAR_SKIN_RANGE[1], nearSkin[index]) *
      Math.max(roughness, discoloration)
    );
  });
  const spread = blurPlane(evidence, MARGIN_SIGMA_MM * pixelsPerMm).data;
  return generatePlane(zones, (index) => {
    const weight =
      zones.data[index] * smoothstep(NEAR_HAIR_RANGE[0], NEAR_HAIR_RANGE[1], spread[index]);
    return weight < NEGLIGIBLE_MASK_VALUE
      ? 0
      : weight * (1 - getEarlobeWeight(face, expectedSkin, index));
  });
}

export function findExistingBeard(face: LowerFace): ExistingBeard | undefined {
  const facialHair = findFacialHairZones(face);
  if (!facialHair) return undefined;
  const { zones, skinTexture } = facialHair;
  const shading = renderSkinShading(face);
  const expectedSkin = estimateBareSkin(face, shading, selectSkinSamples(face, zones));
  const mask = findHairPixels(face, zones, skinTexture, expectedSkin);
  const bareSkin = estimateBareSkin(face, shading, selectSkinSamples(face, mask));
  return { mask, bareSkin, ...measureBeard(face, mask, bareSkin) };
}
