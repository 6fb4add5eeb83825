import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services-context";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { spacing } from "../../../theme/tokens";
import { purchaseSubscription } from "../data/subscription-status";
import { PlanCard } from "./plan-card";

/** The price, the Subscribe button with its outcome, and the renewal terms. */
export function PurchaseForm() {
  const services = useServices();
  const navigation = useNavigation();
  const plan = useQuery({
    queryKey: ["weekly-plan"],
    queryFn: () => services.billing.getWeeklyPlan(),
  });
  const purchase = useMutation({ mutationFn: () => purchaseSubscription(services) });

  return (
    <>
      {purchase.isError && (
        <Notice
          tone="error"
          title="The purchase did not go through"
          message="Try again. If you were charged, tap Restore."
        />
      )}
      {purchase.data === "cancelled" && (
        <Notice tone="info" title="Purchase cancelled" message="You have not been charged." />
      )}
      {purchase.data === "pending" && (
        <Notice
          tone="info"
          title="Waiting for approval"
          message="Pro starts as soon as the store confirms the payment."
        />
      )}
      {plan.isError ? (
        <>
          <Notice
            tone="error"
            title="The price could not be loaded"
            message="Check your connection, and that you are signed in to the store."
          />
          <Button label="Try again" onPress={() => void plan.refetch()} />
        </>
      ) : (
        <>
          <PlanCard plan={plan.data} />
          <Button
            label="Subscribe"
            isDisabled={!plan.data || purchase.data === "pending"}
            isBusy={purchase.isPending || purchase.data === "purchased"}
            onPress={() => purchase.mutate()}
          />
        </>
      )}
      <View style={styles.terms}>
        <Text variant="detail" color="textMuted" align="center">
          Renews weekly until you cancel. Cancel any time in your store account. Measuring stays
          free.
        </Text>
        <View style={styles.links}>
          <TextButton
            color="textMuted"
            label="Terms"
            onPress={() => navigation.navigate("Legal", { documentId: "terms" })}
          />
          <TextButton
            color="textMuted"
            label="Privacy"
            onPress={() => navigation.navigate("Legal", { documentId: "privacy" })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the footer's padding.
  terms: { marginBottom: -spacing.md },
  links: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
