import { Mutex } from "async-mutex";
import type { ZodType } from "zod";
import { MAX_BATCH_KEY_COUNT, type KeyValueStore } from "../app/services/storage";

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) }, (_, batchIndex) =>
    keys.slice(batchIndex * MAX_BATCH_KEY_COUNT, (batchIndex + 1) * MAX_BATCH_KEY_COUNT),
  );
}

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
    const keyBatches = splitIntoBatches(await this.listKeys(keyPrefix));
    const batches = await Promise.all(keyBatches.map((keys) => this.store.getMany(keys)));
    return batches
      .flatMap((jsonByKey) => Object.values(jsonByKey))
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
    return this.writeMutex.runExclusive(async () => {
      for (const batch of splitIntoBatches(keys)) await this.store.removeMany(batch);
    });
  }

  deleteAllRecords(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.store.clear());
  }
}
