import { CHAPTERS, ITEMS, TERMS } from '@/content/catalog';
import { SOURCES } from '@/content/sources';
import { MESSAGES } from '@/i18n/create-i18n';
import { JAPANESE_LABELS } from '@/i18n/japanese-labels';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { FontWeight } from '@/theme/typography';

interface DisplayedText {
  /** Names the item and the field, such as `T-031.meanings.vi`. */
  path: string;
  text: string;
}

function collectStrings(path: string, value: unknown): DisplayedText[] {
  if (typeof value === 'string') return [{ path, text: value }];
  return Object.entries(value ?? {}).flatMap(([key, child]) => collectStrings(`${path}.${key}`, child));
}

/** Lists every bundled string that the app can display in `weight`. */
export function listDisplayedText(weight: FontWeight): DisplayedText[] {
  const interfaceText = collectStrings('app', { MESSAGES, JAPANESE_LABELS, LANGUAGE_NAMES, CHAPTERS });
  if (weight === 'bold') {
    return [...interfaceText, ...TERMS.flatMap(({ id, text, meanings }) => collectStrings(id, { text, meanings }))];
  }
  return [
    ...interfaceText,
    ...collectStrings('sources', SOURCES),
    ...ITEMS.flatMap((item) => collectStrings(item.id, item)),
  ];
}
