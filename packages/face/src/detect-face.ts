import { toNormalizedPoint } from "./geometry/coordinates";
import { estimateHeadPose } from "./geometry/head-pose";
import { measurePlanarDistance } from "./geometry/vectors";
import { detectLandmarks } from "./landmarks/detect-landmarks";
import { computeFaceRegion, estimateMirrorAveragedMesh } from "./landmarks/face-mesh";
import { LEFT_CHEEKBONE_INDEX, RIGHT_CHEEKBONE_INDEX } from "./landmarks/landmark-indices";
import { estimateOutline } from "./outline/estimate-outline";
import { refineOutline } from "./outline/refine-outline";
import { createLumaSampler } from "./photo/luma-sampler";
import { measurePhotoQuality } from "./photo/photo-quality";
import type { FaceDetection, FaceModels, PixelBuffer } from "./types";

/** Runs every step of an analysis that reads `pixels`. Pass the result to `analyzeFace`. */
export async function detectFace(pixels: PixelBuffer, models: FaceModels): Promise<FaceDetection> {
  const size = { imageWidth: pixels.width, imageHeight: pixels.height };
  const { faceCount, points: initialPoints } = await detectLandmarks(pixels, models);
  if (!initialPoints) return { ...size, faceCount };

  // The mesh depends on its crop. One more pass makes the crop independent of the detector's box,
  // which varies with the photo's size, padding and mirroring.
  const faceRegion = computeFaceRegion(initialPoints);
  const points = await estimateMirrorAveragedMesh(pixels, faceRegion, models.runMesh);
  if (!points) return { ...size, faceCount: 0 };

  const sampleLuma = createLumaSampler(pixels);
  const meshWidth = measurePlanarDistance(
    points[LEFT_CHEEKBONE_INDEX],
    points[RIGHT_CHEEKBONE_INDEX],
  );
  const outline = refineOutline(estimateOutline(points), meshWidth, sampleLuma);
  const face = {
    ...estimateHeadPose(points),
    points: points.map((point) => toNormalizedPoint(point, size)),
    outline: outline.map((point) => toNormalizedPoint(point, size)),
    quality: measurePhotoQuality(sampleLuma, faceRegion),
  };
  return { ...size, faceCount, face };
}
