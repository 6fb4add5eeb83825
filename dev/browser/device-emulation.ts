/** Gives the browser the safe-area insets and the text size in the page's query string. */
import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  readonly return: Fiber | null;
  readonly memoizedProps: TextProps | null;
}

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
function findMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function emulateFontScale(fontScale: number): void {
  const applyToDimensions = () => Object.assign(Dimensions.get("window"), { fontScale });
  applyToDimensions();
  Dimensions.addEventListener("change", applyToDimensions);

  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
      text.style.zoom ||= String(Math.min(fontScale, findMaxFontScale(text)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function emulateInsets(top: number, bottom: number): void {
  const style = document.createElement("style");
  // react-native-safe-area-context measures the padding of a hidden element.
  style.textContent = `div[style*="safe-area-inset"] {
    padding-top: ${top}px !important;
    padding-bottom: ${bottom}px !important;
  }`;
  document.head.append(style);
}

export function emulateDevice(query: URLSearchParams): void {
  emulateInsets(Number(query.get("insetTop")), Number(query.get("insetBottom")));
  const fontScale = Number(query.get("fontScale"));
  if (fontScale > 1) emulateFontScale(fontScale);
}
