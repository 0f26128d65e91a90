import type { Item } from './items';
import type { LocalDate } from './local-date';
import type { Progress } from './progress';
import type { Settings } from './settings';

/** The inputs from which the plan, the review queue and every round are derived. */
export interface LearnerState {
  /** In content order: by chapter, terms before questions. */
  items: readonly Item[];
  progress: Progress;
  settings: Pick<Settings, 'examDate' | 'examDateSetAt'>;
  today: LocalDate;
}
