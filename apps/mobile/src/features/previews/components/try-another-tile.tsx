import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { cardStyle } from "../../../components/card";
import { useItemWidth } from "../../../components/horizontal-list";
import { IconTile } from "../../../components/icon-tile";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { spacing, TILE_ASPECT_RATIO } from "../../../theme/tokens";

/** Ends a row of previews, and fills the width that they leave. */
export function TryAnotherTile({ analysisId }: { readonly analysisId: string }) {
  const navigation = useNavigation();
  const width = useItemWidth("tile");
  return (
    <Touchable
      aria-label="Try another look"
      onPress={() => navigation.navigate("AllLooks", { analysisId })}
      style={[styles.tile, { width, minHeight: width / TILE_ASPECT_RATIO }]}
    >
      <IconTile icon={Plus} />
      <Text variant="detailStrong" color="primary" align="center">
        Try another look
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardStyle,
    flexGrow: 1,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
