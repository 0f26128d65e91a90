import { randomUUID } from 'expo-crypto';

import { toLocalDate, type Timestamp } from '@/domain/local-date';
import { applyAnswer, applyGrade, revertGrade, type Attempt, type GradeSnapshot } from '@/domain/progress';
import type { Grade } from '@/domain/sm2';
import type { DocumentStore } from '@/storage/document-store';

export function storeGrade(
  store: DocumentStore,
  now: Timestamp,
  { itemId, grade }: { itemId: string; grade: Grade },
): Promise<GradeSnapshot> {
  return store.runExclusive(async (documents) => {
    const { reviewStates } = await documents.read('progress');
    await documents.update('progress', (progress) => applyGrade(progress, itemId, grade, now));
    return { itemId, previousState: reviewStates[itemId], gradedOn: toLocalDate(now) };
  });
}

export function undoGrade(store: DocumentStore, snapshot: GradeSnapshot): Promise<void> {
  return store.update('progress', (progress) => revertGrade(progress, snapshot));
}

export function storeAnswer(
  store: DocumentStore,
  now: Timestamp,
  answer: Pick<Attempt, 'itemId' | 'correct' | 'mode'>,
): Promise<void> {
  const attempt = { ...answer, id: randomUUID(), answeredAt: now };
  return store.update('progress', (progress) => applyAnswer(progress, attempt));
}
