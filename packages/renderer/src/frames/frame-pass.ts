/**
 * One multisampled, deferred-shading pass. Coverage and reflections, which alias, are evaluated at
 * every sample; the remainder of a shader runs once per pixel and part, or on metal, whose
 * highlights are narrower than a pixel, once per row of samples.
 */
import { Vector3 } from "three";
import { encodeSrgb, type Rgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane, type Plane, type Point, type Size } from "../image/plane";
import { createRange } from "../math/scalar";
import { rasterizeMesh, type Fragments } from "../raster/triangles";
import type { FrameCamera } from "./frame-camera";
import type { FramePart, Surface } from "./frame-parts";
import { addMirroredRadiance, createPassMesh, interpolateSample } from "./pass-mesh";
import type { Shader, SurfaceSample } from "./shading";

export interface FramePass {
  readonly parts: readonly FramePart[];
  readonly camera: FrameCamera;
  readonly environment: Plane;
  readonly shaders: Readonly<Record<Surface, Shader>>;
  /** Samples per pixel along each axis. */
  readonly supersampling: number;
  /** Linear colour that flare adds to everything in the photo. */
  readonly flare: Rgb;
  /** Returns the fraction of `sample` that nothing hides. `depthPx` is its image-space z. */
  readonly getVisibility: (sample: SurfaceSample, depthPx: number) => number;
}

const HIGHLIGHT_KNEE = 0.6;

function compressHighlight(value: number): number {
  if (value < HIGHLIGHT_KNEE) return value;
  return 1 - (1 - HIGHLIGHT_KNEE) * Math.exp((HIGHLIGHT_KNEE - value) / (1 - HIGHLIGHT_KNEE));
}

/** Tone mapping follows averaging, so that a highlight narrower than a pixel keeps its energy. */
function resolvePixel(
  { color, alpha }: Layer,
  index: number,
  sums: Float64Array,
  pass: FramePass,
): void {
  const alphaSum = sums[3];
  if (alphaSum === 0) return;
  const coverage = alphaSum / (pass.supersampling * pass.supersampling);
  for (let channel = 0; channel < 3; channel++) {
    const radiance = sums[channel] / alphaSum + pass.flare[channel];
    color.channels[channel].data[index] = encodeSrgb(compressHighlight(radiance)) * coverage;
  }
  alpha.data[index] = coverage;
}

/** Writes to `counts` how many samples of each pixel of `row` a triangle covers. */
function countCoveredSamples(
  { depth, triangleOffsets }: Fragments,
  supersampling: number,
  row: number,
  counts: Uint8Array,
): void {
  const { width } = depth;
  counts.fill(0);
  for (let y = row * supersampling; y < (row + 1) * supersampling; y++) {
    const offsets = triangleOffsets.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < offsets.length; x++) {
      if (offsets[x] >= 0) counts[(x / supersampling) | 0]++;
    }
  }
}

/** Returns the offsets of a pixel's samples, from the most central to the outermost. */
function createSampleOffsets(supersampling: number): Point[] {
  const positions = createRange(0, supersampling - 1, 1);
  const center = (supersampling - 1) / 2;
  const getDistance = ({ x, y }: Point) => Math.hypot(x - center, y - center);
  return positions
    .flatMap((y) => positions.map((x) => ({ x, y })))
    .sort((first, second) => getDistance(first) - getDistance(second));
}

export function renderPass(size: Size, pass: FramePass): Layer {
  const { supersampling, environment, getVisibility } = pass;
  const { width, height } = size;
  const layer = { color: createImage(size), alpha: createPlane(size) };
  const sampleWidth = width * supersampling;
  const mesh = createPassMesh(pass.parts, pass.camera, supersampling);
  const fragments = rasterizeMesh({ width: sampleWidth, height: height * supersampling }, mesh);
  const { depth, triangleOffsets } = fragments;
  const sampleOffsets = createSampleOffsets(supersampling);
  const offsetsX = Int32Array.from(sampleOffsets, ({ x }) => x);
  const offsetsY = Int32Array.from(sampleOffsets, ({ y }) => y);
  const shaders = pass.parts.map((part) => pass.shaders[part.surface]);
  const isMetal = pass.parts.map((part) => part.surface === "metal");
  const sample = {
    position: new Vector3(),
    normal: new Vector3(),
    column: 0,
    row: 0,
    patchWeight: 0,
    glint: 0,
    mirroredRadiance: 0,
  };
  const color = new Float64Array(4);
  /** Premultiplied RGBA of the current pixel, summed over its samples. */
  const sums = new Float64Array(4);

  function accumulateSample(shader: Shader, weight: number): void {
    shader(sample, color);
    const alpha = color[3] * weight;
    for (let channel = 0; channel < 3; channel++) sums[channel] += alpha * color[channel];
    sums[3] += alpha;
  }

  /**
   * Shades one part in the pixel, at its most central sample. Removes the samples that share
   * the result from `triangleOffsets` and returns their count.
   */
  function shadeNextPart(column: number, row: number): number {
    let sampleCount = 0;
    let partIndex = 0;
    let depthPx = 0;
    let shadedY = 0;
    sample.column = column;
    sample.row = row;
    sample.mirroredRadiance = 0;
    for (let index = 0; index < offsetsX.length; index++) {
      const x = column * supersampling + offsetsX[index];
      const y = row * supersampling + offsetsY[index];
      const triangleOffset = triangleOffsets[y * sampleWidth + x];
      if (triangleOffset < 0) continue;
      const samplePartIndex = mesh.partIndices[mesh.indices[triangleOffset]];
      if (sampleCount === 0) {
        partIndex = samplePartIndex;
        shadedY = y;
        depthPx = depth.data[y * sampleWidth + x] / supersampling;
        interpolateSample(mesh, triangleOffset, x, y, sample);
      }
      if (samplePartIndex !== partIndex || (isMetal[partIndex] && y !== shadedY)) continue;
      addMirroredRadiance(mesh, triangleOffset, x, y, environment, sample);
      triangleOffsets[y * sampleWidth + x] = -1;
      sampleCount++;
    }
    sample.mirroredRadiance /= sampleCount;
    const visibility = getVisibility(sample, depthPx);
    if (visibility > 0) accumulateSample(shaders[partIndex], visibility * sampleCount);
    return sampleCount;
  }

  const unshadedCounts = new Uint8Array(width);
  for (let row = 0; row < height; row++) {
    countCoveredSamples(fragments, supersampling, row, unshadedCounts);
    for (let column = 0; column < width; column++) {
      if (unshadedCounts[column] === 0) continue;
      for (let channel = 0; channel < 4; channel++) sums[channel] = 0;
      while (unshadedCounts[column] > 0) unshadedCounts[column] -= shadeNextPart(column, row);
      resolvePixel(layer, row * width + column, sums, pass);
    }
  }
  return layer;
}
