import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipButton } from '@/components/Chip';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, ScreenBody } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { TopBar } from '@/components/TopBar';
import { MOCK_QUESTION_COUNT, type MockSession } from '@/domain/mock-session';
import { FuriganaToggle } from '@/features/questions/FuriganaToggle';
import { QuestionView } from '@/features/questions/QuestionView';
import { useFurigana } from '@/features/questions/use-furigana';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-layout-size';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { SPACING } from '@/theme/tokens';

import { isAnswered, listEntries } from '../mock-scoring';
import { useMockRun } from '../use-mock-run';
import { Countdown } from './Countdown';
import { MockRunFooter } from './MockRunFooter';
import { MockRunSheet } from './MockRunSheet';

export function MockRunView({ session }: { session: MockSession }) {
  const { t } = useTranslation();
  const entries = listEntries(session);
  const run = useMockRun(entries);
  const isNarrow = useIsNarrow();
  const furigana = useFurigana();
  const scrollRef = useScrollReset(String(run.entryIndex));
  const entry = entries[run.entryIndex];
  const answeredCount = entries.filter(isAnswered).length;
  const questionTitle = entry
    ? t('mock.questionNumber', { number: entry.questionIndex + 1, total: MOCK_QUESTION_COUNT })
    : null;
  useAnnouncement(questionTitle);

  return (
    <Screen>
      <TopBar exitKind="close">
        <Column centered style={styles.timer}>
          <Countdown session={session} />
        </Column>
        <TextButton tone="success" label={t('mock.submit')} onPress={() => run.showSheet({ name: 'submit' })} />
      </TopBar>
      <Column style={styles.progress}>
        <ProgressBar ratio={answeredCount / MOCK_QUESTION_COUNT} />
      </Column>
      {entry && (
        <ScreenBody ref={scrollRef} contentContainerStyle={styles.body}>
          <Row spaced wrap>
            <AppText role="heading" variant="label" tone="muted">
              {questionTitle}
            </AppText>
            <Row gap="xs">
              <FuriganaToggle {...furigana} />
              <ChipButton
                role="switch"
                aria-checked={entry.isFlagged}
                aria-label={t('mock.flag')}
                label={isNarrow ? undefined : t('mock.flagShort')}
                icon={entry.isFlagged ? 'flag' : 'flag-outline'}
                tone={entry.isFlagged ? 'accent' : 'muted'}
                onPress={() => run.toggleFlag(entry)}
              />
            </Row>
          </Row>
          <QuestionView
            question={entry.question}
            seed={session.id}
            mode="exam"
            selectedIndex={entry.selectedIndex}
            showsReadings={furigana.isOn}
            onSelect={(choiceIndex) => run.selectChoice(entry, choiceIndex)}
          />
        </ScreenBody>
      )}
      <MockRunFooter run={run} answeredCount={answeredCount} entryCount={entries.length} />
      {run.sheet && <MockRunSheet sheet={run.sheet} run={run} session={session} entries={entries} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1 },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  body: { gap: 0, paddingBottom: SPACING.xs },
});
