import fc from "fast-check";
import * as z from "zod";
import { FakeKeyValueStore } from "../../../test/fakes/fake-key-value-store";
import { RecordStore } from "../record-store";

fc.configureGlobal({ seed: 1 });

const counterSchema = z.object({ count: z.int() });
const incrementCounter = ({ count }: { count: number }) => ({ count: count + 1 });

function createStores(jsonByKey: Record<string, string> = {}) {
  const keyValueStore = new FakeKeyValueStore();
  for (const [key, json] of Object.entries(jsonByKey)) keyValueStore.entries.set(key, json);
  return { keyValueStore, recordStore: new RecordStore(keyValueStore) };
}

it("reads back any text that it wrote", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "binary" }), async (text) => {
      const { recordStore } = createStores();

      await recordStore.writeRecord("a", { text });

      expect(await recordStore.readRecord("a", z.object({ text: z.string() }))).toEqual({ text });
    }),
  );
});

it("reads only the records under keyPrefix", async () => {
  const { recordStore } = createStores({ "a:1": '{"count":1}', "b:a:2": '{"count":2}' });

  expect(await recordStore.readRecords("a:", counterSchema)).toEqual([{ count: 1 }]);
});

describe.each([0, 999, 1_000, 2_000])("with %i records", (recordCount) => {
  const counters = Array.from({ length: recordCount }, (_, count) => ({ count }));
  const jsonByKey = Object.fromEntries(
    counters.map((counter) => [`a:${counter.count}`, JSON.stringify(counter)]),
  );

  it("reads all of them", async () => {
    const { recordStore } = createStores(jsonByKey);

    expect(await recordStore.readRecords("a:", counterSchema)).toEqual(counters);
  });

  it("deletes all of them", async () => {
    const { recordStore } = createStores(jsonByKey);

    await recordStore.deleteRecords(Object.keys(jsonByKey));

    expect(await recordStore.listKeys()).toEqual([]);
  });
});

describe("a corrupt record", () => {
  const corruptJsonArbitrary = fc.oneof(fc.string(), fc.json());

  it("does not hide the other records", async () => {
    await fc.assert(
      fc.asyncProperty(corruptJsonArbitrary, async (json) => {
        const { recordStore } = createStores({ "a:1": json, "a:2": '{"count":2}' });

        expect(await recordStore.readRecords("a:", counterSchema)).toEqual([{ count: 2 }]);
      }),
    );
  });

  it("is left unchanged by an update", async () => {
    await fc.assert(
      fc.asyncProperty(corruptJsonArbitrary, async (json) => {
        const { keyValueStore, recordStore } = createStores({ a: json });

        await recordStore.updateRecord("a", counterSchema, incrementCounter);

        expect(keyValueStore.entries.get("a")).toBe(json);
      }),
    );
  });
});

it("rejects a failed read instead of reporting the record as absent", async () => {
  const { keyValueStore, recordStore } = createStores();
  keyValueStore.getItem.mockRejectedValueOnce(new Error("Database is locked"));

  await expect(recordStore.readRecord("a", counterSchema)).rejects.toThrow("Database is locked");
});

it("accepts a write after a failed write", async () => {
  const { keyValueStore, recordStore } = createStores();
  keyValueStore.failingKeyPrefix = "a";

  await expect(recordStore.writeRecord("a", { count: 1 })).rejects.toThrow("No space left");
  await recordStore.writeRecord("b", { count: 2 });

  expect(await recordStore.listKeys()).toEqual(["b"]);
});

it("does not restore a deleted record on an update", async () => {
  const { recordStore } = createStores({ a: '{"count":1}' });

  await Promise.all([
    recordStore.updateRecord("a", counterSchema, incrementCounter),
    recordStore.deleteRecords(["a"]),
    recordStore.updateRecord("a", counterSchema, incrementCounter),
  ]);

  expect(await recordStore.listKeys()).toEqual([]);
});

it("gives concurrent operations the result of running them in call order", async () => {
  const operationArbitrary = fc.constantFrom<(store: RecordStore) => Promise<unknown>>(
    (store) => store.writeRecord("a", { count: 100 }),
    (store) => store.updateRecord("a", counterSchema, incrementCounter),
    (store) => store.deleteRecords(["a"]),
    (store) => store.deleteAllRecords(),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary), async (operations) => {
      const sequential = createStores({ a: '{"count":0}' });
      const concurrent = createStores({ a: '{"count":0}' });

      for (const runOperation of operations) await runOperation(sequential.recordStore);
      await Promise.all(operations.map((runOperation) => runOperation(concurrent.recordStore)));

      expect(concurrent.keyValueStore.entries).toEqual(sequential.keyValueStore.entries);
    }),
  );
});
