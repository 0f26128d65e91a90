import type { LocalDate } from '@/domain/local-date';
import type { ReminderMessage, ReminderPermission, ReminderService } from '@/services/types';

import { createEmitter } from './emitter';

export interface FakeReminders extends ReminderService {
  permission: ReminderPermission;
  promptCount: number;
  scheduled: Map<LocalDate, ReminderMessage>;
  openNotification(): void;
}

export function createFakeReminders(): FakeReminders {
  const openEvents = createEmitter<void>();
  const reminders: FakeReminders = {
    permission: 'granted',
    promptCount: 0,
    scheduled: new Map(),
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.promptCount += 1;
      return reminders.permission;
    },
    schedule: async (date, message) => void reminders.scheduled.set(date, message),
    cancel: async (date) => void reminders.scheduled.delete(date),
    cancelAll: async () => reminders.scheduled.clear(),
    subscribeToOpen: openEvents.subscribe,
    openNotification: openEvents.emit,
  };
  return reminders;
}
