import { createStore, del, entries, get, set } from "idb-keyval";
import type { DownloadRequest, FileStore } from "../../../apps/mobile/src/app/services/storage";
import { assertStorageWritable } from "./storage-switch";

const store = createStore("facewise-files", "files");
const temporaryUris: string[] = [];

/** Returns a URI for `blob` that `deleteTemporaryFiles` revokes. */
export function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.push(uri);
  return uri;
}

/** Files in IndexedDB. Their object URLs change on each load, as a phone's paths can. */
export class BrowserFileStore implements FileStore {
  private readonly urisByFileName = new Map<string, string>();

  static async open(): Promise<BrowserFileStore> {
    const fileStore = new BrowserFileStore();
    for (const [fileName, blob] of await entries<string, Blob>(store)) {
      fileStore.urisByFileName.set(fileName, URL.createObjectURL(blob));
    }
    return fileStore;
  }

  getUri(fileName: string): string {
    return this.urisByFileName.get(fileName) ?? "data:,missing";
  }

  async listFileNames(): Promise<string[]> {
    return [...this.urisByFileName.keys()];
  }

  async readBase64(fileName: string): Promise<string> {
    const blob = await get<Blob>(fileName, store);
    if (!blob) throw new Error(`No file is named ${fileName}`);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  }

  async writeFile(fileName: string, blob: Blob): Promise<void> {
    assertStorageWritable();
    await set(fileName, blob, store);
    this.urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  async downloadFile({ url, headers, fileName, signal }: DownloadRequest): Promise<number> {
    const response = await fetch(url, { headers, signal });
    if (response.status === 200) await this.writeFile(fileName, await response.blob());
    return response.status;
  }

  async deleteFile(fileName: string): Promise<void> {
    await del(fileName, store);
    URL.revokeObjectURL(this.getUri(fileName));
    this.urisByFileName.delete(fileName);
  }

  async deleteTemporaryFiles(): Promise<void> {
    for (const uri of temporaryUris.splice(0)) URL.revokeObjectURL(uri);
  }
}
