import { screen } from '@testing-library/react-native';

import { createTestEmail } from '../support/accounts';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import { answerOnboardingQuestions, signInThroughScreens } from '../support/signInSteps';

it('acceptance check 1: a new account reaches Home with an egg, 0 XP, no streak and no goals', async () => {
  await launchApp();

  await signInThroughScreens(createTestEmail());
  await answerOnboardingQuestions();
  await pressButton('No reminder, thanks');

  expect(await screen.findByText('Add one small step for today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Biscuit.*egg/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Total: 0 XP' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();
});
