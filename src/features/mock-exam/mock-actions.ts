import { randomUUID } from 'expo-crypto';

import { QUESTIONS } from '@/content/catalog';
import { toLocalDate, type Timestamp } from '@/domain/local-date';
import {
  calculateRemainingMs,
  createMockSession,
  findRunningSession,
  MAX_STORED_MOCK_SESSIONS,
  observeClock,
  type MockSession,
} from '@/domain/mock-session';
import { adjustStudyDay, appendAttempt } from '@/domain/progress';
import type { DocumentAccess, DocumentStore } from '@/storage/document-store';

import { drawQuestions } from './draw-questions';
import { listAttempts, scoreSession } from './mock-scoring';

/** Returns the ID of the running session, starting one if there is none. */
export function startMock(store: DocumentStore, now: Timestamp): Promise<string> {
  return store.runExclusive(async (documents) => {
    const runningSession = await readUnexpiredSession(documents, now);
    if (runningSession) return runningSession.id;

    const sessionId = randomUUID();
    await documents.update('mockSessions', (sessions) => {
      const questionIds = drawQuestions(QUESTIONS, sessions, sessionId).map(({ id }) => id);
      return [createMockSession(sessionId, questionIds, now), ...sessions].slice(0, MAX_STORED_MOCK_SESSIONS);
    });
    return sessionId;
  });
}

export function storeMockAnswer(
  store: DocumentStore,
  now: Timestamp,
  questionIndex: number,
  choiceIndex: number,
): Promise<void> {
  return runOnUnexpiredSession(store, now, async (documents, session) => {
    const answers = session.answers.map((answer, index) => (index === questionIndex ? choiceIndex : answer));
    await writeSession(documents, { ...session, answers });
    if (session.answers[questionIndex] === null) {
      await documents.update('progress', (progress) => adjustStudyDay(progress, toLocalDate(now), 1));
    }
  });
}

export function toggleMockFlag(store: DocumentStore, now: Timestamp, questionIndex: number): Promise<void> {
  return runOnUnexpiredSession(store, now, (documents, session) => {
    const flags = session.flags.map((isFlagged, index) => (index === questionIndex ? !isFlagged : isFlagged));
    return writeSession(documents, { ...session, flags });
  });
}

export function submitMock(store: DocumentStore, now: Timestamp): Promise<void> {
  return runOnUnexpiredSession(store, now, (documents, session) => finishSession(documents, session, 'submitted'));
}

/** Stores the clock reading `now` in the running session. See `observeClock` for `maxRemainingMs`. */
export function storeClockReading(store: DocumentStore, now: Timestamp, maxRemainingMs?: number): Promise<void> {
  return runOnUnexpiredSession(store, now, (documents, session) =>
    writeSession(documents, observeClock(session, now, maxRemainingMs)),
  );
}

function runOnUnexpiredSession(
  store: DocumentStore,
  now: Timestamp,
  task: (documents: DocumentAccess, session: MockSession) => Promise<void>,
): Promise<void> {
  return store.runExclusive(async (documents) => {
    const session = await readUnexpiredSession(documents, now);
    if (session) await task(documents, session);
  });
}

/** Returns the running session as of `now`. One with no remaining time is scored as expired instead. */
async function readUnexpiredSession(documents: DocumentAccess, now: Timestamp): Promise<MockSession | null> {
  const storedSession = findRunningSession(await documents.read('mockSessions'));
  if (!storedSession) return null;
  const session = observeClock(storedSession, now);
  if (calculateRemainingMs(session, now) > 0) return session;
  await finishSession(documents, session, 'expired');
  return null;
}

/** Attempts are written first: after a termination in between, the session is still running and is scored again. */
async function finishSession(
  documents: DocumentAccess,
  session: MockSession,
  state: 'submitted' | 'expired',
): Promise<void> {
  await documents.update('progress', (progress) => listAttempts(session).reduce(appendAttempt, progress));
  await writeSession(documents, scoreSession(session, state));
}

function writeSession(documents: DocumentAccess, session: MockSession): Promise<void> {
  return documents.update('mockSessions', (sessions) =>
    sessions.map((stored) => (stored.id === session.id ? session : stored)),
  );
}
