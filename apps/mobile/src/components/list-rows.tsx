import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, Switch, View } from "react-native";
import { colors, sizes, spacing } from "../theme/tokens";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ValueRowProps {
  readonly label: string;
  readonly value: string | ReactElement;
}

export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <View accessible style={[styles.row, styles.wrappingRow]}>
      <Text>{label}</Text>
      {typeof value === "string" ? <Text color="textMuted">{value}</Text> : value}
    </View>
  );
}

interface ActionRowProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
}

export function ActionRow({ label, onPress, isDestructive, isBusy }: ActionRowProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <Text color={isDestructive ? "error" : "text"} style={styles.label}>
        {label}
      </Text>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isBusy && !isDestructive && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </Touchable>
  );
}

interface SwitchRowProps {
  readonly label: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onValueChange }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onValueChange}
        hitSlop={spacing.sm}
        thumbColor={colors.card}
        trackColor={{ true: colors.primary, false: colors.switchOff }}
        ios_backgroundColor={colors.switchOff}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between" },
  label: { flex: 1 },
  // On iOS, Switch aligns itself to the top of the row.
  switch: { alignSelf: "center" },
});
