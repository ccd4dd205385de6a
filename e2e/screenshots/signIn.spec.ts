import { test } from '@playwright/test';

import { createAccount, createTestEmail, signInAccount } from '../../tests/support/accounts';
import { clickButton, openApp, setOnline } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in/welcome');

  await page.getByLabel('Your e-mail').fill(createTestEmail());
  await setOnline(page, false);
  await clickButton(page, 'Send my code');
  await page.getByText("Can't reach the server").waitFor();
  await captureScreen(page, 'sign-in/offline');

  await setOnline(page, true);
  await clickButton(page, 'Send my code');
  await page.getByLabel('Six-digit code').fill('482 913');
  await captureScreen(page, 'sign-in/code');

  await clickButton(page, 'Sign in');
  await page.getByText('That code didn’t match').waitFor();
  await captureScreen(page, 'sign-in/invalid-code');
});

test('onboarding', async ({ page }) => {
  await openApp(page, '/', await signInAccount(createTestEmail()));
  await page.getByLabel('Display name').fill('Robin');
  await captureScreen(page, 'onboarding/1-name');

  await clickButton(page, 'Next');
  await captureScreen(page, 'onboarding/2-species');

  await clickButton(page, 'Next');
  await page.getByLabel('Pet name').fill('Miso');
  await captureScreen(page, 'onboarding/3-pet-name');

  await clickButton(page, 'Next');
  await captureScreen(page, 'onboarding/4-time-zone');

  await clickButton(page, /^Time zone/);
  await page.getByLabel('City or country').fill('canada');
  await captureScreen(page, 'onboarding/4-time-zone-search');

  await clickButton(page, 'Close');
  await clickButton(page, 'Next');
  await captureScreen(page, 'onboarding/5-reminder');

  await setOnline(page, false);
  await clickButton(page, 'Remind me');
  await page.getByText("Can't reach the server").waitFor();
  await captureScreen(page, 'onboarding/5-offline');
});

test('restore', async ({ page }) => {
  await page.route('**/sync', (request) => request.abort());
  await openApp(page, '/', await createAccount());
  await page.getByText("Can't reach the server").waitFor();
  await captureScreen(page, 'restore/failed');

  await page.route('**/sync', () => {});
  await clickButton(page, 'Try again');
  await captureScreen(page, 'restore/loading');
});

test('unknown route', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'app/not-found');
});
