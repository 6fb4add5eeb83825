/** Writes the app's catalogue pictures and illustrations to apps/mobile/assets. */
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import {
  BEARD_LOOK_IDS,
  FRAME_FINISH_IDS,
  FRAME_LOOK_IDS,
  HAIRCUT_LOOK_IDS,
} from "@facewise/contract";
import { analyzeFace, detectFace } from "@facewise/face";
import { loadFaceModels, readPhoto } from "@facewise/face/node";
import { createMannequinRenderer, renderFramePicture } from "@facewise/renderer";
import { format, resolveConfig } from "prettier";
import sharp from "sharp";
import {
  BEARD_FRAMING,
  FRAME_PICTURE_SIZE,
  HAIRCUT_FRAMINGS,
  ILLUSTRATION_FRAMING,
} from "./framings";

const ASSET_DIRECTORY = join(import.meta.dirname, "../../apps/mobile/assets");
const OVERLAY_DECIMAL_COUNT = 4;

async function writeAsset(relativePath: string, content: Buffer | string): Promise<void> {
  const outputPath = join(ASSET_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
  console.log(`${relativePath}: ${Buffer.byteLength(content)} bytes`);
}

async function writeFramePictures(): Promise<void> {
  for (const lookId of FRAME_LOOK_IDS) {
    for (const finishId of FRAME_FINISH_IDS[lookId]) {
      const picture = await renderFramePicture(lookId, FRAME_PICTURE_SIZE, finishId);
      const quantized = await sharp(picture).png({ palette: true }).toBuffer();
      await writeAsset(`looks/${lookId}-${finishId}.png`, quantized);
    }
  }
}

async function writeBeardPictures(): Promise<void> {
  const renderer = createMannequinRenderer(BEARD_FRAMING);
  for (const beardId of BEARD_LOOK_IDS) {
    await writeAsset(`looks/${beardId}.jpg`, await renderer.renderPicture({ beardId }));
  }
}

async function writeHaircutPictures(): Promise<void> {
  for (const haircutId of HAIRCUT_LOOK_IDS) {
    const renderer = createMannequinRenderer(HAIRCUT_FRAMINGS[haircutId]);
    await writeAsset(`looks/${haircutId}.jpg`, await renderer.renderPicture({ haircutId }));
  }
}

/** Returns the JSON of the `FaceOverlay` that the app's own analysis gives for `picture`. */
async function measureOverlay(picture: Buffer): Promise<string> {
  const outcome = analyzeFace(await detectFace(await readPhoto(picture), await loadFaceModels()));
  if (outcome.status !== "ok") throw new Error(`Mannequin analysis has status=${outcome.status}`);
  const json = JSON.stringify(outcome.overlay, (_, value: unknown) =>
    typeof value === "number" ? Number(value.toFixed(OVERLAY_DECIMAL_COUNT)) : value,
  );
  return format(json, { ...(await resolveConfig(ASSET_DIRECTORY)), parser: "json" });
}

async function writeIllustrations(): Promise<void> {
  const renderer = createMannequinRenderer(ILLUSTRATION_FRAMING);
  const haircutId = "haircut-side-part-quiff";
  const picture = await renderer.renderPicture({ haircutId });
  await writeAsset("illustrations/mannequin.jpg", picture);
  const styledPicture = await renderer.renderPicture({
    haircutId,
    beardId: "beard-heavy-stubble",
    frame: { lookId: "frame-round", finishId: "tortoiseshell" },
  });
  await writeAsset("illustrations/mannequin-styled.jpg", styledPicture);

  await writeAsset("illustrations/mannequin-overlay.json", await measureOverlay(picture));
}

await writeFramePictures();
await writeBeardPictures();
await writeHaircutPictures();
await writeIllustrations();
