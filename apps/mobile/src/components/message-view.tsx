import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useAnnouncement } from "../hooks/use-announcement";
import { useIsLargeText } from "../hooks/use-is-large-text";
import { spacing } from "../theme/tokens";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

const ICON_TILE_SIZE = 80;

interface MessageViewProps {
  readonly icon?: LucideIcon;
  /** An illustration in place of `icon`. */
  readonly picture?: ReactNode;
  readonly title: string;
  readonly message: string;
  readonly isDark?: boolean;
  /** Controls that say what to do next. */
  readonly children?: ReactNode;
}

/** An empty or error state that fills the available space. Large text displaces its picture. */
export function MessageView({ icon, picture, title, message, isDark, children }: MessageViewProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(title, message);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!isLargeText && icon && <IconTile icon={icon} size={ICON_TILE_SIZE} isDark={isDark} />}
      {!isLargeText && picture}
      <Text
        role="heading"
        variant="heading"
        color={isDark ? "textOnDark" : "text"}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color={isDark ? "textOnDarkMuted" : "textSecondary"} align="center">
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm },
});
