import { expect, test } from '@playwright/test';

import {
  createAccount,
  createTestEmail,
  seedAccount,
  signInAccount,
} from '../../tests/support/accounts';
import { seedXp } from '../../tests/support/stores';
import { clickButton, openApp } from '../support/app';
import { addGoal } from '../support/memberSteps';

const TAP_INTERVAL_MS = 100;

/** The clock is paused, so the interval is the same on a slow machine. */
async function performDoubleTap(page, locator) {
  await locator.hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(TAP_INTERVAL_MS);
  }
  await page.clock.resume();
}

test('a double tap on Next advances one step', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/', await signInAccount(createTestEmail()));
  await page.getByLabel('Display name').fill('Robin');
  await clickButton(page, 'Next');
  await clickButton(page, 'Next');
  await page.getByLabel('Pet name').fill('Miso');

  await performDoubleTap(page, page.getByRole('button', { name: 'Next' }));

  await expect(page.getByRole('heading', { name: 'Is this your time zone?' })).toBeVisible();
});

test('a double tap dismisses one of two celebrations', async ({ page }) => {
  const account = await createAccount();
  await seedAccount(account, (store) => seedXp(store, 95));
  await page.clock.install();
  await openApp(page, '/', account);
  await addGoal(page, 'Water the fern');
  await page.getByRole('checkbox', { name: 'Water the fern' }).click();

  await performDoubleTap(page, page.getByRole('button', { name: 'Lovely' }));

  await expect(page.getByRole('heading', { name: 'New badge: First step' })).toBeVisible();
});
