import { expect, test } from '@playwright/test';

import { createTestEmail } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import { readLoginCode } from '../support/mail';
import { choosePicture } from '../support/photoSteps';

test('a new member signs in, completes a goal, analyses a room and completes a step', async ({
  page,
}) => {
  await test.step('sign in with the code from the mail', async () => {
    const email = createTestEmail();
    await openApp(page);
    await page.getByLabel('Your e-mail').fill(email);
    await clickButton(page, 'Send my code');
    await page.getByLabel('Six-digit code').fill(await readLoginCode(email));
    await clickButton(page, 'Sign in');
  });

  await test.step('onboard', async () => {
    await page.getByLabel('Display name').fill('Robin');
    await clickButton(page, 'Next');
    await page.getByRole('radio', { name: 'Dog' }).click();
    await clickButton(page, 'Next');
    await page.getByLabel('Pet name').fill('Biscuit');
    await clickButton(page, 'Next');
    await page.getByRole('button', { name: /^Time zone/ }).waitFor();
    await clickButton(page, 'Next');
    await clickButton(page, 'No reminder, thanks');
  });

  await test.step('complete a goal', async () => {
    await clickButton(page, 'Add goal');
    await page.getByRole('textbox', { name: 'One small step' }).fill('Water the fern');
    await clickButton(page, 'Save goal');
    await page.getByRole('checkbox', { name: 'Water the fern' }).click();
    await clickButton(page, 'Lovely');
    await expect(page.getByRole('button', { name: 'Total: 10 XP' })).toBeVisible();
  });

  await test.step('analyse a picture', async () => {
    await page.getByRole('tab', { name: 'Rooms' }).click();
    await clickButton(page, 'Add room');
    await page.getByLabel('Room name').fill('Living room');
    await clickButton(page, 'Save room');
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
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByRole('button', { name: 'Total: 15 XP' })).toBeVisible();
  });
});
