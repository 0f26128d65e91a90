import { countCodePoints, normalizeNote } from './report-note';

test.each([
  ['decomposed Vietnamese', 'điện giật'.normalize('NFD'), 'điện giật'],
  ['control characters', 'a\u0000b\u001bc', 'abc'],
  ['Windows line ends and tabs', 'a\r\n\tb', 'a\n\tb'],
  ['surrounding spaces', '\u3000 note\u00a0\n', 'note'],
  ['markup', `<b>"'; --`, `<b>"'; --`],
])('normalizes %s', (_name, input, expectedNote) => {
  expect(normalizeNote(input)).toBe(expectedNote);
});

test('a surrogate pair counts as one character', () => {
  expect(countCodePoints('👷𠮷')).toBe(2);
});
