import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Mascot } from '@/components/Mascot';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import { RubyText } from '@/components/RubyText';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { selectRoundItems, type RoundSource } from '@/domain/round';
import { TermRow } from '@/features/terms/TermRow';
import { useLearnerState } from '@/hooks/use-learner-state';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { JAPANESE_LABELS } from '@/i18n/japanese-labels';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import type { Round } from '../use-round';
import { MissedQuestionRow } from './MissedQuestionRow';
import { RoundStatistics } from './RoundStatistics';
import { UndoButton } from './UndoButton';

export function RoundSummary({ source, round }: { source: RoundSource; round: Round }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGuarded = useTapGuard();
  const learner = useLearnerState();
  const { results, roundIndex } = round.state;
  const missedResults = results.filter(({ isCorrect }) => !isCorrect);
  const nextItems = selectRoundItems(source, learner, roundIndex + 1);
  const hasNextRound = nextItems.length > 0;

  return (
    <Screen>
      <ScreenBody>
        <Row style={styles.undoRow}>
          <UndoButton round={round} />
        </Row>
        <Column centered>
          <Mascot pose="success" size={156} />
          <RubyText text={JAPANESE_LABELS.roundComplete} variant="choice" tone="muted" centered />
          <AppText role="heading" variant="title" centered>
            {t('summary.title')}
          </AppText>
        </Column>
        <RoundStatistics
          learner={learner}
          correctCount={results.length - missedResults.length}
          itemCount={results.length}
        />
        {missedResults.length === 0 ? (
          <Notice tone="success" icon="check-circle" message={t('summary.noneMissed')} />
        ) : (
          <Heading title={t('summary.backTomorrow')} />
        )}
        <ListCard>
          {missedResults.map(({ item, choiceIndex }) =>
            item.type === 'term' ? (
              <TermRow key={item.id} term={item} />
            ) : (
              <MissedQuestionRow key={item.id} question={item} selectedIndex={choiceIndex} />
            ),
          )}
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        {round.hasSaveError && <SaveErrorNotice />}
        {hasNextRound && <Button label={t('summary.nextRound')} onPress={() => round.startNextRound(nextItems)} />}
        <Button
          label={t('summary.done')}
          tone={hasNextRound ? 'plain' : 'primary'}
          onPress={() => runGuarded(navigation.goBack)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  undoRow: { justifyContent: 'flex-end', minHeight: TOUCH_TARGET_SIZE, marginBottom: -SPACING.xl, zIndex: 1 },
});
