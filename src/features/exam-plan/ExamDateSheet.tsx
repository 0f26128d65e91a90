import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ModalSheet } from '@/components/ModalSheet';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { calculateDailyQuota, isValidExamDate, listUnseenItems } from '@/domain/exam-plan';
import { addLocalDays, countDaysBetween, type LocalDate } from '@/domain/local-date';
import { useLearnerState } from '@/hooks/use-learner-state';
import { useStoreMutation } from '@/hooks/use-store-mutation';

import { DateField } from './DateField';
import { storeExamDate } from './exam-date-actions';

const SUGGESTED_DAY_COUNT = 30;

export function ExamDateSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const learner = useLearnerState();
  const { today } = learner;
  const { examDate } = learner.settings;
  const [draftDate, setDraftDate] = useState(
    examDate !== null && isValidExamDate(examDate, today) ? examDate : addLocalDays(today, SUGGESTED_DAY_COUNT),
  );
  const mutation = useStoreMutation(storeExamDate);
  const saveDate = (date: LocalDate | null) => mutation.mutate(date, { onSuccess: onClose });
  const isValid = isValidExamDate(draftDate, today);
  const remainingDayCount = countDaysBetween(today, draftDate);
  const dailyQuota = calculateDailyQuota(listUnseenItems(learner).length, remainingDayCount);
  const preview = `${t('plan.daysToExam', { count: remainingDayCount })} · ${t('plan.perDay', { count: dailyQuota })}`;

  return (
    <ModalSheet
      title={t('settings.examDate')}
      titleAccessory={
        examDate !== null && <TextButton tone="danger" label={t('plan.clearDate')} onPress={() => saveDate(null)} />
      }
      onClose={onClose}
      footer={
        <>
          {!isValid && <Notice tone="danger" message={t('plan.chooseFutureDate')} />}
          {mutation.isError && <SaveErrorNotice />}
          <Button label={t('plan.saveDate')} disabled={!isValid} onPress={() => saveDate(draftDate)} />
        </>
      }
    >
      <DateField date={draftDate} onChange={setDraftDate} />
      <AppText variant="small" tone="muted">
        {t('plan.explanation')}
      </AppText>
      {isValid && <Notice tone="info" icon="calendar-check" message={preview} />}
    </ModalSheet>
  );
}
