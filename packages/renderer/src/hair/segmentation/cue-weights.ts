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
  anywhere: [0.8, -0.31],
  crown: [2.62, -0.26],
  forehead: [-1.67, -0.31],
  lowerFace: [-2.94, -0.7],
  nearFace: [-0.91, -1.96],
  ear: [-1.24, -0.59],
  belowEars: [-0.23, 1.61],
  neck: [-2.58, -0.95],
  throat: [-1.32, -1.04],
  torso: [-1.6, 3.88],
  chest: [-0.72, 0.97],
  arm: [-0.22, -0.08],
  beard: [-2.55, -0.18],
  likeCrown: [1.06, 0.55],
  likeFace: [-1.46, -2.08],
  darkerThanCheeks: [2.16, 0.28],
  warm: [0.26, -2.83],
  coolerThanHead: [-0.91, 1.33],
  offSkinHue: [0.3, 0.51],
  rougherThanCheeks: [2.21, 0.75],
  textureUnlikeCrown: [-0.91, -0.04],
  contrastOverCrown: [-0.45, 0.02],
  parallelStrands: [0.96, -1.1],
  hangingStrands: [1.51, -0.27],
};

export const CONTEXT_WEIGHTS: CueWeights<LocalCueName | ContextCueName> = {
  anywhere: [0.81, -0.86],
  crown: [2.72, -0.36],
  forehead: [-1.3, -0.62],
  lowerFace: [-1.89, -1.05],
  nearFace: [-0.06, -1.96],
  ear: [-1.01, -0.69],
  belowEars: [-1.49, 1.65],
  neck: [-1.08, -0.5],
  throat: [-0.99, -0.48],
  torso: [-1.6, 1.85],
  chest: [0.16, 0.51],
  arm: [-0.55, 0.09],
  beard: [-1.55, 0.06],
  likeCrown: [0.22, 0.49],
  likeFace: [-0.88, -0.05],
  darkerThanCheeks: [1.22, 0.89],
  warm: [-0.05, -0.72],
  coolerThanHead: [0.11, 0.46],
  offSkinHue: [0.11, 0.56],
  rougherThanCheeks: [0.94, 0.83],
  textureUnlikeCrown: [-0.91, -0.33],
  contrastOverCrown: [-0.57, 0.09],
  parallelStrands: [0.37, -0.59],
  hangingStrands: [0.66, 0.04],
  likeHair: [0.82, -0.28],
  likeSkin: [-0.39, -1.26],
  likeClothing: [0.08, 1.08],
  hairAbove: [1.65, -0.93],
  skinAbove: [-2.79, -1.32],
  hairBelow: [2.67, -0.42],
  skinBelow: [0.17, -1.49],
  hairBesideJaw: [1.75, -1.12],
};
