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

/** One private directory of photos, excluded from backups. Its location can change between launches. */
export interface FileStore {
  /** Returns a URI for `Image`. It is valid until the app exits, so records store `fileName`. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  readBase64(fileName: string): Promise<string>;
  /**
   * Creates `fileName` only from a complete response with status 200. Returns the HTTP status.
   * Rejects on a network or write failure, an incomplete body or an abort.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Also resolves when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the copies that the camera, picker, importer and share sheet leave in caches. */
  deleteTemporaryFiles(): Promise<void>;
}
