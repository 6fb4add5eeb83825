import { useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { getInstallQuery, type Install } from "../data/install-record";

/** Returns `null` until the user has passed Welcome. */
export function useOptionalInstall(): Install | null {
  return useSuspenseQuery(getInstallQuery(useServices())).data;
}

export function useInstall(): Install {
  const install = useOptionalInstall();
  if (!install) throw new Error("useInstall was called before Welcome created the install");
  return install;
}
