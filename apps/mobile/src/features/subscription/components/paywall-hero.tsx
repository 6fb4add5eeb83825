import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import { MannequinPicture } from "../../analysis/components/mannequin-picture";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { LookPicture } from "../../looks/components/look-picture";
import type { TryOnSelection } from "../../previews/domain/preview";

const HALF_ASPECT_RATIO = 0.78;

/** The user's photo with the look that they tapped, or an example when there is none. */
export function PaywallHero({ selection }: { readonly selection: TryOnSelection | undefined }) {
  const analysis = useAnalysis(selection?.analysisId);
  if (!selection || !analysis) return <MannequinPicture variant="comparison" style={styles.hero} />;
  return (
    <View aria-hidden style={[styles.hero, styles.halves]}>
      <View style={styles.half}>
        <FacePhoto analysis={analysis} aspectRatio={HALF_ASPECT_RATIO} framing="face" />
      </View>
      <View style={styles.half}>
        <LookPicture
          lookId={selection.lookId}
          finishId={selection.finishId}
          aspectRatio={HALF_ASPECT_RATIO}
        />
      </View>
      <View style={styles.plus}>
        <Plus size={sizes.icon} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    width: "100%",
    aspectRatio: 2 * HALF_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: radii.photo,
  },
  halves: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  half: { flex: 1 },
  plus: {
    position: "absolute",
    bottom: "8%",
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
