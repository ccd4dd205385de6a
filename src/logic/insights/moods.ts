import { groupBy, sortBy } from '@/logic/collections';
import type { LocalDate } from '@/logic/dates';
import { calculateMean } from '@/logic/numbers';
import type { RecordOf } from '@/logic/records';

export interface DailyMood {
  date: LocalDate;
  /** From 1 to 5, and fractional when the date has several entries. */
  meanMood: number;
}

export const MIN_TREND_DAY_COUNT = 3;
export const MAX_TREND_DAY_COUNT = 14;

// A smaller difference between the two halves of the trend is described as no change.
const MIN_MOOD_DIFFERENCE = 0.5;
const MAX_LOW_MOOD = 2;

/** Returns one mean per `entryDate`, oldest first. */
export function calculateDailyMoods(entries: readonly RecordOf<'journalEntry'>[]): DailyMood[] {
  const dailyMoods = Array.from(
    groupBy(entries, (entry) => entry.entryDate),
    ([date, dayEntries]) => ({ date, meanMood: calculateMean(dayEntries.map(({ mood }) => mood)) }),
  );
  return sortBy(dailyMoods, ({ date }) => date);
}

/** Returns true if each of the last MIN_TREND_DAY_COUNT days is at or below MAX_LOW_MOOD. */
export function isRecentMoodLow(dailyMoods: readonly DailyMood[]): boolean {
  return dailyMoods.slice(-MIN_TREND_DAY_COUNT).every(({ meanMood }) => meanMood <= MAX_LOW_MOOD);
}

/** Compares the later half of `dailyMoods` with the earlier half. Requires at least 3 days. */
export function describeMoodTrend(dailyMoods: readonly DailyMood[]): string {
  const moods = dailyMoods.map(({ meanMood }) => meanMood);
  const halfLength = Math.floor(moods.length / 2);
  const difference =
    calculateMean(moods.slice(-halfLength)) - calculateMean(moods.slice(0, halfLength));
  const period = `Over the last ${moods.length} days you recorded`;

  if (isRecentMoodLow(dailyMoods)) {
    return 'The last few days you recorded were hard ones. You don’t have to manage that alone.';
  }
  if (difference >= MIN_MOOD_DIFFERENCE) return `${period}, your mood has lifted.`;
  if (difference <= -MIN_MOOD_DIFFERENCE) {
    return `${period}, your mood has dipped. Go gently, and talk to someone if it stays low.`;
  }
  return `${period}, your mood has stayed about the same overall.`;
}
