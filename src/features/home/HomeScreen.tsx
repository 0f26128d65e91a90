import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Heading } from '@/components/Heading';
import { Screen, ScreenBody } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { CHAPTERS, ITEMS } from '@/content/catalog';
import { calculateStreak, collectCompletedIds } from '@/domain/statistics';
import { MockBanner } from '@/features/mock-exam/components/MockBanner';
import { useLearnerState } from '@/hooks/use-learner-state';
import { JAPANESE_LABELS } from '@/i18n/japanese-labels';
import { SPACING } from '@/theme/tokens';

import { ChapterTile } from './components/ChapterTile';
import { TodayCard } from './components/TodayCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const learner = useLearnerState();
  const streakDayCount = calculateStreak(learner.progress, learner.today);
  const completedIds = collectCompletedIds(ITEMS, learner.progress);

  return (
    <Screen>
      <ScreenBody>
        <Row spaced wrap style={styles.header}>
          <Column>
            <AppText variant="small" tone="muted" accessibilityLanguage="ja">
              {JAPANESE_LABELS.siteGreeting}
            </AppText>
            <AppText role="heading" variant="title">
              {t('home.title')}
            </AppText>
          </Column>
          {streakDayCount > 0 && (
            <View accessible aria-label={`${t('common.dayCount', { count: streakDayCount })} ${t('summary.inARow')}`}>
              <Chip icon="fire" tone="warning" label={t('common.dayCount', { count: streakDayCount })} />
            </View>
          )}
        </Row>
        <MockBanner today={learner.today} />
        <TodayCard learner={learner} />
        <Heading
          title={t('home.chapters')}
          detail={t('home.completed', { completed: completedIds.size, total: ITEMS.length })}
        />
        <View style={styles.grid}>
          {CHAPTERS.map((chapter) => (
            <ChapterTile key={chapter.id} chapter={chapter} completedIds={completedIds} />
          ))}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
