import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** An instant, in milliseconds since the Unix epoch. */
export type Timestamp = number;

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listConsecutiveDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => addLocalDays(startDate, dayOffset));
}
