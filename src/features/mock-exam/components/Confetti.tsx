import { Animated, StyleSheet } from 'react-native';

import { useAnimatedTransition } from '@/hooks/use-animated-transition';
import { usePalette } from '@/theme/ThemeProvider';
import { DURATION_MS } from '@/theme/tokens';

const FALL_DISTANCES = [420, 640, 350, 560, 720, 460, 610, 380, 690, 500, 330, 660, 440, 580];

/** Plays once on mount and ends transparent; under reduced motion it starts at its end. */
export function Confetti() {
  const colors = usePalette().chapters;
  const progress = useAnimatedTransition(1, { initialValue: 0, durationMs: DURATION_MS.celebration });
  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, { opacity }]}>
      {FALL_DISTANCES.map((distance, index) => {
        const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-20, distance] });
        const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${distance}deg`] });
        const backgroundColor = colors[index % colors.length];
        return (
          <Animated.View
            key={index}
            style={[styles.piece, { backgroundColor, transform: [{ translateY }, { rotate }] }]}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', justifyContent: 'space-around', overflow: 'hidden', pointerEvents: 'none' },
  piece: { width: 9, height: 15, borderRadius: 2 },
});
