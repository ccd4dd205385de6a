import { addLocalDays, getEpochDay, type LocalDate } from '@/logic/dates';
import type { RecordOf } from '@/logic/records';

/** Returns the dates whose challenge is complete. A challenge award's sourceId is its date. */
export function listCompletedDates(awards: readonly RecordOf<'xpAward'>[]): LocalDate[] {
  return awards.filter((award) => award.sourceType === 'challenge').map((award) => award.sourceId);
}

/**
 * Returns every date from `today` back to `joinDate`, newest first. A time zone change can put a
 * completed date outside that range, so the range is widened to include all of `completedDates`.
 */
export function listArchiveDates(
  joinDate: LocalDate,
  today: LocalDate,
  completedDates: readonly LocalDate[],
): LocalDate[] {
  const firstDate = [joinDate, ...completedDates].reduce((a, b) => (a < b ? a : b), today);
  const lastDate = completedDates.reduce((a, b) => (a > b ? a : b), today);
  const dayCount = getEpochDay(lastDate) - getEpochDay(firstDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(lastDate, -dayIndex));
}
