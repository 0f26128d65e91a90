export const LANGUAGES = ['vi', 'id', 'en', 'fil'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Translations = { en: string } & Partial<Record<Language, string>>;

/** `in` is Android's legacy code for Indonesian; `tl` is Tagalog. */
const LANGUAGE_BY_CODE: Record<string, Language> = { vi: 'vi', id: 'id', in: 'id', en: 'en', fil: 'fil', tl: 'fil' };

/** Returns the first supported language in `languageCodes`, or English. */
export function matchLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.map((code) => LANGUAGE_BY_CODE[code ?? '']).find(Boolean) ?? 'en';
}

export function selectTranslation(
  translations: Translations,
  language: Language,
): { text: string; isFallback: boolean } {
  const text = translations[language];
  return text ? { text, isFallback: false } : { text: translations.en, isFallback: true };
}
