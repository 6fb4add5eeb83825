import { Matrix4, Vector3 } from "three";
import type { HairAnalysis } from "../../hair/analyze-hair";
import type { Rgb } from "../../image/color";
import { createImage, mapChannels } from "../../image/image";
import { createPlane, generatePlane, samplePlane, type Plane } from "../../image/plane";
import { CHIN_INDEX } from "../../scene/face-mesh";

export const SKIN: Rgb = [0.8, 0.6, 0.52];
export const WALL: Rgb = [0.9, 0.9, 0.9];
/** The only colour that the masks label as hair. */
export const HAIR: Rgb = [0.2, 0.15, 0.1];

/** One pixel per millimetre, with the head-space origin in the middle of the top edge. */
const SIZE = { width: 240, height: 120 };
const ORIGIN_X = SIZE.width / 2;

export function paintPlane(getValue: (xMm: number, yMm: number) => number | boolean) {
  return generatePlane(SIZE, (_, column, row) =>
    Number(getValue(column + 0.5 - ORIGIN_X, -row - 0.5)),
  );
}

export function readPlane(plane: Plane, xMm: number, yMm: number) {
  return samplePlane(plane, ORIGIN_X + xMm, -yMm);
}

/** Returns the part of an analysis that describes the picture and its masks. */
export function paintAnalysis(getColor: (xMm: number, yMm: number) => Rgb) {
  const imagePoints: readonly Vector3[] = Array(CHIN_INDEX + 1).fill(new Vector3(ORIGIN_X, 100));
  const hasLooseHair: readonly boolean[] = [false, false];
  const headToImage = new Matrix4().makeScale(1, -1, 1).setPosition(ORIGIN_X, 0, 0);
  return {
    bust: {
      ...SIZE,
      head: { headToImage, imagePoints, pixelsPerMm: 1 },
      image: mapChannels(createImage(SIZE), (_, channel) =>
        paintPlane((x, y) => getColor(x, y)[channel]),
      ),
      personMask: paintPlane((x, y) => getColor(x, y) !== WALL),
      x: paintPlane((x) => x).data,
      y: paintPlane((_, y) => y).data,
    },
    hairMask: paintPlane((x, y) => getColor(x, y) === HAIR),
    skinMask: paintPlane((x, y) => ![WALL, HAIR].includes(getColor(x, y))),
    clothingMask: createPlane(SIZE),
    hasLooseHair,
  } as HairAnalysis;
}
