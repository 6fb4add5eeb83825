/** Gives the browser the safe-area insets and text size in the page's query string. */
import { Dimensions } from "react-native";

export function emulateDevice(query: URLSearchParams): void {
  const style = document.createElement("style");
  // react-native-safe-area-context measures the padding of a hidden element.
  style.textContent = `div[style*="safe-area-inset"] {
    padding-top: ${Number(query.get("insetTop"))}px !important;
    padding-bottom: ${Number(query.get("insetBottom"))}px !important;
  }`;
  document.head.append(style);
  Object.assign(Dimensions.get("window"), { fontScale: Number(query.get("fontScale") ?? 1) });
}
