import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 640;

/** Returns whether pictures must give way, so that a screen's main content shows without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
