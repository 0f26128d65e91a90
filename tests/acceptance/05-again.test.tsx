import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, openTab, relaunchApp, tapButtons } from '../support/app-driver';
import { getTimestamp, studyItems, TOMORROW } from '../support/fixtures';
import { gradeCards, readReviewState } from '../support/study-steps';

beforeEach(async () => {
  await launchOnboardedApp({ progress: studyItems(['T-031']) });
  await openTab('Review');
  await tapButtons('Start review');
  await gradeCards('Again');
});

test('Again on a due item makes it due tomorrow with 0 repetitions', async () => {
  expect(await readReviewState('T-031')).toMatchObject({ dueDate: TOMORROW, repetitions: 0 });
});

test('the item reappears in Review the next day', async () => {
  await relaunchApp(getTimestamp(1));
  await openTab('Review');

  expect(screen.getByTestId('due-item')).toHaveTextContent(/幅木/);
});
