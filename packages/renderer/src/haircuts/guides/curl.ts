/** Waves and ringlets: a sheared helix with a random size, phase and handedness. */
import { sampleNormal, type Random } from "../../math/random";
import { applyCoil } from "../../strands/coil";
import type { Curl } from "../haircut-style";

/** Standard deviations of the logarithms of a curl's size and of its relative period. */
const SIZE_SIGMA = 0.17;
const STRETCH_SIGMA = 0.12;
/** A curl has its full radius this many periods from the root. */
const RAMP_PERIODS = 0.9;
/** The near side of each turn sags by this share of the radius, so a ringlet is no flat zigzag. */
const SAG = 0.7;

/** Displaces the xyz triples `points` in place; the root stays fixed. */
export function applyCurl(points: Float32Array, curl: Curl, random: Random): void {
  const axis = points.slice();
  const size = Math.exp(SIZE_SIGMA * sampleNormal(random));
  const periodMm = curl.periodMm * size * Math.exp(STRETCH_SIGMA * sampleNormal(random));
  const handedness = random() < 0.5 ? -1 : 1;
  const phaseRad = 2 * Math.PI * random();
  const radiusMm = curl.radiusMm * size;
  const rampLengthMm = RAMP_PERIODS * periodMm;
  applyCoil(points, points.length / 3, radiusMm, handedness * periodMm, phaseRad, rampLengthMm);
  for (let offset = 3; offset < points.length; offset += 3) {
    points[offset + 1] -= SAG * (points[offset + 2] - axis[offset + 2]);
  }
}
