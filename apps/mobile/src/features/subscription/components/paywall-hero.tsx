import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import { colors, radii, sizes, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import { MannequinPicture } from "../../analysis/components/mannequin-picture";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { LookPicture } from "../../looks/components/look-picture";
import type { TryOnSelection } from "../../previews/domain/preview";

const MIN_HEIGHT = 140;

/** The user's photo with the look that they tapped, or an example. It fills the free height. */
export function PaywallHero({ selection }: { readonly selection: TryOnSelection | undefined }) {
  const analysis = useAnalysis(selection?.analysisId);
  const { aspectRatio, onLayout } = useLayoutSize();
  if (!selection || !analysis) return <MannequinPicture variant="comparison" style={styles.hero} />;
  return (
    <View aria-hidden onLayout={onLayout} style={styles.hero}>
      <View style={styles.half}>
        <FacePhoto analysis={analysis} aspectRatio={aspectRatio / 2} framing="face" />
      </View>
      <View style={[styles.half, styles.rightHalf]}>
        <LookPicture
          lookId={selection.lookId}
          finishId={selection.finishId}
          aspectRatio={aspectRatio / 2}
        />
      </View>
      <View style={styles.plus}>
        <Plus size={sizes.icon} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: MIN_HEIGHT, overflow: "hidden", borderRadius: radii.photo },
  half: { position: "absolute", width: "50%" },
  rightHalf: { right: 0 },
  plus: {
    position: "absolute",
    bottom: spacing.lg,
    alignSelf: "center",
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
