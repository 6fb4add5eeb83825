// Moves an outline onto the edges of the photo. The mesh model regresses toward an average face,
// so its contour misses what distinguishes one jaw from another.
//
// Each outline vertex may move along its normal. The offsets form a cyclic hidden Markov model:
// an offset is likely where luma changes, and adjacent vertices have similar offsets. The result
// is the posterior mean, which unlike the best path cannot jump between two similar edges.

import {
  addVectors,
  computeMidpoint,
  normalizeVector,
  scaleVector,
  type Vector,
} from "../geometry/vectors";
import type { SampleLuma } from "../photo/luma-sampler";
import type { PixelPoint } from "../types";
import { computeMeanStates } from "./forward-backward";

/** Distances below are in steps, which makes the search independent of the face's size. */
const STEPS_PER_CHEEK_WIDTH = 200;
const SEARCH_RADIUS_STEPS = 18;
/** Standard deviation of the prior on an offset. A wider prior reaches the outer edge of hair. */
const OFFSET_SIGMA_STEPS = 12;
/** Standard deviation of the difference between the offsets of adjacent vertices. */
const SMOOTHNESS_SIGMA_STEPS = 2;
/** Half the baseline of the central difference along the normal. */
const GRADIENT_RADIUS_STEPS = 3;
/** Spacing of the three samples that are averaged along the outline. */
const TANGENT_SPACING_STEPS = 3;

/** This fraction of the mean luma is added to each sample, so that noise in shadow is no edge. */
const LUMA_OFFSET_FRACTION = 0.5;
/** Added to every contrast so that the prior decides where the photo shows no edge. */
const BASE_CONTRAST = 0.075;
/** Skin of any tone darkens where it turns away, so an edge that brightens outward counts less. */
const BRIGHTENING_EDGE_WEIGHT = 0.4;

const OFFSET_PRIORS = Array.from({ length: 2 * SEARCH_RADIUS_STEPS + 1 }, (_, state) =>
  Math.exp(-0.5 * ((state - SEARCH_RADIUS_STEPS) / OFFSET_SIGMA_STEPS) ** 2),
);

/** `outline` is closed and clockwise. No vertex moves by more than 9% of `cheekWidth`. */
export function refineOutline(
  outline: readonly PixelPoint[],
  cheekWidth: number,
  sampleLuma: SampleLuma,
): PixelPoint[] {
  const vertices = insertMidpoints(outline);
  const outwardSteps = computeNormals(vertices).map((normal) =>
    scaleVector(normal, cheekWidth / STEPS_PER_CHEEK_WIDTH),
  );
  const profiles = vertices.map((vertex, index) =>
    sampleProfile(sampleLuma, vertex, outwardSteps[index]),
  );
  const meanLuma = computeMean(profiles.map(computeMean));
  const lumaOffset = Math.max(1, LUMA_OFFSET_FRACTION * meanLuma);
  const likelihoods = profiles.map((profile) => computeOffsetLikelihoods(profile, lumaOffset));
  const meanStates = computeMeanStates(likelihoods, SMOOTHNESS_SIGMA_STEPS);
  const refinedVertices = vertices.map((vertex, index) =>
    addVectors(vertex, scaleVector(outwardSteps[index], meanStates[index] - SEARCH_RADIUS_STEPS)),
  );
  return refinedVertices.filter((_, index) => index % 2 === 0);
}

function insertMidpoints(polygon: readonly PixelPoint[]): PixelPoint[] {
  return polygon.flatMap((vertex, index) => [
    vertex,
    computeMidpoint(vertex, polygon[(index + 1) % polygon.length]),
  ]);
}

function computeNormals(polygon: readonly PixelPoint[]): Vector[] {
  return polygon.map((_, index) => {
    const previous = polygon[(index + polygon.length - 1) % polygon.length];
    const next = polygon[(index + 1) % polygon.length];
    return normalizeVector({ x: next.y - previous.y, y: previous.x - next.x, z: 0 });
  });
}

/** Samples luma across the outline at `vertex`, from inside to outside. */
function sampleProfile(sampleLuma: SampleLuma, vertex: PixelPoint, outwardStep: Vector): number[] {
  const radius = SEARCH_RADIUS_STEPS + GRADIENT_RADIUS_STEPS;
  const tangentX = -outwardStep.y * TANGENT_SPACING_STEPS;
  const tangentY = outwardStep.x * TANGENT_SPACING_STEPS;
  const profile: number[] = [];
  for (let offset = -radius; offset <= radius; offset++) {
    const x = vertex.x + offset * outwardStep.x;
    const y = vertex.y + offset * outwardStep.y;
    const lumaSum =
      sampleLuma(x - tangentX, y - tangentY) +
      sampleLuma(x, y) +
      sampleLuma(x + tangentX, y + tangentY);
    profile.push(lumaSum / 3);
  }
  return profile;
}

/** Contrast is a ratio of lumas, which makes it independent of exposure. */
function computeOffsetLikelihoods(profile: readonly number[], lumaOffset: number): number[] {
  return OFFSET_PRIORS.map((prior, state) => {
    const innerLuma = profile[state] + lumaOffset;
    const outerLuma = profile[state + 2 * GRADIENT_RADIUS_STEPS] + lumaOffset;
    const change = Math.log(outerLuma / innerLuma);
    const contrast = change > 0 ? change * BRIGHTENING_EDGE_WEIGHT : -change;
    return prior * (contrast + BASE_CONTRAST);
  });
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}
