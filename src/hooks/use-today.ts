import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate, type Timestamp } from '@/domain/local-date';

import { useServices } from './use-services';

function subscribeToDateChange(getCurrentTime: () => Timestamp, listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimeout(): void {
    const now = getCurrentTime();
    const midnight = parseLocalDate(addLocalDays(toLocalDate(now), 1)).getTime();
    timeoutId = setTimeout(notifyListener, midnight - now);
  }

  function notifyListener(): void {
    clearTimeout(timeoutId);
    scheduleMidnightTimeout();
    listener();
  }

  scheduleMidnightTimeout();
  const subscription = AppState.addEventListener('change', notifyListener);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the local date, recomputed on every render, on resume and at midnight. */
export function useToday(): LocalDate {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(
    (listener) => subscribeToDateChange(getCurrentTime, listener),
    () => toLocalDate(getCurrentTime()),
  );
}
