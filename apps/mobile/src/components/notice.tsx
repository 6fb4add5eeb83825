import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/use-announcement";
import { colors, radii, sizes, spacing } from "../theme/tokens";
import { Text } from "./text";
import { TextButton, type TextButtonProps } from "./text-button";

const TONES = {
  info: { icon: Info, color: "text", background: colors.primaryTint },
  warning: { icon: Info, color: "warning", background: colors.warningTint },
  error: { icon: CircleAlert, color: "error", background: colors.errorTint },
} as const;

export interface NoticeProps {
  readonly tone: keyof typeof TONES;
  readonly title: string;
  readonly message?: string;
  readonly actions?: readonly TextButtonProps[];
}

/** A message in the page. Screen readers announce it when it appears. */
export function Notice({ tone, title, message, actions }: NoticeProps) {
  const { icon: Icon, color, background } = TONES[tone];
  useAnnouncement(title, message);
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={colors[color]} />
      <View style={styles.content}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="detail" color={color}>
            {message}
          </Text>
        )}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={color} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  content: { flex: 1, gap: spacing.xs },
  // The buttons' touch targets overlap the padding.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
