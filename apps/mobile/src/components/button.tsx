import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useIsLargeText } from "../hooks/use-is-large-text";
import { colors, radii, sizes, spacing, type ColorName } from "../theme/tokens";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonColors = Record<"background" | "border" | "content", ColorName>;

const VARIANT_COLORS = {
  primary: { background: "primary", border: "primary", content: "textOnDark" },
  secondary: { background: "card", border: "borderStrong", content: "text" },
  destructive: { background: "error", border: "error", content: "textOnDark" },
  primaryOnDark: { background: "card", border: "card", content: "darkPage" },
  secondaryOnDark: { background: "darkCard", border: "darkBorder", content: "textOnDark" },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  background: "inset",
  border: "inset",
  content: "textSecondary",
};

interface ButtonProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly onPress?: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const isLargeText = useIsLargeText();
  const { background, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && !isBusy && !isLargeText && <Icon size={sizes.icon} color={colors[content]} />}
      <Text variant="control" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
