import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join, sep } from "node:path";
import {
  analyzeFace,
  detectFace,
  type FaceGeometry,
  type FaceModels,
  type PixelBuffer,
} from "@facewise/face";
import { createLumaSampler, toFaceGeometry } from "@facewise/face/evaluation";
import { loadFaceModels, readPhoto } from "@facewise/face/node";
import sharp, { type Sharp } from "sharp";
import { isInPopulation, type Sample } from "./dataset";
import { computeQuantile } from "./statistics";
import { parseTemplate } from "./template";

const SET_PATH_PATTERN = /^(labelled|london|portraits|pose)\//;
const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/i;

/** Detects the face in each photo of the dataset in `directory`; see docs/measurement.md. */
export async function loadSamples(directory: string): Promise<Sample[]> {
  const paths = (await readdir(directory, { recursive: true }))
    .map((path) => path.replaceAll(sep, "/"))
    .filter((path) => SET_PATH_PATTERN.test(path) && PHOTO_EXTENSION_PATTERN.test(path))
    .sort();
  const models = await loadFaceModels();
  const samples: Sample[] = [];
  for (const path of paths) {
    samples.push(await loadSample(directory, path, models));
  }
  return samples;
}

async function loadSample(directory: string, path: string, models: FaceModels): Promise<Sample> {
  const photoPath = join(directory, path);
  const pixels = await readPhoto(photoPath).catch(() => undefined);
  const face = pixels && (await detectAcceptedFace(pixels, models));
  if (!face || !isInPopulation({ path })) return { path, face };

  const mirroredPixels = await transformPixels(pixels, (image) => image.flop());
  const halfWidth = Math.round(pixels.width / 2);
  const halfSizePixels = await transformPixels(pixels, (image) => image.resize(halfWidth));
  return {
    path,
    face,
    mirroredFace: await detectAcceptedFace(mirroredPixels, models),
    halfSizeFace: await detectAcceptedFace(halfSizePixels, models),
    reference: await loadReference(photoPath, pixels, face),
  };
}

async function detectAcceptedFace(
  pixels: PixelBuffer,
  models: FaceModels,
): Promise<FaceGeometry | undefined> {
  const detection = await detectFace(pixels, models);
  if (!detection.face || analyzeFace(detection).status !== "ok") return undefined;
  return toFaceGeometry(detection.face, detection);
}

async function transformPixels(
  pixels: PixelBuffer,
  transform: (image: Sharp) => Sharp,
): Promise<PixelBuffer> {
  const { width, height } = pixels;
  const image = sharp(pixels.data, { raw: { width, height, channels: 4 } });
  const { data, info } = await transform(image).raw().toBuffer({ resolveWithObject: true });
  return { ...pixels, data, width: info.width, height: info.height };
}

async function loadReference(
  photoPath: string,
  pixels: PixelBuffer,
  face: FaceGeometry,
): Promise<Sample["reference"]> {
  const templatePath = photoPath.replace(PHOTO_EXTENSION_PATTERN, ".tem");
  if (!existsSync(templatePath)) return undefined;

  const { autoOrient: originalSize } = await sharp(photoPath).metadata();
  const scale = pixels.width / originalSize.width;
  const sampleLuma = createLumaSampler(pixels);
  const landmarkLumas = face.points.map(({ x, y }) => sampleLuma(x, y));
  return {
    templatePoints: parseTemplate(await readFile(templatePath, "utf8"), scale),
    skinLuma: computeQuantile(landmarkLumas, 0.5),
  };
}
