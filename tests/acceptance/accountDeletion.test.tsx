import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { signInThroughScreens } from '../support/signInSteps';

it('acceptance check 12: deleting the account signs out, and the next sign-in starts at Onboarding', async () => {
  const app = await renderApp({ route: '/settings' });

  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', ' Delete ');
  await pressButton('Delete my account');
  await signInThroughScreens(app.account.email);

  expect(await screen.findByText('What shall we call you?')).toBeOnTheScreen();
});
