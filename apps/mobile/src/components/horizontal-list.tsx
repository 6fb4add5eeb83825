import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useIsLargeText } from "../hooks/use-is-large-text";
import { spacing } from "../theme/tokens";

const ITEM_WIDTHS = { tile: 104, card: 164 } as const;
const LARGE_TEXT_WIDTH_SCALE = 1.6;

type ItemSize = keyof typeof ITEM_WIDTHS;

export function useItemWidth(itemSize: ItemSize): number {
  return ITEM_WIDTHS[itemSize] * (useIsLargeText() ? LARGE_TEXT_WIDTH_SCALE : 1);
}

interface HorizontalListProps<Item> {
  readonly items: readonly Item[];
  readonly itemSize: ItemSize;
  readonly renderItem: (item: Item) => ReactElement;
  readonly footer?: ReactNode;
}

/** A short row that scrolls sideways, through the page margins. */
export function HorizontalList<Item extends { readonly id: string }>({
  items,
  itemSize,
  renderItem,
  footer,
}: HorizontalListProps<Item>) {
  const width = useItemWidth(itemSize);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {items.map((item) => (
        <View key={item.id} style={{ width }}>
          {renderItem(item)}
        </View>
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.page },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
});
