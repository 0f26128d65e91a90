import { ModalSheet } from '@/components/ModalSheet';
import type { Term } from '@/domain/items';
import { useChapterTitle } from '@/hooks/use-chapter-title';

import { SpeakButton } from './SpeakButton';
import { TermDefinition, TermFooter, TermHeadword } from './TermParts';

export function TermSheet({ term, onClose }: { term: Term; onClose(): void }) {
  const chapterTitle = useChapterTitle(term.chapterId);
  return (
    <ModalSheet title={chapterTitle} titleAccessory={<SpeakButton term={term} />} onClose={onClose}>
      <TermHeadword term={term} />
      <TermDefinition term={term} />
      <TermFooter term={term} />
    </ModalSheet>
  );
}
