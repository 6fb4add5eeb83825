/** Waves and coils: a helix wound around a polyline in a parallel-transported frame. */
import { Vector3 } from "three";
import { smoothstep } from "../math/scalar";

/** By default, the helix reaches its full radius this many radii from the root. */
const RAMP_LENGTH_RADII = 2.5;
const MIN_RAMP_LENGTH_MM = 1e-6;
/** No strand starts exactly along this direction, so its projection is a valid first normal. */
const INITIAL_NORMAL = new Vector3(0.8, 0.36, 0.48);

const previous = new Vector3();
const current = new Vector3();
const tangent = new Vector3();
const normal = new Vector3();
const binormal = new Vector3();

/**
 * Displaces the first `pointCount` xyz triples of `points` in place; the root stays fixed. The sign
 * of `periodMm` selects the handedness.
 */
export function applyCoil(
  points: Float32Array,
  pointCount: number,
  radiusMm: number,
  periodMm: number,
  phaseRad: number,
  rampLengthMm = RAMP_LENGTH_RADII * radiusMm,
): void {
  let distanceMm = 0;
  previous.fromArray(points);
  normal.copy(INITIAL_NORMAL);
  for (let offset = 3; offset < pointCount * 3; offset += 3) {
    current.set(points[offset], points[offset + 1], points[offset + 2]);
    const stepMm = tangent.subVectors(current, previous).length();
    tangent.divideScalar(stepMm || 1);
    binormal.crossVectors(tangent, normal).normalize();
    if (stepMm > 0) normal.crossVectors(binormal, tangent);
    previous.copy(current);
    distanceMm += stepMm;

    const amplitude = radiusMm * smoothstep(0, rampLengthMm + MIN_RAMP_LENGTH_MM, distanceMm);
    const angle = phaseRad + (2 * Math.PI * distanceMm) / periodMm;
    const normalOffset = amplitude * Math.cos(angle);
    const binormalOffset = amplitude * Math.sin(angle);
    points[offset] += normal.x * normalOffset + binormal.x * binormalOffset;
    points[offset + 1] += normal.y * normalOffset + binormal.y * binormalOffset;
    points[offset + 2] += normal.z * normalOffset + binormal.z * binormalOffset;
  }
}
