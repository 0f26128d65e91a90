import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip, ChipButton } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { TopBar } from '@/components/TopBar';
import { MOCK_QUESTION_COUNT } from '@/domain/mock-session';
import { AnswerReview } from '@/features/questions/AnswerReview';
import { FuriganaToggle } from '@/features/questions/FuriganaToggle';
import { useFurigana } from '@/features/questions/use-furigana';
import { ReportButton } from '@/features/reports/ReportButton';
import { SPACING } from '@/theme/tokens';

import { listEntries, type MockEntry } from './mock-scoring';
import { useMockSession } from './use-mock-session';

const FILTER_NAMES = ['all', 'wrong', 'flagged'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (entry: MockEntry) => boolean> = {
  all: () => true,
  wrong: ({ isCorrect }) => !isCorrect,
  flagged: ({ isFlagged }) => isFlagged,
};

export function MockAnswersScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { t } = useTranslation();
  const entries = listEntries(useMockSession(route.params.sessionId));
  const [activeFilter, setActiveFilter] = useState<FilterName>('all');
  const furigana = useFurigana();

  return (
    <Screen padsBottomInset>
      <TopBar>
        <Row fill spaced wrap>
          <AppText role="heading" variant="heading">
            {t('answers.title')}
          </AppText>
          <FuriganaToggle {...furigana} />
        </Row>
      </TopBar>
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={2}
        data={entries.filter(FILTERS[activeFilter])}
        keyExtractor={({ question }) => question.id}
        ListHeaderComponent={
          <Row role="radiogroup" wrap>
            {FILTER_NAMES.map((name) => (
              <ChipButton
                key={name}
                role="radio"
                aria-checked={name === activeFilter}
                tone={name === activeFilter ? 'primary' : 'muted'}
                label={`${t(`answers.${name}`)} (${entries.filter(FILTERS[name]).length})`}
                onPress={() => setActiveFilter(name)}
              />
            ))}
          </Row>
        }
        ListEmptyComponent={
          activeFilter === 'wrong' ? (
            <EmptyState pose="success" title={t('answers.noneWrong')} />
          ) : (
            <EmptyState pose="idle" title={t('answers.noneFlagged')} />
          )
        }
        renderItem={({ item }) => <AnswerCard entry={item} showsReadings={furigana.isOn} />}
      />
    </Screen>
  );
}

function AnswerCard({ entry, showsReadings }: { entry: MockEntry; showsReadings: boolean }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row style={styles.cardHeader}>
        <Row fill wrap>
          <AppText role="heading" variant="label" tone="muted">
            {t('mock.questionNumber', { number: entry.questionIndex + 1, total: MOCK_QUESTION_COUNT })}
          </AppText>
          {entry.isFlagged && <Chip icon="flag" tone="warning" label={t('mock.flagged')} />}
        </Row>
        <ReportButton itemId={entry.question.id} />
      </Row>
      <AnswerReview question={entry.question} selectedIndex={entry.selectedIndex} showsReadings={showsReadings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: SPACING.sm, marginBottom: SPACING.xs, paddingTop: SPACING.xs },
  cardHeader: { marginRight: -SPACING.md },
});
