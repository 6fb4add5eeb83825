import type { FaceShape } from "@facewise/face";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/badge";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { SHAPE_INFO } from "../domain/shape-info";

interface ShapeVerdictProps {
  readonly shape: FaceShape;
  readonly alternativeShape: FaceShape | undefined;
}

export function ShapeVerdict({ shape, alternativeShape }: ShapeVerdictProps) {
  const { name, explanation } = SHAPE_INFO[shape];
  return (
    <View style={styles.verdict}>
      <Text variant="overline" color="primary">
        Your face shape
      </Text>
      <View style={styles.nameRow}>
        <Text role="heading" variant="display">
          {name}
        </Text>
        {alternativeShape && (
          <Badge
            tone="neutral"
            label={`Close to ${SHAPE_INFO[alternativeShape].name.toLowerCase()}`}
          />
        )}
      </View>
      <Text color="textSecondary">{explanation}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { marginTop: spacing.xs },
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
});
