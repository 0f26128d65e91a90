import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { TopBar } from '@/components/TopBar';
import type { RoundSource } from '@/domain/round';
import { useFurigana } from '@/features/questions/use-furigana';

import { FlashcardStep } from './components/FlashcardStep';
import { QuestionStep } from './components/QuestionStep';
import { RoundSummary } from './components/RoundSummary';
import { useRound } from './use-round';

export function StudyScreen({ route }: StaticScreenProps<{ source: RoundSource }>) {
  const { source } = route.params;
  const { t } = useTranslation();
  const round = useRound(source);
  const furigana = useFurigana();
  const { items, itemIndex } = round.state;
  const item = items[itemIndex];

  if (items.length === 0) {
    return (
      <Screen padsBottomInset>
        <TopBar exitKind="close" />
        <EmptyState pose="idle" title={t('review.allCaughtUp')} />
      </Screen>
    );
  }

  if (!item) return <RoundSummary source={source} round={round} />;

  return (
    <Screen>
      <TopBar exitKind="close">
        <Column fill>
          <ProgressBar ratio={(itemIndex + 1) / items.length} height={14} />
        </Column>
        <AppText variant="label" tone="muted" style={styles.counter}>{`${itemIndex + 1}/${items.length}`}</AppText>
      </TopBar>
      {item.type === 'term' ? (
        <FlashcardStep term={item} round={round} />
      ) : (
        <QuestionStep question={item} round={round} furigana={furigana} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ counter: { minWidth: 44, textAlign: 'right' } });
