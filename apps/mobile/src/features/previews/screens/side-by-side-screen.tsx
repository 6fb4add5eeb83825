import Maximize from "lucide-react-native/icons/maximize";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { PhotoLabel } from "../../../components/photo-label";
import { Screen, ScreenFooter, scrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Text } from "../../../components/text";
import { useIsLargeText } from "../../../hooks/use-is-large-text";
import type { ScreenProps } from "../../../navigation/routes";
import { colors, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import type { Framing } from "../../analysis/domain/face-crop";
import { getLook, getLookTitle } from "../../looks/domain/catalog";
import { ShopNoteList } from "../components/shop-note-list";
import { getPreviewTitle } from "../domain/preview-title";
import { useReadyPreview, type ReadyPreview } from "../hooks/use-previews";

const PHOTO_ASPECT_RATIO = 0.64;

export function SideBySideScreen({ navigation, route }: ScreenProps<"SideBySide">) {
  const isLargeText = useIsLargeText();
  const { previewIds } = route.params;
  const first = useReadyPreview(previewIds[0]);
  const second = useReadyPreview(previewIds[1]);
  if (!first || !second) return <Screen isDark />;

  // Previews of one photo are aligned already, so their crop can stay inside it.
  const framing = first.analysis.id === second.analysis.id ? "head" : "aligned";
  const options = [
    { ...first, letter: "A" },
    { ...second, letter: "B" },
  ];
  return (
    <Screen isDark>
      <ScreenHeader isDark title="Side by side" />
      <ScrollView contentContainerStyle={scrollContentStyle}>
        <View style={styles.photos}>
          {options.map((option) => (
            <OptionPhoto key={option.letter} {...option} framing={framing} />
          ))}
        </View>
        <View style={[styles.notes, !isLargeText && styles.row]}>
          {options.map((option) => (
            <View key={option.letter} style={!isLargeText && styles.column}>
              <LookNotes {...option} />
            </View>
          ))}
        </View>
      </ScrollView>
      <ScreenFooter>
        <View style={[styles.row, styles.buttons]}>
          {options.map(({ preview, letter }) => (
            <Button
              key={letter}
              variant="primaryOnDark"
              label={`Show ${letter}`}
              accessibilityLabel={`Show ${letter} at the shop`}
              icon={Maximize}
              onPress={() => navigation.navigate("Shop", { previewId: preview.id })}
              style={styles.button}
            />
          ))}
        </View>
      </ScreenFooter>
    </Screen>
  );
}

interface OptionProps extends ReadyPreview {
  /** Links a photo to its notes. */
  readonly letter: string;
}

interface OptionPhotoProps extends OptionProps {
  readonly framing: Framing;
}

function OptionPhoto({ preview, analysis, imagePath, letter, framing }: OptionPhotoProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${letter}: ${getPreviewTitle(preview)}`}
      style={styles.column}
    >
      <FacePhoto
        analysis={analysis}
        imagePath={imagePath}
        aspectRatio={PHOTO_ASPECT_RATIO}
        framing={framing}
        style={styles.photo}
      >
        <PhotoLabel label={letter} style={styles.letter} />
      </FacePhoto>
    </View>
  );
}

function LookNotes({ preview, analysis, letter }: OptionProps) {
  const look = getLook(preview.lookId);
  return (
    <>
      <Text role="heading" variant="control" color="textOnDark">
        {letter} · {getLookTitle(look)}
      </Text>
      <Text variant="detail" color="textOnDarkMuted" style={styles.effect}>
        {look.effectText[analysis.shape]}
      </Text>
      <ShopNoteList preview={preview} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1 },
  photos: {
    flexDirection: "row",
    gap: 2,
    marginHorizontal: -spacing.page,
    marginBottom: spacing.xs,
  },
  photo: { backgroundColor: colors.darkCard },
  letter: { position: "absolute", bottom: spacing.sm, left: spacing.sm },
  notes: { gap: spacing.xl },
  effect: { marginTop: spacing.xs, marginBottom: spacing.md },
  buttons: { gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
