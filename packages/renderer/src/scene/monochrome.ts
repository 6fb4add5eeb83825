/** Black-and-white, sepia and other toned photos, in which tint is a function of luminance. */
import { createRgb, getLuminance, type Rgb } from "../image/color";
import { getPixel } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import { readThumbnail } from "../image/thumbnail";
import { createRange } from "../math/scalar";
import { computeMean } from "../math/statistics";
import type { Scene } from "./scene";
import { createViewport, type BoundsMm } from "./viewport";

/** For each luminance bin, the difference between each sRGB component and the luminance. */
type Toning = readonly Rgb[];

const HEAD_BOUNDS_MM: BoundsMm = { x: [-130, 130], y: [-170, 150], z: [0, 0] };
const PIXELS_PER_MM = 0.15;
/** Averaging several samples per pixel suppresses chroma noise. */
const SAMPLES_PER_AXIS = 3;
const MAX_BIN_INDEX = 32;
/** Limits on the RMS deviation from the toning. A dark colour photo exceeds only the second. */
const MAX_TINT_ERROR = 0.012;
const MAX_TINT_ERROR_PER_LUMINANCE = 0.028;

function getBinIndex(color: Rgb): number {
  return Math.round(getLuminance(color) * MAX_BIN_INDEX);
}

function measureToning(colors: readonly Rgb[]): Toning {
  const bins = createRange(0, MAX_BIN_INDEX, 1).map((): Rgb[] => []);
  for (const color of colors) bins[getBinIndex(color)].push(color);
  return bins.map((bin) =>
    createRgb((index) => computeMean(bin.map((color) => color[index] - getLuminance(color)))),
  );
}

function toneColor(color: Rgb, toning: Toning): Rgb {
  const luminance = getLuminance(color);
  const tint = toning[getBinIndex(color)];
  return createRgb((index) => luminance + tint[index]);
}

/** Returns the toning around the head, or undefined if that part of the photo is in colour. */
export function detectToning(scene: Scene): Toning | undefined {
  const viewport = createViewport(scene, HEAD_BOUNDS_MM, PIXELS_PER_MM);
  const image = readThumbnail(scene.photo, viewport, SAMPLES_PER_AXIS);
  const colors = Array.from(image.channels[0].data, (_, index) => getPixel(image, index));
  const toning = measureToning(colors);
  const squaredErrors = colors.map((color) => {
    const [red, green, blue] = toneColor(color, toning);
    return (color[0] - red) ** 2 + (color[1] - green) ** 2 + (color[2] - blue) ** 2;
  });
  const meanLuminance = computeMean(colors.map(getLuminance));
  const maxError = Math.min(MAX_TINT_ERROR, MAX_TINT_ERROR_PER_LUMINANCE * meanLuminance);
  return Math.sqrt(computeMean(squaredErrors)) < maxError ? toning : undefined;
}

/** Applies `toning` to the pixels of `photo` that differ from `original`. */
export function toneChangedPixels({ data }: Photo, original: Photo, toning: Toning): void {
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const isUnchanged =
      data[offset] === original.data[offset] &&
      data[offset + 1] === original.data[offset + 1] &&
      data[offset + 2] === original.data[offset + 2];
    if (isUnchanged) continue;
    const color: Rgb = [data[offset] / 255, data[offset + 1] / 255, data[offset + 2] / 255];
    const tonedColor = toneColor(color, toning);
    for (let index = 0; index < 3; index++) data[offset + index] = tonedColor[index] * 255;
  }
}
