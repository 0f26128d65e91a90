import type { Timestamp } from './local-date';

export const MOCK_QUESTION_COUNT = 30;
export const MOCK_DURATION_MINUTES = 60;
export const MOCK_DURATION_MS = MOCK_DURATION_MINUTES * 60_000;
export const PASS_PERCENT = 65;
export const PASS_SCORE = Math.ceil((MOCK_QUESTION_COUNT * PASS_PERCENT) / 100);
export const MAX_STORED_MOCK_SESSIONS = 200;

export interface ChapterScore {
  readonly correct: number;
  readonly total: number;
}

export interface MockSession {
  readonly id: string;
  readonly state: 'running' | 'submitted' | 'expired';
  readonly startedAt: Timestamp;
  readonly endsAt: Timestamp;
  /** The latest stored clock reading; for a scored session, the time at which it ended. */
  readonly lastObservedAt: Timestamp;
  readonly questionIds: readonly string[];
  /** Indexes into each question's `choices` in content order. */
  readonly answers: readonly (number | null)[];
  readonly flags: readonly boolean[];
  readonly score: number;
  /** Keyed by chapter ID. */
  readonly perChapter: Readonly<Record<string, ChapterScore>>;
}

export function createMockSession(id: string, questionIds: readonly string[], now: Timestamp): MockSession {
  return {
    id,
    state: 'running',
    startedAt: now,
    endsAt: now + MOCK_DURATION_MS,
    lastObservedAt: now,
    questionIds,
    answers: questionIds.map(() => null),
    flags: questionIds.map(() => false),
    score: 0,
    perChapter: {},
  };
}

export function findRunningSession(sessions: readonly MockSession[]): MockSession | undefined {
  return sessions.find(({ state }) => state === 'running');
}

export function calculateRemainingMs(
  { endsAt, lastObservedAt }: Pick<MockSession, 'endsAt' | 'lastObservedAt'>,
  now: Timestamp,
): number {
  return Math.max(0, endsAt - Math.max(now, lastObservedAt));
}

/**
 * Records the clock reading `now`. If the clock moved back, `endsAt` moves back equally, so the remaining time never
 * grows. `maxRemainingMs` is a remaining time that the caller observed after the stored `lastObservedAt`.
 */
export function observeClock(session: MockSession, now: Timestamp, maxRemainingMs = MOCK_DURATION_MS): MockSession {
  if (now >= session.endsAt) return { ...session, lastObservedAt: session.endsAt };
  const remainingMs = Math.min(calculateRemainingMs(session, now), maxRemainingMs);
  return { ...session, endsAt: now + remainingMs, lastObservedAt: now };
}
