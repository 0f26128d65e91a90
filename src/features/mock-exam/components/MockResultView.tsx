import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { MockSession } from '@/domain/mock-session';
import { useStartRound } from '@/hooks/use-start-round';

import { calculateOutcome, listEntries } from '../mock-scoring';
import { ChapterScoreChart } from './ChapterScoreChart';
import { Confetti } from './Confetti';
import { ScoreCard } from './ScoreCard';

export function MockResultView({ session, isNewResult }: { session: MockSession; isNewResult: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRound = useStartRound();
  const missedIds = listEntries(session)
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ question }) => question.id);

  return (
    <Screen padsBottomInset={missedIds.length === 0}>
      <TopBar title={t('result.title')} />
      <ScreenBody>
        <ScoreCard session={session} />
        <Button
          tone="plain"
          icon="format-list-checks"
          label={t('result.reviewAnswers')}
          onPress={() => navigation.navigate('MockAnswers', { sessionId: session.id })}
        />
        <Heading title={t('result.byChapter')} />
        <ChapterScoreChart perChapter={session.perChapter} />
      </ScreenBody>
      {missedIds.length > 0 && (
        <ScreenFooter>
          <Button
            label={t('result.practiseMissed', { count: missedIds.length })}
            onPress={() => startRound({ kind: 'list', itemIds: missedIds })}
          />
        </ScreenFooter>
      )}
      {isNewResult && calculateOutcome(session.score).isPass && <Confetti />}
    </Screen>
  );
}
