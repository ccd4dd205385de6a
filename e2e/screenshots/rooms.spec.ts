import { createReadStream } from 'node:fs';

import { test } from '@playwright/test';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import {
  createSuggestedSteps,
  ROOM_ROUTE,
  seedPhoto,
  seedPlan,
  seedRoom,
} from '../../tests/support/roomFixtures';
import { clickButton, clickRadio, loadRoute, openApp, setOnline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePicture, getPicturePath, openCamera } from '../support/photoSteps';

const DAY_MS = 86_400_000;
const LONGEST_ROOM_NAME = 'The little room at the top of the stairs';
const LONGEST_STEP_TEXT =
  'Go through the basket of sewing patterns that lives behind the old blue armchair';

async function uploadPicture(account, pictureName) {
  const response = await account.api.postForm('/media', {
    file: createReadStream(getPicturePath(pictureName)),
  });
  return response.data.mediaId;
}

async function createAccountWithRooms() {
  const account = await createAccount();
  await seedAccount(account, async (store) => {
    seedRoom(store);
    seedPlan(store, ['Free one seat for yourself', LONGEST_STEP_TEXT]);
    const timeline = [
      { id: 'photo-1', kind: 'before', severity: 4, pictureName: 'room-full', ageInDays: 37 },
      { id: 'photo-2', kind: 'progress', severity: 3, pictureName: 'room-halfway', ageInDays: 16 },
      { id: 'photo-3', kind: 'progress', severity: 1, pictureName: 'room-clear', ageInDays: 1 },
    ];
    for (const { pictureName, ageInDays, ...photo } of timeline) {
      const takenAt = new Date(Date.now() - ageInDays * DAY_MS).toISOString();
      seedPhoto(store, { ...photo, takenAt, mediaId: await uploadPicture(account, pictureName) });
    }
    store.updateRecord('roomPhoto', 'photo-3', {
      retakeReason: 'dark',
      summary: 'This room has plenty of space to use and enjoy.',
      suggestedSteps: createSuggestedSteps(['Reset one table', 'Choose one surface to keep free']),
    });
    seedRoom(store, {
      id: 'room-2',
      name: LONGEST_ROOM_NAME,
      createdAt: '2026-02-01T10:00:00.000Z',
    });
    seedPhoto(store, { id: 'photo-4', roomId: 'room-2', severitySource: 'member' });
    seedRoom(store, { id: 'room-3', name: 'Kitchen', createdAt: '2026-03-01T10:00:00.000Z' });
  });
  return account;
}

async function dragHorizontally(page, locator, targetX) {
  await locator.hover();
  const { y, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(targetX, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('first room', async ({ page }) => {
  await openApp(page, '/rooms', await createAccount());
  await page.getByText('Start with one room').waitFor();
  await captureScreen(page, 'rooms/empty');

  await clickButton(page, 'Add room');
  await clickButton(page, 'Living room');
  await captureScreen(page, 'rooms/add');

  await clickButton(page, 'Save room');
  await captureScreen(page, 'rooms/room-empty');

  await clickButton(page, 'Take a photo');
  await captureScreen(page, 'analyse/camera');
});

test('analysis', async ({ page }) => {
  await openCamera(page);
  await choosePicture(page, 'Take photo', 'room-full');
  await clickButton(page, 'Smaller frame');
  await captureScreen(page, 'analyse/crop');

  await clickButton(page, 'Use this photo');
  await page.getByText('Send this photo for analysis?').waitFor();
  await captureScreen(page, 'analyse/consent');

  await clickButton(page, /^Tailor my plan/);
  await page.getByRole('checkbox', { name: 'Papers' }).click();
  await captureScreen(page, 'analyse/preferences');

  await clickButton(page, 'Save answers');
  await clickButton(page, 'Yes, analyse it');
  await page.getByText('Start here').waitFor();
  await captureScreen(page, 'analyse/result');

  await clickButton(page, 'Adjust');
  await captureScreen(page, 'analyse/adjust');

  await clickButton(page, 'Close');
  await clickButton(page, 'Start with step 1');
  await clickButton(page, 'Mark done');
  await clickButton(page, 'Mark done');
  await captureScreen(page, 'plan/active');

  await clickButton(page, 'Show me');
  await captureScreen(page, 'plan/start-region');

  await clickButton(page, 'Close');
  await clickButton(page, /^Options for Sort a stack of paper/);
  await captureScreen(page, 'plan/step-menu');
});

test('analysis faults', async ({ page }) => {
  await openCamera(page);
  await choosePicture(page, 'Choose from gallery', 'room-halfway');
  await clickButton(page, 'Use this photo');
  await clickButton(page, 'No, keep it on my phone');
  await captureScreen(page, 'analyse/declined');

  await setOnline(page, false);
  await clickButton(page, 'Analyse it instead');
  await clickButton(page, 'Yes, analyse it');
  await captureScreen(page, 'analyse/offline');

  await page.route('**/analyse', (request) => request.fulfill({ status: 500, json: {} }));
  await setOnline(page, true);
  await page.getByText('The analysis didn’t finish').waitFor();
  await captureScreen(page, 'analyse/failed');

  await page.route('**/analyse', () => {});
  await clickButton(page, 'Try again');
  await captureScreen(page, 'analyse/loading');
});

test('room history', async ({ page }) => {
  await openApp(page, '/rooms', await createAccountWithRooms());
  await page.getByText('Kitchen').waitFor();
  await captureScreen(page, 'rooms/list');

  await clickButton(page, /^The little room/);
  await captureScreen(page, 'rooms/other-phone');

  await clickButton(page, 'Back');
  await clickButton(page, /^Living room/);
  await captureScreen(page, 'rooms/room');

  await page.getByText('Before', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rooms/timeline');

  await clickButton(page, 'Room options');
  await clickButton(page, 'Delete room');
  await page.getByText('Delete this room?').waitFor();
  await captureScreen(page, 'rooms/delete');

  await clickButton(page, 'Cancel');
  await clickButton(page, /^1 · Clear/);
  await captureScreen(page, 'analyse/retake');

  await page.getByText('Keep my current plan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'analyse/suggested-plan');

  await clickButton(page, 'View photo full screen');
  await dragHorizontally(page, page.getByRole('dialog'), 350);
  await page.getByText('2 of 3').waitFor();
  await clickButton(page, 'Zoom in or out');
  await captureScreen(page, 'rooms/viewer');

  await loadRoute(page, '/rooms/unknown');
  await captureScreen(page, 'rooms/missing');
});

test('finished plan', async ({ page }) => {
  await openApp(page, `${ROOM_ROUTE}/plan`, await createAccountWithRooms());
  await clickButton(page, 'Add step');
  await captureScreen(page, 'plan/add-step');

  await clickButton(page, 'Close');
  await clickButton(page, 'Mark done');
  await clickButton(page, /^Options for Go through/);
  await clickButton(page, 'Skip this step');
  await page.getByText('You finished this plan').waitFor();
  await captureScreen(page, 'plan/finished');

  await clickButton(page, 'Take an after photo');
  await captureScreen(page, 'analyse/camera-overlay');

  await choosePicture(page, 'Take photo', 'room-clear');
  await clickButton(page, 'Use this photo');
  await clickButton(page, 'No, keep it on my phone');
  await clickButton(page, 'Rate it myself');
  await clickRadio(page, 'Clear');
  await clickButton(page, 'Save rating');
  await clickButton(page, 'Lovely');
  await captureScreen(page, 'analyse/after-photo');

  await clickButton(page, 'See before and after');
  await dragHorizontally(page, page.getByRole('slider'), 110);
  await captureScreen(page, 'rooms/comparison');

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await captureScreen(page, 'plan/finished-with-photo');

  await clickButton(page, 'Plan options');
  await clickButton(page, 'Set this plan aside');
  await page.getByText('Set this plan aside?').waitFor();
  await captureScreen(page, 'plan/set-aside');
});

test('portrait photo', async ({ page }) => {
  await openCamera(page);
  await choosePicture(page, 'Take photo', 'room-rotated-with-gps');
  await clickButton(page, 'Use this photo');
  await clickButton(page, 'Yes, analyse it');
  await page.getByText('Start here').waitFor();
  await captureScreen(page, 'analyse/result-portrait');

  await clickButton(page, 'Adjust');
  await clickRadio(page, 'Severe');
  await setOnline(page, false);
  await clickButton(page, 'Save rating');
  await page.getByText('Your steps will arrive').waitFor();
  await captureScreen(page, 'analyse/plan-offline');

  await setOnline(page, true);
  await page.getByText('Start a path towards your seat').scrollIntoViewIfNeeded();
  await captureScreen(page, 'analyse/severity-5');
});

test('failed download', async ({ page }) => {
  await page.route('**/media/*', (request) => request.abort());
  await openApp(page, `${ROOM_ROUTE}/photos/photo-1`, await createAccountWithRooms());
  await page.getByText('We couldn’t load this photo').waitFor();
  await captureScreen(page, 'rooms/download-failed');
});

test('permissions', async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('cameraPermission', 'denied');
    localStorage.setItem('galleryPermission', 'denied');
  });
  await openCamera(page);
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'analyse/camera-denied');

  await clickButton(page, 'Choose from gallery');
  await page.getByText('Photo access is off').waitFor();
  await captureScreen(page, 'analyse/gallery-denied');
});
