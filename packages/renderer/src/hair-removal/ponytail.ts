/** Grows the mask of a ponytail over its blond parts, which the segmentation takes for the neck. */
import type { HairAnalysis } from "../hair/analyze-hair";
import type { Rgb } from "../image/color";
import { selectConnected } from "../image/flood-fill";
import { getPixel } from "../image/image";
import { generatePlane, getPixelIndex } from "../image/plane";
import { CHIN_INDEX } from "../scene/face-mesh";

const BESIDE_NECK_MM = { minX: 45, minY: -150, maxY: -40 };
const MIN_HAIR_PROBABILITY = 0.3;
/** Relative to the chin. The shaded side of a neck is yellower too, but by less. */
const MIN_EXCESS_YELLOWNESS = 0.11;
const BLACK_OFFSET = 0.1;

function getYellowness([, green, blue]: Rgb): number {
  return (green - blue) / (green + BLACK_OFFSET);
}

export function growPonytail(analysis: HairAnalysis): HairAnalysis {
  const { bust, hairMask, skinMask } = analysis;
  if (analysis.hasLooseHair.includes(true)) return analysis;
  const chin = bust.head.imagePoints[CHIN_INDEX];
  const readYellowness = (index: number) => getYellowness(getPixel(bust.image, index));
  const minYellowness =
    readYellowness(getPixelIndex(hairMask, chin.x, chin.y)) + MIN_EXCESS_YELLOWNESS;
  const candidates = generatePlane(bust, (index) => {
    const { minX, minY, maxY } = BESIDE_NECK_MM;
    if (Math.abs(bust.x[index]) < minX || bust.y[index] < minY || bust.y[index] > maxY) return 0;
    return Number(
      hairMask.data[index] > MIN_HAIR_PROBABILITY || readYellowness(index) > minYellowness,
    );
  });
  const { data } = selectConnected(candidates, (index) => hairMask.data[index] > 0.5);
  return {
    ...analysis,
    hairMask: generatePlane(
      bust,
      (index) => hairMask.data[index] + data[index] * skinMask.data[index],
    ),
    skinMask: generatePlane(bust, (index) => (1 - data[index]) * skinMask.data[index]),
  };
}
