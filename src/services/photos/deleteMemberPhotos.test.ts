import { createPhotoStandIns } from '../../../dev/standIns/photoServices';
import { seedPhoto } from '../../../tests/support/roomFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { deleteMemberPhotos } from './deleteMemberPhotos';
import { draftPhotoIdsValue } from './draftPhotos';

it('deletes every file except those of another member', async () => {
  const { photoFiles, photoPicker } = createPhotoStandIns();
  const [temporaryUri] = await photoPicker.pickPhotos(1);
  for (const photoId of ['current', 'deleted', 'draft', 'other-member']) {
    await photoFiles.savePhoto(photoId, temporaryUri);
  }
  const store = createOnboardedStore();
  seedPhoto(store, { id: 'current' });
  store.deleteRecord('roomPhoto', 'deleted');
  store.setLocalValue(draftPhotoIdsValue, ['draft']);

  await deleteMemberPhotos(photoFiles, store);

  expect(photoFiles.listUris()).toEqual([await photoFiles.getPhotoUri('other-member')]);
});
