/**
 * One multisampled, deferred-shading pass. Coverage and reflections, which alias, are evaluated at
 * every sample; the remainder of a shader runs once per pixel and row of samples.
 */
import { Vector3 } from "three";
import { encodeSrgb, type Rgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane, type Plane, type Size } from "../image/plane";
import { rasterizeMesh } from "../raster/triangles";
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
function resolveRow(
  { color, alpha }: Layer,
  row: number,
  sums: Float64Array,
  pass: FramePass,
): void {
  const { width } = alpha;
  for (let column = 0; column < width; column++) {
    const alphaSum = sums[column * 4 + 3];
    if (alphaSum === 0) continue;
    const index = row * width + column;
    const coverage = alphaSum / (pass.supersampling * pass.supersampling);
    for (let channel = 0; channel < 3; channel++) {
      const { data } = color.channels[channel];
      const radiance = sums[column * 4 + channel] / alphaSum + pass.flare[channel];
      data[index] = encodeSrgb(compressHighlight(radiance)) * coverage;
    }
    alpha.data[index] = coverage;
  }
}

export function renderPass(size: Size, pass: FramePass): Layer {
  const { supersampling, environment, getVisibility } = pass;
  const { width, height } = size;
  const layer = { color: createImage(size), alpha: createPlane(size) };
  const sampleWidth = width * supersampling;
  const mesh = createPassMesh(pass.parts, pass.camera, supersampling);
  const { depth, triangleOffsets } = rasterizeMesh(
    { width: sampleWidth, height: height * supersampling },
    mesh,
  );
  const shaders = pass.parts.map((part) => pass.shaders[part.surface]);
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
  const sums = new Float64Array(4 * width);

  /** Accumulates the samples from `startX` that share its pixel and part; returns the next x. */
  function accumulateRun(startX: number, y: number): number {
    const column = (startX / supersampling) | 0;
    const partIndex = mesh.partIndices[mesh.indices[triangleOffsets[y * sampleWidth + startX]]];
    let endX = startX;
    sample.mirroredRadiance = 0;
    for (; endX < (column + 1) * supersampling; endX++) {
      const offset = triangleOffsets[y * sampleWidth + endX];
      if (offset < 0 || mesh.partIndices[mesh.indices[offset]] !== partIndex) break;
      addMirroredRadiance(mesh, offset, endX, y, environment, sample);
    }
    sample.mirroredRadiance /= endX - startX;
    sample.column = column;
    shadeRun((startX + endX) >> 1, y, endX - startX, shaders[partIndex]);
    return endX;
  }

  function shadeRun(x: number, y: number, sampleCount: number, shader: Shader): void {
    const { column } = sample;
    const triangleOffset = triangleOffsets[y * sampleWidth + x];
    interpolateSample(mesh, triangleOffset, x, y, sample);
    const visibility = getVisibility(sample, depth.data[y * sampleWidth + x] / supersampling);
    if (visibility === 0) return;
    shader(sample, color);
    const alpha = color[3] * visibility * sampleCount;
    for (let channel = 0; channel < 3; channel++)
      sums[column * 4 + channel] += alpha * color[channel];
    sums[column * 4 + 3] += alpha;
  }

  for (let row = 0; row < height; row++) {
    sample.row = row;
    sums.fill(0);
    for (let y = row * supersampling; y < (row + 1) * supersampling; y++) {
      const offsets = triangleOffsets.subarray(y * sampleWidth, (y + 1) * sampleWidth);
      let x = findCoveredSample(offsets, 0);
      while (x < sampleWidth) x = findCoveredSample(offsets, accumulateRun(x, y));
    }
    resolveRow(layer, row, sums, pass);
  }
  return layer;
}

/** Returns the first covered index from `startIndex`, or the length of `triangleOffsets`. */
function findCoveredSample(triangleOffsets: Int32Array, startIndex: number): number {
  let index = startIndex;
  while (index < triangleOffsets.length && triangleOffsets[index] < 0) index++;
  return index;
}
