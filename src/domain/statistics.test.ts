import { ITEMS } from '@/content/catalog';

import { calculateStreak, collectCompletedIds } from './statistics';
import { NOW, studyItems, TODAY } from '../../tests/support/fixtures';

test.each([
  [['2027-01-06', '2027-01-07', '2027-01-08'], 3],
  [['2027-01-06', '2027-01-07'], 2],
  [['2027-01-06', '2027-01-08'], 1],
  [['2027-01-05', '2027-01-06'], 0],
])('study days %j give a streak of %i on 2027-01-08', (dates, expectedDayCount) => {
  expect(calculateStreak({ studyDays: Object.fromEntries(dates.map((date) => [date, 1])) }, TODAY)).toBe(
    expectedDayCount,
  );
});

test('a question is complete once it was answered correctly, and a term once it was graded', () => {
  const progress = studyItems(['T-001', 'Q-001', 'Q-002'], {
    progress: studyItems(['Q-001']),
    correct: false,
    now: NOW,
  });
  expect([...collectCompletedIds(ITEMS, progress)]).toEqual(['T-001', 'Q-001']);
});
