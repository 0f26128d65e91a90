import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';

const VOICE_LIST_STALE_TIME_MS = 60_000;

/** Undefined until the speech engine has listed its voices. */
export function useHasJapaneseVoice(): boolean | undefined {
  const { speech } = useServices();
  return useQuery({
    queryKey: ['hasJapaneseVoice'],
    queryFn: () => speech.hasJapaneseVoice(),
    staleTime: VOICE_LIST_STALE_TIME_MS,
  }).data;
}
