import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from './device-reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('the channel exists before the permission prompt', async () => {
  let hasChannel = false;
  Notifications.setNotificationChannelAsync.mockImplementation(() => Promise.resolve().then(() => (hasChannel = true)));
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({ status: hasChannel ? 'granted' : 'denied' }));

  expect(await createDeviceReminders().requestPermission()).toBe('granted');
});

test('notifications disabled on Android are denied although granted is true', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await createDeviceReminders().getPermission()).toBe('denied');
});

test('a reminder has a date trigger for 20:00 local time and a date identifier', async () => {
  const content = { title: 'Title', body: 'Body' };
  await createDeviceReminders().schedule('2027-01-09', content);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-2027-01-09',
    content,
    trigger: { type: 'date', date: new Date('2027-01-09T20:00:00+09:00'), channelId: 'reminders' },
  });
});

test('cancel uses the identifier of the date', async () => {
  await createDeviceReminders().cancel('2027-01-09');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-2027-01-09');
});
