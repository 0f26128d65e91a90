import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChapterChip } from '@/components/ChapterChip';
import { SaveErrorNotice } from '@/components/Notice';
import { ScreenBody, ScreenFooter } from '@/components/Screen';
import { Row } from '@/components/Stack';
import type { Question } from '@/domain/items';
import { FuriganaToggle } from '@/features/questions/FuriganaToggle';
import { QuestionView } from '@/features/questions/QuestionView';
import type { FuriganaState } from '@/features/questions/use-furigana';
import { ReportButton } from '@/features/reports/ReportButton';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { useIsMotionReduced } from '@/theme/ThemeProvider';

import type { Round } from '../use-round';
import { FeedbackPanel } from './FeedbackPanel';
import { UndoButton } from './UndoButton';

interface QuestionStepProps {
  question: Question;
  round: Round;
  furigana: FuriganaState;
}

export function QuestionStep({ question, round, furigana }: QuestionStepProps) {
  const { t } = useTranslation();
  const scrollRef = useScrollReset(question.id);
  const isMotionReduced = useIsMotionReduced();
  const hasLargeText = useHasLargeText();
  const { seed, results, itemIndex } = round.state;
  const result = results[itemIndex];

  return (
    <>
      <ScreenBody ref={scrollRef} contentContainerStyle={styles.body}>
        <Row spaced wrap={hasLargeText} gap="xs">
          <ChapterChip chapterId={question.chapterId} />
          <Row gap="xs">
            <ReportButton itemId={question.id} />
            <FuriganaToggle {...furigana} />
          </Row>
        </Row>
        <QuestionView
          question={question}
          seed={seed}
          mode="practice"
          selectedIndex={result?.choiceIndex ?? null}
          showsReadings={furigana.isOn}
          onSelect={(choiceIndex) => round.answerQuestion(question, choiceIndex)}
        />
        {result && (
          <FeedbackPanel
            question={question}
            isCorrect={result.isCorrect}
            onLayout={({ nativeEvent }) =>
              scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced })
            }
          />
        )}
      </ScreenBody>
      {result ? (
        <ScreenFooter tone={result.isCorrect ? 'success' : 'danger'}>
          <Button
            label={t('common.next')}
            tone={result.isCorrect ? 'primary' : 'destructive'}
            onPress={round.showNextItem}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          {round.hasSaveError && <SaveErrorNotice />}
          <UndoButton round={round} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: 0, paddingBottom: 0 } });
