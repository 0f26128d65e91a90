import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { listUnseenItems } from '@/domain/exam-plan';
import type { LearnerState } from '@/domain/learner-state';
import { listMistakes } from '@/domain/review-queue';
import { useStartRound } from '@/hooks/use-start-round';
import type { Tone } from '@/theme/palette';

interface RoundButtonProps {
  learner: LearnerState;
  tone: Tone;
}

/** Starts the next unseen items, or leads to the mock exam once every item is seen. */
export function LearnMoreButton({ learner, tone }: RoundButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRound = useStartRound();
  return listUnseenItems(learner).length > 0 ? (
    <Button tone={tone} label={t('common.learnNew')} onPress={() => startRound({ kind: 'unseen' })} />
  ) : (
    <Button
      tone={tone}
      label={t('common.takeMock')}
      onPress={() => navigation.navigate('Tabs', { screen: 'MockStart' })}
    />
  );
}

/** Renders nothing when there are no mistakes. */
export function PractiseMistakesButton({ learner, tone }: RoundButtonProps) {
  const { t } = useTranslation();
  const startRound = useStartRound();
  const count = listMistakes(learner).length;
  if (count === 0) return null;
  return (
    <Button
      tone={tone}
      label={t('common.practiseMistakes', { count })}
      onPress={() => startRound({ kind: 'mistakes' })}
    />
  );
}
