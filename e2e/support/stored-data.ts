/** Reads and writes the preview's storage through its own stand-ins. */
import type { Page } from "@playwright/test";

const KEY_VALUE_STORE = `(await import("/services/key-value-store.ts")).browserKeyValueStore`;
const FILE_STORE = `(await (await import("/services/file-store.ts")).BrowserFileStore.open())`;

function callStore<Result>(page: Page, store: string, method: string, ...parameters: unknown[]) {
  return page.evaluate<Result>(
    `(async () => ${store}.${method}(...${JSON.stringify(parameters)}))()`,
  );
}

export function listRecordKeys(page: Page) {
  return callStore<string[]>(page, KEY_VALUE_STORE, "getAllKeys");
}

export function listFileNames(page: Page) {
  return callStore<string[]>(page, FILE_STORE, "listFileNames");
}

export async function readFile(page: Page, fileName: string) {
  return Buffer.from(await callStore<string>(page, FILE_STORE, "readBase64", fileName), "base64");
}

export function deleteFile(page: Page, fileName: string) {
  return callStore(page, FILE_STORE, "deleteFile", fileName);
}

export async function readRecord(page: Page, key: string) {
  return JSON.parse(await callStore<string>(page, KEY_VALUE_STORE, "getItem", key)) as object;
}

export function writeRecord(page: Page, key: string, record: object) {
  return callStore(page, KEY_VALUE_STORE, "setItem", key, JSON.stringify(record));
}
