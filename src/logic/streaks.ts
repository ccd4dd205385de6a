import { getEpochDay, type LocalDate } from './dates';

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
  lastActiveDate: LocalDate | null;
}

export function calculateStreaks(activeDates: ReadonlySet<LocalDate>, today: LocalDate): Streaks {
  const sortedDates = [...activeDates].sort();
  let runLength = 0;
  let longestStreak = 0;
  let lastActiveDay = -Infinity;
  for (const date of sortedDates) {
    const epochDay = getEpochDay(date);
    runLength = epochDay === lastActiveDay + 1 ? runLength + 1 : 1;
    longestStreak = Math.max(longestStreak, runLength);
    lastActiveDay = epochDay;
  }
  // lastActiveDay can be later than `today` after a westward time zone change.
  const isRunCurrent = lastActiveDay >= getEpochDay(today) - 1;
  return {
    currentStreak: isRunCurrent ? runLength : 0,
    longestStreak,
    lastActiveDate: sortedDates.at(-1) ?? null,
  };
}
