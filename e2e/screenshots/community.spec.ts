import { test } from '@playwright/test';

import { signInAccount } from '../../tests/support/accounts';
import {
  createAuthor,
  createTestPost,
  deleteTestPosts,
  reportTestPost,
} from '../../tests/support/communityFixtures';
import { getSharedServer } from '../../tests/support/testServer';
import { clickButton, clickRadio, loadRoute, openApp, setOnline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePicture } from '../support/photoSteps';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-M';

test.afterEach(deleteTestPosts);

function interceptRequests(page, path, handleRequest) {
  return page.route((url) => url.href === getSharedServer().apiUrl + path, handleRequest);
}

function respondWithEmptyPage(request) {
  return request.fulfill({ json: { results: [], next: null } });
}

test('feed and post', async ({ page }) => {
  await openApp(page, '/community', await signInAccount('member@sunpatch.test'));
  await page.getByText('I sat on my own sofa').waitFor();
  await captureScreen(page, 'community/feed');

  await createTestPost();
  await page.getByText('New posts').waitFor();
  await captureScreen(page, 'community/feed-new-posts');

  await clickButton(page, 'Open photo 1 of 2');
  await captureScreen(page, 'community/photo-viewer');

  await clickButton(page, 'Close');
  await clickButton(page, /^How do you decide about cards/);
  await page.getByText('Putting them back is allowed').waitFor();
  await captureScreen(page, 'community/post');

  await page.getByLabel('Your reply').fill('I keep mine in one small box on this shelf.');
  await choosePicture(page, 'Add a photo', 'room-clear');
  await page.getByText('Tap to check it').waitFor();
  await captureScreen(page, 'community/reply-draft');
});

for (const [name, route] of [
  ['community/post', `/community/posts/${crypto.randomUUID()}`],
  ['community/my-posts', '/community/mine'],
  ['community/blocked', '/community/blocked'],
  ['moderation/queue', '/moderation'],
]) {
  test(`${name} without data`, async ({ page }) => {
    const isListRequest = ({ origin, pathname }) =>
      origin === getSharedServer().apiUrl && pathname !== '/sync';
    await page.route(isListRequest, () => {});
    await openApp(page, route, await signInAccount('moderator@sunpatch.test'));
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(page, `${name}-loading`);

    await page.route(isListRequest, (request) => request.fulfill({ status: 502 }));
    await loadRoute(page, route);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(page, `${name}-failed`);

    await setOnline(page, false);
    await captureScreen(page, `${name}-offline`);
  });
}

test('report and block', async ({ page }) => {
  const author = await createAuthor({ displayName: LONGEST_NAME });
  const post = await createTestPost({ author, category: 'encouragement', text: 'Keep going!' });
  await openApp(page, `/community/posts/${post.id}`, await createAuthor());
  await page.getByText('No replies yet').waitFor();
  await captureScreen(page, 'community/post-no-replies');

  await clickButton(page, `Options for post by ${LONGEST_NAME}`);
  await captureScreen(page, 'community/menu');

  await clickButton(page, 'Report post');
  await clickRadio(page, 'Unsafe');
  await captureScreen(page, 'community/report');

  await clickButton(page, 'Send report');
  await page.getByText('Thank you for telling us').waitFor();
  await captureScreen(page, 'community/report-support');

  await clickButton(page, 'Done');
  await clickButton(page, `Options for post by ${LONGEST_NAME}`);
  await clickButton(page, `Block ${LONGEST_NAME}`);
  await page.getByText('We won’t tell them').waitFor();
  await captureScreen(page, 'community/block-confirmation');

  await clickButton(page, 'Block');
  await page.getByRole('heading', { name: 'Community' }).waitFor();
  await loadRoute(page, `/community/posts/${post.id}`);
  await page.getByText('This post is no longer available').waitFor();
  await captureScreen(page, 'community/post-unavailable');

  await loadRoute(page, '/community/blocked');
  await page.getByText(LONGEST_NAME).waitFor();
  await captureScreen(page, 'community/blocked');

  await clickButton(page, `Unblock ${LONGEST_NAME}`);
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'community/blocked-empty');

  await loadRoute(page, '/community/mine');
  await page.getByText('Your posts will appear here').waitFor();
  await captureScreen(page, 'community/my-posts-empty');
});

test('feed states', async ({ page }) => {
  const author = await createAuthor({ displayName: 'Sam' });
  const post = await createTestPost({ author, text: 'Does anyone want a box of old magazines?' });
  await reportTestPost(post, ['spam', 'spam', 'other']);
  await interceptRequests(page, '/posts?category=wins', respondWithEmptyPage);
  await interceptRequests(page, '/posts?category=advice', () => {});
  await interceptRequests(page, '/posts?category=encouragement', (request) => request.abort());
  await openApp(page, '/community', author);
  await page.getByText('Your post is waiting').waitFor();
  await clickButton(page, 'My posts');
  await captureScreen(page, 'community/hidden-notice');

  await clickButton(page, 'Got it');
  await clickButton(page, 'Back');
  await clickRadio(page, 'Wins');
  await captureScreen(page, 'community/feed-empty');

  await clickRadio(page, 'Advice');
  await captureScreen(page, 'community/feed-loading');

  await clickRadio(page, 'Encouragement');
  await captureScreen(page, 'community/feed-failed');

  await setOnline(page, false);
  await clickRadio(page, 'All');
  await captureScreen(page, 'community/feed-offline');
});

test('composer', async ({ page }) => {
  await openApp(page, '/community/compose', await createAuthor());
  await page.getByText('Add photos').waitFor();
  await captureScreen(page, 'community/compose-empty');

  await page.getByLabel('What would you like to share?').fill('I can reach the window again.');
  await choosePicture(page, 'Add photos', 'room-halfway');
  await clickButton(page, /Tap to check it/);
  await page.getByRole('img', { name: 'Your photo' }).click({ force: true });
  await page.getByText('Blur 1 area').waitFor();
  await captureScreen(page, 'community/photo-review');

  await clickButton(page, 'Blur 1 area');
  await page.getByText('Looks good').waitFor();
  await captureScreen(page, 'community/photo-covered');

  await clickButton(page, 'Looks good');
  await captureScreen(page, 'community/compose-photo');

  await clickButton(page, 'Post');
  await captureScreen(page, 'community/guidelines');

  await clickButton(page, 'Close');
  await interceptRequests(page, '/media', (request) => request.abort());
  await choosePicture(page, 'Add photos', 'room-clear');
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'community/compose-upload-failed');

  await setOnline(page, false);
  await captureScreen(page, 'community/compose-offline');

  await loadRoute(page, '/community/compose?beforePhotoId=before&afterPhotoId=after');
  await page.getByText('Add copies').waitFor();
  await captureScreen(page, 'community/compose-room-consent');
});

test('moderation', async ({ page }) => {
  const author = await createAuthor({ displayName: LONGEST_NAME });
  const text = 'Climb on top of the boxes to reach the high ones. It has never hurt me.';
  await reportTestPost(await createTestPost({ author, text }), ['unsafe', 'other']);
  await openApp(page, '/moderation', await signInAccount('moderator@sunpatch.test'));
  await page.getByText(text).waitFor();
  await captureScreen(page, 'moderation/queue');

  const caseCard = page.getByText(text).locator('..');
  await caseCard.getByRole('button', { name: 'Hide' }).click();
  await caseCard.waitFor({ state: 'detached' });
  await clickRadio(page, 'History');
  await captureScreen(page, 'moderation/history');

  await page
    .getByRole('button', { name: `Suspend author, ${LONGEST_NAME}` })
    .first()
    .click();
  await clickButton(page, 'Suspend');
  await page.getByText('The author is suspended.').waitFor();
  await interceptRequests(page, '/moderation/cases', respondWithEmptyPage);
  await clickRadio(page, 'Waiting');
  await captureScreen(page, 'moderation/queue-empty');

  await openApp(page, '/community', author);
  await page.getByText('Your post has been hidden').waitFor();
  await captureScreen(page, 'community/suspended');
});
