import { useEffect, useEffectEvent, useImperativeHandle } from "react";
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
    /** The callbacks of the mounted view, through which a test reports the system's events. */
    viewCallbacks: undefined as Pick<CameraViewProps, "onReady" | "onInterrupted"> | undefined,
  };

  function FakeCameraView({ ref, facing, isActive, ...callbacks }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    const openCamera = useEffectEvent(() => {
      camera.viewCallbacks = callbacks;
      if (camera.availableFacings.includes(facing)) callbacks.onReady();
      else callbacks.onUnavailable();
    });
    useEffect(() => openCamera(), [facing]);
    return isActive ? <View testID={`${facing}-camera`} /> : null;
  }

  return camera satisfies Camera;
}
