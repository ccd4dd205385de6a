import { expect, test } from '@playwright/test';

import { createAccount } from '../../tests/support/accounts';
import { clickButton, openApp } from '../support/app';
import { advanceClock, toggleSound } from '../support/relaxSteps';

/** expo-audio never attaches its elements to the document, so they are recorded as they play. */
function recordAudioElements() {
  const { play } = HTMLMediaElement.prototype;
  window.audioElements = new Set();
  HTMLMediaElement.prototype.play = function playAndRecord() {
    window.audioElements.add(this);
    return play.call(this);
  };
}

function listAudibleVolumes() {
  return [...window.audioElements]
    .filter(
      ({ paused, currentTime, src }) => !paused && currentTime > 0 && !src.includes('silence'),
    )
    .map(({ volume }) => volume);
}

test('two bundled sounds play through expo-audio and fade out with the timer', async ({ page }) => {
  const getVolumes = () => page.evaluate(listAudibleVolumes);
  const countFadedSounds = async () => (await getVolumes()).filter((volume) => volume < 0.2).length;
  await page.addInitScript(recordAudioElements);
  await openApp(page, '/relax', await createAccount());
  await toggleSound(page, 'Rain');
  await toggleSound(page, 'Forest');
  await clickButton(page, 'Start timer');
  await expect.poll(getVolumes).toEqual([0.7, 0.7]);

  await advanceClock(page, 14 * 60 + 48);

  await expect.poll(countFadedSounds).toBe(2);
  await expect(page.getByText('You gave it 15 minutes')).toBeVisible();
  expect(await getVolumes()).toEqual([]);
});
