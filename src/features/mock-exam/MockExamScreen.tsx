import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { MockResultView } from './components/MockResultView';
import { MockRunView } from './components/MockRunView';
import { useMockSession } from './use-mock-session';

/** Follows the stored session, so submitting and expiring both lead to the result. */
export function MockExamScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const session = useMockSession(route.params.sessionId);
  const [wasRunningOnMount] = useState(session.state === 'running');
  return session.state === 'running' ? (
    <MockRunView session={session} />
  ) : (
    <MockResultView session={session} isNewResult={wasRunningOnMount} />
  );
}
