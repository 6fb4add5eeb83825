import { clamp, lerp } from "../math/scalar";

/** Components are in [0, 1]. They are sRGB-encoded unless a name or comment says linear. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** A quarter of an 8-bit level. As the least divisor, it keeps a ratio of colours finite on black. */
export const COLOR_EPSILON = 1e-3;

export function createRgb(getComponent: (channelIndex: number) => number): Rgb {
  return [getComponent(0), getComponent(1), getComponent(2)];
}

export function scaleRgb(color: Rgb, factor: number): Rgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

export function lerpRgb(start: Rgb, end: Rgb, fraction: number): Rgb {
  return createRgb((channelIndex) => lerp(start[channelIndex], end[channelIndex], fraction));
}

export function computeLuminance(red: number, green: number, blue: number): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

export function getLuminance(color: Rgb): number {
  return computeLuminance(color[0], color[1], color[2]);
}

export function getLuminanceRatio(color: Rgb, reference: Rgb): number {
  return (getLuminance(color) + COLOR_EPSILON) / (getLuminance(reference) + COLOR_EPSILON);
}

const TABLE_INTERVAL_COUNT = 4096;

function tabulateTransfer(transfer: (value: number) => number): Float32Array {
  return Float32Array.from({ length: TABLE_INTERVAL_COUNT + 2 }, (_, index) =>
    transfer(index / TABLE_INTERVAL_COUNT),
  );
}

function interpolateTable(table: Float32Array, value: number): number {
  const position = clamp(value) * TABLE_INTERVAL_COUNT;
  const index = position | 0;
  return lerp(table[index], table[index + 1], position - index);
}

const LINEAR_TABLE = tabulateTransfer((value) =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
);
const SRGB_TABLE = tabulateTransfer((value) =>
  value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055,
);

/** Converts an sRGB component to linear light. `value` is clamped to [0, 1]. */
export function decodeSrgb(value: number): number {
  return interpolateTable(LINEAR_TABLE, value);
}

/** Converts linear light to an sRGB component. `value` is clamped to [0, 1]. */
export function encodeSrgb(value: number): number {
  return interpolateTable(SRGB_TABLE, value);
}

/** Returns the mean of the `colors` whose luminance rank lies between the two quantiles. */
export function computeTrimmedMean(
  colors: readonly Rgb[],
  lowerQuantile: number,
  upperQuantile: number,
): Rgb {
  if (colors.length === 0) return [0, 0, 0];
  const luminances = new Float32Array(colors.map(getLuminance));
  const sorted = luminances.toSorted();
  const min = sorted[Math.floor(lowerQuantile * (colors.length - 1))];
  const max = sorted[Math.ceil(upperQuantile * (colors.length - 1))];
  const selected = colors.filter(
    (_, index) => luminances[index] >= min && luminances[index] <= max,
  );
  return createRgb(
    (channelIndex) =>
      selected.reduce((sum, color) => sum + color[channelIndex], 0) / selected.length,
  );
}
