/** Returns the value at rank `quantile` (0 to 1), or `fallback` if `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, quantile: number, fallback = 0): number {
  if (values.length === 0) return fallback;
  return new Float32Array(values).sort()[Math.floor(quantile * (values.length - 1))];
}

/** Returns the arithmetic mean, or 0 if `values` is empty. */
export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return values.length === 0 ? 0 : sum / values.length;
}

/** Returns the index of the first occurrence of the largest value, or 0 if `values` is empty. */
export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}
