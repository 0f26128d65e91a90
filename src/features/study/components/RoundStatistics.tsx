import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { listUnseenItems } from '@/domain/exam-plan';
import type { LearnerState } from '@/domain/learner-state';
import { listTodayItems } from '@/domain/review-queue';
import { calculateStreak } from '@/domain/statistics';
import { useHasLargeText } from '@/hooks/use-layout-size';
import type { Tone } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';

interface RoundStatisticsProps {
  learner: LearnerState;
  correctCount: number;
  itemCount: number;
}

export function RoundStatistics({ learner, correctCount, itemCount }: RoundStatisticsProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const streakDayCount = calculateStreak(learner.progress, learner.today);
  const remainingCount = listTodayItems(learner).length;
  const seenCount = learner.items.length - listUnseenItems(learner).length;
  const statistics: { tone: Tone; value: string; label: string }[] = [
    { tone: 'success', value: `${correctCount}/${itemCount}`, label: t('common.correctUnit') },
    { tone: 'warning', value: t('common.dayCount', { count: streakDayCount }), label: t('summary.inARow') },
    remainingCount > 0
      ? { tone: 'info', value: String(remainingCount), label: t('summary.leftToday') }
      : { tone: 'info', value: String(seenCount), label: t('summary.seenSoFar') },
  ];

  return (
    <Column gap="sm" style={!hasLargeText && styles.row}>
      {statistics.map(({ tone, value, label }) => (
        <Card
          key={tone}
          accessible
          aria-label={`${value} ${label}`}
          tone={tone}
          style={[styles.card, !hasLargeText && styles.equalWidth]}
        >
          <AppText variant="heading" tone={tone} centered>
            {value}
          </AppText>
          <AppText variant="caption" tone={tone} centered>
            {label}
          </AppText>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  equalWidth: { flex: 1 },
});
