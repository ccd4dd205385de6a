import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, loadRoute, openApp, setOnline, writeStorageEntries } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePicture, openCamera } from '../support/photoSteps';

test.beforeEach(async ({ page }) => {
  const account = await createAccount({ displayName: 'Wilhelmina Featherstonehaugh X' });
  await openApp(page, '/settings', account);
  await page.getByText('You and your pet').waitFor();
});

test('rows and dialogs', async ({ page }) => {
  await captureScreen(page, 'settings/list');
  for (const [rowTitle, name, closeLabel] of [
    ['Display name', 'name', 'Close'],
    ['Theme', 'theme', 'Close'],
    ['Who can see what', 'privacy', 'Back'],
    ['Backup and sync', 'sync', 'Back'],
    ['Sign out', 'sign-out', 'Back'],
    ['Sign out of all other phones', 'sign-out-others', 'Cancel'],
    ['Delete account', 'delete', 'Keep my account'],
  ]) {
    await clickButton(page, rowTitle);
    await captureScreen(page, `settings/${name}`);
    await clickButton(page, closeLabel);
  }
});

test('offline with an unsynced change', async ({ page }) => {
  await setOnline(page, false);
  await page.getByRole('switch', { name: /Blur/ }).click();

  await clickButton(page, 'Backup and sync');
  await clickButton(page, 'Sync now');
  await captureScreen(page, 'settings/sync-offline');

  await clickButton(page, 'Back');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out-warning');

  await clickButton(page, 'Back');
  await clickButton(page, 'Export my data');
  await clickButton(page, 'Make my copy');
  await captureScreen(page, 'settings/export-offline');
});

test('rejected change', async ({ page }) => {
  await clickButton(page, 'Display name');
  await page.getByRole('textbox').fill('Go die');
  await clickButton(page, 'Save');
  await clickButton(page, 'Backup and sync');
  await page.getByText('Couldn’t be backed up', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/sync-rejected');
});

test('full disk', async ({ page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('disk full', 'QuotaExceededError');
    };
  });
  // Reconnecting starts a sync, which writes its cursor.
  await setOnline(page, false);
  await setOnline(page, true);
  await page.getByText('Your phone couldn’t save that').waitFor();
  await captureScreen(page, 'settings/write-failed');
});

test('sign-out with an unsent photo', async ({ page }) => {
  await openCamera(page);
  await choosePicture(page, 'Take photo', 'room-full');
  await clickButton(page, 'Use this photo');
  await clickButton(page, 'No, keep it on my phone');
  await page.getByText('Kept on your phone').waitFor();
  await loadRoute(page, '/settings/sign-out');
  await page.getByText('Photos you can save').waitFor();
  await captureScreen(page, 'settings/sign-out-photo');
});

test('export in progress', async ({ page }) => {
  await page.route('**/account/export', () => {});
  await clickButton(page, 'Export my data');
  await clickButton(page, 'Make my copy');
  await captureScreen(page, 'settings/export-loading');
});

test('app lock', async ({ page }) => {
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await captureScreen(page, 'settings/privacy-rows');
  await loadRoute(page, '/');
  await page.getByText('Sunpatch is locked').waitFor();
  await captureScreen(page, 'settings/locked');
});

test('storage failures', async ({ page }) => {
  for (const operation of ['read', 'wipe']) {
    await page.evaluate<unknown, [string, string][]>(writeStorageEntries, [
      ['session', JSON.stringify({ userId: 'corrupt', isWipePending: operation === 'wipe' })],
      ['member:corrupt:formatVersion', 'invalid JSON'],
    ]);
    await loadRoute(page, '/');
    await captureScreen(page, `settings/${operation}-failed`);
  }
});
