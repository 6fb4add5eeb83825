import { DAILY_PREVIEW_LIMIT } from "@facewise/contract";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { Badge } from "../../../components/badge";
import { ListCard } from "../../../components/card";
import { ActionRow, ValueRow } from "../../../components/list-rows";
import { Section } from "../../../components/section";
import { useRemainingCount } from "../../previews/hooks/use-remaining-count";
import { useIsPro } from "../../subscription/hooks/use-is-pro";
import { useRestorePurchases } from "../../subscription/hooks/use-restore-purchases";

export function SubscriptionSection() {
  const { billing } = useServices();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remainingCount = useRemainingCount();
  const restoration = useRestorePurchases();
  const management = useMutation({
    mutationFn: () => billing.openSubscriptionManagement(),
    meta: {
      errorToast: "The store could not be opened. Find Subscriptions in your store account.",
    },
  });

  return (
    <Section title="Subscription">
      <ListCard>
        <ValueRow
          label="Facewise Pro"
          value={isPro ? <Badge tone="success" label="Active" /> : "Not subscribed"}
        />
        {isPro && (
          <ValueRow
            label="Previews left today"
            value={`${remainingCount} of ${DAILY_PREVIEW_LIMIT}`}
          />
        )}
        {isPro ? (
          <ActionRow label="Manage subscription" onPress={() => management.mutate()} />
        ) : (
          <ActionRow label="Get Facewise Pro" onPress={() => navigation.navigate("Paywall")} />
        )}
        <ActionRow
          label="Restore purchases"
          isBusy={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      </ListCard>
    </Section>
  );
}
