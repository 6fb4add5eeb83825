/**
 * What one unit of each cue adds to the log-odds of hair and of clothing against skin. The values are
 * the output of `npm run fit:hair` for 218 portraits with model-labelled masks.
 * A change to a cue or to `Cell` needs a new fit.
 */
import type { ContextCueName } from "./context-cues";
import type { LocalCueName } from "./local-cues";

export type CueWeights<Name extends string> = Record<
  Name,
  readonly [hair: number, clothing: number]
>;

export interface WeightTables {
  readonly initial: CueWeights<LocalCueName>;
  readonly context: CueWeights<LocalCueName | ContextCueName>;
}

export const CUE_WEIGHTS: WeightTables = {
  initial: {
    bias: [0.41, -0.08],
    crown: [2.56, -0.2],
    forehead: [-2.08, -0.3],
    lowerFace: [-3.46, -0.77],
    nearFace: [-0.5, -2.34],
    ear: [-1.75, -0.96],
    belowEars: [-0.29, 2.42],
    nape: [0.12, 0.26],
    neck: [-1.8, -1.29],
    throat: [-2.15, -1.1],
    torso: [-1.82, 3.68],
    chest: [-0.11, 1.18],
    sternum: [-0.96, 0.43],
    beard: [-3, -0.29],
    crownResemblance: [1.09, 0.11],
    faceResemblance: [-1.22, -1.94],
    luminanceDeficit: [2.37, 0.56],
    warmth: [0.11, -2.56],
    chromaDeficit: [-0.67, 2.32],
    skinHueDistance: [0.58, 1.01],
    blondAtNape: [4.98, 0.13],
    crownChromaDistance: [-0.07, -1.49],
    textureExcess: [2.34, 1.07],
    crownTextureDistance: [-0.96, 0.23],
    contrastExcess: [-0.05, 0.19],
    darkContrast: [-0.99, -0.57],
    coherence: [0.73, -0.76],
    torsoVerticality: [1.47, -0.4],
  },
  context: {
    bias: [0.56, -1.02],
    crown: [2.13, -0.37],
    forehead: [-1.95, -0.46],
    lowerFace: [-2.02, -0.88],
    nearFace: [-0.02, -2.07],
    ear: [-1.41, -0.88],
    belowEars: [-1.2, 1.82],
    nape: [0.54, 0.57],
    neck: [-0.83, -0.4],
    throat: [-1.43, -0.6],
    torso: [-1.44, 1.55],
    chest: [0.57, 0.69],
    sternum: [-0.66, 0.42],
    beard: [-1.61, 0.02],
    crownResemblance: [0.14, 0.67],
    faceResemblance: [-0.42, 0],
    luminanceDeficit: [1.19, 1.21],
    warmth: [-0.29, -0.41],
    chromaDeficit: [0.3, 0.38],
    skinHueDistance: [0.33, 0.68],
    blondAtNape: [4.27, 0.29],
    crownChromaDistance: [-0.08, -0.2],
    textureExcess: [0.87, 0.8],
    crownTextureDistance: [-0.9, -0.4],
    contrastExcess: [-0.12, 0.26],
    darkContrast: [-0.61, -0.35],
    coherence: [0.15, -0.36],
    torsoVerticality: [0.75, 0.08],
    hairResemblance: [0.79, -0.68],
    skinResemblance: [-0.62, -1.16],
    clothingResemblance: [0.16, 1.25],
    hairAbove: [1.3, -0.91],
    skinAbove: [-2.08, -1.73],
    hairBelow: [2.03, 0.03],
    skinBelow: [1.03, -1.68],
    hairOutward: [1.43, -1.49],
    skinOutward: [-1.95, -0.47],
    hairBesideJaw: [1.16, -0.97],
  },
};
