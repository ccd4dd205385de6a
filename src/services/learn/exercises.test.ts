import { CBT_MODULES } from '@/data/modules';
import { getProgress } from '@/services/xpAwards';

import {
  getExercise,
  REFLECTION_ID,
  seedCompletedModules,
} from '../../../tests/support/learnFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { saveExercise } from './exercises';

const reflection = getExercise(REFLECTION_ID);
const values = { mood: 4, answers: { my_hope: 'Bake', why_it_matters: '' }, text: '' };

it('awards 20 XP once when an exercise is saved twice', () => {
  const store = createOnboardedStore();

  saveExercise(store, reflection, values);
  saveExercise(store, reflection, values);

  expect(getProgress(store).totalXp).toBe(20);
});

it('creates a JournalEntry for each repetition', () => {
  const store = createOnboardedStore();

  saveExercise(store, reflection, values);
  saveExercise(store, reflection, values);

  expect(store.listRecords('journalEntry')).toHaveLength(2);
});

it('stores no answer for a skipped question', () => {
  const { entry } = saveExercise(createOnboardedStore(), reflection, values);

  expect(entry.answers).toEqual({ my_hope: 'Bake' });
});

it('completes a module on the last save, whatever the order of its exercises', () => {
  const store = createOnboardedStore();

  const results = [...CBT_MODULES[0].exercises]
    .reverse()
    .map((exercise) => saveExercise(store, exercise, values));

  expect(results.map(({ completedModule }) => completedModule?.order)).toEqual([
    undefined,
    undefined,
    undefined,
    1,
  ]);
});

it('awards no second bonus for repeating an exercise of a completed module', () => {
  const store = createOnboardedStore();
  seedCompletedModules(store, 1);

  saveExercise(store, reflection, values);

  expect(getProgress(store).totalXp).toBe(130);
});
