import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.4;

/** Returns whether the system text size needs layouts of one column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
