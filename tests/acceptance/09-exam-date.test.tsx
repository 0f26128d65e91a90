import { screen } from '@testing-library/react-native';

import { ITEMS } from '@/content/catalog';

import { launchOnboardedApp, readStoredDocument, tapButtons } from '../support/app-driver';
import { getIds, studyItems } from '../support/fixtures';

beforeEach(async () => {
  await launchOnboardedApp({ progress: studyItems(getIds(ITEMS.slice(0, -200))) });
  await tapButtons('Set exam date', 'January 2027');
});

test('an exam in 10 days with 200 unseen items plans 20 new items today', async () => {
  await tapButtons('2027-01-18', 'Save date');

  expect(screen.getByText('10 days to the exam')).toBeOnTheScreen();
  expect(screen.getByLabelText('20 new today')).toBeOnTheScreen();
});

test.each([
  ['yesterday', '2027-01-07'],
  ['today', '2027-01-08'],
])('%s is rejected', async (_name, date) => {
  await tapButtons(date, 'Save date');

  expect(screen.getByText('Choose a future date')).toBeOnTheScreen();
  expect((await readStoredDocument('settings')).examDate).toBeNull();
});
