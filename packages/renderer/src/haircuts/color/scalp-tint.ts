/** Takes the pink of the scalp, which shows through thin hair, out of a measured hair colour. */
import type { HairColor } from "../../hair/hair-color";
import { getLuminance, scaleRgb, type Rgb } from "../../image/color";
import { evaluateCurve, lerp, type Curve } from "../../math/scalar";

/** Weight by the pigment's luminance relative to the skin's: dark hair hides the scalp. */
const LUMINANCE_WEIGHT_CURVE: Curve = [
  [0.3, 0],
  [0.45, 1],
];
/** Weight by the pigment's blue per red: red hair, which is saturated, keeps its hue. */
const SATURATION_WEIGHT_CURVE: Curve = [
  [0.48, 0],
  [0.58, 1],
];
/** In blond and brown hair, green lies at least at this fraction of the range from blue to red. */
const MIN_GREEN_FRACTION = 0.42;

/** Turns the hue from pink toward yellow at equal luminance. A violet or blue dye is unchanged. */
function correctHue(color: Rgb, weight: number): Rgb {
  const [red, green, blue] = color;
  const greenDeficit = lerp(blue, red, MIN_GREEN_FRACTION) - green;
  if (green < blue || greenDeficit <= 0) return color;
  const shift = (weight * greenDeficit) / (1 + MIN_GREEN_FRACTION);
  const corrected: Rgb = [red - shift, green + shift, blue];
  return scaleRgb(corrected, getLuminance(color) / getLuminance(corrected));
}

export function removeScalpTint(hairColor: HairColor, skinColor: Rgb): HairColor {
  const { pigment, highlight } = hairColor;
  const relativeLuminance = getLuminance(pigment) / (getLuminance(skinColor) + Number.EPSILON);
  const weight =
    evaluateCurve(LUMINANCE_WEIGHT_CURVE, relativeLuminance) *
    evaluateCurve(SATURATION_WEIGHT_CURVE, pigment[2] / (pigment[0] + Number.EPSILON));
  return {
    ...hairColor,
    pigment: correctHue(pigment, weight),
    highlight: correctHue(highlight, weight),
  };
}
