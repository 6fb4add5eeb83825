import { clear, createStore, delMany, get, keys, promisifyRequest, set } from "idb-keyval";
import type { KeyValueStore } from "../../../apps/mobile/src/app/services/storage";
import { assertStorageReadable, assertStorageWritable } from "./storage-switch";

const store = createStore("facewise-records", "records");

/** Reads in one query, as SQLite does on a phone. idb-keyval's getMany makes a request per key. */
async function readKeyRange(sortedKeys: string[]): Promise<Map<IDBValidKey, string>> {
  if (sortedKeys.length === 0) return new Map();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, values] = await store("readonly", (objectStore) =>
    Promise.all([
      promisifyRequest(objectStore.getAllKeys(range)),
      promisifyRequest<string[]>(objectStore.getAll(range)),
    ]),
  );
  return new Map(storedKeys.map((key, index) => [key, values[index]]));
}

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  async getMany(recordKeys) {
    const values = await readKeyRange(recordKeys.toSorted());
    return Object.fromEntries(recordKeys.map((key) => [key, values.get(key) ?? null]));
  },
  async setItem(key, value) {
    assertStorageWritable();
    await set(key, value, store);
  },
  removeMany: (recordKeys) => delMany(recordKeys, store),
  async getAllKeys() {
    assertStorageReadable();
    return keys<string>(store);
  },
  clear: () => clear(store),
};
