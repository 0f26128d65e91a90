import { useEffect, useRef } from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

type GuardedRunner = (action: () => unknown) => void;

/**
 * Returns a function that runs `action`, unless another is pending or ended within `DOUBLE_TAP_TIMEOUT_MS`. Mounting
 * starts the same timeout, so the second tap of a double tap never reaches the control that replaces the first.
 * The caller displays a rejection of `action` through its mutation state.
 */
export function useTapGuard(): GuardedRunner {
  const blockedUntilRef = useRef(0);

  useEffect(() => {
    blockedUntilRef.current = performance.now() + DOUBLE_TAP_TIMEOUT_MS;
  }, []);

  return (action) => {
    if (performance.now() < blockedUntilRef.current) return;
    const result = action();
    blockedUntilRef.current = Infinity;
    void Promise.allSettled([result]).then(() => {
      blockedUntilRef.current = performance.now() + DOUBLE_TAP_TIMEOUT_MS;
    });
  };
}
