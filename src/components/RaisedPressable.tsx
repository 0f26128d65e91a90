import { useState, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/palette';
import { useIsMotionReduced, usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, DURATION_MS, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const PRESS_DISTANCE = 3;

export interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  tone?: Tone;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface that moves down over its bottom edge while pressed. */
export function RaisedPressable({
  tone = 'plain',
  radius,
  style,
  contentStyle,
  children,
  ...props
}: RaisedPressableProps) {
  const { fill, border, edge } = usePalette().tones[tone];
  const duration = useIsMotionReduced() ? 0 : DURATION_MS.press;
  const [translateY] = useState(() => new Animated.Value(0));
  const borderRadius = radius ?? RADIUS.button;
  const animateTo = (toValue: number) =>
    Animated.timing(translateY, { toValue, duration, useNativeDriver: true }).start();

  return (
    <Pressable
      role="button"
      onPressIn={() => animateTo(PRESS_DISTANCE)}
      onPressOut={() => animateTo(0)}
      style={[styles.edge, { backgroundColor: edge, borderRadius }, style]}
      {...props}
    >
      <Animated.View
        style={[
          styles.face,
          contentStyle,
          { backgroundColor: fill, borderColor: border, borderRadius, transform: [{ translateY }] },
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: { marginTop: PRESS_DISTANCE, paddingBottom: PRESS_DISTANCE, maxWidth: '100%' },
  face: { flexGrow: 1, marginTop: -PRESS_DISTANCE, minHeight: TOUCH_TARGET_SIZE, borderWidth: BORDER_WIDTH },
});
