import type { Language } from './language';
import type { Timestamp } from './local-date';

export const REPORT_CATEGORIES = ['wrong_answer', 'typo', 'translation', 'source', 'other'] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export interface MistakeReport {
  readonly id: string;
  readonly itemId: string;
  readonly category: ReportCategory;
  readonly note: string;
  readonly lang: Language;
  readonly appVersion: string;
  readonly createdAt: Timestamp;
  readonly status: 'queued' | 'sent' | 'failed';
  readonly failedAttemptCount: number;
}

export type UploadOutcome = 'accepted' | 'retryable' | 'rejected';
