import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Timestamp } from '@/domain/local-date';
import type { DocumentStore } from '@/storage/document-store';

import { useServices } from './use-services';

/** Binds `action` to the store and the clock. */
export function useStoreMutation<Result, Input = void>(
  action: (store: DocumentStore, now: Timestamp, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { store, getCurrentTime } = useServices();
  return useMutation({ mutationFn: (input: Input) => action(store, getCurrentTime(), input) });
}
