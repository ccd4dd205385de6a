import { expect, test } from '@playwright/test';

import { createTestEmail } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import {
  addGoal,
  addRoom,
  completeOnboarding,
  expectTotalXp,
  openTab,
  signIn,
} from '../support/memberSteps';
import { choosePicture } from '../support/photoSteps';

test('a new member signs in, completes a goal, analyses a room and completes a step', async ({
  page,
}) => {
  await test.step('sign in with the code from the mail, and onboard', async () => {
    await openApp(page);
    await signIn(page, createTestEmail());
    await completeOnboarding(page);
  });

  await test.step('complete a goal', async () => {
    await addGoal(page, 'Water the fern');
    await page.getByRole('checkbox', { name: 'Water the fern' }).click();
    await clickButton(page, 'Lovely');
    await expectTotalXp(page, 10);
  });

  await test.step('analyse a picture', async () => {
    await addRoom(page, 'Living room');
    await clickButton(page, 'Take a photo');
    await choosePicture(page, 'Take photo', 'room-full');
    await clickButton(page, 'Use this photo');
    await clickButton(page, 'Yes, analyse it');
    await expect(page.getByRole('heading', { name: /^[2-5] of 5/ })).toBeVisible();
    await clickButton(page, 'Save as before photo');
  });

  await test.step('complete a step', async () => {
    await clickButton(page, 'Start with step 1');
    await page.getByRole('button', { name: 'Mark done' }).waitFor();
    await page.getByRole('checkbox').first().click();
    // Back through the plan, the photo and the room.
    await page.evaluate(() => history.go(-3));
    await openTab(page, 'Home');
    await expectTotalXp(page, 15);
  });
});
