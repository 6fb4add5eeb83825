import {
  analyzeFace,
  detectFace,
  type FaceMetrics,
  type FaceModels,
  type FaceShape,
} from "@facewise/face";
import { readPhoto } from "@facewise/face/node";

export type PhotoResult =
  | ({ readonly status: "ok"; readonly shape: FaceShape } & FaceMetrics)
  | { readonly status: "no_face" | "multiple_faces" | "not_frontal" | "unreadable_photo" };

/** Analyses `source`, a path or the file's bytes. The metrics are the scores that the app shows. */
export async function analyzePhoto(
  source: string | Uint8Array,
  models: FaceModels,
): Promise<PhotoResult> {
  const pixels = await readPhoto(source).catch(() => undefined);
  if (!pixels) return { status: "unreadable_photo" };

  const outcome = analyzeFace(await detectFace(pixels, models));
  if (outcome.status !== "ok") return outcome;

  const { shape, lengthWidthRatio, jawCheekRatio, foreheadCheekRatio, jawAngleDeg } =
    outcome.analysis;
  return { status: "ok", shape, lengthWidthRatio, jawCheekRatio, foreheadCheekRatio, jawAngleDeg };
}
