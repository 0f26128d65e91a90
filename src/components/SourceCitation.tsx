import { useTranslation } from 'react-i18next';

import { SOURCES } from '@/content/sources';
import type { Citation } from '@/domain/items';
import { selectTranslation } from '@/domain/language';
import { useLanguage } from '@/i18n/LanguageProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export function SourceCitation({ citation }: { citation: Citation }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const source = SOURCES.find(({ title }) => title === citation.title);
  const reference = `${citation.title} ${citation.section}`;
  return (
    <Row>
      <Icon name="scale-balance" size={18} />
      <Column fill>
        <AppText variant="caption" tone="muted" accessibilityLabel={t('common.source', { reference })}>
          {reference}
        </AppText>
        {source && (
          <AppText variant="caption" tone="muted">
            {selectTranslation(source.titles, language).text}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
