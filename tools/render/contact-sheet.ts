/** Labelled tiles at the width of a phone screen, framed on the head. */
import { mkdir } from "node:fs/promises";
import { dirname, format, parse } from "node:path";
import { detectLandmarks, type FaceModels } from "@facewise/face";
import { readPhoto } from "@facewise/face/node";
import sharp, { type Region } from "sharp";

const TILE_WIDTH_PX = 390;
const PICTURE_HEIGHT_PX = 460;
const LABEL_HEIGHT_PX = 24;
const TILE_HEIGHT_PX = PICTURE_HEIGHT_PX + LABEL_HEIGHT_PX;
const COLUMN_COUNT = 4;
const TILES_PER_PAGE = 24;
/** Leaves room for the widest haircut. */
const CROP_WIDTH_PER_FACE_WIDTH = 2;
/** The face's centre lies this far down the crop, which leaves room for hair above it. */
const FACE_CENTER_FRACTION = 0.55;

/** Returns the part of the upright photo to show: the head, or everything if there is not one. */
export async function findHeadRegion(photo: Uint8Array, models: FaceModels): Promise<Region> {
  const pixels = await readPhoto(photo);
  const { points } = await detectLandmarks(pixels, models);
  if (!points) return { left: 0, top: 0, width: pixels.width, height: pixels.height };

  const [minX, maxX] = getExtent(points.map((point) => point.x));
  const [minY, maxY] = getExtent(points.map((point) => point.y));
  const aspectRatio = TILE_WIDTH_PX / PICTURE_HEIGHT_PX;
  const preferredWidth = CROP_WIDTH_PER_FACE_WIDTH * (maxX - minX);
  const width = Math.floor(Math.min(preferredWidth, pixels.width, pixels.height * aspectRatio));
  const height = Math.floor(width / aspectRatio);
  return {
    left: clampOffset((minX + maxX - width) / 2, pixels.width - width),
    top: clampOffset((minY + maxY) / 2 - FACE_CENTER_FRACTION * height, pixels.height - height),
    width,
    height,
  };
}

function getExtent(values: readonly number[]): [min: number, max: number] {
  return [Math.min(...values), Math.max(...values)];
}

function clampOffset(offset: number, maxOffset: number): number {
  return Math.round(Math.min(Math.max(offset, 0), maxOffset));
}

function createLabelSvg(label: string): Buffer {
  const text = label.replace(/[^\w ]/gu, (character) => `&#${character.codePointAt(0)};`);
  return Buffer.from(
    `<svg width="${TILE_WIDTH_PX}" height="${LABEL_HEIGHT_PX}">` +
      `<text x="6" y="17" font-family="sans-serif" font-size="14" fill="white">${text}</text></svg>`,
  );
}

export async function createTile(
  picture: Uint8Array,
  region: Region,
  label: string,
): Promise<Buffer> {
  const { width, height, data } = await readPhoto(picture);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extract(region)
    .resize(TILE_WIDTH_PX, PICTURE_HEIGHT_PX)
    .extend({ bottom: LABEL_HEIGHT_PX, background: "black" })
    .composite([{ input: createLabelSvg(label), gravity: "south" }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Writes the first page to `path` and further pages beside it, as `name-2.jpg` and so on. */
export async function writeContactSheet(path: string, tiles: readonly Buffer[]): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const { dir, name, ext } = parse(path);
  for (let pageIndex = 0; pageIndex * TILES_PER_PAGE < tiles.length; pageIndex++) {
    const pageTiles = tiles.slice(pageIndex * TILES_PER_PAGE, (pageIndex + 1) * TILES_PER_PAGE);
    const width = Math.min(pageTiles.length, COLUMN_COUNT) * TILE_WIDTH_PX;
    const height = Math.ceil(pageTiles.length / COLUMN_COUNT) * TILE_HEIGHT_PX;
    const overlays = pageTiles.map((input, index) => ({
      input,
      left: (index % COLUMN_COUNT) * TILE_WIDTH_PX,
      top: Math.floor(index / COLUMN_COUNT) * TILE_HEIGHT_PX,
    }));
    await sharp({ create: { width, height, channels: 3, background: "black" } })
      .composite(overlays)
      .toFile(pageIndex === 0 ? path : format({ dir, name: `${name}-${pageIndex + 1}`, ext }));
  }
}
