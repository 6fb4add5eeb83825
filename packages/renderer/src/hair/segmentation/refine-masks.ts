/**
 * Takes the classes from cells to pixels by Bayes' rule: the cells nearby give the prior, and colour
 * models learned from all cells the likelihood. This recovers thin locks and the person's outline.
 */
import { blurPlane } from "../../image/blur";
import type { Rgb } from "../../image/color";
import { createEdgeAwareBlur } from "../../image/edge-aware-blur";
import { createPlane, type Plane } from "../../image/plane";
import { resizePlane } from "../../image/resample";
import { NO_SUPERPIXEL, type Superpixels } from "../../image/superpixels";
import { lerp, smoothstep } from "../../math/scalar";
import type { Bust } from "../bust";
import { buildColorModel, computeFeatureBins } from "../color-model";
import type { ClassProbabilities } from "./context-cues";

/** Probabilities on the bust's grid. What they leave of 1 is the background. */
export interface Masks {
  readonly hairMask: Plane;
  /** Includes the features of the face and a beard. */
  readonly skinMask: Plane;
  readonly clothingMask: Plane;
}

/** The bust's pixels at even steps, as a smaller raster. */
interface Lattice {
  readonly width: number;
  readonly height: number;
  readonly indices: readonly number[];
}

const LATTICE_SPACING_MM = 4.5;
const PRIOR_SIGMA_MM = 6;
/** The weight of a pixel's own cell against the blurred prior. */
const OWN_CELL_WEIGHT = 0.5;
const MIN_SAMPLE_PROBABILITY = 0.9;

const PERSON_SIGMA_MM = 4;
/** Values of the blurred person mask. */
const PERSON_LEVELS = { minClassified: 0.01, maxBackgroundSample: 0.03, minPersonSample: 0.8 };
/** Values of the blurred person mask at which each prior is zero and at which it is full. */
const HAIR_RAMP = { zero: 0, full: 0.5 };
const BODY_RAMP = { zero: 0.25, full: 0.7 };
const BACKGROUND_RAMP = { zero: 1, full: 0.4 };
const BACKGROUND_PRIOR = 2;
/** Likelihood of a colour that is absent from a model's samples. Skin varies least. */
const MIN_LIKELIHOOD = { hair: 3e-5, skin: 8e-6, clothing: 1e-5, background: 4e-6 };

const SMOOTHING_SIGMA_MM = 4;
const SMOOTHING_SIGMA_COLOR = 0.2;

function createLattice(bust: Bust): Lattice {
  const step = Math.max(1, LATTICE_SPACING_MM * bust.head.pixelsPerMm);
  const width = Math.ceil(bust.width / step);
  const height = Math.ceil(bust.height / step);
  const indices: number[] = [];
  for (let row = 0; row < height; row++) {
    const rowOffset = Math.floor(((row + 0.5) * bust.height) / height) * bust.width;
    for (let column = 0; column < width; column++) {
      indices.push(rowOffset + Math.floor(((column + 0.5) * bust.width) / width));
    }
  }
  return { width, height, indices };
}

function sampleCells(lattice: Lattice, labels: Int16Array, cellValues: Float32Array): Plane {
  const plane = createPlane(lattice);
  lattice.indices.forEach((index, node) => {
    if (labels[index] !== NO_SUPERPIXEL) plane.data[node] = cellValues[labels[index]];
  });
  return plane;
}

export function refineMasks(
  bust: Bust,
  { labels }: Superpixels,
  probabilities: ClassProbabilities,
  skinColor: Rgb,
): Masks {
  const { pixelsPerMm } = bust.head;
  const lattice = createLattice(bust);
  const bins = computeFeatureBins(bust.image, bust.texture, skinColor);
  const person = blurPlane(bust.personMask, PERSON_SIGMA_MM * pixelsPerMm).data;
  const learnClass = (name: keyof ClassProbabilities) => {
    const cellValues = probabilities[name];
    const plane = sampleCells(lattice, labels, cellValues);
    const samples = lattice.indices.filter(
      (index, node) =>
        plane.data[node] > MIN_SAMPLE_PROBABILITY && person[index] > PERSON_LEVELS.minPersonSample,
    );
    const nearby = resizePlane(blurPlane(plane, PRIOR_SIGMA_MM / LATTICE_SPACING_MM), bust).data;
    return {
      cellValues,
      nearby,
      minLikelihood: MIN_LIKELIHOOD[name],
      model: buildColorModel(bins, samples),
    };
  };
  const hair = learnClass("hair");
  const skin = learnClass("skin");
  const clothing = learnClass("clothing");
  const backgroundModel = buildColorModel(
    bins,
    lattice.indices.filter((index) => person[index] < PERSON_LEVELS.maxBackgroundSample),
  );

  const scorePixel = (
    { cellValues, nearby, model, minLikelihood }: typeof hair,
    index: number,
    scale: number,
  ) => {
    const label = labels[index];
    const nearbyPrior = Math.max(0, nearby[index]) * scale;
    const prior =
      label === NO_SUPERPIXEL ? nearbyPrior : lerp(nearbyPrior, cellValues[label], OWN_CELL_WEIGHT);
    return prior * (model[bins[index]] + minLikelihood);
  };
  const hairMask = createPlane(bust);
  const skinMask = createPlane(bust);
  const clothingMask = createPlane(bust);
  for (let index = 0; index < bins.length; index++) {
    if (person[index] < PERSON_LEVELS.minClassified) continue;
    if (labels[index] !== NO_SUPERPIXEL && skin.cellValues[labels[index]] === 1) {
      skinMask.data[index] = 1;
      continue;
    }
    const nearbySum = hair.nearby[index] + skin.nearby[index] + clothing.nearby[index];
    const scale = 1 / Math.max(nearbySum, PERSON_LEVELS.minClassified);
    const bodyPrior = smoothstep(BODY_RAMP.zero, BODY_RAMP.full, person[index]);
    const hairScore =
      scorePixel(hair, index, scale) * smoothstep(HAIR_RAMP.zero, HAIR_RAMP.full, person[index]);
    const skinScore = scorePixel(skin, index, scale) * bodyPrior;
    const clothingScore = scorePixel(clothing, index, scale) * bodyPrior;
    const backgroundScore =
      (backgroundModel[bins[index]] + MIN_LIKELIHOOD.background) *
      BACKGROUND_PRIOR *
      smoothstep(BACKGROUND_RAMP.zero, BACKGROUND_RAMP.full, person[index]);
    const total = hairScore + skinScore + clothingScore + backgroundScore + Number.MIN_VALUE;
    hairMask.data[index] = hairScore / total;
    skinMask.data[index] = skinScore / total;
    clothingMask.data[index] = clothingScore / total;
  }
  const smoothMask = createEdgeAwareBlur(
    bust.image,
    SMOOTHING_SIGMA_MM * pixelsPerMm,
    SMOOTHING_SIGMA_COLOR,
  );
  return {
    hairMask: smoothMask(hairMask),
    skinMask: smoothMask(skinMask),
    clothingMask: smoothMask(clothingMask),
  };
}
