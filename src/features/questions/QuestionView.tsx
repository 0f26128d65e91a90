import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { RubyText } from '@/components/RubyText';
import { Column } from '@/components/Stack';
import type { Question } from '@/domain/items';
import { getChoiceOrder } from '@/domain/shuffle';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';

interface QuestionViewProps {
  question: Question;
  /** Fixes the display order of the choices. */
  seed: string;
  /** In `practice` a choice is final and marked at once; in `exam` it is changeable and unmarked. */
  mode: 'practice' | 'exam';
  selectedIndex: number | null;
  showsReadings: boolean;
  onSelect(choiceIndex: number): void;
}

export function QuestionView({ question, seed, mode, selectedIndex, showsReadings, onSelect }: QuestionViewProps) {
  const isMarked = mode === 'practice' && selectedIndex !== null;
  const isTrueFalse = question.type === 'tf';

  function getChoiceStatus(choiceIndex: number): ChoiceStatus {
    if (isMarked && choiceIndex === question.answerIndex) return 'correct';
    if (choiceIndex !== selectedIndex) return 'unselected';
    return isMarked ? 'incorrect' : 'selected';
  }

  return (
    <Column gap="md" style={styles.container}>
      {isTrueFalse ? (
        <Card style={styles.statement}>
          <RubyText text={question.stem} variant="statement" showsReadings={showsReadings} />
        </Card>
      ) : (
        <RubyText text={question.stem} variant="stem" showsReadings={showsReadings} />
      )}
      <Column role={mode === 'exam' ? 'radiogroup' : undefined} gap="sm" style={isTrueFalse && styles.choiceRow}>
        {getChoiceOrder(question, seed).map((choiceIndex, displayIndex) => (
          <ChoiceButton
            key={displayIndex}
            text={question.choices[choiceIndex] ?? ''}
            questionType={question.type}
            displayIndex={displayIndex}
            status={getChoiceStatus(choiceIndex)}
            isRadio={mode === 'exam'}
            disabled={isMarked}
            showsReadings={showsReadings}
            onPress={() => onSelect(choiceIndex)}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginTop: SPACING.xs },
  statement: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.sheet },
  choiceRow: { flexDirection: 'row', gap: SPACING.md },
});
