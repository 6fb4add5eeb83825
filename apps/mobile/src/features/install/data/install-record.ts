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
  /** Set from the start of a purchase until it is cancelled or grants Pro. */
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

/** Stores an install with a new ID. It keeps the subscription state of `previousInstall`. */
export async function createInstall(
  services: AppServices,
  previousInstall?: Install,
): Promise<void> {
  const install: Install = {
    schemaVersion: 1,
    id: createUuid(),
    createdAt: new Date().toISOString(),
    isPro: previousInstall?.isPro ?? false,
    proCheckedAt: previousInstall?.proCheckedAt,
    purchaseStartedAt: previousInstall?.purchaseStartedAt,
  };
  await services.recordStore.writeRecord(INSTALL_KEY, install);
  services.queryClient.setQueryData(getInstallQuery(services).queryKey, install);
}

export async function updateInstall(
  services: AppServices,
  getChanges: (install: Install) => Partial<Install>,
): Promise<void> {
  const updatedInstall = await services.recordStore.updateRecord(
    INSTALL_KEY,
    installSchema,
    (install) => ({
      ...install,
      ...getChanges(install),
    }),
  );
  services.queryClient.setQueryData(getInstallQuery(services).queryKey, updatedInstall);
}
