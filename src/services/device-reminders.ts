import * as Notifications from 'expo-notifications';

import type { LocalDate } from '@/domain/local-date';
import { getReminderTime } from '@/domain/reminder-time';

import { APP_NAME } from './app-identity';
import type { ReminderPermission, ReminderService } from './types';

const CHANNEL_ID = 'reminders';

function getIdentifier(date: LocalDate): string {
  return `reminder-${date}`;
}

/** Android reports `granted: true` for disabled notifications, so only `status` is reliable. */
function toPermission({ status }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  return status === 'granted' ? 'granted' : 'denied';
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: APP_NAME,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createDeviceReminders(): ReminderService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async schedule(date, message) {
      // Settings restored from a backup can have reminders on before any channel exists.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: getIdentifier(date),
        content: message,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: getReminderTime(date),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (date) => Notifications.cancelScheduledNotificationAsync(getIdentifier(date)),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    subscribeToOpen(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
