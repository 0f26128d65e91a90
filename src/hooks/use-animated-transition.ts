import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '@/theme/ThemeProvider';
import { DURATION_MS } from '@/theme/tokens';

interface TransitionOptions {
  initialValue?: number;
  durationMs?: number;
}

/** Returns a value that follows `toValue` on the native driver, or at once under reduced motion. */
export function useAnimatedTransition(toValue: number, options: TransitionOptions = {}): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? toValue : (options.initialValue ?? toValue)));
  const duration = isMotionReduced ? 0 : (options.durationMs ?? DURATION_MS.transition);

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, duration]);

  return value;
}
