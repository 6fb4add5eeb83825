import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import {
  colors,
  durationsMs,
  FIXED_LAYOUT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from "../theme/tokens";
import { Text } from "./text";
import { Touchable } from "./touchable";

const CIRCLE_SIZE = 48;
const CHECK_ANIMATION_SCALE = 1.25;

interface ToolbarButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  /** Makes the button a toggle, whose icon is filled while checked. */
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
}

/** A labelled round button for the dark screens. */
export function ToolbarButton({
  icon: Icon,
  label,
  onPress,
  isChecked,
  isDisabled,
}: ToolbarButtonProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (isChecked === false) {
      const timing = { duration: durationsMs.short };
      scale.set(withSequence(withTiming(CHECK_ANIMATION_SCALE, timing), withTiming(1, timing)));
    }
    onPress();
  }

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={[styles.circle, scaleStyle]}>
        <Icon
          size={sizes.icon}
          color={isChecked ? colors.heart : colors.textOnDark}
          fill={isChecked ? colors.heart : "none"}
        />
      </Animated.View>
      <Text
        variant="detail"
        color="textOnDark"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.darkBorder,
    backgroundColor: colors.darkCard,
  },
});
