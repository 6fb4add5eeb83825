/** Light estimate: first-order spherical harmonics fitted to the skin, exposure from the sclera. */
import { Matrix4, Vector3, Vector4 } from "three";
import {
  computeTrimmedMean,
  createRgb,
  decodeSrgb,
  getLuminance,
  scaleRgb,
  type Rgb,
} from "../image/color";
import type { Photo } from "../image/photo";
import { clamp } from "../math/scalar";
import { BARE_SKIN_INDICES, FACE_TRIANGLES, NOSE_BRIDGE_INDEX } from "./face-mesh";
import type { Head } from "./head";
import { getEyePositions, getPatchPositions, readColors, type Patch } from "./patches";

export interface Light {
  /** Image-space unit vector toward the light; y is negative for a light above the head. */
  readonly direction: Vector3;
  /** Relative to the key light. */
  readonly intensity: number;
}

export interface Lighting {
  readonly lights: readonly [key: Light, leftFill: Light, rightFill: Light];
  /** Linear colour that a white diffuse surface at the face would have in the photo. */
  readonly whiteLevel: Rgb;
  /** Linear colour of the darkest pixels of the head. */
  readonly blackLevel: Rgb;
}

const SKIN_PATCH: Patch = { halfWidthMm: 2, halfHeightMm: 2, stepMm: 2 };
/** Luminance ranks within a patch that leave out freckles, hairs and glints. */
const SKIN_PATCH_QUANTILES = [0.25, 0.75] as const;
const SCLERA_PATCH: Patch = { halfWidthMm: 12, halfHeightMm: 2, stepMm: 0.8 };
const EYE_PATCH: Patch = { halfWidthMm: 12, halfHeightMm: 6, stepMm: 1.2 };
const HEAD_PATCH: Patch = { halfWidthMm: 90, halfHeightMm: 108, stepMm: 8 };

/** Tikhonov regularization of the least-squares fit. */
const RIDGE_WEIGHT = 1e-3;
const KEY_SLOPE_GAIN = 2;
const MAX_KEY_SLOPE_X = 1.2;
const MIN_KEY_SLOPE_UP = 0.58;
const MAX_KEY_SLOPE_UP = 1;
/** Toward the right fill light; the left one is its mirror image. */
const FILL_DIRECTION = { x: 0.75, y: -0.2, z: 0.65 };
const FILL_INTENSITY = 0.55;
/** Log ratio of a fill light's intensity per unit of the key light's horizontal slope. */
const FILL_BIAS_GAIN = 0.7;

/** Linear colour of skin under neutral light, at unit luminance. */
const SKIN_CHROMATICITY: Rgb = [1.5, 0.88, 0.68];
const SKIN_TINT_EXPONENT = 0.3;
const SCLERA_TINT_EXPONENT = 0.25;
const WHITE_PER_SCLERA = 2.3;
const WHITE_PER_SKIN = 1.65;
/** Luminance ranks that hold lit skin, the sclera without its glint, and the darkest pixels. */
const SKIN_QUANTILES = [0.5, 0.7] as const;
const SCLERA_QUANTILES = [0.8, 0.96] as const;
const BLACK_QUANTILES = [0, 0.01] as const;
const MAX_EXPOSURE = 1.1;
const MIN_LINEAR_LEVEL = 1e-4;

function decodeColor(color: Rgb): Rgb {
  return createRgb((channelIndex) => decodeSrgb(color[channelIndex]) + MIN_LINEAR_LEVEL);
}

/** Returns the sRGB colour of the skin at each of `BARE_SKIN_INDICES`. */
export function readSkinSamples(photo: Photo, head: Head): Rgb[] {
  return BARE_SKIN_INDICES.map((index) => {
    const positions = getPatchPositions(head, head.imagePoints[index], SKIN_PATCH);
    return computeTrimmedMean(readColors(photo, positions), ...SKIN_PATCH_QUANTILES);
  });
}

function computeVertexNormals(points: readonly Vector3[]): Vector3[] {
  const normals = points.map(() => new Vector3());
  const normal = new Vector3();
  const edge = new Vector3();
  for (let offset = 0; offset < FACE_TRIANGLES.length; offset += 3) {
    const origin = points[FACE_TRIANGLES[offset]];
    edge.subVectors(points[FACE_TRIANGLES[offset + 1]], origin);
    normal.subVectors(points[FACE_TRIANGLES[offset + 2]], origin).cross(edge);
    for (let corner = 0; corner < 3; corner++) normals[FACE_TRIANGLES[offset + corner]].add(normal);
  }
  return normals.map((sum) => sum.normalize());
}

function estimateKeyDirection(head: Head, skinSamples: readonly Rgb[]): Vector3 {
  const normals = computeVertexNormals(head.imagePoints);
  const gramMatrix = new Matrix4().multiplyScalar(RIDGE_WEIGHT);
  const moments = new Vector4(0, 0, 0, 0);
  BARE_SKIN_INDICES.forEach((landmarkIndex, sampleIndex) => {
    const { x, y, z } = normals[landmarkIndex];
    const basis = [x, y, z, 1];
    for (let cell = 0; cell < 16; cell++) {
      gramMatrix.elements[cell] += basis[cell % 4] * basis[cell >> 2];
    }
    const luminance = getLuminance(decodeColor(skinSamples[sampleIndex]));
    moments.addScaledVector(new Vector4(x, y, z, 1), luminance);
  });
  const { x, y, z, w } = moments.applyMatrix4(gramMatrix.invert());
  // On a frontal face, z and the constant term w are nearly collinear: only their sum is stable.
  const gain = KEY_SLOPE_GAIN / Math.max(z + w, MIN_LINEAR_LEVEL);
  const slopeX = clamp(x * gain, -MAX_KEY_SLOPE_X, MAX_KEY_SLOPE_X);
  const slopeUp = clamp(-y * gain, MIN_KEY_SLOPE_UP, MAX_KEY_SLOPE_UP);
  return new Vector3(slopeX, -slopeUp, 1).normalize();
}

function createFillLight(side: -1 | 1, keyDirection: Vector3): Light {
  return {
    direction: new Vector3(FILL_DIRECTION.x * side, FILL_DIRECTION.y, FILL_DIRECTION.z).normalize(),
    intensity: FILL_INTENSITY * Math.exp((side * FILL_BIAS_GAIN * keyDirection.x) / keyDirection.z),
  };
}

/** Returns a key light toward `keyDirection` and two fill lights, the stronger on its side. */
export function createLights(keyDirection: Vector3): Lighting["lights"] {
  const key = { direction: keyDirection, intensity: 1 };
  return [key, createFillLight(-1, keyDirection), createFillLight(1, keyDirection)];
}

/** Returns the Blinn-Phong half vector between the camera and the image-space `lightDirection`. */
export function computeHalfVector(lightDirection: Vector3): Vector3 {
  return new Vector3(0, 0, 1).add(lightDirection).normalize();
}

export function estimateLighting(photo: Photo, head: Head, skinSamples: readonly Rgb[]): Lighting {
  const skin = decodeColor(computeTrimmedMean(skinSamples, ...SKIN_QUANTILES));
  const scleraColors = readColors(photo, getEyePositions(head, SCLERA_PATCH));
  const sclera = decodeColor(computeTrimmedMean(scleraColors, ...SCLERA_QUANTILES));
  // The sclera bounds the exposure from below, which reduces its dependence on skin tone.
  const exposure = Math.max(
    WHITE_PER_SCLERA * getLuminance(sclera),
    WHITE_PER_SKIN * getLuminance(skin),
  );
  const tint = createRgb(
    (channelIndex) =>
      (skin[channelIndex] / SKIN_CHROMATICITY[channelIndex]) ** SKIN_TINT_EXPONENT *
      sclera[channelIndex] ** SCLERA_TINT_EXPONENT,
  );
  const headPositions = getPatchPositions(head, head.imagePoints[NOSE_BRIDGE_INDEX], HEAD_PATCH);
  const headColors = readColors(photo, headPositions.concat(getEyePositions(head, EYE_PATCH)));
  return {
    lights: createLights(estimateKeyDirection(head, skinSamples)),
    whiteLevel: scaleRgb(tint, Math.min(MAX_EXPOSURE, exposure) / getLuminance(tint)),
    blackLevel: decodeColor(computeTrimmedMean(headColors, ...BLACK_QUANTILES)),
  };
}
