import { queryOptions } from "@tanstack/react-query";
import * as z from "zod";
import { RECORD_QUERY_OPTIONS } from "../../../app/query-client";
import type { AppServices } from "../../../app/services-context";
import { PREFERENCES_KEY } from "../../../storage/record-keys";

const preferencesSchema = z.object({
  schemaVersion: z.literal(1),
  hasUploadConsent: z.boolean(),
  showsBeards: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  schemaVersion: 1,
  hasUploadConsent: false,
  showsBeards: true,
};

export async function readPreferences({ recordStore }: AppServices): Promise<Preferences> {
  return (await recordStore.readRecord(PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

export function getPreferencesQuery(services: AppServices) {
  return queryOptions({
    queryKey: ["preferences"],
    queryFn: () => readPreferences(services),
    ...RECORD_QUERY_OPTIONS,
  });
}

export async function updatePreferences(
  services: AppServices,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...(await readPreferences(services)), ...changes };
  await services.recordStore.writeRecord(PREFERENCES_KEY, preferences);
  services.queryClient.setQueryData(getPreferencesQuery(services).queryKey, preferences);
}
