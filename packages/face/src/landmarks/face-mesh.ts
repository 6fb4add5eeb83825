import { computeMidpoint } from "../geometry/vectors";
import type { PixelBuffer, PixelPoint, RunModel } from "../types";
import { LANDMARK_COUNT, LEFT_EYE_OUTER_INDEX, RIGHT_EYE_OUTER_INDEX } from "./landmark-indices";
import { MIRROR_INDICES } from "./mirror-indices";
import { mirrorTensor, sampleRegion, selectOutput, TENSOR_SIZE, type Region } from "./tensors";

/** The mesh model expects a crop of this size relative to the face's bounding square. */
const CROP_SCALE = 1.5;

interface MeshOutput {
  /** In tensor pixels. */
  readonly points: readonly PixelPoint[];
  /** Positive when the crop contains a face. */
  readonly presenceLogit: number;
}

/** Returns the landmarks of the face in `faceRegion`, or undefined if it contains no face. */
export async function estimateMesh(
  pixels: PixelBuffer,
  faceRegion: Region,
  runMesh: RunModel,
): Promise<PixelPoint[] | undefined> {
  const { points, presenceLogit } = parseOutputs(await runMesh(sampleCrop(pixels, faceRegion)));
  return presenceLogit > 0 ? mapToImage(points, faceRegion) : undefined;
}

/**
 * Like `estimateMesh`, but averages in a run on the mirrored crop. This cancels the model's
 * left-right bias, so that a mirrored selfie gives the same measurements.
 */
export async function estimateMirrorAveragedMesh(
  pixels: PixelBuffer,
  faceRegion: Region,
  runMesh: RunModel,
): Promise<PixelPoint[] | undefined> {
  const crop = sampleCrop(pixels, faceRegion);
  const direct = parseOutputs(await runMesh(crop));
  const mirrored = parseOutputs(await runMesh(mirrorTensor(crop)));
  if (direct.presenceLogit + mirrored.presenceLogit <= 0) return undefined;

  const points = direct.points.map((point, index) => {
    const { x, y, z } = mirrored.points[MIRROR_INDICES[index]];
    return computeMidpoint(point, { x: TENSOR_SIZE - x, y, z });
  });
  return mapToImage(points, faceRegion);
}

/** Returns the bounding square of the mesh `points`, aligned with the eyes. */
export function computeFaceRegion(points: readonly PixelPoint[]): Region {
  const leftEye = points[LEFT_EYE_OUTER_INDEX];
  const rightEye = points[RIGHT_EYE_OUTER_INDEX];
  const rotationRad = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const cos = Math.cos(rotationRad);
  const sin = Math.sin(rotationRad);
  const horizontal = measureExtent(points.map(({ x, y }) => x * cos + y * sin));
  const vertical = measureExtent(points.map(({ x, y }) => y * cos - x * sin));
  return {
    centerX: horizontal.center * cos - vertical.center * sin,
    centerY: horizontal.center * sin + vertical.center * cos,
    size: Math.max(horizontal.size, vertical.size),
    rotationRad,
  };
}

function measureExtent(values: readonly number[]): { center: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}

function sampleCrop(pixels: PixelBuffer, faceRegion: Region): Float32Array {
  const cropRegion = { ...faceRegion, size: faceRegion.size * CROP_SCALE };
  return sampleRegion(pixels, cropRegion, { blackValue: 0, border: "replicate" });
}

function parseOutputs(outputs: readonly Float32Array[]): MeshOutput {
  const values = selectOutput(outputs, LANDMARK_COUNT * 3);
  const points = Array.from({ length: LANDMARK_COUNT }, (_, index) => ({
    x: values[index * 3],
    y: values[index * 3 + 1],
    z: values[index * 3 + 2],
  }));
  return { points, presenceLogit: selectOutput(outputs, 1)[0] };
}

function mapToImage(tensorPoints: readonly PixelPoint[], faceRegion: Region): PixelPoint[] {
  const scale = (faceRegion.size * CROP_SCALE) / TENSOR_SIZE;
  const cos = Math.cos(faceRegion.rotationRad);
  const sin = Math.sin(faceRegion.rotationRad);
  return tensorPoints.map((point) => {
    const x = (point.x - TENSOR_SIZE / 2) * scale;
    const y = (point.y - TENSOR_SIZE / 2) * scale;
    return {
      x: faceRegion.centerX + x * cos - y * sin,
      y: faceRegion.centerY + x * sin + y * cos,
      z: point.z * scale,
    };
  });
}
