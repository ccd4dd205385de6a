import { screen } from '@testing-library/react-native';

import { addLocalDays } from '@/logic/dates';
import { addGoal } from '@/services/goals/goals';
import { getToday } from '@/services/profile';

import { addGoalThroughScreen } from '../support/goalSteps';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedActiveDates } from '../support/stores';

const TITLE = 'Open three letters';

async function addAndCompleteGoal() {
  await addGoalThroughScreen(TITLE);
  await pressControl('checkbox', TITLE);
}

it('acceptance check 2: completing a goal gives 10 XP and a streak of 1', async () => {
  await renderApp();

  await addAndCompleteGoal();

  expect(screen.getByRole('button', { name: 'Total: 10 XP' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();
});

it('acceptance check 2: uncompleting a goal returns totalXp to 0', async () => {
  await renderApp();
  await addAndCompleteGoal();

  await pressControl('checkbox', TITLE);

  expect(screen.getByRole('button', { name: 'Total: 0 XP' })).toBeOnTheScreen();
});

it('acceptance check 4: a streak of 5 that ended 3 days ago restarts at 1', async () => {
  await renderApp({
    seed: (store) => {
      const dates = [-7, -6, -5, -4, -3].map((offset) => addLocalDays(getToday(store), offset));
      seedActiveDates(store, dates);
      addGoal(store, { title: TITLE });
    },
  });

  await pressControl('checkbox', TITLE);

  expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();
});
