import { act, screen, waitFor } from '@testing-library/react-native';

import { POST_DRAFT_KEY } from '@/logic/community/draft';
import { acceptGuidelines } from '@/services/community/guidelines';
import { updatePreferences } from '@/services/profile';
import { getDraft } from '@/storage/drafts';

import { deleteTestPosts, listOwnPosts } from '../support/communityFixtures';
import { renderComposer, sendPost } from '../support/communitySteps';
import { pressButton } from '../support/interactions';
import { seedPhoto } from '../support/roomFixtures';
import { countDrafts } from '../support/stores';
import { createHttpError, dropNextResponse, interceptRequests } from '../support/testServices';

const UPLOADED_CAPTION = 'Tap to check it or cover more';

afterEach(deleteTestPosts);

function getDraftMediaId({ store }) {
  return getDraft(store, POST_DRAFT_KEY).photos[0].upload.mediaId;
}

async function renderComposerWithPhoto({ blurFaces = true } = {}) {
  const app = await renderComposer();
  await setBlurFaces(app, blurFaces);
  await pressButton('Add photos');
  await screen.findByText(UPLOADED_CAPTION);
  return app;
}

function setBlurFaces({ store }, blurFaces) {
  return act(async () => updatePreferences(store, { blurFaces }));
}

async function addPendingCover() {
  await pressButton(new RegExp(UPLOADED_CAPTION));
  await pressButton('Choose an area from a list');
  await pressButton('Top left');
  await screen.findByText('Blur 1 area');
}

async function applyPendingCover() {
  await pressButton('Blur 1 area');
  await pressButton('Looks good');
}

async function publishPost() {
  await pressButton('Post');
  await screen.findByText('Your post has been shared.');
}

function expectMediaDeleted({ account }, mediaId) {
  return waitFor(() =>
    expect(account.api.get(`/media/${mediaId}`)).rejects.toMatchObject({ status: 404 }),
  );
}

describe('uploads', () => {
  it('removes the draft after publishing', async () => {
    const app = await renderComposerWithPhoto();

    await publishPost();

    expect(countDrafts(app.store)).toBe(0);
  });

  it('removes the local file after publishing', async () => {
    const app = await renderComposerWithPhoto();

    await publishPost();

    expect(app.services.photoFiles.listUris()).toEqual([]);
  });

  it('uploads a photo that was added offline after reconnecting', async () => {
    const app = await renderComposer({ isOnline: false });
    await pressButton('Add photos');
    await screen.findByText('Waiting for a connection');

    await app.setOnline(true);

    expect(await screen.findByText(UPLOADED_CAPTION)).toBeOnTheScreen();
  });

  it('deletes the upload of a removed photo', async () => {
    const app = await renderComposerWithPhoto();
    const mediaId = getDraftMediaId(app);

    await pressButton('Remove photo');

    await expectMediaDeleted(app, mediaId);
  });

  it('deletes the uploads of a discarded draft', async () => {
    const app = await renderComposerWithPhoto();
    const mediaId = getDraftMediaId(app);

    await pressButton('More options');
    await pressButton('Discard draft');
    await pressButton('Discard');

    await expectMediaDeleted(app, mediaId);
  });
});

describe('room photos', () => {
  async function publishRoomPhoto() {
    const app = await renderComposer({
      route: '/community/compose?beforePhotoId=before',
      async seed(store, services) {
        acceptGuidelines(store);
        const [uri] = await services.photoPicker.pickPhotos(1);
        await services.photoFiles.savePhoto('before', uri);
        seedPhoto(store, { id: 'before' });
      },
    });
    await pressButton('Add copies');
    await screen.findByText(UPLOADED_CAPTION);
    await publishPost();
    return app;
  }

  it('publishes a copy', async () => {
    const app = await publishRoomPhoto();

    expect((await listOwnPosts(app.account))[0].mediaIds).toHaveLength(1);
  });

  it('keeps the original on the phone only', async () => {
    const app = await publishRoomPhoto();

    expect(app.store.getRecord('roomPhoto', 'before').mediaId).toBeNull();
    expect(await app.services.photoFiles.listPhotoIds()).toEqual(['before']);
  });
});

describe('face blurring', () => {
  it('publishes nothing while face blurring has failed for a photo', async () => {
    const app = await renderComposer();
    interceptRequests(app.services, '/media', (config) => {
      throw createHttpError(config, 503, 'face_blur_failed');
    });
    await pressButton('Add photos');
    await screen.findByText('Not uploaded yet');

    await sendPost('With a photo');

    expect(await screen.findByText(/^A photo hasn’t finished uploading/)).toBeOnTheScreen();
    expect(await listOwnPosts(app.account)).toEqual([]);
  });

  it('labels a photo as not blurred when blurFaces is false', async () => {
    await renderComposerWithPhoto({ blurFaces: false });

    expect(screen.getByText('Faces not blurred')).toBeOnTheScreen();
  });

  it('replaces an unblurred upload when blurFaces is turned on', async () => {
    const app = await renderComposerWithPhoto({ blurFaces: false });
    const unblurredMediaId = getDraftMediaId(app);

    await setBlurFaces(app, true);

    await expectMediaDeleted(app, unblurredMediaId);
    expect(screen.getByText(/No faces found|possible face/)).toBeOnTheScreen();
  });
});

describe('covers', () => {
  it('publishes the covered copy instead of the original', async () => {
    const app = await renderComposerWithPhoto();
    const originalMediaId = getDraftMediaId(app);
    await addPendingCover();
    await applyPendingCover();

    await publishPost();

    const [post] = await listOwnPosts(app.account);
    expect(post.mediaIds).toEqual([expect.not.stringContaining(originalMediaId)]);
  });

  it('publishes nothing while a marked area is not blurred', async () => {
    await renderComposerWithPhoto();
    await addPendingCover();

    await pressButton('Back');
    await pressButton('Post');

    expect(await screen.findByText(/^A photo has areas that aren’t blurred/)).toBeOnTheScreen();
  });

  it('recovers the photo and its cover after a lost response', async () => {
    const app = await renderComposerWithPhoto();
    await addPendingCover();
    dropNextResponse(app.services, '/covers');
    await pressButton('Blur 1 area');
    await screen.findByText(/^Can't reach the server/);

    await pressButton('Blur 1 area');
    await screen.findByText(/^This photo needs uploading again/);
    await applyPendingCover();
    await publishPost();

    expect((await listOwnPosts(app.account))[0].mediaIds).toHaveLength(1);
  });

  it('makes applied covers pending again after the upload has expired', async () => {
    const app = await renderComposerWithPhoto();
    await addPendingCover();
    await applyPendingCover();
    await app.account.api.delete(`/media/${getDraftMediaId(app)}`);

    await pressButton('Post');

    expect(await screen.findByText('Tap to finish covering it')).toBeOnTheScreen();
  });
});
