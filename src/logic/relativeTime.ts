import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { countDaysBetween, formatShortDateWithYear, getLocalDate } from './dates';

/** Returns "Just now", "12 min ago", "3 h ago", "Yesterday", "4 days ago" or a short date. */
export function formatRelativeTime(instant: string, now: Date, timeZone: string): string {
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = differenceInHours(now, instant);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;

  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  const dayCount = countDaysBetween(date, today);
  if (hourCount < 24 || dayCount === 0) return `${hourCount} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return formatShortDateWithYear(date);
}
