import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updatePreferences } from '@/services/profile';
import { countDrafts } from '@/storage/drafts';

import { createAccount } from '../support/accounts';
import {
  acceptGuidelines,
  createAuthor,
  createTestPost,
  createTestReply,
  createUniqueText,
  deleteTestPosts,
} from '../support/communityFixtures';
import { dropNextReplyResponse, renderPost, sendReply } from '../support/communitySteps';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedPhoto } from '../support/roomFixtures';
import { createHttpError, sendRequest } from '../support/testServices';

const FIELD_LABEL = 'What would you like to share?';
const UPLOADED_CAPTION = 'Tap to check it or cover more';

afterEach(deleteTestPosts);

async function renderComposer(options = {}) {
  const account = options.account ?? (await createAuthor());
  return renderApp({ route: '/community/compose', seed: acceptGuidelines, ...options, account });
}

async function sendPost(text) {
  await fillField(FIELD_LABEL, text);
  await pressButton('Post');
}

async function listOwnPosts({ account }) {
  return (await account.api.get('/posts?mine=true')).data.results;
}

async function addPhotoWithPendingCover() {
  await pressButton('Add photos');
  await pressButton(new RegExp(UPLOADED_CAPTION));
  await pressButton('Choose an area from a list');
  await pressButton('Top left');
  await screen.findByText('Blur 1 area');
}

describe('posts', () => {
  it('publishes the first post only after the guidelines are accepted', async () => {
    const text = createUniqueText('Post');
    const app = await renderComposer({ seed: undefined });
    await pressControl('radio', 'Advice');
    await sendPost(text);
    expect(await listOwnPosts(app)).toEqual([]);

    await pressButton('Agree and share');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(await listOwnPosts(app)).toMatchObject([{ text, category: 'advice' }]);
  });

  it('opens the feed after publishing from another tab', async () => {
    const text = createUniqueText('Post');
    await renderComposer({ route: '/rooms' });
    await act(async () => router.push('/community/compose'));

    await sendPost(text);

    expect(await screen.findByRole('button', { name: text })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  it('discards the draft after confirmation', async () => {
    const app = await renderComposer();
    await fillField(FIELD_LABEL, 'Half a thought');

    await pressButton('More options');
    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(countDrafts(app.store)).toBe(0);
  });

  it('restores the draft after a restart', async () => {
    const app = await renderComposer();
    await fillField(FIELD_LABEL, 'Half a thought');

    await app.restart('/community/compose');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('does not publish an offline attempt after reconnecting', async () => {
    const app = await renderComposer({ isOnline: false });
    await sendPost('Written on the bus');
    await screen.findByText(/^Can't reach the server/);

    await app.setOnline(true);
    await app.syncRecords();

    expect(await listOwnPosts(app)).toEqual([]);
    expect(screen.getByDisplayValue('Written on the bus')).toBeOnTheScreen();
  });

  it('shows the daily limit as a plain sentence', async () => {
    const account = await createAuthor();
    for (let postCount = 0; postCount < 10; postCount += 1) {
      await account.api.delete(`/posts/${(await createTestPost({ author: account })).id}`);
    }
    await renderComposer({ account });

    await sendPost('One more');

    expect(await screen.findByText(/^You've shared 10 posts today/)).toBeOnTheScreen();
  });

  it('tells the author that a held post is waiting for a moderator', async () => {
    await renderComposer();

    await sendPost('You are disgusting.');

    expect(await screen.findByText('Your post is waiting for a moderator')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('leaves no draft and no local file after publishing', async () => {
    const app = await renderComposer();
    await pressButton('Add photos');
    await screen.findByText(UPLOADED_CAPTION);

    await pressButton('Post');
    await screen.findByText('Your post has been shared.');

    expect(countDrafts(app.store)).toBe(0);
    expect(app.services.photoFiles.listUris()).toEqual([]);
  });

  it('uploads a photo that was added offline after reconnecting', async () => {
    const app = await renderComposer({ isOnline: false });
    await pressButton('Add photos');
    await screen.findByText('Waiting for a connection');

    await app.setOnline(true);

    expect(await screen.findByText(UPLOADED_CAPTION)).toBeOnTheScreen();
  });

  it('publishes nothing while face blurring has failed for a photo', async () => {
    const app = await renderComposer();
    app.services.handleRequest = async (config) => {
      if (config.url === '/media') throw createHttpError(config, 503, 'face_blur_failed');
      return sendRequest(config);
    };
    await pressButton('Add photos');
    await screen.findByText('Not uploaded yet');

    await sendPost('With a photo');

    expect(await screen.findByText(/^A photo hasn’t finished uploading/)).toBeOnTheScreen();
    expect(await listOwnPosts(app)).toEqual([]);
  });

  it('labels a photo as not blurred when blurFaces is false', async () => {
    await renderComposer({ seed: (store) => updatePreferences(store, { blurFaces: false }) });

    await pressButton('Add photos');

    expect(await screen.findByText('Faces not blurred')).toBeOnTheScreen();
  });

  it('publishes the covered copy, which has replaced the original', async () => {
    const app = await renderComposer();
    await addPhotoWithPendingCover();

    await pressButton('Blur 1 area');
    await pressButton('Looks good');
    await pressButton('Post');
    await screen.findByText('Your post has been shared.');

    expect((await listOwnPosts(app))[0].mediaIds).toHaveLength(1);
  });

  it('publishes nothing while a marked area is not blurred', async () => {
    await renderComposer();
    await addPhotoWithPendingCover();

    await pressButton('Back');
    await pressButton('Post');

    expect(await screen.findByText(/^A photo has areas that aren’t blurred/)).toBeOnTheScreen();
  });

  it('publishes a copy of a room photo and leaves the original private', async () => {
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
    await pressButton('Post');
    await screen.findByText('Your post has been shared.');

    expect((await listOwnPosts(app))[0].mediaIds).toHaveLength(1);
    expect(app.store.getRecord('roomPhoto', 'before').mediaId).toBeNull();
    expect(await app.services.photoFiles.listPhotoIds()).toEqual(['before']);
  });
});

describe('replies', () => {
  it('awards the Supporter badge for the tenth reply to another member', async () => {
    const [account, post] = await Promise.all([createAccount(), createTestPost()]);
    await Promise.all(Array.from({ length: 9 }, () => createTestReply(account, post)));
    await renderPost(post, { account });
    expect(screen.queryByText('New badge: Supporter')).toBeNull();

    await sendReply('Keep going.');

    expect(await screen.findByText('New badge: Supporter')).toBeOnTheScreen();
  });

  it('keeps an edit that was made after a lost response', async () => {
    const app = await renderPost(await createTestPost());
    dropNextReplyResponse(app.services);
    await sendReply('First version');
    await screen.findByText(/^Can't reach the server/);

    await sendReply('Second version');

    expect(await screen.findByText(/^Your earlier version had already/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Second version')).toBeOnTheScreen();
  });

  it('deletes the member’s own reply after confirmation', async () => {
    const [account, post] = await Promise.all([createAccount(), createTestPost()]);
    await createTestReply(account, post);
    await renderPost(post, { account });

    await pressButton('Options for reply by Robin');
    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });
});
