import { TERMS } from '@/content/catalog';
import { getKanaText } from '@/content/ruby';

import { groupByKanaRow } from './glossary-order';
import { getItem } from '../../../tests/support/fixtures';

test('all 134 terms sort as Intl.Collator("ja") sorts them', () => {
  const listReadings = (terms) => terms.map(({ text }) => getKanaText(text));
  const sortedTerms = groupByKanaRow(TERMS).flatMap(({ data }) => data);

  expect(listReadings(sortedTerms)).toEqual(listReadings(TERMS).sort(new Intl.Collator('ja').compare));
});

test.each([
  ['T-065', 'は'],
  ['T-077', 'か'],
  ['T-046', 'わ'],
])('%s is listed under %s', (termId, expectedKey) => {
  expect(groupByKanaRow([getItem(termId)]).find(({ data }) => data.length > 0).key).toBe(expectedKey);
});
