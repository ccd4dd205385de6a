import { findExercise, RATING_KEYS } from '@/data/modules';
import type { LocalDate } from '@/logic/dates';
import { sortNewestFirst, type JournalEntry } from '@/logic/journal/entries';
import { parseRating } from '@/logic/ratings';

export interface BeliefRating {
  entryId: string;
  entryDate: LocalDate;
  rating: number;
}

/** Returns the ratings of `beliefId` from every exercise that rates it, newest first. */
export function listBeliefRatings(
  entries: readonly JournalEntry[],
  beliefId: string,
): BeliefRating[] {
  const beliefEntries = entries.filter(
    (entry) => findExercise(entry.exerciseId)?.beliefId === beliefId,
  );
  return sortNewestFirst(beliefEntries).flatMap(({ id, entryDate, answers }) => {
    const rating = parseRating(answers[RATING_KEYS.belief]);
    return rating === null ? [] : [{ entryId: id, entryDate, rating }];
  });
}
