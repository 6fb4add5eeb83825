import Heart from "lucide-react-native/icons/heart";
import { StyleSheet, View } from "react-native";
import { cardStyle } from "../../../components/card";
import { colors, radii, sizes, spacing, TILE_ASPECT_RATIO } from "../../../theme/tokens";
import { LookPicture } from "../../looks/components/look-picture";

/** Three overlapping looks with a heart, for the empty Gallery. */
export function FavouritesPicture() {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.sideCard, styles.leftCard]}>
        <LookPicture lookId="frame-wayfarer" aspectRatio={TILE_ASPECT_RATIO} />
      </View>
      <View style={[styles.sideCard, styles.rightCard]}>
        <LookPicture lookId="beard-short-boxed" aspectRatio={TILE_ASPECT_RATIO} />
      </View>
      <View style={styles.frontCard}>
        <LookPicture lookId="haircut-bob-with-fringe" aspectRatio={TILE_ASPECT_RATIO} />
        <View style={styles.heart}>
          <Heart size={sizes.smallIcon} color={colors.heart} fill={colors.heart} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: "90%", alignItems: "center" },
  sideCard: { ...cardStyle, position: "absolute", bottom: spacing.xs, width: "32%" },
  leftCard: { left: 0, transform: [{ rotate: "-8deg" }] },
  rightCard: { right: 0, transform: [{ rotate: "8deg" }] },
  frontCard: { ...cardStyle, width: "40%" },
  heart: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
});
