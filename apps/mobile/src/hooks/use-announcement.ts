import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has screen readers speak `title` and `message` on mount and whenever either changes, unless
 * another screen has the focus.
 */
export function useAnnouncement(title: string, message?: string): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (navigation && !navigation.isFocused()) return;
    AccessibilityInfo.announceForAccessibility(message ? `${title}\n${message}` : title);
  }, [navigation, title, message]);
}
