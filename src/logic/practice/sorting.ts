import { SORTING_CHOICES, type SortingChoice } from '@/data/practice';
import { formatCount } from '@/logic/formatting';
import { calculateSum } from '@/logic/numbers';

export type SortingCounts = Record<`${SortingChoice}Count`, number>;

export interface SortingDecision {
  choice: SortingChoice;
  decidedAtMs: number;
}

export const SORTING_STEPS = ['setup', 'distressBefore', 'sorting', 'distressAfter'] as const;

/** A SortingSession that has not been saved. */
export interface SortingDraft {
  step: (typeof SORTING_STEPS)[number];
  planStepId: string | null;
  /** 0 means no timer. */
  timerMinutes: number;
  /** Each rating is null until the member gives it. */
  distressBefore: number | null;
  distressAfter: number | null;
  decisions: SortingDecision[];
  startedAtMs: number;
  finishedAtMs: number;
}

export const INITIAL_SORTING_DRAFT: SortingDraft = {
  step: 'setup',
  planStepId: null,
  timerMinutes: 0,
  distressBefore: null,
  distressAfter: null,
  decisions: [],
  startedAtMs: 0,
  finishedAtMs: 0,
};

// Longer than the longest timer, so that a timed session without a tap keeps its duration.
const MAX_ACTIVE_INTERVAL_MS = 20 * 60_000;

export function countChoices(decisions: SortingDecision[]): SortingCounts {
  const counts = {
    keepCount: 0,
    giveAwayCount: 0,
    recycleCount: 0,
    discardCount: 0,
    undecidedCount: 0,
  };
  for (const { choice } of decisions) {
    counts[`${choice}Count`] += 1;
  }
  return counts;
}

export function countSortedItems(counts: SortingCounts): number {
  return calculateSum(SORTING_CHOICES.map((choice) => counts[`${choice}Count`]));
}

/** Sums the intervals between actions. An interval over 20 minutes is a break and is excluded. */
export function calculateDurationSeconds(draft: SortingDraft): number {
  const actionTimesMs = [
    ...draft.decisions.map(({ decidedAtMs }) => decidedAtMs),
    draft.finishedAtMs,
  ];
  let previousTimeMs = draft.startedAtMs;
  let durationMs = 0;
  for (const timeMs of actionTimesMs) {
    const intervalMs = timeMs - previousTimeMs;
    if (intervalMs > 0 && intervalMs <= MAX_ACTIVE_INTERVAL_MS) {
      durationMs += intervalMs;
    }
    previousTimeMs = timeMs;
  }
  return Math.round(durationMs / 1000);
}

export function formatSessionSummary(session: SortingCounts & { durationSeconds: number }): string {
  const minuteCount = Math.max(1, Math.round(session.durationSeconds / 60));
  const itemCount = countSortedItems(session);
  return itemCount === 0
    ? `${minuteCount} min of practice`
    : `${formatCount(itemCount, 'thing')} in ${minuteCount} min`;
}

/** Returns null on the first step. */
export function describeSortingDraft({ step, decisions }: SortingDraft): string | null {
  if (step === 'setup') return null;
  return decisions.length === 0
    ? 'You were just getting started.'
    : `You’ve sorted ${formatCount(decisions.length, 'thing')} so far.`;
}
