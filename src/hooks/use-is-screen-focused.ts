import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns true instead of throwing outside a navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (listener) => {
      const subscriptions = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}
