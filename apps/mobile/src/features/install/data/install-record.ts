import { queryOptions } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";
import * as z from "zod";
import { RECORD_QUERY_OPTIONS } from "../../../app/query-client";
import type { AppServices } from "../../../app/services-context";
import { INSTALL_KEY } from "../../../storage/record-keys";

const installSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  /** Cached from the store at `proCheckedAt`. */
  isPro: z.boolean(),
  proCheckedAt: z.iso.datetime().optional(),
  /** Set from the start of a purchase until it is cancelled or its transaction is finished. */
  purchaseStartedAt: z.iso.datetime().optional(),
  /** From the server's latest response. */
  quota: z.object({ remainingCount: z.int(), resetsAt: z.iso.datetime() }).optional(),
});

export type Install = z.infer<typeof installSchema>;

export function getInstallQuery({ recordStore }: AppServices) {
  return queryOptions({
    queryKey: ["install"],
    queryFn: async () => (await recordStore.readRecord(INSTALL_KEY, installSchema)) ?? null,
    ...RECORD_QUERY_OPTIONS,
  });
}

function generateInstall(): Install {
  return { schemaVersion: 1, id: createUuid(), createdAt: new Date().toISOString(), isPro: false };
}

export async function createInstall(services: AppServices): Promise<void> {
  const install = generateInstall();
  await services.recordStore.writeRecord(INSTALL_KEY, install);
  services.queryClient.setQueryData(getInstallQuery(services).queryKey, install);
}

/** Keeps only the subscription state. The old ID goes out of use even when the write rejects. */
export function replaceInstall(
  services: AppServices,
  { isPro, proCheckedAt, purchaseStartedAt }: Install,
): Promise<void> {
  const install: Install = { ...generateInstall(), isPro, proCheckedAt, purchaseStartedAt };
  services.queryClient.setQueryData(getInstallQuery(services).queryKey, install);
  return services.recordStore.writeRecord(INSTALL_KEY, install);
}

/**
 * Updates what the install caches from the store and the server. Never rejects: after a failed
 * write the changes last until the app exits, so a purchase or a preview does not fail with it.
 */
export async function updateInstall(
  services: AppServices,
  getChanges: (install: Install) => Partial<Install>,
): Promise<void> {
  const { queryClient, recordStore } = services;
  const applyChanges = (install: Install): Install => ({ ...install, ...getChanges(install) });
  queryClient.setQueryData(
    getInstallQuery(services).queryKey,
    (install) => install && applyChanges(install),
  );
  await recordStore.updateRecord(INSTALL_KEY, installSchema, applyChanges).catch(() => undefined);
}
