import type { AppServices } from "../app/services-context";
import type { FileStore } from "../app/services/storage";
import { getFileRecordId, getRecordId, LANDMARKS_KEY_PREFIX } from "./record-keys";

/**
 * Mutations in this scope run one at a time. An import has a file and no record for a moment, so it
 * must not overlap a deletion of files.
 */
export const FILE_MUTATION_SCOPE = { id: "files" };

/**
 * Deletes what an interrupted write or delete left behind: temporary files, and the files and
 * landmarks whose ID has no key. Deletes no stored file when listing the keys fails.
 */
export async function deleteOrphans({
  fileStore,
  recordStore,
}: Pick<AppServices, "fileStore" | "recordStore">): Promise<void> {
  const fileNames = await fileStore.listFileNames();
  const keys = await recordStore.listKeys();
  const ownerKeys = keys.filter((key) => !key.startsWith(LANDMARKS_KEY_PREFIX));
  const recordIds = new Set(ownerKeys.map(getRecordId));

  const orphanKeys = keys.filter((key) => !recordIds.has(getRecordId(key)));
  const orphanFileNames = fileNames.filter((fileName) => !recordIds.has(getFileRecordId(fileName)));
  await Promise.all([
    recordStore.deleteRecords(orphanKeys),
    fileStore.deleteTemporaryFiles(),
    ...orphanFileNames.map((fileName) => fileStore.deleteFile(fileName)),
  ]);
}

/** Ignores a failure, because `deleteOrphans` repeats the deletion at the next launch. */
export function startTemporaryFileDeletion(fileStore: FileStore): void {
  fileStore.deleteTemporaryFiles().catch(() => undefined);
}
