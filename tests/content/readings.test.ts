import { promisify } from 'node:util';

import kuromoji from 'kuromoji';
import { isKanji, toHiragana } from 'wanakana';

import { getPlainText, parseRuby } from '@/content/ruby';

import { ANNOTATED_FIELDS } from './fields';
import exceptionGroups from './reading-exceptions.json';

/** Maps a word to its accepted readings, which replace kuromoji's. */
const READING_EXCEPTIONS = Object.assign({}, ...Object.values(exceptionGroups));

let tokenizer;

beforeAll(async () => {
  const builder = kuromoji.builder({ dicPath: 'node_modules/kuromoji/dict' });
  tokenizer = await promisify(builder.build.bind(builder))();
});

function normalizeKana(text) {
  return toHiragana(text, { passRomaji: true, convertLongVowelMark: false });
}

/** Returns one segment for each annotated run and for each unannotated character. */
function splitSegments(annotatedText) {
  return parseRuby(annotatedText)
    .flat()
    .flatMap((segment) => (segment.reading ? segment : [...segment.base].map((base) => ({ base, reading: base }))));
}

/** Splits `annotatedText` at every offset where both a segment and a kuromoji token end. */
function splitWords(annotatedText) {
  const tokens = tokenizer.tokenize(getPlainText(annotatedText));
  const words = [];
  let word = { base: '', reading: '', dictionaryReading: '' };
  let segmentEndIndex = 0;
  let tokenEndIndex = 0;

  for (const { base, reading } of splitSegments(annotatedText)) {
    word.base += base;
    word.reading += normalizeKana(reading);
    segmentEndIndex += base.length;
    while (tokenEndIndex < segmentEndIndex) {
      const token = tokens.shift();
      word.dictionaryReading += normalizeKana(token.reading ?? token.surface_form);
      tokenEndIndex += token.surface_form.length;
    }
    if (tokenEndIndex === segmentEndIndex) {
      words.push(word);
      word = { base: '', reading: '', dictionaryReading: '' };
    }
  }
  return words;
}

/** Checks only words with kanji, because kuromoji has no readings for Latin abbreviations. */
function findReadingMismatches({ path, value }) {
  return splitWords(value)
    .filter(({ base }) => [...base].some(isKanji))
    .flatMap(({ base, reading, dictionaryReading }) => {
      const expectedReadings = READING_EXCEPTIONS[base] ?? [dictionaryReading];
      if (expectedReadings.includes(reading)) return [];
      return `${path}: ${base} has the reading ${reading}; expected ${expectedReadings.join(' or ')}`;
    });
}

test('every reading agrees with kuromoji or with reading-exceptions.json', () => {
  expect(ANNOTATED_FIELDS.flatMap(findReadingMismatches)).toEqual([]);
});

test('every word in reading-exceptions.json occurs in the content', () => {
  const contentWords = new Set(ANNOTATED_FIELDS.flatMap(({ value }) => splitWords(value)).map(({ base }) => base));

  expect(Object.keys(READING_EXCEPTIONS).filter((word) => !contentWords.has(word))).toEqual([]);
});

test("the reading check rejects kuromoji's reading of a listed trade word", () => {
  expect(findReadingMismatches({ path: 'T-032.text', value: '建地[けんち]' })).toEqual([
    'T-032.text: 建地 has the reading けんち; expected たてじ',
  ]);
});
