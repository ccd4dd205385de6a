import { aSaferHomeFirst } from './aSaferHomeFirst';
import { howItCameToBe } from './howItCameToBe';
import { justInCase } from './justInCase';
import { keepingItGoing } from './keepingItGoing';
import { kindnessAndCompany } from './kindnessAndCompany';
import { lettingGoGently } from './lettingGoGently';
import { memoriesAndMeaning } from './memoriesAndMeaning';
import { pausingBeforeThingsComeIn } from './pausingBeforeThingsComeIn';
import { startingWhereYouAre } from './startingWhereYouAre';
import { tenMinutesAtATime } from './tenMinutesAtATime';
import type { CbtModule, Exercise, ModuleDefinition } from './types';

export { ratingKeys, ratingScales } from './ratings';
export type * from './types';

const moduleDefinitions: ModuleDefinition[] = [
  startingWhereYouAre,
  aSaferHomeFirst,
  howItCameToBe,
  pausingBeforeThingsComeIn,
  tenMinutesAtATime,
  lettingGoGently,
  justInCase,
  memoriesAndMeaning,
  kindnessAndCompany,
  keepingItGoing,
];

/** The programme in order. Each module's prerequisite is the module before it. */
export const cbtModules: CbtModule[] = moduleDefinitions.map((definition, index) => ({
  ...definition,
  order: index + 1,
  unlockAfterModuleId: moduleDefinitions[index - 1]?.id ?? null,
  exercises: definition.exercises.map((exercise) => ({ ...exercise, moduleId: definition.id })),
}));

const exercisesById = new Map(
  cbtModules.flatMap(({ exercises }) => exercises).map((exercise) => [exercise.id, exercise]),
);

export function findModule(moduleId: string): CbtModule | undefined {
  return cbtModules.find(({ id }) => id === moduleId);
}

/** Accepts null, which is the `exerciseId` of a free JournalEntry. */
export function findExercise(exerciseId: string | null): Exercise | undefined {
  return exerciseId === null ? undefined : exercisesById.get(exerciseId);
}
