import { SORTING_CHOICES, type SortingChoice } from '@/data/practice';
import { sortBy } from '@/logic/collections';
import type { LocalDate } from '@/logic/dates';
import { formatCount } from '@/logic/formatting';
import { calculateMean, calculateSum } from '@/logic/numbers';
import { getDistressChange, type RatingChange } from '@/logic/ratings';
import type { RecordOf } from '@/logic/records';

export interface DecisionTotals {
  choiceCounts: { choice: SortingChoice; count: number }[];
  /** Excludes `undecided`. */
  decisionCount: number;
}

export interface DistressRating extends RatingChange {
  entryDate: LocalDate;
  createdAt: string;
}

export function calculateDecisionTotals(
  sessions: readonly RecordOf<'sortingSession'>[],
): DecisionTotals {
  const choiceCounts = SORTING_CHOICES.filter((choice) => choice !== 'undecided').map((choice) => ({
    choice,
    count: calculateSum(sessions.map((session) => session[`${choice}Count`])),
  }));
  return { choiceCounts, decisionCount: calculateSum(choiceCounts.map(({ count }) => count)) };
}

/** Returns the pauses whose item was left, newest first. */
export function listLeftItems(
  pauses: readonly RecordOf<'acquiringPause'>[],
): RecordOf<'acquiringPause'>[] {
  const leftItems = pauses.filter(({ choice }) => choice === 'left');
  return sortBy(leftItems, ({ createdAt }) => createdAt, 'descending');
}

export function describePauses(pauseCount: number, leftCount: number): string {
  const pauses = `You paused ${pauseCount === 1 ? 'once' : formatCount(pauseCount, 'time')}`;
  return leftCount === 0
    ? `${pauses} before choosing. The pause is the skill, whatever you decide.`
    : `${pauses} and left ${formatCount(leftCount, 'thing')} in the shop.`;
}

/** Returns the ratings of sorting sessions and hands-on exercises, oldest first. */
export function listDistressRatings(
  sessions: readonly RecordOf<'sortingSession'>[],
  entries: readonly RecordOf<'journalEntry'>[],
): DistressRating[] {
  const sessionRatings = sessions.map(
    ({ distressBefore, distressAfter, entryDate, createdAt }) => ({
      before: distressBefore,
      after: distressAfter,
      entryDate,
      createdAt,
    }),
  );
  const exerciseRatings = entries.flatMap(({ answers, entryDate, createdAt }) => {
    const change = getDistressChange(answers);
    return change ? { ...change, entryDate, createdAt } : [];
  });
  return sortBy([...sessionRatings, ...exerciseRatings], ({ createdAt }) => createdAt);
}

/** `ratings` must not be empty. */
export function describeDistress(ratings: readonly RatingChange[]): string {
  const before = Math.round(calculateMean(ratings.map((rating) => rating.before)));
  const after = Math.round(calculateMean(ratings.map((rating) => rating.after)));
  const subject =
    ratings.length === 1
      ? 'In your first practice, your unease'
      : `In your last ${ratings.length} practices, your average unease`;

  if (after < before) return `${subject} fell from ${before} to ${after} out of 100.`;
  if (after > before) {
    return `${subject} rose from ${before} to ${after} out of 100. An easier spot may help next time.`;
  }
  return `${subject} stayed at ${before} out of 100, and you stayed with it.`;
}
