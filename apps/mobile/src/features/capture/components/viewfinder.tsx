import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoLabel } from "../../../components/photo-label";
import { Text } from "../../../components/text";
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, spacing } from "../../../theme/tokens";

export function Viewfinder({ children }: { readonly children: ReactNode }) {
  return (
    <View style={styles.viewfinder}>
      {children}
      <PhotoLabel icon={Lock} label="Measured on this phone" style={styles.label} />
    </View>
  );
}

interface ViewfinderCaptionProps {
  readonly title: string;
  readonly message: string;
  readonly isWarning?: boolean;
}

export function ViewfinderCaption({ title, message, isWarning }: ViewfinderCaptionProps) {
  return (
    <View>
      <Text
        variant="subheading"
        color={isWarning ? "warningOnDark" : "textOnDark"}
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {title}
      </Text>
      <Text color="textOnDarkMuted" align="center" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    marginHorizontal: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.darkCard,
  },
  label: { position: "absolute", top: spacing.sm, alignSelf: "center" },
});
