import { loadAndCompile, Tensor } from "@litertjs/core";
import type { RunModel } from "../types";

export { loadLiteRt } from "@litertjs/core";

/** Compiles a .tflite file, given as bytes or a URL, for the CPU. Await `loadLiteRt` first. */
export async function createLiteRtModel(source: Uint8Array | string): Promise<RunModel> {
  const model = await loadAndCompile(source, { accelerator: "wasm" });
  const inputShape = Array.from(model.getInputDetails()[0].shape);

  return async (input) => {
    const inputTensor = new Tensor(input, inputShape);
    try {
      const outputTensors = await model.run([inputTensor]);
      return outputTensors.map(copyAndDeleteTensor);
    } finally {
      inputTensor.delete();
    }
  };
}

function copyAndDeleteTensor(tensor: Tensor): Float32Array {
  const values = new Float32Array(tensor.toTypedArray());
  tensor.delete();
  return values;
}
