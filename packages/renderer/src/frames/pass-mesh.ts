/** The parts of a pass as one projected mesh, and the interpolation of its vertex attributes. */
import { Matrix3, Vector3 } from "three";
import type { Plane } from "../image/plane";
import { computeBarycentricWeights, type Mesh } from "../raster/triangles";
import { sampleEnvironment } from "./environment";
import { CAMERA_DISTANCE_MM, type FrameCamera } from "./frame-camera";
import type { FramePart } from "./frame-parts";
import type { SurfaceSample } from "./shading";

/** Per vertex: normal (3), position (3), patch weight and glint. */
const ATTRIBUTE_COUNT = 8;

interface PassMesh extends Mesh {
  readonly attributes: Float32Array;
  readonly partIndices: Uint8Array;
}

export function createPassMesh(
  parts: readonly FramePart[],
  camera: FrameCamera,
  supersampling: number,
): PassMesh {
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
      normal.toArray(attributes, offset);
      point.toArray(attributes, offset + 3);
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

/** Writes the first `attributeCount` attributes at sample (x, y) to `values`. */
function interpolateAttributes(
  mesh: PassMesh,
  triangleOffset: number,
  x: number,
  y: number,
  attributeCount: number,
): void {
  const { indices, attributes } = mesh;
  computeBarycentricWeights(mesh, triangleOffset, x + 0.5, y + 0.5, weights);
  const first = indices[triangleOffset] * ATTRIBUTE_COUNT;
  const second = indices[triangleOffset + 1] * ATTRIBUTE_COUNT;
  const third = indices[triangleOffset + 2] * ATTRIBUTE_COUNT;
  for (let index = 0; index < attributeCount; index++) {
    values[index] =
      weights[0] * attributes[first + index] +
      weights[1] * attributes[second + index] +
      weights[2] * attributes[third + index];
  }
}

/** Adds the radiance that sample (x, y) mirrors to `sample.mirroredRadiance`. */
export function addMirroredRadiance(
  mesh: PassMesh,
  triangleOffset: number,
  x: number,
  y: number,
  environment: Plane,
  sample: SurfaceSample,
): void {
  interpolateAttributes(mesh, triangleOffset, x, y, 2);
  sample.mirroredRadiance += sampleEnvironment(environment, values[0], values[1]);
}

export function interpolateSample(
  mesh: PassMesh,
  triangleOffset: number,
  x: number,
  y: number,
  sample: SurfaceSample,
): void {
  interpolateAttributes(mesh, triangleOffset, x, y, ATTRIBUTE_COUNT);
  sample.normal.set(values[0], values[1], values[2]).normalize();
  sample.position.set(values[3], values[4], values[5]);
  sample.patchWeight = values[6];
  sample.glint = values[7];
}
