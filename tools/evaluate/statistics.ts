export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Interpolates linearly between the two nearest of `values`. `fraction` is 0 to 1. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  const position = fraction * (sortedValues.length - 1);
  const lower = sortedValues[Math.floor(position)];
  const upper = sortedValues[Math.ceil(position)];
  return lower + (upper - lower) * (position % 1);
}
