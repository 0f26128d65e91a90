import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmActions } from '@/components/ConfirmActions';
import { ModalSheet } from '@/components/ModalSheet';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import type { MockSession } from '@/domain/mock-session';
import { useTapGuard } from '@/hooks/use-tap-guard';

import { isAnswered, type MockEntry } from '../mock-scoring';
import type { MockRun, MockSheet } from '../use-mock-run';
import { Countdown } from './Countdown';
import { QuestionGrid } from './QuestionGrid';

interface MockRunSheetProps {
  sheet: MockSheet;
  run: MockRun;
  session: MockSession;
  entries: readonly MockEntry[];
}

/** Every branch returns a ModalSheet, so React reuses one Modal: iOS cannot present one while dismissing another. */
export function MockRunSheet({ sheet, run, session, entries }: MockRunSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGuarded = useTapGuard();
  const closeSheet = () => run.showSheet(null);
  const sheetProps = { titleAccessory: <Countdown session={session} isSilent />, onClose: closeSheet };
  const cancelProps = { cancelLabel: t('mock.keepGoing'), onCancel: closeSheet };
  const unansweredCount = entries.filter((entry) => !isAnswered(entry)).length;

  switch (sheet.name) {
    case 'navigator':
      return (
        <ModalSheet
          {...sheetProps}
          title={t('mock.allQuestions')}
          footer={
            <Button label={t('mock.submit')} onPress={() => runGuarded(() => run.showSheet({ name: 'submit' }))} />
          }
        >
          <QuestionGrid entries={entries} currentIndex={run.entryIndex} onSelect={run.showEntry} />
        </ModalSheet>
      );
    case 'submit':
      return (
        <ModalSheet {...sheetProps} title={t('mock.submitTitle')}>
          {unansweredCount > 0 ? (
            <Notice tone="warning" message={t('mock.unansweredWarning', { count: unansweredCount })} />
          ) : (
            <Notice tone="success" icon="check-circle" message={t('mock.allAnswered')} />
          )}
          <AppText tone="muted">{t('mock.submitMessage')}</AppText>
          {run.hasSaveError && <SaveErrorNotice />}
          <ConfirmActions {...cancelProps} confirmLabel={t('mock.confirmSubmit')} onConfirm={run.submitExam} />
        </ModalSheet>
      );
    case 'leave':
      return (
        <ModalSheet {...sheetProps} title={t('mock.leaveTitle')}>
          <AppText tone="muted">{t('mock.leaveMessage')}</AppText>
          <ConfirmActions
            {...cancelProps}
            confirmLabel={t('mock.confirmLeave')}
            onConfirm={() => {
              closeSheet();
              navigation.dispatch(sheet.leaveAction);
            }}
          />
        </ModalSheet>
      );
  }
}
