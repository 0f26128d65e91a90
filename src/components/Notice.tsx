import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  message: string;
  /** Suppresses the screen reader announcement, for a notice in a list. */
  isSilent?: boolean;
}

/** An inline message. `children` are its actions. */
export function Notice({ tone, icon = 'alert-circle-outline', message, isSilent, children }: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  useAnnouncement(isSilent ? null : message);
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column fill>
        <AppText role="alert" variant="label" tone={tone}>
          {message}
        </AppText>
        {children && (
          <Row wrap gap="xl" style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function SaveErrorNotice() {
  const { t } = useTranslation();
  return <Notice tone="danger" message={t('errors.saveFailed')} />;
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.button },
  actions: { marginBottom: -SPACING.md },
});
