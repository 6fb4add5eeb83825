import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { colors, spacing } from "../../../theme/tokens";
import { getLook } from "../../looks/domain/catalog";
import { getShopNotes } from "../../looks/domain/shop-notes";
import type { Preview } from "../domain/preview";

const MIN_LABEL_WIDTH = 64;
const MIN_VALUE_WIDTH = 180;

/** The shop notes of `preview`, for a dark screen. In a narrow column, values wrap below labels. */
export function ShopNoteList({ preview }: { readonly preview: Preview }) {
  return (
    <View>
      {getShopNotes(getLook(preview.lookId), preview.finishId).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <Text variant="detail" color="textOnDarkMuted" style={styles.label}>
            {label}
          </Text>
          <Text color="textOnDark" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.darkBorder,
  },
  label: { minWidth: MIN_LABEL_WIDTH },
  value: { width: MIN_VALUE_WIDTH, flexGrow: 1 },
});
