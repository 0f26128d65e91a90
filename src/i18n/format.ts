import type { Language } from '@/domain/language';

import { LOCALE_TAGS } from './languages';

const DATE_FORMATS = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter calls the operating system, which is too slow to repeat for every list row. */
const dateFormatters: Record<string, Intl.DateTimeFormat> = {};

export function formatDate(date: Date, format: keyof typeof DATE_FORMATS, language: Language): string {
  const formatter = (dateFormatters[`${language}:${format}`] ??= new Intl.DateTimeFormat(LOCALE_TAGS[language], {
    ...DATE_FORMATS[format],
    timeZone: 'UTC',
  }));
  // A formatter retains its time zone when the device's changes, so it receives the local calendar day as a UTC date.
  return formatter.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Formats `value` with at most one fraction digit. */
export function formatDecimal(value: number, language: Language): string {
  return value.toLocaleString(LOCALE_TAGS[language], { maximumFractionDigits: 1 });
}
