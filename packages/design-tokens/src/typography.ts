export const textStyles = {
  display: { size: 28, lineHeight: 34, lineHeightArabic: 40, weight: 700 },
  title: { size: 20, lineHeight: 26, lineHeightArabic: 30, weight: 600 },
  headline: { size: 16, lineHeight: 22, lineHeightArabic: 24, weight: 600 },
  body: { size: 16, lineHeight: 22, lineHeightArabic: 25, weight: 400 },
  subhead: { size: 14, lineHeight: 20, lineHeightArabic: 22, weight: 400 },
  caption: { size: 12, lineHeight: 16, lineHeightArabic: 18, weight: 500 },
} as const;

export type TextVariant = keyof typeof textStyles;
