import { A_SAFER_HOME_FIRST } from './aSaferHomeFirst';
import { HOW_IT_CAME_TO_BE } from './howItCameToBe';
import { JUST_IN_CASE } from './justInCase';
import { KEEPING_IT_GOING } from './keepingItGoing';
import { KINDNESS_AND_COMPANY } from './kindnessAndCompany';
import { LETTING_GO_GENTLY } from './lettingGoGently';
import { MEMORIES_AND_MEANING } from './memoriesAndMeaning';
import { PAUSING_BEFORE_THINGS_COME_IN } from './pausingBeforeThingsComeIn';
import { STARTING_WHERE_YOU_ARE } from './startingWhereYouAre';
import { TEN_MINUTES_AT_A_TIME } from './tenMinutesAtATime';
import type { CbtModule, Exercise, ModuleDefinition } from './types';

export { RATING_KEYS, RATING_SCALES } from './ratings';
export type * from './types';

const MODULE_DEFINITIONS: ModuleDefinition[] = [
  STARTING_WHERE_YOU_ARE,
  A_SAFER_HOME_FIRST,
  HOW_IT_CAME_TO_BE,
  PAUSING_BEFORE_THINGS_COME_IN,
  TEN_MINUTES_AT_A_TIME,
  LETTING_GO_GENTLY,
  JUST_IN_CASE,
  MEMORIES_AND_MEANING,
  KINDNESS_AND_COMPANY,
  KEEPING_IT_GOING,
];

/** The programme in order. Each module's prerequisite is the module before it. */
export const CBT_MODULES: CbtModule[] = MODULE_DEFINITIONS.map((definition, index) => ({
  ...definition,
  order: index + 1,
  unlockAfterModuleId: MODULE_DEFINITIONS[index - 1]?.id ?? null,
  exercises: definition.exercises.map((exercise) => ({ ...exercise, moduleId: definition.id })),
}));

const exercisesById = new Map(
  CBT_MODULES.flatMap(({ exercises }) => exercises).map((exercise) => [exercise.id, exercise]),
);

export function findModule(moduleId: string): CbtModule | undefined {
  return CBT_MODULES.find(({ id }) => id === moduleId);
}

/** Accepts null, which is the `exerciseId` of a free JournalEntry. */
export function findExercise(exerciseId: string | null): Exercise | undefined {
  return exerciseId === null ? undefined : exercisesById.get(exerciseId);
}
