/** Generated portraits of the average face, with an exact person mask. No model runs. */
import { scaleRgb, type Rgb } from "../../image/color";
import { createPlane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import { sampleNoise2D } from "../../math/noise";
import { CANONICAL_POINTS } from "../../scene/face-mesh";
import { estimateScene, type Scene } from "../../scene/scene";

/** Returns the colour at a head-space point in millimetres, or false where it is transparent. */
export type Painter = (x: number, y: number) => Rgb | false;

export const SKIN: Rgb = [0.8, 0.6, 0.5];
export const WALL: Rgb = [0.55, 0.68, 0.75];
export const SHIRT: Rgb = [0.2, 0.5, 0.3];
export const BROWN: Rgb = [0.24, 0.16, 0.11];

const PIXELS_PER_MM = 1;
const SIZE = { width: 400, height: 460 };
const TOP_Y_MM = 220;

export function isInEllipse(x: number, y: number, radiusX: number, radiusY: number) {
  return (x / radiusX) ** 2 + (y / radiusY) ** 2 < 1;
}

export function paintStrands(color: Rgb, x: number, y: number) {
  return scaleRgb(color, 1 + 0.18 * sampleNoise2D(x / 3, y / 40));
}

export function paintCoils(color: Rgb, x: number, y: number) {
  return scaleRgb(color, 1 + 0.4 * sampleNoise2D(x / 3, y / 3));
}

function paintPores(x: number, y: number) {
  return scaleRgb(SKIN, 1 + 0.02 * sampleNoise2D(x / 2, y / 2));
}

export function createShortHair(color = BROWN, paint = paintStrands): Painter {
  return (x, y) =>
    y > 36 &&
    isInEllipse(x, y - 55, 95, 108) &&
    !isInEllipse(x, y - 40, 68, 66) &&
    paint(color, x, y);
}

/** Covers the ears and lies on the shoulders. */
export function createLongHair(color = BROWN): Painter {
  return (x, y) => {
    const isInOutline = y > -175 && isInEllipse(x, Math.max(0, y - 30), 115, 130);
    const isOnSkin = isInEllipse(x, y - 5, 74, 100) || (y < 0 && Math.abs(x) < 48);
    return isInOutline && !isOnSkin && paintStrands(color, x, y);
  };
}

export const paintFringe: Painter = (x, y) =>
  y > 46 && isInEllipse(x, y - 55, 90, 100) && paintStrands(BROWN, x, y);

export const paintHat: Painter = (x, y) =>
  y > 75 && isInEllipse(x, y - 75, 92, 90) && [0.7, 0.1, 0.12];

export function isOnShirt(x: number, y: number) {
  return y < -90 - 0.38 * Math.abs(x) && !isInEllipse(x, y + 90, 62, 70);
}

const paintBaldPerson: Painter = (x, y) => {
  const outward = Math.abs(x);
  if (isInEllipse(outward - 32, y - 26, 13, 4)) return [0.66, 0.66, 0.66];
  if (isInEllipse(outward - 33, y - 48, 21, 3)) return [0.3, 0.22, 0.18];
  if (isOnShirt(x, y)) return SHIRT;
  const isOnHead = isInEllipse(x, y - 10, 77, 105) || isInEllipse(x, y - 45, 79, 91);
  const isOnNeck = y < 0 && (outward < 54 || y < -90 - 0.38 * outward);
  return (isOnHead || isOnNeck || isInEllipse(outward - 80, y - 2, 12, 28)) && SKIN;
};

/** The head-space position of each pixel, with the colour of the bald person there. */
const BALD_PIXELS = Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
  const x = ((index % SIZE.width) + 0.5 - SIZE.width / 2) / PIXELS_PER_MM;
  const y = TOP_Y_MM - (Math.floor(index / SIZE.width) + 0.5) / PIXELS_PER_MM;
  const color = paintBaldPerson(x, y);
  return { x, y, baldColor: color === SKIN ? paintPores(x, y) : color };
});

/** Paints `layers`, topmost first, over a bald person in front of `paintWall`. */
export function createPortrait(layers: Painter[], paintWall: Painter = () => WALL): Scene {
  const photo = { ...SIZE, data: new Uint8ClampedArray(SIZE.width * SIZE.height * 4).fill(255) };
  const personMask = createPlane(SIZE);
  BALD_PIXELS.forEach(({ x, y, baldColor }, index) => {
    let person: Rgb | false = false;
    for (const paint of layers) person ||= paint(x, y);
    person ||= baldColor;
    const color = person || paintWall(x, y) || WALL;
    for (let channel = 0; channel < 3; channel++) {
      photo.data[index * 4 + channel] = 255 * color[channel];
    }
    personMask.data[index] = person ? 1 : 0;
  });
  const landmarks = CANONICAL_POINTS.map(({ x, y, z }) => ({
    x: SIZE.width / 2 + x * PIXELS_PER_MM,
    y: (TOP_Y_MM - y) * PIXELS_PER_MM,
    z: -z * PIXELS_PER_MM,
  }));
  const photoGrid = { ...SIZE, region: { ...SIZE, left: 0, top: 0 } };
  return {
    ...estimateScene(photo, landmarks, () => Promise.reject(new Error("Unexpected model call"))),
    readPersonMask: (grid) => Promise.resolve(resamplePlane(personMask, photoGrid, grid)),
  };
}
