import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SaveErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { MistakeReport } from '@/domain/mistake-report';

import { useEnqueueReport, useIsFlushing, useIsOnline } from './queries';
import { requeueReport } from './report-queue';

const STATUS_APPEARANCE = {
  offline: { tone: 'info', icon: 'cloud-off-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  waiting: { tone: 'info', icon: 'cloud-upload-outline' },
  sent: { tone: 'success', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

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

  function getDisplayStatus(): keyof typeof STATUS_APPEARANCE {
    if (report.status !== 'queued') return report.status;
    if (!isOnline) return 'offline';
    return isFlushing ? 'sending' : 'waiting';
  }

  const status = getDisplayStatus();
  const hasFailed = status === 'failed';
  return (
    <>
      <Notice {...STATUS_APPEARANCE[status]} isSilent={isSilent} message={t(`reportStatus.${status}`)}>
        {hasFailed && (
          <>
            <TextButton
              tone="danger"
              icon="replay"
              label={t('report.retry')}
              onPress={() => enqueueReport.mutate((reports) => requeueReport(reports, report.id))}
            />
            {children}
          </>
        )}
      </Notice>
      {hasFailed && enqueueReport.isError && <SaveErrorNotice />}
    </>
  );
}
