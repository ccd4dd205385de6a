import { z } from 'zod/v3';

import {
  OWN_PAUSE_QUESTIONS_EXERCISE_ID,
  PAUSE_QUESTIONS,
  type PauseQuestion,
} from '@/data/practice';
import { findLatestEntry, listEntryAnswers, type JournalEntry } from '@/logic/journal/entries';
import { createEmptyAnswers, MAX_ANSWER_LENGTH } from '@/logic/journal/entryForm';
import type { RecordOf } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

const MAX_ITEM_NAME_LENGTH = 80;
export const PAUSE_WAIT_MS = 60_000;

export type PauseChoice = RecordOf<'acquiringPause'>['choice'];

export type PauseStep =
  | { kind: 'itemName' | 'urgeBefore' | 'wait' | 'urgeAfter' | 'choice' }
  | ({ kind: 'question' } & PauseQuestion);

export const PAUSE_STEPS: [PauseStep, ...PauseStep[]] = [
  { kind: 'itemName' },
  { kind: 'urgeBefore' },
  ...PAUSE_QUESTIONS.map((question) => ({ kind: 'question' as const, ...question })),
  { kind: 'wait' },
  { kind: 'urgeAfter' },
  { kind: 'choice' },
];

/** A nullable field is null until the member answers its step. */
export const pauseSchema = z.object({
  stepIndex: z.number(),
  itemName: createTextSchema({
    minLength: 1,
    maxLength: MAX_ITEM_NAME_LENGTH,
    tooShortMessage: 'Give it a name. One word will do.',
  }),
  urgeBefore: z.number().nullable(),
  answers: z.record(z.string(), createTextSchema({ maxLength: MAX_ANSWER_LENGTH })),
  urgeAfter: z.number().nullable(),
  choice: z.enum(['left', 'acquired']).nullable(),
});

export type PauseValues = z.infer<typeof pauseSchema>;

export const INITIAL_PAUSE_VALUES: PauseValues = {
  stepIndex: 0,
  itemName: '',
  urgeBefore: null,
  answers: createEmptyAnswers(PAUSE_QUESTIONS),
  urgeAfter: null,
  choice: null,
};

/** Returns null on the first step. */
export function describePauseDraft({ stepIndex, itemName }: PauseValues): string | null {
  return stepIndex === 0 ? null : `You were thinking about: ${itemName.trim()}`;
}

/** Returns the pause questions that the member wrote most recently in the programme. */
export function listOwnPauseQuestions(entries: readonly JournalEntry[]): string[] {
  const entry = findLatestEntry(entries, OWN_PAUSE_QUESTIONS_EXERCISE_ID);
  return entry ? listEntryAnswers(entry).map(({ answer }) => answer) : [];
}
