import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { scrollToHeading } from '../support/scroll';

test('signed out', async ({ page }) => {
  await openApp(page, '/support');
  await page.getByText('Samaritans').waitFor();
  await captureScreen(page, 'support/lines');

  await clickButton(page, 'Change country');
  await captureScreen(page, 'support/countries');

  await clickRadio(page, 'Somewhere else');
  await captureScreen(page, 'support/other-country');

  await scrollToHeading(page, 'Finding professional help');
  await captureScreen(page, 'support/professional-help');

  await scrollToHeading(page, 'Read more');
  await captureScreen(page, 'support/links');
});

test('signed in', async ({ page }) => {
  await openApp(page, '/support', await createAccount());
  await page.getByRole('checkbox', { name: 'My outside doors open fully' }).click();
  await scrollToHeading(page, 'Home safety checklist');
  await captureScreen(page, 'support/checklist');
});
