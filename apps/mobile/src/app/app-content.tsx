import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { getAnalysesQuery } from "../features/analysis/data/analysis-records";
import { getInstallQuery } from "../features/install/data/install-record";
import { useHasInstall } from "../features/install/hooks/use-install";
import { PreviewPollers } from "../features/previews/components/preview-pollers";
import { getLaunchPreviewsQuery } from "../features/previews/data/preview-records";
import { getPreferencesQuery } from "../features/settings/data/preferences-record";
import { PurchaseObserver } from "../features/subscription/components/purchase-observer";
import { RootNavigator } from "../navigation/root-navigator";
import { deleteOrphans, FILE_MUTATION_SCOPE } from "../storage/delete-orphans";
import { useServices, type AppServices } from "./services-context";

async function loadRecords(services: AppServices): Promise<true> {
  const { queryClient } = services;
  await Promise.all([
    queryClient.ensureQueryData(getInstallQuery(services)),
    queryClient.ensureQueryData(getPreferencesQuery(services)),
    queryClient.ensureQueryData(getAnalysesQuery(services)),
    queryClient.ensureQueryData(getLaunchPreviewsQuery(services)),
  ]);
  return true;
}

/** Reads the records that Home needs behind the splash screen. */
export function AppContent() {
  const services = useServices();
  const { isSuccess } = useQuery({
    queryKey: ["launch"],
    queryFn: () => loadRecords(services),
    throwOnError: true,
  });
  // A failure needs no message: the next launch repeats the cleanup.
  const { mutate: startCleanup } = useMutation({
    mutationFn: () => deleteOrphans(services),
    scope: FILE_MUTATION_SCOPE,
  });

  useEffect(() => {
    if (isSuccess) startCleanup();
  }, [isSuccess, startCleanup]);

  if (!isSuccess) return null;
  return (
    <>
      <RootNavigator />
      <InstallTasks />
    </>
  );
}

/** Waits for an install: pending previews can exist without one, when its record is unreadable. */
function InstallTasks() {
  const hasInstall = useHasInstall();
  if (!hasInstall) return null;
  return (
    <>
      <PreviewPollers />
      <PurchaseObserver />
    </>
  );
}
