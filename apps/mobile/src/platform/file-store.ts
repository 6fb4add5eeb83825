import { readdir, readFile } from "@dr.pogodin/react-native-fs";
import type { DownloadRequest, FileStore } from "../app/services/storage";
import { downloadToPath, HTTP_STATUS_OK } from "./file-download";
import {
  createPhotoDirectory,
  deletePath,
  getPhotoPath,
  getSharedCopyPath,
  getTemporaryPath,
  moveToPhotoDirectory,
  PHOTO_DIRECTORY_PATH,
  TEMPORARY_DIRECTORY_PATH,
  toFileUri,
} from "./file-paths";

/**
 * The temporary directory also holds files that the system and other libraries have open. Android's
 * picker keeps the source's extension, so its copies are matched by prefix.
 */
const TEMPORARY_IMAGE_PATTERN = /^rn_image_picker_lib_temp_|\.(gif|heic|jpe?g|png)$/i;

export function createFileStore(): FileStore {
  const activeDownloadPaths = new Set<string>();
  let downloadCount = 0;

  async function listFileNames(): Promise<string[]> {
    await createPhotoDirectory();
    return readdir(PHOTO_DIRECTORY_PATH);
  }

  async function downloadFile(request: DownloadRequest): Promise<number> {
    downloadCount += 1;
    const downloadPath = getTemporaryPath(`download-${downloadCount}.jpg`);
    activeDownloadPaths.add(downloadPath);
    try {
      const statusCode = await downloadToPath(request, downloadPath);
      if (statusCode === HTTP_STATUS_OK) {
        await moveToPhotoDirectory(downloadPath, request.fileName);
      }
      return statusCode;
    } finally {
      activeDownloadPaths.delete(downloadPath);
      await deletePath(downloadPath);
    }
  }

  async function deleteFile(fileName: string): Promise<void> {
    await Promise.all([getPhotoPath(fileName), getSharedCopyPath(fileName)].map(deletePath));
  }

  async function deleteTemporaryFiles(): Promise<void> {
    const fileNames = await readdir(TEMPORARY_DIRECTORY_PATH);
    const paths = fileNames
      .filter((fileName) => TEMPORARY_IMAGE_PATTERN.test(fileName))
      .map(getTemporaryPath)
      .filter((path) => !activeDownloadPaths.has(path));
    await Promise.all(paths.map(deletePath));
  }

  return {
    getUri: (fileName) => toFileUri(getPhotoPath(fileName)),
    listFileNames,
    readBase64: (fileName) => readFile(getPhotoPath(fileName), "base64"),
    downloadFile,
    deleteFile,
    deleteTemporaryFiles,
  };
}
