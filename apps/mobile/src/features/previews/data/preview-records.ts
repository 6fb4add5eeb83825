import { queryOptions } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";
import { RECORD_QUERY_OPTIONS } from "../../../app/query-client";
import type { AppServices } from "../../../app/services-context";
import {
  getPreviewKey,
  getPreviewKeyPrefix,
  PREVIEW_KEY_PREFIX,
} from "../../../storage/record-keys";
import { sortNewestFirst } from "../../../storage/record-order";
import { getAnalysesQuery } from "../../analysis/data/analysis-records";
import { findPreview, previewSchema, type Preview, type TryOnSelection } from "../domain/preview";
import type { PreviewErrorCode } from "../domain/preview-failure";

/** First element of the query key of each poll. The second is the preview's ID. */
export const PREVIEW_POLL_QUERY_KEY = "preview-poll";

/** Every readable preview, newest first. */
export function getPreviewsQuery({ recordStore }: AppServices) {
  return queryOptions({
    queryKey: ["previews"],
    queryFn: async () =>
      sortNewestFirst(await recordStore.readRecords(PREVIEW_KEY_PREFIX, previewSchema)),
    ...RECORD_QUERY_OPTIONS,
  });
}

/** The previews of the analysis that is the latest at launch. Home shows them while the rest load. */
export function getLaunchPreviewsQuery(services: AppServices) {
  return queryOptions({
    queryKey: ["launch-previews"],
    queryFn: async () => {
      const analyses = await services.queryClient.ensureQueryData(getAnalysesQuery(services));
      if (analyses.length === 0) return [];
      const keyPrefix = getPreviewKeyPrefix(analyses[0].id);
      return sortNewestFirst(await services.recordStore.readRecords(keyPrefix, previewSchema));
    },
    ...RECORD_QUERY_OPTIONS,
  });
}

async function updateCachedPreview(
  services: AppServices,
  previewId: string,
  changes: Partial<Preview>,
): Promise<void> {
  // A read that is still in progress would overwrite the change.
  await services.queryClient.ensureQueryData(getPreviewsQuery(services));
  services.queryClient.setQueryData(getPreviewsQuery(services).queryKey, (previews) =>
    previews?.map((preview) => (preview.id === previewId ? { ...preview, ...changes } : preview)),
  );
}

/** Returns false when `preview` has been deleted. */
export async function updatePreview(
  services: AppServices,
  preview: Preview,
  changes: Partial<Preview>,
): Promise<boolean> {
  const updatedPreview = await services.recordStore.updateRecord(
    getPreviewKey(preview),
    previewSchema,
    (record) => ({
      ...record,
      ...changes,
    }),
  );
  if (!updatedPreview) return false;
  await updateCachedPreview(services, preview.id, changes);
  return true;
}

/** Marks a pending `preview` as failed. A result that was stored in the meantime is kept. */
export async function failPreview(
  services: AppServices,
  preview: Preview,
  errorCode: PreviewErrorCode,
): Promise<void> {
  const applyFailure = (record: Preview): Preview =>
    record.status === "pending" ? { ...record, status: "failed", errorCode } : record;
  // When the write fails, the screen still shows the failure, and the next launch resumes the preview.
  const updatedPreview = await services.recordStore
    .updateRecord(getPreviewKey(preview), previewSchema, applyFailure)
    .catch(() => undefined);
  await updateCachedPreview(services, preview.id, updatedPreview ?? applyFailure(preview));
}

/**
 * Makes the preview of `selection` pending, unless it is pending or ready. A failed preview keeps
 * its ID, which is its idempotency key, so the server counts it once.
 */
export async function requestPreview(
  services: AppServices,
  selection: TryOnSelection,
): Promise<void> {
  const { queryClient, recordStore } = services;
  const previewsQuery = getPreviewsQuery(services);
  const existingPreview = findPreview(await queryClient.ensureQueryData(previewsQuery), selection);
  if (existingPreview?.status === "failed") {
    await updatePreview(services, existingPreview, {
      status: "pending",
      remoteJobId: undefined,
      errorCode: undefined,
    });
  }
  if (existingPreview) return;

  const preview: Preview = {
    ...selection,
    schemaVersion: 1,
    id: createUuid(),
    status: "pending",
    createdAt: new Date().toISOString(),
    isFavourite: false,
  };
  await recordStore.writeRecord(getPreviewKey(preview), preview);
  queryClient.setQueryData(previewsQuery.queryKey, (previews = []) => [preview, ...previews]);
}
