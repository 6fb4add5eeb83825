import { useRef, useState, type ComponentRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "../../../components/button";
import { ScreenFooter } from "../../../components/screen";
import { Text } from "../../../components/text";
import { colors, radii, spacing } from "../../../theme/tokens";
import { MannequinPicture } from "../../analysis/components/mannequin-picture";
import { PrivacyPicture } from "./privacy-picture";

const MIN_PICTURE_HEIGHT = 220;

const PANELS = [
  {
    picture: "privacy",
    title: "Your face is measured on your phone",
    message:
      "There is no account, and measuring uploads nothing. Your photo is sent to us only when you ask for a preview.",
  },
  {
    picture: "measured",
    title: "Seven shapes.\nSee why one is yours",
    message:
      "One photo gives four measurements. You see every number behind the result, free, as often as you like.",
  },
  {
    picture: "comparison",
    title: "Try 24 looks before you commit",
    message:
      "Get frames, beards and haircuts picked for your shape. With Pro, see each one on your own photo.",
  },
] as const;

interface WelcomePagerProps {
  readonly finishLabel: string;
  readonly isFinishing?: boolean;
  readonly onFinish: () => void;
}

export function WelcomePager({ finishLabel, isFinishing, onFinish }: WelcomePagerProps) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [panelIndex, setPanelIndex] = useState(0);

  function showNextPanel() {
    pagerRef.current?.scrollTo({ x: (panelIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        testID="welcome-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setPanelIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {PANELS.map(({ picture, title, message }, index) => (
          <View key={picture} aria-hidden={index !== panelIndex} style={[styles.page, { width }]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
              {picture === "privacy" ? (
                <PrivacyPicture style={styles.picture} />
              ) : (
                <MannequinPicture variant={picture} style={styles.picture} />
              )}
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="textSecondary">{message}</Text>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        <View
          accessible
          role="progressbar"
          aria-label={`Step ${panelIndex + 1} of ${PANELS.length}`}
          style={styles.steps}
        >
          {PANELS.map(({ picture }, index) => (
            <View key={picture} style={[styles.step, index <= panelIndex && styles.reachedStep]} />
          ))}
        </View>
        {panelIndex < PANELS.length - 1 ? (
          <Button label="Next" onPress={showNextPanel} />
        ) : (
          <Button label={finishLabel} isBusy={isFinishing} onPress={onFinish} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1 },
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  picture: {
    flexGrow: 1,
    minHeight: MIN_PICTURE_HEIGHT,
    marginBottom: spacing.lg,
    borderRadius: radii.photo,
  },
  steps: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
});
