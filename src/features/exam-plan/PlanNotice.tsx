import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice, SaveErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { estimateStudyMinutes, HEAVY_DAILY_QUOTA, type ExamPlan } from '@/domain/exam-plan';
import { useStoreMutation } from '@/hooks/use-store-mutation';

import { storeExamDate } from './exam-date-actions';

interface PlanNoticeProps {
  plan: ExamPlan;
  dueCount: number;
  onChangeDate(): void;
}

/** Advice for an elapsed exam date, a high daily quota or a review backlog. */
export function PlanNotice({ plan, dueCount, onChangeDate }: PlanNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useStoreMutation(storeExamDate);

  if (plan.status === 'elapsed') {
    return (
      <>
        <Notice tone="info" icon="calendar-check" message={t('plan.elapsedMessage')}>
          <TextButton label={t('plan.setNewDate')} onPress={onChangeDate} />
          <TextButton label={t('plan.clearDate')} onPress={() => mutation.mutate(null)} />
        </Notice>
        {mutation.isError && <SaveErrorNotice />}
      </>
    );
  }

  if (plan.status !== 'active' || plan.dailyQuota <= HEAVY_DAILY_QUOTA || plan.remainingQuota === 0) {
    const hasBacklog = plan.status !== 'examDay' && dueCount > HEAVY_DAILY_QUOTA;
    return hasBacklog && <Notice tone="info" icon="timer-outline" message={t('plan.backlog')} />;
  }

  const minutes = estimateStudyMinutes(dueCount + plan.remainingQuota);
  return (
    <Notice tone="warning" icon="timer-outline" message={t('plan.heavyDay', { minutes })}>
      <TextButton
        tone="warning"
        label={t('common.takeMock')}
        onPress={() => navigation.navigate('Tabs', { screen: 'MockStart' })}
      />
    </Notice>
  );
}
