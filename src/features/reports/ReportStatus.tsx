import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SaveErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { MistakeReport } from '@/domain/mistake-report';

import { useEnqueueReport, useIsFlushing, useIsOnline } from './queries';
import { requeueReport } from './report-queue';

interface ReportStatusProps extends PropsWithChildren {
  report: MistakeReport;
  isSilent?: boolean;
}

/** `children` are further actions for a failed report. */
export function ReportStatus({ report, isSilent, children }: ReportStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFlushing = useIsFlushing();
  const enqueueReport = useEnqueueReport();

  if (report.status === 'sent')
    return <Notice isSilent={isSilent} tone="success" icon="check-circle" message={t('reportStatus.sent')} />;
  if (report.status === 'failed') {
    return (
      <>
        <Notice isSilent={isSilent} tone="danger" message={t('reportStatus.failed')}>
          <TextButton
            tone="danger"
            icon="replay"
            label={t('report.retry')}
            onPress={() => enqueueReport.mutate((reports) => requeueReport(reports, report.id))}
          />
          {children}
        </Notice>
        {enqueueReport.isError && <SaveErrorNotice />}
      </>
    );
  }
  if (!isOnline)
    return <Notice isSilent={isSilent} tone="info" icon="cloud-off-outline" message={t('reportStatus.offline')} />;
  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      message={t(isFlushing ? 'reportStatus.sending' : 'reportStatus.waiting')}
    />
  );
}
