import { expect, test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { openApp } from '../support/app';

test('a sheet takes focus and returns it to the button that opened it', async ({ page }) => {
  await openApp(page, '/relax', await createAccount());
  const sceneButton = page.getByRole('button', { name: 'Scene' });

  await sceneButton.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');

  await expect(sceneButton).toBeFocused();
});
