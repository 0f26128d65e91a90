import { getLocales } from 'expo-localization';

import { matchLanguage, type Language } from '@/domain/language';

export function getDeviceLanguage(): Language {
  return matchLanguage(getLocales().map(({ languageCode }) => languageCode));
}
