import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useReducer } from 'react';

import { useServices } from '@/hooks/use-services';
import { playHaptic } from '@/services/haptics';

import { storeMockAnswer, submitMock, toggleMockFlag } from './mock-actions';
import { isAnswered, type MockEntry } from './mock-scoring';

export type MockSheet = { name: 'navigator' | 'submit' } | { name: 'leave'; leaveAction: NavigationAction };

interface RunState {
  entryIndex: number;
  sheet: MockSheet | null;
}

type RunAction = { type: 'showEntry'; entryIndex: number } | { type: 'showSheet'; sheet: MockSheet | null };

export interface MockRun extends RunState {
  hasSaveError: boolean;
  showEntry(entryIndex: number): void;
  showSheet(sheet: MockSheet | null): void;
  selectChoice(entry: MockEntry, choiceIndex: number): void;
  toggleFlag(entry: MockEntry): void;
  submitExam(): void;
}

function createRunState(entries: readonly MockEntry[]): RunState {
  const firstUnansweredIndex = entries.findIndex((entry) => !isAnswered(entry));
  return { entryIndex: firstUnansweredIndex < 0 ? entries.length - 1 : firstUnansweredIndex, sheet: null };
}

function reduceRun(state: RunState, action: RunAction): RunState {
  switch (action.type) {
    case 'showEntry':
      return { entryIndex: action.entryIndex, sheet: null };
    case 'showSheet':
      return { ...state, sheet: action.sheet };
  }
}

export function useMockRun(entries: readonly MockEntry[]): MockRun {
  const { store, getCurrentTime } = useServices();
  const [state, dispatch] = useReducer(reduceRun, entries, createRunState);
  const { mutate, isError } = useMutation({ mutationFn: (write: () => Promise<void>) => write() });
  const showSheet = (sheet: MockSheet | null) => dispatch({ type: 'showSheet', sheet });

  usePreventRemove(true, ({ data }) => showSheet({ name: 'leave', leaveAction: data.action }));

  return {
    ...state,
    hasSaveError: isError,
    showSheet,
    showEntry: (entryIndex) => dispatch({ type: 'showEntry', entryIndex }),
    selectChoice({ questionIndex }, choiceIndex) {
      playHaptic('selection');
      mutate(() => storeMockAnswer(store, getCurrentTime(), questionIndex, choiceIndex));
    },
    toggleFlag: ({ questionIndex }) => mutate(() => toggleMockFlag(store, getCurrentTime(), questionIndex)),
    submitExam: () => mutate(() => submitMock(store, getCurrentTime())),
  };
}
