import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { findSupportedTimeZone } from './timeZones';

/** A calendar date without a time zone, formatted as `YYYY-MM-DD`. It sorts as a string. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

// Constructing an Intl.DateTimeFormat is far slower than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      // A newer phone can choose a zone that this one lacks. Undefined selects the device's zone.
      timeZone: findSupportedTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormatter(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return getDay(parseISO(date));
}

/** Formats `date` with a date-fns `pattern`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns, for example, "2 Dec". */
export function formatShortDate(date: LocalDate): string {
  return formatLocalDate(date, 'd MMM');
}

/** Returns, for example, "2 Dec 2026". */
export function formatShortDateWithYear(date: LocalDate): string {
  return formatLocalDate(date, 'd MMM yyyy');
}

/** Returns "Today", "Yesterday" or the full date, with the year only if it differs from `today`. */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(date, today);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isSameYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
