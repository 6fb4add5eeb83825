/**
 * Contact-hardening shadow of a frame. The front is nearly planar, so its shadow is its own
 * silhouette, displaced and blurred in proportion to the gap between the frame and the skin.
 */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { clamp, lerp, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import type { FrameCamera } from "./frame-camera";
import { getFrontDepth } from "./front-surface";

interface ShadowLight {
  /** Image-space displacement toward the light per unit of gap. */
  readonly slopeX: number;
  readonly slopeY: number;
  /** Standard deviation of the penumbra per unit of gap. */
  readonly spread: number;
  /** Share of the light on the face. */
  readonly share: number;
}

const KEY_LIGHT = { spread: 0.16, share: 0.5 };
const AMBIENT_LIGHT: ShadowLight = { slopeX: 0, slopeY: -0.3, spread: 0.5, share: 0.42 };

/** Each silhouette is blurred twice as much as the one before. */
const BLUR_LEVEL_COUNT = 4;
const MIN_BLUR_SIGMA_MM = 0.7;

const MIN_GAP_MM = 2;
const MAX_GAP_MM = 22;
const TEMPLE_GAP_MM = 5;
/** Skin this far behind the front is shaded by the temple instead. */
const SIDE_Z_MM = { front: -26, side: -42 };
/** The mesh is inaccurate near the ears; fading there keeps the shadow off the backdrop. */
const FADE_Z_MM = { full: -50, none: -90 };
const SRGB_EXPONENT = 1 / 2.2;

/** Returns the fraction by which `coverage`, the frame's opacity, darkens each sRGB pixel. */
export function renderFrameShadow(
  coverage: Plane,
  headDepth: Plane,
  camera: FrameCamera,
  keyDirection: Vector3,
): Plane {
  const { pixelsPerMm } = camera;
  const silhouettes = Array.from({ length: BLUR_LEVEL_COUNT }, (_, level) =>
    blurPlane(coverage, MIN_BLUR_SIGMA_MM * 2 ** level * pixelsPerMm),
  );
  const keyLight = {
    slopeX: keyDirection.x / keyDirection.z,
    slopeY: keyDirection.y / keyDirection.z,
    ...KEY_LIGHT,
  };

  function sampleOcclusion(light: ShadowLight, column: number, row: number, gapMm: number): number {
    const x = column + 0.5 + light.slopeX * gapMm * pixelsPerMm;
    const y = row + 0.5 + light.slopeY * gapMm * pixelsPerMm;
    const level = Math.log2((light.spread * gapMm) / MIN_BLUR_SIGMA_MM);
    const lowerLevel = clamp(level, 0, BLUR_LEVEL_COUNT - 2) | 0;
    const sharper = samplePlane(silhouettes[lowerLevel], x, y);
    const softer = samplePlane(silhouettes[lowerLevel + 1], x, y);
    return light.share * lerp(sharper, softer, clamp(level - lowerLevel));
  }

  function sampleBothLights(column: number, row: number, gapMm: number): number {
    return (
      sampleOcclusion(keyLight, column, row, gapMm) +
      sampleOcclusion(AMBIENT_LIGHT, column, row, gapMm)
    );
  }

  const imageToFrame = camera.frameToImage.clone().invert();
  const skin = new Vector3();
  return generatePlane(coverage, (index, column, row) => {
    if (headDepth.data[index] === FAR_DEPTH) return 0;
    skin.set(column + 0.5, row + 0.5, headDepth.data[index]).applyMatrix4(imageToFrame);
    const frontGapMm = clamp(getFrontDepth(skin.x, skin.y) - skin.z, MIN_GAP_MM, MAX_GAP_MM);
    const sideWeight = smoothstep(SIDE_Z_MM.front, SIDE_Z_MM.side, skin.z);
    const occlusion = lerp(
      sideWeight < 1 ? sampleBothLights(column, row, frontGapMm) : 0,
      sideWeight > 0 ? sampleBothLights(column, row, TEMPLE_GAP_MM) : 0,
      sideWeight,
    );
    return (
      (1 - (1 - occlusion) ** SRGB_EXPONENT) * smoothstep(FADE_Z_MM.none, FADE_Z_MM.full, skin.z)
    );
  });
}
