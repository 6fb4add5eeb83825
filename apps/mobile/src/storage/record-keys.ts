export const INSTALL_KEY = "install";
export const PREFERENCES_KEY = "preferences";

export const ANALYSIS_KEY_PREFIX = "analysis:";
export const LANDMARKS_KEY_PREFIX = "landmarks:";
export const PREVIEW_KEY_PREFIX = "preview:";

export function getAnalysisKey(analysisId: string): string {
  return ANALYSIS_KEY_PREFIX + analysisId;
}

export function getLandmarksKey(analysisId: string): string {
  return LANDMARKS_KEY_PREFIX + analysisId;
}

export function getPreviewKeyPrefix(analysisId: string): string {
  return `${PREVIEW_KEY_PREFIX}${analysisId}:`;
}

export function getPreviewKey(preview: { id: string; analysisId: string }): string {
  return getPreviewKeyPrefix(preview.analysisId) + preview.id;
}

export function getRecordId(key: string): string {
  return key.slice(key.lastIndexOf(":") + 1);
}

/** Returns the name, in the `FileStore`, of the image of an analysis or preview. */
export function getImageFileName(recordId: string): string {
  return `${recordId}.jpg`;
}

/** Returns the record ID that starts `fileName`. */
export function getFileRecordId(fileName: string): string {
  return fileName.split(".")[0];
}
