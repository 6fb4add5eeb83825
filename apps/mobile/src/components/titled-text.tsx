import { StyleSheet, View } from "react-native";
import { Text } from "./text";

interface TitledTextProps {
  readonly title: string;
  readonly detail: string;
}

/** A name over one line of detail. In a row, it takes the remaining width. */
export function TitledText({ title, detail }: TitledTextProps) {
  return (
    <View style={styles.container}>
      <Text variant="label">{title}</Text>
      <Text variant="detail" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
});
