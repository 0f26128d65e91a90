import { getKanaText, getPlainText, parseRuby } from './ruby';

test('a reading applies to the kanji just before it', () => {
  expect(parseRuby('盛[も]り土[ど]')).toEqual([
    [
      { base: '盛', reading: 'も' },
      { base: 'り', reading: '' },
      { base: '土', reading: 'ど' },
    ],
  ]);
});

test('digits and units before kanji take no reading', () => {
  expect(parseRuby('2m以上[いじょう]')).toEqual([
    [
      { base: '2m', reading: '' },
      { base: '以上', reading: 'いじょう' },
    ],
  ]);
});

test('a space splits phrases, and the ideographic space of a blank does not', () => {
  expect(parseRuby('これは （　）である')).toHaveLength(2);
});

test('plain text drops readings and phrase breaks', () => {
  expect(getPlainText('高[たか]さ 2m以上[いじょう]')).toBe('高さ2m以上');
});

test('kana text replaces annotated Latin and kanji runs', () => {
  expect(getKanaText('5S[ごえす] 活動[かつどう]')).toBe('ごえすかつどう');
});
