import { AxiosError } from 'axios';

import { importPhoto } from '@/services/photos/preparePhoto';

import { createNetworkStandIn } from '../../../dev/standIns/network';
import { createPhotoStandIns } from '../../../dev/standIns/photoServices';
import {
  createSuggestedSteps,
  ROOM_ID,
  seedPhoto,
  seedRoom,
} from '../../../tests/support/roomFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { startPhotoQueue } from './photoQueue';
import { addRoomPhoto, ratePhoto, requestAnalysis } from './roomPhotos';

const RESPONSE_DELAY_MS = 100;
const RESPONSE_BODY = {
  mediaId: 'media-1',
  summary: 'Summary',
  startRegion: null,
  retakeReason: null,
  steps: createSuggestedSteps(['Suggested step']),
};

let store;
let services;
let api;
let stopQueue;

beforeEach(() => {
  jest.useFakeTimers();
  store = createOnboardedStore();
  seedRoom(store);
  services = { ...createPhotoStandIns(), network: createNetworkStandIn() };
  api = {
    post: jest.fn(async (_path, { severity = 4 }) => {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return { status: 200, data: { ...RESPONSE_BODY, severity } };
    }),
  };
  stopQueue = startPhotoQueue({ api, store, sync: { syncRecords: async () => true } }, services);
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

async function queuePhoto() {
  const [uri] = await services.photoPicker.pickPhotos(1);
  const image = await importPhoto(services, uri);
  const photo = await addRoomPhoto(services.photoFiles, store, {
    id: 'photo-1',
    roomId: ROOM_ID,
    kind: 'progress',
    image,
  });
  requestAnalysis(store, photo.id, true);
  return photo;
}

it('sends one upload and one analysis request for a photo', async () => {
  await queuePhoto();

  await jest.runAllTimersAsync();

  expect(api.post.mock.calls.map(([path]) => path)).toEqual(['/media', '/rooms/room-1/analyse']);
});

it('backs off while uploads keep failing', async () => {
  api.post.mockRejectedValue(new AxiosError('Network Error'));
  await queuePhoto();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.post).toHaveBeenCalledTimes(6);
});

it('leaves a pending photo to the phone that has its file', async () => {
  const photo = seedPhoto(store, { analysisStatus: 'pending', severity: null });

  await jest.runAllTimersAsync();

  expect(store.getRecord('roomPhoto', photo.id)).toEqual(photo);
});

it('does not restore a photo that was deleted during its analysis', async () => {
  const photo = await queuePhoto();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 1.5);

  store.deleteRecord('roomPhoto', photo.id);
  await jest.runAllTimersAsync();

  expect(store.listRecords('roomPhoto')).toEqual([]);
});

it('keeps a rating that the member gave during the analysis', async () => {
  const photo = await queuePhoto();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 1.5);

  ratePhoto(store, photo, 2);
  await jest.runAllTimersAsync();

  expect(store.getRecord('roomPhoto', photo.id)).toMatchObject({
    severity: 2,
    severitySource: 'member',
  });
});

it('keeps the second of two ratings when the first response arrives after it', async () => {
  const photo = seedPhoto(store);
  ratePhoto(store, photo, 2);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

  ratePhoto(store, photo, 3);
  await jest.runAllTimersAsync();

  expect(store.getRecord('roomPhoto', photo.id)).toMatchObject({
    severity: 3,
    isPlanRequested: false,
  });
});

it('aborts the upload of a photo that is deleted', async () => {
  const photo = await queuePhoto();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

  store.deleteRecord('roomPhoto', photo.id);

  const [, , uploadConfig] = api.post.mock.lastCall;
  expect(uploadConfig.signal.aborted).toBe(true);
});

it('deletes the file of a photo whose room another phone deleted', async () => {
  await queuePhoto();

  store.deleteRecord('room', ROOM_ID);
  await jest.runAllTimersAsync();

  expect(await services.photoFiles.listPhotoIds()).toEqual([]);
});

it('sends no request after it is stopped', async () => {
  await queuePhoto();

  stopQueue();
  await jest.runAllTimersAsync();

  expect(api.post).not.toHaveBeenCalled();
});
