import type { Language } from '@/domain/language';

import { LOCALE_TAGS } from './languages';

const DATE_FORMATS = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(date: Date, format: keyof typeof DATE_FORMATS, language: Language): string {
  return date.toLocaleDateString(LOCALE_TAGS[language], DATE_FORMATS[format]);
}

/** Formats `value` with at most one fraction digit. */
export function formatDecimal(value: number, language: Language): string {
  return value.toLocaleString(LOCALE_TAGS[language], { maximumFractionDigits: 1 });
}
