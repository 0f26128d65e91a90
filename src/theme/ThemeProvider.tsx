import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

const PaletteContext = createContext(LIGHT_PALETTE);
const ReducedMotionContext = createContext(false);

export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return (
    <PaletteContext value={palette}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}
