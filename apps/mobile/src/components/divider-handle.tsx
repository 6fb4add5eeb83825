import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../theme/tokens";

/** The line and knob of a before/after divider, centred on the left edge of its parent. */
export function DividerHandle() {
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <View style={styles.knob}>
        <ChevronsLeftRight size={sizes.largeIcon} color={colors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    alignItems: "center",
  },
  line: { flex: 1, width: 2, backgroundColor: colors.card },
  knob: {
    position: "absolute",
    bottom: spacing.lg,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
