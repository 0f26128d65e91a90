import type { Item } from './items';
import { parseLocalDate, toLocalDate, type LocalDate } from './local-date';
import { isSeen, type Progress } from './progress';

export interface Completion {
  completedCount: number;
  totalCount: number;
}

/** Returns the IDs of the terms seen and of the questions answered correctly at least once. */
export function collectCompletedIds(items: readonly Item[], progress: Progress): ReadonlySet<string> {
  const correctIds = new Set(progress.attempts.filter(({ correct }) => correct).map(({ itemId }) => itemId));
  const isCompleted = (item: Item) => (item.type === 'term' ? isSeen(progress, item) : correctIds.has(item.id));
  return new Set(items.filter(isCompleted).map(({ id }) => id));
}

export function calculateCompletion(items: readonly Item[], completedIds: ReadonlySet<string>): Completion {
  return { completedCount: items.filter(({ id }) => completedIds.has(id)).length, totalCount: items.length };
}

/** Counts the consecutive study days that end today or yesterday. */
export function calculateStreak({ studyDays }: Progress, today: LocalDate): number {
  let dayCount = today in studyDays ? 1 : 0;
  const cursor = parseLocalDate(today);
  while (toLocalDate(cursor.setDate(cursor.getDate() - 1)) in studyDays) dayCount += 1;
  return dayCount;
}
