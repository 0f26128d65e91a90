import { QUESTIONS } from '@/content/catalog';
import { getPlainText } from '@/content/ruby';

const MAX_GUESSING_SCORE = 0.4;

const MULTIPLE_CHOICE_QUESTIONS = QUESTIONS.filter(({ type }) => type === 'mc');

const TRUE_FALSE_QUESTIONS = QUESTIONS.filter(({ type }) => type === 'tf');

/** Returns the expected score, from 0 to 1, of a uniform random pick among `selectIndexes(choices)`. */
function calculateExpectedScore(questions, selectIndexes) {
  const scores = questions.map(({ choices, answerIndex }) => {
    const selectedIndexes = selectIndexes(choices);
    return selectedIndexes.includes(answerIndex) ? 1 / selectedIndexes.length : 0;
  });
  return scores.reduce((sum, score) => sum + score) / questions.length;
}

function selectIndexesByLength(choices, selectLength) {
  const lengths = choices.map((choice) => getPlainText(choice).length);
  return [...lengths.keys()].filter((index) => lengths[index] === selectLength(...lengths));
}

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('always selecting the %s choice scores at most 40%%', (_, selectLength) => {
  const score = calculateExpectedScore(MULTIPLE_CHOICE_QUESTIONS, (choices) =>
    selectIndexesByLength(choices, selectLength),
  );

  expect(score).toBeLessThanOrEqual(MAX_GUESSING_SCORE);
});

test.each([0, 1, 2, 3])('always selecting index %i scores at most 40%%', (index) => {
  expect(calculateExpectedScore(MULTIPLE_CHOICE_QUESTIONS, () => [index])).toBeLessThanOrEqual(MAX_GUESSING_SCORE);
});

test('○ is the answer to 45–55% of the true/false questions', () => {
  const score = calculateExpectedScore(TRUE_FALSE_QUESTIONS, (choices) => [choices.indexOf('○')]);

  expect(score).toBeGreaterThanOrEqual(0.45);
  expect(score).toBeLessThanOrEqual(0.55);
});
