import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RubyText } from '@/components/RubyText';
import { Column, Row } from '@/components/Stack';
import type { AnnotatedText, Question } from '@/domain/items';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { getChoiceText } from './choice-text';
import { QuestionExplanation } from './QuestionExplanation';

interface AnswerReviewProps {
  question: Question;
  selectedIndex: number | null;
  showsReadings: boolean;
}

/** An answered question: the chosen and the right choice, the explanation and the source. */
export function AnswerReview({ question, selectedIndex, showsReadings }: AnswerReviewProps) {
  const { t } = useTranslation();
  const { stem, answerIndex } = question;
  const isCorrect = selectedIndex === answerIndex;
  return (
    <Column gap="sm">
      <RubyText text={stem} variant="choice" showsReadings={showsReadings} />
      <AnswerRow
        isCorrect={isCorrect}
        label={selectedIndex === null ? t('mock.notAnswered') : t('study.yourAnswer')}
        choice={selectedIndex === null ? undefined : getChoiceText(question, selectedIndex)}
        showsReadings={showsReadings}
      />
      {!isCorrect && (
        <AnswerRow
          isCorrect
          label={t('study.rightAnswer')}
          choice={getChoiceText(question, answerIndex)}
          showsReadings={showsReadings}
        />
      )}
      <QuestionExplanation question={question} chipTone="info" />
    </Column>
  );
}

interface AnswerRowProps {
  isCorrect: boolean;
  label: string;
  choice: AnnotatedText | undefined;
  showsReadings: boolean;
}

function AnswerRow({ isCorrect, label, choice, showsReadings }: AnswerRowProps) {
  const tone = isCorrect ? 'success' : 'danger';
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Row gap="md" style={[styles.row, { backgroundColor }]}>
      <Icon name={isCorrect ? 'check-circle' : 'close-circle'} tone={tone} />
      <Column fill>
        <AppText variant="caption" weight="bold" tone={tone}>
          {label}
        </AppText>
        {choice !== undefined && <RubyText text={choice} variant="choice" showsReadings={showsReadings} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.button },
});
