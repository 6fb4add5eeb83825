import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { FileWriteError } from "../app/services/storage";

export const PHOTO_DIRECTORY_PATH = `${DocumentDirectoryPath}/photos`;

/** The cache directory on Android. On iOS the library's value ends with a slash. */
export const TEMPORARY_DIRECTORY_PATH = TemporaryDirectoryPath.replace(/\/$/, "");

export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY_PATH}/${fileName}`;
}

export function getTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY_PATH}/${fileName}`;
}

/** Returns the path of the copy of `fileName` that Android's share sheet reads. */
export function getSharedCopyPath(fileName: string): string {
  return getTemporaryPath(`facewise-${fileName}`);
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ""));
}

/** Also resolves when the directory exists. Android's manifest excludes it from backups there. */
export function createPhotoDirectory(): Promise<void> {
  return mkdir(PHOTO_DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}

/** Also resolves when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android has no error code for a missing file.
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Renames the complete file at `temporaryPath`, so `fileName` never holds partial content. */
export async function moveToPhotoDirectory(temporaryPath: string, fileName: string): Promise<void> {
  const photoPath = getPhotoPath(fileName);
  try {
    await createPhotoDirectory();
    // iOS does not move onto an existing file.
    await deletePath(photoPath);
    await moveFile(temporaryPath, photoPath);
  } catch (error) {
    throw new FileWriteError(`Failed to move ${temporaryPath} to ${photoPath}`, { cause: error });
  }
}
