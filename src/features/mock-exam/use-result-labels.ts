import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { MOCK_QUESTION_COUNT, type MockSession } from '@/domain/mock-session';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import type { Tone } from '@/theme/palette';

import { calculateElapsedMinutes, calculateOutcome } from './mock-scoring';

interface ResultLabels {
  score: string;
  timing: string;
  outcome: { label: string; tone: Tone; icon: IconName };
}

export function useResultLabels(session: MockSession): ResultLabels {
  const { t } = useTranslation();
  const date = formatDate(new Date(session.startedAt), 'short', useLanguage());
  const duration =
    session.state === 'expired'
      ? t('result.timeRanOut')
      : t('result.minutes', { minutes: calculateElapsedMinutes(session) });
  return {
    score: `${session.score}/${MOCK_QUESTION_COUNT}`,
    timing: `${date} · ${duration}`,
    outcome: calculateOutcome(session.score).isPass
      ? { label: t('result.pass'), tone: 'success', icon: 'check-circle' }
      : { label: t('result.fail'), tone: 'danger', icon: 'close-circle' },
  };
}
