/** Returns `fraction` as a style dimension. Rounding avoids exponent notation, which styles reject. */
export function formatPercent(fraction: number): `${number}%` {
  return `${Number((fraction * 100).toFixed(3))}%`;
}
