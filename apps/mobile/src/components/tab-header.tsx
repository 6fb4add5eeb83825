import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export function TabHeader({ title }: { readonly title: string }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <IconButton
        icon={Settings}
        label="Settings"
        variant="outlined"
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
});
