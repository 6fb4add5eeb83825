/** Screen sizes and safe-area insets in points. */
export const PHONE_SIZES = {
  "390x844": { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  "320x568": { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  "430x932": { width: 430, height: 932, insetTop: 59, insetBottom: 34 },
} as const;

export type PhoneSizeName = keyof typeof PHONE_SIZES;
