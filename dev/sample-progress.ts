import { millisecondsInDay } from 'date-fns/constants';

import { ITEMS, QUESTIONS } from '@/content/catalog';
import type { Item } from '@/domain/items';
import type { Language } from '@/domain/language';
import { addLocalDays, toLocalDate, type Timestamp } from '@/domain/local-date';
import { createMockSession, type MockSession } from '@/domain/mock-session';
import { applyAnswer, applyGrade, EMPTY_PROGRESS, type Progress } from '@/domain/progress';
import { GRADES } from '@/domain/sm2';
import { drawQuestions } from '@/features/mock-exam/draw-questions';
import { scoreSession } from '@/features/mock-exam/mock-scoring';
import { createEmptyDocuments, type Documents } from '@/storage/documents';

export const SAMPLE_NAMES = ['new', 'mid-course', 'exam-eve', 'full-history'] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

interface SampleProfile {
  studyDayCount: number;
  newItemsPerDay: number;
  /** Newest first. */
  mockScores: readonly number[];
  daysToExam: number | null;
}

const PROFILES: Record<SampleName, SampleProfile> = {
  new: { studyDayCount: 0, newItemsPerDay: 0, mockScores: [], daysToExam: null },
  'mid-course': { studyDayCount: 6, newItemsPerDay: 18, mockScores: [23, 19, 16, 13], daysToExam: 18 },
  'exam-eve': { studyDayCount: 20, newItemsPerDay: 20, mockScores: [24, 21, 18, 20, 15], daysToExam: 1 },
  'full-history': {
    studyDayCount: 40,
    newItemsPerDay: 12,
    mockScores: Array.from({ length: 200 }, (_, index) => 27 - ((index * 5) % 13)),
    daysToExam: 10,
  },
};

/** Returns the stored documents of a learner who studied every day until yesterday. */
export function createSampleDocuments(name: SampleName, language: Language, now: Timestamp): Documents {
  const profile = PROFILES[name];
  const { settings, reports } = createEmptyDocuments(language);
  const examSettings = profile.daysToExam !== null && {
    examDate: addLocalDays(toLocalDate(now), profile.daysToExam),
    examDateSetAt: now - profile.studyDayCount * millisecondsInDay,
  };
  return {
    settings: { ...settings, ...examSettings, onboarded: true },
    progress: simulateStudy(profile, now),
    mockSessions: profile.mockScores.map((score, index) =>
      createScoredSession(score, now - (index + 1) * millisecondsInDay),
    ),
    reports,
  };
}

function simulateStudy({ studyDayCount, newItemsPerDay }: SampleProfile, now: Timestamp): Progress {
  let progress = EMPTY_PROGRESS;
  for (let dayIndex = 0; dayIndex < studyDayCount; dayIndex += 1) {
    const studiedAt = now - (studyDayCount - dayIndex) * millisecondsInDay;
    const date = toLocalDate(studiedAt);
    const { reviewStates } = progress;
    const items = ITEMS.slice(0, (dayIndex + 1) * newItemsPerDay).filter(
      ({ id }) => (reviewStates[id]?.dueDate ?? date) <= date,
    );
    progress = items.reduce((result, item, index) => studyItem(result, item, index % 5 !== 4, studiedAt), progress);
  }
  return progress;
}

export function studyItem(progress: Progress, item: Item, correct: boolean, answeredAt: Timestamp): Progress {
  if (item.type === 'term') return applyGrade(progress, item.id, correct ? GRADES.good : GRADES.again, answeredAt);
  return applyAnswer(progress, {
    id: createSampleUuid(answeredAt + ITEMS.indexOf(item)),
    itemId: item.id,
    correct,
    answeredAt,
    mode: 'quiz',
  });
}

/** Returns a submitted session in which the first `score` answers are right. */
export function createScoredSession(score: number, startedAt: Timestamp): MockSession {
  const id = createSampleUuid(startedAt);
  const questions = drawQuestions(QUESTIONS, [], id);
  const session = {
    ...createMockSession(
      id,
      questions.map((question) => question.id),
      startedAt,
    ),
    answers: questions.map(({ answerIndex, choices }, index) =>
      index < score ? answerIndex : (answerIndex + 1) % choices.length,
    ),
    flags: questions.map((_, index) => index % 10 === 0),
    lastObservedAt: startedAt + (58 - score) * 60_000,
  };
  return scoreSession(session, 'submitted');
}

function createSampleUuid(seed: number): string {
  return `00000000-0000-4000-8000-${seed.toString(16).padStart(12, '0')}`;
}
