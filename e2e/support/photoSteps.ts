import path from 'node:path';

import type { Page } from '@playwright/test';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import { ROOM_ROUTE, seedRoom } from '../../tests/support/roomFixtures';
import { clickButton, openApp } from './app';

export function getPicturePath(pictureName: string): string {
  return path.resolve(__dirname, `../../dev/pictures/${pictureName}.jpg`);
}

/** Clicks a button that opens the file chooser, and chooses a file of dev/pictures. */
export async function choosePicture(
  page: Page,
  buttonName: string,
  pictureName: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(getPicturePath(pictureName));
}

/** Opens the camera of a new member's only room. */
export async function openCamera(page: Page): Promise<void> {
  const account = await createAccount();
  await seedAccount(account, (store) => seedRoom(store));
  await openApp(page, `${ROOM_ROUTE}/analyse`, account);
}
