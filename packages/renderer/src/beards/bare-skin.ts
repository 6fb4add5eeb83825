/** The skin under a beard: visible skin is divided by its shading, interpolated and shaded again. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { mapChannels, type Image } from "../image/image";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { fillPlane } from "../inpainting/smooth-fill";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { LowerFace } from "./lower-face";
import type { SkinShading } from "./skin-shading";

/** The nose, and the eyes and glasses above the cheekbones, are no samples of skin. Chart units. */
const NOSE = { maxU: 23, minV: -23 };
const MAX_CHEEK_V_MM = 4;
const MOUTH_MARGIN = { sigmaMm: 1.5, maxMaskValue: 0.05 };
/** Light from behind often brightens this margin of the skin. */
const RIM_WIDTH_MM = 3;
/** Ears and sideburns lie outside the landmarks above this chart height. */
const MIN_EAR_V_MM = -45;
const BARE_SKIN_MASK_RANGE = [0.4, 0.1] as const;

/** Far from visible skin, the albedo tends to the median of the cheeks. */
const PRIOR = { weight: 0.012, sigmaMm: 7, sampleDensityRange: [0.08, 0] } as const;
const SAMPLE_STEP = 5;
/** Subsurface scattering softens the shading of red most. */
const SHADING_CONTRAST: Rgb = [0.93, 1.03, 1.07];
const SHEEN_QUANTILE = 0.96;
const SHEEN_STRENGTH = { min: 0.04, max: 0.18, perHighlight: 0.9 };

/** Returns 1 on the cheeks, chin and neck, away from features that do not have their colour. */
export function findSkinSampleArea({
  chart,
  skinInsetMm,
  mouthMask,
  outlineDistanceMm,
}: LowerFace): Plane {
  const mouth = blurPlane(mouthMask, MOUTH_MARGIN.sigmaMm * chart.viewport.head.pixelsPerMm).data;
  return generatePlane(mouthMask, (index) => {
    const v = chart.v.data[index];
    const isExcluded =
      skinInsetMm.data[index] < RIM_WIDTH_MM ||
      mouth[index] > MOUTH_MARGIN.maxMaskValue ||
      v > MAX_CHEEK_V_MM ||
      (v > NOSE.minV && Math.abs(chart.u.data[index]) < NOSE.maxU) ||
      (v > MIN_EAR_V_MM && outlineDistanceMm.data[index] > -RIM_WIDTH_MM);
    return Number(!isExcluded);
  });
}

function collectFaceSamples(face: LowerFace, { data }: Plane, weights: Plane): number[] {
  const samples: number[] = [];
  for (let index = 0; index < data.length; index += SAMPLE_STEP) {
    if (weights.data[index] > 0.5 && face.outlineDistanceMm.data[index] < 0)
      samples.push(data[index]);
  }
  return samples;
}

/** Returns the sRGB value that the sheen adds at its peak. Highlights stand out most in blue. */
function measureSheenStrength(face: LowerFace, { diffuse }: SkinShading, samples: Plane): number {
  const blue = face.image.channels[2].data;
  const unshaded = generatePlane(diffuse, (index) => blue[index] / diffuse.data[index]);
  const values = collectFaceSamples(face, unshaded, samples);
  const highlight = computeQuantile(values, SHEEN_QUANTILE) - computeQuantile(values, 0.5);
  return clamp(SHEEN_STRENGTH.perHighlight * highlight, SHEEN_STRENGTH.min, SHEEN_STRENGTH.max);
}

/** Returns the smooth colour of the skin, from the part of `sampleArea` outside `hairMask`. */
export function estimateBareSkin(
  face: LowerFace,
  shading: SkinShading,
  sampleArea: Plane,
  hairMask: Plane,
): Image {
  const samples = generatePlane(
    hairMask,
    (index) =>
      sampleArea.data[index] *
      smoothstep(BARE_SKIN_MASK_RANGE[0], BARE_SKIN_MASK_RANGE[1], hairMask.data[index]),
  );
  const sampleDensity = blurPlane(
    samples,
    PRIOR.sigmaMm * face.chart.viewport.head.pixelsPerMm,
  ).data;
  const [nearDensity, farDensity] = PRIOR.sampleDensityRange;
  const known = generatePlane(samples, (index) =>
    samples.data[index] === 0 && face.outlineDistanceMm.data[index] < 0
      ? PRIOR.weight * smoothstep(nearDensity, farDensity, sampleDensity[index])
      : samples.data[index],
  );
  const sheenStrength = measureSheenStrength(face, shading, samples);
  const diffuse = shading.diffuse.data;
  const sheen = shading.sheen.data;
  return mapChannels(face.image, ({ data }, channelIndex) => {
    const contrast = SHADING_CONTRAST[channelIndex];
    const albedo = createPlane(known);
    for (let index = 0; index < data.length; index++) {
      albedo.data[index] =
        (data[index] - sheenStrength * sheen[index]) / lerp(1, diffuse[index], contrast);
    }
    const median = computeQuantile(collectFaceSamples(face, albedo, samples), 0.5);
    for (let index = 0; index < data.length; index++) {
      if (samples.data[index] === 0) albedo.data[index] = median;
    }
    const skin = fillPlane(albedo, known);
    for (let index = 0; index < data.length; index++) {
      skin.data[index] =
        skin.data[index] * lerp(1, diffuse[index], contrast) + sheenStrength * sheen[index];
    }
    return skin;
  });
}
