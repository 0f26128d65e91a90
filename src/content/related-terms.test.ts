import { findRelatedTerms } from './related-terms';
import { getPlainText } from './ruby';

const findSpellings = (stem, choices = ['○', '×']) =>
  findRelatedTerms({ stem, choices, answerIndex: 1 }).map(({ text }) => getPlainText(text));

test('the right choice’s term comes before those of the stem and the other choices', () => {
  expect(findSpellings('足場[あしば]の 部材[ぶざい]', ['建地[たてじ]', '幅木[はばき]'])).toEqual([
    '幅木',
    '足場',
    '建地',
  ]);
});

test('a term inside a longer term is not listed', () => {
  expect(findSpellings('墜落[ついらく]制止[せいし]用[よう]器具[きぐ]')).toEqual(['墜落制止用器具']);
});

test('a single-kanji term inside a compound is not listed', () => {
  expect(findSpellings('縮尺[しゅくしゃく]')).toEqual([]);
});
