/** Smooth random bends along a polyline. */
import type { Random } from "../../math/random";
import { sampleWave } from "../../strands/wave-noise";

/** Displaces the xyz triples `points` in place, by nothing at the root and up to `amplitudeMm` at the tip. */
export function applyFrizz(
  points: Float32Array,
  amplitudeMm: number,
  waveCount: number,
  random: Random,
): void {
  for (let axis = 0; axis < 3; axis++) {
    const seed = random();
    for (let offset = 3; offset < points.length; offset += 3) {
      const fraction = offset / (points.length - 3);
      const scale = amplitudeMm * fraction * (2 - fraction);
      points[offset + axis] += scale * sampleWave(seed, fraction * waveCount);
    }
  }
}
