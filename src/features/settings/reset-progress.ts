import { EMPTY_PROGRESS } from '@/domain/progress';
import type { DocumentStore } from '@/storage/document-store';

/** Mock sessions are cleared first, so that no running mock can write attempts into the cleared progress. */
export function resetProgress(store: DocumentStore): Promise<void> {
  return store.runExclusive(async (documents) => {
    await documents.update('mockSessions', () => []);
    await documents.update('progress', () => EMPTY_PROGRESS);
  });
}
