import { RESULT_RETENTION_HOURS } from "@facewise/contract";
import { useNavigation } from "@react-navigation/native";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanFace from "lucide-react-native/icons/scan-face";
import { Button } from "../../../components/button";
import { ConfirmationSheet, useConfirmationSheet } from "../../../components/confirmation-sheet";
import { usePreferences, useUpdatePreferences } from "../../settings/hooks/use-preferences";
import type { TryOnSelection } from "../domain/preview";
import { useRequestPreview } from "../hooks/use-request-preview";

const CONSENT_MESSAGE = [
  "Previews are made on our server. We send this photo with no name and no location, and delete it there as soon as the preview is made.",
  `The preview is deleted there once it is on your phone, or after ${RESULT_RETENTION_HOURS} hours. You can turn this off in Settings.`,
].join("\n\n");

interface TryOnButtonProps {
  readonly selection: TryOnSelection;
  readonly isPro: boolean;
  readonly isRetry: boolean;
  readonly isDisabled: boolean;
}

/** Asks for consent once, then opens the Paywall or requests the preview. */
export function TryOnButton({ selection, isPro, isRetry, isDisabled }: TryOnButtonProps) {
  const navigation = useNavigation();
  const { hasUploadConsent } = usePreferences();
  const { sheetRef, showSheet } = useConfirmationSheet();
  const preferencesUpdate = useUpdatePreferences();
  const request = useRequestPreview();

  function startTryOn() {
    if (isPro) request.mutate(selection);
    else navigation.navigate("Paywall", selection);
  }

  return (
    <>
      <Button
        label={isRetry ? "Try again" : "Try on my face"}
        icon={isRetry ? RotateCw : ScanFace}
        isDisabled={isDisabled}
        onPress={hasUploadConsent ? startTryOn : showSheet}
      />
      <ConfirmationSheet
        sheetRef={sheetRef}
        title="Send your photo for previews?"
        message={CONSENT_MESSAGE}
        confirmLabel="Agree and continue"
        cancelLabel="Not now"
        onConfirm={() =>
          preferencesUpdate.mutate({ hasUploadConsent: true }, { onSuccess: startTryOn })
        }
      />
    </>
  );
}
