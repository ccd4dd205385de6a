import { test } from '@playwright/test';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import { FOCUS_PRESET, PLAN_STEP } from '../../tests/support/relaxFixtures';
import { seedGoal, seedXp } from '../../tests/support/stores';
import { clickButton, clickRadio, loadRoute, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { advanceClock, toggleSound } from '../support/relaxSteps';

async function openRelax(page, seed, route = '/relax') {
  const account = await createAccount();
  await seedAccount(account, (store) => {
    seedXp(store, 350);
    seed(store);
  });
  await openApp(page, route, account);
}

test('new member', async ({ page }) => {
  await openApp(page, '/relax', await createAccount());
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'relax/idle');

  await clickButton(page, /Timer length/);
  await captureScreen(page, 'relax/timer-length');

  await clickButton(page, 'Close');
  await clickButton(page, 'Focus view');
  await captureScreen(page, 'relax/focus-idle');

  await clickButton(page, 'Back');
  await page.route(/\.wav/, (request) => request.abort());
  await toggleSound(page, 'Brown noise');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'relax/playback-failed');

  await clickButton(page, 'My mixes');
  await captureScreen(page, 'relax/mixes-empty');
});

test('running timer', async ({ page }) => {
  await openRelax(page, (store) => seedGoal(store, 'Make room on one chair'));
  await clickButton(page, 'Scene');
  await clickRadio(page, 'Rainy window');
  await captureScreen(page, 'relax/scenes');

  await clickButton(page, 'Done');
  await toggleSound(page, 'Rain');
  await toggleSound(page, 'Forest');
  await clickButton(page, 'Start timer');
  await advanceClock(page, 240);
  await page.getByText(/^10:\d\d$/).waitFor();
  await captureScreen(page, 'relax/running');

  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'relax/now-playing');

  await loadRoute(page, '/relax/mixes');
  await page.getByRole('region', { name: 'Now playing' }).waitFor();
  await captureScreen(page, 'relax/now-playing-restored');
});

test('plan step', async ({ page }) => {
  await openRelax(page, (store) => store.saveRecord('planStep', PLAN_STEP));
  await clickButton(page, 'Scene');
  await clickRadio(page, 'Woodland');
  await page.getByRole('switch', { name: 'Breathing guide' }).click();
  await clickButton(page, 'Done');
  await captureScreen(page, 'relax/breathing');

  await loadRoute(page, `/relax/focus?planStepId=${PLAN_STEP.id}`);
  await page
    .getByText(/^9:\d\d$/)
    .first()
    .waitFor();
  await captureScreen(page, 'relax/focus');

  await clickButton(page, 'Add a sound');
  await captureScreen(page, 'relax/focus-sounds');
  await clickButton(page, 'Done');

  await advanceClock(page, 600);
  await page.getByText('You gave it 10 minutes').waitFor();
  await captureScreen(page, 'relax/finished');
});

test('saved mixes with the longest name', async ({ page }) => {
  await openRelax(
    page,
    (store) => {
      store.saveRecord('focusPreset', FOCUS_PRESET);
      store.saveRecord('focusPreset', {
        ...FOCUS_PRESET,
        id: 'longest',
        name: 'Wednesday afternoons with the newspapers',
        sounds: [...FOCUS_PRESET.sounds, { soundId: 'brown_noise', volume: 1 }],
        timerMinutes: 90,
        sceneId: 'seaside',
      });
    },
    '/relax/mixes',
  );
  await page.getByText(FOCUS_PRESET.name).waitFor();
  await captureScreen(page, 'relax/mixes');

  await clickButton(page, 'Save current mix');
  await captureScreen(page, 'relax/mix-name');
});
