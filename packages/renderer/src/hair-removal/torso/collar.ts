/** Continues a collar whose colour differs from the rest of the garment along the hidden neckline. */
import { computeTrimmedMean, getLuminance, type Rgb } from "../../image/color";
import { computeDistanceMm } from "../../image/distance";
import { getPixel, mapChannels, type Image } from "../../image/image";
import { generatePlane, type Plane } from "../../image/plane";
import { lerp } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import { computeBodyCoordinates } from "./body-space";
import type { TorsoLayout } from "./torso-layout";

/** A collar is at least this wide, and lies this near to the neck's axis. */
const COLLAR_MM = { width: 13, maxX: 90 };
/** A strip of the garment's main colour at this distance keeps the collar from spreading. */
const LIMIT_MM = [22, 25] as const;
const MIN_SAMPLE_AREA_MM2 = 180;
const MIN_CONTRAST = 0.3;
/** Of the luminance. A band that varies more is a necklace or a pattern. */
const MAX_DEVIATION = 0.12;
const MEDIAN_QUANTILES = [0.4, 0.6] as const;

/** Returns the bust's image and the garment's `source`, both extended by the hidden collar. */
export function extendCollar(
  { subject: { bust }, body, alpha, hole, garmentInsetMm }: TorsoLayout,
  source: Plane,
): { image: Image; known: Plane } {
  const { x } = computeBodyCoordinates(bust);
  const isOnCollar = (index: number) =>
    Math.abs(garmentInsetMm.data[index]) < COLLAR_MM.width &&
    Math.abs(x[index] - body.neckCenterXMm) < COLLAR_MM.maxX;
  const collarColors: Rgb[] = [];
  const otherColors: Rgb[] = [];
  for (let index = 0; index < source.data.length; index++) {
    if (source.data[index] === 0) continue;
    (isOnCollar(index) ? collarColors : otherColors).push(getPixel(bust.image, index));
  }
  const sampleAreaMm2 =
    Math.min(collarColors.length, otherColors.length) / bust.head.pixelsPerMm ** 2;
  const [collar, other] = [collarColors, otherColors].map((colors) =>
    computeTrimmedMean(colors, ...MEDIAN_QUANTILES),
  );
  const contrast = Math.abs(getLuminance(collar) - getLuminance(other));
  const deviations = collarColors.map((color) =>
    Math.abs(getLuminance(color) - getLuminance(collar)),
  );
  const isPlain = computeQuantile(deviations, 0.5) < MAX_DEVIATION;
  if (sampleAreaMm2 < MIN_SAMPLE_AREA_MM2 || contrast < MIN_CONTRAST || !isPlain)
    return { image: bust.image, known: source };

  const band = generatePlane(bust, (index) => Number(alpha.data[index] > 0 && isOnCollar(index)));
  const distancesMm = computeDistanceMm(band, bust.head.pixelsPerMm).data;
  const known = generatePlane(bust, (index) => {
    const isOnLimit = distancesMm[index] > LIMIT_MM[0] && distancesMm[index] < LIMIT_MM[1];
    return Math.max(source.data[index], band.data[index], isOnLimit ? hole.data[index] : 0);
  });
  const image = mapChannels(bust.image, ({ data }, channel) =>
    generatePlane(bust, (index) =>
      source.data[index] > 0
        ? data[index]
        : lerp(other[channel], collar[channel], band.data[index]),
    ),
  );
  return { image, known };
}
