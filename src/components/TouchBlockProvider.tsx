import { createContext, use, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/hooks/use-tap-guard';

const TouchBlockContext = createContext<((isBlocked: boolean) => void) | null>(null);

export function TouchBlockProvider({ children }: PropsWithChildren) {
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    if (!isBlocked) return;
    const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocked]);

  return (
    <TouchBlockContext value={setIsBlocked}>
      {children}
      {isBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TouchBlockContext>
  );
}

/** Blocks touches for the double-tap timeout after the caller unmounts, so a second tap cannot reach what it covered. */
export function useBlockTouchesOnUnmount(): void {
  const setIsBlocked = use(TouchBlockContext);
  useLayoutEffect(() => () => setIsBlocked?.(true), [setIsBlocked]);
}
