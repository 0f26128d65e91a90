import * as fc from 'fast-check';

import { CHAPTERS, filterByChapter, QUESTIONS } from '@/content/catalog';

import { allocateQuestionCounts, drawQuestions } from './draw-questions';
import { getIds, PROPERTY_OPTIONS } from '../../../tests/support/fixtures';

function assertEachDraw(assertDraw, questions = QUESTIONS) {
  const property = fc.property(fc.array(fc.uuid(), { minLength: 1, maxLength: 5 }), (seeds) => {
    const pastSessions = [];
    for (const seed of seeds) {
      const drawn = drawQuestions(questions, pastSessions, seed);
      assertDraw(drawn, pastSessions);
      pastSessions.unshift({ questionIds: getIds(drawn) });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('every draw has 30 distinct questions', () => {
  assertEachDraw((drawn) => expect([drawn.length, new Set(drawn).size]).toEqual([30, 30]));
});

test('every draw covers the 9 chapters in proportion', () => {
  assertEachDraw((drawn) =>
    expect(CHAPTERS.map(({ id }) => filterByChapter(drawn, id).length)).toEqual([3, 2, 2, 3, 2, 5, 3, 5, 5]),
  );
});

test.each([
  ['the whole content', QUESTIONS],
  ['content with one ○× question', QUESTIONS.filter(({ id, type }) => type === 'mc' || id === 'TF-050')],
])('every draw from %s has both types', (_name, questions) => {
  assertEachDraw((drawn) => expect(new Set(drawn.map(({ type }) => type)).size).toBe(2), questions);
});

test('no draw repeats a question of the last 3 mocks', () => {
  assertEachDraw((drawn, pastSessions) => {
    const recentIds = pastSessions.slice(0, 3).flatMap(({ questionIds }) => questionIds);
    expect(getIds(drawn).filter((id) => recentIds.includes(id))).toEqual([]);
  });
});

test('equal remainders go to the earlier chapters', () => {
  expect(allocateQuestionCounts(Array(9).fill(40))).toEqual([4, 4, 4, 3, 3, 3, 3, 3, 3]);
});

test('small chapters get 1 question without exceeding 30 in total', () => {
  expect(allocateQuestionCounts([1, 1, 1, 1, 1, 1, 1, 1, 900])).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 22]);
});
