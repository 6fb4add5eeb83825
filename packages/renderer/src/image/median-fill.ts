/**
 * Onion-peel inpainting with a median: each pixel copies the known neighbour of median luminance,
 * so edges that run into a narrow hole stay sharp.
 */
import { computeDistancePx } from "./distance";
import { computeLuminancePlane, mapChannels, type Image } from "./image";
import { clonePlane, getPixelIndex, type Plane } from "./plane";

const RADIUS_PX = 2;

function findKnownNeighbors(known: Plane, index: number): number[] {
  const column = index % known.width;
  const row = Math.floor(index / known.width);
  const neighbors: number[] = [];
  for (let y = row - RADIUS_PX; y <= row + RADIUS_PX; y++) {
    for (let x = column - RADIUS_PX; x <= column + RADIUS_PX; x++) {
      const neighborIndex = getPixelIndex(known, x, y);
      if (known.data[neighborIndex] > 0.5) neighbors.push(neighborIndex);
    }
  }
  return neighbors;
}

/** Returns a copy of `image` whose `known` pixels are continued to where `hole` is positive. */
export function fillByMedian(image: Image, known: Plane, hole: Plane): Image {
  const filled = mapChannels(image, clonePlane);
  const luminance = computeLuminancePlane(image).data;
  const distance = computeDistancePx(known).data;
  const holeIndices: number[] = [];
  for (let index = 0; index < distance.length; index++) {
    if (hole.data[index] > 0 && distance[index] > 0) holeIndices.push(index);
  }
  holeIndices.sort((first, second) => distance[first] - distance[second]);
  const resolved = clonePlane(known);
  for (const index of holeIndices) {
    const neighbors = findKnownNeighbors(resolved, index);
    if (neighbors.length === 0) continue;
    neighbors.sort((first, second) => luminance[first] - luminance[second]);
    const sourceIndex = neighbors[neighbors.length >> 1];
    for (const { data } of filled.channels) data[index] = data[sourceIndex];
    luminance[index] = luminance[sourceIndex];
    resolved.data[index] = 1;
  }
  return filled;
}
