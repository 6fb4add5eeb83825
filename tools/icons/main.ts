/** Generates the app icons and splash images of both platforms from assets/brand/mark.svg. */
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import {
  centerImage,
  createBackground,
  createMonochromeMark,
  createOpaqueIcon,
  createTile,
} from "./icon-images";

const APP_DIRECTORY = path.resolve(import.meta.dirname, "../../apps/mobile");
const ANDROID_RESOURCE_DIRECTORY = "android/app/src/main/res";
const IOS_ASSET_DIRECTORY = "ios/Facewise/Images.xcassets";

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_LAYER_SIZE_DP = 108;
/** A launcher's mask shows at most this much of each layer. */
const ADAPTIVE_VIEWPORT_SIZE_DP = 72;
const ANDROID_SPLASH_CANVAS_SIZE_DP = 288;
/** Fits the 192 dp circle to which Android crops the splash image. */
const SPLASH_LOGO_SIZE_DP = 120;

async function writeImage(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(relativePath);
}

const mark = await readFile(path.join(APP_DIRECTORY, "assets/brand/mark.svg"));
const tile = await createTile(mark);
const monochromeMark = await createMonochromeMark(mark);

await writeImage(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/app-icon.png`, createOpaqueIcon(mark));
for (const scale of IOS_SCALES) {
  await writeImage(
    `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/splash-logo@${scale}x.png`,
    sharp(tile).resize(SPLASH_LOGO_SIZE_DP * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const layerSizePx = ADAPTIVE_LAYER_SIZE_DP * scale;
  const viewportSizePx = ADAPTIVE_VIEWPORT_SIZE_DP * scale;

  await writeImage(
    `${mipmapDirectory}/ic_launcher.png`,
    sharp(tile).resize(LEGACY_ICON_SIZE_DP * scale),
  );
  await writeImage(`${mipmapDirectory}/ic_launcher_background.png`, createBackground(layerSizePx));
  await writeImage(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    centerImage(mark, viewportSizePx, layerSizePx),
  );
  await writeImage(
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
    centerImage(monochromeMark, viewportSizePx, layerSizePx),
  );
  await writeImage(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/splash_logo.png`,
    centerImage(tile, SPLASH_LOGO_SIZE_DP * scale, ANDROID_SPLASH_CANVAS_SIZE_DP * scale),
  );
}
