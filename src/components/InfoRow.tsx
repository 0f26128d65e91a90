import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-layout-size';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface InfoRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function InfoRow({ icon, tone, title, message }: InfoRowProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {!hasLargeText && (
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon name={icon} tone={tone} />
        </View>
      )}
      <Column fill>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="small" tone="muted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  badge: { padding: SPACING.sm, borderRadius: RADIUS.badge },
});
