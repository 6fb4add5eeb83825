import type { Vector3 } from "three";
import { sampleNormal, type Random } from "../../math/random";
import { clamp, lerp, type Curve } from "../../math/scalar";
import type { StrandBuffer } from "../../strands/strand-buffer";
import type { Guide } from "../guides/guide";
import type { Hairline } from "../scalp/hairline";
import type { VisibilityGrid } from "./visibility-grid";

/** What every kind of strand needs to be added to a haircut. */
export interface Emitter {
  readonly strands: StrandBuffer;
  readonly visibility: VisibilityGrid;
  /** Head-space unit vector. */
  readonly cameraDirection: Vector3;
  readonly hairline: Hairline;
  readonly fade: Curve;
  readonly greyFraction: number;
  /** Exponent on every variation of the reflectance. */
  readonly toneContrast: number;
  readonly random: Random;
}

/** Grey hair gathers at the temples and in the lighter locks. */
const TEMPLE_GREY_GAIN = 1.2;
const LOCK_GREY_GAIN = 3.5;
/** A strand stands for several hairs, so it is neither wholly grey nor wholly pigmented. */
const GREY_CONTRAST = 0.6;

export function sampleGreyAmount({ greyFraction, random }: Emitter, guide: Guide): number {
  const bias = TEMPLE_GREY_GAIN * (Math.abs(guide.root.x) - 0.5) + LOCK_GREY_GAIN * guide.logTone;
  const probability = clamp(greyFraction + bias * greyFraction * (1 - greyFraction));
  return lerp(probability, Number(random() < probability), GREY_CONTRAST);
}

export function setRandomNormal(target: Vector3, random: Random): Vector3 {
  return target.set(sampleNormal(random), sampleNormal(random), sampleNormal(random));
}
