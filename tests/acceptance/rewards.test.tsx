import { screen } from '@testing-library/react-native';

import { addGoal } from '@/services/goals/goals';

import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedXp } from '../support/stores';

it('acceptance check 3: completing a goal at 95 XP gives level 2 and plays the animation', async () => {
  await renderApp({
    seed: (store) => {
      seedXp(store, 95);
      addGoal(store, { title: 'Open three letters' });
    },
  });

  await pressControl('checkbox', 'Open three letters');

  expect(await screen.findByRole('heading', { name: 'You reached level 2!' })).toBeOnTheScreen();
  expect(screen.getByTestId('reveal-animation')).toBeOnTheScreen();
  expect(screen.getByText('Miso · Level 2')).toBeOnTheScreen();
});
