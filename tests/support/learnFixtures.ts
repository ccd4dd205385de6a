import { CBT_MODULES, findExercise, type Exercise } from '@/data/modules';
import type { JournalEntry } from '@/logic/journal/entries';
import { listQuestions } from '@/logic/learn/exercises';
import type { Answers } from '@/logic/ratings';
import { grantXp } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

export const REFLECTION_ID = 'hopes-for-my-home';
export const BELIEF_RATING_ID = 'small-steps-can-change-my-home';
export const HANDS_ON_ID = 'my-way-out-at-night';
export const THOUGHT_RECORD_ID = 'when-one-small-change-seems-pointless';

export function getExercise(exerciseId: string): Exercise {
  const exercise = findExercise(exerciseId);
  if (!exercise) throw new Error(`unknown exerciseId: ${exerciseId}`);
  return exercise;
}

export function seedJournalEntry(store: RecordStore, overrides: Partial<JournalEntry> = {}) {
  const { entryDate = '2027-01-05' } = overrides;
  return store.saveRecord('journalEntry', {
    id: crypto.randomUUID(),
    exerciseId: null,
    mood: 3,
    answers: {},
    text: '',
    entryDate,
    createdAt: `${entryDate}T12:00:00.000Z`,
    ...overrides,
  });
}

/** Returns the answers of an exercise's worked example. */
export function getExampleAnswers(exerciseId: string): Answers {
  return Object.fromEntries(
    listQuestions(getExercise(exerciseId)).map(({ kind, answerKey, example }) => [
      answerKey,
      kind === 'rating' ? String(parseInt(example, 10)) : example,
    ]),
  );
}

/** Saves the awards of the first `moduleCount` modules and their exercises. */
export function seedCompletedModules(store: RecordStore, moduleCount: number) {
  for (const { id, exercises } of CBT_MODULES.slice(0, moduleCount)) {
    exercises.forEach((exercise) => grantXp(store, 'exercise', exercise.id));
    grantXp(store, 'module', id);
  }
}
