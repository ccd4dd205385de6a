import { CBT_MODULES, type CbtModule, type Exercise } from '@/data/modules';
import type { JournalEntry } from '@/logic/journal/entries';
import type { EntryValues } from '@/logic/journal/entryForm';
import type { ModuleProgress } from '@/logic/learn/moduleProgress';
import { addJournalEntry } from '@/services/journal/entries';
import { grantXp, isSourceCompleted } from '@/services/xpAwards';
import { hasDraft } from '@/storage/drafts';
import type { RecordStore } from '@/storage/recordStore';

export interface ExerciseResult {
  entry: JournalEntry;
  isFirstCompletion: boolean;
  /** The module that this save completed for the first time. */
  completedModule: CbtModule | undefined;
}

export function getExerciseDraftKey(exerciseId: string): string {
  return `exercise:${exerciseId}`;
}

/** Returns the ids of the completed exercises and modules. */
export function listCompletedIds(store: RecordStore): string[] {
  return CBT_MODULES.flatMap(({ id: moduleId, exercises }) => {
    const exerciseIds = exercises
      .map(({ id }) => id)
      .filter((id) => isSourceCompleted(store, 'exercise', id));
    return isSourceCompleted(store, 'module', moduleId) ? [...exerciseIds, moduleId] : exerciseIds;
  });
}

/** Prefers an exercise that has a draft. Returns undefined if the module has not been started. */
export function findExerciseToResume(
  store: RecordStore,
  progress: ModuleProgress,
): Exercise | undefined {
  const draftExercise = progress.cbtModule.exercises.find(({ id }) =>
    hasDraft(store, getExerciseDraftKey(id)),
  );
  return draftExercise ?? (progress.completionPercent > 0 ? progress.nextExercise : undefined);
}

/** Grants the bonus of each module whose exercises are complete. Returns the newly awarded. */
export function grantModuleBonuses(store: RecordStore): CbtModule[] {
  const earnedModules = CBT_MODULES.filter(
    ({ id, exercises }) =>
      !isSourceCompleted(store, 'module', id) &&
      exercises.every((exercise) => isSourceCompleted(store, 'exercise', exercise.id)),
  );
  for (const { id } of earnedModules) {
    grantXp(store, 'module', id);
  }
  return earnedModules;
}

export function saveExercise(
  store: RecordStore,
  exercise: Exercise,
  values: EntryValues,
): ExerciseResult {
  const entry = addJournalEntry(store, values, exercise.id);
  if (exercise.type === 'thought_record') grantXp(store, 'thought_record', entry.id);
  const isFirstCompletion = grantXp(store, 'exercise', exercise.id);
  const completedModule = grantModuleBonuses(store).find(({ id }) => id === exercise.moduleId);
  return { entry, isFirstCompletion, completedModule };
}
