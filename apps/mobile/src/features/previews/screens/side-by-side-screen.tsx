import { useNavigation } from "@react-navigation/native";
import Maximize from "lucide-react-native/icons/maximize";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { PhotoLabel } from "../../../components/photo-label";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Text } from "../../../components/text";
import type { ScreenProps } from "../../../navigation/routes";
import { colors, radii, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import { getLook, getLookTitle } from "../../looks/domain/catalog";
import { ShopNoteList } from "../components/shop-note-list";
import { getPreviewTitle } from "../domain/preview-title";
import { useReadyPreview } from "../hooks/use-previews";

const PHOTO_ASPECT_RATIO = 0.6;
const LETTERS = ["A", "B"];

export function SideBySideScreen({ route }: ScreenProps<"SideBySide">) {
  const { previewIds } = route.params;
  const contentStyle = useScrollContentStyle();
  return (
    <Screen isDark>
      <ScreenHeader isDark title="Side by side" />
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.photos}>
          {previewIds.map((previewId, index) => (
            <AlignedPhoto key={previewId} previewId={previewId} letter={LETTERS[index]} />
          ))}
        </View>
        {previewIds.map((previewId, index) => (
          <LookNotes key={previewId} previewId={previewId} letter={LETTERS[index]} />
        ))}
      </ScrollView>
    </Screen>
  );
}

interface OptionProps {
  readonly previewId: string;
  /** Links a photo to its notes. */
  readonly letter: string;
}

function AlignedPhoto({ previewId, letter }: OptionProps) {
  const readyPreview = useReadyPreview(previewId);
  if (!readyPreview) return null;
  const { preview, analysis, imagePath } = readyPreview;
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
        framing="aligned"
        style={styles.photo}
      >
        <PhotoLabel label={letter} style={styles.letter} />
      </FacePhoto>
    </View>
  );
}

function LookNotes({ previewId, letter }: OptionProps) {
  const navigation = useNavigation();
  const readyPreview = useReadyPreview(previewId);
  if (!readyPreview) return null;
  const { preview, analysis } = readyPreview;
  const look = getLook(preview.lookId);
  return (
    <View style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.column}>
          <Text role="heading" variant="subheading" color="textOnDark">
            {letter} · {getLookTitle(look)}
          </Text>
          <Text variant="detail" color="textOnDarkMuted">
            {look.effectText[analysis.shape]}
          </Text>
        </View>
        <IconButton
          icon={Maximize}
          label={`Show ${letter} at the shop`}
          variant="onPhoto"
          color="textOnDark"
          onPress={() => navigation.navigate("Shop", { previewId })}
        />
      </View>
      <ShopNoteList preview={preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: "row",
    gap: 2,
    marginHorizontal: -spacing.page,
    marginBottom: spacing.xs,
  },
  column: { flex: 1 },
  photo: { backgroundColor: colors.darkCard },
  letter: { position: "absolute", top: spacing.sm, left: spacing.sm },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.darkCard,
  },
  cardHeader: { flexDirection: "row", gap: spacing.sm },
});
