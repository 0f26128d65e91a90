import { listConsecutiveDates, toLocalDate, type LocalDate, type Timestamp } from '@/domain/local-date';
import type { Progress } from '@/domain/progress';
import { getReminderTime } from '@/domain/reminder-time';
import type { AppServices } from '@/hooks/use-services';
import { MESSAGES } from '@/i18n/create-i18n';
import { updateSettings } from '@/storage/update-settings';

const REMINDER_DAY_COUNT = 7;

type ReminderDependencies = Pick<AppServices, 'store' | 'reminders' | 'getCurrentTime' | 'crashReporter'>;

/** Returns today to today + 6, without studied days and past instants. */
function listReminderDates(studyDays: Progress['studyDays'], now: Timestamp): LocalDate[] {
  return listConsecutiveDates(toLocalDate(now), REMINDER_DAY_COUNT).filter(
    (date) => !(date in studyDays) && getReminderTime(date).getTime() > now,
  );
}

/** Cancels and recreates every reminder, which also corrects a time-zone change. Never prompts for permission. */
export async function syncReminders({
  store,
  reminders,
  getCurrentTime,
  crashReporter,
}: ReminderDependencies): Promise<void> {
  const { reminderOn, notificationsDenied, lang } = await store.read('settings');
  const { studyDays } = await store.read('progress');
  const today = toLocalDate(getCurrentTime());
  // First, so that a later failure cannot leave a reminder on a studied day.
  if (today in studyDays) await reminders.cancel(today);

  const isGranted = (await reminders.getPermission()) === 'granted';
  if (reminderOn && !isGranted) await updateSettings(store, { reminderOn: false, notificationsDenied: true });
  if (notificationsDenied && isGranted) await updateSettings(store, { reminderOn, notificationsDenied: false });

  await reminders.cancelAll();
  if (!reminderOn || !isGranted) return;
  for (const date of listReminderDates(studyDays, getCurrentTime())) {
    await reminders.schedule(date, MESSAGES[lang].notification).catch(crashReporter.captureException);
  }
}

/** Stores the toggle's value. Turning it on prompts for permission, and a denial leaves it off. */
export async function setReminderEnabled(
  { store, reminders }: ReminderDependencies,
  isEnabled: boolean,
): Promise<void> {
  const notificationsDenied = isEnabled && (await reminders.requestPermission()) === 'denied';
  await updateSettings(store, { reminderOn: isEnabled && !notificationsDenied, notificationsDenied });
}
