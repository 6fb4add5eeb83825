import { isFrameLookId } from "@facewise/contract";
import { StyleSheet, View } from "react-native";
import { ScanIndicator } from "../../../components/scan-indicator";
import { useIsShortScreen } from "../../../hooks/use-is-short-screen";
import { colors, radii, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import type { Analysis } from "../../analysis/domain/analysis";
import type { Preview, TryOnSelection } from "../../previews/domain/preview";
import { LookPicture } from "./look-picture";

/** A frame leaves height for its finishes; a beard or haircut needs it for the whole head. */
const ASPECT_RATIOS = { face: 1.2, head: 1 };
const SHORT_SCREEN_ASPECT_RATIOS = { face: 1.7, head: 1.25 };

interface LookHeroProps {
  readonly analysis: Analysis;
  readonly selection: TryOnSelection;
  readonly preview: Preview | undefined;
}

/** The catalogue picture, or the user's photo once the look is being rendered onto it. */
export function LookHero({ analysis, selection, preview }: LookHeroProps) {
  const framing = isFrameLookId(selection.lookId) ? "face" : "head";
  const aspectRatio = (useIsShortScreen() ? SHORT_SCREEN_ASPECT_RATIOS : ASPECT_RATIOS)[framing];
  const picture = (
    <LookPicture
      lookId={selection.lookId}
      finishId={selection.finishId}
      aspectRatio={aspectRatio}
    />
  );
  if (!preview || preview.status === "failed") return <View style={styles.hero}>{picture}</View>;
  return (
    <FacePhoto
      analysis={analysis}
      imagePath={preview.imagePath}
      aspectRatio={aspectRatio}
      framing={framing}
      style={styles.hero}
    >
      {preview.status === "pending" && <ScanIndicator label="Making your preview" />}
      <View style={styles.thumbnail}>{picture}</View>
    </FacePhoto>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: "hidden", borderRadius: radii.photo },
  thumbnail: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    width: "24%",
    overflow: "hidden",
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
