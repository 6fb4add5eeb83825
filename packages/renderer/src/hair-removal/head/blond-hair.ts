/** Tells blond hair from skin of the same brightness by hue: it is yellower than all of the face. */
import { MathUtils } from "three";
import { getLuminance, type Rgb } from "../../image/color";
import type { Image } from "../../image/image";
import { createPlane, type Plane } from "../../image/plane";

/** The hue of one face varies by up to this angle from its average. */
const SKIN_HUE_RANGE_RAD = MathUtils.degToRad(13);
/** Blond hair is at least this much yellower than the skin, and this bright. */
const MIN_HAIR_HUE_EXCESS_RAD = MathUtils.degToRad(5);
const MIN_LUMINANCE_PER_SKIN = 0.55;
/** Relative to the green component. Nearer to the limit or to grey, the hue is noise. */
const MIN_CHROMA_MARGIN = 0.015;

/** Returns 0 for red and a right angle for yellow. */
function getHueRad([red, green, blue]: Rgb): number {
  return Math.atan2(green - blue, red - green);
}

/** Returns 1 where `image` is too yellow for `skinColor`; all 0 unless `hairColor` is yellow too. */
export function findBlondPixels(image: Image, skinColor: Rgb, hairColor: Rgb): Plane {
  const mask = createPlane(image);
  const skinHueRad = getHueRad(skinColor);
  if (getHueRad(hairColor) < skinHueRad + MIN_HAIR_HUE_EXCESS_RAD) return mask;
  if (getLuminance(hairColor) < MIN_LUMINANCE_PER_SKIN * getLuminance(skinColor)) return mask;
  const cosine = Math.cos(skinHueRad + SKIN_HUE_RANGE_RAD);
  const sine = Math.sin(skinHueRad + SKIN_HUE_RANGE_RAD);
  const [red, green, blue] = image.channels.map(({ data }) => data);
  for (let index = 0; index < red.length; index++) {
    const margin = (green[index] - blue[index]) * cosine - (red[index] - green[index]) * sine;
    if (margin > MIN_CHROMA_MARGIN * green[index]) mask.data[index] = 1;
  }
  return mask;
}
