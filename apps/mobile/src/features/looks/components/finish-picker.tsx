import type { FinishId } from "@facewise/contract";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useServices } from "../../../app/services-context";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { colors, finishSwatches, radii, sizes, spacing } from "../../../theme/tokens";
import { FINISH_LABELS } from "../domain/labels";

const SWATCH_SIZE = 32;
const PATTERN_PATHS = {
  gloss: "M6 14 A11 11 0 0 1 17 5 A17 17 0 0 0 6 14 Z",
  mottled: [
    "M3 14 q3 -8 12 -11 q-1 4 -5 6 t-7 5 Z",
    "M8 18 q4 -6 9 -8 t7 -5 q1 4 -5 8 t-11 5 Z",
    "M8 26 q2 -5 8 -7 q0 5 -8 7 Z",
    "M19 18 q4 -5 10 -7 q0 6 -10 7 Z",
    "M15 29 q5 -6 13 -8 q-3 7 -13 8 Z",
  ].join(" "),
};

interface FinishPickerProps {
  readonly finishIds: readonly FinishId[];
  readonly selectedFinishId: FinishId;
  readonly onSelect: (finishId: FinishId) => void;
}

export function FinishPicker({ finishIds, selectedFinishId, onSelect }: FinishPickerProps) {
  const { haptics } = useServices();

  function selectFinish(finishId: FinishId) {
    haptics.playEffect("selection");
    onSelect(finishId);
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Finish" style={styles.swatches}>
        {finishIds.map((finishId) => {
          const { baseColor, patternColor, pattern } = finishSwatches[finishId];
          const isSelected = finishId === selectedFinishId;
          return (
            <Touchable
              key={finishId}
              role="radio"
              aria-label={FINISH_LABELS[finishId]}
              aria-checked={isSelected}
              onPress={() => selectFinish(finishId)}
              style={[styles.swatch, isSelected && styles.selectedSwatch]}
            >
              <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="0 0 32 32">
                <Circle
                  cx={16}
                  cy={16}
                  r={15.5}
                  fill={baseColor}
                  stroke={colors.text}
                  strokeOpacity={0.3}
                />
                <Path d={PATTERN_PATHS[pattern]} fill={patternColor} fillOpacity={0.75} />
              </Svg>
            </Touchable>
          );
        })}
      </View>
      <Text aria-hidden variant="detailStrong" color="textSecondary">
        {FINISH_LABELS[selectedFinishId]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  swatches: { flexDirection: "row", gap: spacing.xs },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedSwatch: { borderWidth: 2, borderColor: colors.primary },
});
