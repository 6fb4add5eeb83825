import type { FaceModels, LandmarkDetection, PixelBuffer } from "../types";
import { detectFaceRegions, isSameFace } from "./face-detector";
import { computeFaceRegion, estimateMesh, estimateMirrorAveragedMesh } from "./face-mesh";
import type { Region } from "./tensors";

/** Bounds the number of inferences for a photo of a crowd. */
const MAX_CANDIDATE_COUNT = 4;
const MAX_FACE_COUNT = 2;
const MIN_IMAGE_EDGE_PX = 2;

/**
 * Counts the faces in `pixels`, up to 2, and locates the mesh landmarks if there is exactly one.
 * Throws `RangeError` if the length of `pixels.data` does not match the dimensions.
 */
export async function detectLandmarks(
  pixels: PixelBuffer,
  models: FaceModels,
): Promise<LandmarkDetection> {
  const { width, height, data } = pixels;
  if (data.length !== width * height * 4) {
    throw new RangeError(`data.length=${data.length} is not 4 * width=${width} * height=${height}`);
  }
  if (Math.min(width, height) < MIN_IMAGE_EDGE_PX) return { faceCount: 0 };

  const faceRegions = await findConfirmedFaceRegions(pixels, models);
  if (faceRegions.length !== 1) return { faceCount: faceRegions.length };

  const points = await estimateMirrorAveragedMesh(pixels, faceRegions[0], models.runMesh);
  return points ? { faceCount: 1, points } : { faceCount: 0 };
}

/** The mesh model rejects the detector's false positives and gives a more precise region. */
async function findConfirmedFaceRegions(
  pixels: PixelBuffer,
  models: FaceModels,
): Promise<Region[]> {
  const candidateRegions = await detectFaceRegions(pixels, models.runDetector);
  const faceRegions: Region[] = [];
  for (const candidateRegion of candidateRegions.slice(0, MAX_CANDIDATE_COUNT)) {
    const points = await estimateMesh(pixels, candidateRegion, models.runMesh);
    if (!points) continue;
    const faceRegion = computeFaceRegion(points);
    if (faceRegions.some((region) => isSameFace(region, faceRegion))) continue;
    faceRegions.push(faceRegion);
    if (faceRegions.length === MAX_FACE_COUNT) break;
  }
  return faceRegions;
}
