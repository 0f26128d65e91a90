import { expect, test } from '@playwright/test';

import { QUESTIONS } from '@/content/catalog';
import { createMockSession } from '@/domain/mock-session';

import { AppPage } from './support/app-page';
import { blockExternalRequests } from './support/block-network';

test('a whole offline mock survives a reload and ends in mistakes practice', async ({ page }) => {
  const attemptedRequests = await blockExternalRequests(page);
  const app = new AppPage(page, 'en');
  await app.launchWith(app.createSample('new'));
  await app.openTab('MockStart');
  await app.tapControl('Start');

  for (let questionNumber = 1; questionNumber <= 30; questionNumber += 1) {
    if (questionNumber === 16) {
      await page.reload();
      await app.tapControl('Mock exam running');
    }
    await app.expectText(`Question ${questionNumber}/30`);
    if (questionNumber < 30) await app.answerMockQuestion(questionNumber <= 27);
    await app.tapControl(questionNumber < 30 ? 'Next' : 'Finish');
  }
  await app.tapControl('Submit');
  await app.tapControl('Submit now');
  await app.expectText('27/30');

  await app.tapControl('Practise the 3 I missed');
  const practisedIds = [];
  while (practisedIds.length < 3) {
    practisedIds.push((await app.findDisplayedQuestion()).id);
    await app.answerQuestion(true);
    await app.tapControl('Next');
  }

  const [{ questionIds }] = await app.readDocument('mockSessions');
  expect(practisedIds.toSorted()).toEqual(questionIds.slice(27).toSorted());
  expect(attemptedRequests).toEqual([]);
});

test('a double tap on a navigator cell does not select the choice behind the sheet', async ({ page }) => {
  const app = new AppPage(page, 'en');
  const questionIds = QUESTIONS.filter(({ type }) => type === 'tf')
    .slice(0, 30)
    .map(({ id }) => id);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await app.launchWith({
    ...app.createSample('new'),
    mockSessions: [createMockSession('id', questionIds, Date.now())],
  });
  await app.tapControl('Mock exam running');
  await app.tapControl('All questions');
  // With timers paused, a slow machine cannot extend the gap between the taps past the timeout.
  await page.clock.pauseAt(Date.now() + 10_000);
  const { x, y } = await app.findControl('26').boundingBox();

  await page.mouse.click(x + 20, y + 20);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();

  await app.expectText('Question 26/30');
  expect((await app.readDocument('mockSessions'))[0].answers).toEqual(Array(30).fill(null));
});
