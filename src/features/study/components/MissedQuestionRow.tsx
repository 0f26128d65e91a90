import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { ChapterIcon } from '@/components/ChapterIcon';
import { Icon } from '@/components/Icon';
import { ModalSheet } from '@/components/ModalSheet';
import { PressableRow } from '@/components/PressableRow';
import { Column, Row } from '@/components/Stack';
import { getPlainText } from '@/content/ruby';
import type { Question } from '@/domain/items';
import { AnswerReview } from '@/features/questions/AnswerReview';
import { useChapterTitle } from '@/hooks/use-chapter-title';
import { useDocument } from '@/hooks/use-document';

/** A list row that opens the question's answer and explanation. */
export function MissedQuestionRow({ question, selectedIndex }: { question: Question; selectedIndex: number | null }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chapterTitle = useChapterTitle(question.chapterId);
  const { furiganaDefault } = useDocument('settings');
  const stem = getPlainText(question.stem);
  return (
    <>
      <PressableRow
        testID="missed-question"
        aria-label={stem}
        accessibilityLanguage="ja"
        onPress={() => setIsSheetOpen(true)}
      >
        <Column fill gap="xs">
          <AppText numberOfLines={2}>{stem}</AppText>
          <Row gap="xs">
            <Icon name="check-circle" size={16} tone="success" />
            <AppText tone="success">{getPlainText(question.choices[question.answerIndex] ?? '')}</AppText>
          </Row>
        </Column>
        <ChapterIcon chapterId={question.chapterId} />
      </PressableRow>
      {isSheetOpen && (
        <ModalSheet title={chapterTitle} onClose={() => setIsSheetOpen(false)}>
          <AnswerReview question={question} selectedIndex={selectedIndex} showsReadings={furiganaDefault} />
        </ModalSheet>
      )}
    </>
  );
}
