import type { Language } from '@/domain/language';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  en: 'English',
  fil: 'Filipino',
};

export const LOCALE_TAGS: Record<Language, string> = { vi: 'vi-VN', id: 'id-ID', en: 'en-GB', fil: 'fil-PH' };
