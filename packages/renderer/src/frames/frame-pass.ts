/** One supersampled, deferred-shading pass over parts that hide each other. */
import { Matrix3, Vector3 } from "three";
import { encodeSrgb, type Rgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage } from "../image/image";
import { createPlane, type Size } from "../image/plane";
import { computeBarycentricWeights, rasterizeMesh, type Mesh } from "../raster/triangles";
import { CAMERA_DISTANCE_MM, type FrameCamera } from "./frame-camera";
import type { FramePart, Surface } from "./frame-parts";
import type { Shader, SurfaceSample } from "./shading";

export interface FramePass {
  readonly parts: readonly FramePart[];
  readonly camera: FrameCamera;
  readonly shaders: Readonly<Record<Surface, Shader>>;
  /** Samples per pixel along each axis. */
  readonly supersampling: number;
  /** Linear colour that flare adds to everything in the photo. */
  readonly flare: Rgb;
  /** Returns the fraction of `sample` that nothing hides. `depthPx` is its image-space z. */
  readonly getVisibility: (sample: SurfaceSample, depthPx: number) => number;
}

const HIGHLIGHT_KNEE = 0.6;

/** Per vertex: position (3), normal (3), patch weight and glint. */
const ATTRIBUTE_COUNT = 8;

interface PassMesh extends Mesh {
  readonly attributes: Float32Array;
  readonly partIndices: Uint8Array;
}

function createPassMesh({ parts, camera, supersampling }: FramePass): PassMesh {
  const vertexCount = parts.reduce((sum, part) => sum + part.glints.length, 0);
  const positions = new Float32Array(vertexCount * 3);
  const attributes = new Float32Array(vertexCount * ATTRIBUTE_COUNT);
  const partIndices = new Uint8Array(vertexCount);
  const indices = new Uint32Array(parts.reduce((sum, part) => sum + part.indices.length, 0));
  const rotation = new Matrix3().setFromMatrix4(camera.orientation);
  const point = new Vector3();
  const normal = new Vector3();
  let vertex = 0;
  let indexOffset = 0;
  for (const [partIndex, part] of parts.entries()) {
    for (let index = 0; index < part.indices.length; index++)
      indices[indexOffset++] = vertex + part.indices[index];
    for (let index = 0; index < part.glints.length; index++, vertex++) {
      const offset = vertex * ATTRIBUTE_COUNT;
      point.set(
        part.positions[index * 3],
        part.positions[index * 3 + 1],
        part.positions[index * 3 + 2],
      );
      normal.set(part.normals[index * 3], part.normals[index * 3 + 1], part.normals[index * 3 + 2]);
      // Tilting the normal by half the ray's angle gives the reflection of a perspective camera.
      normal.addScaledVector(point, 0.5 / CAMERA_DISTANCE_MM).applyMatrix3(rotation);
      point.toArray(attributes, offset);
      normal.toArray(attributes, offset + 3);
      attributes[offset + 6] = part.patchWeights[index];
      attributes[offset + 7] = part.glints[index];
      point
        .applyMatrix4(camera.frameToImage)
        .multiplyScalar(supersampling)
        .toArray(positions, vertex * 3);
      partIndices[vertex] = partIndex;
    }
  }
  return { positions, indices, attributes, partIndices };
}

const weights = new Float64Array(3);
const values = new Float64Array(ATTRIBUTE_COUNT);

function interpolateSample(
  mesh: PassMesh,
  triangleOffset: number,
  column: number,
  row: number,
  sample: SurfaceSample,
): void {
  const { indices, attributes } = mesh;
  computeBarycentricWeights(mesh, triangleOffset, column + 0.5, row + 0.5, weights);
  const first = indices[triangleOffset] * ATTRIBUTE_COUNT;
  const second = indices[triangleOffset + 1] * ATTRIBUTE_COUNT;
  const third = indices[triangleOffset + 2] * ATTRIBUTE_COUNT;
  for (let index = 0; index < ATTRIBUTE_COUNT; index++) {
    values[index] =
      weights[0] * attributes[first + index] +
      weights[1] * attributes[second + index] +
      weights[2] * attributes[third + index];
  }
  sample.position.set(values[0], values[1], values[2]);
  sample.normal.set(values[3], values[4], values[5]).normalize();
  sample.patchWeight = values[6];
  sample.glint = values[7];
}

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
  const { supersampling, getVisibility } = pass;
  const { width, height } = size;
  const layer = { color: createImage(size), alpha: createPlane(size) };
  const sampleWidth = width * supersampling;
  const mesh = createPassMesh(pass);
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
  };
  const color = new Float64Array(4);
  const sums = new Float64Array(4 * width);

  function accumulateSample(x: number, y: number): void {
    const triangleOffset = triangleOffsets[y * sampleWidth + x];
    const column = (x / supersampling) | 0;
    sample.column = column;
    interpolateSample(mesh, triangleOffset, x, y, sample);
    const visibility = getVisibility(sample, depth.data[y * sampleWidth + x] / supersampling);
    if (visibility === 0) return;
    shaders[mesh.partIndices[mesh.indices[triangleOffset]]](sample, color);
    const alpha = color[3] * visibility;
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
      while (x < sampleWidth) {
        accumulateSample(x, y);
        x = findCoveredSample(offsets, x + 1);
      }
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
