import { setHours } from 'date-fns/setHours';

import { parseLocalDate, type LocalDate } from './local-date';

const REMINDER_HOUR = 20;

export function getReminderTime(date: LocalDate): Date {
  return setHours(parseLocalDate(date), REMINDER_HOUR);
}
