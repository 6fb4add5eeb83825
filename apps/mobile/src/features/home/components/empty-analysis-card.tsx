import { StyleSheet, View } from "react-native";
import { cardStyle } from "../../../components/card";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { MannequinPicture } from "../../analysis/components/mannequin-picture";

const MIN_PICTURE_HEIGHT = 170;

export function EmptyAnalysisCard() {
  return (
    <View style={styles.card}>
      <MannequinPicture variant="measured" style={styles.picture} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          Add a front-facing photo to begin
        </Text>
        <Text color="textSecondary">Glasses off, hair back, face relaxed.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT },
  text: { gap: spacing.xs, padding: spacing.lg },
});
