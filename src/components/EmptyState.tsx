import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Mascot, type MascotPose } from './Mascot';
import { Column } from './Stack';

interface EmptyStateProps extends PropsWithChildren {
  pose: MascotPose;
  title: string;
  message?: string;
}

export function EmptyState({ pose, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column centered gap="sm">
        <Mascot pose={pose} size={148} />
        <AppText role="heading" variant="heading" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="muted" centered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg } });
