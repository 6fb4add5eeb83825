/** Per-vertex Kajiya-Kay shading with two specular lobes and self-shadowing. */
import type { Vector3 } from "three";
import { computeHalfVector, type Light } from "../scene/lighting";
import { sampleOpacity, type OpacityMap } from "./opacity-map";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

export interface HairLight extends Light {
  /** Multiplier of this light's highlight; 1 by default. */
  readonly specularGain?: number;
}

export interface ShadowedLight extends HairLight {
  readonly opacityMap: OpacityMap;
}

/** The overall shape of the hair, in image space. */
interface HairVolume {
  /** The point from which its normals radiate. */
  readonly center: Vector3;
  /** That point recedes by this much per pixel below it, so that hanging hair faces the camera. */
  readonly slant: number;
}

/** Offsets of the reflected light in relative units, within a vertex or a pixel. */
export const SHADING_LAYOUT = { pigment: 0, grey: 1, specular: 2, alpha: 3, stride: 4 } as const;

/** Below its centre the hair volume is nearly a cylinder, and above it a sphere. */
const LOWER_NORMAL_SCALE = 0.15;
const LIGHT_WRAP = 0.35;
const MIN_IRRADIANCE = 0.06;
const ISOTROPIC_REFLECTANCE = 0.3;
const FIBRE_REFLECTANCE = 0.6;
/** The surface reflection has the light's colour. Shifts are cosines. */
const PRIMARY_SHIFT = -0.04;
const PRIMARY_SHARPNESS = 45;
/** The internal reflection has the pigment's colour. */
const SECONDARY_SHIFT = 0.12;
const SECONDARY_SHARPNESS = 18;
const SECONDARY_REFLECTANCE = 1.3;
/** Share of a vertex's tone that also applies to a grey strand. */
const GREY_TONE_WEIGHT = 0.6;
const MIN_SQUARED_LENGTH = 1e-9;

function accumulateLight(
  shading: Float32Array,
  { vertices, vertexCount }: StrandBuffer,
  light: ShadowedLight,
  { center, slant }: HairVolume,
  extinction: number,
): void {
  const { stride, width, highlightShift, disorder } = VERTEX_LAYOUT;
  const { stride: shadingStride, pigment, specular } = SHADING_LAYOUT;
  const { opacityMap, intensity, specularGain = 1 } = light;
  const { x: lightX, y: lightY, z: lightZ } = light.direction;
  const { x: halfX, y: halfY, z: halfZ } = computeHalfVector(light.direction);
  const { x: centerX, y: centerY, z: centerZ } = center;
  for (let index = 0; index < vertexCount; index++) {
    const offset = index * stride;
    const x = vertices[offset];
    const y = vertices[offset + 1];
    const z = vertices[offset + 2];
    const previous = vertices[offset + width] > 0 ? offset - stride : offset;
    const next =
      index + 1 < vertexCount && vertices[offset + stride + width] > 0 ? offset + stride : offset;
    const tangentX = vertices[next] - vertices[previous];
    const tangentY = vertices[next + 1] - vertices[previous + 1];
    const tangentZ = vertices[next + 2] - vertices[previous + 2];
    const tangentScale =
      (1 - vertices[offset + disorder]) /
      Math.sqrt(
        tangentX * tangentX + tangentY * tangentY + tangentZ * tangentZ + MIN_SQUARED_LENGTH,
      );
    const lightCosine = (tangentX * lightX + tangentY * lightY + tangentZ * lightZ) * tangentScale;
    const halfCosine =
      (tangentX * halfX + tangentY * halfY + tangentZ * halfZ) * tangentScale +
      vertices[offset + highlightShift];

    const normalX = x - centerX;
    const normalY = (y - centerY) * (y > centerY ? LOWER_NORMAL_SCALE : 1);
    const normalZ = z - centerZ + (y > centerY ? slant * (y - centerY) : 0);
    const inverseRadius =
      1 / Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ + MIN_SQUARED_LENGTH);
    const normalLightCosine =
      (normalX * lightX + normalY * lightY + normalZ * lightZ) * inverseRadius;
    const normalHalfCosine =
      Math.max(0, normalX * halfX + normalY * halfY + normalZ * halfZ) * inverseRadius;
    // The rational falloff has a longer tail than exp(-opacity), which approximates multiple scattering.
    const transmittance = 1 / (1 + extinction * sampleOpacity(opacityMap, x, y, z));
    const irradiance =
      intensity *
      transmittance *
      Math.max(MIN_IRRADIANCE, LIGHT_WRAP + (1 - LIGHT_WRAP) * normalLightCosine);

    const primaryCosine = halfCosine + PRIMARY_SHIFT;
    const secondaryCosine = halfCosine + SECONDARY_SHIFT;
    const primary = 1 / (1 + PRIMARY_SHARPNESS * primaryCosine * primaryCosine);
    const secondary =
      SECONDARY_REFLECTANCE / (1 + SECONDARY_SHARPNESS * secondaryCosine * secondaryCosine);
    const diffuse = ISOTROPIC_REFLECTANCE + FIBRE_REFLECTANCE * (1 - lightCosine * lightCosine);
    shading[index * shadingStride + pigment] += irradiance * (diffuse + secondary);
    const facing = normalHalfCosine * normalHalfCosine * normalHalfCosine;
    shading[index * shadingStride + specular] +=
      specularGain * irradiance * transmittance * facing * primary * primary;
  }
}

function applyVertexMaterials(
  shading: Float32Array,
  { vertices, vertexCount }: StrandBuffer,
): void {
  const { stride, tone, exposure, gloss, greyAmount } = VERTEX_LAYOUT;
  const { stride: shadingStride, pigment, grey, specular } = SHADING_LAYOUT;
  for (let index = 0; index < vertexCount; index++) {
    const source = index * stride;
    const target = index * shadingStride;
    const diffuse = shading[target + pigment] * vertices[source + exposure];
    const greyTone = 1 + GREY_TONE_WEIGHT * (vertices[source + tone] - 1);
    shading[target + pigment] =
      diffuse * vertices[source + tone] * (1 - vertices[source + greyAmount]);
    shading[target + grey] = diffuse * greyTone * vertices[source + greyAmount];
    shading[target + specular] *= vertices[source + exposure] * vertices[source + gloss];
  }
}

/** Returns `SHADING_LAYOUT` values per vertex. `extinction` is the attenuation per layer of hair. */
export function shadeStrands(
  strands: StrandBuffer,
  lights: readonly ShadowedLight[],
  volume: HairVolume,
  extinction: number,
): Float32Array {
  const shading = new Float32Array(strands.vertexCount * SHADING_LAYOUT.stride);
  for (const light of lights) accumulateLight(shading, strands, light, volume, extinction);
  applyVertexMaterials(shading, strands);
  return shading;
}
