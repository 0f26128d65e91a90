import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Column } from '@/components/Stack';
import { toLocalDate, type LocalDate } from '@/domain/local-date';
import { useDocument } from '@/hooks/use-document';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Countdown } from './Countdown';

/** Leads from Home to a mock that is running or that expired today. */
export function MockBanner({ today }: { today: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const [session] = useDocument('mockSessions');
  if (!session || session.state === 'submitted') return null;
  const isRunning = session.state === 'running';
  if (!isRunning && toLocalDate(session.endsAt) !== today) return null;
  const title = isRunning ? t('mock.running') : t('mock.expiredBanner');
  const action = isRunning ? t('mock.resume') : t('mock.seeResult');

  return (
    <RaisedPressable
      aria-label={`${title}, ${action}`}
      tone="info"
      radius={RADIUS.card}
      contentStyle={styles.content}
      onPress={() => navigation.navigate('MockExam', { sessionId: session.id })}
    >
      <Column fill>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="label" tone="info">
          {action}
        </AppText>
      </Column>
      {isRunning && !hasLargeText && <Countdown key={session.id} session={session} />}
      <Icon name="chevron-right" tone="info" />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
});
