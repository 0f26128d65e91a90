import { useEffect } from 'react';
import { AppState } from 'react-native';

import { calculateRemainingMs, findRunningSession } from '@/domain/mock-session';
import { useDocumentSelector } from '@/hooks/use-document';
import { useServices } from '@/hooks/use-services';
import { useStoreMutation } from '@/hooks/use-store-mutation';

import { storeClockReading } from './mock-actions';

const POLL_INTERVAL_MS = 1000;
const CLOCK_WRITE_INTERVAL_MS = 30_000;

/** On every screen: expires the running mock at its deadline, and stores the clock so that it cannot be set back. */
export function useMockDeadline(): void {
  const { getCurrentTime } = useServices();
  const session = useDocumentSelector('mockSessions', (sessions) => findRunningSession(sessions) ?? null);
  const { mutate: writeClockReading } = useStoreMutation<void, number>(storeClockReading);

  useEffect(() => {
    if (!session) return;
    let previousRemainingMs = calculateRemainingMs(session, session.lastObservedAt);

    const checkClock = (isWriteForced: boolean) => {
      const now = getCurrentTime();
      const remainingMs = session.endsAt - now;
      const hasClockMovedBack = remainingMs > previousRemainingMs;
      const isWriteDue = now - session.lastObservedAt >= CLOCK_WRITE_INTERVAL_MS;
      previousRemainingMs = Math.max(0, Math.min(previousRemainingMs, remainingMs));
      if (isWriteForced || isWriteDue || hasClockMovedBack || remainingMs <= 0) writeClockReading(previousRemainingMs);
    };

    checkClock(false);
    const intervalId = setInterval(() => checkClock(false), POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => checkClock(true));
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [session, getCurrentTime, writeClockReading]);
}
