import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedTransition } from '@/hooks/use-animated-transition';
import { usePalette } from '@/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADIUS } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  height?: number;
  color?: string;
}

/** Decorative: adjacent text always states the value. */
export function ProgressBar({ ratio, height = 8, color }: ProgressBarProps) {
  const palette = usePalette();
  const [trackWidth, setTrackWidth] = useState(MAX_CONTENT_WIDTH);
  // The native driver cannot animate width, so a full-width fill slides in from the left.
  const translateX = useAnimatedTransition(ratio).interpolate({ inputRange: [0, 1], outputRange: [-trackWidth, 0] });

  return (
    <View
      onLayout={({ nativeEvent }) => setTrackWidth(Math.ceil(nativeEvent.layout.width) + 1)}
      style={[styles.track, { height, backgroundColor: palette.border }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color ?? palette.chartPass, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
