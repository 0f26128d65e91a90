import type { Question, Term } from '@/domain/items';

import { TERMS } from './catalog';
import { getPlainText, parseRuby } from './ruby';

const MAX_RELATED_TERM_COUNT = 4;

const SPELLINGS_LONGEST_FIRST = TERMS.map((term) => ({ term, spelling: getPlainText(term.text) })).sort(
  (left, right) => right.spelling.length - left.spelling.length,
);

/** Returns the terms that `question` uses: those of the right choice first, then the stem's, then the others. */
export function findRelatedTerms({ stem, choices, answerIndex }: Question): Term[] {
  const annotatedText = [choices[answerIndex], stem, ...choices].join('/');
  const segments = parseRuby(annotatedText).flat();
  let unmatchedText = getPlainText(annotatedText);
  const matches: { term: Term; textIndex: number }[] = [];

  for (const { term, spelling } of SPELLINGS_LONGEST_FIRST) {
    const textIndex = unmatchedText.indexOf(spelling);
    if (textIndex < 0) continue;
    // A single kanji inside a compound, such as 尺 in 縮尺, is a different word.
    if (spelling.length === 1 && !segments.some(({ base }) => base === spelling)) continue;
    matches.push({ term, textIndex });
    // Masking prevents a match of 墜落 inside 墜落制止用器具.
    unmatchedText = unmatchedText.replaceAll(spelling, '/'.repeat(spelling.length));
  }

  return matches
    .sort((left, right) => left.textIndex - right.textIndex)
    .slice(0, MAX_RELATED_TERM_COUNT)
    .map(({ term }) => term);
}
