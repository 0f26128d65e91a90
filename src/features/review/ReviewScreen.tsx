import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Heading';
import { ListCardRow } from '@/components/ListCard';
import { Mascot } from '@/components/Mascot';
import { LIST_PROPS, Screen, ScreenBody } from '@/components/Screen';
import { Column } from '@/components/Stack';
import type { Item } from '@/domain/items';
import type { LearnerState } from '@/domain/learner-state';
import { calculateForecast, listClampedItems, listDueItems } from '@/domain/review-queue';
import { LearnMoreButton, PractiseMistakesButton } from '@/features/study/components/RoundButtons';
import { useLearnerState } from '@/hooks/use-learner-state';
import { useStartRound } from '@/hooks/use-start-round';
import { SPACING } from '@/theme/tokens';

import { DueItemRow } from './DueItemRow';
import { ForecastChart } from './ForecastChart';

export function ReviewScreen() {
  const learner = useLearnerState();
  const dueItems = listDueItems(learner);
  return (
    <Screen>
      {dueItems.length > 0 ? <DueList learner={learner} dueItems={dueItems} /> : <NothingDue learner={learner} />}
    </Screen>
  );
}

function DueList({ learner, dueItems }: { learner: LearnerState; dueItems: Item[] }) {
  const { t } = useTranslation();
  const startRound = useStartRound();
  return (
    <>
      <FlatList
        {...LIST_PROPS}
        data={dueItems}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Heading level="screen" title={t('tabs.Review')} />
            <Card tone="success" style={styles.dueCard}>
              <Column fill accessible>
                <AppText variant="display" tone="success">
                  {dueItems.length}
                </AppText>
                <AppText weight="bold" tone="success">
                  {t('home.reviewsDue', { count: dueItems.length })}
                </AppText>
              </Column>
              <Mascot pose="greeting" size={80} />
            </Card>
            <ForecastChart forecast={calculateForecast(learner)} />
            <PractiseMistakesButton learner={learner} tone="plain" />
            <Heading title={t('review.dueToday')} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <ListCardRow index={index} rowCount={dueItems.length}>
            <DueItemRow item={item} />
          </ListCardRow>
        )}
      />
      <Column style={styles.footer}>
        <Button
          icon="play"
          label={t('review.start', { count: dueItems.length })}
          onPress={() => startRound({ kind: 'due' })}
        />
      </Column>
    </>
  );
}

function NothingDue({ learner }: { learner: LearnerState }) {
  const { t } = useTranslation();
  const startRound = useStartRound();
  const forecast = calculateForecast(learner);
  const tomorrowCount = forecast[0]?.dueCount ?? 0;
  const clampedCount = listClampedItems(learner).length;
  return (
    <ScreenBody>
      <Heading level="screen" title={t('tabs.Review')} />
      <EmptyState
        pose="idle"
        title={t('review.allCaughtUp')}
        message={tomorrowCount > 0 ? t('review.dueTomorrow', { count: tomorrowCount }) : t('review.explanation')}
      />
      {forecast.some(({ dueCount }) => dueCount > 0) && <ForecastChart forecast={forecast} />}
      <Column gap="sm">
        <LearnMoreButton learner={learner} tone="primary" />
        {clampedCount > 0 && (
          <Button
            tone="plain"
            label={t('review.beforeExam', { count: clampedCount })}
            onPress={() => startRound({ kind: 'clamped' })}
          />
        )}
        <PractiseMistakesButton learner={learner} tone="plain" />
      </Column>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  dueCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
