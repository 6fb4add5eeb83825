export { renderFramePicture } from "./frames/frame-picture";
export { createMannequinRenderer } from "./mannequin/mannequin-pictures";
export { RenderError } from "./render-error";
export { createRenderer, type Renderer, type RenderRequest } from "./renderer";
