import { isHiragana } from 'wanakana';

import { getKanaText, getPlainText, parseRuby } from '@/content/ruby';

import { ANNOTATED_FIELDS, formatField } from './fields';

const KANJI_PATTERN = /[\p{Script=Han}ヶ]+/gu;

test('every kanji has a reading', () => {
  const violations = ANNOTATED_FIELDS.flatMap(({ path, value }) =>
    (getKanaText(value).match(KANJI_PATTERN) ?? []).map((kanji) => `${path}: ${kanji}`),
  );

  expect(violations).toEqual([]);
});

test('every reading is hiragana', () => {
  const violations = ANNOTATED_FIELDS.flatMap(({ path, value }) =>
    parseRuby(value)
      .flat()
      .filter(({ reading }) => reading !== '' && !isHiragana(reading))
      .map(({ base, reading }) => `${path}: ${base}[${reading}]`),
  );

  expect(violations).toEqual([]);
});

test('no square bracket remains in the displayed text', () => {
  expect(ANNOTATED_FIELDS.filter(({ value }) => /[[\]［］]/.test(getPlainText(value))).map(formatField)).toEqual([]);
});
