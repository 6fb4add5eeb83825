import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Heart from "lucide-react-native/icons/heart";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatDay } from "../../../components/format-day";
import { TitledText } from "../../../components/titled-text";
import { Touchable } from "../../../components/touchable";
import { colors, radii, sizes, spacing, TILE_ASPECT_RATIO } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import type { Analysis } from "../../analysis/domain/analysis";
import { getLook } from "../../looks/domain/catalog";
import { getSelection, type Preview } from "../domain/preview";
import { getPreviewTitle } from "../domain/preview-title";

const MARK_SIZE = 28;

interface PreviewTileProps {
  readonly preview: Preview;
  readonly analysis: Analysis;
  readonly marksFavourite?: boolean;
  /** Makes the tile a checkbox. */
  readonly checkbox?: { readonly isChecked: boolean; readonly onToggle: () => void };
}

/** Opens Compare, or Look Detail while the preview is pending or failed. */
export function PreviewTile({ preview, analysis, marksFavourite, checkbox }: PreviewTileProps) {
  const navigation = useNavigation();
  const { status } = preview;
  const detail = { pending: "In progress", failed: "Failed", ready: formatDay(preview.createdAt) }[
    status
  ];

  function openPreview() {
    if (status === "ready") navigation.navigate("Compare", { previewId: preview.id });
    else navigation.navigate("LookDetail", getSelection(preview));
  }

  return (
    <Touchable
      role={checkbox ? "checkbox" : "button"}
      aria-checked={checkbox?.isChecked}
      aria-label={`Preview: ${getPreviewTitle(preview)}, ${detail}`}
      onPress={checkbox?.onToggle ?? openPreview}
    >
      <FacePhoto
        analysis={analysis}
        imagePath={preview.imagePath}
        aspectRatio={TILE_ASPECT_RATIO}
        framing="head"
        style={styles.photo}
      >
        {status !== "ready" && (
          <View style={styles.scrim}>
            {status === "pending" ? (
              <ActivityIndicator aria-hidden color={colors.textOnDark} />
            ) : (
              <CircleAlert size={sizes.largeIcon} color={colors.textOnDark} />
            )}
          </View>
        )}
        {marksFavourite && preview.isFavourite && (
          <View style={styles.mark}>
            <Heart size={sizes.smallIcon} color={colors.heart} fill={colors.heart} />
          </View>
        )}
        {checkbox?.isChecked && <View style={styles.selectionBorder} />}
        {checkbox && (
          <View
            style={[styles.mark, styles.checkbox, checkbox.isChecked && styles.checkedCheckbox]}
          >
            {checkbox.isChecked && (
              <Check size={sizes.smallIcon} strokeWidth={3} color={colors.textOnDark} />
            )}
          </View>
        )}
      </FacePhoto>
      <TitledText title={getLook(preview.lookId).name} detail={detail} />
    </Touchable>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  photo: { marginBottom: spacing.sm, borderRadius: radii.card },
  scrim: { ...StyleSheet.absoluteFill, ...centered, backgroundColor: colors.photoScrim },
  mark: {
    ...centered,
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
  checkbox: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.photoScrim },
  checkedCheckbox: { backgroundColor: colors.primary },
  selectionBorder: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.primary,
  },
});
