import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_LAYOUT_FONT_SCALE, sizes, spacing } from "../theme/tokens";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface ScreenHeaderProps {
  readonly title?: string;
  readonly isDark?: boolean;
  /** Shows Close in place of Back. */
  readonly isModal?: boolean;
  readonly action?: ReactNode;
}

export function ScreenHeader({ title, isDark, isModal, action }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const color = isDark ? "textOnDark" : "text";
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? "Close" : "Back"}
        color={color}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="control"
            color={color}
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, paddingRight: spacing.md },
});
