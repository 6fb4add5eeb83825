import type { KeyValueStore } from "../../src/app/services/storage";

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** Every key that has been read, in order. */
  readonly readKeys: string[] = [];
  /** `setItem` rejects for each key that starts with this value. */
  failingKeyPrefix: string | undefined;

  getItem = jest.fn(async (key: string) => this.readValue(key));

  getMany = jest.fn(async (keys: string[]) =>
    Object.fromEntries(keys.map((key) => [key, this.readValue(key)])),
  );

  setItem = jest.fn(async (key: string, value: string) => {
    if (this.failingKeyPrefix !== undefined && key.startsWith(this.failingKeyPrefix)) {
      throw new Error(`No space left to write key "${key}"`);
    }
    this.entries.set(key, value);
  });

  removeMany = jest.fn(async (keys: string[]) => keys.forEach((key) => this.entries.delete(key)));

  getAllKeys = jest.fn(async () => [...this.entries.keys()]);

  clear = jest.fn(async () => this.entries.clear());

  private readValue(key: string) {
    this.readKeys.push(key);
    return this.entries.get(key) ?? null;
  }
}
