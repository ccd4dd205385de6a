import { expect, test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { openApp } from '../support/app';

test('the pet changes its expression on a tap with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/', await createAccount());

  await page.getByRole('button', { name: 'Say hello' }).click();

  await expect(page.getByTestId('happy-expression')).toHaveCSS('opacity', '1');
});
