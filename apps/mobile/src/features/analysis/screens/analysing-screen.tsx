import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Image, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { MessageView } from "../../../components/message-view";
import { ScanIndicator } from "../../../components/scan-indicator";
import { Screen, ScreenFooter } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { Viewfinder, ViewfinderCaption } from "../../capture/components/viewfinder";
import { usePhotoAnalysis } from "../hooks/use-photo-analysis";

const PROGRESS_TEXT = "Measuring your face";

export function AnalysingScreen({ navigation, route }: ScreenProps<"Analysing">) {
  const { sourceUri } = route.params;
  const { hasModelFailed, retryAnalysis } = usePhotoAnalysis({ navigation, route });

  return (
    <Screen isDark>
      <ScreenHeader isDark isModal title="Analysing" />
      {hasModelFailed ? (
        <>
          <MessageView
            isDark
            icon={TriangleAlert}
            title="Measuring did not finish"
            message="Nothing is wrong with your photo. Close other apps if this happens again."
          />
          <ScreenFooter>
            <Button variant="primaryOnDark" label="Try again" onPress={retryAnalysis} />
          </ScreenFooter>
        </>
      ) : (
        <>
          <Viewfinder>
            <Image source={{ uri: sourceUri }} resizeMethod="resize" style={styles.photo} />
            <ScanIndicator label={PROGRESS_TEXT} />
          </Viewfinder>
          <ScreenFooter>
            <View style={styles.caption}>
              <ViewfinderCaption
                title={`${PROGRESS_TEXT}…`}
                message="Length, forehead, cheekbones and jaw."
              />
            </View>
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  caption: { paddingVertical: spacing.xl },
});
