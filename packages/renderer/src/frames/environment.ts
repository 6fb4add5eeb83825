/** A procedural room around the photo's lights, baked into a sphere map indexed by the normal. */
import { Vector3 } from "three";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { sampleNoise3D } from "../math/noise";
import { lerp, smoothstep } from "../math/scalar";
import type { Lighting } from "../scene/lighting";

/** A soft-edged square light. `halfSize` is the tangent of its half-angle. */
interface AreaLight {
  readonly radiance: number;
  readonly halfSize: number;
}

const MAP_SIZE = { width: 64, height: 64 };
const MAP_RADIUS = MAP_SIZE.width / 2;

const KEY_LIGHT: AreaLight = { radiance: 19, halfSize: 0.18 };
const FILL_LIGHT: AreaLight = { radiance: 13, halfSize: 0.2 };
const PENUMBRA_EDGES = { none: 1.4, full: 0.5 };
const MIN_LIGHT_COSINE = 0.8;

const FLOOR_RADIANCE = 0.22;
const CEILING_RADIANCE = 0.7;
const WALL_GAIN_RANGE = [0.15, 1.8] as const;
const DIRECTION_Y = { floor: 0.4, ceiling: -0.8 };
const WALL_NOISE = { dark: -0.4, bright: 0.5 };
const WALL_NOISE_FREQUENCY = 1.5;

/** The direction that each texel mirrors toward the camera. */
const DIRECTIONS = Array.from({ length: MAP_SIZE.width * MAP_SIZE.height }, (_, index) => {
  const x = ((index % MAP_SIZE.width) + 0.5) / MAP_RADIUS - 1;
  const y = (Math.floor(index / MAP_SIZE.width) + 0.5) / MAP_RADIUS - 1;
  const normal = new Vector3(x, y, Math.sqrt(Math.max(0, 1 - x * x - y * y))).normalize();
  return new Vector3(0, 0, -1).reflect(normal);
});

const ROOM_RADIANCES = DIRECTIONS.map((direction) => {
  const { x, y, z } = direction.clone().multiplyScalar(WALL_NOISE_FREQUENCY);
  const wallGain = lerp(
    ...WALL_GAIN_RANGE,
    smoothstep(WALL_NOISE.dark, WALL_NOISE.bright, sampleNoise3D(x, y, z)),
  );
  return (
    lerp(
      FLOOR_RADIANCE,
      CEILING_RADIANCE,
      smoothstep(DIRECTION_Y.floor, DIRECTION_Y.ceiling, direction.y),
    ) * wallGain
  );
});

function getLightRadiance(direction: Vector3, center: Vector3, light: AreaLight): number {
  const cosine = direction.dot(center);
  if (cosine < MIN_LIGHT_COSINE) return 0;
  const scale = cosine * Math.sqrt(1 - center.y * center.y) * light.halfSize;
  const horizontal = Math.abs(direction.x * center.z - direction.z * center.x) / scale;
  const vertical = Math.abs(direction.y - cosine * center.y) / scale;
  return (
    light.radiance *
    smoothstep(PENUMBRA_EDGES.none, PENUMBRA_EDGES.full, horizontal) *
    smoothstep(PENUMBRA_EDGES.none, PENUMBRA_EDGES.full, vertical)
  );
}

/** Radiance is relative to `lighting.whiteLevel`. */
export function bakeEnvironment({ lights: [key, left, right] }: Lighting): Plane {
  return generatePlane(
    MAP_SIZE,
    (index) =>
      ROOM_RADIANCES[index] +
      getLightRadiance(DIRECTIONS[index], key.direction, KEY_LIGHT) +
      left.intensity * getLightRadiance(DIRECTIONS[index], left.direction, FILL_LIGHT) +
      right.intensity * getLightRadiance(DIRECTIONS[index], right.direction, FILL_LIGHT),
  );
}

/** Returns the radiance that a mirror with the given image-space unit normal shows. */
export function sampleEnvironment(environment: Plane, normalX: number, normalY: number): number {
  return samplePlane(environment, (normalX + 1) * MAP_RADIUS, (normalY + 1) * MAP_RADIUS);
}
