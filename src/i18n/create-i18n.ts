import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './locales/en';
import { fil } from './locales/fil';
import { id } from './locales/id';
import { vi } from './locales/vi';
import type { Messages } from './messages';

export const MESSAGES: Record<Language, Messages> = { vi, id, en, fil };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
