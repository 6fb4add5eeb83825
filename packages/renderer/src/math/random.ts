import { xoroshiro128plus } from "pure-rand";

/** Returns the next value of a uniform sequence in [0, 1). */
export type Random = () => number;

/** The first outputs of xoroshiro are correlated with a small seed. */
const DISCARDED_OUTPUT_COUNT = 16;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  for (let index = 0; index < DISCARDED_OUTPUT_COUNT; index++) generator.unsafeNext();
  return () => (generator.unsafeNext() >>> 8) / 2 ** 24;
}

/** Irwin-Hall approximation of the standard normal distribution, bounded by -3 and 3. */
export function sampleNormal(random: Random): number {
  return (random() + random() + random() - 1.5) * 2;
}
