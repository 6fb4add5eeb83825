import type { FaceModels, RunModel } from "@facewise/face";
import detectorAssetId from "@facewise/face/models/face-detector.tflite";
import meshAssetId from "@facewise/face/models/face-mesh.tflite";
import { Image } from "react-native";
import { loadTfliteModel } from "./tflite-model";

export async function loadFaceModels(): Promise<FaceModels> {
  const [runDetector, runMesh] = await Promise.all([
    loadModelAsset(detectorAssetId),
    loadModelAsset(meshAssetId),
  ]);
  return { runDetector, runMesh };
}

function loadModelAsset(assetId: number): Promise<RunModel> {
  const assetUri = Image.resolveAssetSource(assetId)?.uri;
  if (!assetUri) {
    throw new Error(`assetId ${assetId} is not in the asset registry`);
  }
  return loadTfliteModel(assetUri);
}
