import { copyFileRes } from "@dr.pogodin/react-native-fs";
import type { RunModel } from "@facewise/face";
import { loadTensorflowModel, type TfliteModel } from "react-native-fast-tflite";
import { deletePath, getTemporaryPath, toFileUri } from "./file-paths";

/**
 * Loads a model with one float32 input and float32 outputs. `assetUri` comes from
 * `Image.resolveAssetSource`. Calls to the returned function must not overlap.
 */
export async function loadTfliteModel(assetUri: string): Promise<RunModel> {
  const isAndroidResource = !assetUri.includes("://");
  const model = await (isAndroidResource ? loadFromResource(assetUri) : loadFromUrl(assetUri));
  const inputLength = model.inputs[0]?.shape.reduce((product, size) => product * size, 1);

  return async (input) => {
    // The library ignores an input of the wrong size and runs on the previous one.
    if (input.length !== inputLength) {
      throw new RangeError(`input has length ${input.length}, expected ${inputLength}`);
    }
    // `input` can be a view of a larger buffer, and the next run overwrites `outputs`.
    const outputs = await model.run([input.slice().buffer]);
    return outputs.map((output) => new Float32Array(output).slice());
  };
}

function loadFromUrl(url: string): Promise<TfliteModel> {
  // The URL of an asset in another workspace contains "[metro-watchFolders]". Brackets are not
  // valid in a URL path, and iOS versions differ in how they parse them.
  const encodedUrl = url.replace(/[[\]]/g, encodeURIComponent);
  // No delegate: the models are small, and the GPU delegate fails on some devices.
  return loadTensorflowModel({ url: encodedUrl }, []);
}

/** Android release builds store assets as raw resources, which fast-tflite 3.0.1 cannot open. */
async function loadFromResource(resourceName: string): Promise<TfliteModel> {
  const fileName = `${resourceName}.tflite`;
  const path = getTemporaryPath(fileName);
  try {
    await copyFileRes(fileName, path);
    return await loadFromUrl(toFileUri(path));
  } finally {
    await deletePath(path);
  }
}
