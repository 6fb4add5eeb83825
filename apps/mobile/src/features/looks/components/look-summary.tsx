import { findNearestAlternativeShape } from "@facewise/face";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/badge";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import type { Analysis } from "../../analysis/domain/analysis";
import { SHAPE_INFO } from "../../analysis/domain/shape-info";
import { isLookSuited } from "../domain/catalog";
import type { Look } from "../domain/look";

interface LookSummaryProps {
  readonly look: Look;
  readonly analysis: Analysis;
}

/** The look's name and what it does for the analysed face. */
export function LookSummary({ look, analysis }: LookSummaryProps) {
  const { facePhrase } = SHAPE_INFO[analysis.shape];
  const isSuited = isLookSuited(look, analysis.shape);
  const alternativeShape = findNearestAlternativeShape(analysis);
  return (
    <View style={styles.summary}>
      <View style={styles.nameRow}>
        <Text role="heading" variant="title">
          {look.name}
        </Text>
        {isSuited ? (
          <Badge tone="success" label={`Suits ${facePhrase}`} />
        ) : (
          <Badge tone="neutral" label="A less usual choice" />
        )}
      </View>
      <Text color="textSecondary">{look.effectText[analysis.shape]}</Text>
      {!isSuited && alternativeShape && isLookSuited(look, alternativeShape) && (
        <Text color="textSecondary">
          It does suit {SHAPE_INFO[alternativeShape].facePhrase}, and yours is close to that.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
