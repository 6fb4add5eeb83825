/** Coordinate ascent over discrete candidates, with a Gaussian prior. */

const ASCENT_ROUND_COUNT = 3;

/** Returns the weighted sum of the squared deviations of `parameters` from `expected`. */
export function computePriorCost<Name extends string>(
  parameters: Record<Name, number>,
  expected: Record<Name, number>,
  weights: Record<Name, number>,
): number {
  let cost = 0;
  for (const name in weights) cost += weights[name] * (parameters[name] - expected[name]) ** 2;
  return cost;
}

/** Returns a local maximum of `computeScore`, varying one parameter at a time over `candidates`. */
export function maximizeScore<Name extends string>(
  initial: Record<Name, number>,
  candidates: Record<Name, readonly number[]>,
  computeScore: (parameters: Record<Name, number>) => number,
): Record<Name, number> {
  let best = initial;
  let bestScore = computeScore(best);
  for (let round = 0; round < ASCENT_ROUND_COUNT; round++) {
    const previous = best;
    for (const name in candidates) {
      for (const value of candidates[name]) {
        const parameters = { ...best, [name]: value };
        const score = computeScore(parameters);
        if (score <= bestScore) continue;
        best = parameters;
        bestScore = score;
      }
    }
    if (best === previous) break;
  }
  return best;
}
