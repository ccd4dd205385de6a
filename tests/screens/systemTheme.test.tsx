import { darkColors } from '@/theme/colors';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function chooseDarkTheme() {
  const app = await renderApp({ route: '/settings' });
  await pressButton('Theme');
  await pressControl('radio', 'Dark');
  return app.services.systemTheme;
}

it('sets the system colour scheme to auto by default', async () => {
  const app = await renderApp({ route: '/settings' });

  expect(app.services.systemTheme.colorScheme).toBe('auto');
});

it('sets the system colour scheme to the chosen theme', async () => {
  const systemTheme = await chooseDarkTheme();

  expect(systemTheme.colorScheme).toBe('dark');
});

it('sets the root background colour to that of the chosen theme', async () => {
  const systemTheme = await chooseDarkTheme();

  expect(systemTheme.backgroundColor).toBe(darkColors.background);
});
