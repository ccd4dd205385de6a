import { CBT_MODULES } from '@/data/modules';

import { calculateModuleProgress, listModuleProgress } from './moduleProgress';

const [firstModule] = CBT_MODULES;
const [firstExercise, secondExercise] = firstModule.exercises;

it('unlocks only module 1 at the start', () => {
  const statuses = listModuleProgress([]).map(({ status }) => status);

  expect(statuses).toEqual(['unlocked', ...Array(9).fill('locked')]);
});

it('unlocks only the module after a completed module', () => {
  const statuses = listModuleProgress([firstModule.id]).map(({ status }) => status);

  expect(statuses.slice(0, 3)).toEqual(['completed', 'unlocked', 'locked']);
});

it('reports 25% for 1 of 4 exercises', () => {
  expect(calculateModuleProgress(firstModule, [firstExercise.id]).completionPercent).toBe(25);
});

it('offers a skipped exercise as nextExercise', () => {
  expect(calculateModuleProgress(firstModule, [secondExercise.id]).nextExercise).toBe(
    firstExercise,
  );
});
