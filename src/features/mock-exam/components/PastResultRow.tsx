import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Column, Row } from '@/components/Stack';
import type { MockSession } from '@/domain/mock-session';

import { useResultLabels } from '../use-result-labels';

export function PastResultRow({ session }: { session: MockSession }) {
  const navigation = useNavigation();
  const { score, timing, outcome } = useResultLabels(session);
  return (
    <PressableRow
      aria-label={`${score}, ${outcome.label}, ${timing}`}
      onPress={() => navigation.navigate('MockExam', { sessionId: session.id })}
    >
      <Row fill spaced wrap>
        <Column>
          <AppText variant="strong">{score}</AppText>
          <AppText variant="caption" tone="muted">
            {timing}
          </AppText>
        </Column>
        <Chip {...outcome} />
      </Row>
      <Icon name="chevron-right" />
    </PressableRow>
  );
}
