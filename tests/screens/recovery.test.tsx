import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, readStoredDocument, services, tapButtons } from '../support/app-driver';
import { studyItems } from '../support/fixtures';

test('an unreadable value shows the recovery screen in the stored language', async () => {
  await AsyncStorage.setItem('ashiba.progress', '{');
  await launchOnboardedApp({ settings: { lang: 'id' } });

  expect(screen.getByText('Data tersimpan tidak bisa dibuka')).toBeOnTheScreen();
});

test('an unreadable value reaches the crash reporter', async () => {
  const captureException = jest.spyOn(services.crashReporter, 'captureException');
  await AsyncStorage.setItem('ashiba.progress', '{');
  await launchOnboardedApp();

  expect(captureException.mock.lastCall[0].message).toContain('ashiba.progress');
});

test('Try again opens the data after a transient read failure', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  await launchOnboardedApp({ progress: studyItems(['T-026']) });
  await tapButtons('Try again');

  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

test('Start over clears only the unreadable document', async () => {
  await AsyncStorage.setItem('ashiba.mockSessions', '{');
  await launchOnboardedApp({ progress: studyItems(['T-026']) });
  await tapButtons('Start over', 'Yes, start over');

  expect(await readStoredDocument('mockSessions')).toEqual([]);
  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

describe('a render error', () => {
  const error = new Error('Calendar failed');

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services.crashReporter, 'captureException');
    services.datePicker.Calendar = () => {
      throw error;
    };
    await launchOnboardedApp();
    await tapButtons('Set exam date');
  });

  test('reaches the crash reporter', () => {
    expect(services.crashReporter.captureException).toHaveBeenCalledWith(error);
  });

  test('offers a way back to Home', async () => {
    await tapButtons('Back to Home');

    expect(screen.getByText('Chapters')).toBeOnTheScreen();
  });
});
