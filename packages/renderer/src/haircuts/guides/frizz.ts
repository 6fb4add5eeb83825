/** Smooth random bends along a polyline, read from a table of simplex noise. */
import { sampleNoise2D } from "../../math/noise";
import type { Random } from "../../math/random";

const TABLE_LENGTH = 16384;
const SAMPLES_PER_WAVE = 64;
const NOISE_UNITS_PER_WAVE = 1.4;

const NOISE_TRIPLES = Float32Array.from({ length: TABLE_LENGTH * 3 }, (_, offset) =>
  sampleNoise2D(
    (Math.floor(offset / 3) * NOISE_UNITS_PER_WAVE) / SAMPLES_PER_WAVE,
    (offset % 3) * 10.3,
  ),
);

/** Displaces the xyz triples `points` in place, by nothing at the root and up to `amplitudeMm` at the tip. */
export function applyFrizz(
  points: Float32Array,
  amplitudeMm: number,
  waveCount: number,
  random: Random,
): void {
  const startIndex = random() * (TABLE_LENGTH - waveCount * SAMPLES_PER_WAVE);
  for (let offset = 3; offset < points.length; offset += 3) {
    const fraction = offset / (points.length - 3);
    const noiseOffset = ((startIndex + fraction * waveCount * SAMPLES_PER_WAVE) | 0) * 3;
    const scale = amplitudeMm * fraction * (2 - fraction);
    points[offset] += scale * NOISE_TRIPLES[noiseOffset];
    points[offset + 1] += scale * NOISE_TRIPLES[noiseOffset + 1];
    points[offset + 2] += scale * NOISE_TRIPLES[noiseOffset + 2];
  }
}
