import { expect, test } from '@playwright/test';

import {
  createAuthor,
  createTestPost,
  createUniqueText,
  deleteTestPosts,
} from '../../tests/support/communityFixtures';
import { clickButton, openApp } from '../support/app';

test.afterEach(deleteTestPosts);

function recordEventTypes(page) {
  const eventTypes = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => eventTypes.push(JSON.parse(payload).type)),
  );
  return eventTypes;
}

test('a post and its reply reach the other member live', async ({ browser }) => {
  const earlierPost = await createTestPost();
  const [authorPage, readerPage] = await Promise.all([browser.newPage(), browser.newPage()]);
  const [authorEventTypes, readerEventTypes] = [authorPage, readerPage].map(recordEventTypes);
  for (const page of [readerPage, authorPage]) {
    await openApp(page, '/community', await createAuthor());
    await page.getByText(earlierPost.text).waitFor();
  }
  const postText = createUniqueText('I cleared a chair');

  await clickButton(authorPage, 'Share');
  await authorPage.getByLabel('What would you like to share?').fill(postText);
  await clickButton(authorPage, 'Post');
  await clickButton(authorPage, 'Agree and share');
  await clickButton(authorPage, postText);
  await expect(authorPage.getByText('No replies yet')).toBeVisible();

  await clickButton(readerPage, 'New posts');
  await clickButton(readerPage, postText);
  await readerPage.getByLabel('Your reply').fill('That is a real start.');
  await clickButton(readerPage, 'Send reply');
  await clickButton(readerPage, 'Agree and share');

  await expect(authorPage.getByText('That is a real start.')).toBeVisible();
  await expect(authorPage.getByRole('button', { name: '1 reply' })).toBeVisible();
  expect(readerEventTypes).toContain('post.created');
  expect(authorEventTypes).toContain('reply.created');
  await Promise.all([authorPage.close(), readerPage.close()]);
});
