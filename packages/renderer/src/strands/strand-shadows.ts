/** Shadows of hair on the occluder: opacity-map lookups and a screen-space contact term. */
import { blurPlane } from "../image/blur";
import {
  clonePlane,
  createPlane,
  generatePlane,
  getPixelIndex,
  scaleSize,
  type Plane,
  type Size,
} from "../image/plane";
import { createRowMagnifier } from "../image/row-magnifier";
import { subsamplePlane } from "../image/subsample";
import { lerp, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage, type Head } from "../scene/head";
import { sampleOpacity } from "./opacity-map";
import type { Occluder } from "./rasterize-strands";
import type { ShadowedLight } from "./shade-strands";

export interface ShadowOptions {
  /** Cell size of the opacity maps, which also sets the softness of cast shadows. */
  readonly shadowCellMm: number;
  /** Darkening, 0 to 1, where hair blocks every light. */
  readonly castShadowStrength: number;
  /** Darkening, 0 to 1, per unit of hair coverage around a pixel. */
  readonly contactShadowStrength: number;
  /** Whether the hair lies on the torso, where its contact shadow then keeps its full strength. */
  readonly touchesTorso?: boolean;
}

const MAX_PIXELS_PER_MM = 0.5;
const MAX_PIXELS_PER_CELL = 1.1;
const SHADOW_EXTINCTION = 0.8;
const MIN_UMBRA_SIGMA_MM = 2;
const PENUMBRA_SIGMA_CELLS = 2.4;
const CONTACT_SIGMA_MM = 8.5;
const CONTACT_TAP_COUNT = 2;
const MAX_CONTACT_COVERAGE = 0.6;
/** The depth of the torso is unknown, so shadows fade between these head-space heights. */
const NECK_Y_MM = -110;
const TORSO_Y_MM = -160;
const TORSO_SHADOW_WEIGHT = 0.35;
/** They also fade toward the scalp, which is open to the sky. */
const FOREHEAD_Y_MM = 75;
const SCALP_Y_MM = 115;
const SCALP_SHADOW_WEIGHT = 0.35;
/** A shadow that is longer than the viewport fades out before its border. */
const BORDER_FADE_MM = 14;

function computeBlockedLight(size: Size, depth: Plane, lights: readonly ShadowedLight[]): Plane {
  const blocked = createPlane(size);
  const stepPx = depth.width / size.width;
  const totalIntensity = lights.reduce((sum, light) => sum + light.intensity, 0);
  for (let row = 0; row < size.height; row++) {
    const y = ((row + 0.5) * depth.height) / size.height;
    for (let column = 0; column < size.width; column++) {
      const x = ((column + 0.5) * depth.width) / size.width;
      const z = depth.data[getPixelIndex(depth, x, y)];
      if (z === FAR_DEPTH) continue;
      const slopeX =
        (depth.data[getPixelIndex(depth, x + stepPx, y)] -
          depth.data[getPixelIndex(depth, x - stepPx, y)]) /
        (2 * stepPx);
      for (const { opacityMap, intensity, direction } of lights) {
        const opacity = sampleOpacity(opacityMap, x, y, z);
        if (opacity === 0) continue;
        // Skin that faces away from a light has none of it to lose.
        const facing = smoothstep(0, direction.z / 2, direction.z - slopeX * direction.x);
        blocked.data[row * size.width + column] +=
          facing * (intensity / totalIntensity) * (1 - Math.exp(-SHADOW_EXTINCTION * opacity));
      }
    }
  }
  return blocked;
}

/** Returns the darkening, 0 to 1, of each pixel of `occluder` by hair with the alpha `coverage`. */
export function computeStrandShadow(
  head: Head,
  coverage: Plane,
  occluder: Occluder,
  lights: readonly ShadowedLight[],
  options: ShadowOptions,
): Plane {
  const pixelsPerMm = Math.min(
    head.pixelsPerMm,
    MAX_PIXELS_PER_MM,
    MAX_PIXELS_PER_CELL / options.shadowCellMm,
  );
  const scale = pixelsPerMm / head.pixelsPerMm;
  const size = scaleSize(coverage, scale);
  const blocked = computeBlockedLight(size, occluder.depth, lights);
  const umbraSigmaMm = Math.max(MIN_UMBRA_SIGMA_MM, options.shadowCellMm);
  const [umbra, penumbra] = [umbraSigmaMm, PENUMBRA_SIGMA_CELLS * options.shadowCellMm].map(
    (sigmaMm) => blurPlane(blocked, sigmaMm * pixelsPerMm).data,
  );
  const contact = blurPlane(
    subsamplePlane(coverage, size, CONTACT_TAP_COUNT),
    CONTACT_SIGMA_MM * pixelsPerMm,
  ).data;
  const heightsMm = [SCALP_Y_MM, FOREHEAD_Y_MM, NECK_Y_MM, TORSO_Y_MM];
  const [scalpRow, foreheadRow, neckRow, torsoRow] = heightsMm.map(
    (yMm) => projectToImage(head, 0, yMm, 0).y * scale,
  );
  const shadow = generatePlane(size, (index, column, row) => {
    const borderPx = Math.min(column, row, size.width - 1 - column, size.height - 1 - row);
    const direct = 1 - (options.castShadowStrength * (umbra[index] + penumbra[index])) / 2;
    const contactShadow =
      options.contactShadowStrength * Math.min(MAX_CONTACT_COVERAGE, contact[index]);
    const headShadow = 1 - direct * (1 - contactShadow);
    const torsoShadow = lerp(
      options.touchesTorso ? contactShadow : 0,
      headShadow,
      TORSO_SHADOW_WEIGHT,
    );
    return (
      lerp(headShadow, torsoShadow, smoothstep(neckRow, torsoRow, row)) *
      smoothstep(0, BORDER_FADE_MM * pixelsPerMm, borderPx) *
      lerp(1, SCALP_SHADOW_WEIGHT, smoothstep(foreheadRow, scalpRow, row))
    );
  });
  const result = clonePlane(occluder.alpha);
  const { width, height, data } = result;
  const readShadowRow = createRowMagnifier(shadow, result);
  for (let row = 0; row < height; row++) {
    const shadowRow = readShadowRow(row);
    for (let column = 0; column < width; column++) data[row * width + column] *= shadowRow[column];
  }
  return result;
}
