import type { LocalDate, Timestamp } from '@/domain/local-date';
import type { DocumentStore } from '@/storage/document-store';

/** Starts a new plan for `examDate`, or clears the plan for null. The stored date again keeps the current plan. */
export function storeExamDate(store: DocumentStore, now: Timestamp, examDate: LocalDate | null): Promise<void> {
  return store.update('settings', (settings) =>
    settings.examDate === examDate
      ? settings
      : { ...settings, examDate, examDateSetAt: examDate === null ? null : now },
  );
}
