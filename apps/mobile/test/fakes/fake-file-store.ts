import type { DownloadRequest, FileStore } from "../../src/app/services/storage";

/** Holds short strings in place of image bytes. */
export class FakeFileStore implements FileStore {
  /** Content by file name. */
  readonly files = new Map<string, string>();
  /** Content by URI. */
  readonly temporaryFiles = new Map<string, string>();
  directoryUri = "file:///container-1/photos/";
  private temporaryFileCount = 0;

  getUri = (fileName: string) => this.directoryUri + fileName;

  listFileNames = jest.fn(async () => [...this.files.keys()]);

  readBase64 = jest.fn(async (fileName: string) => {
    const content = this.files.get(fileName);
    if (content === undefined) throw new Error(`fileName "${fileName}" does not exist`);
    return btoa(content);
  });

  downloadFile = jest.fn(async ({ url, headers, fileName, signal }: DownloadRequest) => {
    const response = await fetch(url, { method: "GET", headers, signal });
    if (response.status === 200) this.files.set(fileName, await response.text());
    return response.status;
  });

  deleteFile = jest.fn(async (fileName: string) => void this.files.delete(fileName));

  deleteTemporaryFiles = jest.fn(async () => this.temporaryFiles.clear());

  /** Returns the URI of the new file. */
  createTemporaryFile(content: string) {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}.jpg`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  /** Returns `undefined` when no stored or temporary file has this `uri`. */
  readUri(uri: string) {
    return this.temporaryFiles.get(uri) ?? this.files.get(uri.replace(this.directoryUri, ""));
  }
}
