import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useAnnouncement } from "../hooks/use-announcement";
import { colors } from "../theme/tokens";

const SWEEP_DURATION_MS = 1_200;
const START_PERCENT = 12;
const END_PERCENT = 88;
const REPEAT_INDEFINITELY = -1;

/** Indeterminate progress over a photo: a line that sweeps its parent. `label` is announced. */
export function ScanIndicator({ label }: { readonly label: string }) {
  const isMotionReduced = useReducedMotion();
  const offsetPercent = useSharedValue(START_PERCENT);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  useAnnouncement(label);
  useEffect(() => {
    const sweep = withTiming(END_PERCENT, { duration: SWEEP_DURATION_MS });
    offsetPercent.set(withRepeat(sweep, REPEAT_INDEFINITELY, true));
  }, [offsetPercent]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={styles.scrim} />
      {!isMotionReduced && <Animated.View style={[styles.line, sweepStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  scrim: { flex: 1, opacity: 0.4, backgroundColor: colors.photoScrim },
  line: { ...StyleSheet.absoluteFill, borderTopWidth: 2, borderTopColor: colors.accent },
});
