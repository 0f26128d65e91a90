import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipButton } from '@/components/Chip';
import { Mascot } from '@/components/Mascot';
import { Column, Row } from '@/components/Stack';
import { calculateExamPlan, listUnseenItems, type ExamPlan } from '@/domain/exam-plan';
import type { LearnerState } from '@/domain/learner-state';
import { listDueItems, listMistakes } from '@/domain/review-queue';
import { ExamDateSheet } from '@/features/exam-plan/ExamDateSheet';
import { PlanNotice } from '@/features/exam-plan/PlanNotice';
import { LearnMoreButton, PractiseMistakesButton } from '@/features/study/components/RoundButtons';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { useStartRound } from '@/hooks/use-start-round';
import { RADIUS, SPACING } from '@/theme/tokens';

const MIN_MASCOT_SIZE = 72;
const MAX_MASCOT_SIZE = 108;
/** The part of the window width that is reserved for the card's text and margins. */
const RESERVED_WIDTH = 280;

export function TodayCard({ learner }: { learner: LearnerState }) {
  const { t } = useTranslation();
  const startRound = useStartRound();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const mascotSize = Math.max(MIN_MASCOT_SIZE, Math.min(MAX_MASCOT_SIZE, width - RESERVED_WIDTH * fontScale));
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const openDateSheet = () => setIsDateSheetOpen(true);

  const plan = calculateExamPlan(learner);
  const dueCount = listDueItems(learner).length;
  const newCount = plan.status === 'active' ? plan.remainingQuota : 0;
  const hasItems = dueCount + newCount > 0;
  const isExamDay = plan.status === 'examDay';
  const isPlanComplete = plan.status === 'active' && !hasItems;
  const emptyText = listUnseenItems(learner).length > 0 ? t('home.nothingDue') : t('home.allSeen');

  function renderAction() {
    if (isExamDay && listMistakes(learner).length > 0)
      return <PractiseMistakesButton learner={learner} tone="accent" />;
    if (!hasItems) return <LearnMoreButton learner={learner} tone="accent" />;
    return (
      <Button icon="play" tone="accent" label={t('home.startStudy')} onPress={() => startRound({ kind: 'today' })} />
    );
  }

  function renderStatus() {
    if (isExamDay) return <Message title={t('plan.examDayTitle')} detail={t('plan.examDayMessage')} />;
    if (isPlanComplete) return <Message title={t('plan.done')} detail={emptyText} />;
    if (!hasItems) return <Message title={emptyText} />;
    return (
      <Row gap="xl" wrap={hasLargeText} style={styles.counts}>
        <Count value={dueCount} label={t('home.reviewsDue', { count: dueCount })} />
        {plan.status === 'active' && <Count value={newCount} label={t('home.newToday')} />}
      </Row>
    );
  }

  return (
    <>
      <Card tone="primary" style={styles.card}>
        <Column>
          <ChipButton
            icon={plan.status === 'unset' ? 'calendar-plus' : 'calendar-check'}
            tone="primaryDark"
            label={getPlanLabel(plan, t)}
            style={styles.planChip}
            onPress={openDateSheet}
          />
          <Row gap="xs">
            <Column fill>{renderStatus()}</Column>
            {!hasLargeText && (
              <Column style={{ marginTop: MIN_MASCOT_SIZE - mascotSize }}>
                <Mascot pose={isExamDay || isPlanComplete ? 'success' : 'greeting'} size={mascotSize} />
              </Column>
            )}
          </Row>
        </Column>
        {renderAction()}
      </Card>
      <PlanNotice plan={plan} dueCount={dueCount} onChangeDate={openDateSheet} />
      {isDateSheetOpen && <ExamDateSheet onClose={() => setIsDateSheetOpen(false)} />}
    </>
  );
}

function getPlanLabel(plan: ExamPlan, t: TFunction): string {
  return plan.status === 'active' ? t('plan.daysToExam', { count: plan.remainingDayCount }) : t(`plan.${plan.status}`);
}

function Count({ value, label }: { value: number; label: string }) {
  return (
    <Column accessible aria-label={`${value} ${label}`} style={styles.count}>
      <AppText variant="display" tone="primary">
        {value}
      </AppText>
      <AppText variant="small" tone="primary">
        {label}
      </AppText>
    </Column>
  );
}

function Message({ title, detail }: { title: string; detail?: string }) {
  return (
    <>
      <AppText variant="heading" tone="primary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="primary">
          {detail}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, paddingTop: SPACING.sm },
  planChip: { alignSelf: 'flex-start' },
  counts: { alignItems: 'flex-start' },
  count: { flexShrink: 1 },
});
