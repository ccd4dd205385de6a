import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { scrollToHeading } from '../support/scroll';

test('voice and rate', async ({ page }) => {
  await openApp(page, '/settings', await createAccount());
  await clickButton(page, 'Narration');
  await captureScreen(page, 'narration/settings');
});

test('no voice', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('speechVoices', 'none'));
  await openApp(page, '/settings', await createAccount());
  await scrollToHeading(page, 'Each day');
  await captureScreen(page, 'narration/no-voice');
});
