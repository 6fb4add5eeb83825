export interface PhotoPicker {
  /**
   * Opens the photo library. Returns the URI of a temporary file, or `undefined` when the user
   * cancels. Rejects when the library fails.
   */
  pickPhoto(): Promise<string | undefined>;
}

/** The source file is not an image that the platform can decode. */
export class UnreadablePhotoError extends Error {
  override readonly name = "UnreadablePhotoError";
}

export interface PhotoImporter {
  /**
   * Writes `sourceUri` to `fileName` in the `FileStore` as an upright JPEG without metadata, with a
   * long edge of at most `MAX_PHOTO_EDGE_PX`. Rejects with `UnreadablePhotoError` when decoding
   * fails, and with another error when writing fails.
   */
  importPhoto(sourceUri: string, fileName: string): Promise<void>;
}
