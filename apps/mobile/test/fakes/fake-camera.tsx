import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import type { Camera, CameraViewProps } from "../../src/app/services/camera";
import type { FakeFileStore } from "./fake-file-store";
import { createPhoto } from "./fake-photos";

/** While it is active, the view has the test ID `front-camera` or `back-camera`. */
export function createFakeCamera(fileStore: FakeFileStore) {
  const camera = {
    isPermissionGranted: true,
    availableFacings: ["front", "back"],
    hasPermission: (): boolean => camera.isPermissionGranted,
    requestPermission: jest.fn(async (): Promise<boolean> => camera.isPermissionGranted),
    capturePhoto: jest.fn(async () => fileStore.createTemporaryFile(createPhoto())),
    View: FakeCameraView,
  };

  function FakeCameraView({ ref, facing, isActive, onReady, onUnavailable }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    useEffect(() => {
      if (camera.availableFacings.includes(facing)) onReady();
      else onUnavailable();
    }, [facing, onReady, onUnavailable]);
    return isActive ? <View testID={`${facing}-camera`} /> : null;
  }

  return camera satisfies Camera;
}
