import type { Region } from "../landmarks/tensors";
import type { PhotoQuality } from "../types";
import type { SampleLuma } from "./luma-sampler";

/** Samples along each edge of the measured patch. */
const PATCH_SIZE = 80;
/** Edge length of the patch relative to the face region: it spans the eyes, nose and mouth. */
const PATCH_SCALE = 0.625;
const HIGHLIGHT_QUANTILE = 0.99;

/** Measures exposure and focus in the centre of `faceRegion`. */
export function measurePhotoQuality(sampleLuma: SampleLuma, faceRegion: Region): PhotoQuality {
  const patch = samplePatch(sampleLuma, faceRegion);
  return { highlightLuma: findHighlightLuma(patch), sharpness: measureSharpness(patch) };
}

function samplePatch(sampleLuma: SampleLuma, { centerX, centerY, size }: Region): Float32Array {
  const step = (size * PATCH_SCALE) / PATCH_SIZE;
  const left = centerX - (step * (PATCH_SIZE - 1)) / 2;
  const top = centerY - (step * (PATCH_SIZE - 1)) / 2;
  const patch = new Float32Array(PATCH_SIZE * PATCH_SIZE);
  for (let row = 0; row < PATCH_SIZE; row++) {
    for (let column = 0; column < PATCH_SIZE; column++) {
      patch[row * PATCH_SIZE + column] = sampleLuma(left + column * step, top + row * step);
    }
  }
  return patch;
}

/** Uses a histogram because sorting is slow on Hermes. */
function findHighlightLuma(patch: Float32Array): number {
  const histogram = new Uint32Array(256);
  patch.forEach((luma) => histogram[luma | 0]++);
  let cumulativeCount = 0;
  return histogram.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount >= patch.length * HIGHLIGHT_QUANTILE;
  });
}

function measureSharpness(patch: Float32Array): number {
  let laplacianEnergy = 0;
  let gradientEnergy = 0;
  for (let row = 1; row < PATCH_SIZE - 1; row++) {
    for (let column = 1; column < PATCH_SIZE - 1; column++) {
      const index = row * PATCH_SIZE + column;
      const left = patch[index - 1];
      const right = patch[index + 1];
      const above = patch[index - PATCH_SIZE];
      const below = patch[index + PATCH_SIZE];
      laplacianEnergy += (left + right + above + below - 4 * patch[index]) ** 2;
      gradientEnergy += (right - left) ** 2 + (below - above) ** 2;
    }
  }
  return gradientEnergy > 0 ? Math.sqrt(laplacianEnergy / gradientEnergy) : 0;
}
