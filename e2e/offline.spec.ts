import { expect, test } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { openReportSheet } from './scenarios/settings';
import { AppPage } from './support/app-page';
import { blockExternalRequests } from './support/block-network';

test('every screen works with no host reachable, and only a report upload is attempted', async ({ page }) => {
  test.slow();
  const attemptedRequests = await blockExternalRequests(page);
  const app = new AppPage(page, 'en');

  for (const runScenario of Object.values(SCENARIOS)) {
    await runScenario(app, async (stateName) => expect(attemptedRequests, stateName).toEqual([]));
  }
  await app.launchWith(app.createSample('new'));
  await openReportSheet(app);
  await app.tapControl('Send');

  await expect.poll(() => attemptedRequests).toEqual(['POST http://localhost:8080/reports']);
});
