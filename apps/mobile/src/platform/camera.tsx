import { useImperativeHandle } from "react";
import { StyleSheet } from "react-native";
import {
  Camera as VisionCameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from "react-native-vision-camera";
import type { Camera, CameraViewProps } from "../app/services/camera";
import { toFileUri } from "./file-paths";

/** A front photo is mirrored like the live picture. The importer applies its EXIF orientation. */
function CameraView({
  ref,
  facing,
  isActive,
  onReady,
  onInterrupted,
  onUnavailable,
}: CameraViewProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: "jpeg",
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: "off" }, {});
        return toFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <VisionCameraView
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      // The app is portrait only, so the accelerometer must not rotate the photo.
      orientationSource="interface"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      resizeMode="cover"
      onPreviewStarted={onReady}
      onInterruptionStarted={(reason) => {
        if (reason !== "video-device-not-available-in-background") onInterrupted();
      }}
      onInterruptionEnded={onReady}
      onError={onUnavailable}
    />
  );
}

export const camera: Camera = {
  hasPermission,
  // Android pauses the activity for each request, even when it shows no prompt.
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === "not-determined"
      ? VisionCamera.requestCameraPermission()
      : hasPermission(),
  View: CameraView,
};

function hasPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === "authorized";
}
