import { ITEMS } from '@/content/catalog';
import type { LearnerState } from '@/domain/learner-state';

import { useDocument } from './use-document';
import { useToday } from './use-today';

export function useLearnerState(): LearnerState {
  const progress = useDocument('progress');
  const settings = useDocument('settings');
  const today = useToday();
  return { items: ITEMS, progress, settings, today };
}
