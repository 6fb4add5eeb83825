import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Screen, ScreenFooter, scrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { TextButton } from "../../../components/text-button";
import { useIsShortScreen } from "../../../hooks/use-is-short-screen";
import type { ScreenProps } from "../../../navigation/routes";
import { useRequestPreview } from "../../previews/hooks/use-request-preview";
import { PaywallHero } from "../components/paywall-hero";
import { ProBenefits } from "../components/pro-benefits";
import { PurchaseForm } from "../components/purchase-form";
import { useIsPro } from "../hooks/use-is-pro";
import { useRestorePurchases } from "../hooks/use-restore-purchases";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const selection = route.params;
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const request = useRequestPreview();
  const restoration = useRestorePurchases();

  // A purchase, a restore and the approval of a pending purchase all end here.
  const returnAsSubscriber = useEffectEvent(() => {
    if (selection) request.mutate(selection);
    navigation.goBack();
  });
  useEffect(() => {
    if (isPro && isFocused) returnAsSubscriber();
  }, [isPro, isFocused]);

  return (
    <Screen>
      <ScreenHeader
        isModal
        action={
          <TextButton
            label={restoration.isPending ? "Restoring…" : "Restore"}
            isDisabled={restoration.isPending}
            onPress={() => restoration.mutate()}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        {!isShortScreen && <PaywallHero selection={selection} />}
        <ProBenefits />
      </ScrollView>
      <ScreenFooter hasSeparator>
        <PurchaseForm />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...scrollContentStyle, flexGrow: 1 },
});
