import {
  queryOptions,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { uploadReport } from '@/api/upload-report';
import { useOnResume } from '@/hooks/use-on-resume';
import { useServices } from '@/hooks/use-services';
import type { NetworkService } from '@/services/types';
import type { Documents } from '@/storage/documents';

import { applyUploadOutcome } from './report-queue';

type QueueTransform = (reports: Documents['reports']) => Documents['reports'];

const ONLINE_QUERY_KEY = ['isOnline'];
const FLUSH_ID = 'flushReports';

function createOnlineQuery(network: NetworkService) {
  return queryOptions({ queryKey: ONLINE_QUERY_KEY, queryFn: () => network.isOnline() });
}

/** Undefined until the device has reported its network state. */
export function useIsOnline(): boolean | undefined {
  return useQuery(createOnlineQuery(useServices().network)).data;
}

export function useIsFlushing(): boolean {
  return useIsMutating({ mutationKey: [FLUSH_ID] }) > 0;
}

/** Returns a function that uploads each queued report once. Flushes run one at a time and stop when offline. */
function useFlushReports(): () => void {
  const { store, api, network } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [FLUSH_ID],
    scope: { id: FLUSH_ID },
    async mutationFn() {
      const queuedReports = (await store.read('reports')).filter(({ status }) => status === 'queued');
      for (const report of queuedReports) {
        if (!(await queryClient.fetchQuery(createOnlineQuery(network)))) return;
        const outcome = await uploadReport(api, report);
        await store.update('reports', (reports) => applyUploadOutcome(reports, report.id, outcome));
      }
    },
  }).mutate;
}

/** Stores a change that queues a report, then starts a flush without waiting for it. */
export function useEnqueueReport(): UseMutationResult<void, Error, QueueTransform> {
  const { store } = useServices();
  const flushReports = useFlushReports();
  return useMutation({
    mutationFn: (transform: QueueTransform) => store.update('reports', transform),
    onSuccess: () => flushReports(),
  });
}

/** Flushes the queue on launch and on each transition from offline to online. */
export function useReportSync(): void {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const flushReports = useFlushReports();

  useEffect(
    () => network.subscribe((value) => queryClient.setQueryData(ONLINE_QUERY_KEY, value)),
    [network, queryClient],
  );
  // A suspended app receives no network events.
  useOnResume(() => void queryClient.invalidateQueries({ queryKey: ONLINE_QUERY_KEY }));
  useEffect(() => {
    if (isOnline) flushReports();
  }, [isOnline, flushReports]);
}
