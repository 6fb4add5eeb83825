/** Blur by scattering. A frame covers few pixels of its layer, so this beats a separable filter. */
import { blurLayer, MAX_SINGLE_PASS_VARIANCE } from "../image/blur";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane } from "../image/plane";

/** Equals `blurLayer` for a layer whose outermost pixels are transparent. */
export function blurSparseLayer(layer: Layer, sigmaPx: number): Layer {
  const variance = sigmaPx * sigmaPx;
  if (variance > MAX_SINGLE_PASS_VARIANCE) return blurLayer(layer, sigmaPx);

  const { width, height, data: alpha } = layer.alpha;
  const [red, green, blue] = layer.color.channels.map(({ data }) => data);
  const output = { color: createImage(layer.alpha), alpha: createPlane(layer.alpha) };
  const [outputRed, outputGreen, outputBlue] = output.color.channels.map(({ data }) => data);
  const outputAlpha = output.alpha.data;
  const taps = [variance / 2, 1 - variance, variance / 2];
  const weights = new Float32Array(taps.flatMap((tapY) => taps.map((tapX) => tapX * tapY)));
  const offsets = new Int32Array([-width, 0, width].flatMap((y) => [y - 1, y, y + 1]));
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      if (alpha[index] === 0) continue;
      for (let tap = 0; tap < offsets.length; tap++) {
        const target = index + offsets[tap];
        outputRed[target] += weights[tap] * red[index];
        outputGreen[target] += weights[tap] * green[index];
        outputBlue[target] += weights[tap] * blue[index];
        outputAlpha[target] += weights[tap] * alpha[index];
      }
    }
  }
  return output;
}
