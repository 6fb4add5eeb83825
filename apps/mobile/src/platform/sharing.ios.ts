import Share from "react-native-share";
import type { Sharing } from "../app/services/device";
import { getPhotoPath, toFileUri } from "./file-paths";

const SAVE_IMAGE_ACTIVITY_TYPE = "com.apple.UIKit.activity.SaveToCameraRoll";
const OTHER_ACTIVITY_TYPES = [
  "com.apple.UIKit.activity.AirDrop",
  "com.apple.UIKit.activity.AssignToContact",
  "com.apple.UIKit.activity.CopyToPasteboard",
  "com.apple.UIKit.activity.Mail",
  "com.apple.UIKit.activity.Message",
  "com.apple.UIKit.activity.Print",
];

export const sharing: Sharing = {
  async shareImage(fileName) {
    await openShareSheet(fileName, []);
  },

  // The share sheet's Save Image action needs only add-only access, and requests it itself.
  async saveImageToPhotos(fileName) {
    const { success, message } = await openShareSheet(fileName, OTHER_ACTIVITY_TYPES);
    return success && message === SAVE_IMAGE_ACTIVITY_TYPE ? "saved" : "cancelled";
  },
};

/** The result's `message` is the activity type that the user selected. */
function openShareSheet(fileName: string, excludedActivityTypes: string[]) {
  return Share.open({
    url: toFileUri(getPhotoPath(fileName)),
    excludedActivityTypes,
    failOnCancel: false,
  });
}
