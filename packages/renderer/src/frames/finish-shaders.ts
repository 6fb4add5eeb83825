/** Shaders of the frame's body: polished acetate, clear acetate and metal. */
import { decodeSrgb } from "../image/color";
import { getPixelIndex } from "../image/plane";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { computeHalfVector } from "../scene/lighting";
import type { AcetateMaterial, CrystalMaterial, FinishMaterial, MetalMaterial } from "./finishes";
import {
  getGrazingWeight,
  getIrradiance,
  getSideExposure,
  type Shader,
  type ShadingContext,
  type SurfaceSample,
} from "./shading";

/** Between these z components of the normal, the mirrored ray turns from the room to the face. */
const ROOM_NORMAL_Z = 0.72;
const FACE_NORMAL_Z = 0.45;
/** The mirrored skin lies in the frame's own shadow. */
const MIRRORED_FACE_GAIN = 0.3;

const ACETATE_REFLECTANCE = 0.04;
const ACETATE_GRAZING_REFLECTANCE = 0.6;
const ACETATE_GLINT_EXPONENT = 1.5;
/** Dim walls and bright lights make a surface look polished rather than grey. */
const POLISH_GAIN_BY_RADIANCE: Curve = [
  [1, 0.4],
  [6, 1.7],
];
/** An end piece is flat, so a light that it mirrored in full would grey all of it. */
const END_PIECE_MAX_RADIANCE = 0.7;
const END_PIECE_X_MM = { start: 55, full: 65 };
const BEVEL_TRANSMITTANCE = 0.28;
/** Light from above passes through the sheet and leaves by the lower bevel. */
const INNER_GLOW_GAIN = 1;
const BACKLIGHT_GAIN = 1.6;

/** A wire a few pixels wide averages the room to one colour; glints restore its variation. */
const METAL_GLINT_EXPONENT = 3.2;
const MAX_METAL_RADIANCE = 5;
/** Micro-roughness spreads the key light into a highlight that follows the whole wire. */
const METAL_SHEEN_RADIANCE = 1.3;
const METAL_SHEEN_COSINE = 0.9;
const METAL_ROOM_GAIN = 0.6;
/** Light from the room that reaches the sides of a wire, more of it from above. */
const METAL_AMBIENT_RADIANCE = { below: 0.015, above: 0.2 };
const AMBIENT_NORMAL_Y = { below: 0.5, above: -1 };
/** The edges of a temple mirror the ceiling and the body, which keeps it visible on dark hair. */
const TEMPLE_AMBIENT_RADIANCE = { side: 0.08, edge: 0.6 };
/** The sides of a wire mirror the gap behind it, after a second bounce that deepens their colour. */
const METAL_FACE_GAIN = 0.16;
const METAL_SIDE_NORMAL_Z = { room: 0.88, face: 0.62 };

/** Lateral displacement of the face seen through the bevel of clear acetate. */
const REFRACTION_OFFSET_MM = 3;
const CRYSTAL_HAZE = 0.03;
const CRYSTAL_REFLECTANCE = 0.06;
/** Total internal reflection pipes light to the bevel and darkens the outermost edge. */
const CRYSTAL_BEVEL_GLOW = 0.6;
const CRYSTAL_BEVEL_NORMAL_Z = { flat: 0.95, bevel: 0.8 };
const CRYSTAL_GLOW_EDGES = { none: -0.5, full: 0.9 };
const CRYSTAL_EDGE_TRANSMITTANCE = 0.22;
const CRYSTAL_TEMPLE_EDGE_WEIGHT = 0.45;
const TEMPLE_START_Z_MM = -12;

function getFaceWeight({ normal }: SurfaceSample): number {
  return smoothstep(ROOM_NORMAL_Z, FACE_NORMAL_Z, normal.z);
}

function createAcetateShader(material: AcetateMaterial, context: ShadingContext): Shader {
  const { albedo, patchAlbedo = albedo, patchSparseness = 1, translucency } = material;
  const { lighting, background } = context;
  // Pigments mix by absorption, which interpolation of the square roots approximates.
  const baseRoots = albedo.map(Math.sqrt);
  const patchRoots = patchAlbedo.map(Math.sqrt);
  return (sample, output) => {
    const index = sample.row * background.width + sample.column;
    const exposure = getSideExposure(sample, lighting);
    const irradiance = getIrradiance(sample, lighting);
    const mirrored = sample.mirroredRadiance * Math.exp(ACETATE_GLINT_EXPONENT * sample.glint);
    const radiance = mirrored * evaluateCurve(POLISH_GAIN_BY_RADIANCE, mirrored);
    const endPieceWeight = smoothstep(
      END_PIECE_X_MM.start,
      END_PIECE_X_MM.full,
      Math.abs(sample.position.x),
    );
    const room = lerp(radiance, Math.min(radiance, END_PIECE_MAX_RADIANCE), endPieceWeight);
    const faceWeight = getFaceWeight(sample);
    const patchWeight =
      patchSparseness === 1 ? sample.patchWeight : Math.abs(sample.patchWeight) ** patchSparseness;
    // A ray that enters at the bevel travels farther through the pigment.
    const pathGain =
      lerp(BEVEL_TRANSMITTANCE, 1, smoothstep(ROOM_NORMAL_Z, 1, sample.normal.z)) *
      (1 + INNER_GLOW_GAIN * sample.normal.y);
    const reflectance = lerp(
      ACETATE_REFLECTANCE,
      ACETATE_GRAZING_REFLECTANCE,
      getGrazingWeight(sample),
    );
    for (let channel = 0; channel < 3; channel++) {
      const white = lighting.whiteLevel[channel] * exposure;
      const behind = decodeSrgb(background.channels[channel].data[index]);
      const root = lerp(baseRoots[channel], patchRoots[channel], patchWeight);
      const diffuse =
        pathGain * root * root * lerp(irradiance * white, BACKLIGHT_GAIN * behind, translucency);
      const specular = lerp(room * white, MIRRORED_FACE_GAIN * behind, faceWeight);
      output[channel] = lerp(diffuse, specular, reflectance);
    }
    output[3] = 1;
  };
}

function getMetalAmbient({ position, normal, glint }: SurfaceSample): number {
  if (position.z < TEMPLE_START_Z_MM) {
    const { side, edge } = TEMPLE_AMBIENT_RADIANCE;
    return lerp(side, edge, normal.y * normal.y) * Math.exp(METAL_GLINT_EXPONENT * glint);
  }
  const { below, above } = METAL_AMBIENT_RADIANCE;
  return (
    lerp(below, above, smoothstep(AMBIENT_NORMAL_Y.below, AMBIENT_NORMAL_Y.above, normal.y)) *
    (1 + glint)
  );
}

function createMetalShader({ reflectance }: MetalMaterial, context: ShadingContext): Shader {
  const { lighting, background } = context;
  const halfVector = computeHalfVector(lighting.lights[0].direction);
  return (sample, output) => {
    const { normal } = sample;
    const index = sample.row * background.width + sample.column;
    const mirror = METAL_ROOM_GAIN * sample.mirroredRadiance;
    const ambient = getMetalAmbient(sample);
    const sheen = smoothstep(METAL_SHEEN_COSINE, 1, normal.dot(halfVector));
    const room =
      Math.min(MAX_METAL_RADIANCE, mirror + METAL_SHEEN_RADIANCE * sheen * sheen) *
      Math.exp(METAL_GLINT_EXPONENT * sample.glint) *
      getSideExposure(sample, lighting);
    const faceWeight = smoothstep(METAL_SIDE_NORMAL_Z.room, METAL_SIDE_NORMAL_Z.face, normal.z);
    for (let channel = 0; channel < 3; channel++) {
      const face =
        METAL_FACE_GAIN *
        reflectance[channel] *
        decodeSrgb(background.channels[channel].data[index]);
      const white = lighting.whiteLevel[channel];
      output[channel] =
        reflectance[channel] * (lerp(room * white, face, faceWeight) + ambient * white);
    }
    output[3] = 1;
  };
}

function createCrystalShader({ transmittance }: CrystalMaterial, context: ShadingContext): Shader {
  const { lighting, background, pixelsPerMm } = context;
  const offsetPx = REFRACTION_OFFSET_MM * pixelsPerMm;
  return (sample, output) => {
    const { normal, column, row, glint } = sample;
    const index = getPixelIndex(
      background,
      column + 0.5 - normal.x * offsetPx,
      row + 0.5 - normal.y * offsetPx,
    );
    const edgeWeight =
      sample.position.z < TEMPLE_START_Z_MM
        ? CRYSTAL_TEMPLE_EDGE_WEIGHT * (1 + normal.y * normal.y)
        : getFaceWeight(sample);
    const bevelWeight =
      smoothstep(CRYSTAL_BEVEL_NORMAL_Z.flat, CRYSTAL_BEVEL_NORMAL_Z.bevel, normal.z) *
      (1 - edgeWeight);
    const scattered =
      CRYSTAL_HAZE * getIrradiance(sample, lighting) +
      CRYSTAL_BEVEL_GLOW *
        bevelWeight *
        smoothstep(CRYSTAL_GLOW_EDGES.none, CRYSTAL_GLOW_EDGES.full, glint + normal.y / 2);
    const mirrored =
      CRYSTAL_REFLECTANCE * sample.mirroredRadiance * Math.exp(ACETATE_GLINT_EXPONENT * glint);
    const added = (scattered + mirrored) * getSideExposure(sample, lighting);
    const edgeGain = lerp(1, CRYSTAL_EDGE_TRANSMITTANCE, edgeWeight);
    for (let channel = 0; channel < 3; channel++) {
      const transmitted =
        transmittance[channel] * decodeSrgb(background.channels[channel].data[index]);
      output[channel] =
        edgeGain * transmitted * (1 - scattered) + added * lighting.whiteLevel[channel];
    }
    output[3] = 1;
  };
}

export function createFinishShader(material: FinishMaterial, context: ShadingContext): Shader {
  switch (material.kind) {
    case "acetate":
      return createAcetateShader(material, context);
    case "metal":
      return createMetalShader(material, context);
    case "crystal":
      return createCrystalShader(material, context);
  }
}
