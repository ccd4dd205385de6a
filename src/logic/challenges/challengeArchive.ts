import { getEpochDay, type LocalDate } from '@/logic/dates';
import type { RecordOf } from '@/logic/records';

/** Returns the dates whose challenge is complete. A challenge award's sourceId is its date. */
export function listCompletedDates(awards: readonly RecordOf<'xpAward'>[]): LocalDate[] {
  return awards.filter((award) => award.sourceType === 'challenge').map((award) => award.sourceId);
}

/**
 * Returns each day from `today` back to `joinDate` as an offset from `today`: 0, -1, -2 and so on.
 * A time zone change can put a completed date outside that range, which then widens to include it.
 */
export function listArchiveDayOffsets(
  joinDate: LocalDate,
  today: LocalDate,
  completedDates: readonly LocalDate[],
): number[] {
  const epochDays = [joinDate, today, ...completedDates].map(getEpochDay);
  const maxOffset = Math.max(...epochDays) - getEpochDay(today);
  const minOffset = Math.min(...epochDays) - getEpochDay(today);
  return Array.from({ length: maxOffset - minOffset + 1 }, (_, index) => maxOffset - index);
}
