import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../../app/services-context";
import { IconButton } from "../../../components/icon-button";
import { Screen, ScreenFooter } from "../../../components/screen";
import { Text } from "../../../components/text";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import type { ScreenProps } from "../../../navigation/routes";
import { colors, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import { getLook, getLookTitle } from "../../looks/domain/catalog";
import { ShopNoteList } from "../components/shop-note-list";
import { useReadyPreview } from "../hooks/use-previews";

/** A narrower picture would cut off the sides of a haircut. */
const MIN_ASPECT_RATIO = 0.62;

/** The preview at full size, with the screen kept awake, to hand to an optician or barber. */
export function ShopScreen({ navigation, route }: ScreenProps<"Shop">) {
  const { keepAwake } = useServices();
  const readyPreview = useReadyPreview(route.params.previewId);
  const { top } = useSafeAreaInsets();
  const { aspectRatio, onLayout } = useLayoutSize();
  const [showsNotes, setShowsNotes] = useState(true);
  const [showsOriginal, setShowsOriginal] = useState(false);

  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  if (!readyPreview) return null;
  const { preview, analysis, imagePath } = readyPreview;
  return (
    <Screen isDark>
      <Pressable
        role="button"
        aria-label={showsNotes ? "Hide notes" : "Show notes"}
        onPress={() => setShowsNotes(!showsNotes)}
        onLongPress={() => setShowsOriginal(true)}
        onPressOut={() => setShowsOriginal(false)}
        onLayout={onLayout}
        style={styles.stage}
      >
        <FacePhoto
          analysis={analysis}
          imagePath={showsOriginal ? analysis.photoPath : imagePath}
          aspectRatio={Math.max(aspectRatio, MIN_ASPECT_RATIO)}
          framing="head"
          style={styles.photo}
        />
      </Pressable>
      {showsNotes && (
        <ScreenFooter>
          <Text role="heading" variant="heading" color="textOnDark">
            {getLookTitle(getLook(preview.lookId))}
          </Text>
          <ShopNoteList preview={preview} />
        </ScreenFooter>
      )}
      <View style={[styles.closeButton, { top: top + spacing.sm }]}>
        <IconButton
          icon={X}
          label="Close"
          variant="onPhoto"
          color="textOnDark"
          onPress={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", justifyContent: "center" },
  photo: { backgroundColor: colors.darkPage },
  closeButton: { position: "absolute", left: spacing.md },
});
