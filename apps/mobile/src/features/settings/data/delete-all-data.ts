import type { AppServices } from "../../../app/services-context";
import { deleteOrphans } from "../../../storage/delete-orphans";
import { getAnalysesQuery } from "../../analysis/data/analysis-records";
import { replaceInstall, type Install } from "../../install/data/install-record";
import { getPreviewsQuery, PREVIEW_POLL_QUERY_KEY } from "../../previews/data/preview-records";
import { deleteRemoteInstall } from "../../previews/data/remote-deletion";
import { DEFAULT_PREFERENCES, getPreferencesQuery } from "./preferences-record";

/** Removes every record and file, replaces the install ID and asks the server to forget the old one. */
export async function deleteAllData(
  services: AppServices,
  install: Install,
): Promise<{ isRemoteDataDeleted: boolean }> {
  const { queryClient, recordStore } = services;

  // Records go first: a poll that starts later finds no preview, and an earlier one is aborted.
  await recordStore.deleteAllRecords();
  await queryClient.cancelQueries({ queryKey: [PREVIEW_POLL_QUERY_KEY] });
  queryClient.setQueryData(getPreviewsQuery(services).queryKey, []);
  queryClient.setQueryData(getAnalysesQuery(services).queryKey, []);
  queryClient.setQueryData(getPreferencesQuery(services).queryKey, DEFAULT_PREFERENCES);

  const [isRemoteDataDeleted] = await Promise.all([
    deleteRemoteInstall(services, install.id),
    deleteOrphans(services),
    replaceInstall(services, install),
  ]);
  return { isRemoteDataDeleted };
}
