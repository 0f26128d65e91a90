import type { Item } from './items';
import type { LearnerState } from './learner-state';
import { countDaysBetween, parseLocalDate, type LocalDate } from './local-date';
import { isSeen } from './progress';

export type ExamPlan =
  | { status: 'unset' | 'examDay' | 'elapsed' }
  | { status: 'active'; remainingDayCount: number; dailyQuota: number; remainingQuota: number };

export const HEAVY_DAILY_QUOTA = 60;
const ESTIMATED_SECONDS_PER_ITEM = 30;

export function isValidExamDate(date: LocalDate, today: LocalDate): boolean {
  return date > today;
}

export function listUnseenItems({ items, progress }: LearnerState): Item[] {
  return items.filter((item) => !isSeen(progress, item));
}

export function calculateDailyQuota(itemCount: number, remainingDayCount: number): number {
  return Math.ceil(itemCount / remainingDayCount);
}

export function calculateExamPlan(learner: LearnerState): ExamPlan {
  const { items, progress, today } = learner;
  const { examDate, examDateSetAt } = learner.settings;
  if (examDate === null || examDateSetAt === null) return { status: 'unset' };
  if (examDate === today) return { status: 'examDay' };
  if (examDate < today) return { status: 'elapsed' };

  // Adding the items first seen since planStartedAt keeps dailyQuota constant through the day.
  const planStartedAt = Math.max(parseLocalDate(today).getTime(), examDateSetAt);
  const firstSeenCount = items.filter(
    ({ id }) => (progress.reviewStates[id]?.firstSeenAt ?? 0) >= planStartedAt,
  ).length;
  const remainingDayCount = countDaysBetween(today, examDate);
  const dailyQuota = calculateDailyQuota(listUnseenItems(learner).length + firstSeenCount, remainingDayCount);
  return { status: 'active', remainingDayCount, dailyQuota, remainingQuota: Math.max(0, dailyQuota - firstSeenCount) };
}

/** Returns the unseen items whose planned date is today. */
export function listPlannedItems(learner: LearnerState): Item[] {
  const plan = calculateExamPlan(learner);
  return plan.status === 'active' ? listUnseenItems(learner).slice(0, plan.remainingQuota) : [];
}

/** Estimates the study time for `itemCount` items, rounded up to 5 minutes. */
export function estimateStudyMinutes(itemCount: number): number {
  return Math.ceil((itemCount * ESTIMATED_SECONDS_PER_ITEM) / 60 / 5) * 5;
}
