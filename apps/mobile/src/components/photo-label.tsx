import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, spacing } from "../theme/tokens";
import { Text } from "./text";

const ICON_SIZE = 13;

interface PhotoLabelProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly style?: StyleProp<ViewStyle>;
}

/** A small label that is legible over any photo. */
export function PhotoLabel({ label, icon: Icon, style }: PhotoLabelProps) {
  return (
    <View style={[styles.label, style]}>
      {Icon && <Icon size={ICON_SIZE} color={colors.textOnDark} />}
      <Text
        variant="captionStrong"
        color="textOnDark"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
});
