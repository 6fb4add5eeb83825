import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has screen readers speak `title` and `message` on mount and whenever either changes. */
export function useAnnouncement(title: string, message?: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message ? `${title}\n${message}` : title);
  }, [title, message]);
}
