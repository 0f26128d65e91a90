import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/language';

import { createI18n } from './create-i18n';

const LanguageContext = createContext<Language>('en');

export function LanguageProvider({ language, children }: PropsWithChildren<{ language: Language }>) {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
