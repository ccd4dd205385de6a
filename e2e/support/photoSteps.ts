import path from 'node:path';

import type { Page } from '@playwright/test';

import { clickButton } from './app';

export function getPicturePath(pictureName: string): string {
  return path.resolve(__dirname, `../../dev/pictures/${pictureName}.jpg`);
}

/** Clicks a button that opens the file chooser, and chooses a file from dev/pictures. */
export async function choosePicture(
  page: Page,
  buttonName: string,
  pictureName: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(getPicturePath(pictureName));
}
