import { expect } from '@playwright/test';

import { clickButton } from './app';
import { readLoginCode } from './mail';

export async function signIn(page, email) {
  await page.getByLabel('Your e-mail').fill(email);
  await clickButton(page, 'Send my code');
  // The field appears after the mail is sent, so an earlier code is never read.
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await readLoginCode(email));
  await clickButton(page, 'Sign in');
}

/** Onboards Robin, with a dog named Biscuit. */
export async function completeOnboarding(page) {
  await page.getByLabel('Display name').fill('Robin');
  await clickButton(page, 'Next');
  await page.getByRole('radio', { name: 'Dog' }).click();
  await clickButton(page, 'Next');
  await page.getByLabel('Pet name').fill('Biscuit');
  await clickButton(page, 'Next');
  await page.getByRole('button', { name: /^Time zone/ }).waitFor();
  await clickButton(page, 'Next');
  await clickButton(page, 'No reminder, thanks');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function openMenuItem(page, name) {
  await clickButton(page, 'Menu');
  await clickButton(page, name);
}

export async function addGoal(page, title) {
  await clickButton(page, 'Add goal');
  await page.getByRole('textbox', { name: 'One small step' }).fill(title);
  await clickButton(page, 'Save goal');
}

export async function addRoom(page, name) {
  await openTab(page, 'Rooms');
  await clickButton(page, 'Add room');
  await page.getByLabel('Room name').fill(name);
  await clickButton(page, 'Save room');
}

export function expectTotalXp(page, totalXp) {
  return expect(page.getByRole('button', { name: `Total: ${totalXp} XP` })).toBeVisible();
}
