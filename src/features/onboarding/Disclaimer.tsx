import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/InfoRow';
import { ListCard } from '@/components/ListCard';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <InfoRow
        icon="information-outline"
        tone="info"
        title={t('disclaimer.unofficialTitle')}
        message={t('disclaimer.unofficial')}
      />
      <InfoRow
        icon="alert-circle-outline"
        tone="warning"
        title={t('disclaimer.sampleTitle')}
        message={t('disclaimer.sample')}
      />
      <InfoRow
        icon="pencil-outline"
        tone="success"
        title={t('disclaimer.writtenOnlyTitle')}
        message={t('disclaimer.writtenOnly')}
      />
    </ListCard>
  );
}
