import { toNormalizedPoint } from "./geometry/coordinates";
import { estimateHeadPose } from "./geometry/head-pose";
import { detectLandmarks } from "./landmarks/detect-landmarks";
import { measurePhotoQuality } from "./photo-quality";
import type { FaceDetection, FaceModels, PixelBuffer } from "./types";

/** Runs every step of an analysis that reads `pixels`. Pass the result to `analyzeFace`. */
export async function detectFace(pixels: PixelBuffer, models: FaceModels): Promise<FaceDetection> {
  const size = { imageWidth: pixels.width, imageHeight: pixels.height };
  const { faceCount, points } = await detectLandmarks(pixels, models);
  if (!points) return { ...size, faceCount };

  const face = {
    ...estimateHeadPose(points),
    points: points.map((point) => toNormalizedPoint(point, size)),
    quality: measurePhotoQuality(pixels, points),
  };
  return { ...size, faceCount, face };
}
