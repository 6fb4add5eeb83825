/**
 * What one unit of each cue adds to the log-odds of hair and of clothing against skin. The values are
 * a ridge-regularized logistic regression on model-labelled masks of 218 portraits.
 */
import type { ContextCueName } from "./context-cues";
import type { LocalCueName } from "./local-cues";

export type CueWeights<Name extends string> = Record<
  Name,
  readonly [hair: number, clothing: number]
>;

export const INITIAL_WEIGHTS: CueWeights<LocalCueName> = {
  anywhere: [0.5, 0.17],
  crown: [2.58, -0.19],
  forehead: [-1.91, -0.26],
  lowerFace: [-3.3, -0.53],
  nearFace: [-0.61, -2.21],
  ear: [-1.44, -0.7],
  belowEars: [-0.42, 2.13],
  nape: [0.28, -0.48],
  neck: [-1.77, -1.63],
  throat: [-1.62, -0.79],
  torso: [-1.28, 3.97],
  chest: [-0.55, 0.69],
  sternum: [-1.38, 0.62],
  arm: [-0.5, 0.1],
  beard: [-3.06, 0.06],
  likeCrown: [1.13, 0.1],
  likeFace: [-1.35, -2.02],
  darkerThanCheeks: [2.16, 0.6],
  warm: [0.33, -2.42],
  coolerThanHead: [-0.64, 1.99],
  offSkinHue: [0.41, 1],
  offCrownChroma: [-0.07, -1.45],
  rougherThanCheeks: [2.29, 0.85],
  textureUnlikeCrown: [-0.89, -0.11],
  contrastOverCrown: [-0.05, 0.08],
  darkContrast: [-1.12, -0.44],
  parallelStrands: [0.75, -0.58],
  hangingStrands: [1.55, -0.34],
};

export const CONTEXT_WEIGHTS: CueWeights<LocalCueName | ContextCueName> = {
  anywhere: [0.52, -0.79],
  crown: [2.51, -0.29],
  forehead: [-1.7, -0.44],
  lowerFace: [-1.97, -1],
  nearFace: [0.05, -1.99],
  ear: [-0.99, -0.73],
  belowEars: [-1.43, 1.78],
  nape: [0.8, 0.26],
  neck: [-0.75, -0.78],
  throat: [-1.31, -0.37],
  torso: [-1.02, 1.87],
  chest: [0.26, 0.2],
  sternum: [-1, 0.44],
  arm: [-0.18, 0.14],
  beard: [-1.72, 0.28],
  likeCrown: [0.22, 0.54],
  likeFace: [-0.61, -0.04],
  darkerThanCheeks: [0.87, 0.84],
  warm: [-0.29, -0.57],
  coolerThanHead: [0.35, 0.52],
  offSkinHue: [0.21, 0.58],
  offCrownChroma: [0, -0.19],
  rougherThanCheeks: [0.91, 0.84],
  textureUnlikeCrown: [-0.86, -0.25],
  contrastOverCrown: [-0.21, 0.39],
  darkContrast: [-0.69, -0.59],
  parallelStrands: [-0.06, -0.42],
  hangingStrands: [0.65, 0.15],
  likeHair: [0.83, -0.47],
  likeSkin: [-0.55, -1.23],
  likeClothing: [0.01, 1.15],
  hairAbove: [1.15, -0.76],
  skinAbove: [-2.2, -1.3],
  hairBelow: [2.18, -0.24],
  skinBelow: [0.98, -1.36],
  hairOutward: [1.25, -1.32],
  skinOutward: [-1.97, -0.2],
  hairBesideJaw: [1.68, -1],
};
