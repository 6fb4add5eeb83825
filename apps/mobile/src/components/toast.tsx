import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useAnnouncement } from "../hooks/use-announcement";
import { colors, durationsMs, radii, spacing } from "../theme/tokens";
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

/** Displays the latest `showToast` message above every screen. */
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
      style={[styles.toast, { top: top + spacing.sm }]}
    >
      <Text color="textOnDark" align="center">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.page,
    right: spacing.page,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
});
