import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';
import type { Term } from '@/domain/items';

import { TermDefinition, TermFooter, TermHeader, TermHeadword } from './TermParts';

export function TermSheet({ term, onClose }: { term: Term; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('study.term')} onClose={onClose}>
      <TermHeader term={term} />
      <TermHeadword term={term} />
      <TermDefinition term={term} />
      <TermFooter term={term} />
    </ModalSheet>
  );
}
