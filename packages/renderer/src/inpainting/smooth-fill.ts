/** Membrane interpolation by a push-pull pyramid (Gortler et al. 1996), relaxed at each level. */
import { mapChannels, type Image } from "../image/image";
import { createPlane, multiplyPlanes, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";

const RELAXATION_PASS_COUNT = 2;
/** A coarse pixel whose known fraction reaches this value takes nothing from the level above. */
const SATURATION_WEIGHT = 0.6;
const MIN_WEIGHT = 1e-9;

function halvePlane(plane: Plane): Plane {
  return resizePlane(plane, { width: (plane.width + 1) >> 1, height: (plane.height + 1) >> 1 });
}

/** One Gauss-Seidel pass of the Laplace equation, with the known values as soft constraints. */
function relaxPlane({ width, height, data }: Plane, weighted: Float32Array, weights: Float32Array) {
  for (let row = 0; row < height; row++) {
    const upStep = row > 0 ? width : 0;
    const downStep = row < height - 1 ? width : 0;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const weight = weights[index];
      if (weight >= SATURATION_WEIGHT) {
        data[index] = weighted[index] / weight;
        continue;
      }
      const left = data[column > 0 ? index - 1 : index];
      const right = data[column < width - 1 ? index + 1 : index];
      const mean = (left + right + data[index - upStep] + data[index + downStep]) / 4;
      data[index] = mean + (weighted[index] - mean * weight) / SATURATION_WEIGHT;
    }
  }
}

function buildWeightPyramid(known: Plane): Plane[] {
  return known.data.length === 1 ? [known] : [known, ...buildWeightPyramid(halvePlane(known))];
}

function interpolateLevel(weighted: Plane, [weights, ...coarserWeights]: readonly Plane[]): Plane {
  if (coarserWeights.length === 0) {
    return createPlane(weighted, weighted.data[0] / Math.max(weights.data[0], MIN_WEIGHT));
  }
  const filled = resizePlane(interpolateLevel(halvePlane(weighted), coarserWeights), weighted);
  for (let passIndex = 0; passIndex < RELAXATION_PASS_COUNT; passIndex++) {
    relaxPlane(filled, weighted.data, weights.data);
  }
  return filled;
}

/** Keeps `plane` where `known` is 1 and interpolates it where `known` is 0. */
export function fillPlane(plane: Plane, known: Plane): Plane {
  return interpolateLevel(multiplyPlanes(plane, known), buildWeightPyramid(known));
}

/** Like `fillPlane`, for each channel. The result is black if no pixel is known. */
export function fillSmooth(image: Image, known: Plane): Image {
  const pyramid = buildWeightPyramid(known);
  return mapChannels(image, (channel) => interpolateLevel(multiplyPlanes(channel, known), pyramid));
}
