/** Tells skin from hair, backdrop and lens glare by its luminance and redness. */
import { getLuminance } from "../image/color";
import { generatePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import type { FrontView } from "./front-view";

/** Both are relative to lit skin. Redness is red minus green, over luminance. */
const LUMINANCE = { other: 0.3, skin: 0.44 };
const REDNESS = { other: 0.25, skin: 0.5 };
const MIN_DIVISOR = 0.02;

export function measureSkinResemblance({ image, luminance, skinColor }: FrontView): Plane {
  const [red, green] = image.channels.map((channel) => channel.data);
  const skinLuminance = getLuminance(skinColor) + MIN_DIVISOR;
  const skinRedness = Math.max(MIN_DIVISOR, (skinColor[0] - skinColor[1]) / skinLuminance);
  return generatePlane(image, (index) => {
    const value = luminance.data[index] + MIN_DIVISOR;
    return (
      smoothstep(LUMINANCE.other, LUMINANCE.skin, value / skinLuminance) *
      smoothstep(REDNESS.other, REDNESS.skin, (red[index] - green[index]) / value / skinRedness)
    );
  });
}
