import { VisionCamera } from "react-native-vision-camera";
import { camera } from "../camera";

jest.mock("react-native-vision-camera", () => ({ VisionCamera: {} }));
jest.mock("@dr.pogodin/react-native-fs", () => ({ TemporaryDirectoryPath: "/cache" }));

it.each([true, false])("returns the prompt's result %s while undecided", async (isGranted) => {
  VisionCamera.cameraPermissionStatus = "not-determined";
  VisionCamera.requestCameraPermission = async () => isGranted;

  expect(await camera.requestPermission()).toBe(isGranted);
});

it.each([
  ["authorized", true],
  ["denied", false],
  ["restricted", false],
])("shows no prompt for the status %s and returns %s", async (status, expectedIsGranted) => {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission = jest.fn();

  expect(await camera.requestPermission()).toBe(expectedIsGranted);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
