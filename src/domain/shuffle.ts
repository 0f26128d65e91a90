import alea from 'alea';

import type { Question } from './items';

/** Returns a permutation of `values` that depends only on `seed` and the number of values. */
export function shuffleWithSeed<Value>(values: readonly Value[], seed: string): Value[] {
  const getRandom = alea(seed);
  return values
    .map((value) => ({ value, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ value }) => value);
}

/** Returns the content indexes of the question's choices in display order. ○ always precedes ×. */
export function getChoiceOrder(question: Question, seed: string): number[] {
  const choiceIndexes = question.choices.map((_, choiceIndex) => choiceIndex);
  return question.type === 'tf' ? choiceIndexes : shuffleWithSeed(choiceIndexes, `${seed}:${question.id}`);
}
