import { seedPhoto } from '../../../tests/support/roomFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { ratePhoto, setPhotoKind } from './roomPhotos';

it('marks the first photo as before when a later one becomes an after photo', () => {
  const store = createOnboardedStore();
  seedPhoto(store, { kind: 'progress' });
  const laterPhoto = seedPhoto(store, { id: 'photo-2', takenAt: '2026-02-01T10:00:00.000Z' });

  setPhotoKind(store, laterPhoto, 'after');

  expect(store.getRecord('roomPhoto', 'photo-1').kind).toBe('before');
});

it('keeps severitySource when the member confirms the same severity', () => {
  const store = createOnboardedStore();

  ratePhoto(store, seedPhoto(store), 4);

  expect(store.getRecord('roomPhoto', 'photo-1').severitySource).toBe('analyser');
});

it('requests no plan when the member rates an after photo', () => {
  const store = createOnboardedStore();

  ratePhoto(store, seedPhoto(store, { kind: 'after' }), 2);

  expect(store.getRecord('roomPhoto', 'photo-1').isPlanRequested).toBe(false);
});
