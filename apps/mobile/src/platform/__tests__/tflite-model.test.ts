import { copyFileRes, unlink } from "@dr.pogodin/react-native-fs";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { loadTfliteModel } from "../tflite-model";

jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  TemporaryDirectoryPath: "/cache",
  copyFileRes: jest.fn(),
  unlink: jest.fn(),
}));

const MODEL_URL = "file:///app/model.tflite";

/** Returns its input. Like the library, it reuses one output buffer. */
function createIdentityModel() {
  const output = new Float32Array(2);
  return {
    inputs: [{ shape: [1, 2] }],
    async run([inputBuffer]) {
      output.set(new Float32Array(inputBuffer));
      return [output.buffer];
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  loadTensorflowModel.mockResolvedValue(createIdentityModel());
});

it("loads an Android raw resource through a temporary copy", async () => {
  await loadTfliteModel("models_mesh");

  expect(copyFileRes).toHaveBeenCalledWith("models_mesh.tflite", "/cache/models_mesh.tflite");
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: "file:///cache/models_mesh.tflite" }, []);
  expect(unlink).toHaveBeenCalledWith("/cache/models_mesh.tflite");
});

it("encodes only the brackets of an asset URL", async () => {
  await loadTfliteModel("file:///My%20App/[metro-watchFolders]/1/mesh.tflite");

  expect(loadTensorflowModel).toHaveBeenCalledWith(
    { url: "file:///My%20App/%5Bmetro-watchFolders%5D/1/mesh.tflite" },
    [],
  );
});

it("returns outputs that the next run does not overwrite", async () => {
  const runModel = await loadTfliteModel(MODEL_URL);

  const outputs = await runModel(Float32Array.of(1, 2));
  await runModel(Float32Array.of(3, 4));

  expect(outputs).toEqual([Float32Array.of(1, 2)]);
});

it("passes only the elements of an input that is a view", async () => {
  const runModel = await loadTfliteModel(MODEL_URL);

  const outputs = await runModel(Float32Array.of(1, 2, 3, 4).subarray(2));

  expect(outputs).toEqual([Float32Array.of(3, 4)]);
});

it("rejects an input of the wrong length", async () => {
  const runModel = await loadTfliteModel(MODEL_URL);

  await expect(runModel(new Float32Array(3))).rejects.toThrow("input has length 3, expected 2");
});
