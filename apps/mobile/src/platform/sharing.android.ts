import { copyFile } from "@dr.pogodin/react-native-fs";
import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { PermissionsAndroid, Platform } from "react-native";
import Share from "react-native-share";
import type { Sharing } from "../app/services/device";
import { getPhotoPath, getSharedCopyPath, toFileUri } from "./file-paths";

/** From this API level, MediaStore accepts new images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const sharing: Sharing = {
  async shareImage(fileName) {
    // The library's FileProvider serves only the cache directory. The receiving app reads the copy
    // after `Share.open` resolves, so it stays until the `FileStore` deletes it.
    const copyPath = getSharedCopyPath(fileName);
    await copyFile(getPhotoPath(fileName), copyPath);
    await Share.open({ url: toFileUri(copyPath), type: "image/jpeg", failOnCancel: false });
  },

  async saveImageToPhotos(fileName) {
    if (!(await requestWritePermission())) {
      return "permission_denied";
    }
    await CameraRoll.saveAsset(toFileUri(getPhotoPath(fileName)), { type: "photo" });
    return "saved";
  },
};

async function requestWritePermission(): Promise<boolean> {
  if (Number(Platform.Version) >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
  return result === "granted";
}
