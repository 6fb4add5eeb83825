/** The part of the neck that stays as photographed, since real folds and shadows beat a fill. */
import { smoothstep } from "../math/scalar";
import type { Subject } from "./subject";

/** Returns 1 where the pixel at `index` of the bust stays as photographed, and 0 where it may not. */
export type KeptWeightSampler = (subject: Subject, index: number) => number;

/** The weight rises from 0 to 1 over each range. */
const THROAT_MM = { x: [52, 32], y: [-175, -140], hairDistance: [3, 16] } as const;
const BETWEEN_LOCKS_MM = { x: [95, 78], y: [-230, -190] } as const;

/** Keeps the middle of the neck, where no hair is near. */
export function sampleThroatWeight({ bust, hairDistanceMm }: Subject, index: number): number {
  const { x, y, hairDistance } = THROAT_MM;
  return (
    smoothstep(x[0], x[1], Math.abs(bust.x[index])) *
    smoothstep(y[0], y[1], bust.y[index]) *
    smoothstep(hairDistance[0], hairDistance[1], hairDistanceMm.data[index])
  );
}

/** Keeps all that shows between the locks of a long haircut; old hair there merges with the new. */
export function sampleBetweenLocksWeight({ bust }: Subject, index: number): number {
  const { x, y } = BETWEEN_LOCKS_MM;
  return smoothstep(x[0], x[1], Math.abs(bust.x[index])) * smoothstep(y[0], y[1], bust.y[index]);
}
