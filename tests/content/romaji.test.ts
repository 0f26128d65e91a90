import { toRomaji } from 'wanakana';

import { TERMS } from '@/content/catalog';
import { getKanaText } from '@/content/ruby';

/** wanakana writes a long vowel as two letters, and has no word spaces: `anzen eisei` is `anzen'eisei`. */
const WANAKANA_PATTERN_BY_CHARACTER = { ā: 'aa', ī: 'ii', ū: 'uu', ē: 'ee', ō: 'o[ou]', ' ': "'?" };

function matchesKana(romaji, kana) {
  const pattern = [...romaji].map((character) => WANAKANA_PATTERN_BY_CHARACTER[character] ?? character).join('');
  return new RegExp(`^${pattern}$`).test(toRomaji(kana.replaceAll('・', '')));
}

test("every term's romaji agrees with its kana", () => {
  const violations = TERMS.filter(({ text, romaji }) => !matchesKana(romaji, getKanaText(text))).map(
    ({ id, text, romaji }) => `${id}.romaji: ${romaji} does not match ${getKanaText(text)}`,
  );

  expect(violations).toEqual([]);
});
