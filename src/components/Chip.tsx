import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { FlatPressable, type FlatPressableProps } from './FlatPressable';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  /** A chip button without `label` needs `aria-label`. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
}

export function ChipContainer({ backgroundColor, children }: { backgroundColor: string; children: ReactNode }) {
  return <View style={[styles.container, { backgroundColor }]}>{children}</View>;
}

export function Chip({ label, icon, tone = 'muted' }: ChipProps) {
  const { tones } = usePalette();
  return (
    <ChipContainer backgroundColor={tones[tone].fill}>
      {icon && <Icon name={icon} size={label === undefined ? 22 : 16} tone={tone} />}
      {label !== undefined && (
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      )}
    </ChipContainer>
  );
}

export function ChipButton({ label, icon, tone, ...props }: ChipProps & FlatPressableProps) {
  return (
    <FlatPressable aria-label={label} {...props}>
      <Chip label={label} icon={icon} tone={tone} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
