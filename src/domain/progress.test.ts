import { applyGrade, EMPTY_PROGRESS, revertGrade } from './progress';
import { GRADES } from './sm2';
import { getTimestamp, NOW, studyItems, TODAY } from '../../tests/support/fixtures';

test('a first grade of Again marks the item as seen', () => {
  expect(applyGrade(EMPTY_PROGRESS, 'T-001', GRADES.again, NOW).reviewStates['T-001']).toMatchObject({
    firstSeenAt: NOW,
  });
});

test('a later grade keeps firstSeenAt and sets lastGradedAt', () => {
  const { reviewStates } = applyGrade(studyItems(['T-001']), 'T-001', GRADES.good, NOW);
  expect(reviewStates['T-001']).toMatchObject({ firstSeenAt: getTimestamp(-1), lastGradedAt: NOW });
});

test('a grade before 09:00 in Japan counts for the local day', () => {
  expect(applyGrade(EMPTY_PROGRESS, 'T-001', GRADES.good, getTimestamp(0, 7)).studyDays).toEqual({ [TODAY]: 1 });
});

test.each(['T-001', 'T-002'])('reverting a grade of %s restores the previous progress', (itemId) => {
  const progress = studyItems(['T-001']);
  const snapshot = { itemId, previousState: progress.reviewStates[itemId], gradedOn: TODAY };
  expect(revertGrade(applyGrade(progress, itemId, GRADES.easy, NOW), snapshot)).toStrictEqual(progress);
});

test.each([
  [[false, false], [1]],
  [[false, true], [1]],
  [
    [true, true, false, false],
    [1, 3],
  ],
])('of the answers %j, the attempts at indexes %j are retained', (answers, expectedIndexes) => {
  const { attempts } = answers.reduce(
    (progress, correct, index) => studyItems(['Q-001'], { progress, correct, now: NOW + index }),
    EMPTY_PROGRESS,
  );
  expect(attempts.map(({ answeredAt }) => answeredAt - NOW)).toEqual(expectedIndexes);
});
