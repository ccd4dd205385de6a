import type { Exercise, ExerciseType, Question } from '@/data/modules';

const TYPE_LABELS: Record<ExerciseType, string> = {
  thought_record: 'Thought record',
  reflection: 'Reflection',
  belief_rating: 'Belief rating',
};

/** Returns the prompts that take an answer. A free JournalEntry has no `exercise`, and so none. */
export function listQuestions(exercise: Exercise | undefined): Question[] {
  return exercise?.prompts.filter((prompt) => prompt.kind !== 'task') ?? [];
}

export function isHandsOn(exercise: Exercise): boolean {
  return exercise.prompts.some((prompt) => prompt.kind === 'task');
}

export function getExerciseTypeLabel(exercise: Exercise): string {
  return isHandsOn(exercise) ? 'Hands-on' : TYPE_LABELS[exercise.type];
}

export function formatExerciseCaption(exercise: Exercise): string {
  return `${getExerciseTypeLabel(exercise)} · ${exercise.estMinutes} min`;
}
