import { copyFile } from "@dr.pogodin/react-native-fs";
import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { PermissionsAndroid, Platform } from "react-native";
import Share from "react-native-share";
import { sharing as androidSharing } from "../sharing.android";
import { sharing as iosSharing } from "../sharing.ios";

jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@react-native-camera-roll/camera-roll", () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/documents",
  TemporaryDirectoryPath: "/cache",
  copyFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe("Android", () => {
  function mockDevice({ apiLevel, permissionResult }) {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(permissionResult);
  }

  it("shares a copy in the cache directory", async () => {
    await androidSharing.shareImage("a.jpg");

    expect(copyFile).toHaveBeenCalledWith("/documents/photos/a.jpg", "/cache/facewise-a.jpg");
    expect(Share.open.mock.lastCall[0].url).toBe("file:///cache/facewise-a.jpg");
  });

  it("saves without a permission request on API 29", async () => {
    mockDevice({ apiLevel: 29 });

    expect(await androidSharing.saveImageToPhotos("a.jpg")).toBe("saved");
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it("saves on API 28 when the permission is granted", async () => {
    mockDevice({ apiLevel: 28, permissionResult: "granted" });

    await androidSharing.saveImageToPhotos("a.jpg");

    expect(CameraRoll.saveAsset.mock.lastCall[0]).toBe("file:///documents/photos/a.jpg");
  });

  it("saves nothing on API 28 when the permission is denied", async () => {
    mockDevice({ apiLevel: 28, permissionResult: "never_ask_again" });

    expect(await androidSharing.saveImageToPhotos("a.jpg")).toBe("permission_denied");
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  });
});

describe("iOS", () => {
  it.each([
    ["saved", { success: true, message: "com.apple.UIKit.activity.SaveToCameraRoll" }],
    ["cancelled", { success: false, message: "com.apple.UIKit.activity.SaveToCameraRoll" }],
    ["cancelled", { success: true, message: "com.apple.mobilenotes.SharingExtension" }],
  ])("returns %s for the share result %j", async (expectedOutcome, shareResult) => {
    Share.open.mockResolvedValue(shareResult);

    expect(await iosSharing.saveImageToPhotos("a.jpg")).toBe(expectedOutcome);
  });
});
