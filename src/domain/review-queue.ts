import { compareStrings } from './compare-strings';
import { listPlannedItems } from './exam-plan';
import type { Item } from './items';
import type { LearnerState } from './learner-state';
import { addLocalDays, listConsecutiveDates, type LocalDate } from './local-date';

interface ScheduledItem {
  item: Item;
  effectiveDueDate: LocalDate;
  isClamped: boolean;
}

export interface ForecastDay {
  date: LocalDate;
  dueCount: number;
}

const FORECAST_DAY_COUNT = 7;

/** Lists the seen items. One that has no grade since `examDateSetAt` is due by the day before the exam. */
function listScheduledItems({ items, progress, settings, today }: LearnerState): ScheduledItem[] {
  const { examDate, examDateSetAt } = settings;
  const lastStudyDate = examDate !== null && examDate >= today ? addLocalDays(examDate, -1) : null;

  return items.flatMap((item) => {
    const state = progress.reviewStates[item.id];
    if (!state) return [];
    const isClamped =
      lastStudyDate !== null && state.dueDate > lastStudyDate && state.lastGradedAt < (examDateSetAt ?? 0);
    return { item, effectiveDueDate: isClamped ? lastStudyDate : state.dueDate, isClamped };
  });
}

/** Returns the due items by due date, then in content order. */
export function listDueItems(learner: LearnerState): Item[] {
  return listScheduledItems(learner)
    .filter(({ effectiveDueDate }) => effectiveDueDate <= learner.today)
    .sort((left, right) => compareStrings(left.effectiveDueDate, right.effectiveDueDate))
    .map(({ item }) => item);
}

export function listClampedItems(learner: LearnerState): Item[] {
  return listScheduledItems(learner)
    .filter(({ isClamped }) => isClamped)
    .map(({ item }) => item);
}

export function listTodayItems(learner: LearnerState): Item[] {
  return [...listDueItems(learner), ...listPlannedItems(learner)];
}

/** Returns the questions whose latest attempt is wrong, least recently attempted first. */
export function listMistakes({ items, progress }: LearnerState): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  // appendAttempt retains a wrong attempt only while it is the latest for its question.
  return progress.attempts.filter(({ correct }) => !correct).flatMap(({ itemId }) => itemsById.get(itemId) ?? []);
}

/** Counts the items that become due on each of the 7 days after today. */
export function calculateForecast(learner: LearnerState): ForecastDay[] {
  const scheduledItems = listScheduledItems(learner);
  return listConsecutiveDates(addLocalDays(learner.today, 1), FORECAST_DAY_COUNT).map((date) => ({
    date,
    dueCount: scheduledItems.filter(({ effectiveDueDate }) => effectiveDueDate === date).length,
  }));
}
