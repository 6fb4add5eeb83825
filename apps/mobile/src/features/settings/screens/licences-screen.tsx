import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import licences from "../../../../assets/licences.json";
import { cardStyle } from "../../../components/card";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Text } from "../../../components/text";
import { TitledText } from "../../../components/titled-text";
import { Touchable } from "../../../components/touchable";
import { colors, sizes, spacing } from "../../../theme/tokens";

/** Lets a scoped package name wrap. */
const ZERO_WIDTH_SPACE = "\u200B";

export function LicencesScreen() {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceCard {...item} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

function LicenceCard({ name, licence, text }: (typeof licences)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={cardStyle}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <TitledText
          title={name.replaceAll("/", `/${ZERO_WIDTH_SPACE}`).replaceAll(", ", "\n")}
          detail={licence}
        />
        <View>
          <Chevron size={sizes.icon} color={colors.textMuted} />
        </View>
      </Touchable>
      {isExpanded && (
        <Text variant="detail" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  text: { padding: spacing.lg, paddingTop: 0 },
});
