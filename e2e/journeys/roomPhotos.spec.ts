import { expect, test } from '@playwright/test';

import { clickButton } from '../support/app';
import { choosePicture, openCamera } from '../support/photoSteps';

/** Returns the file that the consent screen offers to upload. */
async function readPreparedPhoto(page) {
  await page.getByText('Send this photo for analysis?').waitFor();
  return page.getByAltText('Your photo').evaluate(async ({ src }) => {
    const file = await (await fetch(src)).blob();
    const { width, height } = await createImageBitmap(file);
    return { width, height, hasExif: (await file.text()).includes('Exif\0') };
  });
}

/** Moves two touch points apart horizontally, around the centre of the viewport. */
async function performPinch(page, { initialDistance, finalDistance }) {
  const session = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize();
  for (let distance = initialDistance; distance <= finalDistance; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === initialDistance ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: (width - distance) / 2, y: height / 2 },
        { id: 1, x: (width + distance) / 2, y: height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('regression case 14: a 4032 × 3024 JPEG with orientation 6 and GPS becomes 1536 × 2048 without metadata', async ({
  page,
}) => {
  await openCamera(page);

  await choosePicture(page, 'Choose from gallery', 'room-rotated-with-gps');
  await clickButton(page, 'Use this photo');

  expect(await readPreparedPhoto(page)).toEqual({ width: 1536, height: 2048, hasExif: false });
});

test('dragging a corner to the centre crops the photo to half its width', async ({ page }) => {
  await openCamera(page);
  await choosePicture(page, 'Take photo', 'room-full');
  await page.getByAltText('Your photo').waitFor();
  const box = await page.getByAltText('Your photo').boundingBox();

  await page.mouse.move(box.x + 5, box.y + 5);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 40 });
  await page.mouse.up();
  await clickButton(page, 'Use this photo');

  expect((await readPreparedPhoto(page)).width / 1024).toBeCloseTo(0.5, 1);
});

test.describe('touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch enlarges the full-screen photo', async ({ page }) => {
    await openCamera(page);
    await choosePicture(page, 'Take photo', 'room-full');
    await clickButton(page, 'Use this photo');
    await clickButton(page, 'No, keep it on my phone');
    await clickButton(page, 'View photo full screen');
    const photo = page.getByAltText('Your room');
    const initialBox = await photo.boundingBox();

    await performPinch(page, { initialDistance: 60, finalDistance: 300 });

    await expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBeGreaterThan(initialBox.width * 2);
  });
});
