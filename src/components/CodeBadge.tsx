import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

const BADGE_SIZE = 30;

interface CodeBadgeProps {
  /** A choice number or a language code. */
  code: string;
  tone: Tone;
  minWidth?: number;
}

export function CodeBadge({ code, tone, minWidth = BADGE_SIZE }: CodeBadgeProps) {
  const borderColor = usePalette().tones[tone].border;
  return (
    <View style={[styles.badge, { borderColor, minWidth }]}>
      <AppText variant="marker" tone={tone}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.badge,
  },
});
