/** One-dimensional simplex noise from a table, for loops over every point of a strand. */
import { sampleNoise2D } from "../math/noise";

const TABLE_LENGTH = 32768;
const SAMPLES_PER_WAVE = 64;
const NOISE_UNITS_PER_WAVE = 1.4;
/** The table follows a circle through the noise, so that it wraps around without a step. */
const CIRCLE_RADIUS = (NOISE_UNITS_PER_WAVE * TABLE_LENGTH) / SAMPLES_PER_WAVE / (2 * Math.PI);

const TABLE = Float32Array.from({ length: TABLE_LENGTH }, (_, index) => {
  const angleRad = (2 * Math.PI * index) / TABLE_LENGTH;
  return sampleNoise2D(CIRCLE_RADIUS * Math.cos(angleRad), CIRCLE_RADIUS * Math.sin(angleRad));
});

/** Returns a value in [-1, 1], `waveCount` waves along the curve that `seed` (0 to 1) selects. */
export function sampleWave(seed: number, waveCount: number): number {
  return TABLE[(seed * TABLE_LENGTH + waveCount * SAMPLES_PER_WAVE) & (TABLE_LENGTH - 1)];
}
