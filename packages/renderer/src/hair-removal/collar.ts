/** Continues a collar whose colour differs from the rest of the garment along the hidden neckline. */
import { computeTrimmedMean, getLuminance, type Rgb } from "../image/color";
import { getPixel, mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import type { TorsoLayout } from "./torso-layout";

/** A collar is at least this wide, and lies this near to the neck's axis. */
const COLLAR_MM = { width: 13, maxX: 110 };
const MIN_SAMPLE_AREA_MM2 = 300;
const MIN_CONTRAST = 0.3;
const MEDIAN_QUANTILES = [0.4, 0.6] as const;

/** Returns the bust's image and the garment's `source`, both extended by the hidden collar. */
export function extendCollar(
  { subject: { bust }, alpha, garmentInsetMm }: TorsoLayout,
  source: Plane,
): { image: Image; known: Plane } {
  const isOnCollar = (index: number) =>
    Math.abs(garmentInsetMm.data[index]) < COLLAR_MM.width && Math.abs(bust.x[index]) < COLLAR_MM.maxX;
  const collarColors: Rgb[] = [];
  const otherColors: Rgb[] = [];
  for (let index = 0; index < source.data.length; index++) {
    if (source.data[index] === 0) continue;
    (isOnCollar(index) ? collarColors : otherColors).push(getPixel(bust.image, index));
  }
  const sampleAreaMm2 = Math.min(collarColors.length, otherColors.length) / bust.head.pixelsPerMm ** 2;
  const [collar, other] = [collarColors, otherColors].map((colors) => computeTrimmedMean(colors, ...MEDIAN_QUANTILES));
  const contrast = Math.abs(getLuminance(collar) - getLuminance(other));
  if (sampleAreaMm2 < MIN_SAMPLE_AREA_MM2 || contrast < MIN_CONTRAST) return { image: bust.image, known: source };

  const known = generatePlane(bust, (index) => (alpha.data[index] > 0 && isOnCollar(index) ? 1 : source.data[index]));
  const image = mapChannels(bust.image, ({ data }, channel) =>
    generatePlane(bust, (index) => (known.data[index] > source.data[index] ? collar[channel] : data[index])),
  );
  return { image, known };
}
