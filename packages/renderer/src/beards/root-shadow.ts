/** The tint of the skin under a beard: roots below its surface, and fine hair that no strand draws. */
import { COLOR_EPSILON, createRgb, getLuminance, scaleRgb, type Rgb } from "../image/color";
import { compositeShadow } from "../image/compositor";
import { createPlane, type Plane } from "../image/plane";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { BeardAppearance } from "./beard-appearance";
import { NATURAL_GROWTH, type BeardStyle } from "./beard-styles";
import type { BeardChart } from "./beard-surface";
import { getDensityMap, sampleDensity } from "./density-map";

/** Dark hair below the surface of the skin gives it a blue-grey cast. */
const DARK_ROOT_ABSORPTION: Rgb = [0.1, 0.09, 0.08];
/** Fair hair is translucent, and filters the skin toward its own colour by this share. */
const FAIR_HAIR_FILTER_WEIGHT = 0.17;
const DARK_PIGMENT_SKIN_RATIO_RANGE = [0.45, 0.25] as const;
const GREY_ROOT_WEIGHT = 0.4;
/** Share of the shadow that remains where the style is shaved. */
const SHAVED_WEIGHT = 0.4;
const WEIGHT_BY_LENGTH_MM: Curve = [
  [1.5, 1],
  [4.5, 1.5],
  [10, 2.6],
];

function getRootAbsorption({ pigmentColor, greyFraction }: BeardAppearance, skinColor: Rgb): Rgb {
  const darkness = smoothstep(
    ...DARK_PIGMENT_SKIN_RATIO_RANGE,
    getLuminance(pigmentColor) / (getLuminance(skinColor) + COLOR_EPSILON),
  );
  const absorption = createRgb((channelIndex) => {
    const transmittance = clamp(
      pigmentColor[channelIndex] / (skinColor[channelIndex] + COLOR_EPSILON),
    );
    return lerp(
      FAIR_HAIR_FILTER_WEIGHT * (1 - transmittance),
      DARK_ROOT_ABSORPTION[channelIndex],
      darkness,
    );
  });
  return scaleRgb(absorption, lerp(1, GREY_ROOT_WEIGHT, greyFraction));
}

/** `growthMask` lies on the viewport of `chart`. */
export function drawRootShadow(
  scene: Scene,
  chart: BeardChart,
  growthMask: Plane,
  style: BeardStyle,
  appearance: BeardAppearance,
): void {
  const styleMap = getDensityMap(style);
  const naturalMap = getDensityMap(NATURAL_GROWTH);
  const denseWeight = evaluateCurve(WEIGHT_BY_LENGTH_MM, style.lengthMm.chin);
  const shadow = createPlane(growthMask);
  for (let index = 0; index < shadow.data.length; index++) {
    if (growthMask.data[index] === 0) continue;
    const u = chart.u.data[index];
    const v = chart.v.data[index];
    const jawDistanceMm = chart.jawDistance.data[index];
    const density = sampleDensity(styleMap, u, v, jawDistanceMm);
    // Strands grow downward, so a strong shadow at the sparse edge would show as a halo.
    const keptWeight = density * lerp(1, denseWeight, density ** 3);
    const shavedWeight = SHAVED_WEIGHT * sampleDensity(naturalMap, u, v, jawDistanceMm);
    shadow.data[index] = growthMask.data[index] * Math.max(keptWeight, shavedWeight);
  }
  compositeShadow(
    scene.photo,
    chart.viewport,
    shadow,
    getRootAbsorption(appearance, scene.skinColor),
  );
}
