/**
 * Image quilting (Efros and Freeman 2001) with round, feathered patches. It works inward from the
 * edge of the hole, and picks each patch to agree with what already surrounds it.
 */
import { computeDistancePx, computeInsetPx } from "../image/distance";
import { computeSquaredColorDistance, mapChannels, type Image } from "../image/image";
import { clonePlane, type Plane } from "../image/plane";
import { createRandom } from "../math/random";

export interface Quilt {
  readonly texture: Image;
  /** Per pixel, the index of the pixel that it mostly copies, or `NO_SOURCE`. */
  readonly sourceIndices: Int32Array;
}

export interface QuiltInput {
  /** Deviations about zero. They must be zero where `known` is 0. */
  readonly texture: Image;
  /** Colours of all pixels. Texture is copied between pixels of similar colour. */
  readonly guide: Image;
  readonly known: Plane;
  /** The known pixels that may be copied. */
  readonly source: Plane;
  readonly target: Plane;
}

interface Canvas extends Quilt, QuiltInput {
  readonly sourceInsetPx: Float32Array;
  readonly weightSums: Float32Array;
}

export const NO_SOURCE = -1;

const PATCH_RADIUS_PX = 13;
const FEATHER_PX = 3;
const CANDIDATE_COUNT = 80;
const CENTER_STRIDE = 3;
const TAP_RADIUS_PX = 8;
const TAP_STRIDE_PX = 2;
/** A pixel with less weight than this becomes the centre of a further patch. */
const MIN_COVERED_WEIGHT = 0.08;
/** Costs per tap, in squared sRGB distance. */
const GUIDE_WEIGHT = 0.3;
/** A tap outside the source costs as much as this many taps that disagree by chance. */
const MISSING_TAP_PENALTY = 2;

/** Returns the cost of copying from `offset`, or any value of at least `maxCost` beyond that. */
function computeCost(
  canvas: Canvas,
  center: number,
  offset: number,
  variance: number,
  maxCost: number,
) {
  const { texture, guide, weightSums, sourceInsetPx } = canvas;
  const guideCost =
    GUIDE_WEIGHT * computeSquaredColorDistance(guide, center, guide, center + offset);
  const centerColumn = center % texture.width;
  const sourceColumn = (center + offset) % texture.width;
  const isInside = (index: number, column: number) =>
    index >= 0 && index < weightSums.length && column >= 0 && column < texture.width;
  let cost = 0;
  for (let row = -TAP_RADIUS_PX; row <= TAP_RADIUS_PX && cost < maxCost; row += TAP_STRIDE_PX) {
    for (let column = -TAP_RADIUS_PX; column <= TAP_RADIUS_PX; column += TAP_STRIDE_PX) {
      const index = center + row * texture.width + column;
      const source = index + offset;
      cost += guideCost;
      if (!isInside(index, centerColumn + column)) continue;
      if (!isInside(source, sourceColumn + column) || sourceInsetPx[source] === 0) {
        cost += MISSING_TAP_PENALTY * variance;
      } else if (weightSums[index] > MIN_COVERED_WEIGHT) {
        cost += computeSquaredColorDistance(texture, index, texture, source);
      }
    }
  }
  return cost;
}

function pastePatch(canvas: Canvas, center: number, offset: number): void {
  const { texture, target, weightSums, sourceInsetPx, sourceIndices } = canvas;
  const { width } = texture;
  const columns = [center % width, (center + offset) % width];
  const firstColumn = -Math.min(PATCH_RADIUS_PX, ...columns);
  const lastColumn = Math.min(PATCH_RADIUS_PX, width - 1 - Math.max(...columns));
  for (let row = -PATCH_RADIUS_PX; row <= PATCH_RADIUS_PX; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const index = center + row * width + column;
      const source = index + offset;
      if (Math.min(index, source) < 0 || Math.max(index, source) >= weightSums.length) continue;
      if (target.data[index] === 0) continue;
      const opacity = Math.min(
        1 - (row * row + column * column) / PATCH_RADIUS_PX ** 2,
        sourceInsetPx[source] / FEATHER_PX,
      );
      if (opacity <= 0) continue;
      // A steep weight keeps the overlaps narrow, in which averaging lowers the contrast.
      const weight = opacity * opacity * opacity * opacity;
      if (weight > weightSums[index] / 2) sourceIndices[index] = source;
      weightSums[index] += weight;
      for (const { data } of texture.channels) {
        data[index] += ((data[source] - data[index]) * weight) / weightSums[index];
      }
    }
  }
}

export function quiltTexture(input: QuiltInput): Quilt {
  const { guide, known, source, target } = input;
  const sourceInsetPx = computeInsetPx(source).data;
  const depthsPx = computeDistancePx(known).data;
  const texture = mapChannels(input.texture, clonePlane);
  const sourceIndices = new Int32Array(depthsPx.length).fill(NO_SOURCE);
  const weightSums = known.data.slice();
  const canvas = {
    texture,
    guide,
    known,
    source,
    target,
    sourceIndices,
    sourceInsetPx,
    weightSums,
  };
  const candidates: number[] = [];
  const centers: number[] = [];
  for (let index = 0; index < depthsPx.length; index++) {
    if (known.data[index] > 0) sourceIndices[index] = index;
    if (sourceInsetPx[index] > FEATHER_PX / 2) candidates.push(index);
    if (target.data[index] > 0 && index % CENTER_STRIDE === 0) centers.push(index);
  }
  if (candidates.length === 0) return { texture, sourceIndices };

  const random = createRandom(1);
  const sampleCandidate = () => candidates[Math.floor(random() * candidates.length)];
  let variance = 0;
  for (let count = 0; count < CANDIDATE_COUNT; count++) {
    variance +=
      computeSquaredColorDistance(texture, sampleCandidate(), texture, sampleCandidate()) /
      CANDIDATE_COUNT;
  }
  for (const center of centers.sort((first, second) => depthsPx[first] - depthsPx[second])) {
    if (weightSums[center] > MIN_COVERED_WEIGHT) continue;
    let bestOffset = 0;
    let bestCost = Infinity;
    for (let count = 0; count < CANDIDATE_COUNT; count++) {
      const offset = sampleCandidate() - center;
      const cost = computeCost(canvas, center, offset, variance, bestCost);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestOffset = offset;
    }
    pastePatch(canvas, center, bestOffset);
  }
  return { texture, sourceIndices };
}
