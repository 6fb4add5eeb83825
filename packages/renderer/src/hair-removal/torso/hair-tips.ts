/** Sparse tips of hair, and its shadow, tint a plain surface toward the colour of the hair. */
import { Vector3 } from "three";
import { computeTrimmedMean, type Rgb } from "../../image/color";
import { selectConnected } from "../../image/flood-fill";
import { getPixel, type Image } from "../../image/image";
import { generatePlane, type Plane } from "../../image/plane";
import { computeQuantile } from "../../math/statistics";

const SAMPLE_STRIDE = 7;
const TYPICAL_QUANTILES = [0.3, 0.7] as const;
/** Densities of hair: tips lie above the first, and the reference colour below the second. */
const MIN_TIP_DENSITY = 0.05;
const MAX_CLEAN_DENSITY = 0.2;
/** A tint is a position on the line from the surface's colour (0) to the hair's (1). */
const TINT = { min: 0.12, max: 1.3 };
/** A tip's tint exceeds a multiple of this quantile of the reference, which spares a pattern. */
const PATTERN = { quantile: 0.8, gain: 2.2 };

export function collectColors(image: Image, isSample: (index: number) => boolean): Rgb[] {
  const colors: Rgb[] = [];
  for (let index = 0; index < image.width * image.height; index += SAMPLE_STRIDE) {
    if (isSample(index)) colors.push(getPixel(image, index));
  }
  return colors;
}

/** Returns `hole` with the tinted part of a surface that touches it. `density` is its wide blur. */
export function includeHairTips(
  image: Image,
  hole: Plane,
  density: Plane,
  isOnSurface: (index: number) => boolean,
): Plane {
  const cleanColors = collectColors(
    image,
    (index) => density.data[index] < MAX_CLEAN_DENSITY && isOnSurface(index),
  );
  if (cleanColors.length === 0) return hole;
  const [surface, hair] = [cleanColors, collectColors(image, (index) => hole.data[index] > 0)].map(
    (colors) => new Vector3(...computeTrimmedMean(colors, ...TYPICAL_QUANTILES)),
  );
  const axis = hair
    .clone()
    .sub(surface)
    .divideScalar(hair.distanceToSquared(surface) + Number.EPSILON);
  const offset = new Vector3();
  const measureTint = (color: Rgb) => offset.fromArray(color).sub(surface).dot(axis);
  const minTint = Math.max(
    TINT.min,
    PATTERN.gain * computeQuantile(cleanColors.map(measureTint), PATTERN.quantile),
  );
  const tinted = generatePlane(image, (index) => {
    if (hole.data[index] > 0) return 1;
    if (density.data[index] < MIN_TIP_DENSITY || !isOnSurface(index)) return 0;
    const tint = measureTint(getPixel(image, index));
    return Number(tint > minTint && tint < TINT.max);
  });
  return selectConnected(tinted, (index) => hole.data[index] > 0);
}
