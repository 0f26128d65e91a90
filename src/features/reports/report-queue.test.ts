import { applyUploadOutcome } from './report-queue';
import { createReport, getIds } from '../../../tests/support/fixtures';

test('a rejected upload fails the report at once', () => {
  expect(applyUploadOutcome([createReport({ id: 'a' })], 'a', 'rejected')).toMatchObject([{ status: 'failed' }]);
});

test('the newest 50 sent reports and every unsent one are retained', () => {
  const sentReports = Array.from({ length: 50 }, (_, index) => createReport({ id: `${index}`, status: 'sent' }));
  const reports = [createReport({ id: 'newest' }), ...sentReports, createReport({ id: 'unsent' })];

  expect(getIds(applyUploadOutcome(reports, 'newest', 'accepted'))).toEqual([
    'newest',
    ...getIds(sentReports.slice(0, 49)),
    'unsent',
  ]);
});
