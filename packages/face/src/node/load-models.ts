import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { compileFunction } from "node:vm";
import { createLiteRtModel, loadLiteRt } from "../litert";
import type { FaceModels, RunModel } from "../types";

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

/**
 * LiteRT's loader supports browsers and web workers only, so this provides the two web worker
 * globals that it uses: `self` and `importScripts`. The Emscripten script supports Node.
 */
async function loadRuntime(): Promise<void> {
  const require = createRequire(import.meta.url);
  const wasmDirectory = join(dirname(require.resolve("@litertjs/core/package.json")), "wasm");
  const importScripts = (scriptPath: string) => {
    const source = `${readFileSync(scriptPath, "utf8")}\nself.ModuleFactory = ModuleFactory;`;
    const script = compileFunction(source, ["require", "__dirname", "__filename"]);
    Reflect.apply(script, undefined, [require, wasmDirectory, scriptPath]);
  };

  Object.assign(globalThis, { self: globalThis, importScripts });
  try {
    await loadLiteRt(wasmDirectory);
  } finally {
    Reflect.deleteProperty(globalThis, "importScripts");
  }
}
