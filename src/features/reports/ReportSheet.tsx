import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ConfirmActions } from '@/components/ConfirmActions';
import { EmptyState } from '@/components/EmptyState';
import { ModalSheet } from '@/components/ModalSheet';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import type { MistakeReport } from '@/domain/mistake-report';
import { useDocument } from '@/hooks/use-document';
import { useServices } from '@/hooks/use-services';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useLanguage } from '@/i18n/LanguageProvider';
import { APP_VERSION } from '@/services/app-identity';

import { useEnqueueReport, useIsOnline } from './queries';
import { countCodePoints, MAX_NOTE_LENGTH, normalizeNote } from './report-note';
import { isQueueFull, MAX_UNSENT_REPORT_COUNT } from './report-queue';
import { ReportFields, type ReportDraft } from './ReportFields';
import { ReportStatus } from './ReportStatus';

export function ReportSheet({ itemId, onClose }: { itemId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const lang = useLanguage();
  const reports = useDocument('reports');
  const isOnline = useIsOnline();
  const enqueueReport = useEnqueueReport();
  const runGuarded = useTapGuard();
  const [reportId] = useState(randomUUID);
  const [draft, setDraft] = useState<ReportDraft>({ category: 'wrong_answer', noteInput: '' });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const storedReport = reports.find(({ id }) => id === reportId);
  const note = normalizeNote(draft.noteInput);
  const noteLength = countCodePoints(note);
  const isTooLong = noteLength > MAX_NOTE_LENGTH;
  const sheetProps = { title: t('report.title'), titleAccessory: <Chip label={itemId} /> };

  function sendReport(): Promise<void> {
    const report: MistakeReport = {
      id: reportId,
      itemId,
      category: draft.category,
      note,
      lang,
      appVersion: APP_VERSION,
      createdAt: getCurrentTime(),
      status: 'queued',
      failedAttemptCount: 0,
    };
    return enqueueReport.mutateAsync((storedReports) => [report, ...storedReports]);
  }

  if (storedReport) {
    const hasFailed = storedReport.status === 'failed';
    return (
      <ModalSheet
        {...sheetProps}
        onClose={onClose}
        footer={
          <>
            <ReportStatus report={storedReport} />
            <Button
              tone={hasFailed ? 'plain' : 'primary'}
              label={t('common.done')}
              onPress={() => runGuarded(onClose)}
            />
          </>
        }
      >
        <EmptyState
          pose={hasFailed ? 'thinking' : 'success'}
          title={hasFailed ? t('report.notSent') : t('report.thanks')}
        />
      </ModalSheet>
    );
  }

  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <ModalSheet title={t('report.discardTitle')} onClose={resumeEditing}>
        <AppText tone="muted">{t('report.notSent')}</AppText>
        <ConfirmActions
          isDestructive
          confirmLabel={t('report.discard')}
          cancelLabel={t('report.keepWriting')}
          onConfirm={onClose}
          onCancel={resumeEditing}
        />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      {...sheetProps}
      onClose={note === '' ? onClose : () => setIsConfirmingDiscard(true)}
      footer={
        <>
          {enqueueReport.isError && <SaveErrorNotice />}
          {isTooLong && <Notice tone="danger" message={t('report.tooLong', { limit: MAX_NOTE_LENGTH })} />}
          {isQueueFull(reports) && (
            <Notice tone="danger" message={t('report.queueFull', { limit: MAX_UNSENT_REPORT_COUNT })} />
          )}
          <Button
            label={t('report.send')}
            disabled={isTooLong || isQueueFull(reports)}
            onPress={() => runGuarded(sendReport)}
          />
        </>
      }
    >
      <ReportFields draft={draft} noteLength={noteLength} isTooLong={isTooLong} onChange={setDraft} />
      {isOnline === false && <Notice tone="info" icon="cloud-off-outline" message={t('reportStatus.offline')} />}
    </ModalSheet>
  );
}
