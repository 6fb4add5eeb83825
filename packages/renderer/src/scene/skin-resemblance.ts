/** Classifies skin against hair, cloth and backdrop by its luminance and hue. */
import { computeLuminance, getLuminance, type Rgb } from "../image/color";
import { smoothstep } from "../math/scalar";

/** Returns how well an sRGB colour matches the person's skin, lit or shaded, from 0 to 1. */
type SkinTest = (red: number, green: number, blue: number) => number;

/** Both are relative to lit skin. Redness is red minus green, over luminance. */
const LUMINANCE = { other: 0.3, skin: 0.44 };
const REDNESS = { other: 0.3, skin: 0.55 };
/** Redness beyond that of lit skin, as in red cloth. */
const EXCESS_REDNESS = { skin: 0.3, other: 0.5 };
/** Green minus blue, over luminance, by which violet hair or cloth falls short of lit skin. */
const YELLOWNESS_LOSS = { skin: 0.15, other: 0.22 };
const MIN_DIVISOR = 0.02;

export function createSkinTest(skinColor: Rgb): SkinTest {
  const skinLuminance = getLuminance(skinColor) + MIN_DIVISOR;
  const skinRedness = Math.max(MIN_DIVISOR, (skinColor[0] - skinColor[1]) / skinLuminance);
  const skinYellowness = (skinColor[1] - skinColor[2]) / skinLuminance;
  return (red, green, blue) => {
    const luminance = computeLuminance(red, green, blue) + MIN_DIVISOR;
    const redness = (red - green) / luminance / skinRedness;
    return (
      smoothstep(LUMINANCE.other, LUMINANCE.skin, luminance / skinLuminance) *
      smoothstep(REDNESS.other, REDNESS.skin, redness) *
      smoothstep(EXCESS_REDNESS.other, EXCESS_REDNESS.skin, (redness - 1) * skinRedness) *
      smoothstep(
        YELLOWNESS_LOSS.other,
        YELLOWNESS_LOSS.skin,
        skinYellowness - (green - blue) / luminance,
      )
    );
  };
}
