import { classifyShape, type FaceMetrics, type RuleResult } from "@facewise/face";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/badge";
import { ListCard } from "../../../components/card";
import { Text } from "../../../components/text";
import { colors, sizes, spacing } from "../../../theme/tokens";
import { describeCondition } from "../domain/metric-text";
import { SHAPE_INFO } from "../domain/shape-info";

const STATUS_LABELS = { matched: "Matched", not_matched: "No match", not_checked: "Not checked" };
const DEFAULT_RULE_TEXT = "Applies when no earlier rule matches";

export function RuleTable({ scores }: { readonly scores: FaceMetrics }) {
  return (
    <ListCard>
      {classifyShape(scores).ruleResults.map((result, index) => (
        <RuleRow key={result.shape} ruleNumber={index + 1} result={result} scores={scores} />
      ))}
    </ListCard>
  );
}

interface RuleRowProps {
  readonly ruleNumber: number;
  readonly result: RuleResult;
  readonly scores: FaceMetrics;
}

function RuleRow({ ruleNumber, result: { shape, status, conditions }, scores }: RuleRowProps) {
  const { name } = SHAPE_INFO[shape];
  const descriptions = conditions.map((condition) => describeCondition(condition, scores));
  const details = conditions.length === 0 ? DEFAULT_RULE_TEXT : descriptions.join(". ");

  return (
    <View
      accessible
      role="group"
      aria-label={`Rule ${ruleNumber}, ${name}: ${STATUS_LABELS[status]}. ${details}`}
      style={styles.row}
    >
      <View style={styles.header}>
        <Text variant="label" color={status === "not_checked" ? "textMuted" : "text"}>
          {ruleNumber} · {name}
        </Text>
        {status === "matched" ? (
          <Badge tone="success" label={STATUS_LABELS[status]} />
        ) : (
          <Text variant="detail" color="textMuted">
            {STATUS_LABELS[status]}
          </Text>
        )}
      </View>
      {conditions.map(({ isMet }, index) => (
        <View key={index} style={styles.condition}>
          {status !== "not_checked" && <ConditionIcon isMet={isMet} />}
          <Text variant="detail" color="textMuted" style={styles.conditionText}>
            {descriptions[index]}
          </Text>
        </View>
      ))}
      {conditions.length === 0 && (
        <Text variant="detail" color="textMuted">
          {DEFAULT_RULE_TEXT}
        </Text>
      )}
    </View>
  );
}

function ConditionIcon({ isMet }: { readonly isMet: boolean }) {
  const Icon = isMet ? Check : X;
  return <Icon size={sizes.smallIcon} color={isMet ? colors.success : colors.textMuted} />;
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  condition: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  conditionText: { flex: 1 },
});
