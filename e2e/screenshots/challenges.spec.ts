import { test } from '@playwright/test';

import { TOPICS } from '@/data/daily/topics';
import { TIPS } from '@/data/tips/tips';
import { addLocalDays } from '@/logic/dates';
import { PROFILE_ID } from '@/logic/records';
import { getToday } from '@/services/profile';
import { grantXp } from '@/services/xpAwards';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import { seedXp } from '../../tests/support/stores';
import { clickButton, clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function createAccountWithHistory() {
  const account = await createAccount();
  await seedAccount(account, (store) => {
    const today = getToday(store);
    const createdAt = `${addLocalDays(today, -30)}T12:00:00.000Z`;
    store.updateRecord('profile', PROFILE_ID, { createdAt });
    seedXp(store, 550);
    for (const dayOffset of [-1, -2, -4, -5, -9]) {
      grantXp(store, 'challenge', addLocalDays(today, dayOffset));
    }
    for (const { id } of TIPS.slice(0, 11)) store.saveRecord('tipRead', { id, readAt: createdAt });
  });
  return account;
}

test('new member', async ({ page }) => {
  await openApp(page, '/challenges', await createAccount());
  await clickRadio(page, 'Past challenges');
  await captureScreen(page, 'challenges/archive-empty');
});

test('member with history', async ({ page }) => {
  await openApp(page, '/challenges', await createAccountWithHistory());
  await page.getByText('Your last seven days').waitFor();
  await captureScreen(page, 'challenges/today');

  await clickButton(page, 'Mark done');
  await captureScreen(page, 'challenges/today-done');

  await clickRadio(page, 'Past challenges');
  await captureScreen(page, 'challenges/archive');

  await clickRadio(page, 'Tips');
  await captureScreen(page, 'challenges/topics');

  await clickButton(page, /^A safer home/);
  await clickButton(page, /^Keep a metre around heat/);
  await captureScreen(page, 'challenges/tip');
});

test('each topic', async ({ page }) => {
  await openApp(page, '/challenges', await createAccountWithHistory());
  await clickRadio(page, 'Tips');
  for (const { id, title } of TOPICS) {
    await clickButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `challenges/topic-${id}`);
    await clickButton(page, 'Back');
  }
});
