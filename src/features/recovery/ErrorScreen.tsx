import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState pose="thinking" title={t('errors.crashTitle')} message={t('errors.crashMessage')} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('errors.backHome')} onPress={() => resetErrorBoundary()} />
      </ScreenFooter>
    </Screen>
  );
}
