import type { components } from '@/api/schema';
import type { ApiConnection } from '@/services/types';

type ReportRequest = components['schemas']['ReportRequest'];

export const SERVER_BEHAVIORS = ['ok', 'delay', 'drop', '500', '400', 'login-page'] as const;

export interface FakeServer extends Required<ApiConnection> {
  behavior: (typeof SERVER_BEHAVIORS)[number];
  /** The response delay of the `delay` behavior. */
  delayMs: number;
  requestCount: number;
  reports: Map<string, ReportRequest>;
}

/** An in-memory implementation of `POST /reports`. */
export function createFakeServer(): FakeServer {
  const server: FakeServer = {
    baseUrl: 'http://localhost',
    behavior: 'ok',
    delayMs: 15_000,
    requestCount: 0,
    reports: new Map(),
    async fetch(request) {
      server.requestCount += 1;
      if (server.behavior === 'drop') throw new TypeError('Network request failed');
      if (server.behavior === 'login-page') return new Response('<html>Wi-Fi login</html>', { status: 200 });
      if (server.behavior === '500')
        return createJsonResponse(500, { code: 'internal_error', message: 'internal error' });
      if (server.behavior === '400')
        return createJsonResponse(400, { code: 'invalid_field', message: 'note is invalid' });

      const report = (await request.json()) as ReportRequest;
      const isKnown = server.reports.has(report.id);
      if (!isKnown) server.reports.set(report.id, report);
      if (server.behavior === 'delay') await waitUnlessAborted(server.delayMs, request.signal);
      return createJsonResponse(isKnown ? 200 : 201, { id: report.id });
    },
  };
  return server;
}

function createJsonResponse(status: number, body: components['schemas']['ReportReceipt' | 'ErrorResponse']): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}
