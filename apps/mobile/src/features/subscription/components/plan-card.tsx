import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { WeeklyPlan } from "../../../app/services/billing";
import { cardStyle } from "../../../components/card";
import { Text } from "../../../components/text";
import { colors, spacing } from "../../../theme/tokens";

/** `plan` is `undefined` while the price loads. */
export function PlanCard({ plan }: { readonly plan: WeeklyPlan | undefined }) {
  return (
    <View accessible style={styles.card}>
      <Text variant="label">Weekly</Text>
      {plan ? (
        <Text variant="heading">
          {plan.displayPrice} <Text color="textSecondary">per week</Text>
        </Text>
      ) : (
        <ActivityIndicator accessibilityLabel="Loading the price" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    minHeight: 58,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.primary,
  },
});
