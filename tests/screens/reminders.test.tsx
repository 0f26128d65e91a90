import { screen } from '@testing-library/react-native';

import { vi } from '@/i18n/locales/vi';

import {
  getControl,
  launchOnboardedApp,
  openTab,
  relaunchApp,
  resumeApp,
  runEvent,
  services,
  tapButtons,
  tapRole,
} from '../support/app-driver';
import { getTimestamp, NOW, studyItems, TOMORROW } from '../support/fixtures';
import { gradeCards } from '../support/study-steps';

const REMINDER_ON = { settings: { reminderOn: true } };
const getScheduledDates = () => [...services.reminders.scheduled.keys()];

test('two launches at 21:00 schedule 6 reminders from tomorrow', async () => {
  jest.setSystemTime(getTimestamp(0, 21));
  await launchOnboardedApp(REMINDER_ON);
  await relaunchApp();

  expect(getScheduledDates()).toEqual([
    '2027-01-09',
    '2027-01-10',
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
  ]);
});

test('a relaunch after studying does not bring back today’s reminder', async () => {
  jest.setSystemTime(getTimestamp(0, 19));
  await launchOnboardedApp(REMINDER_ON);
  await tapButtons('Learn new items');
  await gradeCards('Good');
  await relaunchApp(getTimestamp(0, 19.5));

  expect(getScheduledDates()[0]).toBe(TOMORROW);
});

test('a launch at 00:30 uses the local date, although the UTC date was studied', async () => {
  jest.setSystemTime(getTimestamp(1, 0.5));
  await launchOnboardedApp({ ...REMINDER_ON, progress: studyItems(['T-026'], { now: NOW }) });

  expect(getScheduledDates()).toHaveLength(7);
});

test('a launch never prompts for permission', async () => {
  await launchOnboardedApp(REMINDER_ON);

  expect(services.reminders.promptCount).toBe(0);
});

test('a date that fails to schedule does not prevent the others', async () => {
  jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('Trigger date is in the past'));
  await launchOnboardedApp(REMINDER_ON);

  expect(getScheduledDates()).toHaveLength(6);
});

test('opening a notification shows Home', async () => {
  await launchOnboardedApp(REMINDER_ON);
  await tapButtons('Scaffolding');
  await runEvent(() => services.reminders.openNotification());

  expect(screen.getByText('Chapters')).toBeOnTheScreen();
});

describe('in Settings', () => {
  async function changePermission(permission) {
    services.reminders.permission = permission;
    await resumeApp();
  }

  beforeEach(async () => {
    await launchOnboardedApp(REMINDER_ON);
    await openTab('Settings');
  });

  test('opening a notification hides an open sheet', async () => {
    await tapButtons('Reset progress');
    await runEvent(() => services.reminders.openNotification());

    expect(screen.queryByText('Delete my progress', { includeHiddenElements: true })).toBeNull();
  });

  test('turning the reminder off cancels every notification', async () => {
    await tapRole('switch', 'Reminder at 20:00');

    expect(getScheduledDates()).toEqual([]);
  });

  test('a language change translates the scheduled notifications', async () => {
    await tapButtons('Language');
    await tapRole('radio', 'Tiếng Việt');

    expect(services.reminders.scheduled.get(TOMORROW)).toEqual(vi.notification);
  });

  test('a permission revoked in the background turns the toggle off with the hint', async () => {
    await changePermission('denied');

    expect(getControl('Reminder at 20:00', 'switch')).not.toBeChecked();
    expect(getControl('Open settings')).toBeOnTheScreen();
  });

  test('granting the permission again removes the hint', async () => {
    await changePermission('denied');
    await changePermission('granted');

    expect(screen.queryByText('Open settings')).toBeNull();
  });
});
