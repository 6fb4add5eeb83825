/** Checks the rendered screen against WCAG 2.2: 1.4.3 (contrast), 1.4.4 (resize) and 4.1.2 (name, role). */
import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { processColor, StyleSheet } from "react-native";
import type { TestInstance } from "test-renderer";

const MIN_CONTRAST_RATIO = 4.5;
const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|slider|switch|tab)$/;
/** React Native passes `aria-*` props of these components to native code, which ignores them. */
const ARIA_UNSUPPORTED_TYPES = ["ActivityIndicator", "RCTScrollView", "RCTSwitch"];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** A translucent background lies over a photo, which can be as dark or as light as these. */
const PHOTO_GRAY_LEVELS = [0, 1];

function computeLuminance(color: string, backdropGrayLevel: number) {
  const argb = Number(processColor(color));
  const [alpha, ...channels] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
  return channels
    .map((value) => alpha * value + (1 - alpha) * backdropGrayLevel)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function computeMinContrastRatio(textColor: string, backgroundColor: string) {
  const ratios = PHOTO_GRAY_LEVELS.map((grayLevel) => {
    const luminances = [textColor, backgroundColor].map((color) =>
      computeLuminance(color, grayLevel),
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

function listAncestors({ parent }: TestInstance): TestInstance[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

function hasAccessibleAncestor(element: TestInstance) {
  return listAncestors(element).some(({ props }) => props.accessible);
}

function findInheritedStyle(element: TestInstance, property: "color" | "backgroundColor") {
  return [element, ...listAncestors(element)]
    .map(({ props }) => StyleSheet.flatten(props.style)?.[property])
    .find((value) => value !== undefined && value !== "transparent");
}

function readText(node: TestInstance | string): string {
  return typeof node === "string" ? node : node.children.map(readText).join("");
}

function isControl({ type, props }: TestInstance) {
  const hasHandler = Boolean(props.onClick ?? props.onAccessibilityAction);
  return type === "RCTSwitch" || (hasHandler && props.accessible !== false);
}

function auditControl(control: TestInstance, namedControls: TestInstance[]) {
  if (!namedControls.includes(control)) return "has no role or no name";
  if (!hasAccessibleAncestor(control)) return undefined;
  return "is inside an accessible element, which hides it from VoiceOver";
}

function auditText(text: TestInstance) {
  const color = findInheritedStyle(text, "color");
  const backgroundColor = findInheritedStyle(text, "backgroundColor");
  const hasContrast = computeMinContrastRatio(color, backgroundColor) >= MIN_CONTRAST_RATIO;
  if (!hasContrast) return `has low contrast: ${color} on ${backgroundColor}`;

  // The system enlarges a tab bar's labels on a long press.
  const isScalable =
    text.props.allowFontScaling !== false ||
    listAncestors(text).some(({ props }) => props.accessibilityShowsLargeContentViewer);
  return isScalable ? undefined : "ignores the system text size";
}

function auditAriaSupport(element: TestInstance) {
  const ariaProp = Object.keys(element.props).find((name) => name.startsWith("aria-"));
  // A screen reader does not visit the descendants of an accessible element.
  if (!ariaProp || hasAccessibleAncestor(element)) return undefined;
  return `has ${ariaProp}, which has no effect on a phone`;
}

/** Returns one line per element of the focused screen that breaks a rule. */
export function listAccessibilityViolations() {
  const namedControls = screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: /\S/ });
  const isAriaUnsupported = ({ type }: TestInstance) => ARIA_UNSUPPORTED_TYPES.includes(type);
  return screen.container
    .queryAll(
      (element) => element.type === "Text" || isControl(element) || isAriaUnsupported(element),
    )
    .filter((element) => !isHiddenFromAccessibility(element))
    .flatMap((element) =>
      [
        isControl(element) && auditControl(element, namedControls),
        element.type === "Text" && auditText(element),
        isAriaUnsupported(element) && auditAriaSupport(element),
      ]
        .filter(Boolean)
        .map((violation) => `${element.type} "${readText(element)}" ${violation}`),
    );
}
