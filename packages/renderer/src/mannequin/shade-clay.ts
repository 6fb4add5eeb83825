/** Studio lighting of a height field: wrapped diffuse light, horizon-based shadows and a colour ramp. */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { createImage, mapChannels, type Image } from "../image/image";
import { generatePlane, getPixelIndex, type Plane } from "../image/plane";
import { createRandom, sampleNormal } from "../math/random";
import { clamp, createRange, lerp, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { computeHalfVector } from "../scene/lighting";
import { createSpline } from "./relief";

/** Image-space directions toward the lights. */
export const KEY_DIRECTION = new Vector3(-0.55, -0.52, 0.68).normalize();
const FILL_DIRECTION = new Vector3(0.65, 0.35, 0.55).normalize();
const RIM_DIRECTION = new Vector3(0.92, -0.3, -0.25).normalize();
const HALF_DIRECTION = computeHalfVector(KEY_DIRECTION);

const INTENSITY = { key: 0.64, fill: 0.12, bounce: 0.08, rim: 0.3, ambient: 0.23, sheen: 0.09 };
const KEY_WRAP = 0.2;
const KEY_EXPONENT = 1.4;
/** Cosines at which the fill light and the bounce light from below begin. */
const MIN_FILL_COSINE = -0.4;
const MIN_BOUNCE_COSINE = 0.3;
const SHEEN_EXPONENT = 22;
const SHADOW_STRENGTH = 0.48;
/** Light that enters the clay leaves it about this far away. */
const SCATTER_SIGMA_MM = 0.7;

/** Angular radius of the key light. */
const KEY_RADIUS_RAD = 0.5;
const KEY_AZIMUTH_RAD = Math.atan2(KEY_DIRECTION.y, KEY_DIRECTION.x);
const KEY_ELEVATION_RAD = Math.asin(KEY_DIRECTION.z);
const HORIZON_DISTANCES_MM = createRange(1, 12, 1).map((step) => 0.4 * step * step);
const CAVITY_SCALES = [
  { sigmaMm: 1.5, strength: 0.3 },
  { sigmaMm: 5, strength: 0.25 },
  { sigmaMm: 14, strength: 0.25 },
];
const BACK_Z_MM = -50;

const CLAY_RAMP: readonly { readonly light: number; readonly color: Rgb }[] = [
  { light: 0, color: [0.37, 0.3, 0.265] },
  { light: 0.35, color: [0.655, 0.565, 0.505] },
  { light: 0.65, color: [0.83, 0.755, 0.69] },
  { light: 1.05, color: [0.975, 0.935, 0.89] },
];

/** Returns the smaller one-sided difference, which never spans an outline. */
function getSlope(previous: number, current: number, next: number): number {
  return Math.abs(next - current) < Math.abs(current - previous)
    ? next - current
    : current - previous;
}

function computeNormal(
  { width, data }: Plane,
  index: number,
  pixelsPerMm: number,
  target: Vector3,
): Vector3 {
  const slopeX = getSlope(data[index - 1] ?? FAR_DEPTH, data[index], data[index + 1] ?? FAR_DEPTH);
  const slopeY = getSlope(
    data[index - width] ?? FAR_DEPTH,
    data[index],
    data[index + width] ?? FAR_DEPTH,
  );
  return target.set(-slopeX, -slopeY, 1 / pixelsPerMm).normalize();
}

/** Each pixel marches toward one random point of the key light, and the blur averages them. */
function computeKeyShadow(depth: Plane, pixelsPerMm: number): Plane {
  const random = createRandom(1);
  const shadow = generatePlane(depth, (index, column, row) => {
    if (depth.data[index] === FAR_DEPTH) return 0;
    const azimuthRad = KEY_AZIMUTH_RAD + KEY_RADIUS_RAD * sampleNormal(random);
    const stepX = Math.cos(azimuthRad) * pixelsPerMm;
    const stepY = Math.sin(azimuthRad) * pixelsPerMm;
    const stretch = 1 + random() / 2;
    let horizonSlope = 0;
    for (const nominalMm of HORIZON_DISTANCES_MM) {
      const distanceMm = nominalMm * stretch;
      const sampleIndex = getPixelIndex(
        depth,
        column + 0.5 + stepX * distanceMm,
        row + 0.5 + stepY * distanceMm,
      );
      horizonSlope = Math.max(
        horizonSlope,
        (depth.data[sampleIndex] - depth.data[index]) / distanceMm,
      );
    }
    return smoothstep(-KEY_RADIUS_RAD, KEY_RADIUS_RAD, Math.atan(horizonSlope) - KEY_ELEVATION_RAD);
  });
  return blurPlane(shadow, SCATTER_SIGMA_MM * pixelsPerMm);
}

/** Ambient occlusion by unsharp masking of the depth (Luft et al. 2006). */
function computeAmbientVisibility(depth: Plane, pixelsPerMm: number): Plane {
  const bounded = generatePlane(depth, (index) => Math.max(BACK_Z_MM, depth.data[index]));
  const means = CAVITY_SCALES.map(({ sigmaMm }) => blurPlane(bounded, sigmaMm * pixelsPerMm).data);
  return generatePlane(depth, (index) =>
    CAVITY_SCALES.reduce((visibility, { sigmaMm, strength }, scaleIndex) => {
      const cavity = Math.max(0, means[scaleIndex][index] - bounded.data[index]) / sigmaMm;
      return visibility * (1 - strength * Math.tanh(2 * cavity));
    }, 1),
  );
}

/** `depth` holds head-space z in millimetres, or `FAR_DEPTH` where `background` shows. */
export function shadeClay(depth: Plane, pixelsPerMm: number, background: Rgb): Image {
  const shadow = computeKeyShadow(depth, pixelsPerMm).data;
  const ambientVisibility = computeAmbientVisibility(depth, pixelsPerMm).data;
  const normal = new Vector3();
  const light = generatePlane(depth, (index) => {
    computeNormal(depth, index, pixelsPerMm, normal);
    const key = INTENSITY.key * clamp(lerp(normal.dot(KEY_DIRECTION), 1, KEY_WRAP)) ** KEY_EXPONENT;
    const sheen = INTENSITY.sheen * clamp(normal.dot(HALF_DIRECTION)) ** SHEEN_EXPONENT;
    const fill = INTENSITY.fill * smoothstep(MIN_FILL_COSINE, 1, normal.dot(FILL_DIRECTION));
    const bounce = INTENSITY.bounce * smoothstep(MIN_BOUNCE_COSINE, 1, normal.y);
    const rim = INTENSITY.rim * clamp(normal.dot(RIM_DIRECTION)) ** 2;
    return (
      (key + sheen) * (1 - SHADOW_STRENGTH * shadow[index]) +
      (INTENSITY.ambient + fill + bounce + rim) * ambientVisibility[index]
    );
  });
  return mapChannels(createImage(depth, background), ({ data }, channelIndex) => {
    const getComponent = createSpline(
      CLAY_RAMP.map((stop) => [stop.light, stop.color[channelIndex]]),
    );
    return generatePlane(depth, (index) =>
      depth.data[index] === FAR_DEPTH ? data[index] : getComponent(light.data[index]),
    );
  });
}
