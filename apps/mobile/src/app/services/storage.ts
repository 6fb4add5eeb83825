/**
 * The most keys that `getMany` and `removeMany` accept. AsyncStorage binds each key as one SQL
 * variable, and this is SQLite's limit up to Android 11.
 */
export const MAX_BATCH_KEY_COUNT = 999;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface DownloadRequest {
  readonly url: string;
  readonly headers: Record<string, string>;
  readonly fileName: string;
  readonly signal: AbortSignal;
}

/** A file could not be written, typically because the disk is full. */
export class FileWriteError extends Error {
  override readonly name = "FileWriteError";
}

/** One private directory of photos, excluded from backups. Its location can change between launches. */
export interface FileStore {
  /** Returns a URI for `Image`. It is valid until the app exits, so records store `fileName`. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  readBase64(fileName: string): Promise<string>;
  /**
   * Creates `fileName` only from a complete response with status 200. Returns the HTTP status.
   * Rejects with `FileWriteError` on a write failure, and with another error on a network failure,
   * an incomplete body or an abort.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Also deletes the copy made for sharing. Resolves when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the copies that the camera, picker, importer and share sheet leave in caches. */
  deleteTemporaryFiles(): Promise<void>;
}
