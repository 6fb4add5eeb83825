/** The strand pipeline of beards and haircuts: shade, rasterize, colour, shadow and composite. */
import type { Vector3Like } from "three";
import { blurLayer } from "../image/blur";
import { getLuminance, type Rgb } from "../image/color";
import { compositeLayer, compositeShadow, type Layer } from "../image/compositor";
import type { Plane } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import { projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { colorizeStrands, type HairMaterial } from "./colorize-strands";
import { sampleCoverage } from "./coverage-samples";
import { createOpacityMap } from "./opacity-map";
import { rasterizeStrands, type Occluder } from "./rasterize-strands";
import { shadeStrands, type HairLight } from "./shade-strands";
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";
import { computeStrandShadow, type ShadowOptions } from "./strand-shadows";

export interface StrandOptions extends HairMaterial, ShadowOptions {
  readonly occluder: Occluder;
  /** Lights besides the scene's. They reach only the hair, so they cast no shadow on the skin. */
  readonly extraLights?: readonly HairLight[];
  /** Head-space point from which the normals of the hair volume radiate. */
  readonly volumeCenterMm: Vector3Like;
  /** See `HairVolume.slant`; 0 by default. */
  readonly volumeSlant?: number;
  /** Relative darkening of each channel in a shadow; that of skin by default. */
  readonly shadowAbsorption?: Rgb;
  /** Share of the photo's grain that is added to the hair; 1 by default. */
  readonly grainShare?: number;
  /** Edits the hair's layer in place, before it is blurred and composited. */
  readonly adjustColor?: (layer: Layer) => void;
  /** Multiplies the strands and their shadows: pixels at 0 stay untouched. */
  readonly writeMask?: Plane;
}

/** Light hair scatters more light into its volume than dark hair does. */
const DARK_HAIR = { luminance: 0.15, extinction: 1 };
const LIGHT_HAIR = { luminance: 0.65, extinction: 0.4 };
/** Blur that antialiasing already gives a strand. */
const RASTER_SIGMA_PX = 0.6;
const MIN_BLUR_SIGMA_PX = 0.3;
const FULL_MASK_WEIGHT = 0.999;
/** Roots may lie this far behind the occluder, whose depth is approximate. */
const DEPTH_BIAS_MM = 5;

function computeExtinction(
  { vertices, vertexCount }: StrandBuffer,
  material: HairMaterial,
): number {
  const { stride, greyAmount } = VERTEX_LAYOUT;
  let greySum = 0;
  for (let index = 0; index < vertexCount; index++) {
    greySum += vertices[index * stride + greyAmount];
  }
  const luminance = lerp(
    getLuminance(material.pigmentColor),
    getLuminance(material.greyColor),
    greySum / (vertexCount || 1),
  );
  const lightness = smoothstep(DARK_HAIR.luminance, LIGHT_HAIR.luminance, luminance);
  return lerp(DARK_HAIR.extinction, LIGHT_HAIR.extinction, lightness);
}

function applyWriteMask(planes: readonly Plane[], { data: weights }: Plane): void {
  for (let index = 0; index < weights.length; index++) {
    if (weights[index] >= FULL_MASK_WEIGHT) continue;
    for (const { data } of planes) data[index] *= weights[index];
  }
}

function matchPhotoBlur(layer: Layer, scene: Scene, viewport: Viewport): Layer {
  const photoSigmaPx = (scene.blurSigmaPx * viewport.width) / viewport.region.width;
  const sigmaPx = Math.sqrt(Math.max(0, photoSigmaPx ** 2 - RASTER_SIGMA_PX ** 2));
  return sigmaPx < MIN_BLUR_SIGMA_PX ? layer : blurLayer(layer, sigmaPx);
}

/** Draws `strands` and their shadows into `scene.photo`. Planes in `options` have the size of `viewport`. */
export function drawStrands(
  scene: Scene,
  viewport: Viewport,
  strands: StrandBuffer,
  options: StrandOptions,
): void {
  const { head } = viewport;
  const { occluder, volumeCenterMm, writeMask, extraLights = [] } = options;
  const center = projectToImage(head, volumeCenterMm.x, volumeCenterMm.y, volumeCenterMm.z);
  const samples = sampleCoverage(strands, options.shadowCellMm * head.pixelsPerMm);
  const lights = [...extraLights, ...scene.lighting.lights].map((light) => ({
    opacityMap: createOpacityMap(samples, light.direction),
    ...light,
  }));
  const volume = { center, slant: options.volumeSlant ?? 0 };
  const shading = shadeStrands(strands, lights, volume, computeExtinction(strands, options));
  const pixels = rasterizeStrands(strands, shading, occluder, DEPTH_BIAS_MM * head.pixelsPerMm);
  const sharpLayer = colorizeStrands(pixels, viewport, options, scene.lighting);
  options.adjustColor?.(sharpLayer);
  const layer = matchPhotoBlur(sharpLayer, scene, viewport);
  const skinLights = lights.slice(extraLights.length);
  const shadow = computeStrandShadow(head, layer.alpha, occluder, skinLights, options);
  if (writeMask) applyWriteMask([...layer.color.channels, layer.alpha, shadow], writeMask);
  compositeShadow(scene.photo, viewport, shadow, options.shadowAbsorption);
  compositeLayer(scene.photo, viewport, layer, scene.grainSigma * (options.grainShare ?? 1));
}
