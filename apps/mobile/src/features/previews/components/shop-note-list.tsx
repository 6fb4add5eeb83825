import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { getLook } from "../../looks/domain/catalog";
import { getShopNotes } from "../../looks/domain/shop-notes";
import type { Preview } from "../domain/preview";

/** The shop notes of `preview`, for a dark screen. */
export function ShopNoteList({ preview }: { readonly preview: Preview }) {
  return (
    <View style={styles.list}>
      {getShopNotes(getLook(preview.lookId), preview.finishId).map(({ label, value }) => (
        <Text key={label} color="textOnDark">
          <Text color="textOnDarkMuted">{label}: </Text>
          {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
