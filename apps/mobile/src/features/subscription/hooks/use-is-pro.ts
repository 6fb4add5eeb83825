import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { useIsOnline } from "../../../hooks/use-is-online";
import { useInstall } from "../../install/hooks/use-install";
import { isStatusFresh, refreshStatus } from "../data/subscription-status";

/**
 * Returns the cached Pro status, and refreshes it when it is stale. That connects to the store, so
 * no screen on the way from launch to Result calls this hook.
 */
export function useIsPro(): boolean {
  const services = useServices();
  const install = useInstall();
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ["subscription-status"],
    queryFn: async () => (await refreshStatus(services)).isPro,
    enabled: isOnline && !isStatusFresh(install),
  });
  return install.isPro;
}
