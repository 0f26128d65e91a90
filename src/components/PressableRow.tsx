import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { FlatPressable, type FlatPressableProps } from './FlatPressable';

export function PressableRow({ style, ...props }: FlatPressableProps) {
  return <FlatPressable style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 54, paddingVertical: SPACING.sm },
});
