/** Assigns a shader to each surface of a frame and draws its parts. */
import type { FinishId } from "@facewise/contract";
import { scaleRgb } from "../image/color";
import type { Layer } from "../image/compositor";
import type { Image } from "../image/image";
import type { Plane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Lighting } from "../scene/lighting";
import { createFinishShader } from "./finish-shaders";
import { FINISH_MATERIALS } from "./finishes";
import { renderPass, type FramePass } from "./frame-pass";
import type { Surface } from "./frame-parts";
import type { FrameStyle } from "./frame-styles";
import { createFrostedShader, createLensShader } from "./lens-shaders";
import type { Shader } from "./shading";

interface FrameLayerOptions extends Pick<FramePass, "parts" | "camera" | "getVisibility"> {
  readonly style: FrameStyle;
  readonly finishId: FinishId;
  readonly lighting: Lighting;
  readonly environment: Plane;
  /** Sets the size of the layer. */
  readonly background: Image;
}

/** Highlights alias at lower rates, and those on wire are the narrowest. */
const SAMPLES_PER_MM = { wire: 8, acetate: 5 };
const MIN_SUPERSAMPLING = 2;
const MAX_SUPERSAMPLING = 6;

/** The groove of a wire rim shades the edge of its lens, whereas acetate leaves the bevel lit. */
const FROSTED = {
  edgeInWire: { opacity: 0.55, glow: 0.1 },
  edgeInAcetate: { opacity: 0.55, glow: 0.65 },
  bareEdge: { opacity: 0.85, glow: 1.25 },
  nosePad: { opacity: 0.4, glow: 0.55 },
};

function createShaders(options: FrameLayerOptions): Record<Surface, Shader> {
  const { style, finishId, lighting, background, camera } = options;
  const context = {
    lighting,
    background,
    pixelsPerMm: camera.pixelsPerMm,
  };
  const metalFinishId = style.acetate?.hardwareFinishId ?? finishId;
  return {
    acetate: createFinishShader(FINISH_MATERIALS[finishId], context),
    metal: createFinishShader(FINISH_MATERIALS[metalFinishId], context),
    lens: createLensShader(context),
    mountedLensEdge: createFrostedShader(
      style.wire ? FROSTED.edgeInWire : FROSTED.edgeInAcetate,
      context,
    ),
    bareLensEdge: createFrostedShader(FROSTED.bareEdge, context),
    nosePad: createFrostedShader(FROSTED.nosePad, context),
  };
}

/** The remainder of the black level is the colour of the darkest object in the photo. */
const FLARE_PER_BLACK_LEVEL = 0.7;

export function renderFrameLayer(options: FrameLayerOptions): Layer {
  const { parts, camera, getVisibility, background, lighting } = options;
  const hasEdges = parts.some((part) => part.surface !== "lens");
  const samplesPerMm = options.style.wire ? SAMPLES_PER_MM.wire : SAMPLES_PER_MM.acetate;
  const supersampling = Math.round(samplesPerMm / camera.pixelsPerMm);
  return renderPass(background, {
    parts,
    camera,
    environment: options.environment,
    shaders: createShaders(options),
    supersampling: hasEdges ? clamp(supersampling, MIN_SUPERSAMPLING, MAX_SUPERSAMPLING) | 0 : 1,
    flare: scaleRgb(lighting.blackLevel, FLARE_PER_BLACK_LEVEL),
    getVisibility,
  });
}
