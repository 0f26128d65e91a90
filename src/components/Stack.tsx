import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space along the parent's main axis. */
  fill?: boolean;
}

export function Column({ gap, fill, centered, style, ...props }: StackProps & { centered?: boolean }) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, fill && styles.fill, centered && styles.centered, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  spaced,
  style,
  ...props
}: StackProps & { wrap?: boolean; spaced?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        spaced && styles.spaced,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
  spaced: { justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
});
