/**
 * Tells objects behind the person from a plain wall, by connected components of detail. Detail
 * that never leaves the person's vicinity is a flyaway, a shadow or the stub of a hidden letter.
 */
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { selectConnected } from "../image/flood-fill";
import { mapChannels, type Image } from "../image/image";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { fillPlane } from "../inpainting/smooth-fill";
import { smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import type { Subject } from "./subject";

/** The surroundings of the person, on a grid coarser than the bust's. */
export interface Backdrop extends Viewport {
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
  longHair: { cluttered: 14, plain: 42, flyaways: 85 },
};

const DETAIL_RADIUS_PX = 2;
/** A pixel is detail if it differs from its surroundings by an absolute plus a relative amount. */
const MIN_DETAIL_CONTRAST = 0.006;
const MIN_RELATIVE_DETAIL_CONTRAST = 0.012;
const MAX_DETAIL = 5;
const DETAIL_SIGMA_PX = 1;
const MIN_OBJECT_DETAIL = 0.3;
/** Summed colour differences across two pixels: of a soft edge, and of more than any flyaway. */
const EDGE_CONTRAST = { soft: 0.09, strong: 0.5 };
/** Nearer to the person than this, detail is the person's own outline. */
const MIN_OBJECT_DISTANCE_MM = 9;
/** Plainness rises over this distance from an object. */
const OBJECT_DISTANCE_MM = [4, 24] as const;

function findDetail({ width, height, data }: Plane): Plane {
  const detail = createPlane({ width, height });
  const rowStride = DETAIL_RADIUS_PX * width;
  for (let row = DETAIL_RADIUS_PX; row < height - DETAIL_RADIUS_PX; row++) {
    for (let column = DETAIL_RADIUS_PX; column < width - DETAIL_RADIUS_PX; column++) {
      const index = row * width + column;
      const rowSum = data[index - DETAIL_RADIUS_PX] + data[index + DETAIL_RADIUS_PX];
      const mean = (rowSum + data[index - rowStride] + data[index + rowStride]) / 4;
      const contrast =
        Math.abs(data[index] - mean) / (MIN_DETAIL_CONTRAST + MIN_RELATIVE_DETAIL_CONTRAST * mean);
      if (contrast > 1) detail.data[index] = Math.min(contrast, MAX_DETAIL);
    }
  }
  return detail;
}

function measureEdgeContrast(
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

/** Returns 1 on detail that leaves the margin, or that leaves the image with a strong edge. */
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
  const contrasts = generatePlane(image, (index, column, row) =>
    isOutside(index) ? measureEdgeContrast(image, column, row) : 0,
  ).data;
  const candidates = generatePlane(image, (index) =>
    Number(
      isOutside(index) &&
        (density[index] > MIN_OBJECT_DETAIL || contrasts[index] > EDGE_CONTRAST.soft),
    ),
  );
  return selectConnected(candidates, (index) => {
    const isOnBorder = index < width || (index + 1) % width < 2;
    if (!isOnBorder) return distancesMm[index] > marginMm;
    return distancesMm[index] > marginMm / 2 || contrasts[index] > EDGE_CONTRAST.strong;
  });
}

export function analyzeBackdrop(scene: Scene, subject: Subject): Backdrop {
  const { bust, hairMask, headMask, hasLongHair } = subject;
  const viewport = createRegionViewport(scene.head, bust.region, PIXELS_PER_MM);
  const { pixelsPerMm } = viewport.head;
  const marginsMm = hasLongHair.includes(true) ? MARGINS_MM.longHair : MARGINS_MM.shortHair;
  const person = generatePlane(bust, (index) =>
    Math.min(1, bust.personMask.data[index] + hairMask.data[index] + headMask.data[index]),
  );
  const personDistanceMm = computeDistanceMm(resizePlane(person, viewport), pixelsPerMm);
  const image = mapChannels(bust.image, (channel) => resizePlane(channel, viewport));
  const detail = resizePlane(findDetail(bust.image.channels[1]), viewport);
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
