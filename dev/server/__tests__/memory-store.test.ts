import { describePreviewStore } from "../../../apps/server/test/suites/store-suite";
import { createMemoryStore } from "../memory-store";

describePreviewStore(() => {
  const store = createMemoryStore();
  return { store, secondStore: store, close: store.close };
});
