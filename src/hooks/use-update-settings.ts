import type { UseMutationResult } from '@tanstack/react-query';

import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/storage/update-settings';

import { useStoreMutation } from './use-store-mutation';

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useStoreMutation((store, _now, changes: Partial<Settings>) => updateSettings(store, changes));
}
