import type { Item } from './items';
import { toLocalDate, type LocalDate, type Timestamp } from './local-date';
import { calculateNextSchedule, createSchedule, GRADES, type Grade, type Schedule } from './sm2';

/** Exists from an item's first grade, so an item is seen and learned exactly when it has one. */
interface ReviewState extends Schedule {
  readonly lastGrade: Grade;
  readonly firstSeenAt: Timestamp;
  readonly lastGradedAt: Timestamp;
}

export interface Attempt {
  readonly id: string;
  readonly itemId: string;
  readonly correct: boolean;
  readonly answeredAt: Timestamp;
  readonly mode: 'quiz' | 'review' | 'mock';
}

export interface Progress {
  /** Keyed by item ID. */
  readonly reviewStates: Readonly<Record<string, ReviewState>>;
  /** In insertion order, oldest first. Per question: the latest attempt and the latest correct one. */
  readonly attempts: readonly Attempt[];
  /** The number of items studied on each day that has at least one. */
  readonly studyDays: Readonly<Record<LocalDate, number>>;
}

/** The values that `revertGrade` needs to restore the progress before a grade. */
export interface GradeSnapshot {
  readonly itemId: string;
  readonly previousState: ReviewState | undefined;
  readonly gradedOn: LocalDate;
}

export const EMPTY_PROGRESS: Progress = { reviewStates: {}, attempts: [], studyDays: {} };

export function isSeen(progress: Progress, item: Item): boolean {
  return item.id in progress.reviewStates;
}

export function applyGrade(progress: Progress, itemId: string, grade: Grade, now: Timestamp): Progress {
  const today = toLocalDate(now);
  const previousState = progress.reviewStates[itemId];
  const reviewState: ReviewState = {
    ...calculateNextSchedule(previousState ?? createSchedule(today), grade, today),
    lastGrade: grade,
    firstSeenAt: previousState?.firstSeenAt ?? now,
    lastGradedAt: now,
  };
  return adjustStudyDay({ ...progress, reviewStates: { ...progress.reviewStates, [itemId]: reviewState } }, today, 1);
}

/** Records `attempt` and grades its question: Good if correct, otherwise Again. */
export function applyAnswer(progress: Progress, attempt: Attempt): Progress {
  const grade = attempt.correct ? GRADES.good : GRADES.again;
  return appendAttempt(applyGrade(progress, attempt.itemId, grade, attempt.answeredAt), attempt);
}

export function revertGrade(progress: Progress, { itemId, previousState, gradedOn }: GradeSnapshot): Progress {
  const reviewStates = setOrDeleteEntry(progress.reviewStates, itemId, previousState);
  return adjustStudyDay({ ...progress, reviewStates }, gradedOn, -1);
}

export function adjustStudyDay(progress: Progress, date: LocalDate, delta: number): Progress {
  const itemCount = (progress.studyDays[date] ?? 0) + delta;
  return { ...progress, studyDays: setOrDeleteEntry(progress.studyDays, date, itemCount > 0 ? itemCount : undefined) };
}

/** Appends `attempt` and drops the attempts that it supersedes. Idempotent for one `attempt.id`. */
export function appendAttempt(progress: Progress, attempt: Attempt): Progress {
  const isSuperseded = ({ id, itemId, correct }: Attempt) =>
    itemId === attempt.itemId && (id === attempt.id || attempt.correct || !correct);
  return { ...progress, attempts: [...progress.attempts.filter((stored) => !isSuperseded(stored)), attempt] };
}

function setOrDeleteEntry<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
  value: Value | undefined,
): Record<string, Value> {
  const copy = { ...record };
  if (value === undefined) delete copy[key];
  else copy[key] = value;
  return copy;
}
