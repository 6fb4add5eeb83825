import type { TextStyle } from "react-native";

export const colors = {
  page: "#F4FCFD",
  card: "#FFFFFF",
  inset: "#E8F1F6",
  border: "#CDEBF1",
  borderStrong: "#8FCBD8",

  primary: "#0E7490",
  primaryTint: "#D7F5FA",
  scaleBand: "#A5E4F0",
  accent: "#22D3EE",
  heart: "#FB7185",
  switchOff: "#7A98A3",

  text: "#164E63",
  textSecondary: "#35606F",
  textMuted: "#46707F",

  success: "#047857",
  successTint: "#D9F2E5",
  warning: "#92510A",
  warningTint: "#FDF0DC",
  error: "#B91C1C",
  errorTint: "#FEE2E2",

  darkPage: "#0A2029",
  darkCard: "#1C323B",
  darkBorder: "#4A5F68",
  textOnDark: "#FFFFFF",
  textOnDarkMuted: "#C3D6DD",
  warningOnDark: "#FCD34D",
  /** Dark enough for white text over a white photo. */
  photoLabel: "rgba(10, 32, 41, 0.84)",
  photoScrim: "rgba(10, 32, 41, 0.55)",
} as const;
export type ColorName = keyof typeof colors;

// A font's file name is its PostScript name. Android ignores the font when `fontWeight` is also set.
const fonts = {
  heading: "Lexend-SemiBold",
  control: "Lexend-Medium",
  body: "SourceSans3-Regular",
  bodyStrong: "SourceSans3-SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 36, lineHeight: 45 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  control: { fontFamily: fonts.control, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.control, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bodyStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** The largest font scale of text that shares a screen with a photo and cannot scroll. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = { button: 14, card: 16, photo: 24, pill: 999 } as const;

export const sizes = {
  header: 56,
  button: 52,
  touchTarget: 44,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
} as const;

export const durationsMs = { short: 150, long: 300 } as const;

/** Width / height of the photo in a tile. */
export const TILE_ASPECT_RATIO = 0.82;
