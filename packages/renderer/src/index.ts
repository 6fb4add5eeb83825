export { renderFramePicture } from "./frames/frame-picture";
export { RenderError } from "./render-error";
export { createRenderer, type Renderer, type RenderRequest } from "./renderer";
