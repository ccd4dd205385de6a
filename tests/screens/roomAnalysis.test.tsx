import { screen, waitFor } from '@testing-library/react-native';

import { uploadPhoto } from '@/services/photos/uploadPhoto';
import { setPlanStepCompleted } from '@/services/rooms/planSteps';

import { createAccount, seedAccount } from '../support/accounts';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  ROOM_ROUTE,
  seedPhoto,
  seedPlan,
  seedRoom,
  seedRoomWithPlan,
} from '../support/roomFixtures';
import {
  ANALYSIS_RESULT_TITLE,
  getPhoto,
  PHOTO_QUEUED_MESSAGE,
  renderCamera,
  submitPhoto,
} from '../support/roomSteps';
import {
  createNetworkError,
  createTestServices,
  interceptRequests,
  sendRequest,
} from '../support/testServices';

const LATER_TIMESTAMP = '2026-02-01T10:00:00.000Z';

async function saveRating(word) {
  await pressControl('radio', new RegExp(word));
  await pressButton('Save rating');
}

describe('consent', () => {
  async function rateDeclinedPhoto() {
    const app = await renderCamera();
    const handleUpload = jest.fn();
    interceptRequests(app.services, '/media', handleUpload);
    await submitPhoto('No, keep it on my phone');
    await pressButton('Rate it myself');
    await saveRating('Mild');
    return { app, handleUpload, stepCheckboxes: await screen.findAllByRole('checkbox') };
  }

  it('builds a plan from the rating of a declined photo', async () => {
    const { app, stepCheckboxes } = await rateDeclinedPhoto();

    expect(stepCheckboxes).toHaveLength(4);
    expect(getPhoto(app).severitySource).toBe('member');
  });

  it('does not upload a declined photo', async () => {
    const { app, handleUpload } = await rateDeclinedPhoto();

    expect(handleUpload).not.toHaveBeenCalled();
    expect(getPhoto(app).analysisStatus).toBe('not_requested');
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
    await screen.findByText(ANALYSIS_RESULT_TITLE);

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

    await screen.findByText(ANALYSIS_RESULT_TITLE);

    expect(screen.queryByText('Retake and replace it')).not.toBeOnTheScreen();
  });

  it('starts a second plan from the same photo with new steps', async () => {
    await renderApp({
      route: ROOM_ROUTE,
      seed: (store) => {
        seedRoom(store);
        seedPhoto(store);
        const [step] = seedPlan(store, ['Test the nearest smoke alarm']);
        setPlanStepCompleted(store, step.id, true);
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
        for (const step of seedRoomWithPlan(store)) setPlanStepCompleted(store, step.id, true);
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
    interceptRequests(app.services, '/media', async (config) => {
      mediaPaths.push(JSON.parse((await sendRequest(config)).data).url);
      throw createNetworkError(config);
    });
    await submitPhoto();
    await screen.findByText(PHOTO_QUEUED_MESSAGE);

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
