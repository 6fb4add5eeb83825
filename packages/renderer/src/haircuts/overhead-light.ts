/** The light from the ceiling or the sky, which the face hardly shows but the top of the hair mirrors. */
import { Vector3 } from "three";
import type { Bust } from "../hair/bust";
import { getLuminance } from "../image/color";
import { getPixel } from "../image/image";
import type { Plane } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { Lighting } from "../scene/lighting";
import type { HairLight } from "../strands/shade-strands";

/** Relative to the key light. */
export const AVERAGE_OVERHEAD_INTENSITY = 1;
const OVERHEAD_SPECULAR_GAIN = 2.2;
/** The light leans sideways by this share of the key light's x. */
const KEY_LEAN_SHARE = 0.5;
/** Must not be 0, because `createOpacityMap` takes no vertical direction. */
const BACKWARD_LEAN = 0.05;

const MIN_SIDE_Y_MM = 30;
const MAX_SIDE_Y_MM = 100;
const MIN_TOP_Y_MM = 120;
const MIN_INTERIOR_WEIGHT = 0.7;
const MIN_SAMPLE_COUNT = 30;
const SHEEN_QUANTILE = 0.85;
/** Overhead intensity by the luminance of the sheen on top, relative to that at the sides. */
const INTENSITY_CURVE: Curve = [
  [0.9, 0.4],
  [1.7, 2],
];

/** Returns the intensity of the overhead light, from the sheen in the `interior` of the own hair. */
export function estimateOverheadIntensity(
  bust: Pick<Bust, "image" | "y">,
  { data: interior }: Plane,
): number {
  const top: number[] = [];
  const sides: number[] = [];
  for (let index = 0; index < interior.length; index++) {
    if (interior[index] < MIN_INTERIOR_WEIGHT || bust.y[index] < MIN_SIDE_Y_MM) continue;
    const luminance = getLuminance(getPixel(bust.image, index));
    if (bust.y[index] > MIN_TOP_Y_MM) top.push(luminance);
    if (bust.y[index] < MAX_SIDE_Y_MM) sides.push(luminance);
  }
  if (Math.min(top.length, sides.length) < MIN_SAMPLE_COUNT) return AVERAGE_OVERHEAD_INTENSITY;
  const sideSheen = computeQuantile(sides, SHEEN_QUANTILE) + Number.EPSILON;
  return evaluateCurve(INTENSITY_CURVE, computeQuantile(top, SHEEN_QUANTILE) / sideSheen);
}

export function createOverheadLight({ lights }: Lighting, overheadIntensity: number): HairLight {
  const direction = new Vector3(
    KEY_LEAN_SHARE * lights[0].direction.x,
    -1,
    -BACKWARD_LEAN,
  ).normalize();
  return { direction, intensity: overheadIntensity, specularGain: OVERHEAD_SPECULAR_GAIN };
}
