import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useAnnouncement } from "../hooks/use-announcement";
import { colors, durationsMs, radii, sizes, spacing } from "../theme/tokens";
import { Text } from "./text";

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 50;

/** `toastId` makes a repeated message a new toast. */
const useToastStore = create<{ toastId: number; message?: string }>(() => ({ toastId: 0 }));

export function showToast(message: string): void {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, message }));
}

function hideToast(): void {
  useToastStore.setState({ message: undefined });
}

/** Displays the latest `showToast` message on top of every screen, below its header. */
export function ToastHost() {
  const { toastId, message } = useToastStore();
  useEffect(() => hideToast, []);
  return message === undefined ? null : <Toast key={toastId} message={message} />;
}

function Toast({ message }: { readonly message: string }) {
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  useEffect(() => {
    const durationMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.short)}
      style={[styles.container, { top: top + sizes.header + spacing.xs }]}
    >
      <View style={styles.toast}>
        <Text variant="detailStrong" color="textOnDark" align="center">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.page,
    right: spacing.page,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.text,
  },
});
