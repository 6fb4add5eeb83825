/** Ray marching from a feature of the face to the nearest bare skin. */
import { Vector3 } from "three";
import { getPixelIndex, samplePlane } from "../../image/plane";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "../subject";

const MAX_BLOND_DISTANCE_MM = 12;
const BARE_SKIN = {
  minBrightness: 0.72,
  maxHairProbability: 0.6,
  maxStrandAngleDeg: 55,
  minLengthMm: 2,
};

export type RayCaster = (
  origin: Vector3,
  direction: Vector3,
  stepsMm: number[],
) => number | undefined;

/** The caster returns the first of `stepsMm` at which a head-space ray meets bare skin. */
export function createRayCaster(
  { bust, hairMask, hairDistanceMm, isBald }: Subject,
  model: SkinModel,
): RayCaster {
  const point = new Vector3();
  const isBare = (origin: Vector3, direction: Vector3, stepMm: number) => {
    point.copy(origin).addScaledVector(direction, stepMm).applyMatrix4(bust.head.headToImage);
    const index = getPixelIndex(bust, point.x, point.y);
    if (model.blondMask.data[index] === 1 && hairDistanceMm.data[index] < MAX_BLOND_DISTANCE_MM)
      return false;
    return (
      samplePlane(model.brightness, point.x, point.y) > BARE_SKIN.minBrightness &&
      model.strandAnglesDeg.data[index] < BARE_SKIN.maxStrandAngleDeg &&
      (isBald || samplePlane(hairMask, point.x, point.y) < BARE_SKIN.maxHairProbability)
    );
  };
  return (origin, direction, stepsMm) =>
    stepsMm.find(
      (stepMm) =>
        isBare(origin, direction, stepMm) &&
        isBare(origin, direction, stepMm + BARE_SKIN.minLengthMm),
    );
}
