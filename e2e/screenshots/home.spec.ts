import { test } from '@playwright/test';

import { addLocalDays } from '@/logic/dates';
import { getToday } from '@/services/profile';

import { createAccount, seedAccount, signInAccount } from '../../tests/support/accounts';
import { seedActiveDates, seedGoal, seedXp } from '../../tests/support/stores';
import { clickButton, clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('new member', async ({ page }) => {
  await openApp(page, '/', await createAccount());
  await page.getByText('Add one small step for today').waitFor();
  await captureScreen(page, 'home/empty');

  await clickButton(page, 'Menu');
  await captureScreen(page, 'home/menu');

  await clickButton(page, 'Goals');
  await clickRadio(page, 'History');
  await captureScreen(page, 'goals/history-empty');
});

test('member with history', async ({ page }) => {
  await openApp(page, '/', await signInAccount('member@sunpatch.test'));
  await page.getByText('Today’s goals').waitFor();
  await captureScreen(page, 'home/filled');

  await clickButton(page, 'Add goal');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await captureScreen(page, 'goals/editor');

  await clickButton(page, 'Close');
  await clickButton(page, 'Menu');
  await clickButton(page, 'Goals');
  await clickRadio(page, 'History');
  await captureScreen(page, 'goals/history');
});

test('returning member with the longest names', async ({ page }) => {
  const account = await createAccount({
    pet: { name: 'Sir Bartholomew Wigglesworth I', species: 'dog' },
  });
  await seedAccount(account, (store) => {
    const today = getToday(store);
    const title =
      'Sort the letters, catalogues and birthday cards on the little table by the door.';
    seedXp(store, 1200);
    seedActiveDates(store, [addLocalDays(today, -9), addLocalDays(today, -8)]);
    seedGoal(store, title);
    seedGoal(store, title, addLocalDays(today, -2));
  });
  await openApp(page, '/', account);
  await page.getByText('Welcome back').waitFor();
  await captureScreen(page, 'home/welcome-back');

  await clickButton(page, 'Menu');
  await clickButton(page, 'Goals');
  await page.getByText('From earlier days').waitFor();
  await captureScreen(page, 'goals/today');
});
