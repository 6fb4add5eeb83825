/** The inputs of a frame shader, and the light terms that the shaders share. */
import type { Vector3 } from "three";
import type { Image } from "../image/image";
import { clamp } from "../math/scalar";
import type { Lighting } from "../scene/lighting";

export interface ShadingContext {
  readonly lighting: Lighting;
  /** What lies behind the frame, at the resolution of the layer. */
  readonly background: Image;
  readonly pixelsPerMm: number;
}

export interface SurfaceSample {
  /** In frame space. */
  readonly position: Vector3;
  /** Unit vector in image space, relative to the ray from the camera. */
  readonly normal: Vector3;
  column: number;
  row: number;
  patchWeight: number;
  glint: number;
  /** Of the room in the mirror direction, relative to the white level. */
  mirroredRadiance: number;
}

/** Writes linear red, green and blue, and straight alpha, to `output`. */
export type Shader = (sample: SurfaceSample, output: Float64Array) => void;

const AMBIENT_IRRADIANCE = 0.4;
const SKY_IRRADIANCE = 0.15;
const KEY_IRRADIANCE = 0.65;
const FRAME_HALF_WIDTH_MM = 70;
const MIN_SIDE_EXPOSURE = 0.35;
const MAX_SIDE_EXPOSURE = 1.3;

/** Returns the diffuse light on `sample`, relative to the white level. */
export function getIrradiance({ normal }: SurfaceSample, { lights }: Lighting): number {
  const keyCosine = Math.max(0, normal.dot(lights[0].direction));
  return AMBIENT_IRRADIANCE - SKY_IRRADIANCE * normal.y + KEY_IRRADIANCE * keyCosine;
}

/** The head shades the side of the frame that is opposite the key light. */
export function getSideExposure({ position }: SurfaceSample, { lights }: Lighting): number {
  const exposure = 1 + (lights[0].direction.x * position.x) / FRAME_HALF_WIDTH_MM;
  return clamp(exposure, MIN_SIDE_EXPOSURE, MAX_SIDE_EXPOSURE);
}

/** Schlick's Fresnel term: 0 facing the camera, 1 at the silhouette. */
export function getGrazingWeight({ normal }: SurfaceSample): number {
  const complement = 1 - Math.abs(normal.z);
  const square = complement * complement;
  return square * square * complement;
}
