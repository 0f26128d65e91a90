import { ITEMS, QUESTIONS } from '@/content/catalog';
import { addLocalDays } from '@/domain/local-date';
import { listDueItems } from '@/domain/review-queue';
import { MAX_UNSENT_REPORT_COUNT } from '@/features/reports/report-queue';
import { serializeDocument } from '@/storage/documents';

import { createSampleDocuments } from '../../dev/sample-progress';
import { createLearner, createReport, getIds, getTimestamp, NOW, studyItems, TODAY } from '../support/fixtures';

const MAX_VALUE_BYTES = 500_000;
const countBytes = (document) => Buffer.byteLength(serializeDocument(document));

test('progress stays under 500 KB through five years of daily study', () => {
  let progress = studyItems(getIds(ITEMS));
  for (let dayOffset = 0; dayOffset < 5 * 365; dayOffset += 1) {
    const dueItems = listDueItems(createLearner({ progress, today: addLocalDays(TODAY, dayOffset) }));
    progress = studyItems(getIds(dueItems), { progress, now: getTimestamp(dayOffset) });
    progress = studyItems([ITEMS[dayOffset % ITEMS.length].id], {
      progress,
      correct: false,
      now: getTimestamp(dayOffset, 13),
    });
  }
  // A wrong answer after a right one gives every question its maximum of two attempts.
  progress = studyItems(getIds(QUESTIONS), { progress, correct: false, now: getTimestamp(5 * 365) });

  expect(countBytes(progress)).toBeLessThan(MAX_VALUE_BYTES);
});

test('the maximum of 200 mock sessions stays under 500 KB', () => {
  expect(countBytes(createSampleDocuments('full-history', 'en', NOW).mockSessions)).toBeLessThan(MAX_VALUE_BYTES);
});

test('a full report queue with the longest notes stays under 500 KB', () => {
  expect(countBytes(Array(MAX_UNSENT_REPORT_COUNT + 50).fill(createReport({ note: '👷'.repeat(500) })))).toBeLessThan(
    MAX_VALUE_BYTES,
  );
});
