import { computeFaceRegion } from "./landmarks/face-mesh";
import { sampleRegion, TENSOR_SIZE } from "./landmarks/tensors";
import type { PhotoQuality, PixelBuffer, PixelPoint } from "./types";

const PATCH_SIZE = 80;
const CROP_SCALE = 1.5;

/** Measures exposure and focus in the centre of the face with the mesh landmarks `points`. */
export function measurePhotoQuality(
  pixels: PixelBuffer,
  points: readonly PixelPoint[],
): PhotoQuality {
  const region = computeFaceRegion(points);
  const crop = sampleRegion(
    pixels,
    { ...region, size: region.size * CROP_SCALE },
    { blackValue: 0, border: "replicate" },
  );
  const start = (TENSOR_SIZE - PATCH_SIZE) / 2;
  const luma = new Float32Array(PATCH_SIZE * PATCH_SIZE).map((_, index) => {
    const offset =
      ((start + Math.floor(index / PATCH_SIZE)) * TENSOR_SIZE + start + (index % PATCH_SIZE)) * 3;
    return 255 * (0.299 * crop[offset] + 0.587 * crop[offset + 1] + 0.114 * crop[offset + 2]);
  });
  let laplacianEnergy = 0;
  let gradientEnergy = 0;
  for (let row = 1; row < PATCH_SIZE - 1; row++) {
    for (let column = 1; column < PATCH_SIZE - 1; column++) {
      const index = row * PATCH_SIZE + column;
      const left = luma[index - 1];
      const right = luma[index + 1];
      const above = luma[index - PATCH_SIZE];
      const below = luma[index + PATCH_SIZE];
      laplacianEnergy += (left + right + above + below - 4 * luma[index]) ** 2;
      gradientEnergy += (right - left) ** 2 + (below - above) ** 2;
    }
  }
  return {
    sharpness: gradientEnergy > 0 ? Math.sqrt(laplacianEnergy / gradientEnergy) : 0,
    highlightLuma: luma.sort()[Math.floor(luma.length * 0.99)],
  };
}
