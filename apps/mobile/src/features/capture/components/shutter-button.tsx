import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Touchable } from "../../../components/touchable";
import { colors, durationsMs, radii, spacing } from "../../../theme/tokens";

const RING_SIZE = 76;
const CAPTURING_SCALE = 0.78;
const DISABLED_OPACITY = 0.35;

interface ShutterButtonProps {
  readonly isReady: boolean;
  readonly isCapturing: boolean;
  readonly onPress: () => void;
}

export function ShutterButton({ isReady, isCapturing, onPress }: ShutterButtonProps) {
  const discStyle = useAnimatedStyle(() => {
    const timing = { duration: durationsMs.short };
    return {
      opacity: withTiming(isReady ? 1 : DISABLED_OPACITY, timing),
      transform: [{ scale: withTiming(isCapturing ? CAPTURING_SCALE : 1, timing) }],
    };
  });
  return (
    <Touchable
      aria-label="Shutter"
      disabled={!isReady || isCapturing}
      onPress={onPress}
      style={styles.ring}
    >
      <Animated.View style={[styles.disc, discStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
