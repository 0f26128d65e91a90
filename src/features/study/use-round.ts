import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useReducer } from 'react';

import type { Item, Question, Term } from '@/domain/items';
import { selectRoundItems, type RoundSource } from '@/domain/round';
import { GRADES, type Grade } from '@/domain/sm2';
import { useLearnerState } from '@/hooks/use-learner-state';
import { useServices } from '@/hooks/use-services';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { playHaptic } from '@/services/haptics';

import { createRoundState, reduceRound, type RoundAction, type RoundState } from './round-reducer';
import { storeAnswer, storeGrade, undoGrade } from './study-actions';

export interface Round {
  state: RoundState;
  hasSaveError: boolean;
  flipCard(): void;
  gradeTerm(term: Term, grade: Grade): void;
  undoLastGrade(): void;
  answerQuestion(question: Question, choiceIndex: number): void;
  showNextItem(): void;
  startNextRound(items: readonly Item[]): void;
}

/** Runs rounds from `source`. The state advances only after the grade or answer is stored. */
export function useRound(source: RoundSource): Round {
  const { store, getCurrentTime } = useServices();
  const learner = useLearnerState();
  const [state, dispatch] = useReducer(reduceRound, null, () =>
    createRoundState(selectRoundItems(source, learner, 0), randomUUID(), 0),
  );
  const runGuarded = useTapGuard();
  const { mutateAsync, isError } = useMutation({
    mutationFn: (write: () => Promise<RoundAction>) => write(),
    onSuccess: (action) => dispatch(action),
  });
  const dispatchAfterWrite = (write: () => Promise<RoundAction>) => runGuarded(() => mutateAsync(write));
  const dispatchGuarded = (action: RoundAction) => runGuarded(() => dispatch(action));
  const mode = ['today', 'due', 'clamped'].includes(source.kind) ? 'review' : 'quiz';

  return {
    state,
    hasSaveError: isError,
    flipCard: () => dispatchGuarded({ type: 'flip' }),
    showNextItem: () => dispatchGuarded({ type: 'advance' }),
    startNextRound: (items) => dispatchGuarded({ type: 'startNextRound', items, seed: randomUUID() }),
    gradeTerm: (term, grade) =>
      dispatchAfterWrite(async () => {
        const snapshot = await storeGrade(store, getCurrentTime(), { itemId: term.id, grade });
        playHaptic('selection');
        return {
          type: 'grade',
          snapshot,
          result: { item: term, isCorrect: grade !== GRADES.again, choiceIndex: null },
        };
      }),
    answerQuestion: (question, choiceIndex) =>
      dispatchAfterWrite(async () => {
        const isCorrect = choiceIndex === question.answerIndex;
        await storeAnswer(store, getCurrentTime(), { itemId: question.id, correct: isCorrect, mode });
        playHaptic(isCorrect ? 'success' : 'warning');
        return { type: 'answer', result: { item: question, isCorrect, choiceIndex } };
      }),
    undoLastGrade() {
      const snapshot = state.undoSnapshot;
      if (!snapshot) return;
      dispatchAfterWrite(async () => {
        await undoGrade(store, snapshot);
        return { type: 'undo' };
      });
    },
  };
}
