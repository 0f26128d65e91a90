import { listUnseenItems } from './exam-plan';
import type { Item, ItemType } from './items';
import type { LearnerState } from './learner-state';
import { listClampedItems, listDueItems, listMistakes, listTodayItems } from './review-queue';

export const ROUND_SIZE = 10;

export type RoundSource =
  | { kind: 'today' | 'due' | 'unseen' | 'mistakes' | 'clamped' }
  | { kind: 'chapter'; chapterId: number; itemType: ItemType }
  | { kind: 'list'; itemIds: readonly string[] };

/** Returns the items of a round. `roundIndex` pages a fixed list; other sources advance through `learner`. */
export function selectRoundItems(source: RoundSource, learner: LearnerState, roundIndex: number): Item[] {
  const startIndex = source.kind === 'list' ? roundIndex * ROUND_SIZE : 0;
  return listCandidates(source, learner).slice(startIndex, startIndex + ROUND_SIZE);
}

function listCandidates(source: RoundSource, learner: LearnerState): Item[] {
  switch (source.kind) {
    case 'today':
      return listTodayItems(learner);
    case 'due':
      return listDueItems(learner);
    case 'unseen':
      return listUnseenItems(learner);
    case 'mistakes':
      return listMistakes(learner);
    case 'clamped':
      return listClampedItems(learner);
    case 'list':
      return learner.items.filter(({ id }) => source.itemIds.includes(id));
    case 'chapter':
      return sortForPractice({
        ...learner,
        items: learner.items.filter(
          ({ chapterId, type }) => chapterId === source.chapterId && type === source.itemType,
        ),
      });
  }
}

/** Orders `learner.items`: due, then unseen, then least recently graded. */
function sortForPractice(learner: LearnerState): Item[] {
  const dueItems = listDueItems(learner);
  const getLastGradedAt = ({ id }: Item) => learner.progress.reviewStates[id]?.lastGradedAt ?? 0;
  const otherItems = learner.items
    .filter((item) => !dueItems.includes(item))
    .sort((left, right) => getLastGradedAt(left) - getLastGradedAt(right));
  return [...dueItems, ...otherItems];
}
