/** Texture synthesis for filled skin: a tile quilted from the high frequencies of the cheeks. */
import { blurPlane } from "../image/blur";
import { computeLuminance } from "../image/color";
import { BYTES_PER_PIXEL, readPhotoGreen, readSurroundingGreen, type Photo } from "../image/photo";
import { createPlane, getPixelIndex, type Plane, type Point } from "../image/plane";
import { createRandom } from "../math/random";
import { clamp } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";

/** Landmarks on the cheeks and the forehead. The smoothest hold no hair, wrinkle or frame. */
const SOURCE_INDICES = [50, 280, 101, 330, 36, 266, 187, 411, 151, 108, 337];
const SOURCE_COUNT = 3;
const PATCH_SIZE_MM = 12;
const PROBE_PATCH: Patch = { halfWidthMm: 6, halfHeightMm: 6, stepMm: 1.5 };
const HIGH_PASS_SIGMA_MM = 1.6;
const PATCHES_PER_SIDE = 8;
/** Larger deviations are moles or hairs, whose repetition would be visible. */
const MAX_DEVIATION = 0.06;
const BLACK_OFFSET = 0.01;

function readLuminancePatch(photo: Photo, center: Point, size: number): Plane {
  const patch = createPlane({ width: size, height: size });
  const { data } = photo;
  const left = Math.floor(center.x - size / 2);
  const top = Math.floor(center.y - size / 2);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const offset = getPixelIndex(photo, left + column, top + row) * BYTES_PER_PIXEL;
      patch.data[row * size + column] =
        computeLuminance(data[offset], data[offset + 1], data[offset + 2]) / 255;
    }
  }
  return patch;
}

function readDetail({ photo, head }: Scene, center: Point, size: number): Plane {
  const sigmaPx = HIGH_PASS_SIGMA_MM * head.pixelsPerMm;
  // Without padding, a gradient would leave a bright and a dark border on the patch.
  const padding = Math.ceil(2 * sigmaPx);
  const width = size + 2 * padding;
  const luminance = readLuminancePatch(photo, center, width);
  const mean = blurPlane(luminance, sigmaPx).data;
  const detail = createPlane({ width: size, height: size });
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const index = (row + padding) * width + column + padding;
      const deviation = (luminance.data[index] - mean[index]) / (mean[index] + BLACK_OFFSET);
      detail.data[row * size + column] = clamp(deviation, -MAX_DEVIATION, MAX_DEVIATION);
    }
  }
  const bias = computeMean(detail.data);
  for (let index = 0; index < detail.data.length; index++) detail.data[index] -= bias;
  return detail;
}

/** Returns the mean relative difference between a patch's pixels and their surroundings. */
function measureRoughness({ photo, head }: Scene, center: Point): number {
  const offset = HIGH_PASS_SIGMA_MM * head.pixelsPerMm;
  return computeMean(
    getPatchPositions(head, center, PROBE_PATCH).map(({ x, y }) => {
      const mean = readSurroundingGreen(photo, x, y, offset);
      return Math.abs(readPhotoGreen(photo, x, y) - mean) / (mean + BLACK_OFFSET);
    }),
  );
}

/** Returns a seamless tile of relative luminance deviations. Call it before the face is edited. */
export function createSkinTexture(scene: Scene): Plane {
  const spacing = Math.ceil((PATCH_SIZE_MM * scene.head.pixelsPerMm) / 2);
  const size = 2 * spacing;
  const sources = SOURCE_INDICES.map((index) => scene.head.imagePoints[index])
    .map((center) => ({ center, roughness: measureRoughness(scene, center) }))
    .sort((first, second) => first.roughness - second.roughness)
    .slice(0, SOURCE_COUNT)
    .map(({ center }) => readDetail(scene, center, size));
  // The squares of overlapping sine windows sum to 1, which preserves the variance.
  const window = Float32Array.from({ length: size }, (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / size),
  );
  const tileSize = spacing * PATCHES_PER_SIDE;
  const tile = createPlane({ width: tileSize, height: tileSize });
  const random = createRandom(1);
  for (let top = 0; top < tileSize; top += spacing) {
    for (let left = 0; left < tileSize; left += spacing) {
      const { data } = sources[Math.floor(random() * SOURCE_COUNT)];
      const isFlippedX = random() < 0.5;
      const isFlippedY = random() < 0.5;
      // Fine wrinkles would otherwise join into stripes across the tile.
      const isTransposed = (top + left) % size !== 0;
      const rowStride = isTransposed ? 1 : size;
      const columnStride = isTransposed ? size : 1;
      for (let row = 0; row < size; row++) {
        const sourceOffset = (isFlippedY ? size - 1 - row : row) * rowStride;
        const tileOffset = ((top + row) % tileSize) * tileSize;
        for (let column = 0; column < size; column++) {
          const sourceColumn = isFlippedX ? size - 1 - column : column;
          const value = data[sourceOffset + sourceColumn * columnStride];
          tile.data[tileOffset + ((left + column) % tileSize)] +=
            value * window[row] * window[column];
        }
      }
    }
  }
  return tile;
}

/** Returns the factor, near 1, by which to multiply a smooth fill at a pixel of photo resolution. */
export function sampleSkinTexture(
  { width, height, data }: Plane,
  column: number,
  row: number,
): number {
  return 1 + data[(row % height) * width + (column % width)];
}
