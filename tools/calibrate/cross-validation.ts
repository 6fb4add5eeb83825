import { getPersonId, type Sample } from "../evaluate/dataset";

export const FOLD_COUNT = 10;

/**
 * Calls `fit` once per fold. The returned function gives, for one of `samples`, the result that
 * was fitted without any photo of that sample's person.
 */
export function fitFolds<Result>(
  samples: readonly Sample[],
  fit: (trainingSamples: readonly Sample[]) => Result,
): (sample: Sample) => Result {
  const personIds = [...new Set(samples.map(getPersonId))];
  const getFoldIndex = (sample: Sample) => personIds.indexOf(getPersonId(sample)) % FOLD_COUNT;
  const results = Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    fit(samples.filter((sample) => getFoldIndex(sample) !== foldIndex)),
  );
  return (sample) => results[getFoldIndex(sample)];
}
