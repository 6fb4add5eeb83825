/** Exemplar-based inpainting: coarse-to-fine PatchMatch (Barnes et al. 2009) with patch voting. */
import { computeDistanceMm, computeInsetMm } from "../image/distance";
import { mapChannels, type Image } from "../image/image";
import { clonePlane, generatePlane, getPixelIndex, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { createRandom, type Random } from "../math/random";
import { fillDominantColors } from "./dominant-color";
import { fillSmooth } from "./smooth-fill";

const PATCH_RADIUS_PX = 2;
const MAX_LEVEL_COUNT = 3;
const MIN_LEVEL_SIZE_PX = 24;
const MIN_SOURCE_COUNT = 60;
/** From the finest level to the coarsest. */
const ITERATION_COUNTS = [2, 3, 3];
const SEARCH_RADII_PX = [16, 5, 1.5];
/** Cost per squared pixel of displacement at the finest level: nearby patches share the light. */
const DISPLACEMENT_COST = 2e-6;
/** Weight in the patch distance of a pixel that is itself synthesized. */
const SYNTHESIZED_WEIGHT = 0.25;
/** The patch distance skips every second pixel. */
const TAP_STRIDE = 2;
const MIN_COARSE_KNOWN_FRACTION = 0.7;
const PEEL_CANDIDATE_COUNT = 100;
/** Unfilled pixels pull toward the dominant colour, so that a logo on a wall does not multiply. */
const DOMINANT_COLOR_WEIGHT = 0.2;
const UNMATCHED = -1;

interface Level {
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

function createLevel(image: Image, known: Plane, target: Plane, depth: number): Level {
  const { width, height } = image;
  // At 1 pixel per millimetre, distances are in pixels.
  const holeDistancePx = computeInsetMm(known, 1).data;
  const targetDistancePx = computeDistanceMm(target, 1).data;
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
function computeCost(level: Level, target: number, source: number, maxCost: number): number {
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
function improveMatches(level: Level, random: Random): void {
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
function votePatches({ image, known, targetIndices, matches, patchOffsets }: Level): void {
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

/**
 * Fills the target inward from its edge, matching mainly pixels that are known or already filled.
 * This continues edges, whereas a smooth first estimate attracts patches of a mean colour.
 */
function peelInward(level: Level, known: Plane, random: Random): void {
  const { image, weights, matches, isSource, sourceIndices, patchOffsets } = level;
  const depthsPx = computeDistanceMm(known, 1).data;
  weights.set(known.data);
  const dominant = fillDominantColors(image, known);
  for (const index of level.targetIndices) {
    if (known.data[index] > 0) continue;
    image.channels.forEach(
      ({ data }, channel) => (data[index] = dominant.channels[channel].data[index]),
    );
    weights[index] = DOMINANT_COLOR_WEIGHT;
  }
  for (const target of level.targetIndices.toSorted(
    (first, second) => depthsPx[first] - depthsPx[second],
  )) {
    let bestCost = Infinity;
    for (let count = 0; count < patchOffsets.length + PEEL_CANDIDATE_COUNT; count++) {
      const source =
        count < patchOffsets.length
          ? matches[target + patchOffsets[count]] - patchOffsets[count]
          : sourceIndices[Math.floor(random() * sourceIndices.length)];
      if (source < 0 || source >= isSource.length || isSource[source] === 0) continue;
      const cost = computeCost(level, target, source, bestCost);
      if (cost >= bestCost) continue;
      bestCost = cost;
      matches[target] = source;
    }
    if (known.data[target] > 0) continue;
    for (const { data } of image.channels) data[target] = data[matches[target]];
    weights[target] = SYNTHESIZED_WEIGHT;
  }
}

function inheritMatches({ image, targetIndices, matches }: Level, coarser: Level): void {
  const coarseWidth = coarser.image.width;
  for (const target of targetIndices) {
    const column = target % image.width;
    const row = Math.floor(target / image.width);
    const match = coarser.matches[getPixelIndex(coarser.image, column / 2, row / 2)];
    if (match === UNMATCHED) continue;
    const sourceRow = 2 * Math.floor(match / coarseWidth) + (row % 2);
    matches[target] = sourceRow * image.width + 2 * (match % coarseWidth) + (column % 2);
  }
}

/** Returns undefined if halving leaves too few source patches. */
function synthesizeCoarserLevel(
  image: Image,
  known: Plane,
  target: Plane,
  depth: number,
): Level | undefined {
  const size = { width: Math.ceil(image.width / 2), height: Math.ceil(image.height / 2) };
  if (depth + 1 >= MAX_LEVEL_COUNT || Math.min(size.width, size.height) < MIN_LEVEL_SIZE_PX)
    return undefined;
  const knownFraction = resizePlane(known, size).data;
  const coarser = synthesizeLevel(
    mapChannels(image, (channel) => resizePlane(channel, size)),
    generatePlane(size, (index) => (knownFraction[index] > MIN_COARSE_KNOWN_FRACTION ? 1 : 0)),
    resizePlane(target, size),
    depth + 1,
  );
  return coarser.sourceIndices.length < MIN_SOURCE_COUNT ? undefined : coarser;
}

function synthesizeLevel(image: Image, known: Plane, target: Plane, depth: number): Level {
  const level = createLevel(image, known, target, depth);
  if (level.sourceIndices.length < MIN_SOURCE_COUNT) return level;
  const random = createRandom(depth);
  const coarser = synthesizeCoarserLevel(image, known, target, depth);
  if (coarser) {
    inheritMatches(level, coarser);
    level.image.channels.forEach(({ data }, channelIndex) => {
      const estimate = resizePlane(coarser.image.channels[channelIndex], image).data;
      for (let index = 0; index < data.length; index++) {
        if (known.data[index] === 0) data[index] = estimate[index];
      }
    });
  } else {
    peelInward(level, known, random);
  }
  for (let iteration = 0; iteration < ITERATION_COUNTS[depth]; iteration++) {
    improveMatches(level, random);
    votePatches(level);
  }
  return level;
}

/**
 * Fills the pixels where `target` is 1 with patches of those where `known` is 1, and the
 * remainder smoothly. The cost is proportional to the area of `target`.
 */
export function fillPatches(image: Image, known: Plane, target: Plane): Image {
  return synthesizeLevel(fillSmooth(image, known), known, target, 0).image;
}
