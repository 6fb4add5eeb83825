/** Exemplar-based inpainting from coarse to fine, with an onion-peel start (Newson et al. 2014). */
import { computeDistancePx } from "../image/distance";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, getPixelIndex, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { createRandom, type Random } from "../math/random";
import { fillDominantColors } from "./dominant-color";
import {
  computeCost,
  createLevel,
  improveMatches,
  SYNTHESIZED_WEIGHT,
  UNMATCHED,
  votePatches,
  type Level,
} from "./patch-match";
import { fillSmooth } from "./smooth-fill";

const MAX_LEVEL_COUNT = 3;
const MIN_LEVEL_SIZE_PX = 24;
const MIN_SOURCE_COUNT = 60;
/** From the finest level to the coarsest. */
const ITERATION_COUNTS = [2, 3, 3];
const MIN_COARSE_KNOWN_FRACTION = 0.7;
const PEEL_CANDIDATE_COUNT = 100;
/** Unfilled pixels pull toward the dominant colour, so that a logo on a wall does not multiply. */
const DOMINANT_COLOR_WEIGHT = 0.2;

/**
 * Fills the target inward from its edge, matching mainly pixels that are known or already filled.
 * This continues edges, whereas a smooth first estimate attracts patches of a mean colour.
 */
function peelInward(level: Level, known: Plane, random: Random): void {
  const { image, weights, matches, isSource, sourceIndices, patchOffsets } = level;
  const depthsPx = computeDistancePx(known).data;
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
