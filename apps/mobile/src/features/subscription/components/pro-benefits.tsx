import { DAILY_PREVIEW_LIMIT, LOOK_IDS } from "@facewise/contract";
import Glasses from "lucide-react-native/icons/glasses";
import Images from "lucide-react-native/icons/images";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../../components/icon-tile";
import { Text } from "../../../components/text";
import { TitledText } from "../../../components/titled-text";
import { spacing } from "../../../theme/tokens";

const BENEFITS = [
  {
    icon: Glasses,
    title: `All ${LOOK_IDS.length} looks`,
    detail: "Frames, beards and haircuts in your lighting",
  },
  {
    icon: Images,
    title: `${DAILY_PREVIEW_LIMIT} previews a day`,
    detail: "Compare, keep and show them at the shop",
  },
];

export function ProBenefits() {
  return (
    <>
      <View style={styles.headline}>
        <Text variant="overline" color="primary">
          Facewise Pro
        </Text>
        <Text role="heading" variant="title">
          See every look on your own face
        </Text>
      </View>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <TitledText title={title} detail={detail} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: spacing.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
