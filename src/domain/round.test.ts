import { QUESTIONS } from '@/content/catalog';

import { selectRoundItems } from './round';
import { createLearner, getIds, getTimestamp, NOW, studyItems } from '../../tests/support/fixtures';

const selectIds = (source, progress, roundIndex = 0) =>
  getIds(selectRoundItems(source, createLearner({ progress }), roundIndex));

test('a round has at most 10 items', () => {
  expect(selectIds({ kind: 'unseen' })).toHaveLength(10);
});

test('reviews run by due date, then in content order', () => {
  const progress = studyItems(['Q-001', 'T-001'], { progress: studyItems(['T-100'], { now: getTimestamp(-5) }) });
  expect(selectIds({ kind: 'due' }, progress)).toEqual(['T-100', 'T-001', 'Q-001']);
});

test('a chapter runs due, then unseen, then least recently graded items', () => {
  let progress = studyItems(['T-059']);
  progress = studyItems(['T-053'], { progress, now: NOW - 1 });
  progress = studyItems(['T-052'], { progress, now: NOW });
  const expectedIds = ['T-059', 'T-054', 'T-055', 'T-056', 'T-057', 'T-058', 'T-053', 'T-052'];
  expect(selectIds({ kind: 'chapter', chapterId: 5, itemType: 'term' }, progress)).toEqual(expectedIds);
});

test('a repeated mistake moves to the end of the mistakes', () => {
  const progress = studyItems(['Q-001', 'Q-002', 'Q-001'], { correct: false });
  expect(selectIds({ kind: 'mistakes' }, progress)).toEqual(['Q-002', 'Q-001']);
});

test('a fixed list continues in the second round', () => {
  expect(selectIds({ kind: 'list', itemIds: getIds(QUESTIONS.slice(0, 12)) }, undefined, 1)).toEqual([
    'Q-011',
    'Q-012',
  ]);
});
