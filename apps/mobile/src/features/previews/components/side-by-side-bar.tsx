import Columns2 from "lucide-react-native/icons/columns-2";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useAnnouncement } from "../../../hooks/use-announcement";
import { colors, sizes, spacing } from "../../../theme/tokens";

interface SideBySideBarProps {
  /** `undefined` until the user starts picking. */
  readonly selectedCount: number | undefined;
  readonly onStart: () => void;
  readonly onCancel: () => void;
}

export function SideBySideBar({ selectedCount, onStart, onCancel }: SideBySideBarProps) {
  return (
    <View style={styles.bar}>
      {selectedCount === undefined ? (
        <Button variant="secondary" label="Side by side" icon={Columns2} onPress={onStart} />
      ) : (
        <SelectionPrompt
          prompt={selectedCount === 0 ? "Pick two favourites" : "Pick one more"}
          onCancel={onCancel}
        />
      )}
    </View>
  );
}

function SelectionPrompt({
  prompt,
  onCancel,
}: {
  readonly prompt: string;
  readonly onCancel: () => void;
}) {
  useAnnouncement(prompt);
  return (
    <View style={styles.promptRow}>
      <Text variant="control" style={styles.prompt}>
        {prompt}
      </Text>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  promptRow: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  prompt: { flex: 1 },
});
