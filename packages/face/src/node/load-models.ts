import { readFile } from "node:fs/promises";
import { createLiteRtModel } from "../litert";
import type { FaceModels, RunModel } from "../types";
import { loadRuntime } from "./load-runtime";

const MODEL_DIRECTORY_URL = new URL("../../models/", import.meta.url);

/** LiteRT allows one runtime per thread. */
let runtimePromise: Promise<void> | undefined;

/** Compiles the detector and the mesh model. Call it once per thread and keep the result. */
export async function loadFaceModels(): Promise<FaceModels> {
  return {
    runDetector: await loadModel(new URL("face-detector.tflite", MODEL_DIRECTORY_URL)),
    runMesh: await loadModel(new URL("face-mesh.tflite", MODEL_DIRECTORY_URL)),
  };
}

/** Compiles the .tflite file at `modelPath`, in the main thread or a worker thread. */
export async function loadModel(modelPath: string | URL): Promise<RunModel> {
  runtimePromise ??= loadRuntime();
  await runtimePromise;
  return createLiteRtModel(new Uint8Array(await readFile(modelPath)));
}
