import { getReminderTime } from '@/domain/reminder-time';

import { launchOnboardedApp, openTab, relaunchApp, services, tapButtons, tapRole } from '../support/app-driver';
import { getTimestamp } from '../support/fixtures';
import { gradeCards } from '../support/study-steps';

const getNextReminderTime = () => getReminderTime([...services.reminders.scheduled.keys()][0]);

beforeEach(async () => {
  await launchOnboardedApp();
  await openTab('Settings');
  await tapRole('switch', 'Reminder at 20:00');
});

test('with no study today, a notification is scheduled for 20:00', () => {
  expect(getNextReminderTime()).toEqual(new Date('2027-01-08T20:00:00+09:00'));
});

test('one card at 19:00 on another day cancels that day’s notification', async () => {
  await relaunchApp(getTimestamp(1, 19));
  await tapButtons('Learn new items');

  await gradeCards('Good');

  expect(getNextReminderTime()).toEqual(new Date('2027-01-10T20:00:00+09:00'));
});
