import type { Item } from '@/domain/items';
import type { GradeSnapshot } from '@/domain/progress';

interface ItemResult {
  item: Item;
  isCorrect: boolean;
  /** Null for a term. */
  choiceIndex: number | null;
}

export interface RoundState {
  roundIndex: number;
  seed: string;
  items: readonly Item[];
  /** Equals `items.length` once the round is complete. */
  itemIndex: number;
  isFlipped: boolean;
  /** One entry per stored grade or answer, in item order. */
  results: readonly ItemResult[];
  /** Set only while the latest stored action is a flashcard grade. */
  undoSnapshot: GradeSnapshot | null;
}

export type RoundAction =
  | { type: 'flip' | 'advance' | 'undo' }
  | { type: 'grade'; result: ItemResult; snapshot: GradeSnapshot }
  | { type: 'answer'; result: ItemResult }
  | { type: 'startNextRound'; items: readonly Item[]; seed: string };

export function createRoundState(items: readonly Item[], seed: string, roundIndex: number): RoundState {
  return { roundIndex, seed, items, itemIndex: 0, isFlipped: false, results: [], undoSnapshot: null };
}

export function reduceRound(state: RoundState, action: RoundAction): RoundState {
  const { itemIndex, results } = state;
  switch (action.type) {
    case 'flip':
      return { ...state, isFlipped: true };
    case 'grade':
      return {
        ...state,
        itemIndex: itemIndex + 1,
        isFlipped: false,
        results: [...results, action.result],
        undoSnapshot: action.snapshot,
      };
    case 'undo':
      return { ...state, itemIndex: itemIndex - 1, isFlipped: true, results: results.slice(0, -1), undoSnapshot: null };
    case 'answer':
      return { ...state, results: [...results, action.result], undoSnapshot: null };
    case 'advance':
      return { ...state, itemIndex: results.length };
    case 'startNextRound':
      return createRoundState(action.items, action.seed, state.roundIndex + 1);
  }
}
