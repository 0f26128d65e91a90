import { expect, test } from '@playwright/test';

import { AppPage } from './support/app-page';
import { blockExternalRequests } from './support/block-network';

test('a whole offline mock survives a reload and ends in mistakes practice', async ({ page }) => {
  const attemptedRequests = await blockExternalRequests(page);
  const app = new AppPage(page, 'en');
  await app.launchWith(app.createSample('new'));
  await app.openTab('MockStart');
  await app.tap('Start');

  for (let questionNumber = 1; questionNumber <= 30; questionNumber += 1) {
    if (questionNumber === 16) {
      await page.reload();
      await app.tap('Mock exam running');
    }
    await app.expectText(`Question ${questionNumber}/30`);
    if (questionNumber < 30) await app.answerMockQuestion(questionNumber <= 27);
    await app.tap(questionNumber < 30 ? 'Next' : 'Finish');
  }
  await app.tap('Submit');
  await app.tap('Submit now');
  await app.expectText('27/30');

  await app.tap('Practise the 3 I missed');
  const practisedIds = [];
  while (practisedIds.length < 3) {
    practisedIds.push((await app.findDisplayedQuestion()).id);
    await app.answerQuestion(true);
    await app.tap('Next');
  }

  const [{ questionIds }] = await app.readDocument('mockSessions');
  expect(practisedIds.toSorted()).toEqual(questionIds.slice(27).toSorted());
  expect(attemptedRequests).toEqual([]);
});
