import createClient from 'openapi-fetch';

import type { MistakeReport, UploadOutcome } from '@/domain/mistake-report';
import type { ApiConnection } from '@/services/types';

import type { paths } from './schema';

const UPLOAD_TIMEOUT_MS = 10_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Sends `report` once. Never rejects: a timeout or a network failure is `retryable`. */
export async function uploadReport(connection: ApiConnection, report: MistakeReport): Promise<UploadOutcome> {
  const { id, itemId, category, note, lang, appVersion, createdAt } = report;
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    const { data, response } = await createClient<paths>(connection).POST('/reports', {
      body: { id, itemId, category, note, lang, appVersion, createdAt: new Date(createdAt).toISOString() },
      signal: controller.signal,
    });
    return classifyResponse(response.status, data?.id === id);
  } catch {
    return 'retryable';
  } finally {
    clearTimeout(timeoutId);
  }
}

/** A captive portal also answers 200, so `accepted` requires the report's ID in the body. */
function classifyResponse(status: number, hasMatchingId: boolean): UploadOutcome {
  if ((status === 200 || status === 201) && hasMatchingId) return 'accepted';
  const isClientError = status >= 400 && status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status) ? 'rejected' : 'retryable';
}
