import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('voice and rate', async ({ page }) => {
  await openApp(page, '/settings', await createAccount());
  await clickButton(page, 'Narration');
  await captureScreen(page, 'narration/settings');
});
