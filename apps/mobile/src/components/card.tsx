import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, spacing } from "../theme/tokens";

export const cardStyle = {
  overflow: "hidden",
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
} as const satisfies ViewStyle;

/** A card with a separator between its children. */
export function ListCard({ children }: { readonly children: ReactNode }) {
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separator}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, paddingHorizontal: spacing.lg },
  separator: { borderTopWidth: 1, borderTopColor: colors.inset },
});
