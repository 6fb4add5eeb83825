import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, type ColorName } from "../theme/tokens";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly icon: LucideIcon;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly variant?: "outlined" | "onPhoto";
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = "text",
  variant,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant && styles[variant]]}
    >
      <Icon size={variant ? sizes.icon : sizes.largeIcon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  onPhoto: { backgroundColor: colors.photoLabel },
});
