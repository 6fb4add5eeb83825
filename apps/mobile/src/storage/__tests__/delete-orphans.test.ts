import { FakeFileStore } from "../../../test/fakes/fake-file-store";
import { FakeKeyValueStore } from "../../../test/fakes/fake-key-value-store";
import { deleteOrphans } from "../delete-orphans";
import { RecordStore } from "../record-store";

const OWNED_KEYS = ["install", "preferences", "analysis:a1", "landmarks:a1", "preview:a1:p1"];
const OWNED_FILE_NAMES = ["a1.jpg", "p1.jpg"];

/** Every record is corrupt, since only the keys may decide what is deleted. */
function createStores() {
  const fileStore = new FakeFileStore();
  const keyValueStore = new FakeKeyValueStore();
  for (const key of OWNED_KEYS) keyValueStore.entries.set(key, "{");
  for (const fileName of OWNED_FILE_NAMES) fileStore.files.set(fileName, "image");
  return { fileStore, keyValueStore, recordStore: new RecordStore(keyValueStore) };
}

it("deletes only the files whose ID has no key", async () => {
  const stores = createStores();
  stores.fileStore.files.set("a2.jpg", "image");

  await deleteOrphans(stores);

  expect(await stores.fileStore.listFileNames()).toEqual(OWNED_FILE_NAMES);
});

it("deletes the landmarks and photo of an analysis that was never written", async () => {
  const stores = createStores();
  stores.keyValueStore.entries.set("landmarks:a2", "{}");
  stores.fileStore.files.set("a2.jpg", "image");

  await deleteOrphans(stores);

  expect(await stores.recordStore.listKeys()).toEqual(OWNED_KEYS);
  expect(await stores.fileStore.listFileNames()).toEqual(OWNED_FILE_NAMES);
});

it("deletes no file when listing the keys fails", async () => {
  const stores = createStores();
  stores.keyValueStore.getAllKeys.mockRejectedValueOnce(new Error("Database is locked"));

  await expect(deleteOrphans(stores)).rejects.toThrow("Database is locked");

  expect(await stores.fileStore.listFileNames()).toEqual(OWNED_FILE_NAMES);
});
