import { useRef, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import ActionSheet, { ScrollView, type ActionSheetRef } from "react-native-actions-sheet";
import { colors, radii, spacing } from "../theme/tokens";
import { Button } from "./button";
import { Text } from "./text";

const BACKDROP_OPACITY = 0.6;

interface ConfirmationSheetProps {
  readonly sheetRef: RefObject<ActionSheetRef | null>;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** Called once the sheet has closed, so it may navigate. */
  readonly onConfirm: () => void;
}

export function useConfirmationSheet() {
  const sheetRef = useRef<ActionSheetRef>(null);
  return { sheetRef, showSheet: () => sheetRef.current?.show() };
}

export function ConfirmationSheet({
  sheetRef,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
}: ConfirmationSheetProps) {
  const isConfirmedRef = useRef(false);

  function closeSheet(isConfirmed: boolean) {
    isConfirmedRef.current = isConfirmed;
    sheetRef.current?.hide();
  }

  function handleClose() {
    if (isConfirmedRef.current) onConfirm();
    isConfirmedRef.current = false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      backdropProps={{ "aria-hidden": true }}
      onClose={handleClose}
      overlayColor={colors.darkPage}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <ScrollView alwaysBounceVertical={false}>
        <View aria-modal onAccessibilityEscape={() => closeSheet(false)} style={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => closeSheet(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => closeSheet(false)} />
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: colors.card,
  },
  indicator: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  content: { gap: spacing.md, padding: spacing.page },
  message: { marginBottom: spacing.sm },
});
