import { formatField, STRING_FIELDS } from './fields';

/** CJK and Kangxi radicals, CJK strokes and compatibility ideographs: they render as kanji but do not equal them. */
const LOOK_ALIKE_PATTERN = /[\u2e80-\u2fdf\u31c0-\u31ef\uf900-\ufaff\u{2f800}-\u{2fa1f}]/gu;

function findLookAlikes({ path, value }) {
  return (value.match(LOOK_ALIKE_PATTERN) ?? []).map(
    (character) => `${path}: ${character} (U+${character.codePointAt(0).toString(16).toUpperCase()})`,
  );
}

test('every string is in NFC', () => {
  expect(STRING_FIELDS.filter(({ value }) => value !== value.normalize('NFC')).map(formatField)).toEqual([]);
});

test('no string contains a kanji look-alike', () => {
  expect(STRING_FIELDS.flatMap(findLookAlikes)).toEqual([]);
});

test('the look-alike check rejects the radical U+2F1F', () => {
  expect(findLookAlikes({ path: 'T-089.text', value: '\u2f1f木工事' })).toEqual(['T-089.text: \u2f1f (U+2F1F)']);
});

test('the look-alike check accepts the kanji 土 (U+571F)', () => {
  expect(findLookAlikes({ path: 'T-089.text', value: '土木工事' })).toEqual([]);
});
