import { DAILY_PREVIEW_LIMIT } from "@facewise/contract";
import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { ScreenFooter } from "../../../components/screen";
import { Text } from "../../../components/text";
import { useIsOnline } from "../../../hooks/use-is-online";
import { useIsPro } from "../../subscription/hooks/use-is-pro";
import type { Preview, TryOnSelection } from "../domain/preview";
import { DAILY_LIMIT_TEXT } from "../domain/preview-failure";
import { usePreviewOutcomeNavigation } from "../hooks/use-preview-outcome-navigation";
import { useRemainingCount } from "../hooks/use-remaining-count";
import { PreviewFailureNotice } from "./preview-failure-notice";
import { TryOnButton } from "./try-on-button";

interface TryOnFooterProps {
  readonly selection: TryOnSelection;
  readonly preview: Preview | undefined;
}

/** The state of the selection's preview, and the one action that it allows. */
export function TryOnFooter({ selection, preview }: TryOnFooterProps) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const remainingCount = useRemainingCount();
  const isLimitReached = isPro && remainingCount === 0;
  const isRefusalOutdated =
    (preview?.errorCode === "daily_limit_reached" && remainingCount > 0) ||
    (preview?.errorCode === "subscription_required" && isPro);
  usePreviewOutcomeNavigation(preview);

  function renderStatus() {
    if (preview?.status === "ready")
      return <Caption text="Saved on this phone. Opening it is free." />;
    if (preview?.status === "pending")
      return <Caption text="You can leave. It will be waiting on Home." />;
    if (preview && !isRefusalOutdated) return <PreviewFailureNotice preview={preview} />;
    if (isLimitReached) return <Notice tone="warning" title={DAILY_LIMIT_TEXT} />;
    if (!isPro) return <Caption text="Previews are part of Facewise Pro" />;
    return <Caption text={`${remainingCount} of ${DAILY_PREVIEW_LIMIT} previews left today`} />;
  }

  function renderAction() {
    if (preview?.status === "ready") {
      const openCompare = () => navigation.navigate("Compare", { previewId: preview.id });
      return <Button label="View my preview" icon={Eye} onPress={openCompare} />;
    }
    if (preview?.status === "pending") return <Button isBusy label="Making your preview…" />;
    if (!isOnline) return <Button isDisabled label="Previews need a connection" icon={WifiOff} />;
    // A retry can fetch a result that is already counted, so the server decides on its limit.
    const isRetry = preview !== undefined;
    return (
      <TryOnButton
        selection={selection}
        isPro={isPro}
        isRetry={isRetry}
        isDisabled={isLimitReached && !isRetry}
      />
    );
  }

  return (
    <ScreenFooter hasSeparator>
      {renderStatus()}
      {renderAction()}
    </ScreenFooter>
  );
}

function Caption({ text }: { readonly text: string }) {
  return (
    <Text variant="detail" color="textMuted" align="center">
      {text}
    </Text>
  );
}
