import { useState } from 'react';

import { ChipButton } from '@/components/Chip';
import { SourceCitation } from '@/components/SourceCitation';
import { Column, Row } from '@/components/Stack';
import { TranslatedText } from '@/components/TranslatedText';
import { findRelatedTerms } from '@/content/related-terms';
import { getPlainText } from '@/content/ruby';
import type { Question, Term } from '@/domain/items';
import { TermSheet } from '@/features/terms/TermSheet';
import type { Tone } from '@/theme/palette';

export function QuestionExplanation({ question, chipTone }: { question: Question; chipTone: Tone }) {
  const [openTerm, setOpenTerm] = useState<Term | null>(null);
  const terms = findRelatedTerms(question);
  return (
    <Column gap={terms.length > 0 ? undefined : 'sm'}>
      <TranslatedText translations={question.explanations} />
      {terms.length > 0 && (
        <Row wrap>
          {terms.map((term) => (
            <ChipButton
              key={term.id}
              testID="term-chip"
              label={getPlainText(term.text)}
              tone={chipTone}
              onPress={() => setOpenTerm(term)}
            />
          ))}
        </Row>
      )}
      <SourceCitation citation={question.source} />
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(null)} />}
    </Column>
  );
}
