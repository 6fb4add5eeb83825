import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../../app/services-context";
import { useIsForeground } from "../../../hooks/use-is-foreground";
import { useInstall } from "../../install/hooks/use-install";
import { hasUnfinishedPurchase, refreshStatus } from "../data/subscription-status";

/** Grants Pro for a purchase that completes outside the Paywall, or while the app is closed. */
export function PurchaseObserver() {
  const services = useServices();
  const install = useInstall();
  const isForeground = useIsForeground();
  // A failure needs no message: the purchase stays unfinished, so the next launch asks again.
  const { mutate: startRefresh } = useMutation({ mutationFn: () => refreshStatus(services) });

  const checkUnfinishedPurchase = useEffectEvent(() => {
    if (hasUnfinishedPurchase(install)) startRefresh();
  });

  useEffect(() => {
    if (isForeground) checkUnfinishedPurchase();
  }, [isForeground]);
  useEffect(() => services.billing.addPurchaseListener(startRefresh), [services, startRefresh]);

  return null;
}
