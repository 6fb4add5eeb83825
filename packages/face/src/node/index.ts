export { loadFaceModels, loadModel } from "./load-models";
export { readPhoto } from "./read-photo";
