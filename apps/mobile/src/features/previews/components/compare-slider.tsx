import { useState } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "../../../app/services-context";
import { DividerHandle } from "../../../components/divider-handle";
import { PhotoLabel } from "../../../components/photo-label";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import { spacing } from "../../../theme/tokens";
import { CroppedImage } from "../../analysis/components/cropped-image";
import { computeFaceCrop } from "../../analysis/domain/face-crop";
import type { ReadyPreview } from "../hooks/use-previews";

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const MIN_HOLD_DURATION_MS = 300;

interface CompareSliderProps extends Pick<ReadyPreview, "analysis" | "imagePath"> {
  readonly onImageMissing: () => void;
}

/**
 * The original left of the divider and the preview right of it. A drag changes only shared values,
 * so it runs on the UI thread without a React render.
 */
export function CompareSlider({ analysis, imagePath, onImageMissing }: CompareSliderProps) {
  const { fileStore } = useServices();
  const { width, aspectRatio, onLayout } = useLayoutSize();
  const crop = computeFaceCrop(analysis, aspectRatio, "head");
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const isHolding = useSharedValue(false);
  // An integer: a fractional accessibility value crashes React Native's renderer.
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);

  const moveDivider = ({ x }: { x: number }) => {
    "worklet";
    dividerPercent.set(clamp((100 * x) / width, 0, 100));
  };
  const releaseDivider = (event: { x: number }) => {
    "worklet";
    moveDivider(event);
    scheduleOnRN(setAnnouncedPercent, Math.round(dividerPercent.get()));
  };
  const drag = usePanGesture({
    testID: "compare-drag",
    onUpdate: moveDivider,
    onDeactivate: releaseDivider,
  });
  const tap = useTapGesture({
    testID: "compare-tap",
    maxDuration: MIN_HOLD_DURATION_MS,
    onActivate: releaseDivider,
  });
  const hold = useLongPressGesture({
    testID: "compare-hold",
    minDuration: MIN_HOLD_DURATION_MS,
    maxDistance: width,
    onActivate: () => isHolding.set(true),
    onFinalize: () => isHolding.set(false),
  });
  const gesture = useCompetingGestures(drag, hold, tap);

  // The clip moves right and its content moves left by the same distance, so the preview stays put.
  const clipStyle = useAnimatedStyle(() => ({
    opacity: isHolding.get() ? 0 : 1,
    transform: [{ translateX: (width * dividerPercent.get()) / 100 }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-width * dividerPercent.get()) / 100 }],
  }));

  function adjustDivider({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    const percent = clamp(announcedPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    dividerPercent.set(percent);
    setAnnouncedPercent(percent);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Before and after divider"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        aria-valuetext={`${100 - announcedPercent}% preview`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustDivider}
        onLayout={onLayout}
        style={styles.clip}
      >
        <CroppedImage
          source={{ uri: fileStore.getUri(analysis.photoPath) }}
          geometry={analysis}
          crop={crop}
        />
        <PhotoLabel label="Before" style={styles.beforeLabel} />
        <Animated.View testID="compare-preview" style={[StyleSheet.absoluteFill, clipStyle]}>
          <View style={styles.clip}>
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
              <CroppedImage
                source={{ uri: fileStore.getUri(imagePath) }}
                geometry={analysis}
                crop={crop}
                onError={onImageMissing}
              />
              <PhotoLabel label="After" style={styles.afterLabel} />
            </Animated.View>
          </View>
          <DividerHandle />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: "hidden" },
  beforeLabel: { position: "absolute", top: spacing.md, left: spacing.md },
  afterLabel: { position: "absolute", top: spacing.md, right: spacing.md },
});
