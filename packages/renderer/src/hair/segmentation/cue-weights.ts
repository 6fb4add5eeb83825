/**
 * What one unit of each cue adds to the log-odds of hair and of clothing against skin. The values are
 * a ridge-regularized logistic regression on model-labelled masks of 218 portraits and recoloured
 * copies of them. A change to a cue or to `Cell` needs a new fit.
 */
import type { ContextCueName } from "./context-cues";
import type { LocalCueName } from "./local-cues";

export type CueWeights<Name extends string> = Record<
  Name,
  readonly [hair: number, clothing: number]
>;

export const INITIAL_WEIGHTS: CueWeights<LocalCueName> = {
  anywhere: [0.46, 0.35],
  crown: [2.6, -0.18],
  forehead: [-1.83, -0.24],
  lowerFace: [-3.45, -0.55],
  nearFace: [-0.46, -2.09],
  ear: [-1.5, -0.71],
  belowEars: [-0.09, 2.26],
  nape: [0.24, -0.05],
  neck: [-1.76, -1.48],
  throat: [-2, -0.94],
  torso: [-1.52, 3.98],
  chest: [-0.5, 0.86],
  sternum: [-1.29, 0.51],
  beard: [-3.01, 0.12],
  likeCrown: [1.02, 0.05],
  likeFace: [-1.22, -2.12],
  darkerThanCheeks: [2.11, 0.36],
  warm: [0.07, -2.52],
  coolerThanHead: [-0.57, 1.96],
  offSkinHue: [0.48, 0.98],
  blondAtNape: [3.54, -0.41],
  offCrownChroma: [-0.1, -1.45],
  rougherThanCheeks: [2.33, 0.9],
  textureUnlikeCrown: [-0.88, 0.06],
  contrastOverCrown: [0.03, 0.13],
  darkContrast: [-1.1, -0.29],
  parallelStrands: [0.87, -0.6],
  hangingStrands: [1.46, -0.27],
};

export const CONTEXT_WEIGHTS: CueWeights<LocalCueName | ContextCueName> = {
  anywhere: [0.43, -0.7],
  crown: [2.32, -0.33],
  forehead: [-1.83, -0.44],
  lowerFace: [-1.92, -0.89],
  nearFace: [-0.05, -1.96],
  ear: [-1.24, -0.76],
  belowEars: [-1.2, 1.92],
  nape: [0.7, 0.37],
  neck: [-0.73, -0.75],
  throat: [-1.5, -0.63],
  torso: [-1.2, 1.77],
  chest: [0.38, 0.39],
  sternum: [-0.83, 0.39],
  beard: [-1.68, 0.01],
  likeCrown: [0.05, 0.58],
  likeFace: [-0.34, -0.21],
  darkerThanCheeks: [1.04, 0.99],
  warm: [-0.52, -0.67],
  coolerThanHead: [0.28, 0.53],
  offSkinHue: [0.38, 0.52],
  blondAtNape: [4.88, -0.02],
  offCrownChroma: [0, -0.29],
  rougherThanCheeks: [0.9, 0.89],
  textureUnlikeCrown: [-0.79, -0.37],
  contrastOverCrown: [-0.2, 0.34],
  darkContrast: [-0.61, -0.59],
  parallelStrands: [-0.01, -0.31],
  hangingStrands: [0.75, 0.08],
  likeHair: [0.97, -0.51],
  likeSkin: [-0.71, -1.11],
  likeClothing: [0.11, 1.19],
  hairAbove: [1.05, -0.9],
  skinAbove: [-2.09, -1.14],
  hairBelow: [2.07, -0.11],
  skinBelow: [1.06, -1.39],
  hairOutward: [1.34, -1.31],
  skinOutward: [-2.08, -0.25],
  hairBesideJaw: [1.23, -1.05],
};
