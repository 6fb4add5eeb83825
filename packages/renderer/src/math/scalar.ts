/** Piecewise-linear function as `[x, y]` pairs in ascending `x`. */
export type Curve = readonly (readonly [x: number, y: number])[];

export function clamp(value: number, min = 0, max = 1): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Hermite step from 0 at `zeroEdge` to 1 at `oneEdge`. The edges may be in either order. */
export function smoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

/** The unnormalized Gaussian function, which is 1 at `offset` 0. */
export function evaluateGaussian(offset: number, sigma: number): number {
  return Math.exp((-offset * offset) / (2 * sigma * sigma));
}

/** Returns the value of `curve` at `x`; it is constant beyond its first and last point. */
export function evaluateCurve(curve: Curve, x: number): number {
  let index = 1;
  while (index < curve.length - 1 && x > curve[index][0]) index++;
  const start = curve[index - 1];
  const end = curve[index];
  return lerp(start[1], end[1], clamp((x - start[0]) / (end[0] - start[0])));
}

/** Returns `start`, `start + step`, ... up to and including `end`. */
export function createRange(start: number, end: number, step: number): number[] {
  const length = Math.floor((end - start) / step + 1e-9) + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}
