/** Runs in the page. Lists clipped text, words broken across lines and small touch targets. */
export function findLayoutDefects(): string[] {
  const MIN_TOUCH_TARGET = 44;
  const TOLERANCE = 2;
  const defects: string[] = [];
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");

  /** Text that overflows a scroll view can be scrolled to, so the search ends there. */
  function isClipped(element: Element, axis: "x" | "y"): boolean {
    const [start, end] = axis === "x" ? (["left", "right"] as const) : (["top", "bottom"] as const);
    const bounds = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent).getPropertyValue(`overflow-${axis}`);
      if (overflow === "auto" || overflow === "scroll") return false;
      const clip = parent.getBoundingClientRect();
      const isOutside =
        bounds[start] < clip[start] - TOLERANCE || bounds[end] > clip[end] + TOLERANCE;
      if (overflow === "hidden" && isOutside) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const text = node.textContent ?? "";
    if (!element || !isShown(element) || text.trim() === "") continue;
    if (isClipped(element, "x") || isClipped(element, "y")) defects.push(`Clipped text: ${text}`);
    for (const word of text.matchAll(/\p{L}{2,16}/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) defects.push(`Broken word: ${word[0]}`);
    }
  }

  for (const control of document.querySelectorAll("[role=button], [role=radio], [role=tab]")) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.round(Math.min(width, height)) < MIN_TOUCH_TARGET) {
      defects.push(`Small touch target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return defects;
}
