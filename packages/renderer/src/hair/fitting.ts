/** The entry point `@facewise/renderer/hair-fitting`: what a fit of the cue weights needs. */
export { createRandom } from "../math/random";
export { lerp } from "../math/scalar";
export { findMaxIndex } from "../math/statistics";
export { listMembers } from "../image/superpixels";
export { loadSceneModels, readScene } from "../scene/read-scene";
export type { Scene } from "../scene/scene";
export { readBust, type Resolution } from "./bust";
export { detectBeard } from "./segmentation/beard";
export {
  averageCells,
  buildCellGraph,
  NOISE_FLOORS,
  type Cell,
  type CellGraph,
} from "./segmentation/cell-graph";
export {
  classifyCells,
  CONTEXT_PASS_COUNT,
  prepareEvidence,
  type Evidence,
} from "./segmentation/classify-cells";
export { CUE_WEIGHTS, type CueWeights, type WeightTables } from "./segmentation/cue-weights";
export { createDiffusion } from "./segmentation/diffusion";
export type { Cue } from "./segmentation/local-cues";
export { isOnCheek } from "./segmentation/zones";
export { measureStrandField } from "./strand-field";
