import { StyleSheet } from "react-native";
import { sizes, type ColorName } from "../theme/tokens";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Tells apart buttons that share a `label`. */
  readonly accessibilityLabel?: string;
  /** Replaces the primary colour. An underline then marks the text as a control. */
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color,
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="detailStrong"
        color={isDisabled ? "textMuted" : (color ?? "primary")}
        style={color && styles.underline}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  underline: { textDecorationLine: "underline" },
});
