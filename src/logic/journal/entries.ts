import { findExercise, RATING_KEYS } from '@/data/modules';
import { sortBy } from '@/logic/collections';
import { listQuestions } from '@/logic/learn/exercises';
import { parseRating } from '@/logic/ratings';
import type { RecordOf } from '@/logic/records';

export type JournalEntry = RecordOf<'journalEntry'>;

export type EntryTimestamps = Pick<JournalEntry, 'entryDate' | 'createdAt'>;

export interface EntryAnswer {
  answerKey: string;
  question: string;
  answer: string;
  /** The numeric value of `answer` if the question is a rating. */
  rating: number | null;
}

const RATING_ANSWER_KEYS = new Set<string>(Object.values(RATING_KEYS));

/** Orders by `entryDate`, then `createdAt`; the two can disagree after a time zone change. */
export function sortNewestFirst<Entry extends EntryTimestamps>(entries: readonly Entry[]): Entry[] {
  const entriesByTime = sortBy(entries, (entry) => entry.createdAt, 'descending');
  return sortBy(entriesByTime, (entry) => entry.entryDate, 'descending');
}

export function findLatestEntry(
  entries: readonly JournalEntry[],
  exerciseId: string,
): JournalEntry | undefined {
  return sortNewestFirst(entries.filter((entry) => entry.exerciseId === exerciseId))[0];
}

/** Returns answers in question order. An answer whose question no longer exists comes last. */
export function listEntryAnswers({ exerciseId, answers }: JournalEntry): EntryAnswer[] {
  const questionsByKey = new Map(
    listQuestions(findExercise(exerciseId)).map(({ answerKey, question }) => [answerKey, question]),
  );
  const answerKeys = new Set([...questionsByKey.keys(), ...Object.keys(answers)]);
  return Array.from(answerKeys, (answerKey) => ({
    answerKey,
    question: questionsByKey.get(answerKey) ?? answerKey.replaceAll('_', ' '),
    answer: answers[answerKey] ?? '',
    rating: RATING_ANSWER_KEYS.has(answerKey) ? parseRating(answers[answerKey]) : null,
  })).filter(({ answer }) => answer !== '');
}

/** Returns all that the member typed in an entry: the answers other than ratings, then `text`. */
export function listEntryTexts({ answers, text }: JournalEntry): string[] {
  const textAnswers = Object.entries(answers)
    .filter(([answerKey]) => !RATING_ANSWER_KEYS.has(answerKey))
    .map(([, answer]) => answer);
  return text ? [...textAnswers, text] : textAnswers;
}
