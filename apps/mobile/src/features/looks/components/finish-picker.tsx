import { getFinishIds, type FinishId, type LookId } from "@facewise/contract";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services-context";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { colors, radii, spacing } from "../../../theme/tokens";
import { getLookPicture } from "../data/look-pictures";
import { FINISH_LABELS } from "../domain/labels";

const OPTION_HEIGHT = 60;
/** Wider than an option, which shows one lens and the bridge. */
const PICTURE_WIDTH = 132;

interface FinishPickerProps {
  readonly lookId: LookId;
  readonly selectedFinishId: FinishId;
  readonly onSelect: (finishId: FinishId) => void;
}

/** A close-up of the frame in each of its finishes. */
export function FinishPicker({ lookId, selectedFinishId, onSelect }: FinishPickerProps) {
  const { haptics } = useServices();

  function selectFinish(finishId: FinishId) {
    haptics.playEffect("selection");
    onSelect(finishId);
  }

  return (
    <View style={styles.picker}>
      <Text aria-hidden variant="detail" color="textMuted">
        Finish · <Text variant="detailStrong">{FINISH_LABELS[selectedFinishId]}</Text>
      </Text>
      <View role="radiogroup" aria-label="Finish" style={styles.options}>
        {getFinishIds(lookId).map((finishId) => (
          <Touchable
            key={finishId}
            role="radio"
            aria-label={FINISH_LABELS[finishId]}
            aria-checked={finishId === selectedFinishId}
            onPress={() => selectFinish(finishId)}
            style={styles.option}
          >
            <Image
              source={getLookPicture(lookId, finishId)}
              fadeDuration={0}
              style={styles.picture}
            />
            {finishId === selectedFinishId && <View style={styles.selectionBorder} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  options: { flexDirection: "row", gap: spacing.sm },
  option: {
    flex: 1,
    height: OPTION_HEIGHT,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  picture: { width: PICTURE_WIDTH, height: PICTURE_WIDTH / 2, marginLeft: spacing.xs },
  selectionBorder: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.primary,
  },
});
