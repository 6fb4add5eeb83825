import { clear, createStore, delMany, get, getMany, keys, set } from "idb-keyval";
import type { KeyValueStore } from "../../../apps/mobile/src/app/services/storage";
import { assertStorageReadable, assertStorageWritable } from "./storage-switch";

const store = createStore("facewise-records", "records");

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  async getMany(recordKeys) {
    const values = await getMany<string | undefined>(recordKeys, store);
    return Object.fromEntries(recordKeys.map((key, index) => [key, values[index] ?? null]));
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
