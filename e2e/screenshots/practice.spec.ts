import { test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { lowerNewRating, selectMiddleRating } from '../support/exerciseSteps';

const LONGEST_ITEM_NAME =
  'A blue and white teapot with a chipped spout, like the one Nan had on her shelf.';

test('sorting practice', async ({ page }) => {
  await openApp(page, '/practice/history', await createAccount());
  await page.getByText('Your practice will appear here').waitFor();
  await captureScreen(page, 'practice/history-empty');

  await clickButton(page, 'Try sorting practice');
  await clickRadio(page, '10 min');
  await captureScreen(page, 'practice/sorting-setup');

  await clickButton(page, 'Next');
  await selectMiddleRating(page);
  await clickButton(page, 'Start sorting');
  for (const name of [/^Keep/, /^Recycle/, /^Recycle/, /^Not sure yet/, /^Keep/, /^Give away/]) {
    await clickButton(page, name);
  }
  await captureScreen(page, 'practice/sorting');

  await clickButton(page, 'I’m stuck');
  await captureScreen(page, 'practice/sorting-help');

  await clickButton(page, 'Back to sorting');
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await page.getByText('That’s your 10 minutes').waitFor();
  await captureScreen(page, 'practice/sorting-timer-finished');

  await clickButton(page, 'Finish');
  await captureScreen(page, 'practice/sorting-rating-unset');

  await lowerNewRating(page);
  await captureScreen(page, 'practice/sorting-rating');

  await clickButton(page, 'Save');
  await captureScreen(page, 'practice/sorting-saved');
});

test('pause before acquiring', async ({ page }) => {
  await openApp(page, '/learn', await createAccount());
  await clickButton(page, 'Pause before acquiring');
  await captureScreen(page, 'practice/pause-name');

  await page.getByLabel('Name the thing').fill(LONGEST_ITEM_NAME);
  await clickButton(page, 'Next');
  await clickButton(page, 'Increase rating');
  for (const name of ['Some day', 'I’d have to find room', 'A little sorry']) {
    await clickButton(page, 'Next');
    await clickRadio(page, name);
  }
  await captureScreen(page, 'practice/pause-question');

  await clickButton(page, 'Next');
  await captureScreen(page, 'practice/pause-wait');

  await clickButton(page, 'Stop for now');
  await clickButton(page, 'Keep it for later');
  await clickButton(page, 'Pause before acquiring');
  await captureScreen(page, 'practice/pause-resume');

  await clickButton(page, 'Carry on');
  await clickButton(page, 'I’m ready now');
  await lowerNewRating(page);
  await clickButton(page, 'Next');
  await clickRadio(page, 'I’ll take it home');
  await captureScreen(page, 'practice/pause-choice');

  await clickButton(page, 'Save');
  await captureScreen(page, 'practice/pause-saved');

  await clickButton(page, 'See my past practice');
  await captureScreen(page, 'practice/history');
});
