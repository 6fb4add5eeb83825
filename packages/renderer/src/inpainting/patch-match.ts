/** PatchMatch (Barnes et al. 2009) and patch voting on one level of an image pyramid. */
import { computeDistancePx, computeInsetPx } from "../image/distance";
import { mapChannels, type Image } from "../image/image";
import { clonePlane, type Plane } from "../image/plane";
import type { Random } from "../math/random";

const PATCH_RADIUS_PX = 2;
const SEARCH_RADII_PX = [16, 5, 1.5];
/** Cost per squared pixel of displacement at the finest level: nearby patches share the light. */
const DISPLACEMENT_COST = 2e-6;
/** Weight in the patch distance of a pixel that is itself synthesized. */
export const SYNTHESIZED_WEIGHT = 0.25;
/** The patch distance skips every second pixel. */
const TAP_STRIDE = 2;
export const UNMATCHED = -1;

export interface Level {
  readonly image: Image;
  readonly known: Float32Array;
  /** The weight of each pixel in the patch distance. */
  readonly weights: Float32Array;
  /** Whether the patch around each pixel is wholly known. */
  readonly isSource: Uint8Array;
  readonly sourceIndices: readonly number[];
  /** Centres of the patches that overlap the target. */
  readonly targetIndices: number[];
  /** Per target centre, the centre of the most similar source patch. */
  readonly matches: Int32Array;
  readonly patchOffsets: Int32Array;
  readonly displacementCost: number;
}

export function createLevel(image: Image, known: Plane, target: Plane, depth: number): Level {
  const { width, height } = image;
  const holeDistancePx = computeInsetPx(known).data;
  const targetDistancePx = computeDistancePx(target).data;
  const isSource = new Uint8Array(width * height);
  const sourceIndices: number[] = [];
  const targetIndices: number[] = [];
  for (let row = PATCH_RADIUS_PX; row < height - PATCH_RADIUS_PX; row++) {
    for (let column = PATCH_RADIUS_PX; column < width - PATCH_RADIUS_PX; column++) {
      const index = row * width + column;
      if (holeDistancePx[index] > PATCH_RADIUS_PX) {
        isSource[index] = 1;
        sourceIndices.push(index);
      } else if (targetDistancePx[index] <= PATCH_RADIUS_PX) targetIndices.push(index);
    }
  }
  const side = 2 * PATCH_RADIUS_PX + 1;
  return {
    image: mapChannels(image, clonePlane),
    known: known.data,
    weights: known.data.map((value) => value + SYNTHESIZED_WEIGHT),
    isSource,
    sourceIndices,
    targetIndices,
    matches: new Int32Array(width * height).fill(UNMATCHED),
    patchOffsets: Int32Array.from(
      { length: side * side },
      (_, tap) =>
        (Math.floor(tap / side) - PATCH_RADIUS_PX) * width + (tap % side) - PATCH_RADIUS_PX,
    ),
    displacementCost: DISPLACEMENT_COST * 4 ** depth,
  };
}

/** Returns the patch distance, or any value of at least `maxCost` once that is exceeded. */
export function computeCost(level: Level, target: number, source: number, maxCost: number): number {
  const { image, weights, patchOffsets } = level;
  const red = image.channels[0].data;
  const green = image.channels[1].data;
  const blue = image.channels[2].data;
  const shiftX = (source % image.width) - (target % image.width);
  const shiftY = (source - target - shiftX) / image.width;
  let cost = level.displacementCost * (shiftX * shiftX + shiftY * shiftY);
  for (let tap = 0; tap < patchOffsets.length && cost < maxCost; tap += TAP_STRIDE) {
    const first = target + patchOffsets[tap];
    const second = source + patchOffsets[tap];
    const difference =
      Math.abs(red[first] - red[second]) +
      Math.abs(green[first] - green[second]) +
      Math.abs(blue[first] - blue[second]);
    cost += weights[first] * difference * difference;
  }
  return cost;
}

/** One scan of propagation and random search. Successive scans run in opposite directions. */
export function improveMatches(level: Level, random: Random): void {
  const { matches, isSource, sourceIndices, targetIndices } = level;
  const { width } = level.image;
  const step = targetIndices[0] < targetIndices[targetIndices.length - 1] ? 1 : -1;
  let target = 0;
  let bestCost = Infinity;
  const trySource = (source: number) => {
    if (source < 0 || source >= isSource.length || isSource[source] === 0) return;
    if (source === matches[target] && bestCost < Infinity) return;
    const cost = computeCost(level, target, source, bestCost);
    if (cost >= bestCost) return;
    bestCost = cost;
    matches[target] = source;
  };
  for (target of targetIndices) {
    bestCost = Infinity;
    trySource(matches[target]);
    trySource(matches[target - step] + step);
    trySource(matches[target - step * width] + step * width);
    trySource(sourceIndices[Math.floor(random() * sourceIndices.length)]);
    for (const radius of SEARCH_RADII_PX) {
      const rowShift = Math.round((2 * random() - 1) * radius);
      trySource(matches[target] + rowShift * width + Math.round((2 * random() - 1) * radius));
    }
  }
  targetIndices.reverse();
}

/** Sets each unknown pixel to the mean of the source patches that overlap it. */
export function votePatches({ image, known, targetIndices, matches, patchOffsets }: Level): void {
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const voteCounts = new Uint8Array(known.length);
  for (const target of targetIndices) {
    for (let tap = 0; tap < patchOffsets.length; tap++) {
      const index = target + patchOffsets[tap];
      const source = matches[target] + patchOffsets[tap];
      if (known[index] > 0 || known[source] === 0) continue;
      const weight = 1 / ++voteCounts[index];
      red[index] += (red[source] - red[index]) * weight;
      green[index] += (green[source] - green[index]) * weight;
      blue[index] += (blue[source] - blue[index]) * weight;
    }
  }
}
