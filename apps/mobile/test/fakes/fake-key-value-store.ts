import { MAX_BATCH_KEY_COUNT, type KeyValueStore } from "../../src/app/services/storage";

function assertBatchSize(keys: string[]) {
  if (keys.length > MAX_BATCH_KEY_COUNT) throw new Error(`Too many SQL variables: ${keys.length}`);
}

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** Every key that has been read, in order. */
  readonly readKeys: string[] = [];
  /** `setItem` rejects for each key that starts with this value. */
  failingKeyPrefix: string | undefined;

  getItem = jest.fn(async (key: string) => this.readValue(key));

  getMany = jest.fn(async (keys: string[]) => {
    assertBatchSize(keys);
    return Object.fromEntries(keys.map((key) => [key, this.readValue(key)]));
  });

  setItem = jest.fn(async (key: string, value: string) => {
    if (this.failingKeyPrefix !== undefined && key.startsWith(this.failingKeyPrefix)) {
      throw new Error(`No space left to write key "${key}"`);
    }
    this.entries.set(key, value);
  });

  removeMany = jest.fn(async (keys: string[]) => {
    assertBatchSize(keys);
    keys.forEach((key) => this.entries.delete(key));
  });

  getAllKeys = jest.fn(async () => [...this.entries.keys()]);

  clear = jest.fn(async () => this.entries.clear());

  private readValue(key: string) {
    this.readKeys.push(key);
    return this.entries.get(key) ?? null;
  }
}
