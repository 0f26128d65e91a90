import type { UseMutationResult } from '@tanstack/react-query';

import type { Settings } from '@/domain/settings';

import { useStoreMutation } from './use-store-mutation';

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useStoreMutation((store, _now, changes: Partial<Settings>) =>
    store.update('settings', (settings) => ({ ...settings, ...changes })),
  );
}
