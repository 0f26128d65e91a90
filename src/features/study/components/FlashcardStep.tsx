import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SaveErrorNotice } from '@/components/Notice';
import { ScreenBody, ScreenFooter } from '@/components/Screen';
import { Row } from '@/components/Stack';
import type { Term } from '@/domain/items';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import type { Round } from '../use-round';
import { Flashcard } from './Flashcard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { UndoButton } from './UndoButton';

export function FlashcardStep({ term, round }: { term: Term; round: Round }) {
  const { t } = useTranslation();
  const scrollRef = useScrollReset(term.id);
  const hasLargeText = useHasLargeText();
  const { isFlipped } = round.state;
  return (
    <>
      <ScreenBody ref={scrollRef} contentContainerStyle={styles.body}>
        <Flashcard term={term} isFlipped={isFlipped} onFlip={round.flipCard} />
      </ScreenBody>
      <ScreenFooter>
        {round.hasSaveError && <SaveErrorNotice />}
        <Row spaced style={styles.promptRow}>
          {!hasLargeText && (
            <AppText variant="label" tone="muted">
              {isFlipped ? t('study.gradePrompt') : t('study.recallPrompt')}
            </AppText>
          )}
          <UndoButton round={round} />
        </Row>
        {isFlipped ? (
          <GradeButtons onGrade={(grade) => round.gradeTerm(term, grade)} />
        ) : (
          <Button label={t('study.showAnswer')} style={styles.flipButton} onPress={round.flipCard} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  promptRow: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -SPACING.sm },
  flipButton: { minHeight: GRADE_BUTTON_HEIGHT },
});
