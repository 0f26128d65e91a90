import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, EDGE_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone = 'plain', style, ...props }: CardProps) {
  const { fill, border, edge } = usePalette().tones[tone];
  return (
    <View
      style={[styles.card, { backgroundColor: fill, borderColor: border, borderBottomColor: edge }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: EDGE_WIDTH,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
});
