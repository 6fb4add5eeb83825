import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type ColorName, type TextVariant } from "../theme/tokens";

const MAX_FONT_SCALE = 2;
/** Headings stop growing at this size, so that one word still fits a narrow screen. */
const MAX_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...props }: TextProps) {
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / font.fontSize)}
      style={[styles.text, font, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a wrapping row breaks into lines instead of overflowing it.
  text: { maxWidth: "100%" },
});
