import * as fc from 'fast-check';

import { ITEMS } from '@/content/catalog';

import { calculateExamPlan } from './exam-plan';
import { addLocalDays } from './local-date';
import { EMPTY_PROGRESS } from './progress';
import { selectRoundItems } from './round';
import {
  createLearner,
  getIds,
  getTimestamp,
  NOW,
  PROPERTY_OPTIONS,
  studyItems,
  TODAY,
  TOMORROW,
} from '../../tests/support/fixtures';

const ITEM_IDS = getIds(ITEMS);

test.each([0, 7, 20, 35])('the quota stays 20 after %i of 200 unseen items are studied today', (studiedCount) => {
  const progress = studyItems(ITEM_IDS.slice(0, studiedCount), {
    progress: studyItems(ITEM_IDS.slice(200)),
    now: NOW + 1,
  });
  expect(calculateExamPlan(createLearner({ progress, examDate: '2027-01-18' }))).toMatchObject({
    dailyQuota: 20,
    remainingQuota: Math.max(0, 20 - studiedCount),
  });
});

test('items studied earlier on the day the date is set do not count toward the quota', () => {
  const progress = studyItems(ITEM_IDS.slice(200), { now: NOW - 1 });
  expect(calculateExamPlan(createLearner({ progress, examDate: '2027-01-18' }))).toMatchObject({ remainingQuota: 20 });
});

test('an exam tomorrow plans every unseen item today', () => {
  expect(calculateExamPlan(createLearner({ examDate: TOMORROW }))).toMatchObject({
    remainingDayCount: 1,
    dailyQuota: 474,
  });
});

test('missed days spread over the days that remain', () => {
  expect(calculateExamPlan(createLearner({ examDate: '2027-01-18', today: '2027-01-13' }))).toMatchObject({
    dailyQuota: 95,
  });
});

function completeDay(initialProgress, examDate, dayOffset) {
  let progress = initialProgress;
  const selectIds = () =>
    getIds(
      selectRoundItems(
        { kind: 'today' },
        createLearner({ progress, examDate, today: addLocalDays(TODAY, dayOffset) }),
        0,
      ),
    );
  for (let itemIds = selectIds(); itemIds.length > 0; itemIds = selectIds()) {
    progress = studyItems(itemIds, { progress, now: getTimestamp(dayOffset, 13) });
  }
  return progress;
}

test('with any history, date and missed days, finishing the last day covers all 474 items since the date was set', () => {
  const history = fc.array(fc.tuple(fc.subarray(ITEM_IDS), fc.boolean()), { maxLength: 5 });
  const studiedDayOffsets = fc.array(fc.nat(119), { maxLength: 40, size: 'max' });
  const property = fc.property(
    history,
    fc.integer({ min: 1, max: 120 }),
    studiedDayOffsets,
    (pastDays, daysToExam, dayOffsets) => {
      const examDate = addLocalDays(TODAY, daysToExam);
      let progress = pastDays.reduce(
        (result, [itemIds, correct], index) =>
          studyItems(itemIds, { progress: result, correct, now: getTimestamp((index + 1 - pastDays.length) * 40 - 1) }),
        EMPTY_PROGRESS,
      );
      for (let dayOffset = 0; dayOffset < daysToExam; dayOffset += 1) {
        if (dayOffsets.includes(dayOffset) || dayOffset === daysToExam - 1)
          progress = completeDay(progress, examDate, dayOffset);
      }
      expect(Object.values(progress.reviewStates).filter(({ lastGradedAt }) => lastGradedAt > NOW)).toHaveLength(474);
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});
