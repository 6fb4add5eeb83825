import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../theme/tokens";
import { Text } from "./text";

const ICON_SIZE = 14;
const MAX_LABEL_SCALE = 1.5;

interface BadgeProps {
  readonly label: string;
  readonly tone: "success" | "neutral";
}

export function Badge({ label, tone }: BadgeProps) {
  const isSuccess = tone === "success";
  return (
    <View style={[styles.badge, styles[tone]]}>
      {isSuccess && <Check size={ICON_SIZE} strokeWidth={2.5} color={colors.success} />}
      <Text
        variant="detailStrong"
        color={isSuccess ? "success" : "textSecondary"}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  success: { backgroundColor: colors.successTint },
  neutral: { backgroundColor: colors.inset },
  label: { flexShrink: 1 },
});
