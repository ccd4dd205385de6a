import { findExercise } from '@/data/modules';

/** Member-facing names, by the part of a `draftKey` that precedes its first colon. */
const DRAFT_LABELS: Record<string, string> = {
  acquiringPause: 'a pause before acquiring',
  communityPost: 'a community post',
  communityReply: 'a community reply',
  displayName: 'your display name',
  exercise: 'an exercise',
  focusPreset: 'the name of a mix',
  goal: 'a goal',
  journalEntry: 'a journal entry',
  petName: 'your pet’s name',
  planStep: 'a plan step',
  room: 'the name of a room',
  sortingSession: 'sorting practice',
};

export function getDraftLabel(draftKey: string): string {
  const [draftType = '', itemId = null] = draftKey.split(':');
  const exercise = draftType === 'exercise' ? findExercise(itemId) : undefined;
  if (exercise) return `the exercise “${exercise.title}”`;
  return DRAFT_LABELS[draftType] ?? 'something you started';
}
