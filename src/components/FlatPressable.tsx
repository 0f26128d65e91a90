import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A touch target of at least 48 points that dims while pressed. */
export function FlatPressable({ style, ...props }: FlatPressableProps) {
  return (
    <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
