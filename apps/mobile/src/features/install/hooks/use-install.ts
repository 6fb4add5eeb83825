import { useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { getInstallQuery, type Install } from "../data/install-record";

/** Returns whether the user has passed Welcome. A change within the install causes no render. */
export function useHasInstall(): boolean {
  const installQuery = getInstallQuery(useServices());
  return useSuspenseQuery({ ...installQuery, select: (install) => install !== null }).data;
}

export function useInstall(): Install {
  const install = useSuspenseQuery(getInstallQuery(useServices())).data;
  if (!install) throw new Error("useInstall was called before Welcome created the install");
  return install;
}
