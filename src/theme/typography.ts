/** One family per weight: a font loaded at runtime falls back to the system font when combined with `fontWeight`. */
export const FONT_FAMILIES = {
  latin: { regular: 'Nunito-600', bold: 'Nunito-800' },
  japanese: { regular: 'NotoSansJP-500', bold: 'NotoSansJP-700' },
} as const;

export type FontWeight = 'regular' | 'bold';

interface TextMetrics {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  /** The largest system font scale applied. Text that is already large scales less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { weight: 'bold', fontSize: 42, lineHeight: 50, maxScale: 1.3 },
  title: { weight: 'bold', fontSize: 28, lineHeight: 36, maxScale: 1.3 },
  heading: { weight: 'bold', fontSize: 20, lineHeight: 27, maxScale: 1.6 },
  strong: { weight: 'bold', fontSize: 17, lineHeight: 23, maxScale: 2 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 24, maxScale: 2 },
  label: { weight: 'bold', fontSize: 14, lineHeight: 19, maxScale: 2 },
  small: { weight: 'regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  /** For text in a fixed-size element, such as a chart axis or a badge. */
  marker: { weight: 'bold', fontSize: 13, lineHeight: 17, maxScale: 1.3 },
  numeral: { weight: 'bold', fontSize: 16, lineHeight: 22, maxScale: 1.3 },
  tab: { weight: 'bold', fontSize: 11, lineHeight: 15, maxScale: 1 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A reading's line height is its font size plus this. */
export const READING_LEADING = 3;

export const RUBY_VARIANTS = {
  headword: { weight: 'bold', fontSize: 48, lineHeight: 60, readingSize: 18, maxScale: 1.2 },
  longHeadword: { weight: 'bold', fontSize: 30, lineHeight: 40, readingSize: 13, maxScale: 1.3 },
  statement: { weight: 'regular', fontSize: 22, lineHeight: 28, readingSize: 11, maxScale: 1.6 },
  stem: { weight: 'regular', fontSize: 21, lineHeight: 26, readingSize: 11, maxScale: 1.6 },
  entry: { weight: 'bold', fontSize: 20, lineHeight: 26, readingSize: 11, maxScale: 1.6 },
  choice: { weight: 'regular', fontSize: 19, lineHeight: 24, readingSize: 11, maxScale: 1.6 },
  compact: { weight: 'regular', fontSize: 17, lineHeight: 22, readingSize: 11, maxScale: 1.6 },
} as const satisfies Record<string, TextMetrics & { readingSize: number }>;

export type RubyVariant = keyof typeof RUBY_VARIANTS;
