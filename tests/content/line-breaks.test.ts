import { parseRuby } from '@/content/ruby';

import { ANNOTATED_FIELDS, formatField } from './fields';

/** A phrase never wraps, so it must fit on one line of a 320-point screen. */
const MAX_PHRASE_LENGTH = 11;

const PHRASES = ANNOTATED_FIELDS.flatMap(({ path, value }) =>
  parseRuby(value).map((segments) => ({ path, value: segments.map(({ base }) => base).join('') })),
);

test(`no phrase is longer than ${MAX_PHRASE_LENGTH} displayed characters`, () => {
  expect(PHRASES.filter(({ value }) => value.length > MAX_PHRASE_LENGTH).map(formatField)).toEqual([]);
});

test('no phrase starts with closing punctuation', () => {
  expect(PHRASES.filter(({ value }) => /^[、。）」]/.test(value)).map(formatField)).toEqual([]);
});

test('no phrase is empty', () => {
  expect(PHRASES.filter(({ value }) => value === '').map(({ path }) => path)).toEqual([]);
});
