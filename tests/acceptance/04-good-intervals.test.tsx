import { launchOnboardedApp, tapButtons } from '../support/app-driver';
import { gradeCards, readReviewState } from '../support/study-steps';

test('Good three times on a new term gives intervals of 1, 6 and 15 days at easiness 2.5', async () => {
  await launchOnboardedApp();
  await tapButtons('5S', 'Flashcards');

  for (const intervalDays of [1, 6, 15]) {
    await gradeCards('Good', 8);
    expect(await readReviewState('T-052')).toMatchObject({ intervalDays, easiness: 2.5 });
    await tapButtons('Next round');
  }
});
