import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a ScrollView ref that scrolls to the top whenever `contentKey` changes. */
export function useScrollReset(contentKey: string): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollRef.current?.flashScrollIndicators();
  }, [contentKey]);
  return scrollRef;
}
