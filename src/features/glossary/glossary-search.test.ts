import { TERMS } from '@/content/catalog';
import { getKanaText, getPlainText } from '@/content/ruby';
import { LANGUAGES } from '@/domain/language';

import { createTermSearch } from './glossary-search';

const searchInVietnamese = createTermSearch(TERMS, 'vi');
const findSpellings = (query) => [...searchInVietnamese(query)].map(({ text }) => getPlainText(text));

test.each(LANGUAGES)('in %s, each term is found by its kanji, kana, romaji and four meanings', (language) => {
  const searchTerms = createTermSearch(TERMS, language);
  const failedQueries = TERMS.flatMap((term) =>
    [getPlainText(term.text), getKanaText(term.text), term.romaji, ...Object.values(term.meanings)].filter(
      (query) => !searchTerms(query).has(term),
    ),
  );
  expect(failedQueries).toEqual([]);
});

test('each term stays in the results while its romaji is typed', () => {
  const failedQueries = TERMS.flatMap((term) =>
    [...term.romaji]
      .map((_, index) => term.romaji.slice(0, index + 1))
      .filter((query) => !searchInVietnamese(query).has(term)),
  );
  expect(failedQueries).toEqual([]);
});

describe.each([
  ['感電', ['dien giat', 'ĐIỆN GIẬT', 'điện giật'.normalize('NFD'), ' điện\u00a0 giật\n', '\ufeffkan\u200bden']],
  [
    '朝礼',
    [
      'chourei',
      'chorei',
      'chōrei',
      'chôrei',
      'choorei',
      'tyourei',
      'ｃｈｏｒｅｉ',
      'チョウレイ',
      'ちようれい',
      'cho-rei',
    ],
  ],
  ['足場', ['asiba', 'あしb', 'あしｂ', 'ｱｼﾊﾞ', '⾜場']],
  ['分別', ['bumbetsu', 'bunnbetu']],
  ['移動式クレーン', ['kure-n', 'kureen', 'くれーん', 'くれえん']],
  ['飛来・落下', ['飛来落下', '飛来　落下']],
  ['脚立', ['kyatatu', 'きやたつ']],
])('%s', (spelling, queries) => {
  test.each(queries)('is found by %j', (query) => {
    expect(findSpellings(query)).toContain(spelling);
  });
});

test('dakuten distinguish terms', () => {
  expect(findSpellings('あしは')).not.toContain('足場');
});

test.each(['ー', '(', '.*', '\\', '👷'])('%j matches nothing', (query) => {
  expect(findSpellings(query)).toEqual([]);
});

test('a space alone matches every term', () => {
  expect(findSpellings(' ')).toHaveLength(134);
});
