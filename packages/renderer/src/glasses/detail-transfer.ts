/**
 * Frequency separation: a smooth fill gives each pixel its colour, and the most similar intact
 * patch nearby gives it the fine detail of pores, hair or grain.
 */
import { MathUtils } from "three";
import { blurWeighted } from "../image/blur";
import { computeSquaredColorDistance } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import {
  clonePlane,
  createPlane,
  generatePlane,
  getPixelIndex,
  type Plane,
  type Point,
} from "../image/plane";
import type { Region } from "../image/resample";
import { createRowMagnifier } from "../image/row-magnifier";
import { clamp, createRange, lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { FaceFill } from "./face-fill";
import type { FrontView } from "./front-view";

/** The planes cover the view. */
interface Retouch extends FaceFill {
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
        ? computeSquaredColorDistance(view.image, sourceIndex, retouch.image, index)
        : Infinity;
      if (cost >= bestCost) break;
    }
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestOffset = offset;
  }
  return bestOffset;
}

/** Returns each pixel's relative deviation from the intact pixels around it, at photo resolution. */
function measureDetail({ viewport, luminance, photoLuminance }: FrontView, hole: Plane): Plane {
  const intact = generatePlane(hole, (index) => 1 - hole.data[index]);
  const means = blurWeighted(luminance, intact, DETAIL_SIGMA_MM * viewport.head.pixelsPerMm);
  const readMeans = createRowMagnifier(means, photoLuminance);
  const detail = clonePlane(photoLuminance);
  const { width, height, data } = detail;
  for (let row = 0; row < height; row++) {
    const rowMeans = readMeans(row);
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      data[index] = (data[index] - rowMeans[column]) / (rowMeans[column] + BLACK_OFFSET);
    }
  }
  return detail;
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

/** Returns the offset in photo pixels to the source of the detail of `cell`, if it needs one. */
function findSourceShift(view: FrontView, retouch: Retouch, cell: Region): Point | undefined {
  const { width, height, region, head } = view.viewport;
  const probes = PROBES.map(({ x, y }) => ({
    x: ((cell.left + x * cell.width) * width) / region.width,
    y: ((cell.top + y * cell.height) * height) / region.height,
  }));
  const { hole } = retouch;
  if (probes.every(({ x, y }) => hole.data[getPixelIndex(hole, x, y)] === 0)) return undefined;
  const offsetMm = findSourceOffsetMm(view, retouch, probes);
  if (!offsetMm) return undefined;
  const pixelsPerMm = (head.pixelsPerMm * region.width) / width;
  return { x: Math.round(offsetMm.x * pixelsPerMm), y: Math.round(offsetMm.y * pixelsPerMm) };
}

/** Returns the deviation that most of the intact skin stays within. */
function measureSkinDeviation(
  detail: Plane,
  { alpha, skinWeight }: Retouch,
  cells: readonly Region[],
): number {
  const deviations = cells
    .filter(({ left, top }) => {
      const index = getPixelIndex(
        alpha,
        (left * alpha.width) / detail.width,
        (top * alpha.height) / detail.height,
      );
      return alpha.data[index] === 0 && skinWeight.data[index] > 0.5;
    })
    .map(({ left, top }) => Math.abs(detail.data[top * detail.width + left]));
  return Math.min(MAX_DEVIATION.skin, computeQuantile(deviations, SKIN_DEVIATION_QUANTILE));
}

function copyDetail(
  view: FrontView,
  retouch: Retouch,
  detail: Plane,
  cells: readonly Region[],
): Plane {
  const copied = createPlane(detail);
  for (const cell of cells) {
    const shift = findSourceShift(view, retouch, cell);
    if (!shift) continue;
    for (let row = cell.top; row < cell.top + cell.height; row++) {
      const start = (row + shift.y) * detail.width + cell.left + shift.x;
      copied.data.set(
        detail.data.subarray(start, start + cell.width),
        row * detail.width + cell.left,
      );
    }
  }
  return copied;
}

/** One row of the view at photo resolution. */
interface RetouchRow {
  readonly colors: readonly Float32Array[];
  readonly alpha: Float32Array;
  readonly hole: Float32Array;
  readonly skinWeight: Float32Array;
  readonly ownDetail: Float32Array;
  readonly copiedDetail: Float32Array;
}

function blendRow(bytes: Uint8ClampedArray, row: RetouchRow, skinLimit: number): void {
  const { colors, alpha, hole, skinWeight, ownDetail, copiedDetail } = row;
  const [red, green, blue] = colors;
  for (let column = 0; column < alpha.length; column++) {
    if (alpha[column] === 0) continue;
    const hairWeight = smoothstep(MAX_HAIR_SKIN_WEIGHT, 0, skinWeight[column]);
    const limit = lerp(skinLimit, MAX_DEVIATION.hair, hairWeight);
    const own = clamp(ownDetail[column], -limit, limit);
    const copied = clamp(copiedDetail[column], -limit, limit);
    const gain = 255 * (1 + lerp(own, copied, hole[column]));
    const offset = column * BYTES_PER_PIXEL;
    bytes[offset] = lerp(bytes[offset], gain * red[column], alpha[column]);
    bytes[offset + 1] = lerp(bytes[offset + 1], gain * green[column], alpha[column]);
    bytes[offset + 2] = lerp(bytes[offset + 2], gain * blue[column], alpha[column]);
  }
}

export function compositeRetouch(photo: Photo, view: FrontView, retouch: Retouch): void {
  const { width, region, head } = view.viewport;
  const cells = createCells(
    region,
    Math.ceil((CELL_SIZE_MM * head.pixelsPerMm * region.width) / width),
  );
  const own = measureDetail(view, retouch.hole);
  const copied = copyDetail(view, retouch, own, cells);
  const skinLimit = measureSkinDeviation(own, retouch, cells);
  const colorReaders = retouch.image.channels.map((plane) => createRowMagnifier(plane, region));
  const readAlpha = createRowMagnifier(retouch.alpha, region);
  const readHole = createRowMagnifier(retouch.hole, region);
  const readSkinWeight = createRowMagnifier(retouch.skinWeight, region);
  for (let row = 0; row < region.height; row++) {
    const offset = ((region.top + row) * photo.width + region.left) * BYTES_PER_PIXEL;
    const retouchRow = {
      colors: colorReaders.map((readRow) => readRow(row)),
      alpha: readAlpha(row),
      hole: readHole(row),
      skinWeight: readSkinWeight(row),
      ownDetail: own.data.subarray(row * region.width),
      copiedDetail: copied.data.subarray(row * region.width),
    };
    blendRow(photo.data.subarray(offset), retouchRow, skinLimit);
  }
}
