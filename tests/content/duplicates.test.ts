import { ITEMS, QUESTIONS, TERMS } from '@/content/catalog';
import { getKanaText, getPlainText } from '@/content/ruby';
import { SOURCES } from '@/content/sources';
import { LANGUAGES } from '@/domain/language';

/** Distinct stems with a common ending, such as の原則として、正しいものはどれか, score up to 0.7. */
const NEAR_DUPLICATE_THRESHOLD = 0.75;

function findMatchingPairs(fields, isMatch) {
  return fields.flatMap((field, index) =>
    fields
      .slice(0, index)
      .filter((previous) => isMatch(field.value, previous.value))
      .map((previous) => `${field.path} matches ${previous.path}`),
  );
}

function findDuplicates(fields) {
  return findMatchingPairs(fields, (left, right) => left === right);
}

function findNearDuplicates(fields) {
  return findMatchingPairs(
    fields.map(({ path, value }) => ({ path, value: getBigrams(value) })),
    (left, right) => calculateDiceCoefficient(left, right) >= NEAR_DUPLICATE_THRESHOLD,
  );
}

/** A one-character text yields that character, so the set is never empty. */
function getBigrams(annotatedText) {
  const text = getPlainText(annotatedText).replace(/[、。・「」（）\s]/g, '');
  return new Set(Array.from({ length: Math.max(text.length - 1, 1) }, (_, index) => text.slice(index, index + 2)));
}

function calculateDiceCoefficient(leftSet, rightSet) {
  const intersectionSize = [...leftSet].filter((element) => rightSet.has(element)).length;
  return (2 * intersectionSize) / (leftSet.size + rightSet.size);
}

test('item IDs are unique', () => {
  const fields = ITEMS.map(({ id, chapterId }) => ({ path: `${id}.id in chapter ${chapterId}`, value: id }));

  expect(findDuplicates(fields)).toEqual([]);
});

test('source titles are unique', () => {
  const fields = SOURCES.map(({ title }, index) => ({ path: `source ${title}.title at index ${index}`, value: title }));

  expect(findDuplicates(fields)).toEqual([]);
});

test('no two stems are duplicates or near-duplicates', () => {
  expect(findNearDuplicates(QUESTIONS.map(({ id, stem }) => ({ path: `${id}.stem`, value: stem })))).toEqual([]);
});

test('no two terms are duplicates or near-duplicates', () => {
  expect(findNearDuplicates(TERMS.map(({ id, text }) => ({ path: `${id}.text`, value: text })))).toEqual([]);
});

test('no two terms have the same reading', () => {
  expect(findDuplicates(TERMS.map(({ id, text }) => ({ path: `${id}.text`, value: getKanaText(text) })))).toEqual([]);
});

test.each(LANGUAGES)('no two terms have the same meaning in %s', (language) => {
  const fields = TERMS.map(({ id, meanings }) => ({ path: `${id}.meanings.${language}`, value: meanings[language] }));

  expect(findDuplicates(fields)).toEqual([]);
});

test('no question repeats a choice', () => {
  const violations = QUESTIONS.flatMap(({ id, choices }) =>
    findDuplicates(choices.map((choice, index) => ({ path: `${id}.choices[${index}]`, value: getPlainText(choice) }))),
  );

  expect(violations).toEqual([]);
});

test('the near-duplicate check rejects stems that differ only in a number', () => {
  const fields = [
    { path: 'TF-001.stem', value: '作業床[さぎょうゆか]の 幅[はば]は、 40cm以上[いじょう] 必要[ひつよう]である。' },
    { path: 'TF-002.stem', value: '作業床[さぎょうゆか]の 幅[はば]は、 30cm以上[いじょう] 必要[ひつよう]である。' },
  ];

  expect(findNearDuplicates(fields)).toEqual(['TF-002.stem matches TF-001.stem']);
});
