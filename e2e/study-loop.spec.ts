import { expect, test } from '@playwright/test';

import { AppPage } from './support/app-page';
import { blockExternalRequests } from './support/block-network';

test('what a newcomer studies offline is in Review the next day', async ({ page, context }) => {
  await blockExternalRequests(page);
  const app = new AppPage(page, 'en');
  await app.launch();
  await context.setOffline(true);
  for (const label of ['I understand', 'Start', 'Scaffolding', 'Flashcards']) await app.tapControl(label);
  await app.gradeCard('good');
  await app.gradeCard('again');
  for (const mode of ['Quiz', '○× drill']) {
    await app.tapControl('Close');
    await app.tapControl(mode);
    await app.answerQuestion(false);
  }

  await context.setOffline(false);
  await app.launch({ days: '1' });
  await app.openTab('Review');

  await expect(page.getByTestId('due-item')).toHaveText([
    /^あしば足場/,
    /枠組/,
    /Quiz · Scaffolding/,
    /drill · Scaffolding/,
  ]);
});

test('due and exam dates keep their calendar day after a move from Jakarta to Tokyo', async ({ browser }) => {
  const jakarta = new AppPage(await browser.newPage({ timezoneId: 'Asia/Jakarta' }), 'en');
  await jakarta.page.clock.setSystemTime('2027-01-08T22:00:00+07:00');
  await jakarta.launchWith(jakarta.createSample('new'));
  for (const label of ['Set exam date', 'January 2027', '2027-01-29', 'Save date', 'Start today’s study'])
    await jakarta.tapControl(label);
  await jakarta.gradeCard('good');
  await jakarta.expectText('2/10');

  const storageState = await jakarta.page.context().storageState();
  const tokyo = new AppPage(await browser.newPage({ storageState }), 'en');
  await tokyo.page.clock.setSystemTime('2027-01-09T00:30:00+09:00');
  await tokyo.launch();

  await expect(tokyo.page.getByLabel('1 review due')).toBeVisible();
  await expect(tokyo.page.getByText('20 days to the exam')).toBeVisible();
});
