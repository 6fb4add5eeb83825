import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../theme/tokens";

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly isDark?: boolean;
}

/** A decorative icon on a tinted square. */
export function IconTile({ icon: Icon, size = sizes.touchTarget, isDark }: IconTileProps) {
  return (
    <View
      style={[
        styles.tile,
        isDark && styles.darkTile,
        { width: size, height: size, borderRadius: size / 3 },
      ]}
    >
      <Icon size={size / 2} strokeWidth={1.75} color={isDark ? colors.accent : colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.primaryTint },
  darkTile: { backgroundColor: colors.darkCard },
});
