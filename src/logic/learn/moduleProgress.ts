import { CBT_MODULES, type CbtModule, type Exercise } from '@/data/modules';

/** Ids of the exercises and modules that have an XpAward. The two kinds of id never collide. */
export type CompletedIds = readonly string[];

export interface ModuleProgress {
  cbtModule: CbtModule;
  status: 'locked' | 'unlocked' | 'completed';
  completedExerciseIds: string[];
  completionPercent: number;
  /** The first incomplete exercise. */
  nextExercise: Exercise | undefined;
}

function getModuleStatus(
  cbtModule: CbtModule,
  completedIds: CompletedIds,
): ModuleProgress['status'] {
  const { id, unlockAfterModuleId } = cbtModule;
  if (completedIds.includes(id)) return 'completed';
  return unlockAfterModuleId === null || completedIds.includes(unlockAfterModuleId)
    ? 'unlocked'
    : 'locked';
}

export function calculateModuleProgress(
  cbtModule: CbtModule,
  completedIds: CompletedIds,
): ModuleProgress {
  const { exercises } = cbtModule;
  const completedExerciseIds = exercises
    .map(({ id }) => id)
    .filter((id) => completedIds.includes(id));
  return {
    cbtModule,
    status: getModuleStatus(cbtModule, completedIds),
    completedExerciseIds,
    completionPercent: Math.round((100 * completedExerciseIds.length) / exercises.length),
    nextExercise: exercises.find(({ id }) => !completedIds.includes(id)),
  };
}

export function listModuleProgress(completedIds: CompletedIds): ModuleProgress[] {
  return CBT_MODULES.map((cbtModule) => calculateModuleProgress(cbtModule, completedIds));
}

export function findNextModule(cbtModule: CbtModule): CbtModule | undefined {
  return CBT_MODULES.find(({ unlockAfterModuleId }) => unlockAfterModuleId === cbtModule.id);
}

export function formatUnlockRule(cbtModule: CbtModule): string {
  return `Opens after module ${cbtModule.order - 1}`;
}
