import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { SaveErrorNotice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import {
  MOCK_DURATION_MINUTES,
  MOCK_QUESTION_COUNT,
  PASS_PERCENT,
  PASS_SCORE,
  type MockSession,
} from '@/domain/mock-session';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { useStoreMutation } from '@/hooks/use-store-mutation';

import { startMock } from '../mock-actions';
import { Countdown } from './Countdown';

export function RulesCard({ runningSession }: { runningSession: MockSession | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { mutate, isError } = useStoreMutation(startMock);
  const openSession = (sessionId: string) => navigation.navigate('MockExam', { sessionId });
  const rules: { icon: IconName; value: string; label: string }[] = [
    { icon: 'format-list-checks', value: String(MOCK_QUESTION_COUNT), label: t('mock.questionsUnit') },
    { icon: 'timer-outline', value: String(MOCK_DURATION_MINUTES), label: t('mock.minutesUnit') },
    { icon: 'flag-checkered', value: `${PASS_PERCENT}%`, label: t('mock.toPass', { score: PASS_SCORE }) },
  ];

  return (
    <Card>
      <Column style={!hasLargeText && styles.horizontal}>
        {rules.map(({ icon, value, label }) => (
          <Column
            key={icon}
            accessible
            centered
            fill={!hasLargeText}
            gap={hasLargeText ? 'sm' : undefined}
            style={hasLargeText && styles.horizontal}
          >
            <Icon name={icon} size={26} tone="success" />
            <AppText variant="title" style={styles.value}>
              {value}
            </AppText>
            <AppText variant="small" tone="muted" centered={!hasLargeText}>
              {label}
            </AppText>
          </Column>
        ))}
      </Column>
      <AppText variant="small" tone="muted">
        {t('mock.rules')}
      </AppText>
      {runningSession && (
        <Row spaced wrap>
          <AppText weight="bold">{t('mock.running')}</AppText>
          <Countdown session={runningSession} />
        </Row>
      )}
      {isError && <SaveErrorNotice />}
      {runningSession ? (
        <Button label={t('mock.resume')} onPress={() => openSession(runningSession.id)} />
      ) : (
        <Button label={t('common.start')} onPress={() => mutate(undefined, { onSuccess: openSession })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ horizontal: { flexDirection: 'row' }, value: { flexShrink: 0 } });
