import type { Page } from '@playwright/test';

import { createNamePattern } from '../../tests/support/accessibleName';
import type { TestAccount } from '../../tests/support/accounts';
import { getSharedServer } from '../../tests/support/testServer';

/** Writes `entries` to the IndexedDB store of the preview's storage stand-in. */
export function writeStorageEntries(entries: [string, string][]): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.addEventListener('error', reject);
    request.addEventListener('upgradeneeded', () => request.result.createObjectStore('keyval'));
    request.addEventListener('success', () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [key, value] of entries) transaction.objectStore('keyval').put(value, key);
      transaction.addEventListener('complete', () => resolve(request.result.close()));
    });
  });
}

/** Opens `route` in the preview, signed in as `account` if one is given. */
export async function openApp(page: Page, route = '/', account?: TestAccount): Promise<void> {
  // A development server must not reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.route(
    '**/blank',
    (request) => request.fulfill({ contentType: 'text/html', body: '' }),
    {
      times: 1,
    },
  );
  await page.goto(`${process.env.PREVIEW_URL}/blank`);
  await page.evaluate((apiUrl) => localStorage.setItem('apiUrl', apiUrl), getSharedServer().apiUrl);
  if (account) {
    const { userId, email, isNew, token } = account;
    await page.evaluate<unknown, [string, string][]>(writeStorageEntries, [
      ['session', JSON.stringify({ userId, email, isNew })],
      ['sessionToken', token],
    ]);
  }
  await loadRoute(page, route);
}

/** Loads `route` as a restart of the app would. */
export async function loadRoute(page: Page, route: string): Promise<void> {
  await page.goto(process.env.PREVIEW_URL + route);
  await page.getByRole('main').first().waitFor({ timeout: 90_000 });
}

/** Fails or restores API requests and reports it to the app. The preview itself stays reachable. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  const apiPattern = `${getSharedServer().apiUrl}/**`;
  if (isOnline) await page.unroute(apiPattern);
  else await page.route(apiPattern, (request) => request.abort('internetdisconnected'));
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name: createNamePattern(name) }).click();
}

export function clickRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}
