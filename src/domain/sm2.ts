import { addLocalDays, type LocalDate } from './local-date';

export const GRADES = { again: 0, hard: 1, good: 2, easy: 3 } as const;

export type GradeName = keyof typeof GRADES;

export type Grade = (typeof GRADES)[GradeName];

export interface Schedule {
  readonly easiness: number;
  readonly intervalDays: number;
  readonly repetitions: number;
  readonly dueDate: LocalDate;
}

export const MIN_EASINESS = 1.3;
const INITIAL_EASINESS = 2.5;
const QUALITY_BY_GRADE = [1, 3, 4, 5] as const;
const MAX_EARLY_REPETITIONS = 3;

export function createSchedule(today: LocalDate): Schedule {
  return { easiness: INITIAL_EASINESS, intervalDays: 0, repetitions: 0, dueDate: today };
}

/** Returns the schedule that follows `schedule` when the item receives `grade` on `today`. */
export function calculateNextSchedule(schedule: Schedule, grade: Grade, today: LocalDate): Schedule {
  if (schedule.dueDate > today && !appliesBeforeDueDate(schedule, grade)) return schedule;

  const isLapse = grade === GRADES.again;
  const intervalDays = isLapse ? 1 : calculateNextInterval(schedule);
  return {
    easiness: calculateNextEasiness(schedule.easiness, grade),
    intervalDays,
    repetitions: isLapse ? 0 : schedule.repetitions + 1,
    dueDate: addLocalDays(today, intervalDays),
  };
}

/** Without this limit, repeating a quiz on one day would multiply its intervals into years. */
function appliesBeforeDueDate({ repetitions }: Schedule, grade: Grade): boolean {
  if (grade === GRADES.again) return true;
  return grade !== GRADES.hard && repetitions < MAX_EARLY_REPETITIONS;
}

function calculateNextInterval({ repetitions, intervalDays, easiness }: Schedule): number {
  if (repetitions === 0) return 1;
  if (repetitions === 1) return 6;
  // Integer hundredths keep a product such as 25 × 2.3 at exactly 57.5.
  return Math.round((intervalDays * Math.round(easiness * 100)) / 100);
}

function calculateNextEasiness(easiness: number, grade: Grade): number {
  const qualityDeficit = 5 - QUALITY_BY_GRADE[grade];
  const nextEasiness = easiness + 0.1 - qualityDeficit * (0.08 + qualityDeficit * 0.02);
  return Math.max(MIN_EASINESS, Math.round(nextEasiness * 100) / 100);
}
