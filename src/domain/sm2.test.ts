import * as fc from 'fast-check';

import { addLocalDays } from './local-date';
import { calculateNextSchedule, createSchedule, GRADES } from './sm2';
import { PROPERTY_OPTIONS, TODAY, TOMORROW } from '../../tests/support/fixtures';

const { again, hard, good, easy } = GRADES;

function listSchedules(grades, getGradeDate = ({ dueDate }) => dueDate) {
  let schedule = createSchedule(TODAY);
  return grades.map((grade) => (schedule = calculateNextSchedule(schedule, grade, getGradeDate(schedule))));
}

const getIntervals = (schedules) => schedules.map(({ intervalDays }) => intervalDays);

test.each([
  ['Good', good, [1, 6, 15]],
  ['Easy', easy, [1, 6, 16]],
  ['Hard', hard, [1, 6, 13]],
])('%s on three due dates gives the SM-2 intervals', (_name, grade, expectedIntervals) => {
  expect(getIntervals(listSchedules([grade, grade, grade]))).toEqual(expectedIntervals);
});

test.each([
  [again, 1.96],
  [hard, 2.36],
  [good, 2.5],
  [easy, 2.6],
])('grade %i changes easiness from 2.5 to %d', (grade, easiness) => {
  expect(listSchedules([grade])).toMatchObject([{ easiness }]);
});

test('Good repeated on one day stops advancing after 3 repetitions', () => {
  expect(getIntervals(listSchedules([good, good, good, good], () => TODAY))).toEqual([1, 6, 15, 15]);
});

test('Hard before the due date keeps the schedule', () => {
  const [first, second] = listSchedules([good, hard], () => TODAY);
  expect(second).toEqual(first);
});

test('Again before the due date resets the schedule', () => {
  expect(listSchedules([good, good, good, again], () => TODAY).at(-1)).toMatchObject({
    repetitions: 0,
    dueDate: TOMORROW,
  });
});

describe('for any history of grades and gaps', () => {
  function assertEachStep(assertStep) {
    const history = fc.array(fc.tuple(fc.constantFrom(again, hard, good, easy), fc.nat(60)), {
      maxLength: 60,
      size: 'max',
    });
    const property = fc.property(history, (steps) => {
      let today = TODAY;
      let previous = createSchedule(today);
      for (const [grade, gapDayCount] of steps) {
        today = addLocalDays(today, gapDayCount);
        const next = calculateNextSchedule(previous, grade, today);
        assertStep({ previous, next, grade, today });
        previous = JSON.parse(JSON.stringify(next));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('easiness stays at or above 1.3', () => {
    assertEachStep(({ next }) => expect(next.easiness).toBeGreaterThanOrEqual(1.3));
  });

  test('a graded item is due after today', () => {
    assertEachStep(({ next, today }) => expect(next.dueDate > today).toBe(true));
  });

  test('only Again shortens the interval', () => {
    assertEachStep(({ previous, next, grade }) =>
      expect(next.intervalDays).toBeGreaterThanOrEqual(grade === again ? 1 : previous.intervalDays),
    );
  });
});
