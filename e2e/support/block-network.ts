import type { Page } from '@playwright/test';

import { APP_ORIGIN } from './base-config';

/** Makes everything but the app's own files unreachable. The returned array collects each attempted request. */
export async function blockExternalRequests(page: Page): Promise<string[]> {
  const attemptedRequests: string[] = [];
  await page.route(
    (url) => url.origin !== APP_ORIGIN,
    (route) => {
      attemptedRequests.push(`${route.request().method()} ${route.request().url()}`);
      return route.abort('internetdisconnected');
    },
  );
  return attemptedRequests;
}
