/**
 * What one unit of each cue adds to the log-odds of hair and of clothing against skin. The values are
 * a multinomial logistic regression on the diffused cues of 218 portraits with model-labelled masks:
 * cross-entropy per cm² with a ridge penalty of about 35. The set includes copies with grey hair,
 * bleached ends, darker skin or black clothes. `CONTEXT_WEIGHTS` is fitted on both of its passes.
 * The rare cue blondAtNape has a twelfth of the penalty.
 * A change to a cue or to `Cell` needs a new fit.
 */
import type { ContextCueName } from "./context-cues";
import type { LocalCueName } from "./local-cues";

export type CueWeights<Name extends string> = Record<
  Name,
  readonly [hair: number, clothing: number]
>;

export const INITIAL_WEIGHTS: CueWeights<LocalCueName> = {
  bias: [0.46, 0.35],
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
  crownResemblance: [1.02, 0.05],
  faceResemblance: [-1.22, -2.12],
  luminanceDeficit: [2.11, 0.36],
  warmth: [0.07, -2.52],
  chromaDeficit: [-0.57, 1.96],
  skinHueDistance: [0.48, 0.98],
  blondAtNape: [3.54, -0.41],
  crownChromaDistance: [-0.1, -1.45],
  textureExcess: [2.33, 0.9],
  crownTextureDistance: [-0.88, 0.06],
  contrastExcess: [0.03, 0.13],
  darkContrast: [-1.1, -0.29],
  coherence: [0.87, -0.6],
  torsoVerticality: [1.46, -0.27],
};

export const CONTEXT_WEIGHTS: CueWeights<LocalCueName | ContextCueName> = {
  bias: [0.43, -0.7],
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
  crownResemblance: [0.05, 0.58],
  faceResemblance: [-0.34, -0.21],
  luminanceDeficit: [1.04, 0.99],
  warmth: [-0.52, -0.67],
  chromaDeficit: [0.28, 0.53],
  skinHueDistance: [0.38, 0.52],
  blondAtNape: [4.88, -0.02],
  crownChromaDistance: [0, -0.29],
  textureExcess: [0.9, 0.89],
  crownTextureDistance: [-0.79, -0.37],
  contrastExcess: [-0.2, 0.34],
  darkContrast: [-0.61, -0.59],
  coherence: [-0.01, -0.31],
  torsoVerticality: [0.75, 0.08],
  hairResemblance: [0.97, -0.51],
  skinResemblance: [-0.71, -1.11],
  clothingResemblance: [0.11, 1.19],
  hairAbove: [1.05, -0.9],
  skinAbove: [-2.09, -1.14],
  hairBelow: [2.07, -0.11],
  skinBelow: [1.06, -1.39],
  hairOutward: [1.34, -1.31],
  skinOutward: [-2.08, -0.25],
  hairBesideJaw: [1.23, -1.05],
};
