import { Platform } from "react-native";
import { launchImageLibrary } from "react-native-image-picker";
import type { PhotoPicker } from "../app/services/photos";

/** The system picker runs in its own process and needs no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // On Android, resizing or converting here would decode the photo at full size; the importer
    // subsamples instead. On iOS, "compatible" makes the system convert RAW photos.
    const response = await launchImageLibrary({
      mediaType: "photo",
      selectionLimit: 1,
      assetRepresentationMode: Platform.OS === "ios" ? "compatible" : "current",
    });
    if (response.didCancel) {
      return undefined;
    }
    if (response.errorCode) {
      throw new Error(`The photo picker failed: ${response.errorMessage ?? response.errorCode}`);
    }

    const asset = response.assets?.[0];
    // iOS returns a URI without a file when loading fails, as for an iCloud photo while offline.
    if (asset?.uri === undefined || asset.fileSize === undefined) {
      throw new Error("The photo picker returned no file");
    }
    return asset.uri;
  },
};
