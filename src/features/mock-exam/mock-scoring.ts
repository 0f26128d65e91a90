import { findQuestion } from '@/content/catalog';
import type { Question } from '@/domain/items';
import {
  MOCK_DURATION_MS,
  MOCK_QUESTION_COUNT,
  PASS_PERCENT,
  PASS_SCORE,
  type ChapterScore,
  type MockSession,
} from '@/domain/mock-session';
import type { Attempt } from '@/domain/progress';

export interface MockEntry {
  /** The index into the session's `questionIds`, `answers` and `flags`. */
  questionIndex: number;
  question: Question;
  selectedIndex: number | null;
  isFlagged: boolean;
  isCorrect: boolean;
}

interface MockOutcome {
  isPass: boolean;
  percent: number;
  /** Percentage points above the pass line, rounded to 1 decimal; negative below it. */
  gapPoints: number;
  /** Correct answers above the pass score; negative below it. */
  gapQuestionCount: number;
}

/** Joins a session with the content, skipping retired questions. */
export function listEntries({ questionIds, answers, flags }: MockSession): MockEntry[] {
  return questionIds.flatMap((questionId, questionIndex) => {
    const question = findQuestion(questionId);
    if (!question) return [];
    const selectedIndex = answers[questionIndex] ?? null;
    const isFlagged = flags[questionIndex] ?? false;
    return { questionIndex, question, selectedIndex, isFlagged, isCorrect: selectedIndex === question.answerIndex };
  });
}

export function isAnswered({ selectedIndex }: MockEntry): boolean {
  return selectedIndex !== null;
}

export function scoreSession(session: MockSession, state: 'submitted' | 'expired'): MockSession {
  const entries = listEntries(session);
  const perChapter: Record<string, ChapterScore> = {};
  for (const { question, isCorrect } of entries) {
    const { correct, total } = perChapter[question.chapterId] ?? { correct: 0, total: 0 };
    perChapter[question.chapterId] = { correct: correct + Number(isCorrect), total: total + 1 };
  }
  return { ...session, state, perChapter, score: entries.filter(({ isCorrect }) => isCorrect).length };
}

/** Returns one attempt per answered question. IDs derive from the session's UUID, so scoring twice adds none. */
export function listAttempts(session: MockSession): Attempt[] {
  return listEntries(session)
    .filter(isAnswered)
    .map(({ questionIndex, question, isCorrect }) => ({
      id: session.id.slice(0, -2) + String(questionIndex).padStart(2, '0'),
      itemId: question.id,
      correct: isCorrect,
      answeredAt: session.lastObservedAt,
      mode: 'mock',
    }));
}

export function calculateOutcome(score: number): MockOutcome {
  const percent = (score * 100) / MOCK_QUESTION_COUNT;
  const gapPoints = Math.round((percent - PASS_PERCENT) * 10) / 10;
  return { isPass: score >= PASS_SCORE, percent, gapPoints, gapQuestionCount: score - PASS_SCORE };
}

export function calculateElapsedMinutes({ endsAt, lastObservedAt }: MockSession): number {
  return Math.max(1, Math.round((MOCK_DURATION_MS - (endsAt - lastObservedAt)) / 60_000));
}
