import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useServices } from "../../../app/services-context";
import { getSelection, type Preview } from "../domain/preview";

/**
 * Once a preview that this screen showed as pending has ended, opens Compare, or the Paywall when
 * the subscription has expired.
 */
export function usePreviewOutcomeNavigation(preview: Preview | undefined): void {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const awaitedPreviewIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (preview?.status === "pending") {
      awaitedPreviewIdRef.current = preview.id;
      return;
    }
    if (!isFocused) return;
    const awaitedPreviewId = awaitedPreviewIdRef.current;
    awaitedPreviewIdRef.current = undefined;
    if (!preview || preview.id !== awaitedPreviewId) return;

    haptics.playEffect(preview.status === "ready" ? "success" : "error");
    if (preview.status === "ready") navigation.navigate("Compare", { previewId: preview.id });
    else if (preview.errorCode === "subscription_required")
      navigation.navigate("Paywall", getSelection(preview));
  }, [haptics, isFocused, navigation, preview]);
}
