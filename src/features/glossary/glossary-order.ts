import { getKanaText } from '@/content/ruby';
import { compareStrings } from '@/domain/compare-strings';
import type { Term } from '@/domain/items';

import { foldKana } from './kana';

interface GlossarySection {
  /** The first kana of the gojūon row. */
  key: string;
  data: Term[];
}

const ROW_INITIALS = [...'あかさたなはまやらわ'];

function getSortKey(reading: string): string {
  return foldKana(reading)
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '');
}

/** Sorts `terms` in gojūon order and groups them by row. */
export function groupByKanaRow(terms: readonly Term[]): GlossarySection[] {
  const entries = terms
    .map((term) => {
      const reading = getKanaText(term.text);
      const sortKey = getSortKey(reading);
      return { term, reading, sortKey, rowInitial: ROW_INITIALS.findLast((initial) => initial <= sortKey) };
    })
    .sort(
      (left, right) =>
        compareStrings(left.sortKey, right.sortKey) ||
        compareStrings(left.reading, right.reading) ||
        compareStrings(left.term.id, right.term.id),
    );
  return ROW_INITIALS.map((key) => ({
    key,
    data: entries.filter(({ rowInitial }) => rowInitial === key).map(({ term }) => term),
  }));
}

/** Keeps the terms that satisfy `predicate`, and the sections that still have one. */
export function filterSections(
  sections: readonly GlossarySection[],
  predicate: (term: Term) => boolean,
): GlossarySection[] {
  return sections.map(({ key, data }) => ({ key, data: data.filter(predicate) })).filter(({ data }) => data.length > 0);
}
