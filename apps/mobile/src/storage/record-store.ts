import { Mutex } from "async-mutex";
import type { ZodType } from "zod";
import type { KeyValueStore } from "../app/services/storage";

function parseRecord<Value>(json: string | null, schema: ZodType<Value>): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * JSON records, one per key. A record that fails its schema reads as absent and stays in storage.
 * Writes run one at a time, so an update cannot restore a deleted record or undo another update.
 */
export class RecordStore {
  private readonly store: KeyValueStore;
  private readonly writeMutex = new Mutex();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  async listKeys(prefix = ""): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | undefined> {
    return parseRecord(await this.store.getItem(key), schema);
  }

  async readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]> {
    const jsonByKey = await this.store.getMany(await this.listKeys(keyPrefix));
    return Object.values(jsonByKey)
      .map((json) => parseRecord(json, schema))
      .filter((record) => record !== undefined);
  }

  writeRecord(key: string, record: object): Promise<void> {
    return this.writeMutex.runExclusive(() => this.store.setItem(key, JSON.stringify(record)));
  }

  /** Returns the updated record, or `undefined` when `key` has no readable record. */
  updateRecord<Value>(
    key: string,
    schema: ZodType<Value>,
    applyUpdate: (record: Value) => Value,
  ): Promise<Value | undefined> {
    return this.writeMutex.runExclusive(async () => {
      const record = await this.readRecord(key, schema);
      if (record === undefined) return undefined;
      const updatedRecord = applyUpdate(record);
      await this.store.setItem(key, JSON.stringify(updatedRecord));
      return updatedRecord;
    });
  }

  deleteRecords(keys: string[]): Promise<void> {
    return this.writeMutex.runExclusive(() => this.store.removeMany(keys));
  }

  deleteAllRecords(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.store.clear());
  }
}
