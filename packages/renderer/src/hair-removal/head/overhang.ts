/** Tells hair that hangs over the face, and shades it, from hair that grows away from it. */
import { createPlane, type Plane } from "../../image/plane";
import { lerp, smoothstep } from "../../math/scalar";
import type { Subject } from "../subject";
import { isUnderFringe } from "./visible-eyebrows";
import type { VisibleFeatures } from "./visible-features";

/** Hair that begins lower than this hangs over its roots. */
const MIN_BARE_HAIRLINE_Y_MM = 109;
/** The front of the head gives way to its side over these distances from the midline. */
const FRONT_X_MM = [25, 50] as const;
/** Toward the chin, the jaw's own shade outweighs that of the hair. */
const JAW_Y_MM = [-95, -55] as const;

/** Returns 1 under hanging hair and 0 beside a bare hairline. */
export function computeOverhang(subject: Subject, { brows }: VisibleFeatures): Plane {
  const { bust, hairlineYMm = 0, hasLongHair, isBald } = subject;
  const [left, right] = brows.map((sections, sideIndex) =>
    Number(hasLongHair[sideIndex] || isUnderFringe(sections)),
  );
  const front = Number(hairlineYMm < MIN_BARE_HAIRLINE_Y_MM && !isBald);
  const overhang = createPlane(bust);
  for (let index = 0; index < overhang.data.length; index++) {
    const x = bust.faceX[index];
    overhang.data[index] =
      smoothstep(JAW_Y_MM[0], JAW_Y_MM[1], bust.faceY[index]) *
      Math.max(
        lerp(left, right, smoothstep(-FRONT_X_MM[0], FRONT_X_MM[0], x)),
        front * smoothstep(FRONT_X_MM[1], FRONT_X_MM[0], Math.abs(x)),
      );
  }
  return overhang;
}
