import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../theme/tokens";

interface ScreenProps {
  readonly isDark?: boolean;
  readonly children?: ReactNode;
}

/** The page background and the top safe-area inset. */
export function Screen({ isDark = false, children }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isDark && styles.darkScreen, { paddingTop: top }]}>
      {children}
    </View>
  );
}

interface ScreenFooterProps {
  /** Sets the footer off from content that scrolls under it. */
  readonly hasSeparator?: boolean;
  readonly children: ReactNode;
}

/** Controls that stay above the home indicator. They scroll when large text outgrows the space. */
export function ScreenFooter({ hasSeparator, children }: ScreenFooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.footer, hasSeparator && styles.separator]}
      contentContainerStyle={[styles.footerContent, { paddingBottom: bottom + spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}

/** The `contentContainerStyle` of a scroll view above a footer or the tab bar. */
export const scrollContentStyle = {
  gap: spacing.md,
  paddingHorizontal: spacing.page,
  paddingBottom: spacing.page,
};

/** Returns the `contentContainerStyle` of a scroll view that reaches the bottom of the screen. */
export function useScrollContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return { ...scrollContentStyle, paddingBottom: bottom + spacing.page };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  darkScreen: { backgroundColor: colors.darkPage },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" },
  separator: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
