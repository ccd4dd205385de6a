import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';

import { uploadPhoto } from '@/services/photos/uploadPhoto';
import { setPlanStepDone } from '@/services/rooms/planSteps';

import { createAccount, seedAccount } from '../support/accounts';
import { pressButton, pressControl, setAppState } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  ROOM_ROUTE,
  seedPhoto,
  seedPlan,
  seedRoom,
  seedRoomWithPlan,
} from '../support/roomFixtures';
import { renderCamera, submitPhoto } from '../support/roomSteps';
import {
  createHttpError,
  createNetworkError,
  createTestServices,
  sendRequest,
} from '../support/testServices';

const RESULT_TITLE = '4 of 5 · Heavy';
const LATER_TIMESTAMP = '2026-02-01T10:00:00.000Z';
const OFFLINE_MESSAGE = 'Analysis needs a connection; photo saved to try later';

function interceptRequests(app, pathSuffix, handleRequest) {
  app.services.handleRequest = async (config) =>
    config.url.endsWith(pathSuffix) ? handleRequest(config) : sendRequest(config);
}

function rejectWithStatus(status, code) {
  return (config) => Promise.reject(createHttpError(config, status, code));
}

function resolveWithBody(status, data) {
  return (config) => ({ status, headers: {}, config, data });
}

function getPhoto(app) {
  return app.store.listRecords('roomPhoto')[0];
}

async function saveRating(word) {
  await pressControl('radio', new RegExp(word));
  await pressButton('Save rating');
}

describe('consent', () => {
  it('builds a plan from the rating of a declined photo without uploading it', async () => {
    const app = await renderCamera();
    const handleUpload = jest.fn();
    interceptRequests(app, '/media', handleUpload);

    await submitPhoto('No, keep it on my phone');
    await pressButton('Rate it myself');
    await saveRating('Mild');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(4);
    expect(getPhoto(app)).toMatchObject({
      analysisStatus: 'not_requested',
      severitySource: 'member',
    });
    expect(handleUpload).not.toHaveBeenCalled();
  });

  it('keeps only the cropped file of a gallery photo', async () => {
    const app = await renderCamera();

    await pressButton('Choose from gallery');
    await pressButton('Smaller frame');
    await pressButton('Use this photo');
    await pressButton('No, keep it on my phone');
    await screen.findByText('Kept on your phone');

    expect(getPhoto(app)).toMatchObject({ width: 922, height: 691 });
    await waitFor(() => expect(app.services.photoFiles.listUris()).toHaveLength(1));
  });

  it('keeps the crop after going back from the consent question', async () => {
    const app = await renderCamera();
    await pressButton('Choose from gallery');
    await pressButton('Smaller frame');
    await pressButton('Use this photo');
    await screen.findByText('Send this photo for analysis?');

    await pressButton('Back');
    await pressButton('Use this photo');
    await pressButton('No, keep it on my phone');
    await screen.findByText('Kept on your phone');

    expect(getPhoto(app)).toMatchObject({ width: 922, height: 691 });
  });
});

describe('result', () => {
  it('sets kind to before on "Save as before photo"', async () => {
    const app = await renderCamera();
    await submitPhoto();

    await pressButton('Save as before photo');

    expect(getPhoto(app).kind).toBe('before');
  });

  it('rebuilds the plan from changed preferences', async () => {
    await renderApp({ route: `${ROOM_ROUTE}/photos/photo-1`, seed: seedRoomWithPlan });

    await pressButton(/^Tailor my plan/);
    await pressControl('checkbox', 'Clothes');
    await pressButton('Save answers');

    expect(await screen.findByText('Decide on ten pieces of clothing')).toBeOnTheScreen();
  });

  it('fetches the plan for a rating adjusted offline after reconnection', async () => {
    const app = await renderApp({
      route: `${ROOM_ROUTE}/photos/photo-1`,
      seed: seedRoomWithPlan,
      isOnline: false,
    });
    await pressButton('Adjust');
    await saveRating('Mild');
    await screen.findByText(/Your steps will arrive/);

    await app.setOnline(true);

    expect(await screen.findByText('Gather loose things from one patch')).toBeOnTheScreen();
  });

  it('replaces an active plan only after confirmation', async () => {
    const app = await renderCamera({ seed: seedRoomWithPlan });
    await submitPhoto();

    await pressButton('Use this plan');
    expect(app.store.getRecord('plan', 'plan-1').status).toBe('active');
    await pressButton('Replace plan');

    expect(app.store.getRecord('plan', 'plan-1').status).toBe('abandoned');
  });

  it('replaces a dark photo with its retake', async () => {
    const app = await renderApp({
      route: `${ROOM_ROUTE}/photos/photo-1`,
      seed: (store) => {
        seedRoom(store);
        seedPhoto(store, { severity: 3, retakeReason: 'dark' });
      },
    });

    await pressButton('Retake and replace it');
    await submitPhoto();
    await screen.findByText(RESULT_TITLE);

    expect(app.store.listRecords('roomPhoto')).toMatchObject([{ kind: 'before', severity: 4 }]);
  });

  it('offers no retake of a photo that a later photo follows', async () => {
    await renderApp({
      route: `${ROOM_ROUTE}/photos/photo-1`,
      seed: (store) => {
        seedRoom(store);
        seedPhoto(store, { retakeReason: 'dark' });
        seedPhoto(store, { id: 'photo-2', kind: 'progress', takenAt: LATER_TIMESTAMP });
      },
    });

    await screen.findByText(RESULT_TITLE);

    expect(screen.queryByText('Retake and replace it')).not.toBeOnTheScreen();
  });

  it('starts a second plan from the same photo with new steps', async () => {
    await renderApp({
      route: ROOM_ROUTE,
      seed: (store) => {
        seedRoom(store);
        seedPhoto(store);
        const [step] = seedPlan(store, ['Test the nearest smoke alarm']);
        setPlanStepDone(store, step.id, true);
      },
    });

    await pressButton(/^Get a new plan/);
    await pressButton('Start this plan');

    expect(await screen.findByRole('heading', { name: /^Keep a torch/ })).toBeOnTheScreen();
  });

  it('builds the next plan from an after photo on request', async () => {
    await renderApp({
      route: ROOM_ROUTE,
      seed: (store) => {
        for (const step of seedRoomWithPlan(store)) setPlanStepDone(store, step.id, true);
        seedPhoto(store, { id: 'photo-2', kind: 'after', takenAt: LATER_TIMESTAMP });
      },
    });

    await pressButton(/^Get a new plan/);

    expect(await screen.findByRole('button', { name: 'Start with step 1' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes an upload whose response was lost', async () => {
    const app = await renderCamera();
    const mediaPaths = [];
    interceptRequests(app, '/media', async (config) => {
      mediaPaths.push(JSON.parse((await sendRequest(config)).data).url);
      throw createNetworkError(config);
    });
    await submitPhoto();
    await screen.findByText(OFFLINE_MESSAGE);

    await pressButton('Photo options');
    await pressButton('Delete photo');
    await pressButton('Delete');
    await app.syncRecords();

    await expect(app.account.api.get(mediaPaths[0])).rejects.toMatchObject({ status: 404 });
  });

  it('removes the file that a second phone downloaded', async () => {
    const account = await createAccount();
    const firstPhone = createTestServices();
    const [uri] = await firstPhone.photoPicker.pickPhotos(1);
    const media = await uploadPhoto(account.api, firstPhone, { uri, width: 1024, height: 768 }, {});
    const app = await renderApp({
      account,
      route: '/rooms',
      seed: (store) => {
        seedRoom(store);
        seedPhoto(store, { mediaId: media.mediaId });
      },
    });
    await waitFor(() => expect(app.services.photoFiles.listUris()).toHaveLength(1));
    await app.syncRecords();

    await seedAccount(account, (store) => store.deleteRecord('roomPhoto', 'photo-1'));
    await app.syncRecords();

    await waitFor(() => expect(app.services.photoFiles.listUris()).toEqual([]));
  });

  it.each([
    ['photo', 'Photo options', 'Delete photo'],
    ['room', 'Room options', 'Delete room'],
  ])('deleting the %s removes the local file and the upload', async (target, menu, option) => {
    const app = await renderCamera({ route: ROOM_ROUTE });
    await pressButton('Take a photo');
    await submitPhoto();
    await screen.findByRole('button', { name: 'Start with step 1' });
    await app.syncRecords();
    const mediaPath = `/media/${getPhoto(app).mediaId}`;
    if (target === 'room') await pressButton('Back');

    await pressButton(menu);
    await pressButton(option);
    await pressButton('Delete');
    await app.syncRecords();

    await expect(app.account.api.get(mediaPath)).rejects.toMatchObject({ status: 404 });
    await waitFor(() => expect(app.services.photoFiles.listUris()).toEqual([]));
  });
});

describe('faults', () => {
  it.each([
    ['a severity outside 1 to 5', resolveWithBody(200, { severity: 7, summary: '', steps: [] })],
    ['a 500', rejectWithStatus(500)],
    ['the 504 that follows a killed worker', rejectWithStatus(504, 'analysis_timeout')],
    ['an attempt that stays pending', resolveWithBody(202, { status: 'pending' })],
  ])('%s sets analysisStatus to failed, and a retry succeeds', async (_fault, handleRequest) => {
    const app = await renderCamera();
    interceptRequests(app, '/analyse', handleRequest);
    await submitPhoto();
    await screen.findByText('The analysis didn’t finish');
    expect(getPhoto(app).analysisStatus).toBe('failed');

    app.services.handleRequest = sendRequest;
    await pressButton('Try again');

    expect(await screen.findByText(RESULT_TITLE)).toBeOnTheScreen();
  });

  it('treats a connection timeout as offline', async () => {
    const app = await renderCamera();
    interceptRequests(app, '/analyse', (config) => {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    });

    await submitPhoto();

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('retries a failed upload without user action', async () => {
    const app = await renderCamera();
    const handleUpload = jest.fn(rejectWithStatus(503));
    interceptRequests(app, '/media', handleUpload);
    await submitPhoto();
    await screen.findByText(OFFLINE_MESSAGE);

    handleUpload.mockImplementation(sendRequest);

    expect(await screen.findByText(RESULT_TITLE)).toBeOnTheScreen();
  });

  it('analyses a queued_offline photo after a restart', async () => {
    const app = await renderCamera({ isOnline: false });
    await submitPhoto();
    await screen.findByText(OFFLINE_MESSAGE);

    const restartedApp = await app.restart('/rooms');
    await screen.findByText('Waiting for a connection');
    await restartedApp.setOnline(true);

    expect(await screen.findByText('4 · Heavy')).toBeOnTheScreen();
  });

  it('keeps the photo for another try when the disk is full', async () => {
    const app = await renderCamera();
    jest.spyOn(app.services.photoFiles, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
    await submitPhoto();
    await screen.findByText(/Free some space on your phone/);

    await pressButton('Yes, analyse it');

    expect(await screen.findByText(RESULT_TITLE)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  function createDeniedServices() {
    const services = createTestServices();
    services.camera.hasPermission = async () => false;
    services.camera.requestPermission = async () => false;
    return services;
  }

  beforeEach(() => jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue());

  it('offers the system settings when camera access is denied', async () => {
    await renderCamera({ services: createDeniedServices() });

    await screen.findByText('Camera access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the camera on return from granting access', async () => {
    const app = await renderCamera({ services: createDeniedServices() });
    await screen.findByText('Camera access is off');

    await setAppState('background');
    app.services.camera.hasPermission = async () => true;
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('offers the system settings when gallery access is denied', async () => {
    const app = await renderCamera();
    app.services.photoPicker.requestPermission = async () => false;

    await pressButton('Choose from gallery');
    await screen.findByText('Photo access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
