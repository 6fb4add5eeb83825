import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsLargeText } from "../hooks/use-is-large-text";
import { spacing } from "../theme/tokens";
import { useScrollContentStyle } from "./screen";

const INITIAL_ROW_COUNT = 4;
/** In screen heights. Each mounted photo holds a decoded bitmap. */
const WINDOW_SIZE = 5;

interface GridProps<Item> {
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactElement;
}

/** A virtualized grid of two columns, or of one at large text sizes. */
export function Grid<Item extends { readonly id: string }>({ items, renderItem }: GridProps<Item>) {
  const { width } = useWindowDimensions();
  const contentStyle = useScrollContentStyle();
  const columnCount = useIsLargeText() ? 1 : 2;
  const cellWidth = (width - 2 * spacing.page - (columnCount - 1) * spacing.md) / columnCount;
  return (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      renderItem={({ item }) => <View style={{ width: cellWidth }}>{renderItem(item)}</View>}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
