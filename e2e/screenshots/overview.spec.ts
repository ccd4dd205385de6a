import { test } from '@playwright/test';

import { signInAccount } from '../../tests/support/accounts';
import { loadRoute, openApp } from '../support/app';

const IMAGE_LOAD_DELAY_MS = 1500;
const SCREENS = [
  { route: '/', colorScheme: 'light' },
  { route: '/rooms/living-room', colorScheme: 'dark' },
  { route: '/learn', colorScheme: 'light' },
  { route: '/relax', colorScheme: 'dark' },
  { route: '/community', colorScheme: 'light' },
];

// Run this file alone, so that the feed holds only seeded posts, then copy the result to docs/images.
test('strip for the README', async ({ page }) => {
  await openApp(page, '/', await signInAccount('member@sunpatch.test'));
  await page.getByText('Today’s goals').waitFor();

  const imageTags = [];
  for (const { route, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await loadRoute(page, route);
    await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
    const image = (await page.screenshot()).toString('base64');
    imageTags.push(`<img style="border-radius: 32px" src="data:image/png;base64,${image}">`);
  }

  const stripPage = await page.context().newPage();
  const style = 'display: inline-flex; gap: 16px; padding: 16px; background: #d8ced6';
  await stripPage.setContent(`<main style="${style}">${imageTags.join('')}</main>`);
  await stripPage.getByRole('main').screenshot({ path: 'screenshots/overview.png' });
});
