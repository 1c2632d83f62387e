/** Each value is both the font's PostScript name (iOS) and its file name (Android). */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Upper bound of the system font scale. Large sizes grow less, as in the platforms' own type. */
  maxFontScale: number;
}

// prettier-ignore
export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, letterSpacing: -1.6, weight: 'bold', maxFontScale: 1.2 },
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.9, weight: 'bold', maxFontScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5, weight: 'bold', maxFontScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.25, weight: 'semibold', maxFontScale: 2 },
  body: { fontSize: 16, lineHeight: 21, letterSpacing: -0.15, weight: 'regular', maxFontScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, letterSpacing: -0.1, weight: 'regular', maxFontScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular', maxFontScale: 2 },
  tabLabel: { fontSize: 11, lineHeight: 14, letterSpacing: -0.1, weight: 'medium', maxFontScale: 1 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
