import type { NetworkService } from '@/services/types';

import { createEmitter } from './emitter';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changeEvents = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: changeEvents.subscribe,
    setOnline(value) {
      isOnline = value;
      changeEvents.emit(value);
    },
  };
}
