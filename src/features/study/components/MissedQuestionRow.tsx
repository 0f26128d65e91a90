import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ModalSheet } from '@/components/ModalSheet';
import { PressableRow } from '@/components/PressableRow';
import { RubyText } from '@/components/RubyText';
import { Column } from '@/components/Stack';
import { getPlainText } from '@/content/ruby';
import type { Question } from '@/domain/items';
import { AnswerReview } from '@/features/questions/AnswerReview';
import { useDocument } from '@/hooks/use-document';

import { RightAnswerText } from './RightAnswerText';

/** A list row that opens the question's answer and explanation. */
export function MissedQuestionRow({ question, selectedIndex }: { question: Question; selectedIndex: number | null }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { furiganaDefault } = useDocument('settings');
  return (
    <>
      <PressableRow
        testID="missed-question"
        aria-label={getPlainText(question.stem)}
        accessibilityLanguage="ja"
        onPress={() => setIsSheetOpen(true)}
      >
        <Column fill gap="sm" importantForAccessibility="no-hide-descendants">
          <RubyText text={question.stem} variant="compact" showsReadings={furiganaDefault} />
          <RightAnswerText question={question} tone="success" />
        </Column>
        <Icon name="chevron-right" />
      </PressableRow>
      {isSheetOpen && (
        <ModalSheet title={t('study.explanation')} onClose={() => setIsSheetOpen(false)}>
          <AnswerReview question={question} selectedIndex={selectedIndex} showsReadings={furiganaDefault} />
        </ModalSheet>
      )}
    </>
  );
}
