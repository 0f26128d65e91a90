import { calculateForecast, listDueItems } from './review-queue';
import { createLearner, getIds, NOW, studyItems } from '../../tests/support/fixtures';

/** Due on 2027-01-22. */
const progress = studyItems(['T-001', 'T-001', 'T-001']);
const examDate = '2027-01-15';

test.each([
  ['2027-01-13', []],
  ['2027-01-14', ['T-001']],
  ['2027-01-16', []],
])('with an exam on 2027-01-15, the later reviews due on %s are %j', (today, expectedIds) => {
  expect(getIds(listDueItems(createLearner({ progress, examDate, today })))).toEqual(expectedIds);
});

test('an item graded since the exam date was set is not clamped', () => {
  const learner = createLearner({
    progress: studyItems(['T-001'], { progress, now: NOW + 1 }),
    examDate,
    today: '2027-01-14',
  });
  expect(listDueItems(learner)).toEqual([]);
});

test('the forecast counts effective due dates from tomorrow', () => {
  const learner = createLearner({ progress: studyItems(['T-002', 'T-003'], { progress, now: NOW }), examDate });
  expect(calculateForecast(learner).map(({ dueCount }) => dueCount)).toEqual([2, 0, 0, 0, 0, 1, 0]);
});
