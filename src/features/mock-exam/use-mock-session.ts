import type { MockSession } from '@/domain/mock-session';
import { useDocument } from '@/hooks/use-document';

export function useMockSession(sessionId: string): MockSession {
  const session = useDocument('mockSessions').find(({ id }) => id === sessionId);
  if (!session) throw new Error(`No stored mock session has sessionId ${sessionId}`);
  return session;
}
