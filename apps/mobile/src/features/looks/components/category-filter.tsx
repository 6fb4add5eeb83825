import { LOOK_CATEGORIES, type LookCategory } from "@facewise/contract";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { colors, radii, sizes, spacing } from "../../../theme/tokens";
import { CATEGORY_LABELS } from "../domain/labels";

interface CategoryFilterProps {
  /** `undefined` selects every category. */
  readonly selectedCategory: LookCategory | undefined;
  readonly onSelect: (category: LookCategory | undefined) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps) {
  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {[undefined, ...LOOK_CATEGORIES].map((category) => {
          const label = category ? CATEGORY_LABELS[category] : "All";
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="detailStrong" color={isSelected ? "textOnDark" : "text"}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  chip: {
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
});
