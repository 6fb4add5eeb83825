import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { showToast } from "../../../components/toast";
import { restorePurchases } from "../data/subscription-status";

export function useRestorePurchases() {
  const services = useServices();
  return useMutation({
    mutationFn: () => restorePurchases(services),
    onSuccess: ({ isPro }) =>
      showToast(
        isPro ? "Facewise Pro is restored." : "This store account has no subscription to restore.",
      ),
    meta: {
      errorToast: "Nothing was restored. Check that you are online and signed in to the store.",
    },
  });
}
