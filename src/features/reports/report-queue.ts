import type { MistakeReport, UploadOutcome } from '@/domain/mistake-report';

type ReportQueue = readonly MistakeReport[];

const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_SENT_REPORT_COUNT = 50;

/** Keeps the stored queue far below the size that Android can read. */
export const MAX_UNSENT_REPORT_COUNT = 100;

export function isQueueFull(reports: ReportQueue): boolean {
  return reports.filter(({ status }) => status !== 'sent').length >= MAX_UNSENT_REPORT_COUNT;
}

export function countFailedReports(reports: ReportQueue): number {
  return reports.filter(({ status }) => status === 'failed').length;
}

export function applyUploadOutcome(reports: ReportQueue, reportId: string, outcome: UploadOutcome): ReportQueue {
  const updatedReports = reports.map((report) => (report.id === reportId ? recordOutcome(report, outcome) : report));
  const excessReports = updatedReports.filter(({ status }) => status === 'sent').slice(MAX_SENT_REPORT_COUNT);
  return updatedReports.filter((report) => !excessReports.includes(report));
}

function recordOutcome(report: MistakeReport, outcome: UploadOutcome): MistakeReport {
  if (outcome === 'accepted') return { ...report, status: 'sent' };
  const failedAttemptCount = report.failedAttemptCount + 1;
  const hasFailed = outcome === 'rejected' || failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return { ...report, failedAttemptCount, status: hasFailed ? 'failed' : 'queued' };
}

export function requeueReport(reports: ReportQueue, reportId: string): ReportQueue {
  return reports.map((report) =>
    report.id === reportId ? { ...report, status: 'queued', failedAttemptCount: 0 } : report,
  );
}
