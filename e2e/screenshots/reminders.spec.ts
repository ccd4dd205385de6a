import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('time picker', async ({ page }) => {
  await openApp(page, '/settings', await createAccount({ reminderTime: '19:00' }));
  await clickButton(page, 'Daily reminder');
  await captureScreen(page, 'reminders/time-picker');
});

test('blocked permission', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('notificationPermission', 'blocked'));
  await openApp(page, '/settings', await createAccount({ reminderTime: '19:00' }));
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders/blocked');
});
