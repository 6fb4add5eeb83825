/** Draws a frame in three passes: lenses, frosted parts, then the body. */
import type { FinishId } from "@facewise/contract";
import { scaleRgb } from "../image/color";
import type { Layer } from "../image/compositor";
import { createImage, type Image } from "../image/image";
import { createPlane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Lighting } from "../scene/lighting";
import { bakeEnvironment } from "./environment";
import { createFinishShader } from "./finish-shaders";
import { FINISH_MATERIALS } from "./finishes";
import { drawPass, type FramePass } from "./frame-pass";
import type { Surface } from "./frame-parts";
import type { FrameStyle } from "./frame-styles";
import { createFrostedShader, createLensShader } from "./lens-shaders";
import type { Shader } from "./shading";

export interface FrameLayerOptions extends Pick<FramePass, "parts" | "camera" | "getVisibility"> {
  readonly style: FrameStyle;
  readonly finishId: FinishId;
  readonly lighting: Lighting;
  /** Sets the size of the layer. */
  readonly background: Image;
}

interface PassSettings {
  readonly surfaces: readonly Surface[];
  readonly samplesPerMm: number;
  readonly minSupersampling: number;
}

const PASSES: readonly PassSettings[] = [
  { surfaces: ["lens"], samplesPerMm: 0, minSupersampling: 1 },
  {
    surfaces: ["mountedLensEdge", "bareLensEdge", "nosePad"],
    samplesPerMm: 5,
    minSupersampling: 1,
  },
  // Highlights on wire alias at a lower rate.
  { surfaces: ["acetate", "metal"], samplesPerMm: 8, minSupersampling: 2 },
];
const MAX_SUPERSAMPLING = 6;

const MOUNTED_LENS_EDGE_OPACITY = 0.3;
const BARE_LENS_EDGE_OPACITY = 0.95;
const NOSE_PAD_OPACITY = 0.45;

function createShaders(options: FrameLayerOptions): Record<Surface, Shader> {
  const { style, finishId, lighting, background, camera } = options;
  const context = {
    lighting,
    background,
    environment: bakeEnvironment(lighting),
    pixelsPerMm: camera.pixelsPerMm,
  };
  const metalFinishId = style.acetate?.hardwareFinishId ?? finishId;
  return {
    acetate: createFinishShader(FINISH_MATERIALS[finishId], context),
    metal: createFinishShader(FINISH_MATERIALS[metalFinishId], context),
    lens: createLensShader(context),
    mountedLensEdge: createFrostedShader(MOUNTED_LENS_EDGE_OPACITY, context),
    bareLensEdge: createFrostedShader(BARE_LENS_EDGE_OPACITY, context),
    nosePad: createFrostedShader(NOSE_PAD_OPACITY, context),
  };
}

/** The remainder of the black level is the colour of the darkest object in the photo. */
const FLARE_PER_BLACK_LEVEL = 0.7;

export function renderFrameLayer(options: FrameLayerOptions): Layer {
  const { parts, camera, getVisibility, background, lighting } = options;
  const layer = { color: createImage(background), alpha: createPlane(background) };
  const shaders = createShaders(options);
  for (const { surfaces, samplesPerMm, minSupersampling } of PASSES) {
    const supersampling = Math.round(samplesPerMm / camera.pixelsPerMm);
    drawPass(layer, {
      parts: parts.filter((part) => surfaces.includes(part.surface)),
      camera,
      shaders,
      supersampling: clamp(supersampling, minSupersampling, MAX_SUPERSAMPLING) | 0,
      flare: scaleRgb(lighting.blackLevel, FLARE_PER_BLACK_LEVEL),
      getVisibility,
    });
  }
  return layer;
}
