import sharp, { type Sharp } from "sharp";

const BACKGROUND_COLOR = "#0A2029";
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const TILE_CORNER_RADIUS_RATIO = 0.225;
/** Separates the mark's light shapes from its lines in the background colour. */
const MONOCHROME_LUMINANCE_THRESHOLD = 110;

export function createBackground(sizePx: number): Sharp {
  return sharp({
    create: { width: sizePx, height: sizePx, channels: 3, background: BACKGROUND_COLOR },
  });
}

/** The App Store rejects an icon that has an alpha channel. */
export function createOpaqueIcon(mark: Buffer): Sharp {
  return sharp(mark).flatten({ background: BACKGROUND_COLOR });
}

/** Returns a PNG of `mark` on the background, with rounded corners. */
export async function createTile(mark: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(mark).metadata();
  const cornerMask = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${width * TILE_CORNER_RADIUS_RATIO}"/>
  </svg>`;
  return createOpaqueIcon(mark)
    .composite([{ input: Buffer.from(cornerMask), blend: "dest-in" }])
    .png()
    .toBuffer();
}

/** Returns a PNG that is opaque only where `mark` is light. Android tints it for themed icons. */
export async function createMonochromeMark(mark: Buffer): Promise<Buffer> {
  const { data: alphaChannel, info } = await createOpaqueIcon(mark)
    .threshold(MONOCHROME_LUMINANCE_THRESHOLD)
    .toColourspace("b-w")
    .png()
    .toBuffer({ resolveWithObject: true });
  return createBackground(info.width).joinChannel(alphaChannel).png().toBuffer();
}

/** Scales the square `image` to `imageSizePx` and centres it on a transparent square. */
export function centerImage(image: Buffer, imageSizePx: number, canvasSizePx: number): Sharp {
  const marginPx = (canvasSizePx - imageSizePx) / 2;
  return sharp(image).resize(imageSizePx).extend({
    top: marginPx,
    right: marginPx,
    bottom: marginPx,
    left: marginPx,
    background: TRANSPARENT,
  });
}
