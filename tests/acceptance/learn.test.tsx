import { screen } from '@testing-library/react-native';

import { CBT_MODULES } from '@/data/modules';
import { getProgress, grantXp } from '@/services/xpAwards';

import { answerPrompts, completeExercise } from '../support/exerciseSteps';
import { pressButton } from '../support/interactions';
import { getExercise, seedCompletedModules, THOUGHT_RECORD_ID } from '../support/learnFixtures';
import { renderApp } from '../support/renderApp';

const THOUGHT_RECORD_ROUTE = `/learn/exercises/${THOUGHT_RECORD_ID}`;
const firstModuleExerciseIds = CBT_MODULES[0].exercises.map(({ id }) => id);
const [situation, thought] = getExercise(THOUGHT_RECORD_ID).prompts;

function renderWithOneExerciseRemaining() {
  return renderApp({
    route: '/learn',
    seed: (store) =>
      firstModuleExerciseIds.slice(0, -1).forEach((id) => grantXp(store, 'exercise', id)),
  });
}

async function completeLastExercise() {
  await pressButton('Continue');
  await completeExercise(firstModuleExerciseIds.at(-1));
}

async function fillThreeFieldsAndRestart() {
  const app = await renderApp({
    route: THOUGHT_RECORD_ROUTE,
    seed: (store) => seedCompletedModules(store, 1),
  });
  await pressButton('Start');
  await answerPrompts([situation, thought]);
  await pressButton('Increase rating');
  return app.restart(THOUGHT_RECORD_ROUTE);
}

it('acceptance check 8: module 2 is locked while module 1 is incomplete', async () => {
  await renderWithOneExerciseRemaining();

  expect(
    await screen.findByRole('button', { name: 'A safer home first, Opens after module 1, locked' }),
  ).toBeOnTheScreen();
});

it('acceptance check 8: saving the last exercise of module 1 unlocks module 2', async () => {
  await renderWithOneExerciseRemaining();

  await completeLastExercise();
  await pressButton('Lovely');
  await pressButton('Done for now');

  expect(
    await screen.findByRole('button', { name: 'A safer home first, 0% complete' }),
  ).toBeOnTheScreen();
});

it('acceptance check 8: saving the last exercise of module 1 adds 50 bonus XP', async () => {
  const app = await renderWithOneExerciseRemaining();

  await completeLastExercise();

  expect(getProgress(app.store).totalXp).toBe(4 * 20 + 50);
});

it('regression case 9: a restart restores 3 thought record fields', async () => {
  await fillThreeFieldsAndRestart();

  expect(await screen.findByLabelText('rating')).toHaveAccessibilityValue({ now: 55 });
  await pressButton('Back');
  expect(await screen.findByLabelText(thought.question)).toHaveDisplayValue(thought.example);
  await pressButton('Back');
  expect(await screen.findByLabelText(situation.question)).toHaveDisplayValue(situation.example);
});

it('regression case 9: an unsaved thought record gives no XP', async () => {
  const app = await fillThreeFieldsAndRestart();

  expect(getProgress(app.store).totalXp).toBe(130);
});

it('awards Thought reframer for the tenth saved thought record', async () => {
  await renderApp({
    route: THOUGHT_RECORD_ROUTE,
    seed: (store) => {
      seedCompletedModules(store, 2);
      for (let count = 0; count < 9; count += 1) grantXp(store, 'thought_record', `entry-${count}`);
    },
  });

  await completeExercise(THOUGHT_RECORD_ID);

  expect(await screen.findByText('New badge: Thought reframer')).toBeOnTheScreen();
});
