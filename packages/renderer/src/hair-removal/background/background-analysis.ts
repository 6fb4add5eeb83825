/**
 * Tells objects behind the person from a plain wall, by connected components of detail. Detail
 * that never leaves the person's vicinity is a flyaway, a shadow or the stub of a hidden letter.
 */
import type { Bust } from "../../hair/bust";
import { blurPlane } from "../../image/blur";
import { computeDistanceMm } from "../../image/distance";
import { selectConnected } from "../../image/flood-fill";
import { mapChannels, type Image } from "../../image/image";
import { clonePlane, createPlane, generatePlane, type Plane } from "../../image/plane";
import { resizePlane } from "../../image/resample";
import { fillPlane } from "../../inpainting/smooth-fill";
import { clamp, smoothstep } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import type { Scene } from "../../scene/scene";
import { createRegionViewport, type Viewport } from "../../scene/viewport";
import type { Subject } from "../subject";

/** The surroundings of the person, on a grid coarser than the bust's. */
export interface BackgroundAnalysis extends Viewport {
  readonly image: Image;
  readonly personDistanceMm: Plane;
  /** The strength of edges, patterns and flyaways, in multiples of the least visible contrast. */
  readonly detail: Plane;
  /** 1 on a plain wall and 0 on objects, continued behind the person. */
  readonly plainness: Plane;
  /** Widths of the replaced margin around the person. */
  readonly marginsMm: typeof MARGINS_MM.shortHair;
}

const PIXELS_PER_MM = 0.3;
const MARGINS_MM = {
  shortHair: { cluttered: 9, plain: 24, flyaways: 50 },
  longHair: { cluttered: 14, plain: 38, flyaways: 85 },
};

const DETAIL_RADIUS_PX = 2;
/** A pixel is detail if it differs from its surroundings by an absolute plus a relative amount. */
const MIN_DETAIL_CONTRAST = 0.006;
const MIN_RELATIVE_DETAIL_CONTRAST = 0.012;
const MAX_DETAIL = 5;
/** In a noisy photo, the least visible contrast is a multiple of a low quantile of all contrasts. */
const NOISE = { sampleStride: 11, quantile: 0.3, gain: 7, maxContrast: 4 };
const DETAIL_SIGMA_PX = 1;
const MIN_OBJECT_DETAIL = 0.3;
/** The summed colour difference across two pixels of a soft edge. */
const MIN_EDGE_CONTRAST = 0.09;
/** Nearer to the person than this, faint detail is a flyaway even if it touches an object. */
const HALO = { widthMm: 20, maxContrast: 0.25 };
/** An object that the image cuts off has this much detail around it, unlike a single strand. */
const CUT_OBJECT = { minDistanceMm: 34, sigmaPx: 4, minDensity: 0.6 };
/** Nearer to the person than this, detail is the person's own outline. */
const MIN_OBJECT_DISTANCE_MM = 9;
/** Plainness rises over this distance from an object. */
const OBJECT_DISTANCE_MM = [6, 32] as const;

function findDetail({ image, personMask }: Bust): Plane {
  const { width, height, data } = image.channels[1];
  const detail = createPlane(image);
  const rowStride = DETAIL_RADIUS_PX * width;
  const samples: number[] = [];
  for (let row = DETAIL_RADIUS_PX; row < height - DETAIL_RADIUS_PX; row++) {
    for (let column = DETAIL_RADIUS_PX; column < width - DETAIL_RADIUS_PX; column++) {
      const index = row * width + column;
      const rowSum = data[index - DETAIL_RADIUS_PX] + data[index + DETAIL_RADIUS_PX];
      const mean = (rowSum + data[index - rowStride] + data[index + rowStride]) / 4;
      detail.data[index] =
        Math.abs(data[index] - mean) / (MIN_DETAIL_CONTRAST + MIN_RELATIVE_DETAIL_CONTRAST * mean);
      if (index % NOISE.sampleStride === 0 && personMask.data[index] < 0.5)
        samples.push(detail.data[index]);
    }
  }
  const unit = clamp(NOISE.gain * computeQuantile(samples, NOISE.quantile), 1, NOISE.maxContrast);
  for (let index = 0; index < data.length; index++) {
    const contrast = detail.data[index] / unit;
    detail.data[index] = contrast > 1 ? Math.min(contrast, MAX_DETAIL) : 0;
  }
  return detail;
}

/** Returns the colour difference across a pixel, summed over the channels. */
export function measureEdgeContrast(
  { width, height, channels }: Image,
  column: number,
  row: number,
): number {
  const left = row * width + Math.max(0, column - 1);
  const right = row * width + Math.min(width - 1, column + 1);
  const above = Math.max(0, row - 1) * width + column;
  const below = Math.min(height - 1, row + 1) * width + column;
  let contrast = 0;
  for (const { data } of channels) {
    contrast += Math.max(Math.abs(data[right] - data[left]), Math.abs(data[below] - data[above]));
  }
  return contrast;
}

/** Returns 1 on detail that leaves the margin, or the image. */
function findObjects(
  image: Image,
  detail: Plane,
  distancesMm: Float32Array,
  marginMm: number,
): Plane {
  const { width } = image;
  const isOutside = (index: number) => distancesMm[index] > MIN_OBJECT_DISTANCE_MM;
  const outerDetail = generatePlane(image, (index) => (isOutside(index) ? detail.data[index] : 0));
  const density = blurPlane(outerDetail, DETAIL_SIGMA_PX).data;
  const candidates = generatePlane(image, (index, column, row) => {
    if (!isOutside(index)) return 0;
    const contrast = measureEdgeContrast(image, column, row);
    if (distancesMm[index] < HALO.widthMm) return Number(contrast > HALO.maxContrast);
    return Number(density[index] > MIN_OBJECT_DETAIL || contrast > MIN_EDGE_CONTRAST);
  });
  const wideDensity = blurPlane(candidates, CUT_OBJECT.sigmaPx).data;
  return selectConnected(candidates, (index) => {
    const isOnBorder = index < width || (index + 1) % width < 2;
    const isCut = isOnBorder && wideDensity[index] > CUT_OBJECT.minDensity;
    return distancesMm[index] > (isCut ? CUT_OBJECT.minDistanceMm : marginMm);
  });
}

export function analyzeBackground(scene: Scene, subject: Subject): BackgroundAnalysis {
  const { bust, hairMask, headMask, hasLongHair } = subject;
  const viewport = createRegionViewport(scene.head, bust.region, PIXELS_PER_MM);
  const { pixelsPerMm } = viewport.head;
  const marginsMm = hasLongHair.includes(true) ? MARGINS_MM.longHair : MARGINS_MM.shortHair;
  const person = clonePlane(bust.personMask);
  for (let index = 0; index < person.data.length; index++) {
    person.data[index] = Math.min(
      1,
      person.data[index] + hairMask.data[index] + headMask.data[index],
    );
  }
  const personDistanceMm = computeDistanceMm(resizePlane(person, viewport), pixelsPerMm);
  const image = mapChannels(bust.image, (channel) => resizePlane(channel, viewport));
  const detail = resizePlane(findDetail(bust), viewport);
  const objects = findObjects(image, detail, personDistanceMm.data, marginsMm.flyaways);
  const objectDistancesMm = computeDistanceMm(objects, pixelsPerMm).data;
  const plainness = fillPlane(
    generatePlane(viewport, (index) =>
      smoothstep(OBJECT_DISTANCE_MM[0], OBJECT_DISTANCE_MM[1], objectDistancesMm[index]),
    ),
    generatePlane(viewport, (index) =>
      Number(personDistanceMm.data[index] > MIN_OBJECT_DISTANCE_MM),
    ),
  );
  return { image, personDistanceMm, detail, plainness, marginsMm, ...viewport };
}
