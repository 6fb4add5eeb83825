/** The module that each render thread runs. A thread takes no task until its models are loaded. */
import { createRenderer, RenderError, type RenderRequest } from "@facewise/renderer";
import type { RenderOutcome } from "./render-preview";

const renderer = await createRenderer();

export default async function renderPreview(request: RenderRequest): Promise<RenderOutcome> {
  try {
    return { image: await renderer.renderLook(request) };
  } catch (error) {
    if (error instanceof RenderError) return { errorCode: error.code };
    throw error;
  }
}
