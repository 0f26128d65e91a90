import { toRomaji } from 'wanakana';

import { getKanaText, getPlainText } from '@/content/ruby';
import type { Term } from '@/domain/items';
import { selectTranslation, type Language } from '@/domain/language';

import { foldKana } from './kana';

/** Combining diacritics, apostrophes, and invisible characters that pasted text carries. */
const IGNORED_PATTERN = /[\u0300-\u036f'‘’`\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SEPARATOR_PATTERN = /[^a-z0-9あ-ゖー々\u3400-\u9fff]+/g;
const KUNREI_BY_HEPBURN: Record<string, string> = {
  shi: 'si',
  sh: 'sy',
  chi: 'ti',
  ch: 'ty',
  tsu: 'tu',
  fu: 'hu',
  ji: 'zi',
  jy: 'zy',
  j: 'zy',
};
const HEPBURN_PATTERN = new RegExp(Object.keys(KUNREI_BY_HEPBURN).join('|'), 'g');

/** Folds width, case, kana script and size, and Latin diacritics; returns words separated by single spaces. */
function foldText(text: string): string {
  const withoutDiacritics = text.normalize('NFKD').toLowerCase().replace(IGNORED_PATTERN, '').replaceAll('đ', 'd');
  return foldKana(withoutDiacritics.normalize('NFC')).replace(SEPARATOR_PATTERN, ' ').trim();
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Collapses the spellings of long vowels and of ん in folded romaji. */
function foldRomaji(foldedText: string): string {
  return removeSpaces(foldedText)
    .replace(/m(?=[bmp])/g, 'n')
    .replaceAll('ou', 'o')
    .replace(/([aiueon])\1+/g, '$1');
}

function toKunrei(romaji: string): string {
  return romaji.replace(HEPBURN_PATTERN, (spelling) => KUNREI_BY_HEPBURN[spelling] ?? spelling);
}

/** Indexes `terms` and returns a function that finds the terms matching a query. An empty query matches all. */
export function createTermSearch(terms: readonly Term[], language: Language): (query: string) => ReadonlySet<Term> {
  const entries = terms.map((term) => {
    const romaji = foldRomaji(foldText(term.romaji));
    const meaning = selectTranslation(term.meanings, language).text;
    return {
      term,
      romaji,
      kunrei: toKunrei(romaji),
      displayedTexts: [getPlainText(term.text), getKanaText(term.text), meaning].map((text) =>
        removeSpaces(foldText(text)),
      ),
      // A meaning in another language is not displayed, so it matches only on whole words.
      meaningWords: ` ${foldText(Object.values(term.meanings).join(' '))} `,
    };
  });

  return (query) => {
    if (query.trim() === '') return new Set(terms);
    const words = foldText(query);
    if (words === '') return new Set();
    const text = removeSpaces(words);
    // toRomaji handles an unfinished input-method composition such as あしb.
    const romaji = /[a-z]/.test(text) ? foldRomaji(toRomaji(text)) : text;
    const kunrei = toKunrei(romaji);
    const matches = entries.filter(
      (entry) =>
        entry.displayedTexts.some((displayedText) => displayedText.includes(text)) ||
        entry.romaji.includes(romaji) ||
        entry.kunrei.includes(kunrei) ||
        entry.meaningWords.includes(` ${words} `),
    );
    return new Set(matches.map(({ term }) => term));
  };
}
