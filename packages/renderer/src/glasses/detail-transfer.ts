/**
 * Frequency separation: a smooth fill gives each pixel its colour, and the most similar intact
 * patch nearby gives it the fine detail of pores, hair or grain.
 */
import { MathUtils } from "three";
import { blurWeighted } from "../image/blur";
import { computeLuminance } from "../image/color";
import type { Image } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import { generatePlane, getPixelIndex, samplePlane, type Plane, type Point } from "../image/plane";
import type { Region } from "../image/resample";
import { clamp, createRange, lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { FaceFill } from "./face-fill";
import type { FrontView } from "./front-view";

/** The planes cover the view. */
export interface Retouch extends FaceFill {
  /** Opacity of the fill. */
  readonly alpha: Plane;
  /** Share of the detail that is replaced too. A pixel under a shadow keeps its own. */
  readonly hole: Plane;
}

const CELL_SIZE_MM = 4;
const DETAIL_SIGMA_MM = 1.5;
/** Relative to the local mean. On skin, larger deviations are moles, creases or pieces of a rim. */
const MAX_DEVIATION = { skin: 0.08, hair: 0.3 };
const SKIN_DEVIATION_QUANTILE = 0.7;
const MAX_HAIR_SKIN_WEIGHT = 0.1;
const BLACK_OFFSET = 0.02;
const SOURCE_OFFSETS_MM: readonly Point[] = [7, 11, 16, 24].flatMap((radiusMm) =>
  createRange(0, 315, 45).map((angleDeg) => ({
    x: radiusMm * Math.sin(MathUtils.degToRad(angleDeg)),
    y: radiusMm * Math.cos(MathUtils.degToRad(angleDeg)),
  })),
);
/** The points at which two cells are compared, as fractions of their size. */
const PROBES: readonly Point[] = [0, 0.5, 1].flatMap((y) => [0, 0.5, 1].map((x) => ({ x, y })));

function computeSquaredDistance(
  first: Image,
  firstIndex: number,
  second: Image,
  secondIndex: number,
): number {
  let sum = 0;
  for (let channel = 0; channel < 3; channel++) {
    sum +=
      (first.channels[channel].data[firstIndex] - second.channels[channel].data[secondIndex]) ** 2;
  }
  return sum;
}

/**
 * Returns the offset to the intact cell that best matches the fill, if there is one. All `probes`
 * are compared with one colour, which excludes cells that contain an outline.
 */
function findSourceOffsetMm(
  view: FrontView,
  retouch: Retouch,
  probes: readonly Point[],
): Point | undefined {
  const { width, height, head } = view.viewport;
  const center = probes[probes.length >> 1];
  const index = getPixelIndex(retouch.hole, center.x, center.y);
  let bestOffset: Point | undefined;
  let bestCost = Infinity;
  for (const offset of SOURCE_OFFSETS_MM) {
    let cost = 0;
    for (const probe of probes) {
      const x = probe.x + offset.x * head.pixelsPerMm;
      const y = probe.y + offset.y * head.pixelsPerMm;
      const sourceIndex = getPixelIndex(retouch.hole, x, y);
      const isInView = x >= 1 && y >= 1 && x < width - 1 && y < height - 1;
      const isIntact = isInView && retouch.hole.data[sourceIndex] === 0;
      cost += isIntact
        ? computeSquaredDistance(view.image, sourceIndex, retouch.image, index)
        : Infinity;
      if (cost >= bestCost) break;
    }
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestOffset = offset;
  }
  return bestOffset;
}

/** Returns a function that reads the relative detail at a pixel of the unedited view's region. */
function createDetailReader(
  photo: Photo,
  view: FrontView,
  hole: Plane,
): (column: number, row: number) => number {
  const { width, height, region, head } = view.viewport;
  const intact = generatePlane(hole, (index) => 1 - hole.data[index]);
  const means = blurWeighted(view.luminance, intact, DETAIL_SIGMA_MM * head.pixelsPerMm);
  const rowSize = photo.width * BYTES_PER_PIXEL;
  const data = new Uint8Array(
    photo.data.subarray(region.top * rowSize, (region.top + region.height) * rowSize),
  );
  return (column: number, row: number): number => {
    const offset = row * rowSize + (region.left + column) * BYTES_PER_PIXEL;
    const luminance = computeLuminance(data[offset], data[offset + 1], data[offset + 2]) / 255;
    const mean = samplePlane(
      means,
      ((column + 0.5) * width) / region.width,
      ((row + 0.5) * height) / region.height,
    );
    return (luminance - mean) / (mean + BLACK_OFFSET);
  };
}

/** Returns square cells that tile `region`, relative to its corner. */
function createCells(region: Region, size: number): Region[] {
  return createRange(0, region.height - 1, size).flatMap((top) =>
    createRange(0, region.width - 1, size).map((left) => ({
      left,
      top,
      width: Math.min(size, region.width - left),
      height: Math.min(size, region.height - top),
    })),
  );
}

export function compositeRetouch(photo: Photo, view: FrontView, retouch: Retouch): void {
  const { width, height, region, head } = view.viewport;
  const scaleX = width / region.width;
  const scaleY = height / region.height;
  const pixelsPerMm = head.pixelsPerMm / scaleX;
  const readDetail = createDetailReader(photo, view, retouch.hole);
  const cells = createCells(region, Math.ceil(CELL_SIZE_MM * pixelsPerMm));
  const skinDeviations = cells
    .filter(({ left, top }) => {
      const index = getPixelIndex(retouch.alpha, left * scaleX, top * scaleY);
      return retouch.alpha.data[index] === 0 && retouch.skinWeight.data[index] > 0.5;
    })
    .map(({ left, top }) => Math.abs(readDetail(left, top)));
  const skinLimit = Math.min(
    MAX_DEVIATION.skin,
    computeQuantile(skinDeviations, SKIN_DEVIATION_QUANTILE),
  );

  function compositePixel(column: number, row: number, shift: Point | undefined): void {
    const x = (column + 0.5) * scaleX;
    const y = (row + 0.5) * scaleY;
    const opacity = samplePlane(retouch.alpha, x, y);
    if (opacity === 0) return;
    const hairWeight = smoothstep(MAX_HAIR_SKIN_WEIGHT, 0, samplePlane(retouch.skinWeight, x, y));
    const limit = lerp(skinLimit, MAX_DEVIATION.hair, hairWeight);
    const ownDetail = clamp(readDetail(column, row), -limit, limit);
    const copiedDetail = shift
      ? clamp(readDetail(column + shift.x, row + shift.y), -limit, limit)
      : 0;
    const gain = 255 * (1 + lerp(ownDetail, copiedDetail, samplePlane(retouch.hole, x, y)));
    const offset = ((region.top + row) * photo.width + region.left + column) * BYTES_PER_PIXEL;
    for (let channel = 0; channel < 3; channel++) {
      const value = gain * samplePlane(retouch.image.channels[channel], x, y);
      photo.data[offset + channel] = lerp(photo.data[offset + channel], value, opacity);
    }
  }

  for (const cell of cells) {
    const probes = PROBES.map(({ x, y }) => ({
      x: (cell.left + x * cell.width) * scaleX,
      y: (cell.top + y * cell.height) * scaleY,
    }));
    if (probes.every(({ x, y }) => samplePlane(retouch.alpha, x, y) === 0)) continue;
    const offsetMm = findSourceOffsetMm(view, retouch, probes);
    const shift = offsetMm && {
      x: Math.round(offsetMm.x * pixelsPerMm),
      y: Math.round(offsetMm.y * pixelsPerMm),
    };
    for (let row = cell.top; row < cell.top + cell.height; row++) {
      for (let column = cell.left; column < cell.left + cell.width; column++) {
        compositePixel(column, row, shift);
      }
    }
  }
}
