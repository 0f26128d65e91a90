import type { Settings } from '@/domain/settings';

import type { DocumentStore } from './document-store';

export function updateSettings(store: DocumentStore, changes: Partial<Settings>): Promise<void> {
  return store.update('settings', (settings) => ({ ...settings, ...changes }));
}
