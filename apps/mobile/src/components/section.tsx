import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { Text } from "./text";
import { TextButton, type TextButtonProps } from "./text-button";

interface SectionProps {
  readonly title: string;
  readonly description?: string;
  readonly action?: TextButtonProps;
  readonly children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {description !== undefined && (
        <Text variant="detail" color="textMuted" style={styles.description}>
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  description: { marginTop: -spacing.xs, marginBottom: spacing.md },
});
