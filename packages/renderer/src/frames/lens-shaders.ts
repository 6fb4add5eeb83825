/** Shaders of the transparent parts: coated lenses, their ground edges and nose pads. */
import { decodeSrgb, type Rgb } from "../image/color";
import { lerp, smoothstep } from "../math/scalar";
import { getSideExposure, type Shader, type ShadingContext } from "./shading";

interface FrostedMaterial {
  readonly opacity: number;
  /** Radiance of the brightest stretches, relative to the white level. */
  readonly glow: number;
}

const COATING_TINT: Rgb = [0.85, 1.15, 1.25];
const BASE_REFLECTANCE = 0.008;
const SKY_REFLECTANCE = 0.02;
const SKY_GRADIENT_Y_MM = { start: -25, end: 15 };

/** The image of the key light. Its true position is off the lens, so it is placed beside the eye. */
const GLARE = {
  reflectance: 0.14,
  lensCenterXMm: 34,
  offsetXMm: 15,
  centerYMm: 11,
  halfWidthMm: 6,
  halfHeightMm: 8,
  softnessMm: 3,
  curvaturePerMm: 0.012,
};

const EDGE_TRANSMITTANCE = 0.3;
const EDGE_GLOW_EDGES = { none: -0.36, full: 0.7 };
/** An edge is narrower than a pixel, so a strong dependence on its normal would alias. */
const EDGE_NORMAL_WEIGHT = 0.2;
const EDGE_GLOW_HEIGHT_MM = 90;
const EDGE_REFLECTANCE = 0.04;
/** A ray near the silhouette crosses more material than one that meets it head on. */
const FACING_OPACITY_GAIN = 0.7;

export function createLensShader({ lighting }: ShadingContext): Shader {
  const sign = lighting.lights[0].direction.x < 0 ? -1 : 1;
  return ({ position: { x, y } }, output) => {
    const lensX = x - Math.sign(x) * GLARE.lensCenterXMm;
    const glareX = lensX * sign - GLARE.offsetXMm + GLARE.curvaturePerMm * y * y;
    const glare =
      smoothstep(0, GLARE.softnessMm, GLARE.halfWidthMm - Math.abs(glareX)) *
      smoothstep(0, GLARE.softnessMm, GLARE.halfHeightMm - Math.abs(y - GLARE.centerYMm));
    const sky = smoothstep(SKY_GRADIENT_Y_MM.start, SKY_GRADIENT_Y_MM.end, y + glareX / 2);
    for (let channel = 0; channel < 3; channel++) {
      output[channel] = lighting.whiteLevel[channel] * COATING_TINT[channel];
    }
    output[3] = BASE_REFLECTANCE + SKY_REFLECTANCE * sky + GLARE.reflectance * glare;
  };
}

/** Internal reflection makes a ground edge alternately darker and brighter than the face. */
export function createFrostedShader(material: FrostedMaterial, context: ShadingContext): Shader {
  const { lighting, background } = context;
  return (sample, output) => {
    const { normal } = sample;
    const index = sample.row * background.width + sample.column;
    // Light from above leaves through the side that faces down.
    const glow =
      material.glow *
      smoothstep(
        EDGE_GLOW_EDGES.none,
        EDGE_GLOW_EDGES.full,
        sample.glint + EDGE_NORMAL_WEIGHT * normal.y - sample.position.y / EDGE_GLOW_HEIGHT_MM,
      );
    const mirrored = EDGE_REFLECTANCE * sample.mirroredRadiance;
    const added = (glow + mirrored) * getSideExposure(sample, lighting);
    for (let channel = 0; channel < 3; channel++) {
      const behind = decodeSrgb(background.channels[channel].data[index]);
      output[channel] = EDGE_TRANSMITTANCE * behind + added * lighting.whiteLevel[channel];
    }
    output[3] = material.opacity * lerp(1, FACING_OPACITY_GAIN, Math.abs(normal.z));
  };
}
